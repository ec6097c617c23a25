import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export interface Launched {
  url: string;
  child: ChildProcess;
  /** All that it has printed. */
  output: () => string;
  /** Resolves with its exit code, or null when the signal ended it. */
  signal: (signal: NodeJS.Signals) => Promise<number | null>;
}

/** Runs `node ARGUMENTS serve` on loopback, and waits until it listens. */
export async function launch(
  nodeArguments: string[],
  env: Record<string, string | undefined>,
): Promise<Launched> {
  const child = spawn(process.execPath, [...nodeArguments, 'serve'], {
    env: { PATH: process.env.PATH, HOST: '127.0.0.1', PORT: '0', RATE_LIMITS: 'off', ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const closed = once(child, 'close');
  let output = '';
  const port = await new Promise<string>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', (text: string) => {
        output += text;
        const [, found] = /(?:Ready at \S+:|"port":)(\d+)\D/.exec(output) ?? [];
        if (found) resolve(found);
      });
    }
    void closed.then(([code]) => reject(new Error(`The server exited with ${code}: ${output}`)));
  });
  async function signal(name: NodeJS.Signals): Promise<number | null> {
    child.kill(name);
    return (await closed)[0] as number | null;
  }
  return { url: `http://127.0.0.1:${port}`, child, output: () => output, signal };
}

export interface ServerProcess {
  url: string;
  pid: () => number | undefined;
  /** Its settings, for running a command on the same data. */
  env: Record<string, string>;
  /** Kills it, and keeps its data for `resume`. */
  pause(): Promise<void>;
  resume(): Promise<void>;
  stop(): Promise<void>;
}

/** The built command, serving empty data on a port of its own. */
export async function spawnServer(
  settings: Record<string, string> = {},
  command = 'dist/server/cli.mjs',
): Promise<ServerProcess> {
  const folder = mkdtempSync(join(tmpdir(), 'devotional-'));
  const env = { DATA_DIR: folder, ...settings };
  let running = await launch([command], env);
  const { url } = running;
  const pause = async (): Promise<void> => void (await running.signal('SIGKILL'));
  return {
    url,
    env,
    pid: () => running.child.pid,
    pause,
    resume: async () => void (running = await launch([command], { ...env, PORT: new URL(url).port })),
    async stop() {
      await pause();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
