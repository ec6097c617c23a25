import {
  addDays,
  contentStatusSchema,
  daysReplySchema,
  localDateAt,
  type ContentStatus,
  type Day,
  type LocalDate,
} from '@devotional/domain';
import type { Http } from '../session/http';
import type { Reader } from '../store/reader';
import { DEVICE_PREFIX, type Store } from '../store/store';

/** How many days of devotionals the device keeps, on each side of today. */
export const KEPT_DAYS = 60;

const KEPT_DAYS_KEY = `${DEVICE_PREFIX}kept-days`;

/** Holds the server's `ContentStatus`. It changes when the content does, so lessons can follow it. */
export const CONTENT_STATUS_KEY = `${DEVICE_PREFIX}content-status`;

interface KeptDays {
  version: string;
  from: LocalDate;
  to: LocalDate;
}

export function readDays(reader: Reader, from: LocalDate, to: LocalDate): Promise<Day[]> {
  return reader.bodies('SELECT body FROM day WHERE date BETWEEN ? AND ? ORDER BY date DESC', [from, to]);
}

export async function readDay(reader: Reader, date: LocalDate): Promise<Day | null> {
  return (await readDays(reader, date, date))[0] ?? null;
}

async function currentStatus(store: Store, http: Http, knownVersion?: string): Promise<ContentStatus> {
  const kept = await store.value<ContentStatus>(CONTENT_STATUS_KEY);
  if (kept && kept.version === knownVersion) return kept;
  const status = await http.call('/content/status', { reply: contentStatusSchema });
  if (status.version !== kept?.version) await store.setValue(CONTENT_STATUS_KEY, status);
  return status;
}

/** Fetches the days that the device lacks, or all of them if the server's content has changed. */
export async function refreshDays(
  store: Store,
  http: Http,
  now: number,
  knownVersion?: string,
): Promise<void> {
  const { version } = await currentStatus(store, http, knownVersion);
  // A day's margin on each side serves every time zone.
  const today = localDateAt(now, 'UTC');
  const wanted = { version, from: addDays(today, -KEPT_DAYS - 1), to: addDays(today, KEPT_DAYS + 1) };
  const kept = await store.value<KeptDays>(KEPT_DAYS_KEY);
  const stillGood = kept?.version === version && kept.from <= wanted.from && kept.to >= wanted.from;
  const from = stillGood ? addDays(kept.to, 1) : wanted.from;
  if (from > wanted.to) return;

  const { days } = await http.call('/content/days', {
    query: { from, to: wanted.to },
    reply: daysReplySchema,
  });
  await store.write(async (transaction) => {
    await transaction.sql.run('DELETE FROM day WHERE date < ? OR date >= ?', [wanted.from, from]);
    await transaction.sql.run("INSERT INTO day SELECT value ->> 'date', value FROM json_each(?)", [
      JSON.stringify(days),
    ]);
    await transaction.setValue(KEPT_DAYS_KEY, wanted);
    transaction.topics.add('day');
  });
}
