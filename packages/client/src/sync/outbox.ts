import {
  PUSH_BATCH_CHARACTERS,
  PUSH_LIMIT_CHANGES,
  TABLE_NAMES,
  TABLES,
  type Change,
  type PushReply,
  type SyncRecord,
} from '@devotional/domain';
import { forgetProgress } from '../practice/progress';
import type { Reader } from '../store/reader';
import type { Transaction } from '../store/transaction';

/** An edit replaces its row's revision, so a reply to an earlier push can't clear it. */
export interface QueuedChange extends Change {
  revision: number;
}

export interface RejectedChange extends Change {
  message: string;
}

export async function nextBatch(reader: Reader): Promise<QueuedChange[]> {
  const rows = await reader.sql.all<{ revision: number; table_name: string; body: string }>(
    `SELECT revision, table_name, body FROM outbox CROSS JOIN record USING (table_name, id)
     WHERE error IS NULL ORDER BY revision LIMIT ?`,
    [PUSH_LIMIT_CHANGES],
  );
  let characters = 0;
  return rows
    .filter((row) => (characters += row.body.length) <= PUSH_BATCH_CHARACTERS)
    .map((row) => ({
      revision: row.revision,
      table: row.table_name,
      record: JSON.parse(row.body) as SyncRecord,
    }));
}

/** Clears what the server took. What it rejected stays, with the reason. */
export async function settleBatch(
  transaction: Transaction,
  batch: QueuedChange[],
  reply: PushReply,
): Promise<void> {
  for (const { table, id, error, message } of reply.rejected) {
    const revision =
      batch.find((change) => change.table === table && change.record.id === id)?.revision ?? null;
    await transaction.sql.run('UPDATE outbox SET error = ?, message = ? WHERE revision = ?', [
      error,
      message,
      revision,
    ]);
    if (table === 'activity') await forgetProgress(transaction);
  }
  await transaction.sql.run(
    'DELETE FROM outbox WHERE error IS NULL AND revision IN (SELECT value FROM json_each(?))',
    [JSON.stringify(batch.map((change) => change.revision))],
  );
  transaction.topics.add('outbox');
}

/** Queues all that a device may push, deletions included, for a server that has lost some of it. */
export async function queueEverything(transaction: Transaction): Promise<void> {
  const pushing = (what: string): string =>
    JSON.stringify(TABLE_NAMES.filter((table) => TABLES[table].pushes.includes(what)));
  await transaction.sql.run(
    `INSERT OR IGNORE INTO outbox (table_name, id) SELECT table_name, id FROM record
     WHERE table_name IN (SELECT value FROM json_each(iif(deleted, ?, ?)))`,
    [pushing('deletions'), pushing('records')],
  );
  transaction.topics.add('outbox');
}

/** Offers rejected records again, as after a server's upgrade. An entry dated in the future never counts. */
export async function retryRejected(transaction: Transaction): Promise<void> {
  await transaction.sql.run(
    "UPDATE outbox SET error = NULL, message = NULL WHERE table_name <> 'activity'",
    [],
  );
  transaction.topics.add('outbox').add('queued');
}

export async function rejectedChanges(reader: Reader): Promise<RejectedChange[]> {
  const rows = await reader.sql.all<{ table_name: string; body: string; message: string }>(
    'SELECT table_name, body, message FROM outbox CROSS JOIN record USING (table_name, id) WHERE error IS NOT NULL',
    [],
  );
  return rows.map((row) => ({
    table: row.table_name,
    record: JSON.parse(row.body) as SyncRecord,
    message: row.message,
  }));
}

/** Counts as a person would: a prayer is one entry, though it also logs an activity. */
export async function countWaiting(reader: Reader): Promise<number> {
  const [counts] = await reader.sql.all<{ total: number; entries: number }>(
    `SELECT count(*) AS total, count(*) FILTER (WHERE
       table_name NOT IN ('completion', 'prayed', 'lessonPlace')
       AND NOT (table_name = 'activity' AND body ->> 'refId' IN (SELECT id FROM outbox WHERE table_name IN ('prayer', 'note')))
     ) AS entries
     FROM outbox CROSS JOIN record USING (table_name, id) WHERE error IS NULL`,
    [],
  );
  return counts && counts.total > 0 ? Math.max(counts.entries, 1) : 0;
}
