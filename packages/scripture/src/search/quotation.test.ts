import { expect, test } from 'vitest';
import { formatReference, loadPassage, passageText, referenceAt, translations, VERSES_IN_BIBLE } from '..';
import { findQuotation, findRewording } from '../search';

test.each([
  ['the Lord is my shepherd, I shall not want. He maketh me', 'Psalm 23:1-2 kjv'],
  ['In nothing be anxious', 'Philippians 4:6 web'],
  ['am I my brother’s keeper', 'Genesis 4:9 kjv'],
  ['The Lord is my shepherd; I shall never want', undefined],
  ['ord is my shepherd', undefined],
  ['smite the earth with a curse. The book of the generation', undefined],
  ['', undefined],
])('the stored words of “%s” are at %s', async (text, place) => {
  const found = await findQuotation(text);
  expect(found && `${formatReference(found.reference)} ${found.translation}`).toBe(place);
});

test('verses from all through both translations are their own quotations', async () => {
  const missed = [];
  for (const translation of translations) {
    for (let id = 0; id < VERSES_IN_BIBLE; id += 101) {
      const text = passageText(await loadPassage(referenceAt(id), translation));
      if (text && !(await findQuotation(text, [translation]))) missed.push(text);
    }
  }
  expect(missed).toEqual([]);
});

test.each([
  [
    'God loved the world so much that he gave his only Son, so that all who believe in him will live for ever',
    'John 3:16',
  ],
  [
    'Trust the Lord with all your heart, never leaning on your own understanding. In all your ways acknowledge him and he will guide your paths',
    'Proverbs 3:5-6',
  ],
  ['God helps those who help themselves', undefined],
  ['This too shall pass', undefined],
  [
    'Thank you for asking such a thoughtful question about how to build a steady habit of reading each morning',
    undefined,
  ],
])('“%s” is a rewording of %s', async (text, place) => {
  const found = await findRewording(text);
  expect(found && formatReference(found.reference)).toBe(place);
});
