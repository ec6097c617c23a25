import { correctBookName } from './book-names';

const UNITS = 'one two three four five six seven eight nine'.split(' ');
const TEENS = 'ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(' ');
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const VALUES = new Map([
  ...[...UNITS, ...TEENS].map((word, index) => [word, index + 1] as const),
  ...TENS.map((word, index) => [word, index * 10 + 20] as const),
]);

const BELOW_100 = `(?:${TENS.join('|')})(?:[ -](?:${UNITS.join('|')})\\b)?|${[...TEENS, ...UNITS].join('|')}`;
const SPELT_NUMBER = new RegExp(
  `\\b(?:(?:one |a )?hundred(?: (?:and )?(?:${BELOW_100}))?|${BELOW_100})\\b`,
  'gi',
);

// "Psalm one nineteen": the first psalm has only six verses.
const SPOKEN_PSALM = /(\bpsalms? +)1( +)([1-5]\d)\b/gi;

function valueOf(spelt: string): number {
  const [, rest] = spelt.split('hundred');
  const words = (rest ?? spelt).split(/[ -]/);
  return words.reduce((sum, word) => sum + (VALUES.get(word) ?? 0), rest === undefined ? 0 : 100);
}

/**
 * Rewrites what the parser cannot read: other spaces and dashes, numbers in words, and misspelt books.
 * Every character keeps its place, so that positions in the result hold for the original.
 */
export function tidy(text: string): string {
  return text
    .replace(/[^\S\n]|[\u200b-\u200d\u2060]/g, ' ')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[：∶]/g, ':')
    .replace(SPELT_NUMBER, (spelt) => String(valueOf(spelt.toLowerCase())).padStart(spelt.length))
    .replace(SPOKEN_PSALM, (_, psalm: string, gap: string, rest: string) => `${psalm}${gap}1${rest}`)
    .replace(/\b[a-z]{5,20}(?=\.? {0,20}(?:ch(?:apter)?\.? {0,20})?\d)/gi, (word) => {
      const name = correctBookName(word.toLowerCase());
      return name && name !== word.toLowerCase()
        ? name.slice(0, name.length > word.length ? 4 : undefined).padEnd(word.length)
        : word;
    });
}
