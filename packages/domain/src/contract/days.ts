import { z } from 'zod';
import { daysBetween } from '../day';
import { localDateSchema } from '../fields';

const DAYS_LIMIT = 366;

export const daysQuerySchema = z
  .object({ from: localDateSchema, to: localDateSchema })
  .refine(({ from, to }) => from <= to, '`from` must not be after `to`.')
  .refine(({ from, to }) => !(daysBetween(from, to) >= DAYS_LIMIT), `Ask for at most ${DAYS_LIMIT} days.`);

const devotionalSchema = z.object({
  /** `DATE:SLUG`, so that each appearance has its own note. */
  id: z.string(),
  title: z.string(),
  passageRef: z.string(),
  body: z.string(),
  question: z.string(),
  publishDate: z.string(),
  theme: z.string().nullable(),
  context: z.string().nullable(),
  prayer: z.string().nullable(),
  furtherReading: z.string().nullable(),
});
export type Devotional = z.infer<typeof devotionalSchema>;

const daySchema = z.object({
  date: z.string(),
  passageRef: z.string(),
  passageText: z.string(),
  devotionalId: z.string(),
  devotional: devotionalSchema,
});
export type Day = z.infer<typeof daySchema>;

export const daysReplySchema = z.object({ days: z.array(daySchema) });
export type DaysReply = z.infer<typeof daysReplySchema>;

/** `GET /content/status`: how many published pieces are still model-written and unreviewed. */
export const contentStatusSchema = z.object({ version: z.string(), pieces: z.int(), unreviewed: z.int() });
export type ContentStatus = z.infer<typeof contentStatusSchema>;
