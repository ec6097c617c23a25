import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { PASSWORD, signIn, type Answer } from '../support/api';
import { findPostgres, startCluster } from '../support/postgres';
import { databases, startServer, type ServerOptions } from '../support/server';
import { createStorage } from '../support/storage';
import { Writer } from './write-load';

const QUIET = { LOG_LEVEL: 'silent' };

async function start(options: ServerOptions) {
  const server = await startServer(options);
  onTestFinished(server.stop);
  return server;
}

function expectUnavailable(answer: Answer | undefined) {
  expect(answer).toMatchObject({ status: 503, body: { error: 'storage_unavailable' } });
  expect(answer?.headers.get('retry-after')).toBe('5');
}

test('a full SQLite database gives 503, still serves reads, and recovers when there is room', async () => {
  const server = await start({ env: QUIET });
  const writers = [new Writer(await server.signUp()), new Writer(await server.signUp())];
  // SQLite reports this limit just as it does a full disk.
  const limitPages = (pages: number) => sql`pragma max_page_count = ${sql.lit(pages)}`.execute(server.db);
  const { rows } = await sql<{ page_count: number }>`pragma page_count`.execute(server.db);
  await limitPages(rows[0]!.page_count + 100);

  const refusals = await Promise.all(writers.map((writer) => writer.pushUntilRefused('word '.repeat(800))));
  refusals.forEach(expectUnavailable);
  for (const writer of writers) await writer.check();
  await limitPages(1e9);
  for (const writer of writers) {
    expect((await writer.push('word '.repeat(800)))?.status).toBe(200);
    await writer.check();
  }
});

test.each([findPostgres()].filter((found) => found !== undefined))(
  'a PostgreSQL that crashes under load gives 503, and the server recovers when it returns (%#)',
  async (binaries) => {
    const cluster = await startCluster(binaries);
    onTestFinished(cluster.remove);
    const server = await start({ env: { ...QUIET, DATABASE_URL: cluster.url } });
    const writers = await Promise.all([1, 2, 3, 4].map(async () => new Writer(await server.signUp())));
    const load = Promise.all(writers.map((writer) => writer.pushUntilRefused()));
    await vi.waitFor(() => expect(writers[0]!.acknowledged.size).toBeGreaterThan(3), 30_000);

    await cluster.crash();
    (await load).forEach(expectUnavailable);
    expectUnavailable(await server.call('GET', '/ready'));
    expectUnavailable(
      await server.call('POST', '/auth/login', { email: 'a@example.com', password: PASSWORD }),
    );
    expect((await server.call('GET', '/health')).status).toBe(200);

    await cluster.start();
    expect((await server.call('GET', '/ready')).status).toBe(200);
    for (const writer of writers) {
      expect((await writer.push())?.status).toBe(200);
      await writer.check();
    }
  },
);

test.each(databases.filter((kind) => kind === 'postgres'))(
  'servers that start together on one %s share content, sessions, limits, records and the purge',
  async (database) => {
    const storage = await createStorage(database);
    onTestFinished(storage.remove);
    let ahead = 0;
    const options = {
      env: { ...storage.env, SIGNING_KEY: 'k'.repeat(32), RATE_LIMITS: 'on' },
      now: () => Date.now() + ahead,
    };
    const [one, other] = await Promise.all([start(options), start(options), start(options)]);
    expect((await one.call('GET', '/content/status')).body).toEqual(
      (await other.call('GET', '/content/status')).body,
    );

    const phone = await one.signUp();
    const tablet = await signIn(other.url, phone.email);
    const writers = [new Writer(phone, 'phone'), new Writer(tablet, 'tablet')];
    await Promise.all(writers.flatMap((writer) => Array.from({ length: 15 }, () => writer.push())));
    for (const writer of writers) await writer.check();
    expect((await phone.pullAll()).changes).toHaveLength(150);

    await other.call('POST', '/auth/logout', { refreshToken: phone.refreshToken });
    expect((await phone.call('GET', '/account')).status).toBe(401);

    const guess = { email: 'guessed@example.com', password: PASSWORD };
    const guesses = [one, other].flatMap((server) =>
      Array.from({ length: 7 }, () => server.call('POST', '/auth/login', guess)),
    );
    expect((await Promise.all(guesses)).filter(({ status }) => status === 401)).toHaveLength(10);

    await tablet.call('DELETE', '/account');
    ahead = 7 * 86_400_000;
    await Promise.all([one.runJobs(), other.runJobs()]);
    expect(await one.db.selectFrom('record').selectAll().execute()).toEqual([]);
  },
);
