import { activityId, dateOfReading, PROFILE_ID, xpFor, type ActivityType } from '@devotional/domain';
import type { Transaction } from '../store/transaction';
import { extendProgress, progressIn } from './progress';

export interface Deed {
  type: ActivityType;
  refId: string;
  /** When the reading was opened, so that one finished just after midnight counts for that day. */
  openedAt?: number;
}

/** Adds a deed to the activity log, once a day, and returns the XP that it earned. */
export async function logActivity(
  transaction: Transaction,
  { type, refId, openedAt }: Deed,
): Promise<number> {
  const { now } = transaction;
  const timeZone = (await transaction.get('profile', PROFILE_ID))?.timeZone ?? 'UTC';
  const entry = { type, refId, timeZone, localDate: dateOfReading(openedAt ?? now, now, timeZone) };
  const id = activityId(entry);
  const counted = await transaction.sql.all(
    `SELECT 1 FROM record LEFT JOIN outbox USING (table_name, id)
     WHERE table_name = 'activity' AND id = ? AND error IS NULL`,
    [id],
  );
  if (counted.length > 0) return 0;

  const xp = xpFor(await progressIn(transaction), entry);
  await transaction.put('activity', { id, ...entry, createdAt: new Date(now).toISOString() });
  await extendProgress(transaction, [entry], true);
  return xp;
}
