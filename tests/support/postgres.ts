import { execFile, execFileSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';
import { freePort } from './free-port';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

export function findPostgres(): string | undefined {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [];
  return [
    ...versions.sort((a, b) => Number(b) - Number(a)).map((version) => join(DEBIAN_VERSIONS, version, 'bin')),
    ...(process.env.PATH ?? '').split(delimiter),
  ].find((folder) => existsSync(join(folder, 'initdb')) && existsSync(join(folder, 'pg_ctl')));
}

/** PostgreSQL refuses to run as root. */
function owner(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string) => Number(execFileSync('id', [flag, 'postgres'], { encoding: 'utf8' }));
  return { uid: id('-u'), gid: id('-g') };
}

export interface Cluster {
  url: string;
  start: () => Promise<void>;
  /** Stops it as a crash would. */
  crash: () => Promise<void>;
  remove: () => Promise<void>;
}

/** A throwaway PostgreSQL on loopback. */
export async function startCluster(binaries: string): Promise<Cluster> {
  const folder = mkdtempSync(join(tmpdir(), 'devotional-postgres-'));
  const user = owner();
  if (user) chownSync(folder, user.uid, user.gid);
  const run = async (program: string, ...args: string[]) => {
    await promisify(execFile)(join(binaries, program), ['-D', join(folder, 'data'), ...args], {
      ...user,
      cwd: folder,
    });
  };
  const port = await freePort();
  const options = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories= -c fsync=off -c max_connections=200`;
  const start = () => run('pg_ctl', 'start', '-w', '-l', join(folder, 'log'), '-o', options);
  const crash = () => run('pg_ctl', 'stop', '-w', '-m', 'immediate');

  await run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    crash,
    async remove() {
      if (existsSync(join(folder, 'data', 'postmaster.pid'))) await crash();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}

/** Vitest's global set-up: makes sure of TEST_DATABASE_URL, or says why the PostgreSQL tests will not run. */
export async function setup(): Promise<(() => Promise<void>) | undefined> {
  if (process.env.TEST_DATABASE_URL) return undefined;
  const binaries = findPostgres();
  if (!binaries) {
    const missing = 'Found no PostgreSQL: install it or set TEST_DATABASE_URL.';
    if (process.env.CI) throw new Error(missing);
    console.warn(`${missing} The server's tests run on SQLite only.`);
    return undefined;
  }
  const cluster = await startCluster(binaries);
  process.env.TEST_DATABASE_URL = cluster.url;
  return cluster.remove;
}
