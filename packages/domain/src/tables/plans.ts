import { z } from 'zod';
import { idSchema, instantSchema, localDateSchema } from '../fields';
import { recordSchema, versioned, type TableDeclaration } from './declaration';

/** One run through a reading plan. Its finished days are completions. */
const planSchema = recordSchema({
  ...versioned,
  planId: idSchema,
  /** The date on which the plan's first day falls. */
  startDate: localDateSchema,
  /** For a run begun part-way, the first day to be read, counted from 0. */
  firstDay: z.int().min(0).max(10_000),
  createdAt: instantSchema,
});

/** The id is the reference being learned. `card` is the scheduling library's state, once it has been reviewed. */
const memoryVerseSchema = recordSchema({
  ...versioned,
  dueAt: instantSchema,
  card: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
});

export const planTables = {
  plan: { schema: planSchema, merge: 'latest', pushes: 'records-and-deletions', orderBy: 'createdAt' },
  memoryVerse: {
    schema: memoryVerseSchema,
    merge: 'latest',
    pushes: 'records-and-deletions',
    orderBy: 'dueAt',
  },
} as const satisfies Record<string, TableDeclaration>;
