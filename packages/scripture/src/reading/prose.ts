import type { ParsedPassage } from './parser';

/** Abbreviations of books that are far more often these words. */
const SMALL_WORD = /^(am|is|so|re|ex|la|le|de|es|ho|mi|na|ti|da|ma|mal|jo|ac|ro|co)$/;
/** Names and abbreviations of books that are everyday words too. */
const EVERYDAY_WORD =
  /^(job|mark|acts?|numbers?|judges?|songs?|kings?|pro|mat|gal|col|mic|rev|est|lam|tit|num|jam|hag)$/;
const COUNTED = new RegExp(
  `^(?:[%$£€]|(?:st|nd|rd|th|k)\\b|,\\d{3}|[ -]*(?:(?:second|minute|hour|day|night|week|month|year|time|mile|dollar|pound|kid|son|daughter|hundred|thousand|million)s?|percent|children|people|men|women|o.clock|[ap]\\.?m)\\b)`,
  'i',
);
const WORDS_COUNTED = /^ +(?:others?|more|of|things?|verses?|chapters?|ways?|reasons?)\b/i;
const DETERMINER = /\b(?:my|your|his|her|our|their|a|the|new|old|this|that|to)\s+$/i;

/** Whether what the parser took for a reference is ordinary English, as in "I am 5 days sober". */
export function readsAsProse(text: string, { start, end, from }: ParsedPassage): boolean {
  const written = text.slice(start, end);
  const before = text.slice(Math.max(0, start - 40), start);
  const after = text.slice(end, end + 40);
  if (!/\w/.test(before + after)) return false;

  // After a reference, a number alone is another verse or chapter: "John 3:16 and 18".
  const isBareNumber = /^(\d+|[a-z]+)$/i.test(written);
  if (isBareNumber)
    return !/^\d/.test(written) || /\d\. +$/.test(before) || COUNTED.test(after) || WORDS_COUNTED.test(after);

  const name = /^[a-z]+/i.exec(written)?.[0] ?? '';
  const word = name.toLowerCase();
  const hasVerse = /\d ?[:.] ?\d|\b(?:ch|chapters?|vv?|verses?)\b/i.test(written);
  if (SMALL_WORD.test(word)) return !hasVerse || (name === word && /^(am|is|so|re)$/.test(word));
  if (hasVerse) return false;
  if (COUNTED.test(after)) return true;
  // "Was John one of the twelve?"
  if (!/\d$/.test(written) && /[a-z]{3}$/i.test(written) && from.book !== 'Psalms' && /^ +\w/.test(after))
    return true;
  return EVERYDAY_WORD.test(name) && DETERMINER.test(before);
}
