import { translations, type VerseId, type VerseRange } from '@devotional/scripture';
import { foldText, isStopTerm, isWellKnown, splitWords } from '@devotional/scripture/search';
import type { Library } from './library';
import { scoreVerses, weightOf } from './score-verses';

const CANDIDATES = 50;
const weights = {
  pairs: 0.3,
  smallWords: 0.05,
  wellKnown: 0.03,
  length: 0.03,
  sharpness: 18,
  answerFollows: 0.3,
  answerPrecedes: 0.1,
};

export interface FoundPassage extends VerseRange {
  /** The share of the question's weight found in and around its best verse. */
  found: number;
}

function bestScoring(scores: Float32Array): VerseId[] {
  const best: VerseId[] = [];
  const trim = (): VerseId[] =>
    best.sort((one, other) => (scores[other] ?? 0) - (scores[one] ?? 0)).splice(CANDIDATES);
  let least = 0;
  for (let id = 0; id < scores.length; id++) {
    if ((scores[id] ?? 0) <= least || best.push(id) < 2 * CANDIDATES) continue;
    trim();
    least = scores[best[CANDIDATES - 1] ?? 0] ?? 0;
  }
  trim();
  return best;
}

/** Makes a measure of how much of the question's phrasing a verse has: its pairs of words, and its small words. */
function phrasingOf(library: Library, question: string): (id: VerseId) => number {
  const words = splitWords(question).map((word) => library.verses.lexicon.fold(word));
  const pairsIn = (terms: string[]): string[] =>
    terms.slice(1).map((term, place) => `${terms[place]} ${term}`);
  const weigh = (pair: string): number =>
    pair.split(' ').reduce((sum, term) => sum + weightOf(library, term), 0);
  const pairs = new Map([words, foldText(question)].flatMap(pairsIn).map((pair) => [pair, weigh(pair)]));
  const total = [...pairs.values()].reduce((sum, weight) => sum + weight, 1);
  const small = words.filter(isStopTerm);
  return (id) => {
    const texts = translations.map((translation) => library.verses.termsOf(id, translation));
    const has = new Set(
      texts.flatMap((terms) => [...pairsIn(terms), ...pairsIn(terms.filter((term) => !isStopTerm(term)))]),
    );
    const shared = [...pairs].reduce((sum, [pair, weight]) => sum + (has.has(pair) ? weight : 0), 0);
    const smallShared = small.filter((term) => texts.some((terms) => terms.includes(term))).length;
    return (weights.pairs * shared) / total + (weights.smallWords * smallShared) / (small.length + 1);
  };
}

/** How likely each verse is to hold the answer. It is often just after the words that a question repeats. */
function likelihoods(
  library: Library,
  question: string,
  scores: Float32Array,
  asked: number,
): Map<VerseId, number> {
  const phrasing = phrasingOf(library, question);
  const { kjv } = library.verses.wordings;
  const likely = new Map<VerseId, number>();
  for (const id of bestScoring(scores)) {
    const length = kjv.startOf(id + 1) - kjv.startOf(id);
    const score =
      (scores[id] ?? 0) / asked +
      phrasing(id) +
      weights.wellKnown * Number(isWellKnown(id)) -
      weights.length * Math.log(length);
    const shares = [weights.answerPrecedes, 1, weights.answerFollows];
    shares.forEach((share, place) =>
      likely.set(
        id + place - 1,
        (likely.get(id + place - 1) ?? 0) + share * Math.exp(weights.sharpness * score),
      ),
    );
  }
  return likely;
}

/** The three passages, of up to three verses each, that are together likeliest to answer a question of fact. */
export function findPassages(library: Library, question: string, terms: string[]): FoundPassage[] {
  const scores = scoreVerses(library, terms);
  const asked = terms.reduce((sum, term) => sum + weightOf(library, term), 0);
  const likely = likelihoods(library, question, scores, asked);
  const chosen: FoundPassage[] = [];
  const taken = new Set<VerseId>();
  while (chosen.length < 3) {
    let best: VerseId[] = [];
    let most = 0;
    for (const start of likely.keys()) {
      const window = [start, start + 1, start + 2];
      const end = window.findIndex(
        (id) =>
          taken.has(id) ||
          id >= scores.length ||
          id < 0 ||
          library.chapterOf[id] !== library.chapterOf[start],
      );
      const verses = end < 0 ? window : window.slice(0, end);
      const likelihood = verses.reduce((sum, id) => sum + (likely.get(id) ?? 0), 0);
      if (likelihood > most) [best, most] = [verses, likelihood];
    }
    if (best.length === 0) break;
    for (const id of best) taken.add(id);
    chosen.push({
      first: Math.min(...best),
      last: Math.max(...best),
      found: Math.max(...best.map((id) => scores[id] ?? 0)) / asked,
    });
  }
  return chosen;
}
