import {
  countVerses,
  formatReference,
  makeReference,
  referenceAt,
  verseRange,
  type Reference,
} from '@devotional/scripture';
import { foldText } from '@devotional/scripture/search';
import type { Verdict } from '../model';
import type { FoundPassage } from './find-passages';
import { inThrees, type Library, type Stretch } from './library';
import type { Entry } from './name-index';

/** A note on a passage this many times longer than what was asked for doesn't explain it closely enough. */
const WIDEST_NOTE = 12;
const LONGEST_CITED_WHOLE = 6;

export function answerFrom({ id, kind, text, references }: Entry, lead = ''): Verdict {
  return {
    kind: 'answer',
    text: lead + text,
    citations: references,
    notes: ['sections', 'books', 'words'].includes(kind) ? [] : [id],
  };
}

export function surroundingsOf(
  library: Library,
  verse: number,
): { chapter?: Stretch; section?: Stretch; chapterName: string } {
  const { book, chapter } = referenceAt(verse);
  return {
    chapter: library.chapters[library.chapterOf[verse] ?? -1],
    section: library.sections[library.sectionOf[verse] ?? -1],
    chapterName: formatReference(makeReference({ book, chapter })),
  };
}

/** What a passage means: its own note if it has one, or else its place in its chapter. */
export function explainPassage(library: Library, reference: Reference, notesGiven: string[] = []): Verdict {
  const asked = verseRange(reference);
  const length = countVerses(reference);
  const name = formatReference(reference);
  const own = length <= LONGEST_CITED_WHOLE ? [name] : [];
  const [note] = library.passageNotes
    .filter(({ first, last }) => {
      const shared = Math.min(last, asked.last) - Math.max(first, asked.first) + 1;
      return shared >= length / 2 && last - first < WIDEST_NOTE * length;
    })
    .sort((one, other) => one.last - one.first - (other.last - other.first));
  const { chapter, section, chapterName } = surroundingsOf(library, asked.first);
  if (note && !notesGiven.includes(note.id))
    return answerFrom({ ...note, references: [...own, ...note.references] });

  const sections = library.sections
    .filter(({ first, last }) => first <= asked.last && last >= asked.first)
    .slice(0, 8);
  const isChapter = asked.first === chapter?.first && asked.last >= chapter.last;
  const text = isChapter
    ? [
        `In ${chapterName}: ${chapter.text}`,
        ...(sections.length > 1 ? [`Its parts are: ${sections.map((each) => each.text).join('; ')}.`] : []),
      ]
    : [
        `${name} belongs to the part of the chapter headed: ${section?.text ?? chapterName}.`,
        `Around it, in ${chapterName}: ${chapter?.text ?? ''}`,
      ];
  const citations =
    own.length > 0
      ? own
      : [
          ...(sections.length > 2
            ? sections.slice(0, 3).flatMap((each) => inThrees(each, 1))
            : inThrees(asked)),
        ];
  return { kind: 'answer', text: text.join('\n'), citations, notes: [] };
}

/** Points to the verses that match a question of fact. Search can't be sure that they answer it, and says so. */
export function pointToPassages(library: Library, passages: FoundPassage[], terms: string[]): Verdict {
  const citations = passages.map(({ first, last }) => formatReference(referenceAt(first, last)));
  const { chapter, section, chapterName } = surroundingsOf(library, passages[0]?.last ?? 0);
  const telling = chapter?.text.split(/(?<=[.!?]) /).find((sentence) => {
    const has = foldText(sentence);
    return terms.length > 1 && terms.every((term) => has.includes(term));
  });
  const pointer = `The closest match I can find is ${citations[0]} (${section?.text ?? chapterName}).`;
  const text = [
    telling ? `${telling} ${pointer}` : pointer,
    ...(citations.length > 1 ? ["If that isn't what you meant, these may be:"] : []),
  ];
  return { kind: 'answer', text: text.join('\n'), citations, notes: [] };
}
