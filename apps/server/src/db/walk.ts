import { sql, type Kysely, type TableMetadata } from 'kysely';
import type { Database } from './schema';
import { isSqlite } from './sqlite';

const BATCH_ROWS = 250;

export type Row = Record<string, unknown>;

/** For work on tables that are known only by looking. */
export function untyped(db: Database): Kysely<Record<string, Row>> {
  return db as unknown as Kysely<Record<string, Row>>;
}

/** Every table of the server's, whichever feature made it. */
export async function listTables(db: Database): Promise<TableMetadata[]> {
  const tables = (await db.introspection.getTables()).filter(({ isView }) => !isView);
  if (isSqlite(db)) return tables;
  const { rows } = await sql<{ name: string }>`select current_schema() as name`.execute(db);
  return tables.filter(({ schema }) => schema === rows[0]?.name);
}

/** A whole table, a batch at a time. On PostgreSQL it needs a transaction. */
export async function* readBatches(db: Database, table: string): AsyncGenerator<Row[]> {
  if (isSqlite(db)) {
    const batch: Row[] = [];
    for await (const row of untyped(db).selectFrom(table).selectAll().stream()) {
      if (batch.push(row) === BATCH_ROWS) yield batch.splice(0);
    }
    if (batch.length > 0) yield batch;
    return;
  }
  await sql`declare walk no scroll cursor for select * from ${sql.table(table)}`.execute(db);
  for (;;) {
    const { rows } = await sql<Row>`fetch ${sql.lit(BATCH_ROWS)} from walk`.execute(db);
    if (rows.length === 0) break;
    yield rows;
  }
  await sql`close walk`.execute(db);
}
