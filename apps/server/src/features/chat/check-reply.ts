import {
  countVerses,
  formatReference,
  loadPassage,
  passageText,
  referencesOverlap,
  type Reference,
  type Translation,
} from '@devotional/scripture';
import { findQuotation, findReferences, findRewording } from '@devotional/scripture/search';
import type { Answer } from './model';

const PASSAGES_SHOWN = 3;
const LONGEST_SHOWN = 6;
const MOST_CITATIONS = 8;
/** Fewer quoted words than this are a term being discussed, not a verse. */
const FEWEST_WORDS_OF_A_VERSE = 4;

const QUOTED = /["“„«]([^"“”«»]+)["”“»]|(?<=^|[\s(])['‘]((?:[^'‘’]|(?<=\w)['’](?=\w))+)['’](?!\w)/g;
// Splits after a sentence, but not inside quotation marks or before a reference that follows its quotation.
const SENTENCE =
  /(?:["“„«][^"“”«»]*["”»](?<![.!?].)|["“„«][^"“”«»]*["”»]\s*(?=[(—–-])|[^.!?"“„«]|[.!?](?!\s|$))*(?:["“„«][^"“”«»]*["”»]|[.!?"“„«]|$)\s*/g;

/** A model's block quotes become plain quotations on the line of their reference, to be checked like any other. */
function plainParagraphs(markdown: string): string[] {
  return markdown
    .replace(/\r/g, '')
    .replace(/\s*(?:^[ \t]*>.*\n?)+(?:\s*^[—–-] ?(.*))?/gm, (block, source?: string) => {
      const lines = block.split('\n').filter((line) => /^\s*>/.test(line));
      const words = lines
        .map((line) => line.replace(/^[\s>]+/, ''))
        .join(' ')
        .trim();
      return ` ${/["“]/.test(words) ? words : `“${words}”`}${source ? ` (${source})` : ''}\n`;
    })
    .replace(/!?\[([^\]]*)\]\([^)]*\)/g, '$1')
    .replace(/^#+ |[*`]|\b_|_\b/gm, '')
    .split('\n')
    .map((paragraph) => paragraph.trim())
    .filter(Boolean);
}

async function storedWords(reference: Reference | string, translation: Translation): Promise<string> {
  return (
    passageText(await loadPassage(reference, translation)) || passageText(await loadPassage(reference, 'kjv'))
  );
}

/** What stands in the place of words that were in quotation marks. */
async function checkQuotation(words: string, cited: Reference[], translation: Translation): Promise<string> {
  const exact = await findQuotation(words);
  if (words.trim().split(/\s+/).length < FEWEST_WORDS_OF_A_VERSE) return exact ? `“${words}”` : words;
  const claimed = cited.find((reference) => countVerses(reference) <= LONGEST_SHOWN);
  const quoteOf = async (reference: Reference): Promise<string> => {
    const source = cited.some((each) => referencesOverlap(each, reference))
      ? ''
      : ` (${formatReference(reference)})`;
    return `“${await storedWords(reference, translation)}”${source}`;
  };
  if (exact) {
    const bare = (text: string): string => text.toLowerCase().replace(/\W/g, '');
    const whereCited = await Promise.all(cited.map((reference) => storedWords(reference, exact.translation)));
    const misplaced = claimed && !whereCited.some((text) => bare(text).includes(bare(words)));
    return `“${words}”${misplaced ? ` (${formatReference(exact.reference)})` : ''}`;
  }
  const meant = (await findRewording(words))?.reference ?? claimed;
  return meant ? quoteOf(meant) : words;
}

/** Null for a sentence that leans on a reference that doesn't exist. */
async function checkSentence(sentence: string, translation: Translation): Promise<string | null> {
  const mentions = await findReferences(sentence);
  if (mentions.some(({ problem }) => problem !== null)) return null;
  const cited = mentions.flatMap(({ references }) => references);
  const strayMarks = /["“”„«»]/g;
  let checked = '';
  let end = 0;
  for (const { 0: whole, 1: double, 2: single, index } of sentence.matchAll(QUOTED)) {
    checked +=
      sentence.slice(end, index).replace(strayMarks, '') +
      (await checkQuotation(double ?? single ?? '', cited, translation));
    end = index + whole.length;
  }
  return checked + sentence.slice(end).replace(strayMarks, '');
}

/**
 * Makes an answer safe to show. Words in quotation marks are the stored text or lose their marks, every
 * reference exists, and the only block quotes are the ones inserted here from the stored text.
 */
export async function checkReply(answer: Answer, translation: Translation): Promise<Answer> {
  const paragraphs: string[] = [];
  for (const paragraph of plainParagraphs(answer.text)) {
    const sentences = await Promise.all(
      (paragraph.match(SENTENCE) ?? []).map((sentence) => checkSentence(sentence, translation)),
    );
    const prose = sentences.join('').trim();
    if (prose) paragraphs.push(prose.replace(/[\\<>[\]]/g, '\\$&'));
  }
  const mentioned = (await findReferences(paragraphs.join('\n'))).flatMap(({ references }) =>
    references.map(formatReference),
  );
  const citations = [...answer.citations, ...mentioned]
    .filter(
      (reference, place, all) => all.findIndex((other) => referencesOverlap(other, reference)) === place,
    )
    .slice(0, MOST_CITATIONS);
  const shown = citations
    .slice(0, PASSAGES_SHOWN)
    .filter((reference) => countVerses(reference) <= LONGEST_SHOWN);
  const passages = await Promise.all(
    shown.map(async (reference) => `${reference}\n> ${await storedWords(reference, translation)}`),
  );
  // The first passage follows the first paragraph, since it is often the answer itself.
  const blocks =
    paragraphs.length === 0
      ? []
      : [paragraphs[0], ...passages.slice(0, 1), ...paragraphs.slice(1), ...passages.slice(1)];
  return { ...answer, citations, text: blocks.join('\n\n') };
}
