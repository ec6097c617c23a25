import { hashUserId, purgeAccounts } from '../../db/accounts';
import type { Selectable } from 'kysely';
import type { Database, Tables } from '../../db/schema';
import { readBatches } from '../../db/walk';

type Account = Selectable<Tables['account']>;

async function carryAccounts(current: Database, transaction: Database): Promise<void> {
  for await (const rows of readBatches(current, 'account')) {
    for (const { user_id, password_hash, password_changed_at, deletion_requested_at } of rows as Account[]) {
      const account = transaction.updateTable('account').where('user_id', '=', user_id);
      await account
        .set({ password_hash, password_changed_at })
        .where('password_changed_at', '<=', password_changed_at)
        .execute();
      if (deletion_requested_at !== null) await account.set({ deletion_requested_at }).execute();
    }
  }
}

async function carryPurges(current: Database, transaction: Database): Promise<void> {
  for await (const rows of readBatches(current, 'purged')) {
    await transaction
      .insertInto('purged')
      .values(rows as Tables['purged'][])
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

/** Gives a backup the deletions and password changes that have happened since. It can be repeated. */
export async function carryOver(current: Database, backup: Database): Promise<void> {
  await backup.transaction().execute(async (transaction) => {
    await carryAccounts(current, transaction);
    await carryPurges(current, transaction);
  });
  const purged = new Set(
    (await backup.selectFrom('purged').select('id_hash').execute()).map((row) => row.id_hash),
  );
  const gone: string[] = [];
  for await (const { user_id } of backup.selectFrom('account').select('user_id').stream()) {
    if (purged.has(hashUserId(user_id))) gone.push(user_id);
  }
  await purgeAccounts(backup, gone);
}
