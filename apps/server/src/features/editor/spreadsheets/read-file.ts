import { devotionalTextSchema, type DevotionalText } from '@devotional/content';
import type { LocalDate } from '@devotional/domain';
import { tidy } from '../checking';
import { fieldSchemas } from '../contract';
import { readCsv } from './csv';
import { readDates } from './dates';
import {
  columnOf,
  findHeader,
  HEADINGS,
  REQUIRED,
  ROW_LIMIT,
  tooManyRows,
  UnreadableFileError,
} from './sheet';
import type { Column, Sheet } from './sheet';

export interface PlannedDay {
  place: string;
  date: LocalDate;
  text: DevotionalText;
}

interface Entry {
  place: string;
  cells: Partial<Record<Column, string>>;
  overflows: boolean;
}

async function readSheets(bytes: Buffer): Promise<Sheet[]> {
  const isZip = bytes.subarray(0, 4).equals(Buffer.from('PK\x03\x04'));
  return isZip ? (await import('./xlsx')).readXlsx(bytes) : readCsv(bytes);
}

function entriesOf({ name, rows }: Sheet, isOneOfSeveral: boolean): Entry[] {
  const placeOf = (number: number): string =>
    isOneOfSeveral ? `Sheet “${name}”, row ${number}` : `Row ${number}`;
  const { header, missing } = findHeader(rows);
  if (!header) return [];
  if (missing.length > 0)
    throw new UnreadableFileError(
      `${placeOf(header.number)}: The header has no column for ${missing.join(', ')}.`,
    );
  const columns = header.cells.map(columnOf);
  const twice = columns.find((column, index) => column && columns.indexOf(column) < index);
  if (twice)
    throw new UnreadableFileError(
      `${placeOf(header.number)}: The header has two columns for ${HEADINGS[twice]}.`,
    );

  return rows
    .filter(({ number }) => number > header.number)
    .filter(({ cells }) => columns.some((column, index) => column && columnOf(cells[index] ?? '') !== column))
    .map(({ number, cells }) => ({
      place: placeOf(number),
      cells: Object.fromEntries(
        columns.flatMap((column, index) =>
          column ? [[column, cells[index]?.trim().normalize() ?? '']] : [],
        ),
      ),
      // A workbook's cells cannot slip sideways, as a CSV's do after an unquoted comma.
      overflows: name === '' && cells.slice(columns.length).some((cell) => cell.trim()),
    }))
    .filter(({ cells }) => Object.values(cells).some(Boolean));
}

async function readEntries(bytes: Buffer): Promise<Entry[]> {
  // A sheet of notes may have a cell that says “date”, so one with most of the header is taken as a plan.
  const sheets = (await readSheets(bytes)).filter(
    ({ rows }) => findHeader(rows).missing.length < REQUIRED.length / 2,
  );
  if (sheets.length === 0)
    throw new UnreadableFileError(
      `No header was found. One row must name the columns: ${REQUIRED.join(', ')}.`,
    );
  const entries = sheets.flatMap((sheet) => entriesOf(sheet, sheets.length > 1));
  if (entries.length === 0) throw new UnreadableFileError('There are no devotionals below the header.');
  if (entries.length > ROW_LIMIT) throw tooManyRows();
  return entries;
}

export function describeFault({ path, message }: { path: PropertyKey[]; message: string }): string {
  return `${HEADINGS[path[0] as Column]}: ${message}`;
}

async function readText(cells: Entry['cells']): Promise<{ text?: DevotionalText; faults: string[] }> {
  const given = fieldSchemas.devotional.safeParse(cells);
  if (!given.success) return { faults: given.error.issues.map(describeFault) };
  const { writing, faults } = await tidy({ kind: 'devotional', fields: given.data });
  const { data, error } = devotionalTextSchema.safeParse(writing.fields);
  const others = error?.issues.filter(({ path }) => !faults.some((fault) => fault.path[0] === path[0])) ?? [];
  return { text: data, faults: [...faults, ...others].map(describeFault) };
}

/** Reads a CSV or xlsx file. Each error names its row and its cause. */
export async function readPlan(bytes: Buffer): Promise<{ days: PlannedDay[]; errors: string[] }> {
  let entries: Entry[];
  try {
    entries = await readEntries(bytes);
  } catch (error) {
    if (error instanceof UnreadableFileError) return { days: [], errors: [error.message] };
    throw error;
  }

  const dates = readDates(entries.map(({ cells }) => cells.date ?? ''));
  const firstPlaces = new Map<LocalDate, string>();
  const days: PlannedDay[] = [];
  const errors: string[] = [];
  for (const [index, { place, cells, overflows }] of entries.entries()) {
    if (overflows) {
      errors.push(
        `${place}: It has more cells than the header. Put text that holds the separator in quotation marks.`,
      );
      continue;
    }
    const { text, faults } = await readText(cells);
    const read = dates[index] ?? { problem: '' };
    if (read.problem !== undefined) faults.unshift(`date: ${read.problem}`);
    else if (firstPlaces.has(read.date))
      faults.unshift(`date: ${read.date} is given twice. ${firstPlaces.get(read.date)} has it too.`);
    else {
      firstPlaces.set(read.date, place);
      if (text && faults.length === 0) days.push({ place, date: read.date, text });
    }
    errors.push(...faults.map((fault) => `${place}, ${fault}`));
  }
  return { days, errors };
}
