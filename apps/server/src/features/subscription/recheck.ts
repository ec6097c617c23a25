import { DAY_MS } from '@devotional/domain';
import type { Context } from '../../context';
import { recordStatement } from './purchases';

// The stores go on trying a failed renewal for up to this long.
const BILLING_RETRY_MS = 60 * DAY_MS;
const BATCH = 500;

/** Asks the stores about purchases that have run out unannounced: at once, and then daily while they may renew. */
export async function recheckLapsed(context: Context, userId?: string): Promise<void> {
  const { db, stores, log } = context;
  const now = context.now();
  const lapsed = await db
    .selectFrom('purchase')
    .select(['store', 'purchase_id', 'sandbox'])
    .$if(userId !== undefined, (query) => query.where('user_id', '=', userId ?? ''))
    .where('store', '<>', 'local')
    .where((where) => where.between('paid_until', now - BILLING_RETRY_MS, now))
    .where('grace_until', '<=', now)
    .where((where) =>
      where.or([
        where('checked_at', '<', where.ref('paid_until')),
        where('checked_at', '<', where.ref('grace_until')),
        where('checked_at', '<', now - DAY_MS),
      ]),
    )
    .orderBy('checked_at')
    .limit(BATCH)
    .execute();
  for (const { store, purchase_id: id, sandbox } of lapsed) {
    try {
      const statement = await stores[store]?.recheck(id, sandbox === 1);
      if (statement) await recordStatement(context, statement);
      await db
        .updateTable('purchase')
        .set({ checked_at: now })
        .where('store', '=', store)
        .where('purchase_id', '=', id)
        .execute();
    } catch (error) {
      log.warn({ err: error, store }, 'A lapsed purchase could not be checked, and will be tried again');
    }
  }
}
