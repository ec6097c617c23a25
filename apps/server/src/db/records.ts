import {
  childTablesOf,
  declarationOf,
  isDeletion,
  supersedes,
  type Change,
  type Deletion,
  type RecordOf,
  type SyncRecord,
  type TableName,
} from '@devotional/domain';
import { sql } from 'kysely';
import type { Database } from './schema';

const READ_BATCH = 500;

/** The account was deleted while a request of its member was on its way. */
export class AccountGoneError extends Error {}

/** `json` spares a caller that has already spelt the record from having it spelt again. */
export type Write = Change & { json?: string };

/**
 * Takes `count` numbers from the member's counter and returns the last. The row stays locked until the
 * transaction ends, so one member's writers take turns and a pull never skips a slow one.
 */
async function advanceCounter(transaction: Database, userId: string, count: number): Promise<number> {
  const row = await transaction
    .updateTable('account')
    .set({ sync_counter: sql`sync_counter + ${count}` })
    .where('user_id', '=', userId)
    .where('deletion_requested_at', 'is', null)
    .returning('sync_counter')
    .executeTakeFirst();
  if (!row) throw new AccountGoneError();
  return row.sync_counter;
}

/** Makes the member's other writers, on any server, wait until this transaction ends. */
export async function lockAccount(transaction: Database, userId: string): Promise<void> {
  await advanceCounter(transaction, userId, 0);
}

function parentOf({ table, record }: Change): Change | undefined {
  const { parent, groupBy } = declarationOf(table) ?? {};
  return parent && groupBy ? { table: parent, record: { id: String(record[groupBy]) } } : undefined;
}

function keyOf({ table, record }: Change): string {
  return `${table}/${record.id}`;
}

async function readCurrent(db: Database, userId: string, wanted: Change[]): Promise<Map<string, SyncRecord>> {
  const rows = await db
    .selectFrom('record')
    .select(['table_name', 'json'])
    .where('user_id', '=', userId)
    .where('table_name', 'in', [...new Set(wanted.map(({ table }) => table))])
    .where(
      'id',
      'in',
      wanted.map(({ record }) => record.id),
    )
    .execute();
  return new Map(
    rows.map(({ table_name: table, json }) => {
      const record = JSON.parse(json) as SyncRecord;
      return [keyOf({ table, record }), record];
    }),
  );
}

function winnersAmong(writes: Write[], current: Map<string, SyncRecord>): Write[] {
  const winners = new Map<string, Write>();
  for (const write of writes) {
    const key = keyOf(write);
    const held = current.get(key);
    if (held && !supersedes(write.table, write.record, held)) continue;
    current.set(key, write.record);
    winners.set(key, write);
  }
  return [...winners.values()].filter((write) => {
    const parent = parentOf(write);
    const held = parent && current.get(keyOf(parent));
    return !(held && isDeletion(held));
  });
}

/**
 * Merges records into the member's by their tables' rules, for the member's devices to pull. A deletion
 * takes its children with it, and a child of a deleted record is dropped. Call it in a transaction.
 */
export async function writeRecords(transaction: Database, userId: string, writes: Write[]): Promise<void> {
  if (writes.length === 0) return;
  const lastSeq = await advanceCounter(transaction, userId, writes.length);
  const parents = writes.flatMap((write) => parentOf(write) ?? []);
  const winners = winnersAmong(writes, await readCurrent(transaction, userId, [...writes, ...parents]));
  if (winners.length === 0) return;

  await transaction
    .insertInto('record')
    .values(
      winners.map((write, index) => ({
        user_id: userId,
        seq: lastSeq - winners.length + index + 1,
        table_name: write.table,
        id: write.record.id,
        parent_id: parentOf(write)?.record.id ?? null,
        json: write.json ?? JSON.stringify(write.record),
      })),
    )
    .onConflict((conflict) =>
      conflict.columns(['user_id', 'table_name', 'id']).doUpdateSet({
        seq: sql`excluded.seq`,
        parent_id: sql`excluded.parent_id`,
        json: sql`excluded.json`,
      }),
    )
    .execute();

  for (const { table, record } of winners.filter((write) => isDeletion(write.record))) {
    for (const childTable of childTablesOf(table)) {
      await transaction
        .deleteFrom('record')
        .where('user_id', '=', userId)
        .where('table_name', '=', childTable)
        .where('parent_id', '=', record.id)
        .execute();
    }
  }
}

/** The record, or its deletion marker. */
export async function readVersion<Table extends TableName>(
  db: Database,
  userId: string,
  table: Table,
  id: string,
): Promise<RecordOf<Table> | Deletion | undefined> {
  const [version] = (await readCurrent(db, userId, [{ table, record: { id } }])).values();
  return version as RecordOf<Table> | Deletion | undefined;
}

/** The record, unless it is missing or deleted. */
export async function readRecord<Table extends TableName>(
  db: Database,
  userId: string,
  table: Table,
  id: string,
): Promise<RecordOf<Table> | undefined> {
  const version = await readVersion(db, userId, table, id);
  return version && !isDeletion(version) ? (version as RecordOf<Table>) : undefined;
}

/** The last records written under one parent, such as a conversation's messages, oldest first. */
export async function readLastChildren<Table extends TableName>(
  db: Database,
  userId: string,
  table: Table,
  parentId: string,
  count: number,
): Promise<RecordOf<Table>[]> {
  const rows = await db
    .selectFrom('record')
    .select('json')
    .where('user_id', '=', userId)
    .where('table_name', '=', table)
    .where('parent_id', '=', parentId)
    .orderBy('seq', 'desc')
    .limit(count)
    .execute();
  return rows.reverse().map(({ json }) => JSON.parse(json) as RecordOf<Table>);
}

/** All of a member's records in one table, a batch at a time, without those deleted. */
export async function* readTable<Table extends TableName>(
  db: Database,
  userId: string,
  table: Table,
): AsyncGenerator<RecordOf<Table>[]> {
  for (let after: string | undefined = ''; after !== undefined;) {
    const rows: { id: string; json: string }[] = await db
      .selectFrom('record')
      .select(['id', 'json'])
      .where('user_id', '=', userId)
      .where('table_name', '=', table)
      .where('id', '>', after)
      .orderBy('id')
      .limit(READ_BATCH)
      .execute();
    yield rows.map(({ json }) => JSON.parse(json) as RecordOf<Table>).filter((record) => !isDeletion(record));
    after = rows[READ_BATCH - 1]?.id;
  }
}
