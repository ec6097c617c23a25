import { localDateAt, type Level, type LocalDate } from '@devotional/domain';

export const LEVEL_NAMES: Record<Level, string> = {
  new: 'New to the Bible',
  growing: 'Growing',
  mature: 'Long-time readers',
};

export function today(): LocalDate {
  return localDateAt(Date.now(), Intl.DateTimeFormat().resolvedOptions().timeZone);
}

export function formatDate(date: LocalDate, parts: Intl.DateTimeFormatOptions): string {
  return new Date(date).toLocaleDateString('en-GB', { ...parts, timeZone: 'UTC' });
}

export function formatTime(instant: string): string {
  return new Date(instant).toLocaleString('en-GB', { dateStyle: 'medium', timeStyle: 'short' });
}

export function count(number: number, one: string, many = `${one}s`): string {
  return `${number.toLocaleString('en-GB')} ${number === 1 ? one : many}`;
}

/** When a devotional with this key is read. */
export function describePlace(key: string): string {
  const [place, value = ''] = key.split(':');
  if (place === 'date') return formatDate(value, { dateStyle: 'full' });
  // A leap year has every day.
  if (place === 'day') return `${formatDate(`2028-${value}`, { day: 'numeric', month: 'long' })}, every year`;
  const days = Number(value);
  const feast =
    days === 0 ? 'Easter Day' : `${count(Math.abs(days), 'day')} ${days < 0 ? 'before' : 'after'} Easter`;
  return `${feast}, every year`;
}
