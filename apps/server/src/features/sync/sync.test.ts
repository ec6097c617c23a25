import type { Change } from '@devotional/domain';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { prayer } from '../../../../../tests/support/api';
import { databases, startServer, type TestServer } from '../../../../../tests/support/server';
import { readLastChildren, writeRecords } from '../../db/records';
import { createSharedCommit } from '../../db/shared-commit';

const LATER = '2026-03-02T08:00:00.000Z';
const deletion = (table: string, id: string): Change => ({
  table,
  record: { id, deleted: true, updatedAt: LATER },
});
const prayers = (count: number, prefix: string, fields = {}) =>
  Array.from({ length: count }, (_, index) => prayer(`${prefix}${index}`, fields));

describe.each(databases)('sync on %s', (database) => {
  let server: TestServer;
  beforeAll(async () => {
    server = await startServer({ database, now: () => Date.parse('2027-05-01T00:00:00Z') });
  });
  afterAll(() => server.stop());

  test('any text comes back as it was written, with fields that the server does not know', async () => {
    const member = await server.signUp();
    const written = prayer('a', {
      body: '=1 <script> صلاة 🙏 \u0000\u0007 \ud800 \\u0000 "\'',
      mood: ['calm'],
    });
    expect((await member.push(written)).body).toEqual({ rejected: [] });
    expect((await member.pullAll()).changes).toEqual([written]);
  });

  test('the latest version wins in any order, and a repeat brings nothing new', async () => {
    const member = await server.signUp();
    const [older, newer] = [prayer('a'), prayer('a', { body: 'Edited.', updatedAt: LATER })];
    await member.push(older, newer, older);
    const { changes, cursor } = await member.pullAll();
    expect(changes).toEqual([newer]);
    await member.push(older, newer);
    expect(await member.pullAll(cursor)).toMatchObject({ changes: [], reset: false });
  });

  test('a deletion keeps no text, and an old copy does not undo it', async () => {
    const member = await server.signUp();
    await member.push(prayer('a'));
    await member.push(prayer('a', { deleted: true, updatedAt: LATER }));
    await member.push(prayer('a'));
    expect((await member.pullAll()).changes).toEqual([deletion('prayer', 'a')]);
  });

  test('a bad record is rejected alone', async () => {
    const member = await server.signUp();
    const future = {
      id: 'prayer:2027-05-02',
      type: 'prayer',
      localDate: '2027-05-02',
      timeZone: 'UTC',
      refId: '',
    };
    const { body } = await member.push(
      prayer('blank', { title: ' ' }),
      prayer('good'),
      { table: 'account', record: { id: 'x' } },
      { table: 'message', record: { id: 'y' } },
      { table: 'prayer', record: null as never },
      { table: 'activity', record: { ...future, createdAt: LATER } },
    );
    expect(body.rejected).toMatchObject([
      { id: 'blank', error: 'invalid_record' },
      { id: 'x', error: 'unknown_table' },
      { id: 'y', error: 'read_only' },
      { id: null, error: 'invalid_record' },
      { error: 'future_date' },
    ]);
    expect((await member.pullAll()).changes).toEqual([prayer('good')]);
  });

  test("a member neither reads nor writes another's records", async () => {
    const [owner, other] = [await server.signUp(), await server.signUp()];
    await owner.push(prayer('a'));
    const { cursor } = await owner.pullAll();
    expect((await other.pullAll(cursor.replace(/\d+$/, '0'))).changes).toEqual([]);
    await other.push(prayer('a', { userId: owner.userId, updatedAt: LATER }));
    expect((await owner.pullAll()).changes).toEqual([prayer('a')]);
  });

  test('pages are bounded in rows and in bytes, and miss nothing', async () => {
    const member = await server.signUp();
    const long = prayers(300, 'long', { body: '語'.repeat(4000) });
    const batches = [...'abcde'].map((prefix) => prayers(500, prefix));
    for (const batch of [...batches, long]) expect((await member.push(...batch)).status).toBe(200);
    const first = await member.call('GET', '/sync/pull');
    expect([first.body.changes.length, first.body.more]).toEqual([2000, true]);
    const second = await member.call('GET', `/sync/pull?since=${first.body.cursor}`);
    expect(Buffer.byteLength(JSON.stringify(second.body))).toBeLessThan(2_100_000);
    expect((await member.pullAll()).changes).toEqual([...batches.flat(), ...long]);
  });

  test('pulls among simultaneous pushes skip nothing', async () => {
    const member = await server.signUp();
    let pushing = true;
    const pushes = Promise.all(prayers(60, 'p').map((change) => member.push(change))).finally(
      () => (pushing = false),
    );
    const seen: Change[] = [];
    for (let cursor = '', last = false; !last;) {
      last = !pushing;
      const page = await member.pullAll(cursor);
      seen.push(...page.changes);
      cursor = page.cursor;
    }
    await pushes;
    expect(new Set(seen.map(({ record }) => record.id)).size).toBe(60);
  });

  test('a cursor of another epoch, or from the future, starts again', async () => {
    const member = await server.signUp();
    await member.push(prayer('a'));
    const { cursor } = await member.pullAll();
    for (const since of [`0${cursor}`, `${cursor}0`]) {
      expect(await member.pullAll(since)).toMatchObject({ reset: true, changes: [prayer('a')], cursor });
    }
    expect((await member.call('GET', '/sync/pull?since=yesterday')).status).toBe(400);
  });

  test('deleting a conversation takes its messages, and later ones are dropped', async () => {
    const member = await server.signUp();
    const message = (id: string, conversationId: string): Change => ({
      table: 'message',
      record: { id, conversationId, role: 'user', text: id, status: 'sent', createdAt: LATER },
    });
    const write = (...changes: Change[]) =>
      server.db.transaction().execute((transaction) => writeRecords(transaction, member.userId, changes));
    await write(message('c', 'gone'), message('b', 'gone'), message('a', 'gone'), message('kept', 'other'));
    const lastTwo = await readLastChildren(server.db, member.userId, 'message', 'gone', 2);
    expect(lastTwo.map(({ id }) => id)).toEqual(['b', 'a']);
    await member.push(deletion('conversation', 'gone'));
    await write(message('late', 'gone'));
    expect((await member.pullAll()).changes).toEqual([
      message('kept', 'other'),
      deletion('conversation', 'gone'),
    ]);
  });

  test('work that fails in a shared commit is undone alone', async () => {
    const member = await server.signUp();
    const commit = createSharedCommit(server.db);
    const outcomes = await Promise.allSettled(
      ['a', 'fails', 'b'].map((id) =>
        commit(async (transaction) => {
          await writeRecords(transaction, member.userId, [prayer(id)]);
          if (id === 'fails') throw new Error(id);
        }),
      ),
    );
    expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
    expect((await member.pullAll()).changes.map(({ record }) => record.id).sort()).toEqual(['a', 'b']);
  });
});
