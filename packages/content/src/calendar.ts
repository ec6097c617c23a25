import { daysBetween, type LocalDate } from '@devotional/domain';
import { gregorianEaster } from 'date-easter';
import { passageCalendar } from '../generated/app.js';

export interface Calendar<Entry> {
  /** By `MM-DD`. */
  days: Partial<Record<string, Entry>>;
  /** By days from Easter. */
  feasts: Partial<Record<number, Entry>>;
}

/** Days from that year's Western Easter: -46 on Ash Wednesday, 49 at Pentecost. */
export function feastOffset(date: LocalDate): number {
  return daysBetween(gregorianEaster(Number(date.slice(0, 4))).toString(), date);
}

export function calendarDay(date: LocalDate): string {
  return date.slice(5);
}

/** The movable feast that falls on the date, or else its day in the 366-day calendar. */
export function entryForDate<Entry>(calendar: Calendar<Entry>, date: LocalDate): Entry | undefined {
  return calendar.feasts[feastOffset(date)] ?? calendar.days[calendarDay(date)];
}

/** The starter library's passage for a date, which the app knows before it has ever been online. */
export function bundledPassageRef(date: LocalDate): string | undefined {
  return entryForDate(passageCalendar, date);
}
