import { makeReference, type Reference } from '../reference';
import { beginsBookName } from './book-names';
import { findReferences } from './find-references';
import { parseCitations } from './parser';
import { tidy } from './tidy';

export interface TypedReference {
  /** Empty when the text is not a reference, or names no place that exists. */
  references: Reference[];
  problem: string | null;
  /** The text is a book's name, and the reference its first chapter. */
  bookAlone: boolean;
}

const BOOK_ALONE =
  /^\s*(?:(?:[1-3](?:st|nd|rd)?|i{1,3} |first |second |third )\s*)?([a-z]+)(?: of [a-z]+)?[\s.]*$/i;
/** The parser takes these for books, but nobody who types one alone means that. */
const ONLY_A_WORD = /^\s*(son|kin|king|judge|act|roman|number|the)\s*$/i;
const BETWEEN_REFERENCES = /\b(?:and|the|book|gospel|of|kjv|web|niv|esv)\b|[^a-z0-9]/gi;

async function readBook(text: string): Promise<Reference[]> {
  const name = BOOK_ALONE.exec(text)?.[1];
  if (!name || ONLY_A_WORD.test(text) || !beginsBookName(name.toLowerCase())) return [];
  const passage = (await parseCitations(tidy(`${text} 1:1`)))[0]?.[0];
  if (!passage || text.slice(0, passage.start).trim() !== '') return [];
  return [makeReference({ book: passage.from.book, chapter: 1 })];
}

/** Reads a field that holds only references, as people type them: `1jn 1.9`, `phillipians 4 13`, `Ruth`. */
export async function readReference(text: string): Promise<TypedReference> {
  const book = await readBook(text);
  if (book.length > 0) return { references: book, problem: null, bookAlone: true };

  const mentions = await findReferences(text);
  const around = [...mentions, { start: text.length }].map(({ start }, place) =>
    text.slice(mentions[place - 1]?.end ?? 0, start),
  );
  const wanted = around.join(' ').replace(BETWEEN_REFERENCES, '') === '' ? mentions : [];
  return {
    references: wanted.flatMap((mention) => mention.references),
    problem: wanted.find((mention) => mention.problem !== null)?.problem ?? null,
    bookAlone: false,
  };
}
