import * as domain from '@devotional/domain';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import { startServer, type TestServer } from '../support/server';
import { simulate } from './simulate';

vi.mock(import('../../packages/domain/src/merge'), { spy: true });

// For a long run: FIRST_SEED=1 HISTORIES=10000 npx vitest run tests/simulation/sync.test.ts
const FIRST_SEED = Number(process.env.FIRST_SEED ?? 1);
const HISTORIES = Number(process.env.HISTORIES ?? 30);

let server: TestServer;
let now = 0;
beforeAll(async () => void (server = await startServer({ now: () => now })));
afterAll(() => server.stop());
afterEach(() => void vi.resetAllMocks());

async function run(firstSeed: number, histories: number): Promise<void> {
  const world = {
    url: () => server.url,
    now: () => now,
    expireTokens: () => void (now += 5 * 3_600_000),
    disturb: () => server.restart(),
  };
  for (let seed = firstSeed; seed < firstSeed + histories; seed++) {
    now = Date.parse('2027-01-20T09:00Z');
    vi.clearAllMocks();
    await simulate(seed, world).catch((cause) => {
      throw new Error(`Seed ${seed}: ${cause.message}`, { cause });
    });
  }
}

test(`in ${HISTORIES} histories, devices end equal with nothing lost`, { timeout: 0 }, () =>
  run(FIRST_SEED, HISTORIES),
);

test('it notices a merge rule in which the last to arrive wins', async () => {
  vi.mocked(domain.supersedes).mockReturnValue(true);
  await expect(run(1, 10)).rejects.toThrow(/^Seed \d+: .*(lost|came back|deeply equal)/);
});

test('it notices edits stamped by the clock alone', async () => {
  vi.mocked(domain.stampEdit).mockImplementation((clock) => new Date(clock).toISOString());
  await expect(run(1, 10)).rejects.toThrow(/^Seed \d+: .*(lost|came back|deeply equal)/);
});
