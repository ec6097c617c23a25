import { completeDevotional, devotionalCompletionId, saveNote } from '@devotional/client';
import type { Devotional } from '@devotional/domain';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useAcknowledge } from '../../shared/acknowledge';
import { useAction } from '../../shared/data/action';
import { useOpenedAt } from '../../shared/data/client';
import { useRecord } from '../../shared/data/records';
import { NoteField, useNote } from '../../shared/note-field';
import { useGoBack } from '../../shared/routes';
import { Button } from '../../ui/button';
import { Stack } from '../../ui/stack';

/** The private note, and the button that finishes the devotional. */
export function DevotionalNote({ devotional }: { devotional: Devotional }): ReactElement {
  const goBack = useGoBack();
  const acknowledge = useAcknowledge();
  const openedAt = useOpenedAt();
  const note = useNote('note', devotional.id);
  const done = Boolean(useRecord('completion', devotionalCompletionId(devotional.id)));
  const editing = done && note.edited;

  const finish = useAction(async ({ store }) => {
    await note.saveWith((text) => store.write((transaction) => saveNote(transaction, devotional, text)));
    if (editing) acknowledge('Note saved');
    else acknowledge('Devotional complete', await completeDevotional(store, { devotional, openedAt }));
    goBack();
  });

  return (
    <Stack>
      <NoteField label="Private note" hint="Optional. It's kept in your journal." note={note} />
      <Button
        label={editing ? 'Save note' : 'Complete'}
        kind={done && !editing ? 'outlined' : 'filled'}
        icon={done && !editing ? Check : undefined}
        disabled={note.error !== undefined}
        onPress={finish.run}
      />
    </Stack>
  );
}
