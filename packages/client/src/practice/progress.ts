import {
  canAppend,
  latestDateOnEarth,
  progressOf,
  withEntry,
  type Activity,
  type LocalDate,
  type Progress,
} from '@devotional/domain';
import type { Store } from '../store/store';
import type { Transaction } from '../store/transaction';

export const PROGRESS_KEY = 'progress';

/** The sum of the log, kept so that Today's cost doesn't grow with it. */
interface KeptProgress {
  progress: Progress;
  /** The first date left out because it had not begun, as after a wrong clock was put right. */
  leftOutFrom?: LocalDate;
  /** The server's sum, shown until the log itself has arrived. */
  borrowed?: true;
}

function stillHolds({ progress, leftOutFrom, borrowed }: KeptProgress, now: number): boolean {
  const latest = latestDateOnEarth(now);
  return borrowed ?? ((progress.lastDay?.date ?? '') <= latest && (!leftOutFrom || leftOutFrom > latest));
}

export async function progressIn(transaction: Transaction): Promise<Progress> {
  const kept = await transaction.value<KeptProgress>(PROGRESS_KEY);
  if (kept && stillHolds(kept, transaction.now)) return kept.progress;

  const [log = []] = await transaction.bodies<Activity[]>(
    `SELECT '[' || coalesce(group_concat(body), '') || ']' AS body FROM record WHERE table_name = 'activity'
     AND id NOT IN (SELECT id FROM outbox WHERE table_name = 'activity' AND error IS NOT NULL)`,
    [],
  );
  const latest = latestDateOnEarth(transaction.now);
  const progress = progressOf(log.filter((entry) => entry.localDate <= latest));
  const [leftOutFrom] = log
    .map((entry) => entry.localDate)
    .filter((date) => date > latest)
    .sort();
  await transaction.setValue(PROGRESS_KEY, { progress, leftOutFrom } satisfies KeptProgress);
  return progress;
}

export async function readProgress(store: Store, now: number): Promise<Progress> {
  const kept = await store.value<KeptProgress>(PROGRESS_KEY);
  return kept && stillHolds(kept, now) ? kept.progress : store.write(progressIn);
}

/** The next reader adds up the whole log again. */
export async function forgetProgress(transaction: Transaction): Promise<void> {
  if ((await transaction.value<KeptProgress>(PROGRESS_KEY))?.borrowed) return;
  await transaction.setValue(PROGRESS_KEY, null);
}

/** Adds entries that are new to the log. A borrowed sum already holds those that the server sends. */
export async function extendProgress(
  transaction: Transaction,
  entries: Activity[],
  madeHere = false,
): Promise<void> {
  if (entries.length === 0) return;
  const kept = await transaction.value<KeptProgress>(PROGRESS_KEY);
  if (!kept || (kept.borrowed && !madeHere)) return;
  let { progress } = kept;
  for (const entry of [...entries].sort((a, b) => Date.parse(a.localDate) - Date.parse(b.localDate))) {
    if (!canAppend(progress, entry)) return forgetProgress(transaction);
    progress = withEntry(progress, entry);
  }
  await transaction.setValue(PROGRESS_KEY, { ...kept, progress });
}

export async function borrowProgress(transaction: Transaction, progress: Progress): Promise<void> {
  if (progress.xpTotal <= (await progressIn(transaction)).xpTotal) return;
  await transaction.setValue(PROGRESS_KEY, { progress, borrowed: true } satisfies KeptProgress);
}

export async function returnBorrowedProgress(transaction: Transaction): Promise<void> {
  if ((await transaction.value<KeptProgress>(PROGRESS_KEY))?.borrowed)
    await transaction.setValue(PROGRESS_KEY, null);
}
