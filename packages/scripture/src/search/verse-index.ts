import { searchLoaders } from '../../generated/search.js';
import type { Translation } from '../canon';
import { VERSES_IN_BIBLE, type VerseId, type VerseRange } from '../verse-id';
import { Lexicon } from './lexicon';
import { numberAt, type StoredPostings } from './packed';
import { PackedSearch } from './packed-search';
import { Wording } from './wording';

export const WHOLE_BIBLE: VerseRange = { first: 0, last: VERSES_IN_BIBLE - 1 };

export interface ScoredVerse {
  id: VerseId;
  /** The sum of the BM25 scores of the terms found, each times its weight. */
  score: number;
  /** Which of the terms asked for it has. */
  terms: string[];
}

export interface RankOptions {
  within?: VerseRange;
  /** Multiplies a verse's score; 0 leaves the verse out. */
  boost?: (id: VerseId) => number;
}

/** Both translations in one index: a verse has a term if either translation of it does. */
export class VerseIndex {
  readonly lexicon: Lexicon;
  readonly wordings: Record<Translation, Wording>;
  private readonly gaps: string[];
  private readonly engine: PackedSearch;

  constructor(lexicon: Lexicon, wordings: Record<Translation, Wording>, postings: StoredPostings) {
    this.lexicon = lexicon;
    this.wordings = wordings;
    this.gaps = postings.gaps;
    this.engine = new PackedSearch(postings.verseLengths);
  }

  /**
   * Every verse that has any of the folded terms, best first. A map gives each term a weight.
   * The time taken follows the sum of `lexicon.versesWith` over the terms.
   */
  rank(terms: readonly string[] | ReadonlyMap<string, number>, options: RankOptions = {}): ScoredVerse[] {
    const { within = WHOLE_BIBLE, boost } = options;
    const weights = 'get' in terms ? terms : new Map(terms.map((term) => [term, 1]));
    this.engine.unpack(weights.keys(), (term) => this.gaps[this.lexicon.termId(term) ?? -1] ?? '');
    const results = this.engine.search([...weights.keys()].join(' '), {
      boostTerm: (term) => weights.get(term) ?? 1,
      boostDocument: (id: VerseId) => (id < within.first || id > within.last ? 0 : (boost?.(id) ?? 1)),
    });
    // MiniSearch multiplies by the number of terms found, which would swamp the weights.
    return results
      .map(({ id, score, queryTerms }) => ({
        id: id as VerseId,
        score: score / queryTerms.length,
        terms: queryTerms,
      }))
      .sort((one, other) => other.score - one.score);
  }

  /** The verses that have a folded term, in order. */
  versesWith(term: string): VerseId[] {
    const gaps = this.gaps[this.lexicon.termId(term) ?? -1] ?? '';
    const ids: VerseId[] = [];
    for (let index = 0, id = 0; index < gaps.length; index++) {
      id += numberAt(gaps, index);
      if (id !== ids.at(-1)) ids.push(id);
    }
    return ids;
  }

  /** A verse's terms in their order, the commonest words included. */
  termsOf(id: VerseId, translation: Translation): string[] {
    const wording = this.wordings[translation];
    const start = wording.startOf(id);
    return Array.from({ length: wording.startOf(id + 1) - start }, (_, offset) =>
      this.lexicon.term(this.lexicon.termIdOf(wording.wordIdAt(start + offset))),
    );
  }
}

/** Gives taps and typing a turn between the steps of loading. */
async function afterPause<Data>(loading: Promise<{ default: Data }>): Promise<Data> {
  const loaded = await loading;
  await new Promise((resolve) => setTimeout(resolve, 0));
  return loaded.default;
}

async function readIndex(): Promise<VerseIndex> {
  const lexicon = new Lexicon(await afterPause(searchLoaders.lexicon()));
  const kjv = new Wording(await afterPause(searchLoaders.kjv()));
  const web = new Wording(await afterPause(searchLoaders.web()));
  return new VerseIndex(lexicon, { kjv, web }, await afterPause(searchLoaders.postings()));
}

let loading: Promise<VerseIndex> | undefined;

/** Loads the index once. A load that fails, as it can in a browser that is offline, is tried again next time. */
export function loadVerseIndex(): Promise<VerseIndex> {
  loading ??= readIndex().catch((error: unknown) => {
    loading = undefined;
    throw error;
  });
  return loading;
}
