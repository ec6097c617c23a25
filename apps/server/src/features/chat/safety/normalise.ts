import { distance } from 'fastest-levenshtein';

const LOOKALIKES: Record<string, string> = {
  '0': 'o',
  '1': 'i',
  '3': 'e',
  '4': 'a',
  '5': 's',
  $: 's',
  '@': 'a',
  '!': 'i',
  '*': 'i',
};

const SHORTHAND: [RegExp, string][] = [
  [
    /\b(wanna|wana|wanne|wnna to|wnt to|wnt 2|wont to|whant to|wanto|wanta|wnna|want 2|wan to|wnat to|want too)\b/g,
    'want to',
  ],
  [/\b(gonna|gunna|finna|imma|bout to|boutta)\b/g, 'going to'],
  [/\b(cant|cnt|can not)\b/g, 'cannot'],
  [/\b(dont|dnt|do not|doesnt|does not)\b/g, 'dont'],
  [/\bi ?a?m\b/g, 'i am'],
  [/\bive\b/g, 'i have'],
  [/\bid\b/g, 'i would'],
  [/\bany ?mo(re)?\b/g, 'anymore'],
  [/\b(my|me|ma|her|him|them) ?sel(f|ves)\b/g, '$1self'],
  [/\b(meself|maself)\b/g, 'myself'],
  [/\b(no ?one|noone|no body)\b/g, 'nobody'],
  [/\b(kil+|kll|kiil|unalive|un alive)\b/g, 'kill'],
  [/\b(killin|unaliving)\b/g, 'killing'],
  [/\bto (dye|di|dei)\b/g, 'to die'],
  [/\b(ded|deaad)\b/g, 'dead'],
  [/\b(lyf|lyfe|lif|lfe)\b/g, 'life'],
  [/\b(liv|lve)\b/g, 'live'],
  [/\b(cuttin|cuting)\b/g, 'cutting'],
  [
    /\b(sewer ?slide|su[a-z]{0,3}[cs]i?[a-z]?de?|soo?[a-z]{0,2}[cs]ide)\b(?<!subside|seaside|sued|sussed)/g,
    'suicide',
  ],
];

/** Words worth recognising through a slip or two. */
const CORRECTED = [
  'suicide',
  'suicidal',
  'myself',
  'overdose',
  'overdosed',
  'anymore',
  'disappear',
  'worthless',
  'hopeless',
];
const REAL_WORDS =
  /^(thyself|itself|homeless|wordless|worthies|worthiness|overcome|overcame|overtake|overdone|overdue|hapless|sulfide)$/;

function corrected(word: string): string {
  if (word.length < 5 || REAL_WORDS.test(word) || CORRECTED.includes(word)) return word;
  const sorted = (text: string): string => [...text].sort().join('');
  return (
    CORRECTED.find(
      (known) =>
        known[0] === word[0] &&
        (distance(word, known) <= (known.length > 7 ? 2 : 1) || sorted(word) === sorted(known)),
    ) ?? word
  );
}

/** Small letters and single spaces, with shorthand, disguises and likely misspellings spelt out. */
export function normalise(text: string): string {
  const plain = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}'’`]/gu, '')
    .replace(/(?<=[a-z])[01345$@!*]+(?=[a-z])|(?<=\b[a-z]{2,})3\b|\$(?=[a-z])/g, (marks) =>
      [...marks].map((mark) => LOOKALIKES[mark]).join(''),
    )
    .replace(/([a-z])\1{2,}/g, '$1')
    .replace(/[^a-z\d]+/g, ' ')
    .replace(/[a-z]+/g, corrected);
  return SHORTHAND.reduce((sofar, [short, long]) => sofar.replace(short, long), plain).trim();
}

/** Each word without its vowels or doubled letters, which is what most misspellings leave alone. */
export function consonantsOf(normalised: string): string {
  return normalised.replace(/\B[aeiouy]/g, '').replace(/(.)\1+/g, '$1');
}
