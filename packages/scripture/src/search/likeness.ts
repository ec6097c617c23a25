import { translations, type Translation } from '../canon';
import type { VerseRange } from '../verse-id';
import type { QueryWord } from './query';
import type { VerseIndex } from './verse-index';

/** What a word of the verse, or of the query, costs when it comes between two that match. */
const GAP_COST = 0.6;

interface Reward {
  /** Which word of the query. */
  place: number;
  reward: number;
}

interface Match extends Reward {
  position: number;
  /** The best score of a run of matches, in the query's order, that ends with this one. */
  run: number;
}

/** Shares of the query's weight, from 0 to 1. */
export interface Likeness {
  /** Found anywhere in either translation. */
  found: number;
  /** Found close together and in the query's order. */
  inOrder: Record<Translation, number>;
}

export function measureLikeness(index: VerseIndex, query: QueryWord[]): (verses: VerseRange) => Likeness {
  const { lexicon, wordings } = index;
  const total = query.reduce((sum, word) => sum + word.weight, 0);
  const rewardsByTerm = new Map<number | undefined, Reward[]>();
  query.forEach(({ terms, weight }, place) => {
    for (const [term, strength] of terms) {
      const id = lexicon.termId(term);
      rewardsByTerm.set(id, [...(rewardsByTerm.get(id) ?? []), { place, reward: weight * strength }]);
    }
  });

  function align(translation: Translation, { first, last }: VerseRange, found: number[]): number {
    const wording = wordings[translation];
    const matches: Match[] = [];
    let best = 0;
    for (let position = wording.startOf(first), end = wording.startOf(last + 1); position < end; position++) {
      const rewards = rewardsByTerm.get(lexicon.termIdOf(wording.wordIdAt(position)));
      if (!rewards) continue;
      for (const { place, reward } of rewards) {
        let before = 0;
        for (const earlier of matches) {
          if (earlier.place >= place || earlier.position === position) continue;
          const gap = Math.max(position - earlier.position, place - earlier.place) - 1;
          before = Math.max(before, earlier.run - GAP_COST * gap);
        }
        matches.push({ place, reward, position, run: before + reward });
        best = Math.max(best, before + reward);
        found[place] = Math.max(found[place] ?? 0, reward);
      }
    }
    return best / total;
  }

  return (verses) => {
    const found = query.map(() => 0);
    const inOrder = { kjv: 0, web: 0 };
    for (const translation of translations) inOrder[translation] = align(translation, verses, found);
    return { found: found.reduce((sum, reward) => sum + reward, 0) / total, inOrder };
  };
}
