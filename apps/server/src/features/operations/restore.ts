import { chmodSync, copyFileSync, existsSync, statSync } from 'node:fs';
import { sql } from 'kysely';
import { newSyncEpoch } from '../../db/accounts';
import { sqliteFileIn, withDatabase } from '../../db/database';
import { isDamage } from '../../db/faults';
import { appliedMigrations, migrate, type Migrations } from '../../db/migrate';
import type { Database } from '../../db/schema';
import { OperatorError } from '../../operator-error';
import type { Settings } from '../../settings';
import { backUp } from './backup';
import { newBackupFile, removeSqlite, sqliteFiles } from './backup-folder';
import { carryOver } from './carry-over';
import { copyTables, hasAccounts, lockTables } from './copy';

const NOT_CARRIED =
  'Deletions and password changes made since the backup were not carried over, because the database that ' +
  'it replaces was missing, empty or unreadable. Repeat any that you know of.';

/** Whether the work got through without meeting a damaged file. */
async function survives(work: Promise<boolean | void>): Promise<boolean> {
  try {
    return (await work) !== false;
  } catch (error) {
    if (isDamage(error)) return false;
    throw error;
  }
}

async function isIntact(db: Database): Promise<boolean> {
  const { rows } = await sql<{ integrity_check: string }>`pragma integrity_check(1)`.execute(db);
  return rows[0]?.integrity_check === 'ok';
}

/** Works on a copy, which it checks and brings up to this version's schema. */
async function stage(file: string, staged: string, migrations: Migrations): Promise<void> {
  if (!statSync(file, { throwIfNoEntry: false })?.isFile())
    throw new OperatorError(`There is no file at ${file}.`);
  copySqlite(file, staged);
  if (!(await survives(withDatabase({ file: staged }, isIntact)))) {
    throw new OperatorError(`${file} is damaged or is not a backup. Nothing was changed.`);
  }
  await withDatabase({ file: staged }, (db) => appliedMigrations(db, migrations));
  await migrate({ file: staged }, migrations);
}

function copySqlite(from: string, to: string): void {
  for (const part of sqliteFiles(from)) {
    const copy = to + part.slice(from.length);
    copyFileSync(part, copy);
    chmodSync(copy, 0o600);
  }
}

/** Takes what it can from a damaged SQLite database and moves it away. Returns whether that was enough. */
async function setAsideIfDamaged(settings: Settings, backup: Database, notes: string[]): Promise<boolean> {
  const file = sqliteFileIn(settings.DATA_DIR);
  if (settings.DATABASE_URL || !existsSync(file) || (await survives(withDatabase({ file }, isIntact))))
    return false;
  const carried = await survives(withDatabase({ file }, (damaged) => carryOver(damaged, backup)));
  const kept = newBackupFile(settings.BACKUP_DIR, Date.now(), 'damaged');
  copySqlite(file, kept);
  removeSqlite(file);
  notes.push(`The database was damaged, and was moved to ${kept}. Restart the server if it is running.`);
  return carried;
}

/** Devices then sign in again, and send back all that they hold. */
async function endSessions(backup: Database): Promise<void> {
  await backup.updateTable('account').set({ sync_epoch: newSyncEpoch() }).execute();
  await backup.deleteFrom('session').execute();
  await backup.deleteFrom('password_reset').execute();
}

/** Replaces the database's contents in one transaction, so servers may be running. Returns what to report. */
export async function restore(
  settings: Settings,
  file: string,
  migrations: Migrations,
  { keepCurrent }: { keepCurrent: boolean },
): Promise<string[]> {
  const notes: string[] = [];
  const staged = newBackupFile(settings.BACKUP_DIR, Date.now(), 'restoring');

  async function replace(backup: Database, current: Database, carriedAlready: boolean): Promise<void> {
    const inUse = await hasAccounts(current);
    if (inUse && keepCurrent) {
      const kept = newBackupFile(settings.BACKUP_DIR, Date.now());
      await backUp(current, kept, migrations);
      notes.push(`What it replaced is in ${kept}.`);
    }
    const hasPurges = await current.selectFrom('purged').select('id_hash').limit(1).executeTakeFirst();
    await current.transaction().execute(async (transaction) => {
      await lockTables(transaction);
      await carryOver(transaction, backup);
      await endSessions(backup);
      await copyTables(backup, transaction);
    });
    notes.push(
      carriedAlready || inUse || hasPurges
        ? 'Later deletions and password changes were carried over.'
        : NOT_CARRIED,
    );
  }

  try {
    await stage(file, staged, migrations);
    await withDatabase({ file: staged }, async (backup) => {
      const carried = await setAsideIfDamaged(settings, backup, notes);
      await migrate(settings, migrations);
      await withDatabase(settings, (current) => replace(backup, current, carried));
    });
  } finally {
    removeSqlite(staged);
  }
  return notes;
}
