import { calendarDaySchema, daysFromEasterSchema, studyNoteKinds } from '@devotional/content';
import { localDateSchema } from '@devotional/domain';
import { bookNames } from '@devotional/scripture';
import { z } from 'zod';
import type { Kind } from './contract';

const SLUG = '[a-z0-9-]{1,80}';

function isPlace(key: string): boolean {
  const [, place, value] = /^(date|day|feast):(.+)$/.exec(key) ?? [];
  if (place === 'feast')
    return String(Number(value)) === value && daysFromEasterSchema.safeParse(Number(value)).success;
  return (place === 'date' ? localDateSchema : calendarDaySchema).safeParse(value).success;
}

const isKey: Record<Kind, (key: string) => boolean> = {
  devotional: isPlace,
  path: (key) => new RegExp(`^${SLUG}$`).test(key),
  lesson: (key) => new RegExp(`^${SLUG}\\.${SLUG}$`).test(key),
  studyNote: (key) => new RegExp(`^(${studyNoteKinds.join('|')})\\.${SLUG}$`).test(key),
  bookNotes: (key) => bookNames.some((book) => book === key),
};

export const kindSchema = z.enum(Object.keys(isKey) as Kind[]);

export const pieceIdSchema = z
  .object({ kind: kindSchema, key: z.string() })
  .refine(({ kind, key }) => isKey[kind](key), 'No piece can have this address.');

/** A lesson's path, or a study note's kind. */
export function parentOf(key: string): string {
  return key.slice(0, key.indexOf('.'));
}

export function dateOf(key: string): string | null {
  return key.startsWith('date:') ? key.slice('date:'.length) : null;
}
