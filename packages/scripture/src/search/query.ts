import { translations } from '../canon';
import { WHOLE_BIBLE, type VerseIndex } from './verse-index';
import { SYNONYMS } from './word-tables';
import { foldWord, resolveHyphens, splitWords } from './words';

const COMPLETIONS = 8;
const strengths = { completion: 0.95, completionOfWord: 0.6, correction: 0.9, synonym: 0.65 };
const UNKNOWN_WORD_WEIGHT = 3;

const synonyms = new Map<string, string[]>();
for (const group of SYNONYMS.map((words) => words.map(foldWord))) {
  for (const term of group) synonyms.set(term, [...(synonyms.get(term) ?? []), ...group]);
}

/** The folded terms that mean much the same as this one. */
export function synonymsOf(term: string): string[] {
  return synonyms.get(term) ?? [];
}

export interface QueryWord {
  word: string;
  /** How much finding it counts for. */
  weight: number;
  /** The terms that it may stand for, each with a strength of at most 1. */
  terms: Map<string, number>;
}

/** The ids of a run of words, unless the Bible lacks one of them. */
export function wordIdsOf({ lexicon }: VerseIndex, words: string[]): number[] | undefined {
  const ids = words.flatMap((word) => lexicon.wordId(word) ?? []);
  return ids.length === words.length ? ids : undefined;
}

/** Splits a text into words as the Bible does: "Beer-sheba" and "beer sheba" are one, "self-control" two. */
export function bibleWords(index: VerseIndex, text: string): string[] {
  const known = (word: string): boolean => index.lexicon.wordId(word) !== undefined;
  const standApart = (pair: string[]): boolean => {
    const ids = wordIdsOf(index, pair) ?? [];
    return translations.some((name) => index.wordings[name].findPhrase(ids, WHOLE_BIBLE, 1).length > 0);
  };
  const words: string[] = [];
  for (const piece of resolveHyphens(splitWords(text), known)) {
    const last = words.at(-1) ?? '';
    const joins = last.length > 2 && piece.length > 1 && known(last + piece) && !standApart([last, piece]);
    words.push(joins ? words.pop() + piece : piece);
  }
  return words;
}

function readWord({ lexicon }: VerseIndex, word: string, unfinished: boolean): QueryWord {
  const terms = new Map<string, number>();
  const allow = (term: string, strength: number): void => {
    if (lexicon.versesWith(term) > 0 && strength > (terms.get(term) ?? 0)) terms.set(term, strength);
  };

  const term = lexicon.fold(word);
  allow(term, 1);
  if (unfinished) {
    const strength = lexicon.wordId(word) === undefined ? strengths.completion : strengths.completionOfWord;
    for (const longer of lexicon.completions(word, COMPLETIONS)) allow(lexicon.fold(longer), strength);
  }
  for (const synonym of synonymsOf(term)) allow(synonym, strengths.synonym);
  const correction = terms.size === 0 ? lexicon.correction(word) : undefined;
  if (correction) allow(lexicon.fold(correction), strengths.correction);

  const [likeliest] = terms.keys();
  return { word, terms, weight: likeliest ? 1 + lexicon.rarity(likeliest) : UNKNOWN_WORD_WEIGHT };
}

/** `typing` says that the last word may be unfinished. */
export function readQuery(index: VerseIndex, words: string[], typing: boolean): QueryWord[] {
  return words.map((word, place) => readWord(index, word, typing && place === words.length - 1));
}
