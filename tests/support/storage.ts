import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

export type DatabaseKind = 'sqlite' | 'postgres';

/** For `describe.each`. */
export const databases: DatabaseKind[] = process.env.TEST_DATABASE_URL ? ['sqlite', 'postgres'] : ['sqlite'];

export interface Storage {
  /** The settings that point a server or a command at it. */
  env: { DATA_DIR: string; DATABASE_URL?: string };
  remove: () => Promise<void>;
}

async function administer(statement: string): Promise<void> {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty data folder, and for PostgreSQL an empty database. */
export async function createStorage(kind: DatabaseKind): Promise<Storage> {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'devotional-'));
  const removeFolder = async () => rmSync(DATA_DIR, { recursive: true, force: true });
  if (kind === 'sqlite') return { env: { DATA_DIR }, remove: removeFolder };

  const name = `devotional_test_${randomBytes(6).toString('hex')}`;
  await administer(`create database ${name}`);
  const url = new URL(process.env.TEST_DATABASE_URL!);
  url.pathname = name;
  return {
    env: { DATA_DIR, DATABASE_URL: url.href },
    remove: () => administer(`drop database ${name} with (force)`).then(removeFolder),
  };
}
