import { DAY_MS } from '@devotional/domain';
import { expect, test } from 'vitest';
import { openSqlite } from '../../../../tests/support/sqlite';
import { addMemoryVerse, reviewMemoryVerse, Store, type Recall } from '..';

test('reviews spread out while a verse is remembered, and close in when it is forgotten', async () => {
  let now = Date.parse('2027-05-01');
  const store = await Store.open(openSqlite(), () => now);
  const id = await addMemoryVerse(store, 'john 3:16');
  const gaps = [];
  for (const recall of ['Good', 'Good', 'Good', 'Again'] as Recall[]) {
    const due = Date.parse(await reviewMemoryVerse(store, (await store.get('memoryVerse', id))!, recall));
    gaps.push((due - now) / DAY_MS);
    now = due;
    await addMemoryVerse(store, 'John 3:16');
  }
  expect(gaps[0] >= 1 && gaps[1] > gaps[0] && gaps[2] > gaps[1] && gaps[3] < gaps[1]).toBe(true);
  await expect(addMemoryVerse(store, 'Psalm 119')).rejects.toThrow('at most 20 verses');
});
