import type { Database } from './schema';

export async function readState(db: Database, name: string): Promise<string | undefined> {
  const row = await db.selectFrom('server_state').select('value').where('name', '=', name).executeTakeFirst();
  return row?.value;
}

/** In a transaction this also holds the name's row, so that other writers of it wait their turn. */
export async function writeState(db: Database, name: string, value: string): Promise<void> {
  await db
    .insertInto('server_state')
    .values({ name, value })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ value }))
    .execute();
}
