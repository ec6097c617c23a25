import { deletePrayer, logActivity, saveNote, savePrayer, setAnswered } from '@devotional/client';
import { accountSchema, type SyncRecord } from '@devotional/domain';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { expect } from 'vitest';
import type { TestDevice } from '../support/device';
import { openUnreliableDevice, type World } from './unreliable-device';

const STEPS = 40;
const DAY = 86_400_000;
const CLOCK_ERRORS = [0, 0, 40_000, -3_600_000, -DAY, -3 * DAY, 30 * DAY];
const XP = { scripture: 10, devotional: 15, prayer: 5, lesson: 20 };

/** One save, as its author saw it. The checks use only these, never the merge rule. */
interface Save {
  key: string;
  before?: SyncRecord;
  after: SyncRecord;
}

const wordsOf = (record?: SyncRecord) => (record?.body ?? record?.text) as string | undefined;

async function copyOn({ store }: TestDevice): Promise<Map<string, SyncRecord>> {
  const rows = await store.sql.all<{ key: string; body: string }>(
    `SELECT table_name || ' ' || id AS key, body FROM record LEFT JOIN outbox USING (table_name, id)
     WHERE error IS NULL ORDER BY 1`,
    [],
  );
  return new Map(rows.map(({ key, body }) => [key, JSON.parse(body)]));
}

async function settle(device: TestDevice): Promise<void> {
  await expect.poll(() => device.sync.now(), { timeout: 30_000 }).toBe(true);
}

async function checkWriting(devices: TestDevice[], saves: Save[]): Promise<void> {
  const final = await copyOn(devices[0]);
  const earlier = await Promise.all(
    devices.map(({ store }) => store.bodies<SyncRecord>('SELECT body FROM earlier_version', [])),
  );
  const kept = new Set([...final.values(), ...earlier.flat()].map(wordsOf));
  for (const { key, before, after } of saves) {
    expect(final.get(key), `${key} came back as a version that had been replaced or deleted`).not.toEqual(
      before,
    );
    const words = wordsOf(after);
    const givenUp = saves.some(
      (other) =>
        other.key === key &&
        ((wordsOf(other.before) === words && wordsOf(other.after) !== words) ||
          (other.after.deleted && String(other.after.updatedAt) >= String(after.updatedAt))),
    );
    if (words && !givenUp) expect(kept, `the words saved in ${key} were lost`).toContain(words);
  }
}

/** Three devices of one member do whatever the seed says, and then all come online. Throws if anything is wrong. */
export async function simulate(seed: number, world: World): Promise<void> {
  const generator = xoroshiro128plus(seed);
  // Neighbouring seeds begin alike.
  generator.jump();
  const random = (below: number) => uniformInt(generator, 0, below - 1);
  const pick = <Item>(items: Item[]) => items[random(items.length)];

  const all = [];
  for (let count = 0; count < 3; count++) all.push(await openUnreliableDevice(world, random));
  const devices: TestDevice[] = all.map(({ device }) => device);
  const email = await devices[0].signUp();
  for (const device of devices) {
    if (device !== devices[0]) await device.signIn(email);
    await settle(device);
  }

  const saves: Save[] = [];
  const earned = new Map<string, number>();
  let serial = 0;

  async function write(device: TestDevice): Promise<void> {
    const { store } = device;
    const date = new Date(device.now()).toISOString().slice(0, 10);
    const earn = (type: string, what = date) =>
      device.now() < world.now() + DAY && earned.set(`${type} ${what}`, XP[type]);
    const id = pick(['a', 'b', 'c']);
    const words = `words ${serial++}`;
    const save = async (table: string, work: () => Promise<unknown>) => {
      const key = `${table} ${id}`;
      const before = (await copyOn(device)).get(key);
      await work();
      const after = (await copyOn(device)).get(key);
      if (after && after.updatedAt !== before?.updatedAt) saves.push({ key, before, after });
    };
    const note = (text: string) =>
      save('note', () =>
        store.write((writing) => saveNote(writing, { id, title: id, passageRef: 'Psalm 1' }, text)),
      );
    const pray = () => (
      earn('prayer'),
      save('prayer', () => savePrayer(store, id, { title: id, body: words, category: 'thanks' }))
    );
    const type = pick(['scripture', 'devotional', 'lesson'] as const);
    await pick([
      pray,
      pray,
      () => note(words),
      () => note(words),
      () => (random(2) ? note('') : save('prayer', () => deletePrayer(store, id))),
      async () =>
        (await store.get('prayer', id)) && save('prayer', () => setAnswered(store, id, random(2) === 0)),
      () => (
        earn(type, type === 'lesson' ? id : date),
        store.write((writing) => logActivity(writing, { type, refId: id }))
      ),
    ])();
  }

  for (let step = 0; step < STEPS; step++) {
    const chosen = pick(all);
    const dice = random(100);
    if (dice < 50) await write(chosen.device);
    else if (dice < 86) await chosen.syncBadly(() => write(chosen.device));
    else if (dice < 95) chosen.clockError = pick(CLOCK_ERRORS);
    else if (dice < 99) world.expireTokens?.();
    else await world.disturb?.();
    // Reading keeps a sum, which later changes must keep right.
    await chosen.device.totals();
  }

  for (const each of all) each.clockError = 0;
  for (const device of [...devices, ...devices]) {
    await settle(device);
    expect(device.session.state.status).toBe('member');
  }

  const xp = [...earned.values()].reduce((sum, each) => sum + each, 0);
  const account = await devices[0].session.call('/account', { reply: accountSchema });
  expect(account.xpTotal).toBe(xp);
  for (const device of devices) {
    expect(await copyOn(device)).toEqual(await copyOn(devices[0]));
    expect(await device.totals()).toEqual({
      xp,
      streak: account.currentStreak,
      longest: account.longestStreak,
    });
  }
  await checkWriting(devices, saves);
  for (const each of all) each.close();
}
