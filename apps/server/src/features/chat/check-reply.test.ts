import fc from 'fast-check';
import { expect, test } from 'vitest';
import { checkReply } from './check-reply';

const JOHN =
  'For God so loved the world, that he gave his only begotten Son, that whosoever believeth in him should not perish, but have everlasting life.';
const check = (text: string) => checkReply({ text, citations: [], notes: [] }, 'kjv');

test('a reworded verse becomes the stored one, and invented references go with their words', async () => {
  const { text, citations } = await check(`**John 3:16**
> For God loved the world so much that he sent his one Son, so everyone who trusts him will live forever.

As 1 Chronicles 48:13 says, "The Lord rewards the tidy. He does indeed." Be encouraged.

Hezekiah 3:1
> Blessed are the early risers.

"Cleanliness is next to godliness" (Hezekiah 3:1). Rest well.`);
  expect(citations).toEqual(['John 3:16']);
  expect(text).toContain(`John 3:16\n> ${JOHN}`);
  expect(text).toMatch(/Be encouraged\.[^]*Rest well\./);
  expect(text).not.toMatch(/so much|Chronicles|Hezekiah|tidy|indeed|risers|Cleanliness/);
});

test.each([
  ['People say "God helps those who help themselves".', 'People say God helps those who help themselves.'],
  [
    "People say 'this too shall surely pass away one day' often.",
    'People say this too shall surely pass away one day often.',
  ],
  ['> Heaven is a place where nothing ever happens', 'Heaven is a place where nothing ever happens'],
  ['The word is "agape".', 'The word is agape.'],
  [
    "It's short: \"Jesus wept\". That's the disciples' memory.",
    "It's short: “Jesus wept”. That's the disciples' memory.",
  ],
  ['An "unclosed mark, and <b>markup</b>.', 'An unclosed mark, and \\<b\\>markup\\</b\\>.'],
])('%s', async (written, shown) => {
  expect((await check(written)).text).toBe(shown);
});

test('made-up words under a real reference are replaced, and real words under a wrong one are placed', async () => {
  expect((await check('John 11:35 says "the moon is made of cheese".')).text).toContain(
    'John 11:35 says “Jesus wept.”',
  );
  expect((await check('John 11:35 says "The LORD is my shepherd".')).text).toContain(
    '“The LORD is my shepherd” (Psalm 23:1)',
  );
});

test('whatever a model writes, the only block quotes are stored text', async () => {
  const pieces = fc.constantFrom(
    '>',
    '> ',
    '\n',
    '\n\n',
    '"',
    '“',
    '”',
    "'",
    '**',
    ' ',
    'John 3:16',
    'made up words of mine',
    '. ',
    '\r',
    '\u2028',
    '-',
    '(',
  );
  const property = fc.asyncProperty(fc.array(pieces, { maxLength: 20, size: 'max' }), async (parts) => {
    const { text } = await check(parts.join(''));
    for (const [line] of text.matchAll(/^\s*>.*/gm)) expect(line).toBe(`> ${JOHN}`);
    expect(text).not.toMatch(/["“][^”]*made up/);
  });
  await fc.assert(property, { seed: 1, numRuns: 300 });
});
