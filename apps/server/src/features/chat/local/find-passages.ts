import { translations, VERSES_IN_BIBLE, type VerseId, type VerseRange } from '@devotional/scripture';
import { foldText, isStopTerm, isWellKnown, splitWords } from '@devotional/scripture/search';
import type { Library } from './library';

/** What a term counts for, by how many verses away it is. A story names its people once and goes on with "he". */
const NEARNESS = [1, 0.72, 0.5, 0.42, 0.36, 0.32, 0.28, 0.26, 0.24, 0.22, 0.2, 0.2, 0.2];
const IN_SECTION_NAME = 0.55;
const IN_CHAPTER_SUMMARY = 0.4;
/** A term this common says little about a verse that is merely near it. */
const COMMON = 2500;
const CANDIDATES = 60;
const weights = { pairs: 0.3, notes: 0.12, wellKnown: 0.03, length: 0.03 };

export interface FoundPassage extends VerseRange {
  /** The verse that matched best. */
  centre: VerseId;
  /** The share of the question's weight found in and around it. */
  found: number;
}

const scores = new Float32Array(VERSES_IN_BIBLE);
const noteScores = new Float32Array(VERSES_IN_BIBLE);
const nearness = new Float32Array(VERSES_IN_BIBLE);

function weightOf({ verses }: Library, term: string): number {
  return Math.min(7, verses.lexicon.rarity(term));
}

function scoreTerm(library: Library, term: string): void {
  const weight = weightOf(library, term);
  const touched: VerseId[] = [];
  const raise = (id: VerseId, value: number): void => {
    const before = nearness[id];
    if (before === undefined || before >= value) return;
    if (before === 0) touched.push(id);
    nearness[id] = value;
  };
  const ids = library.verses.versesWith(term);
  const reach = ids.length > COMMON ? 2 : NEARNESS.length;
  for (const id of ids) {
    for (let away = 0; away < reach; away++) {
      raise(id + away, NEARNESS[away] ?? 0);
      if (away < 5) raise(id - away, (NEARNESS[away] ?? 0) * (away > 1 ? 0.8 : 1));
    }
  }
  const named = [
    [library.sectionsWith.get(term), library.sections, IN_SECTION_NAME],
    [library.chaptersWith.get(term), library.chapters, IN_CHAPTER_SUMMARY],
  ] as const;
  for (const [places = [], stretches, value] of named) {
    for (const place of places) {
      const { first, last } = stretches[place] as VerseRange;
      for (let id = first; id <= last; id++) {
        raise(id, value);
        noteScores[id] = (noteScores[id] ?? 0) + weight / 2;
      }
    }
  }
  for (const id of touched) {
    scores[id] = (scores[id] ?? 0) + weight * (nearness[id] ?? 0);
    nearness[id] = 0;
  }
}

function bestScoring(within: VerseRange, count: number): VerseId[] {
  const scoreOf = (id: VerseId): number => (scores[id] ?? 0) + weights.notes * (noteScores[id] ?? 0);
  const best: VerseId[] = [];
  let least = 0;
  for (let id = within.first; id <= within.last; id++) {
    if (scoreOf(id) <= least) continue;
    if (best.push(id) < 2 * count) continue;
    best.sort((one, other) => scoreOf(other) - scoreOf(one)).length = count;
    least = scoreOf(best[count - 1] ?? 0);
  }
  return best;
}

/** The share of the question's neighbouring words that are neighbours in the verse too. */
function pairShare(library: Library, id: VerseId, pairs: Map<string, number>): number {
  const found = new Set<string>();
  for (const translation of translations) {
    const all = library.verses.termsOf(id, translation);
    for (const terms of [all, all.filter((term) => !isStopTerm(term))]) {
      for (let place = 1; place < terms.length; place++) {
        const pair = `${terms[place - 1]} ${terms[place]}`;
        if (pairs.has(pair)) found.add(pair);
      }
    }
  }
  const total = (keys: Iterable<string>): number =>
    [...keys].reduce((sum, pair) => sum + (pairs.get(pair) ?? 0), 0);
  return total(found) / (total(pairs.keys()) || 1);
}

function pairsOf(library: Library, question: string): Map<string, number> {
  const all = splitWords(question).map((word) => library.verses.lexicon.fold(word));
  return new Map(
    [all, foldText(question)].flatMap((terms) =>
      terms
        .slice(1)
        .map(
          (term, place) =>
            [
              `${terms[place]} ${term}`,
              weightOf(library, term) + weightOf(library, terms[place] ?? ''),
            ] as const,
        ),
    ),
  );
}

/** Three verses around the best, leaning forwards, since an answer tends to follow the words that a question repeats. */
function windowAround(library: Library, centre: VerseId): VerseRange {
  const chapter = library.chapters[library.chapterOf[centre] ?? 0] ?? { first: centre, last: centre };
  const leansBack =
    (scores[centre - 1] ?? 0) > 0.9 * (scores[centre + 1] ?? 0) ||
    (scores[centre - 1] ?? 0) > (scores[centre + 2] ?? 0) * 1.15;
  const first = Math.max(chapter.first, Math.min(centre - Number(leansBack), chapter.last - 2));
  return { first, last: Math.min(chapter.last, first + 2) };
}

/** The three short passages likeliest to answer a question of fact. */
export function findPassages(
  library: Library,
  question: string,
  terms: string[],
  within: VerseRange = { first: 0, last: VERSES_IN_BIBLE - 1 },
): FoundPassage[] {
  scores.fill(0);
  noteScores.fill(0);
  for (const term of terms) scoreTerm(library, term);
  const asked = terms.reduce((sum, term) => sum + weightOf(library, term), 0);
  const pairs = pairsOf(library, question);
  const { kjv } = library.verses.wordings;
  const ranked = bestScoring(within, CANDIDATES)
    .map((centre) => {
      const found = (scores[centre] ?? 0) / asked;
      const score =
        found +
        (weights.notes * (noteScores[centre] ?? 0)) / asked +
        weights.pairs * pairShare(library, centre, pairs) +
        weights.wellKnown * Number(isWellKnown(centre)) -
        weights.length * Math.log(kjv.startOf(centre + 1) - kjv.startOf(centre));
      return { centre, found, score };
    })
    .sort((one, other) => other.score - one.score);

  const chosen: FoundPassage[] = [];
  for (const { centre, found } of ranked) {
    if (chosen.length === 3) break;
    if (chosen.some(({ first, last }) => centre >= first && centre <= last)) continue;
    let { first, last } = windowAround(library, centre);
    for (const other of chosen) {
      if (other.last < centre) first = Math.max(first, other.last + 1);
      else last = Math.min(last, other.first - 1);
    }
    chosen.push({ first, last, centre, found });
  }
  return chosen;
}
