/** A calendar date, `YYYY-MM-DD`. Such dates sort as text. */
export type LocalDate = string;

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

// The Line Islands are the first to see each date.
const EARLIEST_ZONE_OFFSET_MS = 14 * HOUR_MS;
const CACHED_ZONES = 1000;

// Constructing a formatter is slow on Android.
const formatters = new Map<string, Intl.DateTimeFormat | null>();

function formatterFor(timeZone: string): Intl.DateTimeFormat | null {
  let formatter = formatters.get(timeZone);
  if (formatter === undefined) {
    try {
      formatter = new Intl.DateTimeFormat('en-US', {
        timeZone,
        hourCycle: 'h23',
        year: 'numeric',
        month: 'numeric',
        day: 'numeric',
        hour: 'numeric',
        minute: 'numeric',
      });
    } catch {
      formatter = null;
    }
    if (formatters.size >= CACHED_ZONES) formatters.clear();
    formatters.set(timeZone, formatter);
  }
  return formatter;
}

export function isTimeZone(timeZone: string): boolean {
  return formatterFor(timeZone) !== null;
}

/** How far a zone is ahead of UTC at an instant. A zone that this device doesn't know counts as UTC. */
export function zoneOffsetMs(instant: number, timeZone: string): number {
  const fields = formatterFor(timeZone)?.format(instant).match(/\d+/g)?.map(Number);
  if (!fields) return 0;
  const [month = 1, day = 1, year = 1970, hour = 0, minute = 0] = fields;
  return Date.UTC(year, month - 1, day, hour % 24, minute) - Math.floor(instant / 60_000) * 60_000;
}

function utcDate(instant: number): LocalDate {
  return new Date(instant).toISOString().slice(0, 10);
}

export function localDateAt(instant: number, timeZone: string): LocalDate {
  return utcDate(instant + zoneOffsetMs(instant, timeZone));
}

export function localHourAt(instant: number, timeZone: string): number {
  return new Date(instant + zoneOffsetMs(instant, timeZone)).getUTCHours();
}

export function addDays(date: LocalDate, days: number): LocalDate {
  return utcDate(Date.parse(date) + days * DAY_MS);
}

export function daysBetween(from: LocalDate, to: LocalDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** Every date from `from` to `to`, both included. */
export function datesBetween(from: LocalDate, to: LocalDate): LocalDate[] {
  return Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => addDays(from, index));
}

/** The latest date that has begun anywhere on earth. */
export function latestDateOnEarth(instant: number): LocalDate {
  return utcDate(instant + EARLIEST_ZONE_OFFSET_MS);
}

/** A reading opened before midnight and finished within the hour counts for the day it was opened. */
export function dateOfReading(openedAt: number, finishedAt: number, timeZone: string): LocalDate {
  const elapsed = finishedAt - openedAt;
  return localDateAt(elapsed >= 0 && elapsed <= HOUR_MS ? openedAt : finishedAt, timeZone);
}
