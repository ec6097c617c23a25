import {
  checkChange,
  childTablesOf,
  differInWriting,
  isDeletion,
  stampEdit,
  TABLES,
  type RecordOf,
  type SyncRecord,
  type TableName,
} from '@devotional/domain';
import { field } from './migrations';
import { Reader } from './reader';
import type { Sql } from './sql';

export interface StoredRow {
  table: string;
  record: SyncRecord;
  /** Its words were written on this device, so they are kept if another device replaces them. */
  writtenHere: boolean;
}

export type Edit<Table extends TableName> = Partial<Omit<RecordOf<Table>, 'updatedAt'>> & { id: string };

/** SQL for the rows named in a JSON list of `[table, id]` pairs. */
export const NAMED_ROWS = '(table_name, id) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))';

export function rowNames(rows: { table: string; record: { id: string } }[]): string {
  return JSON.stringify(rows.map(({ table, record }) => [table, record.id]));
}

/** Changes that land together or not at all. */
export class Transaction extends Reader {
  /** What changed, for the store's listeners: a table's name, a value's key, `outbox` or `day`. */
  readonly topics = new Set<string>();

  constructor(
    override readonly sql: Sql,
    readonly now: number,
  ) {
    super(sql);
  }

  /** Creates or edits a record and queues it for sync. Fields left out, known or not, stay as they were. */
  async put<Table extends TableName>(table: Table, edit: Edit<Table>): Promise<void> {
    const [current] = await this.rows([{ table, record: edit }]);
    const kept = current && !isDeletion(current.record) ? current : undefined;
    const stamp =
      TABLES[table].merge === 'earliest' ? {} : { updatedAt: stampEdit(this.now, current?.record) };
    const record = { ...kept?.record, ...edit, ...stamp };
    await this.queue(table, record, !kept || kept.writtenHere || differInWriting(table, kept.record, record));
  }

  async remove(table: TableName, id: string): Promise<void> {
    const [current] = await this.rows([{ table, record: { id } }]);
    if (!current || isDeletion(current.record)) return;
    await this.queue(table, { id, deleted: true, updatedAt: stampEdit(this.now, current.record) }, false);
  }

  /** Null removes the value. */
  async setValue(key: string, value: unknown): Promise<void> {
    if (value === null) await this.sql.run('DELETE FROM value WHERE key = ?', [key]);
    else await this.sql.run('INSERT OR REPLACE INTO value VALUES (?, ?)', [key, JSON.stringify(value)]);
    this.topics.add(key);
  }

  /** The stored versions of these records, deletions included. */
  async rows(named: { table: string; record: { id: string } }[]): Promise<StoredRow[]> {
    const rows = await this.sql.all<{ table_name: string; body: string; written_here: number }>(
      `SELECT table_name, body, written_here FROM record WHERE ${NAMED_ROWS}`,
      [rowNames(named)],
    );
    return rows.map((row) => ({
      table: row.table_name,
      record: JSON.parse(row.body) as SyncRecord,
      writtenHere: row.written_here === 1,
    }));
  }

  /** Writes rows as they are, in one statement, since each call crosses to another thread. */
  async replaceRows(rows: StoredRow[]): Promise<void> {
    const columns = rows.map(({ table, record, writtenHere }) => [
      table,
      record.id,
      JSON.stringify(record),
      Number(isDeletion(record)),
      Number(writtenHere),
    ]);
    await this.sql.run(
      `INSERT OR REPLACE INTO record
       SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4 FROM json_each(?)`,
      [JSON.stringify(columns)],
    );
    for (const { table } of rows) this.topics.add(table);
    await this.forgetDeleted(rows.filter(({ record }) => isDeletion(record)));
  }

  private async forgetDeleted(deletions: StoredRow[]): Promise<void> {
    if (deletions.length === 0) return;
    await this.sql.run(`DELETE FROM earlier_version WHERE ${NAMED_ROWS}`, [rowNames(deletions)]);
    for (const { table, record } of deletions) {
      for (const child of childTablesOf(table)) {
        const parentField = field(TABLES[child].groupBy ?? 'id');
        await this.sql.run(
          `DELETE FROM record WHERE table_name = '${child}' AND deleted = 0 AND ${parentField} = ?`,
          [record.id],
        );
        this.topics.add(child);
      }
    }
  }

  private async queue(table: TableName, record: SyncRecord, writtenHere: boolean): Promise<void> {
    const check = checkChange(table, record, this.now);
    if (!check.ok) throw new Error(check.message);
    await this.replaceRows([{ table, record: check.record, writtenHere }]);
    await this.sql.run('INSERT OR REPLACE INTO outbox (table_name, id) VALUES (?, ?)', [table, record.id]);
    this.topics.add('outbox').add('queued');
  }
}
