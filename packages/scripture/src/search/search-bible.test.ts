import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatReference } from '..';
import { searchBible, type SearchOptions } from '../search';

const search = (text: string, options: Partial<SearchOptions> = {}) =>
  searchBible(text, { translation: 'kjv', ...options });
const places = async (text: string, options: Partial<SearchOptions> = {}) =>
  (await search(text, options)).results.map(({ reference }) => formatReference(reference));

test.each([
  ["my brother's keeper", 'Genesis 4:9'],
  ['my brother’s keeper', 'Genesis 4:9'],
  ['MY BROTHERS KEEPER!', 'Genesis 4:9'],
  ['I am that I am', 'Exodus 3:14'],
  ['the lord is my she', 'Psalm 23:1'],
  ['good shepard', 'John 10:11'],
  ['whole armor', 'Ephesians 6:11'],
  ['he restores my soul', 'Psalm 23:3'],
  ['in nothing be anxious', 'Philippians 4:6'],
  ['"in the beginning"', 'Genesis 1:1'],
  ['1jn 1.9', '1 John 1:9'],
])('%s finds %s first', async (text, first) => {
  expect((await places(text))[0]).toBe(first);
});

test('repeated words count', async () => {
  expect((await places('Holy, Holy, Holy')).slice(0, 2)).toEqual(['Isaiah 6:3', 'Revelation 4:8']);
});

test.each([
  ['Beersheba', 'Beer-sheba'],
  ['Beersheba', 'beer sheba'],
  ['self control', 'self-control'],
  ['do not be afraid', 'dont be afraid'],
])('%s and %s give the same results', async (one, other) => {
  expect(await places(one)).toHaveLength(30);
  expect(await places(other)).toEqual(await places(one));
});

test('quotation marks keep to the very phrase', async () => {
  expect(await places('“Jesus wept”')).toEqual(['John 11:35']);
  expect(await places('"wept Jesus"')).toEqual([]);
});

test('a scope narrows words, and a limit can be raised', async () => {
  expect((await places('love', { scope: 'Ruth' })).every((place) => place.startsWith('Ruth'))).toBe(true);
  expect((await places('holy holy holy', { scope: 'new' }))[0]).toBe('Revelation 4:8');
  expect(await places('Jesus wept', { scope: 'old' })).not.toContain('John 11:35');
  expect(await places('love', { scope: 'Ruth' })).toContain('Ruth 4:15');
  expect(await places('love', { limit: 300 })).toHaveLength(300);
});

test('a book’s name opens the book, and is searched for too', async () => {
  const { results } = await search('job');
  expect(results.slice(0, 2).map(({ kind }) => kind)).toEqual(['reference', 'words']);
});

test('a result marks the words found, in the translation that has them', async () => {
  const [kjv, web] = (await search('in nothing be anxious')).results[0]?.excerpts ?? [];
  expect(kjv?.text).toMatch(/^Be careful for nothing/);
  expect(web?.spans.filter(({ matched }) => matched).map(({ text }) => text)).toEqual(['nothing', 'anxious']);
  expect(web?.spans.map(({ text }) => text).join('')).toBe(web?.text);
  const omitted = await search('Acts 8:37', { translation: 'web' });
  expect(omitted.results[0]?.excerpts.map(({ translation }) => translation)).toEqual(['kjv']);
});

test('what cannot be searched for says why, and nonsense finds nothing', async () => {
  expect(await search('John 3:37')).toEqual({ results: [], problem: expect.stringContaining('verse 36') });
  expect((await search('a '.repeat(501))).problem).toContain('at most 1000');
  for (const text of ['', '   ', '😀', 'xqzzyv', '""', '__proto__']) expect(await places(text)).toEqual([]);
});

test('no typing makes it throw', async () => {
  const pieces = [
    'john',
    'ps',
    'jude',
    'gen',
    '1',
    '3',
    '0',
    '999',
    ':',
    '-',
    ',',
    ' ',
    '.',
    'ff',
    'v',
    'one',
    'title',
    '"',
    'the',
  ];
  const typing = fc.array(
    fc.oneof(fc.constantFrom(...pieces), fc.string({ unit: 'grapheme', maxLength: 2 })),
  );
  const property = fc.asyncProperty(typing, fc.constantFrom('', ' '), async (parts, between) => {
    const { results } = await search(parts.join(between), { limit: 2 });
    expect(results.every(({ excerpts }) => excerpts.length > 0)).toBe(true);
  });
  await fc.assert(property, { seed: 5, numRuns: 200 });
});
