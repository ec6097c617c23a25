import { daysBetween, HOUR_MS, zoneOffsetMs, type LocalDate } from './day';

const DATE_LINE_JUMP_MS = 12 * HOUR_MS;

export interface ActiveDay {
  date: LocalDate;
  /** The zones of the day's entries, sorted. */
  zones: string[];
  /** The length of the streak that ends on this day. */
  run: number;
}

function noonOffsets({ date, zones }: Omit<ActiveDay, 'run'>): number[] {
  return zones.map((zone) => zoneOffsetMs(Date.parse(date) + 12 * HOUR_MS, zone));
}

/** Dates two apart are consecutive when the date line took the day between them. */
export function follows(earlier: ActiveDay, later: Omit<ActiveDay, 'run'>): boolean {
  const gap = daysBetween(earlier.date, later.date);
  if (gap !== 2) return gap === 1;
  return Math.max(...noonOffsets(later)) - Math.min(...noonOffsets(earlier)) >= DATE_LINE_JUMP_MS;
}

/** The streak to show today: zero once a whole day has been missed. */
export function streakOn(lastDay: ActiveDay | null, today: LocalDate, timeZone: string): number {
  if (!lastDay) return 0;
  return lastDay.date >= today || follows(lastDay, { date: today, zones: [timeZone] }) ? lastDay.run : 0;
}
