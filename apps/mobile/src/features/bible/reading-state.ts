import { loadBookNotes, type BookNotes } from '@devotional/content';
import type { BookName } from '@devotional/scripture';
import { useStored } from '../../shared/data/queries';

/** Holds a `Place`. */
export const PLACE_KEY = 'bible-place';
export const SIDE_BY_SIDE_KEY = 'bible-side-by-side';

export interface Place {
  chapter: string;
  verse: number;
}

export function useBookNotes(book: BookName): BookNotes | null | undefined {
  return useStored({ key: ['book-notes', book], read: async () => (await loadBookNotes(book)) ?? null });
}
