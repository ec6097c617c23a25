import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import type { Cli } from '../../context';
import { sqliteFileIn, withDatabase } from '../../db/database';
import { OperatorError } from '../../operator-error';
import { readSettings, type Settings } from '../../settings';
import { backUp } from './backup';
import { BACKUP_DAYS, newBackupFile, removeOldBackups } from './backup-folder';
import { moveToPostgres } from './move';
import { restore } from './restore';

function requireSqliteFile({ DATA_DIR }: Settings): string {
  const file = sqliteFileIn(DATA_DIR);
  if (!existsSync(file)) throw new OperatorError(`There is no database at ${file}. Check DATA_DIR.`);
  return file;
}

export function operationCommands({ program, env, migrations, print, withContext }: Cli): void {
  program
    .command('backup [file]')
    .description('copy the database to a file, by default in BACKUP_DIR; safe while serving')
    .action(async (chosen: string | undefined) => {
      const settings = readSettings(env);
      if (!settings.DATABASE_URL) requireSqliteFile(settings);
      const file = chosen ? resolve(chosen) : newBackupFile(settings.BACKUP_DIR, Date.now());
      const rows = await withDatabase(settings, (db) => backUp(db, file, migrations));
      removeOldBackups(settings.BACKUP_DIR, Date.now());
      print(`Backed up ${rows} rows to ${file}`);
      if (chosen) print(`Delete it within ${BACKUP_DAYS} days: only backups that this command names expire.`);
    });

  program
    .command('restore <file>')
    .description("replace the database's contents with a backup's; safe while serving")
    .option('--no-keep-current', 'do not first back up what is replaced')
    .action(async (file: string, options: { keepCurrent: boolean }) => {
      const notes = await restore(readSettings(env), resolve(file), migrations, options);
      // Opening the installation loads this version's library, which may be newer than the backup's.
      await withContext(async () => {
        print(
          [`Restored ${file}. Members sign in again, and their devices send back the rest.`, ...notes].join(
            '\n',
          ),
        );
      });
    });

  program
    .command('move-to-postgres')
    .description('move the SQLite database in DATA_DIR into the empty database at DATABASE_URL')
    .action(async () => {
      const settings = readSettings(env);
      if (!settings.DATABASE_URL)
        throw new OperatorError('Set DATABASE_URL to the PostgreSQL database to fill.');
      const { rows, backup } = await moveToPostgres(settings, requireSqliteFile(settings), migrations);
      print(`Moved ${rows} rows. Serve with DATABASE_URL from now on. The SQLite database is now ${backup}`);
    });
}
