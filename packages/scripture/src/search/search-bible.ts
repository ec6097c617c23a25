import { books, type Testament } from '../books';
import type { BookName, Translation } from '../canon';
import { readReference } from '../reading/read-reference';
import { makeReference, type Reference } from '../reference';
import { referenceAt, verseRange, type VerseRange } from '../verse-id';
import { loadExcerpt, type Excerpt } from './excerpt';
import { matchVerses } from './match-verses';
import { bibleWords, readQuery } from './query';
import { loadVerseIndex } from './verse-index';
import { isStopTerm } from './words';

/** Twice the length of the longest verse. */
export const SEARCH_LENGTH_LIMIT = 1000;
const DEFAULT_RESULTS = 30;
const LEAST_FOUND = 0.4;
/** How much more of the query the other translation must have, in order, to be shown too. */
const CLEARLY_CLOSER = 0.2;

export type SearchScope = Testament | BookName;

export interface SearchOptions {
  translation: Translation;
  /** Narrows a search for words. A reference opens wherever it is. */
  scope?: SearchScope;
  limit?: number;
}

export interface SearchResult {
  /** Whether the query named this passage, or has words of this verse. */
  kind: 'reference' | 'words';
  reference: Reference;
  /** Its first verse in the reader's translation, then in the other if that is where the words were found. */
  excerpts: Excerpt[];
}

export interface SearchOutcome {
  results: SearchResult[];
  /** To show to the reader, such as that the chapter has no such verse. */
  problem: string | null;
}

function versesIn(scope: SearchScope | undefined): VerseRange {
  const ranges = books
    .filter((book) => scope === undefined || book.name === scope || book.testament === scope)
    .filter((_, place, all) => place === 0 || place === all.length - 1)
    .map((book) =>
      verseRange(makeReference({ book: book.name, chapter: 1, endChapter: book.chapters.length })),
    );
  return { first: ranges[0]?.first ?? 0, last: ranges.at(-1)?.last ?? -1 };
}

/** The excerpts of a verse. One that the reader's translation leaves out is shown in the other. */
async function excerptsOf(
  load: (translation: Translation) => Promise<Excerpt>,
  own: Translation,
  both: boolean,
): Promise<Excerpt[]> {
  const first = await load(own);
  if (!both && first.text !== '') return [first];
  return [first, await load(otherThan(own))].filter(({ text }) => text !== '');
}

const otherThan = (translation: Translation): Translation => (translation === 'kjv' ? 'web' : 'kjv');

async function searchWords(text: string, options: SearchOptions): Promise<SearchResult[]> {
  const { translation, scope, limit = DEFAULT_RESULTS } = options;
  const index = await loadVerseIndex();
  const phraseOnly = /^\s*["“„].*["”“]\s*$/.test(text);
  const query = readQuery(index, bibleWords(index, text), /\w$/.test(text));
  const terms = new Set(query.flatMap((word) => [...word.terms.keys()]).filter((term) => !isStopTerm(term)));
  if (terms.size === 0) for (const { word } of query) terms.add(index.lexicon.fold(word));

  const matches = matchVerses(index, query, {
    within: versesIn(scope),
    limit,
    phraseOnly,
    leastFound: LEAST_FOUND,
  });
  return Promise.all(
    matches.map(async ({ id, inOrder }): Promise<SearchResult> => {
      const reference = referenceAt(id);
      const load = (name: Translation): Promise<Excerpt> =>
        loadExcerpt(reference, name, { lexicon: index.lexicon, terms });
      const both = inOrder[otherThan(translation)] > inOrder[translation] + CLEARLY_CLOSER;
      return { kind: 'words', reference, excerpts: await excerptsOf(load, translation, both) };
    }),
  );
}

/** Searches for a reference as people type it, an exact phrase in double quotation marks, or half-remembered words. */
export async function searchBible(text: string, options: SearchOptions): Promise<SearchOutcome> {
  if (text.length > SEARCH_LENGTH_LIMIT) {
    return { results: [], problem: `Search for at most ${SEARCH_LENGTH_LIMIT} characters.` };
  }
  if (text.trim() === '') return { results: [], problem: null };

  const { references, problem, bookAlone } = await readReference(text);
  const named = await Promise.all(
    references.map(async (reference): Promise<SearchResult> => {
      const excerpts = await excerptsOf((name) => loadExcerpt(reference, name), options.translation, false);
      return { kind: 'reference', reference, excerpts };
    }),
  );
  // A book's name, such as Job or Numbers, is also a word.
  const onlyReference = bookAlone ? /\d/.test(text) : named.length > 0 || problem !== null;
  return { results: onlyReference ? named : [...named, ...(await searchWords(text, options))], problem };
}
