import { latestDateOnEarth } from './day';
import { describeIssues } from './fields';
import { deletionSchema } from './tables/declaration';
import { declarationOf, isDeletion, type SyncRecord } from './tables/tables';

/** Room for the longest prayer even if every character needs escaping. */
export const RECORD_LIMIT_CHARACTERS = 40_000;

// A stamp must leave room for later edits within four-digit years.
const LAST_STAMP = '9999';

export type ChangeCheck =
  | { ok: true; record: SyncRecord; json: string }
  | { ok: false; error: 'unknown_table' | 'read_only' | 'invalid_record' | 'future_date'; message: string };

function invalid(message: string): ChangeCheck {
  return { ok: false, error: 'invalid_record', message };
}

/** Holds a pushed record to its table's rules. A device asks the same before it saves. */
export function checkChange(table: string, pushed: unknown, now: number): ChangeCheck {
  const declaration = declarationOf(table);
  if (!declaration) return { ok: false, error: 'unknown_table', message: 'This server has no such table.' };
  if (typeof pushed !== 'object' || pushed === null) return invalid('A record must be an object.');

  const deletion = isDeletion(pushed as SyncRecord);
  if (!declaration.pushes.includes(deletion ? 'deletions' : 'records')) {
    const action = deletion ? 'delete from' : 'write to';
    return { ok: false, error: 'read_only', message: `A device cannot ${action} the ${table} table.` };
  }

  const parsed = (deletion ? deletionSchema : declaration.schema).safeParse(pushed);
  if (!parsed.success) return invalid(describeIssues(parsed.error));
  const record = parsed.data as SyncRecord;
  if (typeof record.updatedAt === 'string' && record.updatedAt >= LAST_STAMP) {
    return invalid('updatedAt: That time is too far ahead.');
  }
  if (table === 'activity' && String(record.localDate) > latestDateOnEarth(now)) {
    const message = `${String(record.localDate)} has not begun anywhere yet. Check this device's date.`;
    return { ok: false, error: 'future_date', message };
  }

  const json = JSON.stringify(record);
  if (json.length > RECORD_LIMIT_CHARACTERS) {
    return invalid(`A record is at most ${RECORD_LIMIT_CHARACTERS} characters of JSON.`);
  }
  return { ok: true, record, json };
}
