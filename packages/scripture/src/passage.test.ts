import { createRequire } from 'node:module';
import { expect, test } from 'vitest';
import { books, loadPassage, makeReference, passageText, type Translation, type Verse } from '.';

async function wholeBible(translation: Translation) {
  const verses = new Map<string, Verse>();
  for (const { name, chapters } of books) {
    const reference = makeReference({ book: name, chapter: 1, endChapter: chapters.length });
    for (const verse of (await loadPassage(reference, translation)).verses) {
      verses.set(`${name} ${verse.chapter}:${verse.verse}`, verse);
    }
  }
  return verses;
}

const text = async (reference: string, translation: Translation) =>
  passageText(await loadPassage(reference, translation));
const lines = (verse?: Verse) => verse?.parts.map((part) => part.runs.map((run) => run.text).join(''));
const [kjv, web] = await Promise.all([wholeBible('kjv'), wholeBible('web')]);

test('the Bible has the standard books, chapters and verses', () => {
  expect(books.filter((book) => book.testament === 'old')).toHaveLength(39);
  expect(books.filter((book) => book.testament === 'new')).toHaveLength(27);
  expect(books.flatMap((book) => book.chapters)).toHaveLength(1189);
  expect(kjv.size).toBe(31_102);
  expect([...web.keys()].join()).toBe([...kjv.keys()].join());
});

test('every KJV verse has its source’s number and words', () => {
  const changed = Object.entries<string>(createRequire(import.meta.url)('kjv/json/verses-1769.json')).filter(
    ([place, words]) =>
      kjv.get(place.replace("Solomon's Song", 'Song of Solomon'))?.text !== words.replace(/^# |[[\]]/g, ''),
  );
  expect(changed).toEqual([]);
});

test('no verse or heading holds markup or a margin note, and the parts have the verse’s words', () => {
  const plain = (words = '') => words.replaceAll('’', "'").replaceAll('\u00a0', ' ');
  const faulty = [...kjv, ...web].filter(
    ([, verse]) =>
      /[^a-z .,;:?!()'‘’“”—-]| {2}|^ | $/i.test(verse.text) ||
      verse.heading?.some((run) => /[*{}[\]]/.test(run.text)) ||
      plain(lines(verse)?.join(' ')) !== plain(verse.text),
  );
  expect(faulty).toEqual([]);
});

test('the WEB follows KJV numbering', async () => {
  expect(await text('Romans 16:25', 'web')).toMatch(/^Now to him who is able to establish you/);
  expect(await text('Matthew 23:14', 'web')).toContain('devour widows’ houses');
  const empty = [...web].filter(([, verse]) => verse.text === '').map(([place]) => place);
  expect(empty).toEqual(['Luke 17:36', 'Acts 8:37', 'Acts 15:34', 'Acts 24:7']);
  expect(await text('Acts 8:36-38', 'web')).not.toContain('  ');
});

test('a psalm has its title, lines, italics and small capitals', () => {
  const verse = kjv.get('Psalms 23:1');
  expect(verse?.heading?.[0]?.text).toBe('A Psalm of David.');
  expect(lines(verse)).toEqual(['The LORD is my shepherd;', 'I shall not want.']);
  const runs = verse?.parts.flatMap((part) => part.runs) ?? [];
  expect(runs.filter((run) => run.smallCaps).map((run) => run.text)).toEqual(['LORD']);
  expect(runs.filter((run) => run.italic).map((run) => run.text)).toEqual(['is']);
  expect(web.get('Psalms 119:9')?.heading?.[0]?.text).toBe('BET');
  expect(web.get('Psalms 90:1')?.heading?.[0]?.text).toBe('A Prayer by Moses, the man of God.');
});

test('prose keeps its paragraphs, and can break into poetry', () => {
  const shape = (verse?: Verse) => verse?.parts.map((part) => `${part.kind}${part.opens ? ' opens' : ''}`);
  expect(shape(kjv.get('John 3:16'))).toEqual(['prose opens']);
  expect(shape(kjv.get('John 3:17'))).toEqual(['prose']);
  expect(shape(kjv.get('Romans 8:31'))).toEqual(['prose opens']);
  expect(shape(web.get('Matthew 4:6'))).toEqual(['prose', 'poetry opens', 'poetry']);
});

test('a passage can cross chapters, and a missing one is refused', async () => {
  const { verses } = await loadPassage('Matthew 9:37-10:1', 'kjv');
  expect(verses.map(({ chapter, verse }) => `${chapter}:${verse}`)).toEqual(['9:37', '9:38', '10:1']);
  await expect(loadPassage('John 22', 'kjv')).rejects.toThrow('21 chapters');
});
