import { z } from 'zod';
import { idSchema, textSchema } from '../fields';
import { recordSchema, versioned, type TableDeclaration } from './declaration';
import { NOTE_LIMIT } from './practice';

/** An answer to a lesson's question. It keeps the question, since an editor may change the lesson. */
const reflectionSchema = recordSchema({
  ...versioned,
  lessonId: idSchema,
  lessonTitle: textSchema(200),
  question: textSchema(4000),
  text: textSchema(NOTE_LIMIT),
});

/** Where the reader left the lesson with this id. */
const lessonPlaceSchema = recordSchema({ ...versioned, step: z.int().min(0).max(1000) });

export const lessonTables = {
  reflection: {
    schema: reflectionSchema,
    merge: 'latest',
    pushes: 'records-and-deletions',
    writing: ['text'],
    orderBy: 'updatedAt',
  },
  lessonPlace: {
    schema: lessonPlaceSchema,
    merge: 'latest',
    pushes: 'records-and-deletions',
    orderBy: 'updatedAt',
  },
} as const satisfies Record<string, TableDeclaration>;
