import { addDays, localDateSchema, type LocalDate } from '@devotional/domain';

const MONTHS = 'january february march april may june july august september october november december'.split(
  ' ',
);
const WEEKDAY = /\b(mon|tues?|wed(nes)?|thu(rs?)?|fri|sat(ur)?|sun)(day)?\b/;
const TIME = /[t ]\d{1,2}:\d\d.*$/;
const SPREADSHEET_DAY_ZERO = '1899-12-30';
const DATE_LENGTH = 60;

type Order = 'dayFirst' | 'monthFirst';
/** A date in figures with the year last has a reading for each order. Any other has one. */
type Readings = Partial<Record<Order | 'only', LocalDate>>;

export type ReadDate = { date: LocalDate; problem?: undefined } | { problem: string };

function toDate(year = '', month = '', day = ''): LocalDate | undefined {
  const date = `${year.length === 2 ? `20${year}` : year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return localDateSchema.safeParse(date).data;
}

function readingsOf(typed: string): Readings {
  if (typed.length > DATE_LENGTH) return {};
  const text = typed.normalize('NFKC').toLowerCase().replace(TIME, '').replace(WEEKDAY, '');
  const parts = text.replace(/(?<=\d)(st|nd|rd|th)\b|\b(of|the)\b/g, ' ').match(/\d+|\p{L}+/gu) ?? [];
  const [first = '', second, third] = parts;
  if (parts.length === 1 && /^\d{5}$/.test(first))
    return { only: addDays(SPREADSHEET_DAY_ZERO, Number(first)) };
  if (parts.length === 1 && /^\d{8}$/.test(first))
    return { only: toDate(first.slice(0, 4), first.slice(4, 6), first.slice(6)) };
  if (parts.length !== 3) return {};

  const word = parts.find((part) => /\D{3}/.test(part));
  if (word) {
    const month = String(MONTHS.findIndex((name) => name.startsWith(word)) + 1);
    const [one = '', other] = parts.filter((part) => part !== word);
    return { only: one.length === 4 ? toDate(one, month, other) : toDate(other, month, one) };
  }
  if (first.length === 4) return { only: toDate(first, second, third) };
  const [dayFirst, monthFirst] = [toDate(third, second, first), toDate(third, first, second)];
  return dayFirst === monthFirst ? { only: dayFirst } : { dayFirst, monthFirst };
}

/** Reads a column of dates. 03/04/2027 is read only if others in it, such as 13/04/2027, settle the order. */
export function readDates(column: string[]): ReadDate[] {
  const all = column.map(readingsOf);
  const orders = (['dayFirst', 'monthFirst'] as const).filter((order) =>
    all.some((readings) => readings[order] && !(readings.dayFirst && readings.monthFirst)),
  );
  const settled = orders.length === 1 ? orders[0] : undefined;
  return all.map((readings, index) => {
    const typed = column[index]?.slice(0, DATE_LENGTH);
    const { only, dayFirst, monthFirst } = readings;
    const date = only ?? (dayFirst && monthFirst ? settled && readings[settled] : (dayFirst ?? monthFirst));
    if (date) return { date };
    if (dayFirst)
      return { problem: `“${typed}” could be read two ways. Write it as ${dayFirst} or ${monthFirst}.` };
    return {
      problem: typed
        ? `“${typed}” is not a date. Write a real one with its year, as YYYY-MM-DD.`
        : 'This is required.',
    };
  });
}
