import type { RecordOf } from '@devotional/domain';
import { countVerses, formatReference, parseReference } from '@devotional/scripture';
import type { CardInput } from 'ts-fsrs';
import type { Store } from '../store/store';

const LONGEST_PASSAGE = 20;

export type MemoryVerse = RecordOf<'memoryVerse'>;
export type Recall = 'Again' | 'Hard' | 'Good' | 'Easy';

/** Returns its id. One that is already being learned keeps its schedule. */
export function addMemoryVerse(store: Store, reference: string): Promise<string> {
  return store.write(async (transaction) => {
    const id = formatReference(parseReference(reference));
    if (countVerses(id) > LONGEST_PASSAGE)
      throw new Error(`Learn at most ${LONGEST_PASSAGE} verses at a time. Add a long passage in parts.`);
    if (!(await transaction.get('memoryVerse', id)))
      await transaction.put('memoryVerse', { id, dueAt: new Date(transaction.now).toISOString() });
    return id;
  });
}

/** Schedules the next review by how this one went, and returns when that is. */
export async function reviewMemoryVerse(store: Store, verse: MemoryVerse, recall: Recall): Promise<string> {
  const { createEmptyCard, fsrs, Rating } = await import('ts-fsrs');
  return store.write(async (transaction) => {
    const now = new Date(transaction.now);
    const kept = verse.card as unknown as CardInput | undefined;
    // A clock that was put back must not make the last review lie ahead.
    const before = kept
      ? { ...kept, last_review: Math.min(new Date(kept.last_review ?? now).getTime(), transaction.now) }
      : createEmptyCard(now);
    // This is a daily practice, so reviews are whole days apart.
    const { card } = fsrs({ enable_short_term: false }).next(before, now, Rating[recall]);
    const dueAt = card.due.toISOString();
    await transaction.put('memoryVerse', {
      id: verse.id,
      dueAt,
      card: JSON.parse(JSON.stringify(card)) as MemoryVerse['card'],
    });
    return dueAt;
  });
}

export function removeMemoryVerse(store: Store, id: string): Promise<void> {
  return store.write((transaction) => transaction.remove('memoryVerse', id));
}
