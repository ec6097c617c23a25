import { addDays, DAY_MS, datesBetween, localDateAt, zoneOffsetMs, type LocalDate } from '../day';

// iOS keeps at most 64 pending notifications.
const WINDOW_DAYS = 60;

export const REMINDER_TEXT = "Today's reading is here when you're ready.";

export interface Reminder {
  date: LocalDate;
  at: number;
}

/** A time that the clocks repeat is its first occurrence; one that they skip comes as much later. */
function instantOf(date: LocalDate, time: string, timeZone: string): number {
  const wall = Date.parse(`${date}T${time}:00Z`);
  const before = wall - zoneOffsetMs(wall - DAY_MS, timeZone);
  const after = wall - zoneOffsetMs(wall + DAY_MS, timeZone);
  return [before, after].find((instant) => instant + zoneOffsetMs(instant, timeZone) === wall) ?? before;
}

/** One for each coming day on which the member has not yet been active. */
export function upcomingReminders(
  profile: { reminderTime: string | null; timeZone: string },
  lastActiveDate: LocalDate | undefined,
  now: number,
): Reminder[] {
  const { reminderTime, timeZone } = profile;
  if (reminderTime === null) return [];
  const today = localDateAt(now, timeZone);
  return datesBetween(today, addDays(today, WINDOW_DAYS - 1))
    .filter((date) => date > (lastActiveDate ?? ''))
    .map((date) => ({ date, at: instantOf(date, reminderTime, timeZone) }))
    .filter(({ at }) => at > now);
}
