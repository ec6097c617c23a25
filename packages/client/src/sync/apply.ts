import {
  differInWriting,
  isDeletion,
  supersedes,
  type Activity,
  type Change,
  type SyncRecord,
} from '@devotional/domain';
import { extendProgress, forgetProgress } from '../practice/progress';
import { NAMED_ROWS, rowNames, type StoredRow, type Transaction } from '../store/transaction';

function keyOf(table: string, id: string): string {
  return `${table} ${id}`;
}

export async function keepAsEarlierVersion(
  transaction: Transaction,
  table: string,
  record: SyncRecord,
): Promise<void> {
  await transaction.sql.run('INSERT OR IGNORE INTO earlier_version VALUES (?, ?, ?)', [
    table,
    record.id,
    JSON.stringify(record),
  ]);
}

/** An entry that the server refused counts for nothing, so it gives way to any that the server took. */
async function dropRejectedEntries(transaction: Transaction, changes: Change[]): Promise<void> {
  await transaction.sql.run(
    `DELETE FROM record WHERE (table_name, id) IN
     (SELECT table_name, id FROM outbox WHERE table_name = 'activity' AND error IS NOT NULL AND ${NAMED_ROWS})`,
    [rowNames(changes.filter(({ table }) => table === 'activity'))],
  );
}

/** Merges the server's records into the device's copy. Applying the same ones again changes nothing. */
export async function applyChanges(transaction: Transaction, changes: Change[]): Promise<void> {
  if (changes.length === 0) return;
  await dropRejectedEntries(transaction, changes);
  const stored = new Map(
    (await transaction.rows(changes)).map((row) => [keyOf(row.table, row.record.id), row]),
  );
  const winners: StoredRow[] = [];
  const newEntries: Activity[] = [];

  for (const { table, record } of changes) {
    const current = stored.get(keyOf(table, record.id));
    if (current && !supersedes(table, record, current.record)) continue;
    const ownWords = current?.writtenHere && !isDeletion(record) ? current.record : null;
    const replacesOwnWords = ownWords !== null && differInWriting(table, ownWords, record);
    if (replacesOwnWords) await keepAsEarlierVersion(transaction, table, ownWords);
    winners.push({ table, record, writtenHere: ownWords !== null && !replacesOwnWords });

    if (table !== 'activity') continue;
    if (!current) newEntries.push(record as unknown as Activity);
    else if (current.record.timeZone !== record.timeZone) await forgetProgress(transaction);
  }

  if (winners.length === 0) return;
  await transaction.replaceRows(winners);
  await transaction.sql.run(`DELETE FROM outbox WHERE ${NAMED_ROWS}`, [rowNames(winners)]);
  transaction.topics.add('outbox');
  await extendProgress(transaction, newEntries);
}
