import { z } from 'zod';
import { idSchema, instantSchema, localDateSchema } from '../fields';
import { recordSchema, versioned, type TableDeclaration } from './declaration';

/** One run through a reading plan. Its finished days are completions in the group of its id. */
const planSchema = recordSchema({
  ...versioned,
  planId: idSchema,
  /** The date on which the plan's first day falls. */
  startDate: localDateSchema,
  createdAt: instantSchema,
});

/** The id is the reference being learned. */
const memoryVerseSchema = recordSchema({ ...versioned, dueAt: instantSchema, reviews: z.int().min(0) });

export const planTables = {
  plan: { schema: planSchema, merge: 'latest', pushes: 'records-and-deletions', orderBy: 'createdAt' },
  memoryVerse: {
    schema: memoryVerseSchema,
    merge: 'latest',
    pushes: 'records-and-deletions',
    orderBy: 'dueAt',
  },
} as const satisfies Record<string, TableDeclaration>;
