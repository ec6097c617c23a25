import { CompiledQuery, createQueryId, sql, type KyselyPlugin } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { prayer } from '../../../../tests/support/api';
import { startServer, type TestServer } from '../../../../tests/support/server';
import { readLastChildren, readRecord, readTable, writeRecords } from './records';

let server: TestServer;
beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.stop());

test("no statement on records searches the whole of a member's history", async () => {
  const { userId } = await server.signUp();
  const statements: CompiledQuery[] = [];
  const listener: KyselyPlugin = {
    transformQuery({ node }) {
      statements.push(server.db.getExecutor().compileQuery(node, createQueryId()));
      return node;
    },
    transformResult: async ({ result }) => result,
  };
  const db = server.db.withPlugin(listener);
  const deletion = {
    table: 'conversation',
    record: { id: 'c', deleted: true, updatedAt: '2026-01-01T00:00:00Z' },
  };
  for (const count of [0, 4, 499]) {
    const prayers = Array.from({ length: count }, (_, index) => prayer(`p${index}`));
    await db
      .transaction()
      .execute((transaction) => writeRecords(transaction, userId, [deletion, ...prayers]));
  }
  await readRecord(db, userId, 'profile', 'profile');
  await readLastChildren(db, userId, 'message', 'c', 20);
  await readTable(db, userId, 'activity').next();

  const steps: string[] = [];
  for (const statement of statements) {
    const explain = CompiledQuery.raw(`explain query plan ${statement.sql}`, [...statement.parameters]);
    const { rows } = await server.db.executeQuery<{ detail: string }>(explain);
    steps.push(...rows.map(({ detail }) => detail).filter((detail) => detail.includes(' record')));
  }
  expect(steps).toHaveLength(7);
  expect(steps.filter((step) => !/table_name=\? AND (parent_)?id[=>]/.test(step))).toEqual([]);
});

test('when SQLite has rolled back by itself, as on a full disk, the cause is what is reported', async () => {
  const cause = new Error('database or disk is full');
  const failing = server.db.transaction().execute(async (transaction) => {
    await sql`rollback`.execute(transaction);
    throw cause;
  });
  await expect(failing).rejects.toBe(cause);
});
