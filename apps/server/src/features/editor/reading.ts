import { datesBetween } from '@devotional/domain';
import { bookNames } from '@devotional/scripture';
import type { Context } from '../../context';
import { fieldSchemas } from './contract';
import type { CalendarDay, Kind, Piece, PieceId, PieceSummary, Report, Version } from './contract';
import { dateOf } from './keys';
import { firstPublished, parseBody, readOne, readStored, summarise, type Stored } from './stored';

const VERSIONS_A_PAGE = 30;
const byName = new Intl.Collator('en', { numeric: true }).compare;

function sortName({ kind, key, title }: PieceSummary): string {
  if (kind === 'bookNotes') return String(bookNames.findIndex((book) => book === key));
  return kind === 'studyNote' ? title : key;
}

export async function listPieces({ db }: Context, kind: Kind): Promise<PieceSummary[]> {
  return [...(await readStored(db, kind)).values()]
    .filter(({ published, draft, withdrawn }) => published ?? draft ?? withdrawn)
    .map(summarise)
    .sort((one, other) => one.order - other.order || byName(sortName(one), sortName(other)));
}

/** The yearly devotional that a date has when no editor has written one for it. */
export async function readBeneath(
  { db, content }: Pick<Context, 'db' | 'content'>,
  { key }: PieceId,
): Promise<Stored | undefined> {
  const date = dateOf(key);
  const places = date ? content.placesOf(date).slice(1) : [];
  return firstPublished(await readStored(db, 'devotional', places), places);
}

export async function readPiece(context: Context, id: PieceId): Promise<Piece> {
  const piece = await readOne(context.db, id);
  const beneath = await readBeneath(context, id);
  const date = dateOf(id.key);
  const start = piece.draft ?? piece.published ?? piece.withdrawn ?? beneath?.published;
  const next = id.kind === 'path' && !start ? (await listPieces(context, 'path')).length + 1 : undefined;
  return {
    ...summarise(piece),
    revision: piece.revision,
    fields: fieldSchemas[id.kind].parse(start ?? { order: next }),
    beneath: beneath?.key ?? (date && context.content.placesOf(date).at(-1)) ?? null,
  };
}

/** A page of versions, the newest first. The last page ends with the starter library's, if it has one. */
export async function readHistory(
  { db }: Context,
  { kind, key }: PieceId,
  before?: number,
): Promise<{ versions: Version[]; more: boolean }> {
  const rows = await db
    .selectFrom('content_revision')
    .select(['revision', 'action', 'json', 'source', 'created_at'])
    .select((row) =>
      row
        .selectFrom('content_author as author')
        .innerJoin('account', 'account.user_id', 'author.user_id')
        .select('email')
        .whereRef('author.kind', '=', 'content_revision.kind')
        .whereRef('author.key', '=', 'content_revision.key')
        .whereRef('author.revision', '=', 'content_revision.revision')
        .as('email'),
    )
    .where('kind', '=', kind)
    .where('key', '=', key)
    .$if(before !== undefined, (query) => query.where('revision', '<', before ?? 0))
    .orderBy('revision', 'desc')
    .limit(VERSIONS_A_PAGE + 1)
    .execute();
  const versions = rows.slice(0, VERSIONS_A_PAGE).map((row): Version => ({
    revision: row.revision,
    action: row.action,
    author: row.email ?? (row.source === 'editor' ? 'a former editor' : 'the server’s operator'),
    at: new Date(row.created_at).toISOString(),
    fields: row.json ? fieldSchemas[kind].parse(parseBody(row.json)) : null,
  }));
  const more = rows.length > VERSIONS_A_PAGE;
  const { shipped } = await readOne(db, { kind, key });
  if (shipped && !more) {
    const fields = fieldSchemas[kind].parse(shipped);
    versions.push({ revision: 0, action: 'library', author: null, at: null, fields });
  }
  return { versions, more };
}

export async function readCalendar(
  { db, content }: Context,
  from: string,
  to: string,
): Promise<CalendarDay[]> {
  const dates = datesBetween(from, to);
  const pieces = await readStored(db, 'devotional', dates.flatMap(content.placesOf));
  return dates.map((date) => {
    const places = content.placesOf(date);
    const reading = firstPublished(pieces, places);
    return {
      date,
      reading: reading ? summarise(reading) : null,
      draftKey: places.find((place) => pieces.get(place)?.draft) ?? null,
    };
  });
}

export async function readReports({ db, reportedReplies }: Context): Promise<Report[]> {
  const reports = await reportedReplies.list();
  const notes = await readStored(db, 'studyNote', [...new Set(reports.flatMap((report) => report.notes))]);
  return reports.map((report) => ({
    ...report,
    notes: report.notes.flatMap((id) => notes.get(id) ?? []).map(summarise),
  }));
}
