import { expect, test } from 'vitest';
import { bundledPassageRef, curlQuotes, entryForDate, feastOffset, loadBookNotes, loadTopics } from '.';
import { loadLibrary } from './library';

test.each([
  ['2027-03-28', 0],
  ['2028-04-16', 0],
  ['2027-02-10', -46],
  ['2028-03-01', -46],
  ['2028-06-04', 49],
])('%s is %i days from Easter', (date, offset) => {
  expect(feastOffset(date)).toBe(offset);
});

test('a feast takes the place of its day, in that year only', () => {
  const calendar = { days: { '03-28': 'ordinary', '02-29': 'leap' }, feasts: { 0: 'Easter' } };
  expect(entryForDate(calendar, '2027-03-28')).toBe('Easter');
  expect(entryForDate(calendar, '2028-03-28')).toBe('ordinary');
  expect(entryForDate(calendar, '2028-02-29')).toBe('leap');
  expect(entryForDate(calendar, '2028-07-01')).toBeUndefined();
});

test('the bundled calendar has the passages of the library’s devotionals', async () => {
  const { devotionals } = await loadLibrary();
  const newYear = devotionals.find(({ day }) => day === '01-01');
  expect(bundledPassageRef('2031-01-01')).toBe(newYear?.passage ?? 'a devotional for 1 January');
});

test('the built library has printer’s quotation marks, and lessons in order', async () => {
  const { hash, ...pieces } = await loadLibrary();
  expect(hash).toMatch(/^[0-9a-f]{64}$/);
  expect(JSON.stringify(pieces).match(/.{20}(\\"|').{20}/)).toBeNull();
  const lessons = pieces.paths[0]?.lessons ?? [];
  expect(lessons.slice(0, 3).map(({ order }) => order)).toEqual([1, 2, 3]);
});

test('notes load on demand', async () => {
  expect((await loadBookNotes('Luke'))?.chapters).toHaveLength(24);
  expect(new Set((await loadTopics()).map(({ kind }) => kind))).toEqual(new Set(['topics']));
});

test.each([
  ['He says, "Fear not." So don\'t.', 'He says, “Fear not.” So don’t.'],
  ['"Peace" ("be still")\n"Go"', '“Peace” (“be still”)\n“Go”'],
  ["The word 'grace', in Jesus' day and the '60s", 'The word ‘grace’, in Jesus’ day and the ’60s'],
])('curls %s', (typed, curled) => {
  expect(curlQuotes(typed)).toBe(curled);
});
