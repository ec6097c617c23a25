import { sql } from 'kysely';
import type { Database } from '../../db/schema';
import { isSqlite } from '../../db/sqlite';
import { listTables, readBatches, untyped } from '../../db/walk';

/** Makes every other writer wait until this transaction ends. SQLite has done so already. */
export async function lockTables(transaction: Database): Promise<void> {
  if (isSqlite(transaction)) return;
  const tables = (await listTables(transaction)).map(({ name }) => sql.table(name));
  await sql`lock table ${sql.join(tables)} in exclusive mode`.execute(transaction);
}

/** Replaces the rows of every table with the source's, and returns how many there now are. */
export async function copyTables(source: Database, transaction: Database): Promise<number> {
  let count = 0;
  for (const { name } of await listTables(transaction)) {
    await untyped(transaction).deleteFrom(name).execute();
    for await (const rows of readBatches(source, name)) {
      await untyped(transaction).insertInto(name).values(rows).execute();
      count += rows.length;
    }
  }
  return count;
}

export async function hasAccounts(db: Database): Promise<boolean> {
  return (await db.selectFrom('account').select('user_id').limit(1).executeTakeFirst()) !== undefined;
}
