import MiniSearch from 'minisearch';
import { expect, test } from 'vitest';
import { formatReference, referenceAt, verseRange } from '..';
import { foldText, loadVerseIndex } from '../search';
import { pack } from './packed';
import { PackedSearch } from './packed-search';

test.each([
  'love loveth lovest loved loving charity',
  'speak spake spoken speaketh spakest',
  'cry crieth cried cries',
  'run runneth ran',
  'show shew sheweth showed',
  'honor honour honoureth honoured',
  'Elijah Elias Elijah’s',
  'harvest harvested',
  'LORD Yahweh',
])('%s fold together', (words) => {
  const terms = foldText(words);
  expect(terms).toEqual(words.split(' ').map(() => terms[0]));
});

test('the commonest words are dropped, and their look-alikes kept', () => {
  expect(foldText('Thou shalt not, and he hath')).toEqual([]);
  expect(new Set(foldText('forest evening priest pry seed seeth')).size).toBe(6);
});

test('terms find verses of either translation, by weight and within a range', async () => {
  const index = await loadVerseIndex();
  const best = (...query: Parameters<typeof index.rank>) =>
    formatReference(referenceAt(index.rank(...query)[0]?.id ?? -1));
  expect(best(foldText('brother keeper Cain'))).toBe('Genesis 4:9');
  expect(best(foldText('anxious'), { within: verseRange('Philippians 4') })).toBe('Philippians 4:6');
  const [eutychus = '', dorcas = ''] = foldText('Eutychus Dorcas');
  expect(
    best(
      new Map([
        [eutychus, 5],
        [dorcas, 1],
      ]),
    ),
  ).toBe('Acts 20:9');
  expect(
    best(
      new Map([
        [eutychus, 1],
        [dorcas, 5],
      ]),
    ),
  ).toMatch(/^Acts 9:3/);
  expect(index.rank(['xqzzyv'])).toEqual([]);
  expect(index.termsOf(verseRange('John 11:35').first, 'kjv')).toEqual(foldText('Jesus wept'));
});

test('packed postings score exactly as MiniSearch’s own index does', () => {
  const plain = new MiniSearch({ fields: ['terms'] });
  plain.addAll(['ox ox ark', 'ark', 'dove ox ark'].map((terms, id) => ({ id, terms })));
  const gaps: Record<string, number[]> = { ox: [0, 0, 2], ark: [0, 1, 1], dove: [2] };
  const packed = new PackedSearch(pack([2, 1, 3]));
  packed.unpack(['ox', 'ark'], (term) => pack(gaps[term] ?? []));
  expect(packed.search('ox ark')).toHaveLength(3);
  expect(packed.search('ox ark')).toEqual(plain.search('ox ark'));
});
