import { DEFAULT_MIGRATION_TABLE, Migrator, type Migration } from 'kysely';
import { OperatorError } from '../operator-error';
import { withDatabase, type Location } from './database';
import type { Database } from './schema';
import { untyped } from './walk';

export type Migrations = Record<string, Migration>;

function tooNew(): OperatorError {
  return new OperatorError('A newer version of the server wrote this database. Upgrade the server first.');
}

/** Brings a database up to date, in one transaction. Servers that start together take turns. */
export async function migrate(location: Location, migrations: Migrations): Promise<void> {
  const { error } = await withDatabase(location, (db) =>
    new Migrator({
      db,
      provider: { getMigrations: async () => migrations },
      allowUnorderedMigrations: true,
    }).migrateToLatest(),
  );
  if (error instanceof Error && error.message.includes('previously executed migration')) throw tooNew();
  if (error) throw error;
}

/** Those of the migrations that have run on a database. It must be one of this server's. */
export async function appliedMigrations(db: Database, migrations: Migrations): Promise<Migrations> {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  const rows = tables.some(({ name }) => name === DEFAULT_MIGRATION_TABLE)
    ? await untyped(db).selectFrom(DEFAULT_MIGRATION_TABLE).select('name').execute()
    : [];
  const names = rows.map(({ name }) => String(name));
  const applied = Object.entries(migrations).filter(([name]) => names.includes(name));
  if (applied.length === 0) throw new OperatorError("That database holds none of this server's data.");
  if (applied.length < names.length) throw tooNew();
  return Object.fromEntries(applied);
}
