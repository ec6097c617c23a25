import type { Translation } from '../canon';
import { loadVerseText } from '../passage';
import type { Reference } from '../reference';
import type { Lexicon } from './lexicon';

export interface Excerpt {
  translation: Translation;
  text: string;
  /** The same text, cut where the words that were searched for begin and end. */
  spans: { text: string; matched: boolean }[];
}

/** The first verse of a reference, with the words that fold to one of the terms marked. */
export async function loadExcerpt(
  reference: Reference,
  translation: Translation,
  marking?: { lexicon: Lexicon; terms: ReadonlySet<string> },
): Promise<Excerpt> {
  const text = await loadVerseText(reference, translation);
  const spans: Excerpt['spans'] = [];
  let end = 0;
  for (const { 0: word, index } of marking ? text.matchAll(/[A-Za-z]+(?:['’][sS]\b)?/g) : []) {
    if (!marking?.terms.has(marking.lexicon.fold(word.toLowerCase().replace(/['’]/, '')))) continue;
    spans.push({ text: text.slice(end, index), matched: false }, { text: word, matched: true });
    end = index + word.length;
  }
  spans.push({ text: text.slice(end), matched: false });
  return { translation, text, spans: spans.filter((span) => span.text !== '') };
}
