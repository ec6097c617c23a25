import { localDateSchema } from '@devotional/domain';
import { z } from 'zod';
import { optional, proseSchema, referenceSchema, slugSchema } from './fields';

const LEAP_YEAR = 2028;
const FEAST_RANGE = 'A feast falls from 80 days before Easter to 240 days after.';

/** A day of the 366-day calendar, `MM-DD`. */
export const calendarDaySchema = z
  .string()
  .refine((day) => localDateSchema.safeParse(`${LEAP_YEAR}-${day}`).success, 'Use a real day, as MM-DD.');

/** Within these bounds a feast always falls in the same year as its Easter. */
export const daysFromEasterSchema = z
  .int('Use a whole number of days.')
  .min(-80, FEAST_RANGE)
  .max(240, FEAST_RANGE);

/** What a devotional says, wherever it is placed. */
export const devotionalTextSchema = z.object({
  theme: optional(proseSchema),
  title: proseSchema,
  passage: referenceSchema,
  context: optional(proseSchema),
  body: proseSchema,
  question: proseSchema,
  prayer: optional(proseSchema),
  further: optional(referenceSchema),
});
export type DevotionalText = z.output<typeof devotionalTextSchema>;

export const libraryDevotionalSchema = devotionalTextSchema.extend({
  slug: slugSchema,
  day: optional(calendarDaySchema),
  daysFromEaster: optional(daysFromEasterSchema),
});

/** Exactly one of `day` and `daysFromEaster` is set. */
export type LibraryDevotional = z.output<typeof libraryDevotionalSchema>;
