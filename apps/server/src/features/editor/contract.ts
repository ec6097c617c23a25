// What the back office and the server say to each other. The back office imports its types from here.
import type { Finding } from '@devotional/content/checks';
import { LEVELS } from '@devotional/domain';
import { z } from 'zod';

const TEXT_LIMIT = 30_000;
const LIST_LIMIT = 200;

const text = z
  .string()
  .max(TEXT_LIMIT, `Use at most ${TEXT_LIMIT.toLocaleString('en-US')} characters.`)
  .nullish()
  .transform((typed) => typed ?? '');

function list<Item extends z.ZodType>(item: Item): z.ZodDefault<z.ZodArray<Item>> {
  return z.array(item).max(LIST_LIMIT, `Use at most ${LIST_LIMIT} entries.`).default([]);
}

const section = z.object({
  type: z.enum(['text', 'verse', 'question', 'quiz']),
  content: text,
  choices: list(text)
    .nullable()
    .transform((choices) => choices ?? []),
  answerIndex: z.int().nullable().default(null),
  explanation: text,
});

const chapterSection = z.object({ verse: z.int(), title: text, aliases: list(text) });

/** Each kind of piece as its form holds it: in the right shape, but perhaps unfinished. */
export const fieldSchemas = {
  devotional: z.object({
    theme: text,
    title: text,
    passage: text,
    context: text,
    body: text,
    question: text,
    prayer: text,
    further: text,
  }),
  path: z.object({
    title: text,
    description: text,
    level: z.enum(LEVELS).default('new'),
    order: z.union([z.number(), text]),
    lessonOrder: list(text),
  }),
  lesson: z.object({ title: text, isIntro: z.boolean().default(false), sections: list(section) }),
  studyNote: z.object({ title: text, aliases: list(text), passage: text, text, references: list(text) }),
  bookNotes: z.object({
    introduction: text,
    references: list(text),
    chapters: list(z.object({ chapter: z.int(), summary: text, sections: list(chapterSection) })),
  }),
};

export type Kind = keyof typeof fieldSchemas;
export type FieldsOf<Of extends Kind> = z.output<(typeof fieldSchemas)[Of]>;
export type Fields = FieldsOf<Kind>;
export type Writing = { [Of in Kind]: { kind: Of; fields: FieldsOf<Of> } }[Kind];

export interface PieceId {
  kind: Kind;
  key: string;
}

export interface PieceSummary extends PieceId {
  title: string;
  /** A devotional's passage, a path's description, or the start of a note. */
  detail: string;
  published: boolean;
  hasDraft: boolean;
  /** Members get the starter library's words, which no editor has changed. */
  fromLibrary: boolean;
  /** It began in the starter library, and no editor has marked it as reviewed. */
  awaitsReview: boolean;
  reviewed: boolean;
  order: number;
  isIntro: boolean;
}

export interface Piece extends PieceSummary {
  /** A change names the revision that it began from, and is refused if there has been another since. */
  revision: number;
  fields: Fields;
  /** For a devotional of one date: the yearly one that it stands in front of. */
  beneath: string | null;
}

export const ACTIONS = ['draft', 'publish', 'discard', 'unpublish', 'review', 'unreview'] as const;
export type Action = (typeof ACTIONS)[number];

export interface Version {
  /** 0 is the starter library's. */
  revision: number;
  action: Action | 'import' | 'library';
  author: string | null;
  at: string | null;
  fields: Fields | null;
}

export interface CalendarDay {
  date: string;
  /** What members read. */
  reading: PieceSummary | null;
  /** The key of an unpublished draft for this date. */
  draftKey: string | null;
}

export interface TypedPassage {
  reference: string;
  verses: { verse: number; text: string }[];
  moreVerses: number;
}

export interface Report {
  id: string;
  reportedAt: string;
  reply: string;
  reason: string;
  notes: PieceSummary[];
}

export interface ImportRow {
  /** Such as `Row 4`. */
  place: string;
  date: string;
  title: string;
  passage: string;
  /** Null when the row says what members already get. */
  change: { replaces: string | null; isEditors: boolean } | null;
  advice: string[];
}

export interface ImportPreview {
  rows: ImportRow[];
  errors: string[];
  /** Stands for the revisions of the dates in the file. */
  edition: string;
}

export type { Finding };
