import { chaptersInBook, findBook, versesInChapter } from './books';
import type { BookName } from './canon';

/** A run of verses in one book, in KJV numbering, with both ends included. */
export interface Reference {
  book: BookName;
  chapter: number;
  verse: number;
  endChapter: number;
  endVerse: number;
}

/** Its message can be shown to whoever wrote the reference. */
export class BadReferenceError extends Error {
  override name = 'BadReferenceError';
}

function chapterName(book: BookName, chapter: number): string {
  return `${book === 'Psalms' ? 'Psalm' : book} ${chapter}`;
}

function checkPlace(book: BookName, chapter: number, verse: number): void {
  const chapters = chaptersInBook(book);
  const verses = versesInChapter(book, chapter);
  if (verses === 0) {
    const extent = chapters === 1 ? 'only one chapter' : `${chapters} chapters`;
    throw new BadReferenceError(`${book} has ${extent}, so there is no chapter ${chapter}.`);
  }
  if (verse < 1 || verse > verses) {
    const name = chapters === 1 ? book : chapterName(book, chapter);
    throw new BadReferenceError(`${name} ends at verse ${verses}, and has no verse ${verse}.`);
  }
}

/** Completes a reference: with no verses it is whole chapters. Throws if the Bible has no such place. */
export function makeReference(parts: Pick<Reference, 'book' | 'chapter'> & Partial<Reference>): Reference {
  const { book, chapter, verse = 1, endChapter = chapter } = parts;
  const onlyVerse = parts.endChapter === undefined ? parts.verse : undefined;
  const endVerse = parts.endVerse ?? onlyVerse ?? versesInChapter(book, endChapter);
  checkPlace(book, chapter, verse);
  checkPlace(book, endChapter, endVerse);
  const reference = { book, chapter, verse, endChapter, endVerse };
  if (endChapter < chapter || (endChapter === chapter && endVerse < verse)) {
    throw new BadReferenceError(`${formatReference(reference)} ends before it begins.`);
  }
  return reference;
}

const CANONICAL = /^(\d?\D+?) ?(\d+)(?::(\d+))?(?: ?[-\u2010-\u2015] ?(\d+)(?::(\d+))?)?$/;

/** Reads a reference with its book's full name, such as `1 John 4:7-8`. For typed ones, see `readReference`. */
export function parseReference(text: string): Reference {
  const tidy = text.trim().replace(/\s+/g, ' ');
  const [, name, ...digits] = CANONICAL.exec(tidy) ?? [];
  if (!name) throw new BadReferenceError(`“${tidy}” is not a reference. Write it like John 3:16-17.`);
  const book = findBook(name)?.name;
  if (!book) throw new BadReferenceError(`“${name}” is not the full name of a book of the Bible.`);

  const [chapter = 1, verse, end, endVerse] = digits.map((part) => (part ? Number(part) : undefined));
  if (endVerse !== undefined) return makeReference({ book, chapter, verse, endChapter: end, endVerse });
  if (verse !== undefined) return makeReference({ book, chapter, verse, endVerse: end });
  const countsVerses = chaptersInBook(book) === 1 && (chapter !== 1 || end !== undefined);
  if (countsVerses) return makeReference({ book, chapter: 1, verse: chapter, endVerse: end });
  return makeReference({ book, chapter, endChapter: end });
}

export function toReference(reference: Reference | string): Reference {
  return typeof reference === 'string' ? parseReference(reference) : makeReference(reference);
}

export function isWholeChapters({ book, verse, endChapter, endVerse }: Reference): boolean {
  return verse === 1 && endVerse === versesInChapter(book, endChapter);
}

/** The form that is stored and sent: `1 John 4:7-8`, `Psalm 23`. */
export function formatReference(reference: Reference): string {
  const { book, chapter, verse, endChapter, endVerse } = reference;
  const start = chapterName(book, chapter);
  if (isWholeChapters(reference)) return chapter === endChapter ? start : `${book} ${chapter}-${endChapter}`;
  if (chapter !== endChapter) return `${start}:${verse}-${endChapter}:${endVerse}`;
  return verse === endVerse ? `${start}:${verse}` : `${start}:${verse}-${endVerse}`;
}

/** The form that is shown, with an en dash. */
export function displayReference(reference: Reference | string): string {
  return formatReference(toReference(reference)).replace('-', '–');
}
