import { z } from 'zod';
import { idSchema, textSchema } from '../fields';
import { recordSchema, versioned, type TableDeclaration } from './declaration';
import { NOTE_LIMIT } from './practice';

/** The id is the verse's reference, and `chapter` is its chapter's. */
const highlightSchema = recordSchema({
  ...versioned,
  chapter: idSchema,
  colour: z.enum(['gold', 'green', 'blue', 'rose']),
});

/** The id is the reference of the verses noted. */
const verseNoteSchema = recordSchema({ ...versioned, chapter: idSchema, text: textSchema(NOTE_LIMIT) });

export const bibleTables = {
  highlight: {
    schema: highlightSchema,
    merge: 'latest',
    pushes: 'records-and-deletions',
    orderBy: 'updatedAt',
    groupBy: 'chapter',
  },
  verseNote: {
    schema: verseNoteSchema,
    merge: 'latest',
    pushes: 'records-and-deletions',
    writing: ['text'],
    orderBy: 'updatedAt',
    groupBy: 'chapter',
  },
} as const satisfies Record<string, TableDeclaration>;
