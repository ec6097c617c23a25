import { TABLE_NAMES, TABLES } from '@devotional/domain';
import { inTransaction, type Sql } from './sql';

// Append only: a device at version N runs the scripts from N onwards.
const MIGRATIONS = [
  `CREATE TABLE record (
     table_name TEXT NOT NULL,
     id TEXT NOT NULL,
     body TEXT NOT NULL,
     deleted INTEGER NOT NULL,
     written_here INTEGER NOT NULL,
     PRIMARY KEY (table_name, id)
   );
   CREATE TABLE outbox (
     revision INTEGER PRIMARY KEY AUTOINCREMENT,
     table_name TEXT NOT NULL,
     id TEXT NOT NULL,
     error TEXT,
     message TEXT,
     UNIQUE (table_name, id)
   );
   CREATE TABLE earlier_version (
     table_name TEXT NOT NULL,
     id TEXT NOT NULL,
     body TEXT NOT NULL,
     PRIMARY KEY (table_name, id, body)
   );
   CREATE TABLE value (key TEXT PRIMARY KEY, body TEXT NOT NULL);
   CREATE TABLE day (date TEXT PRIMARY KEY, body TEXT NOT NULL);`,
];

/** A record's field in SQL. Queries must spell it as the indexes do, or SQLite won't use them. */
export function field(name: string): string {
  return `json_extract(body, '$.${name}')`;
}

// Indexes follow the declarations, so rows kept for a table that an older app didn't know are found too.
function declaredIndexes(): string {
  return TABLE_NAMES.flatMap((table) => {
    const { orderBy, groupBy } = TABLES[table];
    const order = orderBy ? [orderBy] : [];
    return [order, groupBy ? [groupBy, ...order] : []]
      .filter((fields) => fields.length > 0)
      .map(
        (fields) =>
          `CREATE INDEX IF NOT EXISTS ${[table, ...fields].join('_')}
           ON record (table_name, ${fields.map(field).join(', ')}, id) WHERE table_name = '${table}' AND deleted = 0;`,
      );
  }).join('\n');
}

export async function migrate(sql: Sql): Promise<void> {
  const [stored] = await sql.all<{ user_version: number }>('PRAGMA user_version', []);
  const version = stored?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new Error(
      'A newer version of the app saved this data. Update the app to open it; nothing has been lost.',
    );
  }
  if (version < MIGRATIONS.length) {
    const script = `${MIGRATIONS.slice(version).join('\n')} PRAGMA user_version = ${MIGRATIONS.length};`;
    await inTransaction(sql, () => sql.exec(script + declaredIndexes()));
  }
  await sql.exec(`PRAGMA synchronous = FULL; PRAGMA secure_delete = ON; ${declaredIndexes()}`);
}
