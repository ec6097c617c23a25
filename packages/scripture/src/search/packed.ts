/*
 * Lists of numbers are stored as strings, a character for each. They need no parsing, take two bytes
 * a number in memory, and a run of words can be found in them with indexOf.
 */
const FIRST_CODE = 0x23;

export function pack(numbers: readonly number[]): string {
  return numbers.map((number) => String.fromCharCode(number + FIRST_CODE)).join('');
}

export function numberAt(packed: string, index: number): number {
  return packed.charCodeAt(index) - FIRST_CODE;
}

export interface StoredLexicon {
  /** Every word of both translations, commonest first, with spaces between. A word's id is its place. */
  words: string;
  terms: string;
  /** Packed: the id of each word's term. */
  termOfWord: string;
  /** Packed: how many verses have each term. */
  versesWithTerm: string;
}

export interface StoredPostings {
  /** Packed, for each term: the gaps between the verses that have it, with 0 for a repeat in one verse. */
  gaps: string[];
  /** Packed: how many different terms each verse has. */
  verseLengths: string;
}

export interface StoredWording {
  /** Packed: the id of every word of a translation, in order. */
  words: string;
  /** Packed: how many words each verse has. */
  verseLengths: string;
}

export interface StoredIndex {
  lexicon: StoredLexicon;
  postings: StoredPostings;
  kjv: StoredWording;
  web: StoredWording;
}
