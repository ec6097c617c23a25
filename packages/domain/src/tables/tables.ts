import type { z } from 'zod';
import { bibleTables } from './bible';
import { chatTables } from './chat';
import type { TableDeclaration } from './declaration';
import { lessonTables } from './lessons';
import { planTables } from './plans';
import { practiceTables } from './practice';
import { prayerTables } from './prayer';

const declared = {
  ...practiceTables,
  ...prayerTables,
  ...lessonTables,
  ...bibleTables,
  ...planTables,
  ...chatTables,
};

export type TableName = keyof typeof declared;
export type RecordOf<Table extends TableName> = z.infer<(typeof declared)[Table]['schema']>;

/** A record or a deletion of any table, known to this version or not. */
export interface SyncRecord {
  id: string;
  [field: string]: unknown;
}

export interface Change {
  table: string;
  record: SyncRecord;
}

export const TABLES: Record<TableName, TableDeclaration> = declared;
export const TABLE_NAMES = Object.keys(TABLES) as TableName[];

export function declarationOf(table: string): TableDeclaration | undefined {
  return TABLE_NAMES.includes(table as TableName) ? TABLES[table as TableName] : undefined;
}

/** The tables whose rows go when a record of this one is deleted. */
export function childTablesOf(table: string): TableName[] {
  return TABLE_NAMES.filter((name) => TABLES[name].parent === table);
}

export function isDeletion(record: SyncRecord): boolean {
  return record.deleted === true;
}
