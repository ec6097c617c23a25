import { createHash, randomBytes } from 'node:crypto';
import { emailSchema } from '@devotional/domain';
import { sql } from 'kysely';
import { OperatorError } from '../operator-error';
import type { Database } from './schema';
import { listTables } from './walk';

export function newSyncEpoch(): string {
  return randomBytes(6).toString('hex');
}

export function hashUserId(userId: string): string {
  return createHash('sha256').update(userId).digest('base64url');
}

/** For commands that name a member by email. */
export async function requireUserId(db: Database, email: string): Promise<string> {
  const account = await db
    .selectFrom('account')
    .select('user_id')
    .where('email', '=', emailSchema.safeParse(email).data ?? '')
    .where('deletion_requested_at', 'is', null)
    .executeTakeFirst();
  if (!account) throw new OperatorError(`No account has the address ${email}. Create it in the app first.`);
  return account.user_id;
}

/** Removes the members' rows from every table that has a `user_id` column, each member in one transaction. */
export async function purgeAccounts(db: Database, userIds: string[]): Promise<void> {
  if (userIds.length === 0) return;
  const personalTables = (await listTables(db))
    .filter(({ columns }) => columns.some(({ name }) => name === 'user_id'))
    .map(({ name }) => name);
  for (const userId of userIds) {
    await db.transaction().execute(async (transaction) => {
      await transaction
        .insertInto('purged')
        .values({ id_hash: hashUserId(userId) })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
      for (const table of personalTables) {
        await sql`delete from ${sql.table(table)} where user_id = ${userId}`.execute(transaction);
      }
    });
  }
}
