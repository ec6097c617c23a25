import { completeDevotional, devotionalCompletionId, saveNote } from '@devotional/client';
import { NOTE_LIMIT, textSchema, type Devotional } from '@devotional/domain';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useAcknowledge } from '../../shared/acknowledge';
import { useAction } from '../../shared/data/action';
import { useDraft } from '../../shared/data/draft';
import { useRecord } from '../../shared/data/records';
import { EarlierVersions } from '../../shared/earlier-versions';
import { useGoBack } from '../../shared/routes';
import { Button } from '../../ui/button';
import { Stack } from '../../ui/stack';
import { TextField } from '../../ui/text-field';
import { useOpenedAt } from './reading-parts';

const noteSchema = textSchema(NOTE_LIMIT);

/** The private note, and the button that finishes the devotional. */
export function DevotionalNote({ devotional }: { devotional: Devotional }): ReactElement | null {
  const goBack = useGoBack();
  const acknowledge = useAcknowledge();
  const openedAt = useOpenedAt();
  const note = useRecord('note', devotional.id);
  const done = Boolean(useRecord('completion', devotionalCompletionId(devotional.id)));
  const draft = useDraft<string>(`note:${devotional.id}`);
  const typed = draft.value ?? undefined;
  const text = typed ?? note?.text ?? '';
  const error = noteSchema.safeParse(text).error?.issues[0]?.message;
  const editing = done && typed !== undefined;

  const finish = useAction(async ({ store }) => {
    if (editing) {
      await store.write((transaction) => saveNote(transaction, devotional, text));
      acknowledge('Note saved');
    } else {
      acknowledge(
        'Devotional complete',
        await completeDevotional(store, { devotional, note: typed, openedAt }),
      );
    }
    await draft.clear();
    goBack();
  });

  if (note === undefined || draft.value === undefined) return null;
  return (
    <Stack>
      <TextField
        label="Private note"
        hint="Optional. Only you can read it."
        multiline
        value={text}
        onChangeText={draft.change}
        limit={NOTE_LIMIT}
        error={error}
      />
      <Button
        label={editing ? 'Save note' : 'Complete'}
        kind={done && !editing ? 'outlined' : 'filled'}
        icon={done && !editing ? Check : undefined}
        disabled={error !== undefined}
        onPress={finish.run}
      />
      <EarlierVersions table="note" id={devotional.id} onUse={(version) => draft.change(version.text)} />
    </Stack>
  );
}
