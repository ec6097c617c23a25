import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';
import { launch, type Launched } from './server-process';

const CLI = fileURLToPath(new URL('../../dist/server/cli.mjs', import.meta.url));
const HEAP_LIMIT_MB = 160;

/** The built command in a process of its own, under a memory cap, until the test ends. */
export async function spawnCappedServer(env: Record<string, string>): Promise<Launched> {
  const server = await launch([`--max-old-space-size=${HEAP_LIMIT_MB}`, CLI], env);
  onTestFinished(async () => void (await server.signal('SIGKILL')));
  return server;
}
