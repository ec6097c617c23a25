import { chaptersInBook, versesInChapter } from '../books';
import { bookNames } from '../canon';
import { BadReferenceError, formatReference, makeReference, type Reference } from '../reference';
import { parseCitations, type ParsedPassage } from './parser';
import { readsAsProse } from './prose';
import { tidy } from './tidy';

export interface ReferenceMention {
  /** Its place in the text: `text.slice(start, end)`. */
  start: number;
  end: number;
  /** One, or more when a range runs through several books, or none when there is no such place. */
  references: Reference[];
  /** Why it does not exist as written. A range that runs past the end has this and the part that exists. */
  problem: string | null;
}

function referencesOf({ from, to }: ParsedPassage): Reference[] {
  if (bookNames.indexOf(to.book) < bookNames.indexOf(from.book)) {
    throw new BadReferenceError(`${to.book} comes before ${from.book}.`);
  }
  return bookNames.slice(bookNames.indexOf(from.book), bookNames.indexOf(to.book) + 1).map((book) => {
    const start = book === from.book ? from : { chapter: 1, verse: 1 };
    const end =
      book === to.book
        ? { endChapter: to.chapter, endVerse: to.verse }
        : { endChapter: chaptersInBook(book) };
    return makeReference({ book, chapter: start.chapter, verse: start.verse, ...end });
  });
}

function mentionOf(passage: ParsedPassage): ReferenceMention {
  const { start, end, to, overrun } = passage;
  try {
    const references = referencesOf(passage);
    const last = makeReference({ ...to, verse: versesInChapter(to.book, to.chapter) });
    return {
      start,
      end,
      references,
      problem: overrun ? `The passage can run only to ${formatReference(last)}.` : null,
    };
  } catch (error) {
    if (!(error instanceof BadReferenceError)) throw error;
    return { start, end, references: [], problem: error.message };
  }
}

const LIKE_A_REFERENCE =
  /\b((?:[1-4] )?[A-Z][a-z]{2,30}) \d{1,3}:\d{1,3}(?:[-–]\d{1,3}(?::\d{1,3})?)?(?!\d| ?[ap]\.?m\b)/g;
/** Words that come before a time of day, or before a chapter and verse whose book was named earlier. */
const NOT_A_BOOK =
  /^(\w+day|Tomorrow|Tonight|About|After|Around|Before|Between|From|Since|Till|Until|Verses?|Chapters?|See|Read|Compare|Also|And|But|Then|The|For|While|When|Here|Now)$/;

function unknownBooks(text: string, known: ReferenceMention[]): ReferenceMention[] {
  return [...text.matchAll(LIKE_A_REFERENCE)]
    .filter(([, name = '']) => !NOT_A_BOOK.test(name))
    .map(({ 0: whole, 1: name, index }) => ({
      start: index,
      end: index + whole.length,
      references: [],
      problem: `“${name}” is not one of this Bible’s 66 books.`,
    }))
    .filter(({ start, end }) => !known.some((mention) => mention.start < end && start < mention.end));
}

/** Every reference in a stretch of prose, in order, those that do not exist included. */
export async function findReferences(text: string): Promise<ReferenceMention[]> {
  const tidied = tidy(text);
  if (!/\d/.test(tidied)) return [];
  const known = (await parseCitations(tidied)).flatMap((passages) => {
    const prose = passages.findIndex((passage) => readsAsProse(text, passage));
    const resumes = passages.findIndex(
      (passage, place) => place > prose && passage.from.book !== passages[prose]?.from.book,
    );
    return passages
      .filter((_, place) => prose < 0 || place < prose || (resumes >= 0 && place >= resumes))
      .map(mentionOf);
  });
  return [...known, ...unknownBooks(text, known)].sort((one, other) => one.start - other.start);
}
