import { books } from './books';
import type { BookName } from './canon';
import { BadReferenceError, makeReference, toReference, type Reference } from './reference';

/** A verse's place in the whole Bible, from 0 (Genesis 1:1) to 31,101 (Revelation 22:21). */
export type VerseId = number;

export interface VerseRange {
  first: VerseId;
  last: VerseId;
}

export const VERSES_IN_BIBLE = 31_102;

const sum = (counts: readonly number[]): number => counts.reduce((total, count) => total + count, 0);
const bookLengths = books.map((book) => sum(book.chapters));

function verseId(name: BookName, chapter: number, verse: number): VerseId {
  const index = books.findIndex((book) => book.name === name);
  const earlierChapters = books[index]?.chapters.slice(0, chapter - 1) ?? [];
  return sum(bookLengths.slice(0, index)) + sum(earlierChapters) + verse - 1;
}

export function verseRange(reference: Reference | string): VerseRange {
  const { book, chapter, verse, endChapter, endVerse } = toReference(reference);
  return { first: verseId(book, chapter, verse), last: verseId(book, endChapter, endVerse) };
}

/** Which of consecutive runs of these lengths holds the offset, and how far into that run it is. */
function locate(lengths: readonly number[], offset: number): [index: number, rest: number] {
  let index = 0;
  let rest = offset;
  while (rest >= (lengths[index] ?? Infinity)) rest -= lengths[index++] ?? 0;
  return [index, rest];
}

function placeOf(id: VerseId): Pick<Reference, 'book' | 'chapter' | 'verse'> {
  const [bookIndex, inBook] = locate(bookLengths, id);
  const book = books[bookIndex];
  if (!book || id < 0) throw new BadReferenceError(`The Bible has no verse number ${id}.`);
  const [chapterIndex, inChapter] = locate(book.chapters, inBook);
  return { book: book.name, chapter: chapterIndex + 1, verse: inChapter + 1 };
}

export function referenceAt(first: VerseId, last: VerseId = first): Reference {
  const start = placeOf(first);
  const end = placeOf(last);
  if (start.book !== end.book) {
    throw new BadReferenceError(`A reference cannot run from ${start.book} into ${end.book}.`);
  }
  return makeReference({ ...start, endChapter: end.chapter, endVerse: end.verse });
}

export function countVerses(reference: Reference | string): number {
  const { first, last } = verseRange(reference);
  return last - first + 1;
}

export function referencesOverlap(one: Reference | string, other: Reference | string): boolean {
  const [a, b] = [verseRange(one), verseRange(other)];
  return a.first <= b.last && b.first <= a.last;
}
