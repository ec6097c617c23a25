import type { Devotional, LocalDate } from '@devotional/domain';
import type { Store } from '../store/store';
import type { Transaction } from '../store/transaction';
import { logActivity } from './activity';

export function scriptureCompletionId(date: LocalDate): string {
  return `scripture:${date}`;
}

export function devotionalCompletionId(devotionalId: string): string {
  return `devotional:${devotionalId}`;
}

async function complete(transaction: Transaction, id: string): Promise<void> {
  if (!(await transaction.get('completion', id))) await transaction.put('completion', { id });
}

/** Returns the XP earned. */
export function markScriptureRead(
  store: Store,
  reading: { date: LocalDate; passageRef: string; openedAt: number },
): Promise<number> {
  return store.write(async (transaction) => {
    await complete(transaction, scriptureCompletionId(reading.date));
    return logActivity(transaction, {
      type: 'scripture',
      refId: reading.passageRef,
      openedAt: reading.openedAt,
    });
  });
}

type NotedDevotional = Pick<Devotional, 'id' | 'title' | 'passageRef'>;

/** A note keeps its devotional's title and reference, which may later be edited or withdrawn. */
export async function saveNote(
  transaction: Transaction,
  devotional: NotedDevotional,
  text: string,
): Promise<void> {
  const { id, title, passageRef } = devotional;
  if (text.trim() === '') return transaction.remove('note', id);
  if ((await transaction.get('note', id))?.text === text) return;
  await transaction.put('note', { id, devotionalId: id, text, title, passageRef });
}

/** Returns the XP earned. */
export function completeDevotional(
  store: Store,
  reading: { devotional: NotedDevotional; openedAt: number },
): Promise<number> {
  const { devotional, openedAt } = reading;
  return store.write(async (transaction) => {
    await complete(transaction, devotionalCompletionId(devotional.id));
    return logActivity(transaction, { type: 'devotional', refId: devotional.id, openedAt });
  });
}
