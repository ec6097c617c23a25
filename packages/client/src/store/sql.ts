export type SqlValue = string | number | null;

/** One SQLite connection: expo-sqlite in the app, better-sqlite3 in tests. */
export interface Sql {
  exec(script: string): Promise<void>;
  run(statement: string, values: SqlValue[]): Promise<void>;
  all<Row>(statement: string, values: SqlValue[]): Promise<Row[]>;
}

export async function inTransaction<Result>(sql: Sql, work: () => Promise<Result>): Promise<Result> {
  await sql.exec('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await sql.exec('COMMIT');
    return result;
  } catch (error) {
    // SQLite has already rolled back after some failures, such as a full disk; the first error is the one to tell.
    await sql.exec('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
