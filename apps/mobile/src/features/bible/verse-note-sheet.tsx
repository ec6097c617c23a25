import { saveVerseNote } from '@devotional/client';
import { displayReference, formatReference, type Reference } from '@devotional/scripture';
import type { ReactElement } from 'react';
import { useAcknowledge } from '../../shared/acknowledge';
import { useAction } from '../../shared/data/action';
import { NoteField, useNote } from '../../shared/note-field';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';

export function VerseNoteSheet({ verses, onClose }: { verses: Reference; onClose(): void }): ReactElement {
  const acknowledge = useAcknowledge();
  const note = useNote('verseNote', formatReference(verses));
  const save = useAction(async ({ store }) => {
    await note.saveWith((text) => saveVerseNote(store, verses, text));
    acknowledge('Note saved');
    onClose();
  });
  return (
    <Sheet title={displayReference(verses)} onClose={onClose}>
      <NoteField label="Your note" hint="It's kept in your journal." note={note} />
      <Button label="Save note" disabled={note.error !== undefined} onPress={save.run} />
    </Sheet>
  );
}
