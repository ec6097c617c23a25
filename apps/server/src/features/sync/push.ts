import { checkChange, type PushReply } from '@devotional/domain';
import type { Write } from '../../db/records';

function idOf(record: unknown): string | null {
  const id = (record as { id?: unknown } | null | undefined)?.id;
  return typeof id === 'string' ? id.slice(0, 1000) : null;
}

/** Parts a push into what may be written and what is rejected, each record on its own. */
export function sortPush(
  changes: { table: string; record?: unknown }[],
  now: number,
): PushReply & { accepted: Write[] } {
  const accepted: Write[] = [];
  const rejected: PushReply['rejected'] = [];
  for (const { table, record } of changes) {
    const check = checkChange(table, record, now);
    if (check.ok) accepted.push({ table, record: check.record, json: check.json });
    else rejected.push({ table, id: idOf(record), error: check.error, message: check.message });
  }
  return { accepted, rejected };
}
