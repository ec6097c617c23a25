import { createHash } from 'node:crypto';
import { checkDevotional } from '@devotional/content/checks';
import { datesBetween } from '@devotional/domain';
import type { Context } from '../../../context';
import { HttpError } from '../../../http/errors';
import { isSameDevotional, withSlug } from '../bodies';
import type { ImportPreview, ImportRow } from '../contract';
import { addRevision, changedMeanwhile, writePiece } from '../revisions';
import { firstPublished, readStored, type Stored } from '../stored';
import { writeCsv } from './csv';
import { describeFault, readPlan, type PlannedDay } from './read-file';
import { COLUMNS, HEADINGS, type Column } from './sheet';

/** Checking quotations is slow, so a preview advises on a year of rows. */
const ROWS_ADVISED = 366;
const TEXT_COLUMNS = COLUMNS.filter((column): column is Exclude<Column, 'date'> => column !== 'date');

interface Placed extends PlannedDay {
  key: string;
  revision: number;
  reading: Stored | undefined;
  changes: boolean;
}

async function place(
  { db, content }: Pick<Context, 'db' | 'content'>,
  days: PlannedDay[],
): Promise<{ placed: Placed[]; edition: string }> {
  const pieces = await readStored(db, 'devotional', [
    ...new Set(days.flatMap(({ date }) => content.placesOf(date))),
  ]);
  const placed = days.map((day) => {
    const key = `date:${day.date}`;
    const reading = firstPublished(pieces, content.placesOf(day.date));
    const changes = TEXT_COLUMNS.some((column) => reading?.published?.[column] !== day.text[column]);
    return { ...day, key, revision: pieces.get(key)?.revision ?? 0, reading, changes };
  });
  const revisions = placed.map(({ revision, reading }) => [revision, reading?.key, reading?.revision]);
  return { placed, edition: createHash('sha256').update(JSON.stringify(revisions)).digest('hex') };
}

export async function previewImport(context: Context, bytes: Buffer): Promise<ImportPreview> {
  const { days, errors } = await readPlan(bytes);
  const { placed, edition } = await place(context, days);
  const rows: ImportRow[] = [];
  for (const [index, { place, date, text, reading, changes }] of placed.entries()) {
    const findings = changes && index < ROWS_ADVISED ? await checkDevotional(text) : [];
    const change = { replaces: reading?.published?.title ?? null, isEditors: reading?.edited ?? false };
    const { title, passage } = text;
    rows.push({
      place,
      date,
      title,
      passage,
      change: changes ? change : null,
      advice: findings.map(describeFault),
    });
  }
  return { rows, errors, edition };
}

/** Publishes every row for its date, or none. With a preview's `edition`, it refuses if those dates have changed. */
export async function importPlan(
  { content, now }: Context,
  bytes: Buffer,
  authorId: string | null,
  previewed?: string,
): Promise<{ published: number; unchanged: number }> {
  const { days, errors } = await readPlan(bytes);
  if (errors.length > 0)
    throw new HttpError(422, 'cannot_import', [...errors, 'Nothing was imported.'].join('\n'));
  return content.change(async (transaction) => {
    const { placed, edition } = await place({ db: transaction, content }, days);
    if (previewed !== undefined && previewed !== edition)
      throw changedMeanwhile(
        'Another editor changed some of these dates. Nothing was imported. Look at the preview again.',
      );
    const changed = placed.filter(({ changes }) => changes);
    for (const { key, revision, text, reading } of changed) {
      const earlier = reading?.published;
      // A spreadsheet has no column for the theme.
      const theme = isSameDevotional(text, earlier) ? (earlier?.theme ?? null) : null;
      const body = withSlug({ ...text, theme }, [earlier]);
      const id = { kind: 'devotional', key } as const;
      await addRevision(transaction, { ...id, after: revision, action: 'import', authorId, at: now(), body });
      await writePiece(transaction, id, { edited: 1, body: JSON.stringify(body) });
    }
    return { published: changed.length, unchanged: placed.length - changed.length };
  });
}

/** What members read on each date, in the columns of an import. */
export async function exportPlan(
  { db, content }: Context,
  { from, to, format }: { from: string; to: string; format: 'csv' | 'xlsx' },
): Promise<Buffer> {
  const dates = datesBetween(from, to);
  const pieces = await readStored(db, 'devotional', dates.flatMap(content.placesOf));
  const rows = dates.flatMap((date) => {
    const body = firstPublished(pieces, content.placesOf(date))?.published;
    return body ? [[date, ...TEXT_COLUMNS.map((column) => body[column] ?? '')]] : [];
  });
  const table = [Object.values(HEADINGS), ...rows];
  return format === 'csv' ? writeCsv(table) : (await import('./xlsx')).writeXlsx(table);
}
