import { declarationOf, isDeletion, type SyncRecord } from './tables/tables';

function compareText(a: unknown, b: unknown): number {
  return Number(String(a) > String(b)) - Number(String(a) < String(b));
}

function compareInstants(a: unknown, b: unknown): number {
  return Date.parse(String(a)) - Date.parse(String(b));
}

/** The last tie-break. It must not depend on the order in which a device wrote the fields. */
function compareContent(a: SyncRecord, b: SyncRecord): number {
  const spell = (record: SyncRecord): string =>
    JSON.stringify(Object.entries(record).sort(([first], [second]) => compareText(first, second)));
  return compareText(spell(a), spell(b));
}

/** Whether `incoming` replaces `current`. Versions are in one total order, so all copies agree in the end. */
export function supersedes(table: string, incoming: SyncRecord, current: SyncRecord): boolean {
  const rule = declarationOf(table)?.merge;
  // Only the server writes a table that this version doesn't know.
  if (!rule) return true;
  const deletionFirst = Number(isDeletion(incoming)) - Number(isDeletion(current));
  if (rule === 'final-deletion' && deletionFirst !== 0) return deletionFirst > 0;
  const order =
    rule === 'earliest'
      ? compareInstants(current.createdAt, incoming.createdAt) ||
        compareText(current.timeZone, incoming.timeZone) ||
        compareText(current.refId, incoming.refId)
      : compareInstants(incoming.updatedAt, current.updatedAt) || deletionFirst;
  return (order || compareContent(incoming, current)) > 0;
}

/** An edit is always later than what it replaces, so a wrong clock neither loses its edits nor wins for ever. */
export function stampEdit(now: number, replaced: SyncRecord | undefined): string {
  const previous = Date.parse(String(replaced?.updatedAt));
  return new Date(previous >= now ? previous + 1 : now).toISOString();
}

/** Whether two versions differ in the member's own words. */
export function differInWriting(table: string, a: SyncRecord, b: SyncRecord): boolean {
  return (declarationOf(table)?.writing ?? []).some((field) => (a[field] ?? '') !== (b[field] ?? ''));
}
