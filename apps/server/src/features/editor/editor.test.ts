import { randomUUID } from 'node:crypto';
import type { LearningPath } from '@devotional/domain';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { runCommand } from '../../../../../tests/support/command';
import { entry } from '../../../../../tests/support/history';
import { databases, startServer, type TestServer } from '../../../../../tests/support/server';
import { purgeAccounts } from '../../db/accounts';
import type { Version } from './contract';
import { newEditor, type Editor } from './testing/editors';

const OURS = {
  title: 'Our harvest',
  passage: 'ps 65.9-13',
  body: 'As Lewis says, "joy is serious".\u0000',
  question: 'Why?',
};

describe.each(databases)('the back office on %s', (database) => {
  let server: TestServer;
  let editor: Editor;
  beforeAll(async () => {
    server = await startServer({ database });
    editor = await newEditor(server);
  });
  afterAll(() => server.stop());

  const served = async (date: string) =>
    (await server.call('GET', `/content/days?from=${date}&to=${date}`)).body.days[0].devotional;
  const paths = async (): Promise<LearningPath[]> => (await server.call('GET', '/content/paths')).body.paths;
  const status = async () => (await server.call('GET', '/content/status')).body;
  const history = async (piece: string): Promise<Version[]> =>
    (await editor.open(`${piece}/history`)).versions;

  test('every route refuses a stranger, a member, and an editor whose role was revoked', async () => {
    const [member, former] = [await server.signUp(), await newEditor(server)];
    expect((await former.call('GET', '/editor/api/overview')).status).toBe(200);
    await runCommand(server.env, 'editor', 'revoke', former.email.toUpperCase());
    expect(await runCommand(server.env, 'editor', 'list')).toBe(editor.email);

    const routes = Object.entries<object>((await server.call('GET', '/openapi.json')).body.paths)
      .filter(([path]) => path.startsWith('/editor'))
      .flatMap(([path, methods]) =>
        Object.keys(methods).map((method) => [method.toUpperCase(), path] as const),
      );
    expect(routes.length).toBeGreaterThanOrEqual(13);
    for (const [method, path] of routes) {
      const statuses = [server, member, former].map(async ({ call }) => (await call(method, path)).status);
      expect(await Promise.all(statuses), `${method} ${path}`).toEqual([401, 403, 403]);
    }
  });

  test('a draft is unseen, publishing serves it despite advice, and unpublishing brings the yearly one back', async () => {
    const piece = 'devotional/date:2031-01-10';
    const [yearly, { version }] = [await served('2031-01-10'), await status()];
    await editor.act(piece, 'draft', OURS);
    expect([await served('2031-01-10'), (await status()).version]).toEqual([yearly, version]);

    const { findings } = (await editor.call('POST', `/editor/api/pieces/${piece}/check`, { fields: OURS }))
      .body;
    expect(findings).toContainEqual({
      path: ['body'],
      blocking: false,
      message: expect.stringContaining('joy is serious'),
    });
    expect((await editor.act(piece, 'publish')).body).toMatchObject({ published: true, hasDraft: false });
    const ours = await served('2031-01-10');
    expect(ours).toMatchObject({ title: OURS.title, body: OURS.body, passageRef: 'Psalm 65:9-13' });
    expect(ours.id).not.toBe(yearly.id);
    expect((await served('2032-01-10')).title).toBe(yearly.title);

    await editor.act(piece, 'unpublish');
    expect(await served('2031-01-10')).toEqual(yearly);
    await editor.act(piece, 'publish');
    expect(await served('2031-01-10')).toEqual(ours);
  });

  test("a mended devotional keeps the id that members' notes hang on, and no day is left empty", async () => {
    const piece = 'devotional/day:01-11';
    const before = await served('2031-01-11');
    await editor.act(piece, 'publish', { title: 'Retitled' });
    await editor.act('devotional/date:2031-01-11', 'publish', { passage: 'John 1:1-5' });
    expect(await served('2031-01-11')).toMatchObject({
      id: before.id,
      title: 'Retitled',
      passageRef: 'John 1:1-5',
    });
    expect((await served('2032-01-11')).title).toBe('Retitled');
    await editor.act(piece, 'unpublish');
    expect((await served('2032-01-11')).title).toBe(before.title);
    expect((await editor.act(piece, 'unpublish')).status).toBe(422);
  });

  test.each([
    ['devotional/date:2031-01-12', { title: ' ' }, 'title: This is required.'],
    ['devotional/date:2031-01-12', { passage: 'jn 3:37' }, 'John 3 ends at verse 36'],
    [
      'devotional/date:2031-01-12',
      { further: 'John 3:16; Romans 5:8' },
      'further: Give one unbroken passage',
    ],
    [
      'lesson/any.new',
      { title: 'A', sections: [{ type: 'verse', content: 'Hezekiah 3:1' }] },
      '“Hezekiah” is not one of',
    ],
    [
      'lesson/any.new',
      { title: 'A', sections: [{ type: 'quiz', content: 'Q', choices: ['a', 'b'], answerIndex: 2 }] },
      'not one of the choices',
    ],
    ['lesson/any.new', { title: 'A', sections: [{ type: 'text', content: 'B' }] }, 'path does not exist'],
  ])('%s is not published with %j', async (piece, fields, cause) => {
    expect((await editor.act(piece, 'publish', fields)).body.message).toContain(cause);
    expect((await editor.open(piece)).published).toBe(false);
  });

  test('of two editors who begin from one revision, one is refused; history outlives an account', async () => {
    const other = await newEditor(server);
    const piece = 'devotional/day:01-13';
    const { revision, fields } = await editor.open(piece);
    const answers = await Promise.all(
      [editor, other].map(({ call, email }, index) =>
        call('POST', `/editor/api/pieces/${piece}`, {
          action: index ? 'draft' : 'publish',
          revision,
          fields: { ...fields, title: email },
        }),
      ),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);

    await other.act(piece, 'publish', { title: 'By a leaver' });
    await purgeAccounts(server.db, [other.userId]);
    await server.restart();
    expect((await served('2031-01-13')).title).toBe('By a leaver');
    expect(await history(piece)).toMatchObject([
      { action: 'publish', author: 'a former editor', fields: { title: 'By a leaver' } },
      { revision: 1 },
      { action: 'library', fields },
    ]);
  });

  test('lessons are added, arranged and withdrawn, and a member keeps the XP', async () => {
    const ours = async () => (await paths()).find(({ id }) => id === 'ours')?.lessons;
    await editor.act('path/ours', 'publish', { title: 'Ours', description: 'Two steps.' });
    expect(await ours()).toBeUndefined();
    const sections = [{ type: 'verse', content: '1jn 1.9' }];
    await editor.act('lesson/ours.z', 'publish', { title: 'Z', isIntro: true, sections });
    await editor.act('lesson/ours.a', 'publish', { title: 'A', sections });
    expect(await ours()).toMatchObject([
      { id: 'ours.z', sections: [{ content: '1 John 1:9' }] },
      { id: 'ours.a', sections: null },
    ]);
    await editor.act('path/ours', 'publish', { lessonOrder: ['ours.a'] });
    expect(await ours()).toMatchObject([
      { id: 'ours.a', order: 1 },
      { id: 'ours.z', order: 2 },
    ]);

    const member = await server.signUp();
    await member.push(entry('lesson', '2026-01-01', 'UTC', 'ours.z'));
    await editor.act('lesson/ours.z', 'unpublish');
    expect(await ours()).toMatchObject([{ id: 'ours.a' }]);
    expect((await member.call('GET', '/account')).body.xpTotal).toBe(20);
  });

  test('a piece of each kind can be reviewed, which About counts, and published again as it is', async () => {
    for (const kind of ['devotional', 'path', 'lesson', 'studyNote', 'bookNotes']) {
      const { key } = (await editor.open(kind)).pieces.find(
        ({ fromLibrary }: { fromLibrary: boolean }) => fromLibrary,
      );
      const [{ unreviewed }, before] = [
        await status(),
        await server.context.content.published(kind as 'path'),
      ];
      await editor.act(`${kind}/${key}`, 'review');
      expect((await status()).unreviewed).toBe(unreviewed - 1);
      expect((await editor.act(`${kind}/${key}`, 'publish')).status).toBe(200);
      expect((await server.context.content.published(kind as 'path')).get(key)).toMatchObject(
        before.get(key)!,
      );
    }
  });

  test('a report shows the reply and its notes but not the asker, and the note can be corrected or withdrawn', async () => {
    const member = await server.signUp();
    const ask = async () =>
      (await member.call('POST', '/chat', { conversationId: randomUUID(), text: 'What is grace?' })).body
        .reply;
    const reply = await ask();
    const message = (await member.pullAll()).changes.find(
      ({ record }) => 'role' in record && record.role === 'assistant',
    );
    await member.call('POST', '/chat/report', { messageId: message!.record.id, reason: 'Unclear' });

    const { reports } = (await editor.call('GET', '/editor/api/reports')).body;
    expect(reports).toEqual([
      {
        id: expect.any(String),
        reportedAt: expect.any(String),
        reply,
        reason: 'Unclear',
        notes: [expect.anything()],
      },
    ]);
    const note = `studyNote/${reports[0].notes[0].key}`;
    await editor.act(note, 'publish', { text: 'A corrected note.' });
    expect(await ask()).toContain('A corrected note.');
    await editor.act(note, 'unpublish');
    expect(await ask()).not.toContain('A corrected note.');
    await editor.call('DELETE', `/editor/api/reports/${reports[0].id}`);
    expect((await editor.call('GET', '/editor/api/overview')).body.reports).toBe(0);
  });
});
