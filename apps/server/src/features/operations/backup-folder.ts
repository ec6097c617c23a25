import { existsSync, mkdirSync, readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { DAY_MS } from '@devotional/domain';

/** With the 7 days before a purge, this keeps the promise of deletion within 30. */
export const BACKUP_DAYS = 21;

const NAME = /^backup-(\d{4}-\d\d-\d\dT\d\d)(\d\d)\d{5}Z\./;

export function newBackupFile(folder: string, now: number, ending = 'sqlite'): string {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  return join(folder, `backup-${new Date(now).toISOString().replace(/[:.]/g, '')}.${ending}`);
}

/** Goes by the time in a file's name, which copying does not change. Other files are left alone. */
export function removeOldBackups(folder: string, now: number): void {
  for (const name of existsSync(folder) ? readdirSync(folder) : []) {
    const [, hour, minute] = NAME.exec(name) ?? [];
    if (Date.parse(`${hour}:${minute}Z`) <= now - BACKUP_DAYS * DAY_MS)
      rmSync(join(folder, name), { force: true });
  }
}

/** SQLite keeps two more files beside a database. */
export function sqliteFiles(file: string): string[] {
  return [file, `${file}-wal`, `${file}-shm`].filter((part) => existsSync(part));
}

export function removeSqlite(file: string): void {
  for (const part of sqliteFiles(file)) rmSync(part);
}
