import type { Sql } from '@devotional/client';
import { openDevice, type TestDevice } from '../support/device';
import { openSqlite } from '../support/sqlite';

export type Random = (below: number) => number;

export interface World {
  /** The server for the next request. */
  url(): string;
  now(): number;
  /** Moves time on until every access token has expired. */
  expireTokens?(): void;
  /** Something that goes wrong on the server's side. */
  disturb?(): Promise<void>;
}

export interface UnreliableDevice {
  device: TestDevice;
  /** How far its clock is out, in milliseconds. */
  clockError: number;
  /** Syncs over a network that loses and repeats, perhaps with a write or the app's death in the middle. */
  syncBadly(meanwhile: () => Promise<void>): Promise<void>;
  close(): void;
}

export async function openUnreliableDevice(world: World, random: Random): Promise<UnreliableDevice> {
  const sqlite = openSqlite();
  let statementsToLive = Infinity;
  let duringRequest: (() => Promise<void>) | null = null;

  const mortal =
    (call) =>
    (...input) =>
      statementsToLive-- > 0 ? call(...input) : Promise.reject(new Error('The app was killed.'));
  const database: Sql = { exec: mortal(sqlite.exec), run: mortal(sqlite.run), all: mortal(sqlite.all) };

  async function unreliableFetch(url, init): Promise<Response> {
    const send = () => fetch(String(url).replace(/^http:\/\/[^/]+/, world.url()), init);
    if (!duringRequest) return send();
    const fate = ['lost request', 'lost reply', 'repeated', 'interrupted'][random(12)];
    if (fate === 'lost request') throw new TypeError('The request was lost.');
    const response = await send();
    if (fate === 'interrupted' && statementsToLive === Infinity) await duringRequest();
    if (fate !== 'lost reply' && fate !== 'repeated') return response;
    await response.arrayBuffer();
    if (fate === 'lost reply') throw new TypeError('The reply was lost.');
    return send();
  }

  const unreliable: UnreliableDevice = {
    device: await openDevice(world.url(), {
      database,
      fetch: unreliableFetch,
      now: () => world.now() + unreliable.clockError,
    }),
    clockError: 0,
    async syncBadly(meanwhile) {
      const dies = random(5) === 0;
      if (dies) statementsToLive = random(30);
      duringRequest = meanwhile;
      await unreliable.device.sync.now();
      duringRequest = null;
      if (!dies) return;
      statementsToLive = Infinity;
      // What SQLite does with the open transaction of a process that died.
      await sqlite.exec('ROLLBACK').catch(() => undefined);
      await unreliable.device.restart();
    },
    close: sqlite.close,
  };
  return unreliable;
}
