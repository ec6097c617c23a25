import BookOpen from 'lucide-react-native/icons/book-open';
import Route from 'lucide-react-native/icons/route';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAcknowledge } from '../../shared/acknowledge';
import { useAction } from '../../shared/data/action';
import { useRecord } from '../../shared/data/records';
import { useDateOf, useReading } from '../../shared/data/today';
import { formatDate } from '../../shared/dates';
import { NoteField, useNote } from '../../shared/note-field';
import { useGoBack, useRouter, type ScreenProps } from '../../shared/routes';
import { Screen } from '../../shared/screen';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/notice';
import { Row } from '../../ui/row';
import { Confirm } from '../../ui/sheet';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { subjectOf, WRITTEN_KINDS, type Entry, type WrittenKind } from './entries';

function EntryEditor({ kind, entry }: { kind: WrittenKind; entry: Entry }): ReactElement {
  const router = useRouter();
  const goBack = useGoBack();
  const acknowledge = useAcknowledge();
  const dateOf = useDateOf();
  const { title, question, reference, lessonId, date } = subjectOf(kind, entry);
  const stillKept = useReading(date ?? '')?.devotional?.id === entry.id;
  const note = useNote(kind, entry.id);
  const [deleting, setDeleting] = useState(false);

  const save = useAction(async ({ store }) => {
    await note.saveWith((text) => store.write((transaction) => transaction.put(kind, { ...entry, text })));
    acknowledge('Entry saved');
    goBack();
  });
  const remove = useAction(async ({ store }) => {
    await store.write((transaction) => transaction.remove(kind, entry.id));
    await note.discard();
    goBack();
  });

  return (
    <>
      <Stack gap="xs">
        <Text preset="label">{date ? formatDate(date, 'full') : dateOf(entry.updatedAt)}</Text>
        <Text preset="title">{title}</Text>
        {question ? <Text preset="prose">{question}</Text> : null}
      </Stack>
      <NoteField label="Your words" note={note} />
      <Button
        label="Save"
        disabled={note.error !== undefined || !note.edited || note.text.trim() === ''}
        onPress={save.run}
      />
      <View>
        {date && stillKept && (
          <Row
            icon={Sunrise}
            title="Open the devotional"
            onPress={() => router.navigate('DevotionalReader', { date })}
          />
        )}
        {lessonId ? (
          <Row icon={Route} title="Open the lesson" onPress={() => router.navigate('Lesson', { lessonId })} />
        ) : null}
        {reference ? (
          <Row
            icon={BookOpen}
            title={`Read ${reference.replace('-', '–')}`}
            onPress={() => router.push('Passage', { reference })}
          />
        ) : null}
      </View>
      <Button kind="plain" destructive label="Delete" onPress={() => setDeleting(true)} />
      {deleting && (
        <Confirm
          title="Delete this entry?"
          message="It will be removed from all your devices. This can't be undone."
          action="Delete entry"
          onConfirm={remove.run}
          onClose={() => setDeleting(false)}
        />
      )}
    </>
  );
}

export function JournalEntry({ route }: ScreenProps<'JournalEntry'>): ReactElement {
  const kind = WRITTEN_KINDS.find((each) => each === route.params.kind) ?? 'note';
  const entry = useRecord(kind, route.params.id);
  return (
    <Screen title="Journal">
      {entry && <EntryEditor kind={kind} entry={entry} />}
      {entry === null && (
        <EmptyState title="This entry isn't here" detail="It may have been deleted on another device." />
      )}
    </Screen>
  );
}
