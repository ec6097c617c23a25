import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  countVerses,
  displayReference,
  formatReference,
  parseReference,
  referenceAt,
  referencesOverlap,
  verseRange,
  VERSES_IN_BIBLE,
} from '.';

describe('parseReference', () => {
  test.each([
    ['1 John 4:7-8', '1 John 4:7-8', 2],
    ['Psalm 23', 'Psalm 23', 6],
    ['psalms  23:1-6 ', 'Psalm 23', 6],
    ['Psalms 1-2', 'Psalms 1-2', 18],
    ['Song of Solomon 2:4', 'Song of Solomon 2:4', 1],
    ['Jude 20', 'Jude 1:20', 1],
    ['Jude 1', 'Jude 1', 25],
    ['Jude 1-3', 'Jude 1:1-3', 3],
    ['Genesis\u202f3:16\u201117', 'Genesis 3:16-17', 2],
    ['Matthew 9:35–10:1', 'Matthew 9:35-10:1', 5],
    ['Genesis 1-2:3', 'Genesis 1:1-2:3', 34],
  ])('reads %s', (text, canonical, verses) => {
    expect(formatReference(parseReference(text))).toBe(canonical);
    expect(countVerses(text)).toBe(verses);
  });

  test.each([
    ['Jude 26', 'Jude ends at verse 25'],
    ['John 3:37', 'John 3 ends at verse 36'],
    ['John 3:0', 'no verse 0'],
    ['1 Chronicles 48:13', '1 Chronicles has 29 chapters'],
    ['Jude 2:1', 'only one chapter'],
    ['Hezekiah 3:1', '“Hezekiah” is not the full name of a book'],
    ['John 3:16-2', 'ends before it begins'],
    ['John', 'is not a reference'],
  ])('says what is wrong with %s', (text, cause) => {
    expect(() => parseReference(text)).toThrow(cause);
  });
});

test('a shown reference has an en dash', () => {
  expect(displayReference('1 John 4:7-8')).toBe('1 John 4:7–8');
});

test('any run of verses in a book survives formatting and parsing', () => {
  const starts = fc.integer({ min: 0, max: VERSES_IN_BIBLE - 1 });
  const property = fc.property(starts, fc.nat(60), (first, length) => {
    const last = Math.min(first + length, VERSES_IN_BIBLE - 1);
    fc.pre(referenceAt(first).book === referenceAt(last).book);
    expect(verseRange(formatReference(referenceAt(first, last)))).toEqual({ first, last });
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('verse ids run from Genesis to Revelation and no further', () => {
  expect(formatReference(referenceAt(0))).toBe('Genesis 1:1');
  expect(formatReference(referenceAt(VERSES_IN_BIBLE - 1))).toBe('Revelation 22:21');
  expect(() => referenceAt(VERSES_IN_BIBLE)).toThrow('no verse number');
  expect(() => referenceAt(0, 2000)).toThrow('from Genesis into Exodus');
});

test('references overlap when they share a verse', () => {
  expect(referencesOverlap('John 3', 'John 3:36-4:2')).toBe(true);
  expect(referencesOverlap('John 3', 'John 4:1')).toBe(false);
});
