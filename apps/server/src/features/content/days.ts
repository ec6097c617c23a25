import { calendarDay, feastOffset } from '@devotional/content';
import { datesBetween, type Day, type LocalDate } from '@devotional/domain';
import { loadPassage, passageText } from '@devotional/scripture';
import type { PieceBodies } from './tables';

type Devotionals = Map<string, PieceBodies['devotional']>;

/** The places that can give a date its reading, the strongest first. */
export function placesOf(date: LocalDate): string[] {
  return [`date:${date}`, `feast:${feastOffset(date)}`, `day:${calendarDay(date)}`];
}

/** Returns a reader of the days from one date to another, which keeps the text of the passages it has met. */
export function createDayReader(
  devotionals: Devotionals,
): (from: LocalDate, to: LocalDate) => Promise<Day[]> {
  const texts = new Map<string, string>();

  async function readDay(date: LocalDate): Promise<Day[]> {
    const entry = placesOf(date)
      .map((place) => devotionals.get(place))
      .find((found) => found !== undefined);
    if (!entry) return [];
    const { slug, passage, title, body, question, theme, context, prayer, further } = entry;
    const text = texts.get(passage) ?? passageText(await loadPassage(passage, 'kjv'));
    texts.set(passage, text);
    const id = `${date}:${slug}`;
    const words = { title, body, question, theme, context, prayer, furtherReading: further };
    const devotional = { id, passageRef: passage, publishDate: date, ...words };
    return [{ date, passageRef: passage, passageText: text, devotionalId: id, devotional }];
  }

  return async (from, to) => (await Promise.all(datesBetween(from, to).map(readDay))).flat();
}
