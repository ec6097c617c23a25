import { XP, type ActivityType, type LocalDate } from '@devotional/domain';
import { field } from '../store/migrations';
import type { Reader } from '../store/reader';

/** The XP earned on each active date. A date on which a lesson was only repeated is active, with none. */
export type ActiveDays = Partial<Record<LocalDate, number>>;

/** Reads only the range asked for, however long the log is. */
export async function readActiveDays(reader: Reader, from: LocalDate, to: LocalDate): Promise<ActiveDays> {
  // A lesson's entries differ only in the date that ends their ids, so the one that earned has none before it.
  const rows = await reader.sql.all<{ date: LocalDate; earners: string | null }>(
    `SELECT ${field('localDate')} AS date, group_concat(substr(id, 1, instr(id, ':') - 1)) FILTER (
       WHERE id NOT LIKE 'lesson:%' OR NOT EXISTS (
         SELECT 1 FROM record AS earlier WHERE earlier.table_name = 'activity'
         AND earlier.id > substr(record.id, 1, length(record.id) - 10) AND earlier.id < record.id)
     ) AS earners
     FROM record WHERE table_name = 'activity' AND deleted = 0 AND ${field('localDate')} BETWEEN ? AND ?
     AND id NOT IN (SELECT id FROM outbox WHERE table_name = 'activity' AND error IS NOT NULL)
     GROUP BY 1`,
    [from, to],
  );
  const xpOf = (types: string[] = []): number =>
    types.reduce((sum, type) => sum + XP[type as ActivityType], 0);
  return Object.fromEntries(rows.map(({ date, earners }) => [date, xpOf(earners?.split(','))]));
}
