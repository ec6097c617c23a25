import { FREE_QUESTIONS_A_DAY, localDateAt, PREMIUM_QUESTIONS_A_DAY, PROFILE_ID } from '@devotional/domain';
import { lockAccount, readRecord } from '../../db/records';
import type { Database, Tables } from '../../db/schema';
import { HttpError } from '../../http/errors';

// Longer than any model is waited for.
const RESERVATION_MS = 45_000;
const UNCHARGED_CALLS_A_DAY = 20;

export interface Asker {
  userId: string;
  isPremium: boolean;
  now: number;
}

export async function readUsage(db: Database, { userId, now }: Asker): Promise<Tables['chat_usage']> {
  const today = localDateAt(now, (await readRecord(db, userId, 'profile', PROFILE_ID))?.timeZone ?? 'UTC');
  const kept = await db.selectFrom('chat_usage').selectAll().where('user_id', '=', userId).executeTakeFirst();
  return kept && kept.local_date >= today
    ? kept
    : { user_id: userId, local_date: today, used: 0, uncharged_calls: 0 };
}

/** Takes one of the day's questions, unless this very message already holds one. Call it in a transaction. */
export async function reserve(
  transaction: Database,
  asker: Asker,
  messageId: string,
  outside: boolean,
): Promise<'reserved' | 'in progress'> {
  const { userId, isPremium, now } = asker;
  await lockAccount(transaction, userId);
  await transaction
    .deleteFrom('chat_reservation')
    .where('user_id', '=', userId)
    .where('expires_at', '<=', now)
    .execute();
  const held = await transaction
    .selectFrom('chat_reservation')
    .select('message_id')
    .where('user_id', '=', userId)
    .execute();
  if (held.some((reservation) => reservation.message_id === messageId)) return 'in progress';

  const usage = await readUsage(transaction, asker);
  const limit = isPremium ? PREMIUM_QUESTIONS_A_DAY : FREE_QUESTIONS_A_DAY;
  if (usage.used + held.length >= limit) {
    throw new HttpError(
      429,
      'quota_exceeded',
      `You've asked today's ${limit} questions. You can ask again tomorrow.`,
    );
  }
  if (outside && usage.uncharged_calls + held.length >= UNCHARGED_CALLS_A_DAY) {
    throw new HttpError(
      503,
      'ai_unavailable',
      'The companion has had too many questions today that it could not answer. Try again tomorrow.',
    );
  }
  await transaction
    .insertInto('chat_reservation')
    .values({ user_id: userId, message_id: messageId, expires_at: now + RESERVATION_MS })
    .execute();
  return 'reserved';
}

/** Ends a reservation: only an answer uses the question. Call it in a transaction. */
export async function settle(
  transaction: Database,
  asker: Asker,
  messageId: string,
  answered: boolean,
): Promise<void> {
  await lockAccount(transaction, asker.userId);
  await transaction
    .deleteFrom('chat_reservation')
    .where('user_id', '=', asker.userId)
    .where('message_id', '=', messageId)
    .execute();
  const usage = await readUsage(transaction, asker);
  const counted = {
    ...usage,
    used: usage.used + Number(answered),
    uncharged_calls: usage.uncharged_calls + Number(!answered),
  };
  await transaction
    .insertInto('chat_usage')
    .values(counted)
    .onConflict((conflict) => conflict.column('user_id').doUpdateSet(counted))
    .execute();
}
