import { splitWords } from '@devotional/scripture/search';
import { devotionalProse } from '../checks/check-devotional';
import { sectionsProse } from '../checks/check-lesson';
import { bookProse } from '../checks/check-notes';
import { advice } from '../checks/finding';
import { maskQuotations, proseIn, type Prose } from '../checks/prose';
import type { LibrarySource, Piece } from './read-library';
import type { LibraryFinding } from './source-file';

/** Shorter sentences, such as "Amen.", are common property. */
const SHORTEST_SENTENCE = 7;
const OPENING_WORDS = 3;
const PIECES_AN_OPENING = 3;
/** The share of a path's quizzes that may have their answer in one place. */
const ANSWERS_IN_ONE_PLACE = 0.6;
const FEWEST_QUIZZES = 6;

function sharedSentences(pieces: (readonly [Piece<unknown>, Prose[]])[]): LibraryFinding[] {
  const firstUse = new Map<string, { piece: Piece<unknown>; prose: Prose }>();
  return pieces.flatMap(([piece, fields]) =>
    fields.flatMap((prose) =>
      maskQuotations(prose.text)
        .split(/(?<=[.?!])\s+/)
        .flatMap((sentence) => {
          const words = splitWords(sentence);
          if (words.length < SHORTEST_SENTENCE || sentence.includes('"')) return [];
          const first = firstUse.get(words.join(' ')) ?? { piece, prose };
          firstUse.set(words.join(' '), first);
          if (first.piece === piece) return [];
          const { file, line } = first.piece.place(advice(first.prose.path, ''));
          return piece.place(advice(prose.path, `This sentence is also in ${file}:${line}: ${sentence}`));
        }),
    ),
  );
}

function wornOpenings(pieces: (readonly [Piece<unknown>, Prose | undefined])[]): LibraryFinding[] {
  const users = new Map<string, string[]>();
  return pieces.flatMap(([piece, prose]) => {
    if (!prose) return [];
    const opening = splitWords(prose.text).slice(0, OPENING_WORDS).join(' ');
    const earlier = users.get(opening) ?? [];
    users.set(opening, [...earlier, piece.file]);
    if (earlier.length < PIECES_AN_OPENING) return [];
    return piece.place(
      advice(prose.path, `“${opening}” also opens ${earlier.slice(0, PIECES_AN_OPENING).join(', ')}.`),
    );
  });
}

function fixedAnswers({ paths, lessons }: LibrarySource): LibraryFinding[] {
  return paths.flatMap((path) => {
    const answers = lessons
      .filter((lesson) => lesson.value.pathId === path.value.id)
      .flatMap((lesson) => lesson.value.sections.flatMap((section) => section.answerIndex ?? []));
    const most = Math.max(...answers.map((answer) => answers.filter((other) => other === answer).length));
    if (answers.length < FEWEST_QUIZZES || most <= ANSWERS_IN_ONE_PLACE * answers.length) return [];
    return path.place(
      advice([], `${most} of this path’s ${answers.length} quizzes have their answer in one place.`),
    );
  });
}

export function checkSameness(library: LibrarySource): LibraryFinding[] {
  const { devotionals, lessons, studyNotes, bookNotes } = library;
  return [
    ...sharedSentences([
      ...devotionals.map((piece) => [piece, devotionalProse(piece.value)] as const),
      ...lessons.map((piece) => [piece, sectionsProse(piece.value.sections)] as const),
      ...studyNotes.map((piece) => [piece, proseIn(piece.value, ['text'])] as const),
      ...bookNotes.map((piece) => [piece, bookProse(piece.value)] as const),
    ]),
    ...wornOpenings(devotionals.map((piece) => [piece, proseIn(piece.value, ['body'])[0]] as const)),
    ...wornOpenings(lessons.map((piece) => [piece, sectionsProse(piece.value.sections)[0]] as const)),
    ...fixedAnswers(library),
  ];
}
