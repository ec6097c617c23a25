import { join } from 'node:path';
import { spawnServer } from '../../../../tests/support/server-process';

/** One real server for all the app's tests. */
export default async function startServer(): Promise<void> {
  const server = await spawnServer({}, join(__dirname, '../../../../dist/server/cli.mjs'));
  process.env.TEST_SERVER_URL = server.url;
  Object.assign(globalThis, { stopTestServer: server.stop });
}
