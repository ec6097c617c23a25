import { distance } from 'fastest-levenshtein';
import { VERSES_IN_BIBLE } from '../verse-id';
import { numberAt, type StoredLexicon } from './packed';
import { foldWord } from './words';

const idsOf = (items: string[]): Map<string, number> => new Map(items.map((item, id) => [item, id]));

/** The words of both translations, and the terms that they fold to. */
export class Lexicon {
  private readonly stored: StoredLexicon;
  private readonly words: string[];
  private readonly terms: string[];
  private readonly wordIds: Map<string, number>;
  private readonly termIds: Map<string, number>;

  constructor(stored: StoredLexicon) {
    this.stored = stored;
    this.words = stored.words.split(' ');
    this.terms = stored.terms.split(' ');
    this.wordIds = idsOf(this.words);
    this.termIds = idsOf(this.terms);
  }

  wordId(word: string): number | undefined {
    return this.wordIds.get(word);
  }

  termId(term: string): number | undefined {
    return this.termIds.get(term);
  }

  termIdOf(wordId: number): number {
    return numberAt(this.stored.termOfWord, wordId);
  }

  term(termId: number): string {
    return this.terms[termId] ?? '';
  }

  fold(word: string): string {
    const id = this.wordId(word);
    return id === undefined ? foldWord(word) : this.term(this.termIdOf(id));
  }

  versesWith(term: string): number {
    const id = this.termId(term);
    return id === undefined ? 0 : numberAt(this.stored.versesWithTerm, id);
  }

  /** Inverse document frequency: near 0 for "the", and about 10 for a word of one verse. */
  rarity(term: string): number {
    return Math.log(VERSES_IN_BIBLE / (this.versesWith(term) + 1));
  }

  /** The commonest longer words that begin with the prefix. */
  completions(prefix: string, limit: number): string[] {
    const found: string[] = [];
    for (const word of this.words) {
      if (word.length > prefix.length && word.startsWith(prefix) && found.push(word) === limit) break;
    }
    return found;
  }

  /** The commonest of the nearest words to a misspelt one, if any is near. */
  correction(misspelt: string): string | undefined {
    if (misspelt.length < 4) return undefined;
    const letters = (word: string): string => [...word].sort().join('');
    let best: string | undefined;
    let bestDistance = misspelt.length < 7 ? 2 : 3;
    for (const word of this.words) {
      if (word[0] !== misspelt[0] || Math.abs(word.length - misspelt.length) >= bestDistance) continue;
      let edits = distance(word, misspelt);
      // Two letters changing places is one slip.
      if (edits === 2 && letters(word) === letters(misspelt)) edits = 1;
      if (edits < bestDistance) [best, bestDistance] = [word, edits];
    }
    return best;
  }
}
