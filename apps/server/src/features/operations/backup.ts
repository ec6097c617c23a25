import { existsSync, renameSync } from 'node:fs';
import { sql } from 'kysely';
import { withDatabase } from '../../db/database';
import { appliedMigrations, migrate, type Migrations } from '../../db/migrate';
import type { Database } from '../../db/schema';
import { OperatorError } from '../../operator-error';
import { removeSqlite } from './backup-folder';
import { copyTables } from './copy';

async function writeCopy(snapshot: Database, file: string, migrations: Migrations): Promise<number> {
  // The copy has the source's own schema, so that a backup before an upgrade changes nothing.
  await migrate({ file }, await appliedMigrations(snapshot, migrations));
  return withDatabase({ file }, async (copy) => {
    const rows = await copy.transaction().execute((transaction) => copyTables(snapshot, transaction));
    // One file, with nothing beside it.
    await sql`pragma journal_mode = delete`.execute(copy);
    return rows;
  });
}

/** Copies one moment of either kind of database to a SQLite file, while servers go on writing. */
export async function backUp(db: Database, file: string, migrations: Migrations): Promise<number> {
  if (existsSync(file)) throw new OperatorError(`${file} exists already. Choose another name.`);
  const partial = `${file}.partial`;
  removeSqlite(partial);
  try {
    const rows = await db
      .transaction()
      .setAccessMode('read only')
      .setIsolationLevel('repeatable read')
      .execute((snapshot) => writeCopy(snapshot, partial, migrations));
    renameSync(partial, file);
    return rows;
  } finally {
    removeSqlite(partial);
  }
}
