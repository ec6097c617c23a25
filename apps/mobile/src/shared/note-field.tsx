import { NOTE_LIMIT, textSchema } from '@devotional/domain';
import type { ReactElement } from 'react';
import { TextField } from '../ui/text-field';
import { useDraft } from './data/draft';
import { useRecord } from './data/records';
import { EarlierVersions } from './earlier-versions';

const noteSchema = textSchema(NOTE_LIMIT);

type NoteTable = 'note' | 'reflection' | 'verseNote';

interface Note {
  table: NoteTable;
  id: string;
  loaded: boolean;
  text: string;
  edited: boolean;
  error?: string;
  change(text: string): void;
  discard(): Promise<void>;
  /** Saves what was typed, if anything, and only then lets the draft go. */
  saveWith(save: (text: string) => Promise<unknown>): Promise<void>;
}

/** A stored note with whatever has been typed over it. */
export function useNote(table: NoteTable, id: string): Note {
  const stored = useRecord(table, id);
  const draft = useDraft<string>(`${table}:${id}`);
  const text = draft.value ?? stored?.text ?? '';
  const edited = typeof draft.value === 'string';
  return {
    table,
    id,
    loaded: stored !== undefined && draft.value !== undefined,
    text,
    edited,
    error: noteSchema.safeParse(text).error?.issues[0]?.message,
    change: draft.change,
    discard: draft.clear,
    async saveWith(save) {
      if (!edited) return;
      await save(text);
      await draft.clear();
    },
  };
}

export function NoteField({
  label,
  hint,
  note,
}: {
  label: string;
  hint?: string;
  note: Note;
}): ReactElement | null {
  if (!note.loaded) return null;
  return (
    <>
      <TextField
        label={label}
        hint={hint}
        multiline
        value={note.text}
        onChangeText={note.change}
        limit={NOTE_LIMIT}
        error={note.error}
      />
      <EarlierVersions table={note.table} id={note.id} onUse={(version) => note.change(version.text)} />
    </>
  );
}
