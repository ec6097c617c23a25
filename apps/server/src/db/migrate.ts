import { Migrator, type Migration } from 'kysely';
import { OperatorError } from '../operator-error';
import { withDatabase, type Location } from './database';

export type Migrations = Record<string, Migration>;

/** Brings a database up to date, in one transaction. Servers that start together take turns. */
export async function migrate(location: Location, migrations: Migrations): Promise<void> {
  const { error } = await withDatabase(location, (db) =>
    new Migrator({
      db,
      provider: { getMigrations: async () => migrations },
      allowUnorderedMigrations: true,
    }).migrateToLatest(),
  );
  if (error instanceof Error && error.message.includes('previously executed migration')) {
    throw new OperatorError('A newer version of the server wrote this database. Upgrade the server first.');
  }
  if (error) throw error;
}
