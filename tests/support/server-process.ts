import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

export interface ServerProcess {
  url: string;
  /** Its settings, for running a command on the same data. */
  env: Record<string, string | undefined>;
  /** Stops it, and keeps its data for `resume`. */
  pause(): Promise<void>;
  resume(): Promise<void>;
  stop(): Promise<void>;
}

/** The built command, serving empty data on a loopback port of its own. */
export async function spawnServer(
  settings: Record<string, string> = {},
  command = 'dist/server/cli.mjs',
): Promise<ServerProcess> {
  const folder = mkdtempSync(join(tmpdir(), 'devotional-'));
  const env = { PATH: process.env.PATH, DATA_DIR: folder, PORT: '0', RATE_LIMITS: 'off', ...settings };
  let pause = async () => {};

  async function start(): Promise<string> {
    const child = spawn(process.execPath, [command, 'serve'], { env, stdio: ['ignore', 'pipe', 'inherit'] });
    const exited = once(child, 'exit');
    pause = async () => void (child.kill('SIGKILL'), await exited);
    for await (const line of createInterface({ input: child.stdout })) {
      const [, url, port] = /Ready at (http:\S+:(\d+))/.exec(line) ?? [];
      if (!url || !port) continue;
      env.PORT = port;
      setImmediate(() => child.stdout.resume());
      return url;
    }
    throw new Error('The server stopped before it was ready.');
  }

  return {
    url: await start(),
    env,
    pause: () => pause(),
    resume: async () => void (await start()),
    async stop() {
      await pause();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
