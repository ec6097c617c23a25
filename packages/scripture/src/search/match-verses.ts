import { translations } from '../canon';
import { VERSES_IN_BIBLE, type VerseId, type VerseRange } from '../verse-id';
import { measureLikeness, type Likeness } from './likeness';
import { wordIdsOf, type QueryWord } from './query';
import type { VerseIndex } from './verse-index';
import { isWellKnown } from './well-known';
import { isStopTerm } from './words';

const CANDIDATES = 120;
/** A query's rarest terms choose the candidates, up to this many postings. All its words then rank them. */
const POSTINGS_READ = 1500;
const PHRASES_READ = 2000;
const WELL_KNOWN_BOOST = 1.6;
const weights = { found: 0.5, inOrder: 0.5, phrase: 0.07, wellKnown: 0.14, length: 0.02 };

export interface VerseMatch extends Likeness {
  id: VerseId;
  score: number;
}

export interface MatchOptions {
  within: VerseRange;
  limit: number;
  /** Only verses that have the very words, together. */
  phraseOnly: boolean;
  /** The share of the query that any other verse must have. */
  leastFound: number;
}

function rarestTerms({ lexicon }: VerseIndex, query: QueryWord[], share: number): Map<string, number> {
  const wanted = query
    .flatMap(({ terms }) => [...terms])
    .filter(([term]) => !isStopTerm(term))
    .map(([term, strength]) => ({ term, strength, postings: lexicon.versesWith(term) }))
    .sort((one, other) => one.postings / one.strength ** 4 - other.postings / other.strength ** 4);
  const chosen = new Map<string, number>();
  let read = 0;
  for (const { term, strength, postings } of wanted) {
    if (chosen.has(term) || (read > 0 && (read + postings) * share > POSTINGS_READ)) continue;
    chosen.set(term, strength);
    read += postings;
  }
  return chosen;
}

/** The verses in which the words stand together, well-known ones first. */
function versesWithPhrase(index: VerseIndex, words: QueryWord[], within: VerseRange): VerseId[] {
  const wordIds = wordIdsOf(
    index,
    words.map(({ word }) => word),
  );
  const hits = translations.flatMap((name) =>
    index.wordings[name].findPhrase(wordIds ?? [], within, PHRASES_READ),
  );
  const ids = [...new Set(hits.map((hit) => hit.first))];
  return [...ids.filter(isWellKnown), ...ids.filter((id) => !isWellKnown(id))];
}

/** Finds candidates by BM25 and by phrase, then ranks them by how much of the query they have, and in what order. */
export function matchVerses(index: VerseIndex, query: QueryWord[], options: MatchOptions): VerseMatch[] {
  const { within, limit, phraseOnly, leastFound } = options;
  const wanted = Math.max(CANDIDATES, limit);
  const withPhrase = versesWithPhrase(index, query, within);
  const candidates = new Set(withPhrase.slice(0, wanted));

  if (!phraseOnly) {
    const share = (within.last - within.first + 1) / VERSES_IN_BIBLE;
    const boost = (id: VerseId): number => (isWellKnown(id) ? WELL_KNOWN_BOOST : 1);
    const ranked = index.rank(rarestTerms(index, query, share), { within, boost });
    // The last word may be unfinished or misremembered, and the ones before it too common to be indexed.
    const withOpening =
      query.length > 2 && withPhrase.length === 0 ? versesWithPhrase(index, query.slice(0, -1), within) : [];
    for (const { id } of ranked.slice(0, wanted)) candidates.add(id);
    for (const id of withOpening.slice(0, wanted)) candidates.add(id);
  }

  const likenessOf = measureLikeness(index, query);
  const phrased = new Set(withPhrase);
  const { kjv } = index.wordings;
  return [...candidates]
    .map((id) => {
      const { found, inOrder } = likenessOf({ first: id, last: id });
      // Verses with the very phrase keep the Bible's order; among others, the shorter is the closer.
      const length = phrased.has(id) && query.length > 1 ? 1 : kjv.startOf(id + 1) - kjv.startOf(id);
      const score =
        weights.found * found +
        weights.inOrder * Math.max(inOrder.kjv, inOrder.web) +
        (phrased.has(id) ? weights.phrase : 0) +
        (isWellKnown(id) ? weights.wellKnown * found : 0) -
        weights.length * Math.log(length);
      return { id, score, found, inOrder };
    })
    .filter(({ id, found }) => found >= leastFound || phrased.has(id))
    .sort((one, other) => other.score - one.score || one.id - other.id)
    .slice(0, limit);
}
