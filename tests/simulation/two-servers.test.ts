import { expect, onTestFinished, test } from 'vitest';
import { FULL } from '../faults/write-load';
import { findPostgres, startCluster } from '../support/postgres';
import { spawnServer } from '../support/server-process';
import { simulate } from './simulate';

const HISTORIES = FULL ? 100 : 2;

test.each([findPostgres()].filter((found) => found !== undefined))(
  'devices end equal on two servers, while one is killed and PostgreSQL crashes (%#)',
  async (binaries) => {
    const cluster = await startCluster(binaries);
    onTestFinished(cluster.remove);
    const env = { DATABASE_URL: cluster.url, SIGNING_KEY: 'k'.repeat(32) };
    const servers = [await spawnServer(env), await spawnServer(env)];
    onTestFinished(async () => void (await Promise.all(servers.map((server) => server.stop()))));

    let havocs = 0;
    for (let seed = 1; seed <= HISTORIES; seed++) {
      let requests = 0;
      let havoc: Promise<void> | undefined;
      const wreak = async () => {
        await servers[seed % 2].pause();
        await cluster.crash();
        await cluster.start();
        await servers[seed % 2].resume();
        havocs++;
      };
      await simulate(seed, {
        now: Date.now,
        // Requests alternate between the servers, and the trouble begins among them, once the devices have signed in.
        url() {
          if (++requests === 30 + (seed % 10)) havoc = wreak();
          return servers[requests % 2].url;
        },
      });
      await havoc;
    }
    expect(havocs).toBe(HISTORIES);
  },
  HISTORIES * 60_000,
);
