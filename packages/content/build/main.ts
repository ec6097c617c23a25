import { createHash } from 'node:crypto';
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { bookSlug } from '@devotional/scripture';
import type { Calendar } from '../src/calendar';
import { curlQuotes } from '../src/curl-quotes';
import { readLibrary, type Piece } from '../src/files/read-library';
import { describeFinding } from '../src/files/source-file';
import { buildPlans } from './plans';

const source = readLibrary(fileURLToPath(new URL('../../../content', import.meta.url)));
const folder = new URL('../generated/', import.meta.url);
const hash = createHash('sha256');

const values = <Value>(pieces: Piece<Value>[]): Value[] => pieces.map((piece) => piece.value);
const byOrder = (one: { order: number }, other: { order: number }): number => one.order - other.order;

/** Writes a JSON file, and returns the code that loads it. Bundlers follow only literal import() calls. */
function loaderOf(name: string, data: unknown): string {
  const json = JSON.stringify(data, (_, value: unknown) =>
    typeof value === 'string' ? curlQuotes(value) : value,
  );
  hash.update(json);
  writeFileSync(new URL(`${name}.json`, folder), json);
  return `() => import('./${name}.json')`;
}

/** The declarations keep tsc from reading the JSON. */
function writeModule(name: string, exports: Record<string, [type: string, code: string]>): void {
  const entries = Object.entries(exports);
  const code = entries.map(([key, [, value]]) => `export const ${key} = ${value};\n`);
  const declarations = entries.map(([key, [type]]) => `export const ${key}: ${type};\n`);
  const preamble = `import type { BookName } from '@devotional/scripture';
import type { BookNotes, Calendar, GlossaryEntry, LibraryDevotional, LibraryPath, ReadingPlan, StudyNote } from '../src';
type Loader<Data> = () => Promise<{ default: Data }>;
export {};
`;
  writeFileSync(new URL(`${name}.js`, folder), code.join(''));
  writeFileSync(new URL(`${name}.d.ts`, folder), preamble + declarations.join(''));
}

rmSync(folder, { recursive: true, force: true });
mkdirSync(folder);

const devotionals = values(source.devotionals);
const calendar: Calendar<string> = { days: {}, feasts: {} };
for (const { day, daysFromEaster, passage } of devotionals) {
  if (day !== null) calendar.days[day] = passage;
  if (daysFromEaster !== null) calendar.feasts[daysFromEaster] = passage;
}

const lessons = values(source.lessons).sort(byOrder);
const paths = values(source.paths)
  .sort(byOrder)
  .map((path) => ({ ...path, lessons: lessons.filter((lesson) => lesson.pathId === path.id) }));

const topics = values(source.studyNotes).filter((note) => note.kind === 'topics');
const otherNotes = values(source.studyNotes).filter((note) => note.kind !== 'topics');
const bookLoaders = values(source.bookNotes).map(
  (notes) => `  '${notes.book}': ${loaderOf(`notes-on-${bookSlug(notes.book)}`, notes)},\n`,
);

const plans = await buildPlans(
  new URL('../../../content/plans.yaml', import.meta.url),
  values(source.bookNotes),
);

writeModule('app', {
  plansLoader: ['Loader<ReadingPlan[]>', loaderOf('plans', plans)],
  passageCalendar: ['Calendar<string>', JSON.stringify(calendar)],
  bookNotesLoaders: ['Partial<Record<BookName, Loader<BookNotes>>>', `{\n${bookLoaders.join('')}}`],
  glossaryLoader: ['Loader<GlossaryEntry[]>', loaderOf('glossary', values(source.glossary))],
  topicsLoader: ['Loader<StudyNote[]>', loaderOf('topics', topics)],
});
writeModule('server', {
  devotionalsLoader: ['Loader<LibraryDevotional[]>', loaderOf('devotionals', devotionals)],
  pathsLoader: ['Loader<LibraryPath[]>', loaderOf('paths', paths)],
  otherNotesLoader: ['Loader<StudyNote[]>', loaderOf('other-notes', otherNotes)],
  hash: ['string', `'${hash.digest('hex')}'`],
});

for (const finding of source.findings) console.error(`content/${describeFinding(finding)}`);
if (source.findings.length > 0) process.exitCode = 1;
