import { setTimeout } from 'node:timers/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { signUp } from '../support/api';
import { freePort } from '../support/free-port';
import { spawnCappedServer } from '../support/capped-server';
import { createStorage, databases } from '../support/storage';
import { FULL, Writer } from './write-load';

const KILLS = FULL ? 50 : 2;
const DEVICES = 8;

test.each(databases)(
  `${KILLS} kills under write load lose and split nothing on %s`,
  async (database) => {
    const storage = await createStorage(database);
    onTestFinished(storage.remove);
    const env = { ...storage.env, PORT: String(await freePort()) };
    let server = await spawnCappedServer(env);
    const writers = await Promise.all(
      Array.from({ length: DEVICES }, async () => new Writer(await signUp(server.url))),
    );
    const acknowledged = () => writers.reduce((sum, writer) => sum + writer.acknowledged.size, 0);

    for (let kill = 0; kill < KILLS; kill++) {
      const before = acknowledged();
      const load = Promise.all(writers.map((writer) => writer.pushUntilRefused()));
      await vi.waitFor(() => expect(acknowledged()).toBeGreaterThan(before + DEVICES), 30_000);
      await setTimeout((kill * 37) % 200);
      await server.signal('SIGKILL');
      expect(await load).toEqual(writers.map(() => undefined));

      server = await spawnCappedServer(env);
      for (const writer of writers) {
        await writer.member.refresh();
        await writer.check();
      }
    }
    if (FULL) console.log(`${database}: ${KILLS} kills, ${acknowledged()} acknowledged pushes, all whole`);
  },
  KILLS * 60_000,
);
