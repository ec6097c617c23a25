import { logActivity, rescheduleReminders, saveProfile } from '@devotional/client';
import { localDateAt } from '@devotional/domain';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { openDevice, type TestDevice } from '../support/device';
import { startServer, type TestServer } from '../support/server';

const NEW_YORK = 'America/New_York';
let server: TestServer;
let now = 0;
const pending = new Map<string, number>();
const notifier = {
  pendingIds: async () => [...pending.keys()],
  schedule: async (id: string, at: number) => void pending.set(id, at),
  cancel: async (id: string) => void pending.delete(id),
};

beforeAll(async () => void (server = await startServer({ now: () => now })));
afterAll(() => server.stop());
beforeEach(() => pending.clear());

async function remindedAt(reminderTime: string, time: string) {
  now = Date.parse(time);
  const device = await openDevice(server.url, { now: () => now });
  return { device, email: await device.signUp({ reminderTime, timeZone: NEW_YORK }) };
}

async function schedule(device: TestDevice) {
  await rescheduleReminders(device, notifier);
  return [...pending.values()].sort().map((at) => new Date(at).toISOString().slice(0, 16));
}

const pray = ({ store }: TestDevice) =>
  store.write((writing) => logActivity(writing, { type: 'prayer', refId: 'a' }));

test("a prayer on another device cancels today's reminder once it has synced, and leaves tomorrow's", async () => {
  const { device, email } = await remindedAt('18:00', '2027-05-10T09:00-04:00');
  await device.sync.now();
  expect((await schedule(device))[0]).toBe('2027-05-10T22:00');
  const other = await openDevice(server.url, { now: () => now });
  await other.signIn(email);
  await pray(other);
  await other.sync.now();
  await device.sync.now();
  expect((await schedule(device))[0]).toBe('2027-05-11T22:00');
});

test('an app left closed for a week has seven reminders, none of them today', async () => {
  const { device } = await remindedAt('18:00', '2027-05-10T09:00-04:00');
  await pray(device);
  const times = await schedule(device);
  expect(times.filter((time) => time < '2027-05-18')).toEqual(
    [11, 12, 13, 14, 15, 16, 17].map((day) => `2027-05-${day}T22:00`),
  );
  expect(times.length).toBeLessThanOrEqual(64);
});

test('07:00 follows the clocks when they go forward', async () => {
  const { device } = await remindedAt('07:00', '2027-03-12T20:00-05:00');
  expect((await schedule(device)).slice(0, 2)).toEqual(['2027-03-13T12:00', '2027-03-14T11:00']);
});

test.each([
  ['02:30', '2027-03-14', '2027-03-14T07:30'],
  ['01:30', '2027-11-07', '2027-11-07T05:30'],
])('%s on %s, which the clocks skip or repeat, is reminded once', async (time, date, expected) => {
  const { device } = await remindedAt(time, `${date}T00:00Z`);
  const [times] = (await Promise.all(Array.from({ length: 5 }, () => schedule(device)))).reverse();
  expect(times.filter((each) => localDateAt(Date.parse(`${each}Z`), NEW_YORK) === date)).toEqual([expected]);
});

test('a new zone or a lost schedule rebuilds them all, and turning them off or signing out leaves none', async () => {
  const { device } = await remindedAt('18:00', '2027-05-10T09:00-04:00');
  await schedule(device);
  await saveProfile(device.store, { timeZone: 'Asia/Kolkata' });
  const moved = await schedule(device);
  expect(new Set(moved.map((time) => time.slice(11)))).toEqual(new Set(['12:30']));
  pending.clear();
  expect(await schedule(device)).toEqual(moved);
  await saveProfile(device.store, { reminderTime: null });
  expect(await schedule(device)).toEqual([]);
  await saveProfile(device.store, { reminderTime: '07:00' });
  await schedule(device);
  await device.session.signOut();
  expect(await schedule(device)).toEqual([]);
});
