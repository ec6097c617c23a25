import { verseCounts } from '../generated/bible.js';
import { bookNames, bookSlug, type BookName } from './canon';

export type Testament = 'old' | 'new';

export interface Book {
  name: BookName;
  slug: string;
  testament: Testament;
  /** The number of verses in each chapter, in KJV numbering. */
  chapters: readonly number[];
}

const firstOfNewTestament = bookNames.indexOf('Matthew');

export const books: readonly Book[] = bookNames.map((name, index) => ({
  name,
  slug: bookSlug(name),
  testament: index < firstOfNewTestament ? 'old' : 'new',
  chapters: verseCounts[name],
}));

/** Looks a book up by its full name or slug, in any letter case. */
export function findBook(name: string): Book | undefined {
  const slug = name.trim().toLowerCase().replace(/\s+/g, '-');
  return books.find((book) => book.slug === (slug === 'psalm' ? 'psalms' : slug));
}

export function versesInChapter(book: BookName, chapter: number): number {
  return verseCounts[book][chapter - 1] ?? 0;
}

export function chaptersInBook(book: BookName): number {
  return verseCounts[book].length;
}
