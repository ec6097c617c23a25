import { loadPassage, passageText, verseRange, VERSES_IN_BIBLE } from '@devotional/scripture';
import { expect, test } from 'vitest';
import { loadPlans } from '.';

const plans = await loadPlans();

test.each([
  ['bible-in-a-year', 365, VERSES_IN_BIBLE],
  ['new-testament', 90, 7957],
  ['psalms-and-proverbs', 60, 2461 + 915],
  ['john-in-21-days', 21, 879],
])('%s has %i days of like length, and each of its %i verses once', async (id, length, verses) => {
  const { days } = plans.find((plan) => plan.id === id)!;
  const ids = days
    .flat()
    .map(verseRange)
    .flatMap(({ first, last }) => Array.from({ length: last - first + 1 }, (_, offset) => first + offset));
  expect([days.length, ids.length, new Set(ids).size]).toEqual([length, verses, verses]);

  const wordsIn = async (reference: string) =>
    passageText(await loadPassage(reference, 'kjv')).split(' ').length;
  const words = await Promise.all(
    days.map(async (day) => (await Promise.all(day.map(wordsIn))).reduce((sum, each) => sum + each)),
  );
  const mean = words.reduce((sum, each) => sum + each) / length;
  expect(Math.min(...words) / mean).toBeGreaterThan(0.6);
  expect(Math.max(...words) / mean).toBeLessThan(1.4);
});
