import { describe, expect, test } from 'vitest';
import { formatReference } from '..';
import { findReferences, readReference } from '../search';

describe('a typed reference', () => {
  test.each([
    ['1 John 1:9', '1 John 1:9'],
    ['1Jn 1:9', '1 John 1:9'],
    ['I John 1.9', '1 John 1:9'],
    ['first john chapter one verse nine', '1 John 1:9'],
    ['Jude 20', 'Jude 1:20'],
    ['Genesis\u202f3:16\u201117', 'Genesis 3:16-17'],
    ['Matthew 9:35–10:1', 'Matthew 9:35-10:1'],
    ['  ps23 ', 'Psalm 23'],
    ['psalm one hundred and nineteen', 'Psalm 119'],
    ['psalm one twenty-one', 'Psalm 121'],
    ['phillipians 4 13', 'Philippians 4:13'],
    ['duetoronomy 6:4', 'Deuteronomy 6:4'],
    ['john 3:', 'John 3'],
    ['am 5', 'Amos 5'],
    ['ruth', 'Ruth 1'],
    ['2 tim', '2 Timothy 1'],
    ['john 3:16,18; rom 8', 'John 3:16; John 3:18; Romans 8'],
    ['Mal 4:5-Matt 1:2', 'Malachi 4:5-6; Matthew 1:1-2'],
  ])('%s is %s', async (typed, expected) => {
    const { references, problem } = await readReference(typed);
    expect(references.map(formatReference).join('; ')).toBe(expected);
    expect(problem).toBeNull();
  });

  test.each([
    ['Jude 26', 'ends at verse 25', 0],
    ['John 3:37', 'ends at verse 36', 0],
    ['Hezekiah 3:1', '“Hezekiah” is not one of', 0],
    ['John 3:16-99', 'only to John 3:36', 1],
  ])('%s gets a message', async (typed, message, passages) => {
    const { references, problem } = await readReference(typed);
    expect(problem).toContain(message);
    expect(references).toHaveLength(passages);
  });

  test.each(['son', 'love one another', 'what does John 3:16 mean', ''])('“%s” is not one', async (typed) => {
    expect(await readReference(typed)).toEqual({ references: [], problem: null, bookAlone: false });
  });
});

describe('in prose', () => {
  const mentions = async (text: string) =>
    (await findReferences(text)).map(
      ({ start, end, references }) =>
        `${text.slice(start, end)} = ${references.map(formatReference).join() || 'none'}`,
    );

  test.each([
    'I am 5 days sober',
    'Is 7 a holy number?',
    'I lost my job 2 years ago',
    'What does the number 7 mean?',
    'Was John one of the twelve?',
    'How did the Romans 2000 years ago live?',
    'It is 3:16 now, and we meet on Tuesday 10:30',
  ])('“%s” has no reference', async (text) => {
    expect(await mentions(text)).toEqual([]);
  });

  test.each([
    ['what does job 3 mean', ['job 3 = Job 3']],
    ['explain romans eight', ['romans eight = Romans 8']],
    ['Is Ecclesiates 3:1 about time?', ['Ecclesiates 3:1 = Ecclesiastes 3:1']],
    ['Read John 3:16 and 18 today', ['John 3:16 = John 3:16', '18 = John 3:18']],
    ['Read John 3:16 and 5 other verses', ['John 3:16 = John 3:16']],
    ['Read James 1:5. Two things follow.', ['James 1:5 = James 1:5']],
    ['😀 See 1 Chronicles 48:13, or Hezekiah 3:1.', ['1 Chronicles 48:13 = none', 'Hezekiah 3:1 = none']],
  ])('“%s”', async (text, expected) => {
    expect(await mentions(text)).toEqual(expected);
  });
});
