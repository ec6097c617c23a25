export const FILE_LIMIT_BYTES = 10 * 1024 * 1024;
export const ROW_LIMIT = 5_000;
/** Room for a title and notes above the header. */
export const ROWS_READ = ROW_LIMIT + 100;
export const COLUMNS_READ = 200;

/** By the field that each fills, in the order of an export. */
export const HEADINGS = {
  date: 'date',
  passage: 'passage',
  title: 'title',
  body: 'body',
  question: 'question',
  context: 'context',
  prayer: 'prayer',
  further: 'further reading',
} as const;
export type Column = keyof typeof HEADINGS;
export const COLUMNS = Object.keys(HEADINGS) as Column[];
export const REQUIRED = COLUMNS.slice(0, 5);

/** A row that has something in it, numbered as a spreadsheet shows it. */
export interface Row {
  number: number;
  cells: string[];
}

export interface Sheet {
  name: string;
  rows: Row[];
}

/** A fault of the whole file. */
export class UnreadableFileError extends Error {}

export function tooManyRows(): UnreadableFileError {
  return new UnreadableFileError(`A file may hold at most ${ROW_LIMIT.toLocaleString('en-US')} devotionals.`);
}

export function columnOf(heading: string): Column | undefined {
  const letters = (words: string): string => words.toLowerCase().replace(/[^\p{L}\d]/gu, '');
  const wanted = letters(heading.slice(0, 100));
  return COLUMNS.find((column) => wanted === column || wanted === letters(HEADINGS[column]));
}

/** The row near the top that names the most required columns, and those that it lacks. */
export function findHeader(rows: Row[]): { header: Row | undefined; missing: Column[] } {
  let best = { header: undefined as Row | undefined, missing: REQUIRED };
  for (const row of rows.slice(0, ROWS_READ - ROW_LIMIT)) {
    const named = row.cells.map(columnOf);
    const missing = REQUIRED.filter((column) => !named.includes(column));
    if (missing.length < best.missing.length) best = { header: row, missing };
  }
  return best;
}
