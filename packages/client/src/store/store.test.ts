import { beforeEach, expect, test } from 'vitest';
import { openSqlite } from '../../../../tests/support/sqlite';
import { countWaiting, savePrayer, Store } from '..';

let store: Store;
let sql: ReturnType<typeof openSqlite>;
const pray = (id: string, title: string) => savePrayer(store, id, { title, body: '', category: 'request' });

beforeEach(async () => {
  sql = openSqlite();
  store = await Store.open(sql, () => Date.parse('2027-05-01'));
});

test('a write that fails leaves nothing behind, and overlapping writes all land', async () => {
  const results = await Promise.allSettled([pray('a', 'First'), pray('b', ' '), pray('c', 'Third')]);
  expect(results[1]).toMatchObject({ reason: { message: 'title: Give your prayer a title.' } });
  expect((await store.list('prayer')).map(({ id }) => id)).toEqual(['c', 'a']);
  expect(await countWaiting(store)).toBe(2);
});

test('pages neither skip nor repeat records written in the same instant', async () => {
  for (const id of 'abcde') await pray(id, id);
  const first = await store.list('prayer', { limit: 2 });
  const rest = await store.list('prayer', { after: first[1] });
  expect([...first, ...rest].map(({ id }) => id).join('')).toBe('edcba');
});

test.each([
  ['ÉLISE', 1],
  ["mum's  élise", 1],
  ['[100%]', 1],
  ['^_^', 1],
  ['*', 0],
  ['?', 0],
])('searching for %s finds %i', async (matching, found) => {
  await pray('a', 'Élise and Mum’s news [100%] ^_^');
  expect(await store.count('prayer', { matching })).toBe(found);
});

test('a page of a long table is read from an index, without sorting', async () => {
  const plans: string[] = [];
  const all = sql.all;
  sql.all = async (statement, values) => {
    plans.push(JSON.stringify(await all(`EXPLAIN QUERY PLAN ${statement}`, values)));
    return all(statement, values);
  };
  await store.list('prayer', { limit: 30 });
  await store.list('prayer', { group: 'answered', after: { id: 'a', createdAt: '2027' }, limit: 30 });
  await store.list('activity', { from: '2027-01-01', to: '2027-01-31' });
  expect(plans.map((plan) => /INDEX (\w+)/.exec(plan)?.[1])).toEqual([
    'prayer_createdAt',
    'prayer_status_createdAt',
    'activity_localDate',
  ]);
  expect(plans.join()).not.toContain('TEMP B-TREE');
});

test('data saved by a newer app is left alone, with a message that says why', async () => {
  await sql.exec('PRAGMA user_version = 999');
  await expect(Store.open(sql, Date.now)).rejects.toThrow('Update the app');
});
