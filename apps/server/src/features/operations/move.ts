import { sql } from 'kysely';
import { withDatabase } from '../../db/database';
import { migrate, type Migrations } from '../../db/migrate';
import type { Database } from '../../db/schema';
import { OperatorError } from '../../operator-error';
import type { Settings } from '../../settings';
import { backUp } from './backup';
import { newBackupFile, removeSqlite } from './backup-folder';
import { copyTables, hasAccounts, lockTables } from './copy';

/** A server still on the file would take writes that never reach PostgreSQL. */
async function holdAlone(source: Database): Promise<void> {
  await sql`pragma busy_timeout = 0`.execute(source);
  await sql`pragma locking_mode = exclusive`.execute(source);
  await source
    .transaction()
    .execute(hasAccounts)
    .catch((error: NodeJS.ErrnoException) => {
      throw error.code === 'SQLITE_BUSY'
        ? new OperatorError('A server is using the SQLite database. Stop it first.')
        : error;
    });
}

/** Sessions and sync cursors move too, so members notice nothing. The file ends as a backup, which expires. */
export async function moveToPostgres(
  settings: Settings,
  file: string,
  migrations: Migrations,
): Promise<{ rows: number; backup: string }> {
  await migrate({ file }, migrations);
  await migrate(settings, migrations);
  const moved = await withDatabase({ file }, async (source) => {
    await holdAlone(source);
    return withDatabase(settings, (target) =>
      target.transaction().execute(async (transaction) => {
        await lockTables(transaction);
        if (await hasAccounts(transaction)) {
          throw new OperatorError('That PostgreSQL database has accounts already. Use an empty one.');
        }
        const backup = newBackupFile(settings.BACKUP_DIR, Date.now());
        await backUp(source, backup, migrations);
        return { rows: await copyTables(source, transaction), backup };
      }),
    );
  });
  removeSqlite(file);
  return moved;
}
