import { loadLibrary, type Library } from '@devotional/content/library';
import { daysReplySchema, pathsReplySchema, type Day, type LearningPath } from '@devotional/domain';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import type { Call } from '../../../../../tests/support/api';
import { runCommand } from '../../../../../tests/support/command';
import { databases, startServer, type TestServer } from '../../../../../tests/support/server';
import { shipLibrary } from './ship-library';

const shipped = await loadLibrary();

function libraryOf(hash: string, ...places: [slug: string, place: string | number][]): Library {
  const devotionals = places.map(([slug, place]) => ({
    ...shipped.devotionals[0]!,
    slug,
    passage: 'John 11:35',
    day: typeof place === 'string' ? place : null,
    daysFromEaster: typeof place === 'number' ? place : null,
  }));
  return { hash, devotionals, paths: [], studyNotes: [], bookNotes: [] };
}

describe.each(databases)('content on %s', (database) => {
  let time = Date.parse('2027-05-01T23:50:00Z');
  let server: TestServer;
  beforeAll(async () => {
    server = await startServer({ database, now: () => time });
  });
  afterAll(() => server.stop());

  const days = async (from: string, to: string): Promise<Day[]> =>
    daysReplySchema.parse((await server.call('GET', `/content/days?from=${from}&to=${to}`)).body).days;
  const ship = (library: Library) => shipLibrary(server.db, library.hash, async () => library);

  test("a leap year has each of the calendar's days, and a longer range is refused", async () => {
    const served = (await days('2028-01-01', '2028-12-31')).map(({ date }) => date.slice(5));
    expect(served).toEqual(expect.arrayContaining(shipped.devotionals.flatMap(({ day }) => day ?? [])));
    for (const range of [
      'from=2028-01-01&to=2029-01-01',
      'from=2027-02-29&to=2027-03-01',
      'from=2027-01-01',
    ]) {
      expect((await server.call('GET', `/content/days?${range}`)).body.error).toBe('invalid_request');
    }
  });

  test('2028 has 366 different devotionals', async () => {
    const year = await days('2028-01-01', '2028-12-31');
    expect(new Set(year.map(({ devotional }) => devotional.title)).size).toBe(366);
  });

  test('locked lessons have sections only while a member is premium', async () => {
    const member = await server.signUp();
    const open = async (call: Call) =>
      pathsReplySchema
        .parse((await call('GET', '/content/paths')).body)
        .paths.flatMap((path: LearningPath) =>
          path.lessons.filter(({ sections }) => sections).map(({ id }) => id),
        );
    const lessons = shipped.paths.flatMap((path) => path.lessons);
    const introductions = lessons.filter(({ isIntro }) => isIntro).map(({ id }) => id);
    expect(introductions.length).toBeLessThan(lessons.length);
    expect([await open(server.call), await open(member.call)]).toEqual([introductions, introductions]);

    const etag = { 'if-none-match': (await member.call('GET', '/content/paths')).headers.get('etag')! };
    expect((await member.call('GET', '/content/paths', undefined, etag)).status).toBe(304);
    await runCommand(server.env, 'premium', 'grant', member.email.toUpperCase(), '--until', '2027-05-01');
    expect((await member.call('GET', '/content/paths', undefined, etag)).status).toBe(200);
    expect(await open(member.call)).toEqual(lessons.map(({ id }) => id));
    time += 10 * 60_000;
    expect(await open(member.call)).toEqual(introductions);
  });

  test("an editor's date comes first, then a feast, then the calendar, and an upgrade undoes no edit", async () => {
    const member = await server.signUp();
    const slugs = async () =>
      (await days('2027-03-27', '2027-03-30')).map(({ devotionalId }) => devotionalId);
    const first = libraryOf(
      '1',
      ['a', '03-27'],
      ['b', '03-28'],
      ['easter', 0],
      ['c', '03-29'],
      ['d', '03-30'],
    );
    await ship(first);
    expect(await slugs()).toEqual(['2027-03-27:a', '2027-03-28:easter', '2027-03-29:c', '2027-03-30:d']);
    expect(await days('2027-03-28', '2027-03-28')).toMatchObject([{ passageText: 'Jesus wept.' }]);
    const { contentVersion } = await member.pullAll();
    await ship(first);
    expect((await server.call('GET', '/content/status')).body).toEqual({
      version: contentVersion,
      pieces: 5,
      unreviewed: 5,
    });

    const edit = (slug: string) => ({ edited: 1, body: JSON.stringify({ ...first.devotionals[0], slug }) });
    await server.context.content.change(async (transaction) => {
      await transaction
        .insertInto('content_piece')
        .values({ kind: 'devotional', key: 'date:2027-03-28', ...edit('ours') })
        .execute();
      await transaction
        .updateTable('content_piece')
        .set(edit('mended'))
        .where('key', '=', 'day:03-29')
        .execute();
    });
    expect((await member.pullAll()).contentVersion).not.toBe(contentVersion);
    await ship(libraryOf('2', ['a2', '03-27'], ['easter2', 0], ['c2', '03-29']));
    expect(await slugs()).toEqual(['2027-03-27:a2', '2027-03-28:ours', '2027-03-29:mended']);
  });
});
