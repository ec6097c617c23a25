import { readFileSync } from 'node:fs';
import { LEVELS } from '@devotional/domain';
import {
  bookNames,
  books,
  formatReference,
  loadPassage,
  makeReference,
  referenceAt,
  verseRange,
  type BookName,
} from '@devotional/scripture';
import { parse } from 'yaml';
import { z } from 'zod';
import type { BookNotes, ReadingPlan } from '../src';

const WORDS_A_MINUTE = 180;
/** How much of a day's length a cut may be out by, to fall between chapters. */
const CHAPTER_PREFERENCE = 0.1;

const plansSchema = z.array(
  z.object({
    id: z.string(),
    title: z.string(),
    description: z.string(),
    level: z.enum(LEVELS),
    days: z.int().min(1),
    strands: z.array(z.tuple([z.enum(bookNames), z.enum(bookNames)])),
  }),
);

/** A place where a day may end: the verse that would begin the next, and the words before it. */
interface Cut {
  verseId: number;
  words: number;
  betweenChapters: boolean;
}

async function cutsOf([first, last]: [BookName, BookName], notes: BookNotes[]): Promise<Cut[]> {
  const cuts: Cut[] = [];
  let verseId = verseRange(makeReference({ book: first, chapter: 1 })).first;
  let words = 0;
  for (const { name, chapters } of books.slice(bookNames.indexOf(first), bookNames.indexOf(last) + 1)) {
    const chapterNotes = notes.find(({ book }) => book === name)?.chapters;
    const { verses } = await loadPassage(
      makeReference({ book: name, chapter: 1, endChapter: chapters.length }),
      'kjv',
    );
    for (const { chapter, verse, text } of verses) {
      const beginsSection = chapterNotes?.[chapter - 1]?.sections.some((section) => section.verse === verse);
      if (verse === 1 || beginsSection) cuts.push({ verseId, words, betweenChapters: verse === 1 });
      verseId++;
      words += text.split(' ').length;
    }
  }
  return [...cuts, { verseId, words, betweenChapters: true }];
}

function referencesBetween(first: number, end: number): string[] {
  if (first >= end) return [];
  const { book } = referenceAt(first);
  const endOfBook =
    verseRange(makeReference({ book, chapter: books[bookNames.indexOf(book)]?.chapters.length ?? 1 })).last +
    1;
  const stop = Math.min(end, endOfBook);
  return [formatReference(referenceAt(first, stop - 1)), ...referencesBetween(stop, end)];
}

/** Each day aims at its share of what is left, so that one long day doesn't unsettle the next. */
function divide(cuts: Cut[], days: number): string[][] {
  const total = cuts.at(-1)?.words ?? 0;
  let at = 0;
  return Array.from({ length: days }, (_, day) => {
    const from = cuts[at] as Cut;
    const left = days - day;
    const share = (total - from.words) / left;
    const miss = (cut: Cut): number =>
      Math.abs(cut.words - from.words - share) + (cut.betweenChapters ? 0 : share * CHAPTER_PREFERENCE);
    const to = cuts
      .slice(at + 1, cuts.length - left + 1)
      .reduce((best, cut) => (miss(cut) < miss(best) ? cut : best));
    at = cuts.indexOf(to);
    return referencesBetween(from.verseId, to.verseId);
  });
}

export async function buildPlans(file: URL, notes: BookNotes[]): Promise<ReadingPlan[]> {
  return Promise.all(
    plansSchema.parse(parse(readFileSync(file, 'utf8'))).map(async ({ strands, days, ...plan }) => {
      const cuts = await Promise.all(strands.map((strand) => cutsOf(strand, notes)));
      const divided = cuts.map((each) => divide(each, days));
      const words = cuts.reduce((sum, each) => sum + (each.at(-1)?.words ?? 0), 0);
      return {
        ...plan,
        minutesADay: Math.round(words / days / WORDS_A_MINUTE),
        days: Array.from({ length: days }, (_, day) => divided.flatMap((strand) => strand[day] ?? [])),
      };
    }),
  );
}
