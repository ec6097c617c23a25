import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import ExcelJS from 'exceljs';
import JSZip from 'jszip';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { runCommand } from '../../../../../../tests/support/command';
import { databases, startServer, type TestServer } from '../../../../../../tests/support/server';
import { newEditor, type Editor } from '../testing/editors';
import { writeCsv } from './csv';
import { readDates } from './dates';
import { readPlan } from './read-file';
import { writeXlsx } from './xlsx';

const HEADER = 'date,passage,title,body,question';
const CLEAN = `${HEADER}\n2031-01-20,John 15:1-8,Café,"One, two;\n\nthree.",Why?\n`;
const TEXT = { passage: 'John 15:1-8', title: 'Café', body: 'One, two;\n\nthree.', question: 'Why?' };
const read = (file: string | Buffer) => readPlan(Buffer.from(file));

describe('reading a file', () => {
  test.each([
    CLEAN,
    `\uFEFF${CLEAN.replaceAll('\n', '\r\n')}`,
    'sep=;\nPlan for January, 2031;;\n;;\n Title ;DATE;Question;Owner;Body;passage\n\nCafe\u0301;20.01.2031;Why?;Ann;"One, two;\n\nthree.";jn 15.1–8\n;;;;;\n',
    `${HEADER.replaceAll(',', '\t')}\rMonday, January 20th, 2031\tJohn 15:1-8\tCafé\t"One, two;\r\rthree."\tWhy?`,
  ])('%j', async (file) => {
    expect(await read(file)).toMatchObject({ days: [{ date: '2031-01-20', text: TEXT }], errors: [] });
  });

  test('a workbook with notes, a merged title, a real date, rich text, a formula and a whole-sheet name', async () => {
    const workbook = new ExcelJS.Workbook();
    workbook.addWorksheet('Notes').addRow(['Date', 'of our next meeting']);
    const sheet = workbook.addWorksheet('January');
    const title = { richText: [{ text: 'Ca' }, { text: 'fé', font: { bold: true } }] };
    sheet.addRows([
      ['Our plan'],
      [],
      HEADER.split(','),
      [new Date('2031-01-20'), TEXT.passage, title, TEXT.body, { formula: 'A1', result: 'Why?' }],
    ]);
    sheet.mergeCells('A1:E1');
    sheet.getCell('A3').name = 'all';
    const zip = await JSZip.loadAsync(await workbook.xlsx.writeBuffer());
    zip.file(
      'xl/workbook.xml',
      (await zip.file('xl/workbook.xml')!.async('string')).replace('$A$3', '$A$1:$XFD$1048576'),
    );
    expect(await read(await zip.generateAsync({ type: 'nodebuffer' }))).toMatchObject({
      days: [{ place: 'Row 4', date: '2031-01-20', text: TEXT }],
      errors: [],
    });
  });

  test.each([
    '2031/1/20',
    '20310120',
    '20-Jan-31',
    '1/20/2031',
    '20 January 2031',
    '2031-01-20T00:00:00Z',
    '47868',
  ])('the date %s', (typed) => {
    expect(readDates([typed])).toEqual([{ date: '2031-01-20' }]);
  });

  test('a date that could be read two ways is refused, unless the rest of its column settles it', () => {
    const refusal = { problem: '“03/04/2031” could be read two ways. Write it as 2031-04-03 or 2031-03-04.' };
    expect(readDates(['03/04/2031', '04/04/2031'])).toEqual([refusal, { date: '2031-04-04' }]);
    expect(readDates(['03/04/2031', '13/04/2031', '04/14/2031'])[0]).toEqual(refusal);
    expect(readDates(['03/04/2031', '13/04/2031'])[0]).toEqual({ date: '2031-04-03' });
    expect(readDates(['03/04/2031', '03/14/2031'])[0]).toEqual({ date: '2031-03-04' });
  });

  test.each([
    ['', 'No header was found'],
    [HEADER, 'no devotionals below the header'],
    ['date,passage,title,body\n', 'Row 1: The header has no column for question'],
    [`${HEADER},Title\n`, 'two columns for title'],
    [`${CLEAN}2031-02-29,John 1:1,T,B,Q`, 'Row 3, date: “2031-02-29” is not a date'],
    [`${CLEAN}\n20 Jan 2031,John 1:1,T,B,Q`, 'Row 4, date: 2031-01-20 is given twice. Row 2'],
    [`${CLEAN}2031-01-21,John 3:37,T,B,Q`, 'Row 3, passage: John 3 ends at verse 36'],
    [`${CLEAN}2031-01-21,John 1:1,T,,Q`, 'Row 3, body: This is required'],
    [`${CLEAN}2031-01-21,John 1:1,T,One, two,Q`, 'Row 3: It has more cells than the header'],
    [`${CLEAN}2031-01-21,John 1:1,T,"Open,Q`, 'Row 3: A quoted cell is not closed'],
    [Buffer.from(CLEAN, 'latin1'), 'Save it as “CSV UTF-8”'],
    ['PK\x03\x04 and no more', 'This workbook is damaged'],
  ])('%j is refused', async (file, cause) => {
    expect((await read(file)).errors).toEqual([expect.stringContaining(cause)]);
  });

  test('too many rows, and a workbook that unpacks too far, are refused', async () => {
    expect((await read(`${HEADER}\n${'a,b,c,d,e\n'.repeat(5001)}`)).errors).toEqual([
      'A file may hold at most 5,000 devotionals.',
    ]);
    const zip = new JSZip().file('xl/sharedStrings.xml', Buffer.alloc(31 * 1024 * 1024));
    const packed = await zip.generateAsync({
      type: 'nodebuffer',
      compression: 'DEFLATE',
      compressionOptions: { level: 1 },
    });
    expect((await read(packed)).errors).toEqual(['This workbook unpacks to more than 30 MB.']);
  });

  test('exported cells never run as formulas, and come back as they were', async () => {
    const text = { title: '=1+1', body: '@SUM(A1)\n-2', question: "'+3" };
    const table = [HEADER.split(','), ['2031-01-20', 'John 1:1', ...Object.values(text)]];
    expect(writeCsv(table).toString()).toContain(`"'=1+1","'@SUM(A1)\n-2","''+3"`);
    const workbook = await writeXlsx(table);
    expect(
      await (await JSZip.loadAsync(workbook)).file('xl/worksheets/sheet1.xml')!.async('string'),
    ).not.toContain('<f>');
    for (const file of [writeCsv(table), workbook]) expect((await read(file)).days).toMatchObject([{ text }]);
  });
});

describe.each(databases)('importing on %s', (database) => {
  let server: TestServer;
  let editor: Editor;
  beforeAll(async () => {
    server = await startServer({ database });
    editor = await newEditor(server);
  });
  afterAll(() => server.stop());
  const title = async () =>
    (await server.call('GET', '/content/days?from=2031-01-20&to=2031-01-20')).body.days[0].devotional.title;

  test('a preview, a faulty file and a stale preview publish nothing', async () => {
    const before = await title();
    const { rows, edition } = (await editor.upload('import/preview', CLEAN)).body;
    expect(rows).toMatchObject([{ date: '2031-01-20', change: { replaces: before, isEditors: false } }]);
    expect((await editor.upload('import', `${CLEAN}someday,John 1:1,T,B,Q`)).status).toBe(422);
    await editor.act('devotional/date:2031-01-20', 'draft');
    expect((await editor.upload(`import?edition=${edition}`, CLEAN)).status).toBe(409);
    expect(await title()).toBe(before);
  });

  test('the command imports, and what it exports imports again unchanged', async () => {
    const run = (...args: string[]) => runCommand(server.env, 'content', ...args);
    const file = (name: string) => join(server.env.DATA_DIR!, name);
    writeFileSync(file('large.csv'), CLEAN.padEnd(10 * 1024 * 1024 + 1));
    await expect(run('import', file('large.csv'))).rejects.toThrow('at most 10 MB');
    writeFileSync(file('plan.csv'), CLEAN);
    expect(await run('import', file('plan.csv'))).toBe('Devotionals published: 1. Unchanged: 0.');
    expect(await title()).toBe('Café');
    for (const name of ['out.csv', 'out.xlsx']) {
      await run('export', file(name), '--from', '2031-01-01', '--to', '2031-01-31');
      expect(await run('import', file(name))).toBe('Devotionals published: 0. Unchanged: 31.');
    }
  });
});
