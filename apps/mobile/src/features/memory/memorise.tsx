import { addMemoryVerse, type MemoryVerse } from '@devotional/client';
import { localDateAt } from '@devotional/domain';
import { displayReference, formatReference } from '@devotional/scripture';
import Brain from 'lucide-react-native/icons/brain';
import { useEffect, useState, type ReactElement } from 'react';
import { useAction } from '../../shared/data/action';
import { useClient } from '../../shared/data/client';
import { useRecord } from '../../shared/data/records';
import { useDateOf, useTimeZone, useToday } from '../../shared/data/today';
import { loadSearch } from '../../shared/passage/load-search';
import { PassageExcerpt } from '../../shared/passage/passage-excerpt';
import { RecordList } from '../../shared/record-list';
import { useGoBack, useRouter, type ScreenProps } from '../../shared/routes';
import { Screen } from '../../shared/screen';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/notice';
import { Inline, Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { Practice } from './practice';

function VerseCard({ verse }: { verse: MemoryVerse }): ReactElement {
  const router = useRouter();
  const dateOf = useDateOf();
  const due = localDateAt(Date.parse(verse.dueAt), useTimeZone()) <= useToday();
  return (
    <Card onPress={() => router.push('Memorise', { reference: verse.id })}>
      <Inline spread wrap>
        <Text preset="name">{displayReference(verse.id)}</Text>
        <Text preset={due ? 'label' : 'caption'}>
          {due ? 'Ready to practise' : `Next on ${dateOf(verse.dueAt)}`}
        </Text>
      </Inline>
      {!(due && verse.card) && <PassageExcerpt reference={verse.id} preset="narrow" lines={2} />}
    </Card>
  );
}

function AddVerse(): ReactElement {
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  const add = useAction(
    async ({ store }) => {
      const { references, problem, bookAlone } = await (await loadSearch()).readReference(typed);
      if (problem || bookAlone || references.length === 0)
        throw new Error(problem ?? 'Write a reference, such as Psalm 23:1.');
      for (const reference of references) await addMemoryVerse(store, formatReference(reference));
      setTyped('');
      setError(undefined);
    },
    ({ message }) => setError(message),
  );
  return (
    <Stack>
      <TextField
        label="Add a verse"
        placeholder="Such as Psalm 23:1"
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
        error={error}
        onSubmitEditing={() => add.run()}
      />
      {typed !== '' && <Button label="Add" busy={add.pending} onPress={add.run} />}
    </Stack>
  );
}

/** Adds the verse if it is new, and practises it. */
function OneVerse({ reference }: { reference: string }): ReactElement {
  const { store } = useClient();
  const goBack = useGoBack();
  const [added, setAdded] = useState<string | Error>('');
  useEffect(() => void addMemoryVerse(store, reference).then(setAdded, setAdded), [store, reference]);
  const verse = useRecord('memoryVerse', added instanceof Error ? '' : added);
  if (verse) return <Practice verse={verse} onDone={goBack} />;
  return (
    <Screen title="Memorise">
      {added instanceof Error && <EmptyState title="That can't be added" detail={added.message} />}
    </Screen>
  );
}

export function Memorise({ route }: ScreenProps<'Memorise'>): ReactElement {
  const reference = route.params?.reference;
  if (reference) return <OneVerse reference={reference} />;
  return (
    <Screen title="Memorise" scroll={false}>
      <RecordList
        table="memoryVerse"
        selection={{ ascending: true }}
        header={<AddVerse />}
        renderRecord={(verse) => <VerseCard verse={verse} />}
        empty={
          <EmptyState
            icon={Brain}
            title="Learn a verse by heart"
            detail="Add one here or from the Bible. It comes back for review just before you'd forget it."
          />
        }
      />
    </Screen>
  );
}
