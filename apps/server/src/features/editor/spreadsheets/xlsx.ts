import ExcelJS from 'exceljs';
import JSZip from 'jszip';
import { COLUMNS_READ, ROWS_READ, tooManyRows, UnreadableFileError, type Row, type Sheet } from './sheet';

const UNPACKED_LIMIT_MB = 30;
const NEEDED_PART =
  /^xl\/(workbook|styles|sharedStrings|worksheets\/[^/]+|_rels\/workbook\.xml)\.(xml|rels)$/;
/** The reader would expand these to every cell that they cover, or look for parts that are left out. */
const IGNORED_NODES = [
  'cols',
  'mergeCells',
  'dataValidations',
  'conditionalFormatting',
  'hyperlinks',
  'drawing',
  'picture',
  'tableParts',
  'extLst',
];
const COLUMN_WIDTHS = [12, 22, 30, 90, 40, 40, 40, 22];

/** A workbook with only the parts that hold cells. A zip can lie about sizes, so the bytes are counted. */
async function unpack(bytes: Buffer): Promise<ArrayBuffer> {
  const kept = new JSZip();
  let room = UNPACKED_LIMIT_MB * 1024 * 1024;
  for (const part of (await JSZip.loadAsync(bytes)).file(NEEDED_PART)) {
    const chunks: Buffer[] = [];
    await new Promise((resolve, reject) => {
      const stream = part.nodeStream().on('error', reject).on('end', resolve);
      stream.on('data', (chunk: Buffer) => {
        room -= chunk.length;
        if (room >= 0) return void chunks.push(chunk);
        stream.pause();
        reject(new UnreadableFileError(`This workbook unpacks to more than ${UNPACKED_LIMIT_MB} MB.`));
      });
    });
    // Named ranges are expanded cell by cell too, and the reader cannot be told to ignore them.
    kept.file(
      part.name,
      Buffer.concat(chunks)
        .toString()
        .replace(/<(\/?)definedName/g, '<$1ignoredName'),
    );
  }
  return kept.generateAsync({ type: 'arraybuffer' });
}

function textOf(value: ExcelJS.CellValue): string {
  if (value === null || value === undefined) return '';
  if (value instanceof Date) return value.toISOString();
  if (typeof value !== 'object') return String(value).replace(/\r\n?/g, '\n');
  if ('richText' in value) return textOf(value.richText.map(({ text }) => text).join(''));
  if ('error' in value) return '';
  return textOf('hyperlink' in value ? value.text : value.result);
}

export async function readXlsx(bytes: Buffer): Promise<Sheet[]> {
  let rowsRead = 0;
  try {
    const workbook = await new ExcelJS.Workbook().xlsx.load(await unpack(bytes), {
      ignoreNodes: IGNORED_NODES,
    });
    return workbook.worksheets
      .filter(({ state }) => state !== 'hidden' && state !== 'veryHidden')
      .map((worksheet) => {
        const rows: Row[] = [];
        worksheet.eachRow((row, number) => {
          const cells = Array.from((row.values as ExcelJS.CellValue[]).slice(1, COLUMNS_READ + 1), textOf);
          if (!cells.some((cell) => cell.trim())) return;
          if (++rowsRead > ROWS_READ) throw tooManyRows();
          rows.push({ number, cells });
        });
        return { name: worksheet.name, rows };
      });
  } catch (error) {
    if (error instanceof UnreadableFileError) throw error;
    throw new UnreadableFileError('This workbook is damaged, or is not xlsx. Save it again as xlsx.');
  }
}

/** Every cell is stored as text, which a spreadsheet never evaluates. */
export async function writeXlsx(rows: string[][]): Promise<Buffer> {
  const workbook = new ExcelJS.Workbook();
  const sheet = workbook.addWorksheet('Devotionals', { views: [{ state: 'frozen', ySplit: 1 }] });
  const style = { numFmt: '@', alignment: { wrapText: true, vertical: 'top' } } as const;
  sheet.columns = COLUMN_WIDTHS.map((width) => ({ width, style }));
  sheet.addRows(rows);
  sheet.getRow(1).font = { bold: true };
  return Buffer.from(await workbook.xlsx.writeBuffer());
}
