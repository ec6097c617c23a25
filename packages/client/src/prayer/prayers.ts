import type { Prayer } from '@devotional/domain';
import { logActivity } from '../practice/activity';
import type { Store } from '../store/store';

export type PrayerWords = Pick<Prayer, 'title' | 'body' | 'category'>;

/** Creates or edits a prayer, and returns the XP earned. */
export function savePrayer(store: Store, id: string, words: PrayerWords): Promise<number> {
  return store.write(async (transaction) => {
    const createdAt = new Date(transaction.now).toISOString();
    const fresh = (await transaction.get('prayer', id))
      ? {}
      : ({ status: 'open', answeredAt: null, createdAt } as const);
    await transaction.put('prayer', { id, ...fresh, ...words, title: words.title.trim() });
    return logActivity(transaction, { type: 'prayer', refId: id });
  });
}

/** Undoing it keeps the words about how it was answered, in case the undoing was a slip. */
export function setAnswered(store: Store, id: string, answered: boolean, answer?: string): Promise<void> {
  return store.write(async (transaction) => {
    const answeredAt =
      (await transaction.get('prayer', id))?.answeredAt ?? new Date(transaction.now).toISOString();
    await transaction.put('prayer', {
      id,
      status: answered ? 'answered' : 'open',
      answeredAt: answered ? answeredAt : null,
      ...(answer !== undefined && { answer }),
    });
  });
}

export function deletePrayer(store: Store, id: string): Promise<void> {
  return store.write(async (transaction) => {
    await transaction.remove('prayer', id);
    await transaction.remove('prayed', id);
  });
}
