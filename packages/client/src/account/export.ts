import type { Progress, SyncRecord } from '@devotional/domain';
import type { Client } from '../client';
import { readProgress } from '../practice/progress';
import type { Reader } from '../store/reader';
import { DRAFT_PREFIX } from './unsent';

type ByTable = Partial<Record<string, SyncRecord[]>>;

export interface MemberExport {
  exportedAt: string;
  account: { userId: string; email: string } | null;
  progress: Progress;
  /** Every table on the device, those of a newer app included. */
  records: ByTable;
  earlierVersions: ByTable;
  drafts: Record<string, unknown>;
}

async function readByTable(reader: Reader, rows: string): Promise<ByTable> {
  const tables = await reader.sql.all<{ table_name: string; bodies: string }>(
    `SELECT table_name, group_concat(body) AS bodies FROM ${rows} GROUP BY table_name`,
    [],
  );
  return Object.fromEntries(
    tables.map((table) => [table.table_name, JSON.parse(`[${table.bodies}]`) as SyncRecord[]]),
  );
}

/** Everything of the member's on this device. It needs no connection. */
export async function exportEverything({ store, session, now }: Client): Promise<MemberExport> {
  const { state } = session;
  const drafts = await store.sql.all<{ key: string; body: string }>(
    `SELECT key, body FROM value WHERE key LIKE '${DRAFT_PREFIX}%'`,
    [],
  );
  return {
    exportedAt: new Date(now()).toISOString(),
    account: 'email' in state ? { userId: state.userId, email: state.email } : null,
    progress: await readProgress(store, now()),
    records: await readByTable(store, 'record WHERE deleted = 0'),
    earlierVersions: await readByTable(store, 'earlier_version'),
    drafts: Object.fromEntries(
      drafts.map(({ key, body }) => [key.slice(DRAFT_PREFIX.length), JSON.parse(body)]),
    ),
  };
}
