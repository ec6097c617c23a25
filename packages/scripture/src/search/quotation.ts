import { translations, type Translation } from '../canon';
import { loadPassage, passageText } from '../passage';
import type { Reference } from '../reference';
import { referenceAt, type VerseId, type VerseRange } from '../verse-id';
import { measureLikeness } from './likeness';
import { matchVerses } from './match-verses';
import { bibleWords, readQuery, wordIdsOf } from './query';
import { loadVerseIndex, WHOLE_BIBLE } from './verse-index';
import { isWellKnown } from './well-known';
import { bareLetters } from './words';

const PLACES_TRIED = 20;
/** Enough to tell which passage a longer text is. */
const WORDS_COMPARED = 120;
const FEWEST_WORDS = 4;
/** A few words resemble some verse by chance, so a short text must be closer, unless the verse is a famous one. */
const leastLikeness = { short: 0.8, wellKnown: 0.6, long: 0.45 };
const LONG_TEXT = 16;
/** How much likeness a neighbouring verse must add to count as part of what was reworded. */
const NEIGHBOUR_GAIN = 0.08;

export interface Quotation {
  reference: Reference;
  translation: Translation;
}

export interface Rewording {
  reference: Reference;
  /** The share of the text that the verses have, up to 1. */
  likeness: number;
}

function inOneBook({ first, last }: VerseRange): boolean {
  return (
    first >= WHOLE_BIBLE.first &&
    last <= WHOLE_BIBLE.last &&
    referenceAt(first).book === referenceAt(last).book
  );
}

/** The first place whose stored words are this text, in one of these translations. Letter case and punctuation may differ. */
export async function findQuotation(
  text: string,
  among: readonly Translation[] = translations,
): Promise<Quotation | undefined> {
  const index = await loadVerseIndex();
  const wordIds = wordIdsOf(index, bibleWords(index, text)) ?? [];
  for (const translation of among) {
    for (const place of index.wordings[translation]
      .findPhrase(wordIds, WHOLE_BIBLE, PLACES_TRIED)
      .filter(inOneBook)) {
      // The index spells contractions out, so only the stored text can say that the words are the same.
      const reference = referenceAt(place.first, place.last);
      const stored = passageText(await loadPassage(reference, translation));
      if (bareLetters(stored).includes(bareLetters(text))) return { reference, translation };
    }
  }
  return undefined;
}

function likenessNeeded(verse: VerseId, words: number): number {
  if (words >= LONG_TEXT) return leastLikeness.long;
  return isWellKnown(verse) ? leastLikeness.wellKnown : leastLikeness.short;
}

/** The verses that a text is a rewording of, if it is close enough to any. */
export async function findRewording(text: string): Promise<Rewording | undefined> {
  const index = await loadVerseIndex();
  const query = readQuery(index, bibleWords(index, text).slice(0, WORDS_COMPARED), false);
  if (query.length < FEWEST_WORDS) return undefined;
  const measure = measureLikeness(index, query);
  const likenessOf = (verses: VerseRange): number => {
    const { found, inOrder } = measure(verses);
    return (found + 2 * Math.max(inOrder.kjv, inOrder.web)) / 3;
  };

  function widen(verses: VerseRange): Rewording {
    const likeness = likenessOf(verses);
    const wider = [
      { ...verses, last: verses.last + 1 },
      { ...verses, first: verses.first - 1 },
    ].find((range) => inOneBook(range) && likenessOf(range) >= likeness + NEIGHBOUR_GAIN);
    return wider ? widen(wider) : { reference: referenceAt(verses.first, verses.last), likeness };
  }

  return matchVerses(index, query, { within: WHOLE_BIBLE, limit: 3, phraseOnly: false, leastFound: 0 })
    .map(({ id }) => ({ id, rewording: widen({ first: id, last: id }) }))
    .find(({ id, rewording }) => rewording.likeness >= likenessNeeded(id, query.length))?.rewording;
}
