import { zoneOffsetMs, type LocalDate } from '@devotional/domain';

const STYLES = {
  weekday: { weekday: 'long' },
  day: { day: 'numeric', month: 'long' },
  full: { day: 'numeric', month: 'long', year: 'numeric' },
  month: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

// Constructing a formatter is slow on Android.
const formatters = new Map<string, Intl.DateTimeFormat>();

/** Formats in UTC, so that a date reads the same in every zone. */
export function formatDate(date: LocalDate, style: keyof typeof STYLES): string {
  const formatter =
    formatters.get(style) ?? new Intl.DateTimeFormat('en-GB', { ...STYLES[style], timeZone: 'UTC' });
  formatters.set(style, formatter);
  return formatter.format(Date.parse(date));
}

/** "Wednesday, 6 January" */
export function formatWeekdayAndDate(date: LocalDate): string {
  return `${formatDate(date, 'weekday')}, ${formatDate(date, 'day')}`;
}

/** "07:30" */
export function formatTime(instant: number, timeZone: string): string {
  return new Date(instant + zoneOffsetMs(instant, timeZone)).toISOString().slice(11, 16);
}
