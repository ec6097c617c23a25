import { VERSES_IN_BIBLE, type VerseId, type VerseRange } from '@devotional/scripture';
import { foldText, synonymsOf } from '@devotional/scripture/search';
import type { Library } from './library';

/** What a term counts for beside being in the verse itself, which is 1. */
const worth = {
  verseBefore: 0.65,
  verseAfter: 0.6,
  fading: 0.8,
  reach: 10,
  synonym: 0.65,
  section: 0.62,
  summary: 0.4,
  book: 0.6,
  inNotes: 0.06,
  ceiling: 7,
  asking: 0.4,
};

/** A term this common says little about a verse that is merely near it. */
const COMMON = 2500;

/** Words by which a question reports speech or asks for a cause, and which the verse often lacks. */
const ASKING = new Set(
  foldText(
    'say tell ask answer reply respond response happen reason result cause want need kind type describe according able going begin use author writer reader believer people',
  ),
);

const scores = new Float32Array(VERSES_IN_BIBLE);
const nearness = new Float32Array(VERSES_IN_BIBLE);

export function weightOf({ verses }: Library, term: string): number {
  return Math.min(worth.ceiling, verses.lexicon.rarity(term)) * (ASKING.has(term) ? worth.asking : 1);
}

function addTerm(library: Library, term: string): void {
  const weight = weightOf(library, term);
  const touched: VerseId[] = [];
  const raise = (id: VerseId, value: number): void => {
    const before = nearness[id];
    if (before === undefined || before >= value) return;
    if (before === 0) touched.push(id);
    nearness[id] = value;
  };

  // A story names its people once and goes on with "he", so a term reaches further forwards than back.
  const ids = library.verses.versesWith(term);
  const reach = ids.length > COMMON ? 1 : worth.reach;
  for (const id of ids) {
    raise(id, 1);
    for (let away = 1, fade = 1; away <= reach; away++, fade *= away < 5 ? worth.fading : 0.95) {
      raise(id + away, worth.verseBefore * fade);
      if (2 * away <= reach + 1) raise(id - away, worth.verseAfter * fade);
    }
  }
  for (const synonym of synonymsOf(term)) {
    if (synonym !== term) for (const id of library.verses.versesWith(synonym)) raise(id, worth.synonym);
  }

  const named = [
    [library.sectionsWith, library.sections, worth.section],
    [library.chaptersWith, library.chapters, worth.summary],
    [library.chaptersBy, library.chapters, worth.book],
  ] as const;
  for (const [index, stretches, value] of named) {
    for (const place of index.get(term) ?? []) {
      const { first, last } = stretches[place] as VerseRange;
      for (let id = first; id <= last; id++) {
        raise(id, value);
        scores[id] = (scores[id] ?? 0) + weight * worth.inNotes;
      }
    }
  }

  for (const id of touched) {
    scores[id] = (scores[id] ?? 0) + weight * (nearness[id] ?? 0);
    nearness[id] = 0;
  }
}

/** For every verse, the weight of the terms found in it, near it or in its notes. The next call overwrites it. */
export function scoreVerses(library: Library, terms: string[]): Float32Array {
  scores.fill(0);
  for (const term of terms) addTerm(library, term);
  return scores;
}
