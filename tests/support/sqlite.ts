import type { Sql } from '@devotional/client';
import Database from 'better-sqlite3';

/** Real SQLite behind the client's interface. */
export function openSqlite(file = ':memory:'): Sql & { close(): void } {
  const database = new Database(file);
  return {
    exec: async (script) => void database.exec(script),
    run: async (statement, values) => void database.prepare(statement).run(values),
    all: async <Row>(statement: string, values: unknown[]) =>
      database.prepare(statement).all(values) as Row[],
    close: () => void database.close(),
  };
}
