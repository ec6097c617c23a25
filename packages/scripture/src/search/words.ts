import { stemmer } from 'stemmer';
import { NOT_OLD, plainForms, STOP_WORDS, unstemmed } from './word-tables';

const APOSTROPHES = /['‘’ʼ`´]/g;
const CONTRACTIONS: [RegExp, string][] = [
  [/\bwon't\b/g, 'will not'],
  [/\bcan'?t\b/g, 'cannot'],
  [/\b(do|does|did|is|are|was|were|has|have|had|would|should|could)n'?t\b/g, '$1 not'],
  [/\bi'?m\b/g, 'i am'],
  [/\blet's\b/g, 'let us'],
  [/'ll\b/g, ' will'],
  [/'re\b/g, ' are'],
  [/'ve\b/g, ' have'],
];

function lowerCase(text: string): string {
  return text
    .replace(APOSTROPHES, "'")
    .normalize('NFKD')
    .replace(/[\u0300-\u036f\u00ad]/g, '')
    .replace(/[\u2010\u2011]/g, '-')
    .toLowerCase();
}

/** A text's letters and digits alone, by which two texts have the same words. */
export function bareLetters(text: string): string {
  return lowerCase(text).replace(/[^a-z0-9]/g, '');
}

/** A text's words in small letters, with contractions spelt out. A hyphenated word stays whole. */
export function splitWords(text: string): string[] {
  const speltOut = CONTRACTIONS.reduce((sofar, [short, long]) => sofar.replace(short, long), lowerCase(text));
  return speltOut.replaceAll("'", '').match(/[a-z0-9]+(?:-[a-z0-9]+)*/g) ?? [];
}

/** Joins a hyphenated word that the Bible also spells as one, like "stiff-necked", and splits any other. */
export function resolveHyphens(words: string[], isInBible: (word: string) => boolean): string[] {
  if (!words.some((word) => word.includes('-'))) return words;
  return words.flatMap((word) => {
    const joined = word.replaceAll('-', '');
    return isInBible(joined) ? joined : word.split('-');
  });
}

function modernise(word: string): string {
  if (NOT_OLD.test(word)) return word;
  const american = word.replace(/^(.{3,}|od)our/, '$1or');
  const root = /^(.{3,}?)(?:e?dst|est|eth)$/.exec(american)?.[1];
  if (!root || american.endsWith('midst')) return american;
  // As a past tense, the stemmer restores a final e and undoes a doubled consonant.
  return plainForms.get(root) ?? plainForms.get(`${root}e`) ?? `${root}ed`;
}

/** The term that a word is indexed under, which its old spellings and other endings share. */
export function foldWord(word: string): string {
  if (unstemmed.has(word)) return word;
  return stemmer(plainForms.get(word) ?? modernise(word)).replace(/(..)y$/, '$1i');
}

const stopTerms = new Set(STOP_WORDS.map(foldWord));

export function isStopTerm(term: string): boolean {
  return stopTerms.has(term);
}

/** The terms of any text, in order and without the commonest words. */
export function foldText(text: string): string[] {
  return splitWords(text)
    .flatMap((word) => word.split('-'))
    .map(foldWord)
    .filter((term) => !isStopTerm(term));
}
