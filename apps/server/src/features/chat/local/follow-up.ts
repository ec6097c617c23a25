import {
  BadReferenceError,
  makeReference,
  parseReference,
  referenceAt,
  verseRange,
  VERSES_IN_BIBLE,
} from '@devotional/scripture';
import type { Turn, Verdict } from '../model';
import { answerFrom, explainPassage, surroundingsOf } from './answers';
import type { Library } from './library';
import { ASKS_FOR_MORE, ASKS_WHAT_NEXT, NAMES_A_CHAPTER, NAMES_A_VERSE } from './wording';

/** Something that the conversation hasn't yet had: the chapter around its passage, further verses, then the book. */
function more(library: Library, replies: Turn[], passage: string): Verdict {
  const { first } = verseRange(passage);
  const { chapter, chapterName } = surroundingsOf(library, first);
  const shown = replies.map(({ text }) => text).join('\n');
  const unseen = (text = ''): boolean => !shown.includes(text.slice(0, 40));
  const further = replies.at(-1)?.citations?.filter((reference) => !shown.includes(`${reference}\n>`)) ?? [];
  const book = library.entries.get(`books.${referenceAt(first).book}`);
  if (unseen(chapter?.text)) {
    const text = `Here is the setting of ${passage}. In ${chapterName}: ${chapter?.text}${further.length > 0 ? '\nThese passages take it further.' : ''}`;
    return { kind: 'answer', text, citations: further.length > 0 ? further : [passage], notes: [] };
  }
  if (book && unseen(book.text)) return answerFrom(book, 'Here is the book that it comes from. ');
  return { kind: 'unknown', reason: "That's all I have on it." };
}

/** The answer to a question that makes sense only after the last reply, if it is one. */
export function followUp(library: Library, question: string, history: Turn[]): Verdict | null {
  const replies = history.filter(({ role }) => role === 'assistant');
  const passage = replies.at(-1)?.citations?.[0];
  if (!passage) return null;
  if (ASKS_FOR_MORE.test(question)) return more(library, replies, passage);

  const { book, chapter } = parseReference(passage);
  if (ASKS_WHAT_NEXT.test(question)) {
    const around = surroundingsOf(library, verseRange(passage).last);
    const after = ((/chapter/i.test(question) ? around.chapter : around.section)?.last ?? 0) + 1;
    const next = after < VERSES_IN_BIBLE ? surroundingsOf(library, after) : null;
    const stretch = /chapter/i.test(question) ? next?.chapter : next?.section;
    return stretch
      ? explainPassage(library, referenceAt(stretch.first, stretch.last))
      : { kind: 'unknown', reason: 'That is where the Bible ends.' };
  }

  const [, verse, endVerse] = (NAMES_A_VERSE.exec(question) ?? []).map(
    (digits) => Number(digits) || undefined,
  );
  const otherChapter = Number(NAMES_A_CHAPTER.exec(question)?.[1]) || undefined;
  if (!verse && !otherChapter) return null;
  try {
    return explainPassage(
      library,
      makeReference({ book, chapter: otherChapter ?? chapter, verse, endVerse }),
      replies.flatMap(({ notes = [] }) => notes),
    );
  } catch (error) {
    if (error instanceof BadReferenceError) return { kind: 'unknown', reason: error.message };
    throw error;
  }
}
