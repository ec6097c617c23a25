import { expect, test } from 'vitest';
import { openSqlite } from '../../../../tests/support/sqlite';
import { logActivity, readActiveDays, Store } from '..';

test("each day has its own XP, and a lesson's only on the day it was first finished", async () => {
  let now = 0;
  const store = await Store.open(openSqlite(), () => now);
  for (const [date, type, refId] of [
    ['2027-04-30', 'lesson', 'psalms.one'],
    ['2027-05-01', 'scripture', 'Psalm 1'],
    ['2027-05-01', 'lesson', 'psalms.one-more'],
    ['2027-05-03', 'lesson', 'psalms.one'],
    ['2027-05-04', 'prayer', 'a'],
  ] as const) {
    now = Date.parse(date);
    await store.write((transaction) => logActivity(transaction, { type, refId }));
  }
  expect(await readActiveDays(store, '2027-05-01', '2027-05-03')).toEqual({
    '2027-05-01': 30,
    '2027-05-03': 0,
  });
});
