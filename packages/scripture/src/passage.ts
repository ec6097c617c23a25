import { bookLoaders } from '../generated/bible.js';
import type { BookName, Translation } from './canon';
import { toReference, type Reference } from './reference';
import { readHeading, readParts, readText, type Run, type StoredBook, type VersePart } from './stored-verse';

export interface Verse {
  chapter: number;
  verse: number;
  /** The words alone. Empty for the four verses that the WEB leaves out, such as Acts 8:37. */
  text: string;
  /** What is printed above the verse: a Psalm's title, or a Hebrew letter in Psalm 119. */
  heading: Run[] | null;
  /** The same words as `text`, as a printed Bible sets them. */
  parts: VersePart[];
}

export interface Passage {
  reference: Reference;
  translation: Translation;
  verses: Verse[];
}

// Repeating an import() costs far more than a look-up, and a search makes dozens.
const loaded: Record<Translation, Partial<Record<BookName, StoredBook>>> = { kjv: {}, web: {} };

async function loadStoredBook(book: BookName, translation: Translation): Promise<StoredBook> {
  return (loaded[translation][book] ??= (await bookLoaders[translation][book]()).default);
}

export async function loadPassage(wanted: Reference | string, translation: Translation): Promise<Passage> {
  const reference = toReference(wanted);
  const book = await loadStoredBook(reference.book, translation);
  const verses = book.slice(reference.chapter - 1, reference.endChapter).flatMap((storedVerses, offset) => {
    const chapter = reference.chapter + offset;
    const first = chapter === reference.chapter ? reference.verse : 1;
    const last = chapter === reference.endChapter ? reference.endVerse : storedVerses.length;
    return storedVerses.slice(first - 1, last).map((stored, index) => ({
      chapter,
      verse: first + index,
      text: readText(stored),
      heading: readHeading(stored),
      parts: readParts(stored),
    }));
  });
  return { reference, translation, verses };
}

/** The passage's words as one paragraph, without verse numbers or headings. */
export function passageText(passage: Passage): string {
  return passage.verses
    .map((verse) => verse.text)
    .filter((text) => text !== '')
    .join(' ');
}

/** The words of a reference's first verse. */
export async function loadVerseText(
  { book, chapter, verse }: Reference,
  translation: Translation,
): Promise<string> {
  return readText((await loadStoredBook(book, translation))[chapter - 1]?.[verse - 1] ?? '');
}
