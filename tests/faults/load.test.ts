import { randomUUID } from 'node:crypto';
import { Agent } from 'node:http';
import { addDays, type Change } from '@devotional/domain';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { withDatabase } from '../../apps/server/src/db/database';
import { prayer, signUp, type Member } from '../support/api';
import { spawnCappedServer } from '../support/capped-server';
import { freePort } from '../support/free-port';
import { entry, memberWith } from '../support/history';
import { rawRequest } from '../support/raw-request';
import { createStorage, databases, type Storage } from '../support/storage';
import { FULL } from './write-load';

const SIZE = FULL
  ? { members: 10_000, years: 20, requests: 20_000 }
  : { members: 16, years: 1, requests: 32 };
const CLIENTS = 16;
const TEXT = 'Teach me to be patient with those whom I love. '.repeat(6);

/** A daily member's year: 1,095 activity entries, 730 check marks, 365 notes and 365 prayers. */
function yearOfUse(): Change[] {
  return Array.from({ length: 365 }, (_, day) => addDays('2025-01-01', day)).flatMap((date) => {
    const id = `${date}:a-devotional`;
    const updatedAt = `${date}T12:00:00.000Z`;
    return [
      ...(['scripture', 'devotional', 'prayer'] as const).map((type) => entry(type, date)),
      ...[`scripture:${date}`, `devotional:${id}`].map((done) => ({
        table: 'completion',
        record: { id: done, updatedAt },
      })),
      { table: 'note', record: { id, devotionalId: id, text: TEXT, updatedAt } },
      prayer(randomUUID(), { body: TEXT }),
    ];
  });
}

function storedBytes({ env }: Storage) {
  const size = env.DATABASE_URL
    ? sql<{ bytes: number }>`select pg_database_size(current_database()) as bytes`
    : sql<{ bytes: number }>`select page_count * page_size as bytes from pragma_page_count, pragma_page_size`;
  return withDatabase(env, async (db) => (await size.execute(db)).rows[0]!.bytes);
}

/** Does the work `count` times, on all the clients at once. Returns how many times a second. */
async function repeat(count: number, work: () => Promise<unknown>) {
  const start = performance.now();
  let left = count;
  await Promise.all(
    Array.from({ length: CLIENTS }, async () => {
      while (left-- > 0) await work();
    }),
  );
  return Math.round((count * 1000) / (performance.now() - start));
}

test.each(databases)(
  `${SIZE.members} members sign up and sync under the memory cap on %s`,
  async (database) => {
    const storage = await createStorage(database);
    onTestFinished(storage.remove);
    const METRICS_PORT = String(await freePort());
    const { url } = await spawnCappedServer({ ...storage.env, METRICS_PORT });
    const agent = new Agent({ keepAlive: true });
    onTestFinished(() => agent.destroy());

    async function send({ accessToken }: Member, path: string, changes?: Change[]) {
      const headers = { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' };
      const options = { agent, headers, method: changes ? 'POST' : 'GET' };
      const { status, text } = await rawRequest(url, path, options, changes && JSON.stringify({ changes }));
      expect(status).toBe(200);
      return JSON.parse(text);
    }
    const pushFive = (member: Member) =>
      send(
        member,
        '/sync/push',
        Array.from({ length: 5 }, () => prayer(randomUUID(), { body: TEXT })),
      );

    let mostMemory = 0;
    async function sampleMemory() {
      const { text } = await rawRequest(`http://127.0.0.1:${METRICS_PORT}`, '/metrics');
      mostMemory = Math.max(mostMemory, Number(/^process_resident_memory_bytes (\d+)/m.exec(text)![1]));
    }
    const sampler = setInterval(sampleMemory, 500);
    onTestFinished(() => clearInterval(sampler));

    const writer = await signUp(url);
    const members: Member[] = [];
    const waits: number[] = [];
    const signUps = await repeat(SIZE.members, async () => {
      const count = members.push(await signUp(url));
      if (count % 8 !== 0) return;
      const start = performance.now();
      await pushFive(writer);
      waits.push(performance.now() - start);
    });
    expect((await writer.pullAll()).changes).toHaveLength(waits.length * 5);

    const before = await storedBytes(storage);
    for (let year = 0; year < SIZE.years; year++) await memberWith(url, ...yearOfUse());
    const yearBytes = ((await storedBytes(storage)) - before) / SIZE.years;

    let turn = 0;
    const nextMember = () => members[turn++ % members.length]!;
    const pushes = await repeat(SIZE.requests, () => pushFive(nextMember()));
    const cursors = new Map<Member, string>();
    let pulled = 0;
    async function pull() {
      const member = nextMember();
      const page = await send(member, `/sync/pull?since=${cursors.get(member) ?? ''}`);
      cursors.set(member, page.cursor);
      pulled += page.changes.length;
    }
    await repeat(SIZE.members, pull);
    const emptyPulls = await repeat(SIZE.requests, pull);
    expect(pulled).toBe(SIZE.requests * 5);

    clearInterval(sampler);
    if (!FULL) return;
    console.log(database, {
      'sign-ups a second': signUps,
      'ms for a push meanwhile, p99': Math.round(
        waits.sort((a, b) => a - b)[Math.floor(waits.length * 0.99)]!,
      ),
      'pushes a second': pushes,
      'empty pulls a second': emptyPulls,
      'MB for a year of daily use': Number((yearBytes / 1e6).toFixed(2)),
      'most MB resident': Math.round(mostMemory / 1e6),
    });
  },
  FULL ? 900_000 : 60_000,
);
