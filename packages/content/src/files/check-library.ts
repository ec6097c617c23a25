import { datesBetween } from '@devotional/domain';
import { bookNames, bookSlug } from '@devotional/scripture';
import { splitWords } from '@devotional/scripture/search';
import { calendarDay } from '../calendar';
import { checkDevotional } from '../checks/check-devotional';
import { checkLesson, checkPath } from '../checks/check-lesson';
import { checkBookNotes, checkGlossaryEntry, checkStudyNote } from '../checks/check-notes';
import { advice, blocker, type Finding } from '../checks/finding';
import { checkSameness } from './check-sameness';
import { readLibrary, type LibrarySource, type Piece } from './read-library';
import type { LibraryFinding } from './source-file';

const LEAP_YEAR_DAYS = datesBetween('2028-01-01', '2028-12-31').map(calendarDay);

async function checkEach(
  pieces: Piece<unknown>[],
  check: (input: unknown) => Promise<Finding[]>,
): Promise<LibraryFinding[]> {
  const findings: LibraryFinding[] = [];
  for (const piece of pieces) findings.push(...(await check(piece.value)).map(piece.place));
  return findings;
}

/** Reports each piece whose key an earlier one has. */
function repeats<Value>(
  pieces: Piece<Value>[],
  severity: typeof advice,
  field: string,
  keyOf: (value: Value) => string | number | null,
): LibraryFinding[] {
  const firsts = new Map<string | number, Piece<Value>>();
  return pieces.flatMap((piece) => {
    const key = keyOf(piece.value);
    if (key === null) return [];
    const first = firsts.get(key) ?? piece;
    firsts.set(key, first);
    if (first === piece) return [];
    const { file, line } = first.place(severity([field], ''));
    return piece.place(severity([field], `This is the same as in ${file}:${line}.`));
  });
}

function checkRepeats({
  devotionals,
  paths,
  lessons,
  studyNotes,
  bookNotes,
  glossary,
}: LibrarySource): LibraryFinding[] {
  const titleOf = ({ title }: { title: string }): string => splitWords(title).join(' ');
  return [
    ...repeats(devotionals, blocker, 'slug', ({ slug }) => slug),
    ...repeats(devotionals, blocker, 'daysFromEaster', ({ daysFromEaster }) => daysFromEaster),
    ...repeats(devotionals, advice, 'title', titleOf),
    ...repeats(devotionals, advice, 'passage', ({ passage }) => passage),
    ...repeats(paths, advice, 'title', titleOf),
    ...repeats(paths, advice, 'order', ({ order }) => order),
    ...repeats(lessons, blocker, 'id', ({ id }) => id),
    ...repeats(lessons, blocker, 'order', ({ pathId, order }) => `${pathId} ${order}`),
    ...repeats(lessons, advice, 'title', titleOf),
    ...repeats(studyNotes, blocker, 'id', ({ id }) => id),
    ...repeats(bookNotes, blocker, 'book', ({ book }) => book),
    ...repeats(glossary, advice, 'word', ({ word, only }) => (only ? null : word.toLowerCase())),
  ];
}

function checkNothingMissing({ files, paths, lessons }: LibrarySource): LibraryFinding[] {
  const wanted = new Map([
    ...LEAP_YEAR_DAYS.map((day) => [`devotionals/calendar/${day}.yaml`, 'this day has no reading'] as const),
    ...lessons.map(({ value }) => [`paths/${value.pathId}/path.yaml`, 'its lessons have no path'] as const),
    ...bookNames.map((book) => [`notes/books/${bookSlug(book)}.yaml`, `${book} has no notes`] as const),
    ['glossary.yaml', 'no old word is explained'],
  ]);
  const missing = [...wanted].filter(([file]) => !files.includes(file));
  const lockedPaths = paths.filter(
    (path) => !lessons.some(({ value }) => value.pathId === path.value.id && value.isIntro),
  );
  return [
    ...missing.map(([file, loss]) => ({
      ...blocker([], `This file is missing, so ${loss}.`),
      file,
      line: null,
    })),
    ...lockedPaths.map((path) =>
      path.place(advice([], 'This path has no introductory lesson for free members.')),
    ),
  ];
}

/** Every fault in a folder laid out like `content/`, in the order of files and lines. */
export async function checkLibrary(folder: string): Promise<LibraryFinding[]> {
  const library = readLibrary(folder);
  return [
    ...library.findings,
    ...(await checkEach(library.devotionals, checkDevotional)),
    ...(await checkEach(library.paths, checkPath)),
    ...(await checkEach(library.lessons, checkLesson)),
    ...(await checkEach(library.studyNotes, checkStudyNote)),
    ...(await checkEach(library.bookNotes, checkBookNotes)),
    ...(await checkEach(library.glossary, checkGlossaryEntry)),
    ...checkRepeats(library),
    ...checkNothingMissing(library),
    ...checkSameness(library),
  ].sort((one, other) => one.file.localeCompare(other.file, 'en') || (one.line ?? 0) - (other.line ?? 0));
}
