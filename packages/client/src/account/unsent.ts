import type { Reader } from '../store/reader';
import { countWaiting, rejectedChanges, type RejectedChange } from '../sync/outbox';

/** Values under this prefix are typing that has not been saved. */
export const DRAFT_PREFIX = 'draft:';

/** What exists only on this device, and would go with a sign-out. */
export interface Unsent {
  waiting: number;
  rejected: RejectedChange[];
  drafts: number;
  earlierVersions: number;
}

export async function readUnsent(reader: Reader): Promise<Unsent> {
  const [counts] = await reader.sql.all<Pick<Unsent, 'drafts' | 'earlierVersions'>>(
    `SELECT (SELECT count(*) FROM value WHERE key LIKE '${DRAFT_PREFIX}%' AND body <> '""') AS drafts,
            (SELECT count(*) FROM earlier_version) AS earlierVersions`,
    [],
  );
  return {
    drafts: 0,
    earlierVersions: 0,
    ...counts,
    waiting: await countWaiting(reader),
    rejected: await rejectedChanges(reader),
  };
}
