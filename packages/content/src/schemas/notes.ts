import { bookNames } from '@devotional/scripture';
import { z } from 'zod';
import { nameSchema, namesSchema, optional, proseSchema, referenceSchema, referencesSchema } from './fields';

export const studyNoteKinds = ['topics', 'terms', 'questions', 'passages'] as const;
export type StudyNoteKind = (typeof studyNoteKinds)[number];

export const studyNoteTextSchema = z.object({
  title: nameSchema,
  aliases: namesSchema,
  /** The passage explained, in a note of the kind `passages`. */
  passage: optional(referenceSchema),
  text: proseSchema,
  references: referencesSchema,
});
export type StudyNoteText = z.output<typeof studyNoteTextSchema>;

export interface StudyNote extends StudyNoteText {
  /** `KIND.ID`, such as `topics.anxiety`. */
  id: string;
  kind: StudyNoteKind;
}

// These are written as flow maps, where an unquoted comma silently starts another key.
const chapterSectionSchema = z.strictObject({ verse: z.int(), title: nameSchema, aliases: namesSchema });

const chapterNotesSchema = z.strictObject({
  chapter: z.int(),
  summary: proseSchema,
  /** Each runs to the next; the first starts at verse 1. */
  sections: z.array(chapterSectionSchema).min(1, 'A chapter needs at least one section.'),
});
export type ChapterNotes = z.output<typeof chapterNotesSchema>;

export const bookNotesSchema = z.object({
  book: z.enum(bookNames, 'Use the full name of a book of the Bible.'),
  introduction: proseSchema,
  references: referencesSchema,
  chapters: z.array(chapterNotesSchema),
});
export type BookNotes = z.output<typeof bookNotesSchema>;

export const glossaryEntrySchema = z.object({
  word: proseSchema,
  forms: namesSchema,
  meaning: proseSchema,
  /** The verses where it has this sense, or null when it always does. */
  only: optional(referencesSchema),
});
export type GlossaryEntry = z.output<typeof glossaryEntrySchema>;
