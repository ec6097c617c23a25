import { NOTE_LIMIT, requiredTextSchema } from '@devotional/domain';
import BookOpen from 'lucide-react-native/icons/book-open';
import Route from 'lucide-react-native/icons/route';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAcknowledge } from '../../shared/acknowledge';
import { useAction } from '../../shared/data/action';
import { useDraft } from '../../shared/data/draft';
import { useRecord } from '../../shared/data/records';
import { useDateOf, useReading } from '../../shared/data/today';
import { formatDate } from '../../shared/dates';
import { EarlierVersions } from '../../shared/earlier-versions';
import { useGoBack, useRouter, type ScreenProps } from '../../shared/routes';
import { Screen } from '../../shared/screen';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/notice';
import { Row } from '../../ui/row';
import { Confirm } from '../../ui/sheet';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { subjectOf, WRITTEN_KINDS, type Entry, type WrittenKind } from './entries';

const wordsSchema = requiredTextSchema(NOTE_LIMIT, 'Write something, or delete the entry.');

function EntryEditor({ kind, entry }: { kind: WrittenKind; entry: Entry }): ReactElement {
  const router = useRouter();
  const goBack = useGoBack();
  const acknowledge = useAcknowledge();
  const dateOf = useDateOf();
  const { title, question, reference, lessonId, date } = subjectOf(kind, entry);
  const stillKept = useReading(date ?? '')?.devotional?.id === entry.id;
  const draft = useDraft<string>(`${kind}:${entry.id}`);
  const text = draft.value ?? entry.text;
  const error = wordsSchema.safeParse(text).error?.issues[0]?.message;
  const [deleting, setDeleting] = useState(false);

  const finish = useAction(async ({ store }, outcome: 'saved' | 'deleted') => {
    await store.write((transaction) =>
      outcome === 'saved' ? transaction.put(kind, { ...entry, text }) : transaction.remove(kind, entry.id),
    );
    goBack();
    await draft.clear();
    acknowledge(`Entry ${outcome}`);
  });

  return (
    <>
      <Stack gap="xs">
        <Text preset="label">{date ? formatDate(date, 'full') : dateOf(entry.updatedAt)}</Text>
        <Text preset="title">{title}</Text>
        {question ? <Text preset="prose">{question}</Text> : null}
      </Stack>
      <TextField
        label="Your words"
        multiline
        value={text}
        onChangeText={draft.change}
        limit={NOTE_LIMIT}
        error={error}
      />
      <Button
        label="Save"
        disabled={error !== undefined || text === entry.text}
        onPress={() => finish.run('saved')}
      />
      <EarlierVersions table={kind} id={entry.id} onUse={(version) => draft.change(version.text)} />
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
          onConfirm={() => finish.run('deleted')}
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
