import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Database } from '../../db/schema';
import { HttpError } from '../../http/errors';
import type { Statement } from './store';

/** When the member's premium ends, or null if they have none. It asks no store. */
export async function premiumUntil({ db, now }: Context, userId: string): Promise<number | null> {
  const { rows } = await sql<{ until: number }>`
    select expires_at as until from premium_grant where user_id = ${userId}
    union all select paid_until from purchase where user_id = ${userId}
    union all select grace_until from purchase where user_id = ${userId}`.execute(db);
  const until = Math.max(0, ...rows.map((row) => row.until));
  return until > now() ? until : null;
}

async function firstLiveAccount(
  db: Database,
  candidates: (string | undefined)[],
): Promise<string | undefined> {
  const ids = candidates.flatMap((id) => id?.toLowerCase() ?? []);
  if (ids.length === 0) return undefined;
  const live = await db
    .selectFrom('account')
    .select('user_id')
    .where('user_id', 'in', ids)
    .where('deletion_requested_at', 'is', null)
    .execute();
  return ids.find((id) => live.some((account) => account.user_id === id));
}

/**
 * Keeps a store's statement unless a later one is held, so repeats and late arrivals change nothing. A purchase
 * belongs to its buyer; once that account is deleted, to the first who claims it.
 */
export async function recordStatement(
  { db }: Context,
  statement: Statement,
  claimant?: string,
): Promise<void> {
  const { store, purchaseId, periodStart, statedAt } = statement;
  const owner = await db.transaction().execute(async (transaction) => {
    const held = transaction.updateTable('purchase').where('store', '=', store);
    // Writing first takes the row's lock, so that two servers take turns.
    const current = await held
      .set({ store })
      .where('purchase_id', '=', purchaseId)
      .returningAll()
      .executeTakeFirst();
    const isNews = !current || (periodStart - current.period_start || statedAt - current.stated_at) >= 0;
    const buyerFirst = isNews ? [statement.buyerId, current?.user_id] : [current.user_id, statement.buyerId];
    const userId = (await firstLiveAccount(transaction, [...buyerFirst, claimant])) ?? current?.user_id;
    if (!userId) return undefined;

    const facts = {
      paid_until: statement.paidUntil,
      grace_until: statement.graceUntil ?? (current?.period_start === periodStart ? current.grace_until : 0),
      period_start: periodStart,
      stated_at: statedAt,
    };
    await transaction
      .insertInto('purchase')
      .values({
        user_id: userId,
        store,
        purchase_id: purchaseId,
        sandbox: Number(statement.sandbox),
        checked_at: 0,
        ...facts,
      })
      .onConflict((conflict) =>
        conflict.columns(['store', 'purchase_id']).doUpdateSet({ user_id: userId, ...(isNews && facts) }),
      )
      .execute();
    if (statement.replaces) {
      // No later statement may revive it: Google goes on reporting the old token's expiry.
      await held
        .set({ paid_until: 0, period_start: 1 })
        .where('purchase_id', '=', statement.replaces)
        .execute();
    }
    return userId;
  });
  if (owner) await statement.confirm?.();
  if (claimant && owner !== claimant) {
    throw new HttpError(
      409,
      'purchase_taken',
      'This subscription belongs to another account. Sign in to that one to use it.',
    );
  }
}
