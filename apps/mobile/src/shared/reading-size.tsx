import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { IconButton } from '../ui/button';
import { Sheet } from '../ui/sheet';
import { Inline } from '../ui/stack';
import { READING_SIZE, Text } from '../ui/text';
import { useAction } from './data/action';
import { savePreferences, useMember } from './data/member';

export function ReadingSizeStepper(): ReactElement {
  const { readingSize } = useMember().preferences;
  const { run } = useAction((client, step: number) =>
    savePreferences(client, { readingSize: readingSize + step }),
  );
  return (
    <Inline spread>
      <IconButton
        label="Smaller text"
        icon={Minus}
        disabled={readingSize <= READING_SIZE.min}
        onPress={() => run(-1)}
      />
      <Text preset="scripture" aria-live="polite">{`Size ${readingSize}`}</Text>
      <IconButton
        label="Larger text"
        icon={Plus}
        disabled={readingSize >= READING_SIZE.max}
        onPress={() => run(1)}
      />
    </Inline>
  );
}

/** For a reader's header. */
export function ReadingSizeButton(): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton label="Text size" icon={ALargeSmall} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title="Text size" onClose={() => setOpen(false)}>
          <ReadingSizeStepper />
        </Sheet>
      )}
    </>
  );
}
