import {
  completeDevotional,
  countWaiting,
  devotionalCompletionId,
  markScriptureRead,
  readDay,
  rejectedChanges,
  saveNote,
  savePrayer,
  saveProfile,
  scriptureCompletionId,
} from '@devotional/client';
import { localDateAt, type Change } from '@devotional/domain';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { openDevice, type TestDevice } from '../support/device';
import { memberWith, profile, streak } from '../support/history';
import { startServer, type TestServer } from '../support/server';

const NEW_YORK = 'America/New_York';
const LOS_ANGELES = 'America/Los_Angeles';

let server: TestServer;
let now = 0;
const at = (time: string) => (now = Date.parse(time));

beforeAll(async () => void (server = await startServer({ now: () => now })));
afterAll(() => server.stop());

async function signedIn(email: string, clock = () => now) {
  const device = await openDevice(server.url, { now: clock });
  await device.signIn(email);
  expect(await device.sync.now()).toBe(true);
  return device;
}

async function member(timeZone: string, ...history: Change[]) {
  const account = await memberWith(server.url, profile({ timeZone }), ...history);
  return { account, device: await signedIn(account.email) };
}

const read = (device: TestDevice, date: string) =>
  markScriptureRead(device.store, { date, passageRef: 'Psalm 23', openedAt: device.now() });
const pray = (device: TestDevice) =>
  savePrayer(device.store, device.newId(), { title: 'Thanks', body: '', category: 'thanks' });

test('two readings in one 25-hour day are one entry', async () => {
  at('2027-11-07T04:10Z');
  const { device } = await member(NEW_YORK, ...streak(4, '2027-11-06', 'prayer', NEW_YORK));
  expect(await read(device, '2027-11-07')).toBe(10);
  at('2027-11-08T04:50Z');
  expect(await read(device, '2027-11-07')).toBe(0);
  expect(await device.totals()).toMatchObject({ streak: 5, xp: 30 });
  expect(await device.store.count('activity', { from: '2027-11-07' })).toBe(1);
});

test('flying west into yesterday keeps the streak', async () => {
  at('2027-06-10T00:30-04:00');
  const { device } = await member(NEW_YORK, ...streak(9, '2027-06-09', 'scripture', NEW_YORK));
  await read(device, '2027-06-10');
  await saveProfile(device.store, { timeZone: LOS_ANGELES });
  await pray(device);
  expect(await device.store.get('activity', 'prayer:2027-06-09')).not.toBeNull();
  expect(await device.totals()).toMatchObject({ streak: 10 });
});

test('the date line takes a day, and not the streak', async () => {
  at('2027-06-03T07:00+10:00');
  const { device, account } = await member(LOS_ANGELES, ...streak(284, '2027-06-01', 'prayer', LOS_ANGELES));
  await saveProfile(device.store, { timeZone: 'Australia/Sydney' });
  expect(await device.totals()).toMatchObject({ streak: 284 });
  await pray(device);
  await device.sync.now();
  expect(await device.totals()).toMatchObject({ streak: 285 });
  expect((await account.call('GET', '/account')).body.currentStreak).toBe(285);
});

test("a devotional opened at 23:58 and completed at 00:03 is Friday's", async () => {
  const openedAt = at('2027-05-21T23:58-04:00');
  const { device } = await member(NEW_YORK);
  const { devotional } = (await readDay(device.store, '2027-05-21'))!;
  at('2027-05-22T00:03-04:00');
  await device.store.write((transaction) => saveNote(transaction, devotional, 'Late, but here.'));
  await completeDevotional(device.store, { devotional, openedAt });
  expect(await device.store.list('note')).toMatchObject([
    { id: expect.stringMatching(/^2027-05-21:/), text: 'Late, but here.' },
  ]);
  expect(await device.store.list('activity')).toMatchObject([{ id: 'devotional:2027-05-21' }]);
});

test('two offline devices that both mark read make one entry', async () => {
  at('2027-05-21T12:00Z');
  const { device, account } = await member(NEW_YORK, ...streak(2, '2027-05-20', 'prayer', NEW_YORK));
  const other = await signedIn(account.email);
  await read(device, '2027-05-21');
  at('2027-05-21T12:05Z');
  await read(other, '2027-05-21');
  for (const each of [other, device, other]) await each.sync.now();
  for (const each of [device, other]) {
    expect(await each.totals()).toEqual({ xp: 20, streak: 3, longest: 3 });
    expect(await each.store.list('activity', { from: '2027-05-21' })).toMatchObject([
      { createdAt: '2027-05-21T12:00:00.000Z' },
    ]);
  }
});

test("catching up on Monday's devotional makes Wednesday active, and leaves its cards unchecked", async () => {
  at('2027-05-19T12:00Z');
  const { device } = await member(NEW_YORK);
  const [monday, wednesday] = await Promise.all(
    ['2027-05-17', '2027-05-19'].map((date) => readDay(device.store, date)),
  );
  await completeDevotional(device.store, { devotional: monday!.devotional, openedAt: now });
  expect(await device.store.list('activity')).toMatchObject([{ id: 'devotional:2027-05-19' }]);
  expect(
    await device.store.getMany('completion', [
      devotionalCompletionId(wednesday!.devotional.id),
      scriptureCompletionId('2027-05-19'),
    ]),
  ).toEqual([]);
});

test.each([
  ['Australia/Sydney', '2027-05-22T00:30+10:00'],
  [LOS_ANGELES, '2027-05-22T23:30-07:00'],
  ['Pacific/Kiritimati', '2027-05-22T00:30+14:00'],
])("22 May's reading is the one shown on 22 May in %s", async (zone, time) => {
  at(time);
  const { device } = await member(zone);
  expect((await readDay(device.store, localDateAt(now, zone)))?.devotional.publishDate).toBe('2027-05-22');
});

test('an entry from a clock that runs days ahead counts for nothing, and its date can still be earned', async () => {
  at('2027-05-01T12:00Z');
  let error = 3 * 86_400_000;
  const account = await memberWith(
    server.url,
    profile({ timeZone: 'UTC' }),
    ...streak(2, '2027-05-01', 'prayer', 'UTC'),
  );
  const device = await signedIn(account.email, () => now + error);
  await read(device, '2027-05-04');
  error = 0;
  expect(await device.totals()).toEqual({ xp: 10, streak: 2, longest: 2 });
  await device.sync.now();
  expect(await rejectedChanges(device.store)).toMatchObject([
    { message: expect.stringContaining('has not begun') },
  ]);

  at('2027-05-04T12:00Z');
  expect(await device.totals()).toMatchObject({ xp: 10 });
  expect(await read(device, '2027-05-04')).toBe(10);
  await device.sync.now();
  expect([await rejectedChanges(device.store), await countWaiting(device.store)]).toEqual([[], 0]);
});
