import type { LocalDate, Prayer } from '@devotional/domain';
import { logActivity } from '../practice/activity';
import { field } from '../store/migrations';
import type { Reader } from '../store/reader';
import type { Store } from '../store/store';

const PRAYERS_A_DAY = 5;

export interface Rotation {
  /** Open prayers not yet prayed today, those that have waited longest first. */
  prayers: Prayer[];
  prayedToday: number;
}

/** What is left of today's few, or the next few once those are prayed. */
export async function readRotation(reader: Reader, today: LocalDate): Promise<Rotation> {
  const prayedToday = await reader.count('prayed', { from: today, to: today });
  const prayers = await reader.bodies<Prayer>(
    `SELECT body FROM (
       SELECT body, (SELECT prayed.body ->> 'localDate' FROM record AS prayed
                     WHERE prayed.table_name = 'prayed' AND prayed.id = record.id) AS last_prayed
       FROM record WHERE table_name = 'prayer' AND deleted = 0 AND ${field('status')} = 'open'
     ) WHERE last_prayed IS NOT ? ORDER BY last_prayed, ${field('createdAt')} LIMIT ?`,
    [today, PRAYERS_A_DAY - (prayedToday % PRAYERS_A_DAY)],
  );
  return { prayers, prayedToday };
}

export function isRotationDone({ prayers, prayedToday }: Rotation): boolean {
  return prayers.length === 0 || prayedToday >= PRAYERS_A_DAY;
}

/** Returns the XP earned. */
export function markPrayed(store: Store, id: string, today: LocalDate): Promise<number> {
  return store.write(async (transaction) => {
    await transaction.put('prayed', { id, localDate: today });
    return logActivity(transaction, { type: 'prayer', refId: id });
  });
}
