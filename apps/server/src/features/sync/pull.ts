import { sql } from 'kysely';
import { AccountGoneError } from '../../db/records';
import type { Database } from '../../db/schema';
import { HttpError } from '../../http/errors';

const PAGE_ROWS = 2000;
const PAGE_BYTES = 2_000_000;

export interface Page {
  /** The changes as JSON, without the brackets. */
  changes: string;
  cursor: string;
  more: boolean;
  reset: boolean;
}

function readCursor(cursor: string): { epoch: string; seq: number } {
  const [, epoch, seq] = /^(\w+)\.(\d{1,15})$/.exec(cursor) ?? [];
  if (!epoch)
    throw new HttpError(400, 'invalid_request', 'since: Use the cursor of an earlier pull, or leave it out.');
  return { epoch, seq: Number(seq) };
}

/** Where the page after `after` ends. It is measured first, so that long records are never all in memory. */
async function findPageEnd(db: Database, userId: string, after: number, latest: number): Promise<number> {
  for (let limit = PAGE_ROWS; ;) {
    const { rows } = await sql<{ count: number; bytes: number | null; last: number }>`
      select count(*) as count, sum(bytes) as bytes, max(seq) as last from (
        select seq, octet_length(json) as bytes from record
        where user_id = ${userId} and seq > ${after} and seq <= ${latest} order by seq limit ${limit}
      ) as page`.execute(db);
    const [page] = rows;
    if (!page?.bytes) return latest;
    if (page.bytes <= PAGE_BYTES || limit === 1) return page.count < limit ? latest : page.last;
    limit = Math.max(1, Math.floor((page.count * PAGE_BYTES * 0.9) / page.bytes));
  }
}

/** The database joins the stored JSON, so that no record is parsed on its way out. */
async function readChanges(db: Database, userId: string, after: number, end: number): Promise<string> {
  const { rows } = await sql<{ changes: string | null }>`
    select string_agg('{"table":"' || table_name || '","record":' || json || '}', ',') as changes from (
      select table_name, json from record
      where user_id = ${userId} and seq > ${after} and seq <= ${end} order by seq
    ) as page`.execute(db);
  return rows[0]?.changes ?? '';
}

export async function readPage(db: Database, userId: string, since: string | undefined): Promise<Page> {
  const account = await db
    .selectFrom('account')
    .select(['sync_epoch as epoch', 'sync_counter as latest'])
    .where('user_id', '=', userId)
    .executeTakeFirst();
  if (!account) throw new AccountGoneError();
  const { epoch, latest } = account;
  const held = since ? readCursor(since) : { epoch, seq: 0 };
  const reset = held.epoch !== epoch || held.seq > latest;
  const after = reset ? 0 : held.seq;
  if (after === latest) return { changes: '', cursor: `${epoch}.${latest}`, more: false, reset };

  // A record rewritten meanwhile moves past `latest`, and so comes with the next pull.
  const end = await findPageEnd(db, userId, after, latest);
  return {
    changes: await readChanges(db, userId, after, end),
    cursor: `${epoch}.${end}`,
    more: end < latest,
    reset,
  };
}
