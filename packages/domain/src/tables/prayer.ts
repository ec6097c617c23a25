import { z } from 'zod';
import { instantSchema, localDateSchema, requiredTextSchema, textSchema } from '../fields';
import { recordSchema, versioned, type TableDeclaration } from './declaration';

export const PRAYER_CATEGORIES = ['praise', 'request', 'thanks', 'confession', 'intercession'] as const;
export type PrayerCategory = (typeof PRAYER_CATEGORIES)[number];

export const PRAYER_LIMITS = { title: 80, body: 4000, answer: 2000 };

export const prayerSchema = recordSchema({
  ...versioned,
  title: requiredTextSchema(PRAYER_LIMITS.title, 'Give your prayer a title.'),
  body: textSchema(PRAYER_LIMITS.body),
  category: z.enum(PRAYER_CATEGORIES),
  status: z.enum(['open', 'answered']),
  answeredAt: instantSchema.nullable(),
  /** How it was answered. */
  answer: textSchema(PRAYER_LIMITS.answer).optional(),
  createdAt: instantSchema,
});
export type Prayer = z.infer<typeof prayerSchema>;

/** When the prayer with this id was last prayed. Kept apart, so that praying never competes with an edit. */
const prayedSchema = recordSchema({ ...versioned, localDate: localDateSchema });

export const prayerTables = {
  prayer: {
    schema: prayerSchema,
    merge: 'latest',
    pushes: 'records-and-deletions',
    writing: ['title', 'body', 'answer'],
    orderBy: 'createdAt',
    groupBy: 'status',
  },
  prayed: { schema: prayedSchema, merge: 'latest', pushes: 'records-and-deletions', orderBy: 'localDate' },
} as const satisfies Record<string, TableDeclaration>;
