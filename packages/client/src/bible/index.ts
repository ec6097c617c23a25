import type { RecordOf } from '@devotional/domain';
import { formatReference, makeReference, type Reference } from '@devotional/scripture';
import { logActivity } from '../practice/activity';
import type { Store } from '../store/store';

export type HighlightColour = RecordOf<'highlight'>['colour'];

export function chapterOf({ book, chapter }: Pick<Reference, 'book' | 'chapter'>): string {
  return formatReference(makeReference({ book, chapter }));
}

/** Highlights verses of one chapter, or clears them. Each verse has its own record, so two devices never clash. */
export function highlightVerses(
  store: Store,
  verses: Reference,
  colour: HighlightColour | null,
): Promise<void> {
  return store.write(async (transaction) => {
    for (let verse = verses.verse; verse <= verses.endVerse; verse++) {
      const id = formatReference(makeReference({ book: verses.book, chapter: verses.chapter, verse }));
      await (colour
        ? transaction.put('highlight', { id, chapter: chapterOf(verses), colour })
        : transaction.remove('highlight', id));
    }
  });
}

/** An empty note is deleted. */
export function saveVerseNote(store: Store, verses: Reference, text: string): Promise<void> {
  const id = formatReference(verses);
  return store.write((transaction) =>
    text.trim() === ''
      ? transaction.remove('verseNote', id)
      : transaction.put('verseNote', { id, chapter: chapterOf(verses), text }),
  );
}

/** Counts as the day's Scripture for XP and the streak, but doesn't check Today's own card. Returns the XP earned. */
export function markChapterRead(store: Store, chapter: string, openedAt: number): Promise<number> {
  return store.write((transaction) =>
    logActivity(transaction, { type: 'scripture', refId: chapter, openedAt }),
  );
}
