import { addDays } from '@devotional/domain';
import { expect, test } from 'vitest';
import { openSqlite } from '../../../../tests/support/sqlite';
import { isRotationDone, markPrayed, readRotation, savePrayer, setAnswered, Store } from '..';

test('a few open prayers a day come round in turn, and the first "Prayed" of a day earns its XP', async () => {
  let now = Date.parse('2027-05-01');
  const store = await Store.open(openSqlite(), () => now++);
  for (const id of 'abcdefgh') await savePrayer(store, id, { title: id, body: '', category: 'request' });
  await setAnswered(store, 'c', true, 'She is home.');

  async function prayOn(date: string) {
    now = Date.parse(date);
    const { prayers } = await readRotation(store, date);
    const earned = [];
    for (const { id } of prayers) earned.push(await markPrayed(store, id, date));
    expect(earned).toEqual([5, 0, 0, 0, 0]);
    expect(isRotationDone(await readRotation(store, date))).toBe(true);
    return prayers.map(({ id }) => id).join('');
  }
  expect(await prayOn('2027-05-02')).toBe('abdef');
  expect(await prayOn(addDays('2027-05-02', 1))).toBe('ghabd');

  await setAnswered(store, 'c', false);
  expect(await store.get('prayer', 'c')).toMatchObject({
    status: 'open',
    answeredAt: null,
    answer: 'She is home.',
  });
  expect((await readRotation(store, '2027-05-04')).prayers.map(({ id }) => id).slice(0, 3)).toEqual([
    'c',
    'e',
    'f',
  ]);
});
