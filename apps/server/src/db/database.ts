import { join } from 'node:path';
import { Kysely } from 'kysely';
import type { Database, Tables } from './schema';
import { sqliteDialect } from './sqlite';

export type Location =
  | { DATA_DIR: string; DATABASE_URL?: string; DATABASE_POOL_SIZE?: number }
  /** A SQLite file of its own, such as a backup. */
  | { file: string };

export function sqliteFileIn(dataDir: string): string {
  return join(dataDir, 'server.sqlite');
}

/** `failFast` suits serving. Without it, a statement may take as long as a migration or a restore needs. */
export async function openDatabase(location: Location, { failFast = false } = {}): Promise<Database> {
  if ('file' in location) return new Kysely<Tables>({ dialect: sqliteDialect(location.file) });
  if (!location.DATABASE_URL) return openDatabase({ file: sqliteFileIn(location.DATA_DIR) });
  const { postgresDialect } = await import('./postgres');
  return new Kysely<Tables>({
    dialect: postgresDialect(location.DATABASE_URL, location.DATABASE_POOL_SIZE, failFast),
  });
}

export async function withDatabase<Result>(
  location: Location,
  work: (db: Database) => Promise<Result>,
): Promise<Result> {
  const db = await openDatabase(location);
  try {
    return await work(db);
  } finally {
    await db.destroy();
  }
}
