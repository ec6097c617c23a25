import {
  countWaiting,
  deletePrayer,
  logActivity,
  rejectedChanges,
  saveNote,
  savePrayer,
  setAnswered,
} from '@devotional/client';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { PASSWORD, prayer, signIn } from '../support/api';
import { openDevice, type TestDevice } from '../support/device';
import { daysAgo, memberWith, streak } from '../support/history';
import { startServer, type TestServer } from '../support/server';

let server: TestServer;
let ahead = 0;
beforeAll(async () => void (server = await startServer({ now: () => Date.now() + ahead })));
afterAll(() => server.stop());

const DEVOTIONAL = { id: '2027-01-01:first', title: 'First', passageRef: 'Psalm 1' };
const pray = (device: TestDevice, id: string, body = '') =>
  savePrayer(device.store, id, { title: 'Mine', body, category: 'request' });
const note = (device: TestDevice, text: string) =>
  device.store.write((transaction) => saveNote(transaction, DEVOTIONAL, text));
const noteOn = async (device: TestDevice) => (await device.store.get('note', DEVOTIONAL.id))?.text;

async function sync(...devices: TestDevice[]) {
  for (const device of devices) expect(await device.sync.now(), device.sync.failure?.message).toBe(true);
}

async function twoDevices() {
  const [phone, tablet] = [
    await openDevice(server.url),
    await openDevice(server.url, { now: () => Date.now() + 5000 }),
  ];
  const email = await phone.signUp();
  await sync(phone);
  await tablet.signIn(email);
  await sync(tablet);
  return { phone, tablet, email };
}

describe('writing', () => {
  test('an expired token costs one refresh, and leaves one copy on the server', async () => {
    const paths: string[] = [];
    const device = await openDevice(server.url, {
      fetch: (url, init) => (paths.push(new URL(String(url)).pathname), fetch(url, init)),
    });
    const email = await device.signUp();
    ahead += 86_400_000;
    await pray(device, 'one');
    await Promise.all([device.sync.now(), device.session.call('/account')]);
    expect(paths.filter((path) => path === '/auth/refresh')).toHaveLength(1);
    const { changes } = await (await signIn(server.url, email)).pullAll();
    expect(changes.filter(({ table }) => table === 'prayer')).toHaveLength(1);
  });

  test('a deleted prayer is gone from a device that was offline with the old copy', async () => {
    const { phone, tablet } = await twoDevices();
    await pray(phone, 'one', 'Private words');
    await sync(phone, tablet);
    await deletePrayer(phone.store, 'one');
    await sync(phone, tablet, phone);
    for (const { store } of [phone, tablet]) {
      expect(await store.list('prayer')).toEqual([]);
      expect(
        JSON.stringify(
          await store.sql.all('SELECT body FROM record UNION SELECT body FROM earlier_version', []),
        ),
      ).not.toContain('Private');
    }
  });

  test('of two notes the later wins and the other is recoverable; a lesson finished twice earns 20 XP once', async () => {
    const { phone, tablet } = await twoDevices();
    await note(phone, 'From the phone');
    await note(tablet, 'From the tablet');
    for (const { store } of [phone, tablet])
      await store.write((transaction) => logActivity(transaction, { type: 'lesson', refId: 'psalms.one' }));
    await sync(phone, tablet, phone);
    expect([await noteOn(phone), await noteOn(tablet)]).toEqual(['From the tablet', 'From the tablet']);
    expect(await phone.store.earlierVersions('note', DEVOTIONAL.id)).toMatchObject([
      { text: 'From the phone' },
    ]);
    expect([(await phone.totals()).xp, (await tablet.totals()).xp]).toEqual([20, 20]);
  });

  test("any text arrives whole, and an edit keeps a newer app's fields", async () => {
    const { phone, tablet, email } = await twoDevices();
    const body = '=SUM(A1) 🙏🏽 سلام <script>alert(1)</script> \u0000\u0007 \\ "\n\ud83d';
    await (await signIn(server.url, email)).push(prayer('one', { sharedWith: ['Naomi'] }));
    await sync(phone);
    await pray(phone, 'one', body);
    await setAnswered(phone.store, 'one', true);
    await sync(phone, tablet);
    expect(await tablet.store.get('prayer', 'one')).toMatchObject({
      body,
      status: 'answered',
      sharedWith: ['Naomi'],
    });
  });

  test('a rejected record stays on the device with its reason, and blocks nothing', async () => {
    const { phone, tablet } = await twoDevices();
    await pray(phone, 'odd', 'Still mine');
    await pray(phone, 'fine');
    await phone.store.write(({ sql }) =>
      sql.exec("UPDATE record SET body = json_set(body, '$.category', 'lament') WHERE id = 'odd'"),
    );
    await sync(phone, tablet);
    expect(await rejectedChanges(phone.store)).toMatchObject([
      { record: { body: 'Still mine' }, message: expect.stringContaining('category') },
    ]);
    expect(await tablet.store.list('prayer')).toMatchObject([{ id: 'fine' }]);
  });

  test('more than one push of the longest prayers all arrives', async () => {
    const { phone, tablet } = await twoDevices();
    for (let count = 0; count < 520; count++) await pray(phone, `prayer-${count}`, '主'.repeat(4000));
    await sync(phone, tablet);
    expect(await tablet.store.count('prayer')).toBe(520);
  });
});

describe('joining an account', () => {
  async function guest() {
    const device = await openDevice(server.url);
    await device.session.continueAsGuest();
    await device.onboard({ displayName: 'Guest' });
    return device;
  }

  test("a guest's history comes along at sign-up", async () => {
    const device = await guest();
    await pray(device, 'early');
    await device.session.register({ email: 'Guest@Example.com ', password: PASSWORD });
    await sync(device);
    const account = await signIn(server.url, 'guest@example.com');
    expect((await account.call('GET', '/account')).body).toMatchObject({ displayName: 'Guest', xpTotal: 5 });
  });

  test("at sign-in the account's profile wins, and notes that share an id keep both texts", async () => {
    const { phone, email } = await twoDevices();
    await note(phone, 'In the account');
    await sync(phone);
    const device = await guest();
    await note(device, 'As a guest');
    await device.signIn(email);
    await sync(device, phone);
    for (const each of [device, phone]) {
      expect((await each.store.get('profile', 'profile'))?.displayName).toBe('Ruth');
      expect(await noteOn(each)).toBe('In the account\n\nAs a guest');
    }
  });

  test("a guest's deleted note leaves the account's alone, and two too long to join are both kept", async () => {
    const { phone, email } = await twoDevices();
    await note(phone, 'a'.repeat(1500));
    await sync(phone);
    const [deleter, writer] = [await guest(), await guest()];
    await note(deleter, 'Second thoughts');
    await note(deleter, '');
    await note(writer, 'b'.repeat(1500));
    for (const device of [deleter, writer]) await device.signIn(email);
    await sync(deleter, writer, phone);
    for (const device of [deleter, writer, phone]) expect(await noteOn(device)).toBe('a'.repeat(1500));
    expect(await writer.store.earlierVersions('note', DEVOTIONAL.id)).toMatchObject([
      { text: 'b'.repeat(1500) },
    ]);
  });

  test('a new device shows the right totals before a long history arrives, and after', async () => {
    const { email } = await memberWith(server.url, ...streak(2500, daysAgo(1)));
    const device = await openDevice(server.url);
    await device.signIn(email);
    expect([await device.totals(), await device.store.count('activity')]).toEqual([
      { xp: 12_500, streak: 2500, longest: 2500 },
      0,
    ]);
    await pray(device, 'today');
    await sync(device);
    expect(await device.totals()).toEqual({ xp: 12_505, streak: 2501, longest: 2501 });
  });
});

describe('the session', () => {
  test('when it ends, the device keeps everything, and the password resumes it', async () => {
    const { phone, tablet, email } = await twoDevices();
    await tablet.session.call('/auth/change-password', {
      body: { currentPassword: PASSWORD, password: 'a new morning' },
    });
    await pray(phone, 'unsent');
    await phone.sync.now();
    await phone.restart();
    expect([phone.session.state.status, await countWaiting(phone.store)]).toEqual(['expired', 1]);
    await expect(phone.signIn('someone@example.com')).rejects.toThrow('Sign out first');
    await phone.session.signIn({ email, password: 'a new morning' });
    await sync(phone, tablet);
    expect(await tablet.store.count('prayer')).toBe(1);
  });

  test('another account sees nothing of the last, even a page that was still on its way', async () => {
    const { email } = await memberWith(server.url, prayer('private'));
    let release = () => {};
    const held = new Promise<void>((resolve) => (release = resolve));
    let arrived = () => {};
    const onItsWay = new Promise<void>((resolve) => (arrived = resolve));
    const device = await openDevice(server.url, {
      async fetch(url, init) {
        const response = await fetch(url, init);
        if (String(url).includes('/sync/pull')) await (arrived(), held);
        return response;
      },
    });
    await device.signIn(email);
    await device.store.setValue('draft:prayer:new', 'Half a thought');
    const syncing = device.sync.now();
    await onItsWay;
    await device.session.signOut();
    await device.signUp();
    release();
    await syncing;
    await sync(device);
    expect([await device.store.count('prayer'), await device.store.value('draft:prayer:new')]).toEqual([
      0,
      null,
    ]);
  });

  test("only the reply that the account is deleted erases a device's copy", async () => {
    const { phone, tablet } = await twoDevices();
    await pray(tablet, 'one');
    await phone.session.call('/account', { method: 'DELETE' });
    await tablet.sync.now();
    expect([tablet.session.state.status, await tablet.store.count('prayer')]).toEqual(['welcome', 0]);
  });

  test("a captive portal's page is not taken for a reply", async () => {
    let captive = false;
    const device = await openDevice(server.url, {
      fetch: async (url, init) => (captive ? new Response('<h1>Log in to Wi-Fi</h1>') : fetch(url, init)),
    });
    const email = await device.signUp();
    await sync(device);
    await pray(device, 'one');
    captive = true;
    expect([await device.sync.now(), await countWaiting(device.store)]).toEqual([false, 1]);
    await expect(device.signIn(email)).rejects.toThrow("Can't sign in right now");
  });

  test('after a restore, devices send back what the backup lacked, deletions included', async () => {
    const { phone, email } = await twoDevices();
    await pray(phone, 'kept');
    await pray(phone, 'deleted');
    await sync(phone);
    await deletePrayer(phone.store, 'deleted');
    await sync(phone);

    const restored = await startServer();
    try {
      await (await restored.signUp(email)).push(prayer('deleted'));
      const moved = await openDevice(restored.url, { database: phone.database });
      await moved.sync.now();
      await moved.signIn(email);
      await sync(moved);
      const { changes } = await (await signIn(restored.url, email)).pullAll();
      const prayers = changes
        .filter(({ table }) => table === 'prayer')
        .map(({ record }) => [record.id, record.deleted ?? false]);
      expect(Object.fromEntries(prayers)).toEqual({ kept: false, deleted: true });
    } finally {
      await restored.stop();
    }
  });
});
