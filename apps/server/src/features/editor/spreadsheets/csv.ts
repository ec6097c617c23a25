import Papa from 'papaparse';
import { COLUMNS_READ, findHeader, ROWS_READ, tooManyRows, UnreadableFileError } from './sheet';
import type { Row, Sheet } from './sheet';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_WITHIN = 50_000;
/** Apostrophes are included so that text which begins with one survives an export and an import. */
const FORMULA = /^'*[=+\-@\t\r]/;

function decode(bytes: Buffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes).replace(/\r\n?/g, '\n');
  } catch {
    throw new UnreadableFileError(
      'This file is neither xlsx nor UTF-8 text. Save it as “CSV UTF-8” or as xlsx.',
    );
  }
}

function parse(text: string, delimiter: string): { rows: Row[]; brokenRow?: number } {
  const rows: Row[] = [];
  let number = 0;
  let brokenRow: number | undefined;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    fastMode: false,
    step({ data, errors }, parser) {
      number++;
      if (errors.length > 0) brokenRow ??= number;
      const cells = data
        .slice(0, COLUMNS_READ)
        .map((cell) => (cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell));
      if (cells.some((cell) => cell.trim())) rows.push({ number, cells });
      if (rows.length > ROWS_READ) parser.abort();
    },
  });
  return { rows, brokenRow };
}

export function readCsv(bytes: Buffer): Sheet[] {
  const text = decode(bytes);
  if (text.includes('\0'))
    throw new UnreadableFileError('This file is not plain text. Save it as “CSV UTF-8” or as xlsx.');
  // Prose is full of commas and semicolons, so only the header can tell which one divides the cells.
  const lacking = DELIMITERS.map(
    (delimiter) => findHeader(parse(text.slice(0, HEADER_WITHIN), delimiter).rows).missing.length,
  );
  const { rows, brokenRow } = parse(text, DELIMITERS[lacking.indexOf(Math.min(...lacking))] ?? ',');
  if (rows.length > ROWS_READ) throw tooManyRows();
  if (brokenRow) {
    throw new UnreadableFileError(
      `Row ${brokenRow}: A quoted cell is not closed properly. Inside one, write each quotation mark twice.`,
    );
  }
  return [{ name: '', rows }];
}

export function writeCsv(rows: string[][]): Buffer {
  // Without the byte-order mark, Excel misreads curly quotation marks.
  return Buffer.from(`${Papa.BYTE_ORDER_MARK}${Papa.unparse(rows, { escapeFormulae: FORMULA })}\r\n`);
}
