import { saveProfile } from '@devotional/client';
import { translationNames, translations, type Translation } from '@devotional/scripture';
import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import { useState, type ReactElement } from 'react';
import { useAction } from '../../shared/data/action';
import { ReadingSizeStepper } from '../../shared/reading-size';
import { IconButton } from '../../ui/button';
import { ChoiceList, type Choice } from '../../ui/choices';
import { Sheet } from '../../ui/sheet';
import { SIDE_BY_SIDE_KEY } from './reading-state';

type Shown = Translation | 'both';

const CHOICES: Choice<Shown>[] = [
  ...translations.map((value) => ({ value, label: translationNames[value] })),
  { value: 'both', label: 'Both, side by side' },
];

export function ReaderOptions({ shown }: { shown: Shown }): ReactElement {
  const [open, setOpen] = useState(false);
  const choose = useAction(async ({ store }, wanted: Shown) => {
    if (wanted !== 'both') await saveProfile(store, { translation: wanted });
    await store.setValue(SIDE_BY_SIDE_KEY, wanted === 'both');
  });
  return (
    <>
      <IconButton label="Translation and text size" icon={ALargeSmall} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title="Translation and text size" onClose={() => setOpen(false)}>
          <ChoiceList label="Translation" hideLabel choices={CHOICES} value={shown} onChange={choose.run} />
          <ReadingSizeStepper />
        </Sheet>
      )}
    </>
  );
}
