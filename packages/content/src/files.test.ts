import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { expect, onTestFinished, test } from 'vitest';
import { stringify } from 'yaml';
import { checkLibrary, describeFinding } from './files';
import { devotional, jude, lesson, note, path, words } from './testing/pieces';

const FIRST = 'devotionals/calendar/01-01.yaml';
const SECOND = 'devotionals/calendar/01-02.yaml';
const second = { ...devotional('second'), passage: 'Psalm 23' };
const sound = {
  [FIRST]: devotional(),
  [SECOND]: second,
  'paths/prayer/path.yaml': path,
  'paths/prayer/1-begin.yaml': lesson(),
  'notes/topics/a.yaml': [{ id: 'hope', ...note }],
  'notes/books/jude.yaml': jude,
};

async function check(changes: Record<string, unknown>) {
  const folder = mkdtempSync(join(tmpdir(), 'library-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  for (const [name, data] of Object.entries({ ...sound, ...changes })) {
    mkdirSync(dirname(join(folder, name)), { recursive: true });
    writeFileSync(join(folder, name), typeof data === 'string' ? data : stringify(data, { lineWidth: 0 }));
  }
  return (await checkLibrary(folder)).map(describeFinding);
}

const faults = async (changes: Record<string, unknown>) =>
  (await check(changes)).filter((line) => !line.includes('This file is missing'));

test('the starter library has no findings', async () => {
  const findings = await checkLibrary(fileURLToPath(new URL('../../../content', import.meta.url)));
  expect(findings.map(describeFinding)).toEqual([]);
});

test('a small sound library lacks only its other files', async () => {
  expect(await faults({})).toEqual([]);
  const lines = await check({ 'paths/lost/1-alone.yaml': lesson('stray') });
  expect(lines.filter((line) => line.includes('has no reading'))).toHaveLength(364);
  expect(lines).toContain(
    'devotionals/calendar/02-29.yaml: This file is missing, so this day has no reading.',
  );
  expect(lines).toContain('paths/lost/path.yaml: This file is missing, so its lessons have no path.');
  expect(lines).toContain('notes/books/1-john.yaml: This file is missing, so 1 John has no notes.');
});

const feast = (name: string, passage: string) => ({ ...devotional(name), passage, daysFromEaster: 0 });
const sentence = 'This very sentence has been written before.';
const sameOpening = Object.fromEntries(
  [3, 4, 5, 6].map((day) => [
    `devotionals/calendar/01-0${day}.yaml`,
    { ...devotional(`day${day}`), passage: `Psalm ${day}`, body: `Once upon a ${words(220, `day${day}`)}` },
  ]),
);

test.each<[string, Record<string, unknown>]>([
  [`${SECOND}:2: This is not valid YAML`, { [SECOND]: 'slug: a\ntitle: b: c\n' }],
  [`${SECOND}:3: passage: John 3 ends at verse 36`, { [SECOND]: { ...second, passage: 'John 3:37' } }],
  [`${SECOND}:1: question: This is required`, { [SECOND]: { ...second, question: undefined } }],
  [`${SECOND}:1: Unrecognized key: "pryer"`, { [SECOND]: { ...second, pryer: 'Amen.' } }],
  [`${SECOND}:4: context: “Be nice” is not`, { [SECOND]: { ...second, context: 'He says "Be nice".' } }],
  ['02-30.yaml:1: day: Use a real day', { 'devotionals/calendar/02-30.yaml': second }],
  ['easter.yaml:1: daysFromEaster', { 'devotionals/feasts/easter.yaml': second }],
  ['notes/hope.yaml:1: The library has no place', { 'notes/hope.yaml': [note] }],
  ['glossary.yaml:1: This file must be a list', { 'glossary.yaml': { word: 'wot' } }],
  ['a.yaml:1: [0].passage: This is required', { 'notes/passages/a.yaml': [{ id: 'a', ...note }] }],
  [`${SECOND}:1: slug: This is the same as in ${FIRST}:1`, { [SECOND]: { ...second, slug: 'first' } }],
  [`${SECOND}:2: title: This is the same`, { [SECOND]: { ...second, title: 'The First Morning' } }],
  [`${SECOND}:3: passage: This is the same`, { [SECOND]: { ...second, passage: 'Lamentations 3:21–26' } }],
  [
    'b.yaml:9: daysFromEaster: This is the same',
    {
      'devotionals/feasts/a.yaml': feast('a', 'Psalm 1'),
      'devotionals/feasts/b.yaml': feast('b', 'Psalm 2'),
    },
  ],
  ['1-other.yaml:1: order: This is the same', { 'paths/prayer/1-other.yaml': lesson('other') }],
  ['2-begin.yaml:1: id: This is the same', { 'paths/prayer/2-begin.yaml': lesson('other') }],
  ['b.yaml:1: [0].id: This is the same', { 'notes/topics/b.yaml': [{ id: 'hope', ...note }] }],
  [
    'path.yaml:1: This path has no introductory',
    { 'paths/prayer/1-begin.yaml': { ...lesson(), isIntro: false } },
  ],
  [
    `a.yaml:3: [0].text: This sentence is also in ${SECOND}:4`,
    {
      [SECOND]: { ...second, context: `Yes. ${sentence}` },
      'notes/topics/a.yaml': [{ id: 'a', ...note, text: sentence }],
    },
  ],
  ['01-06.yaml:5: body: “once upon a” also opens', sameOpening],
  [
    '6 of this path’s 6 quizzes have their answer in one place',
    { 'paths/prayer/2-b.yaml': lesson('second-one'), 'paths/prayer/3-c.yaml': lesson('third-one') },
  ],
])('finds %s', async (finding, changes) => {
  expect(await faults(changes)).toEqual([expect.stringContaining(finding)]);
});

test('a folder that is not there is named', async () => {
  await expect(checkLibrary('no-such-library')).rejects.toThrow('There is no library at no-such-library');
});
