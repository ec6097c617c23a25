import { createHash } from 'node:crypto';
import {
  bookNotesSchema,
  devotionalTextSchema,
  lessonTextSchema,
  pathTextSchema,
  studyNoteTextSchema,
  type DevotionalText,
} from '@devotional/content';
import type { Context } from '../../context';
import { HttpError } from '../../http/errors';
import type { PieceBodies } from '../content/tables';
import type { Writing } from './contract';
import { parentOf } from './keys';
import { readBeneath } from './reading';
import { parseBody, readOne, readStored, type Body, type Stored } from './stored';

type Reader = Pick<Context, 'db' | 'content'>;

/** A devotional that keeps its title or its passage is the same one, mended. */
export function isSameDevotional(text: DevotionalText, earlier: Body | null | undefined): boolean {
  return earlier?.title === text.title || earlier?.passage === text.passage;
}

/** Members' notes and check marks hang on the slug, so a mended devotional keeps the one it had. */
export function withSlug(
  text: DevotionalText,
  earlier: (Body | null | undefined)[],
): PieceBodies['devotional'] {
  const kept = earlier.find((body) => isSameDevotional(text, body))?.slug;
  const fresh = createHash('sha256').update(`${text.passage} ${text.title}`).digest('hex').slice(0, 10);
  return { ...text, slug: kept ?? fresh };
}

async function earlierDevotionals(reader: Reader, piece: Stored): Promise<(Body | null | undefined)[]> {
  const history = await reader.db
    .selectFrom('content_revision')
    .select('json')
    .where('kind', '=', piece.kind)
    .where('key', '=', piece.key)
    .where('action', 'in', ['publish', 'import'])
    .orderBy('revision', 'desc')
    .execute();
  const beneath = await readBeneath(reader, piece);
  return [
    piece.published ?? beneath?.published,
    ...history.map(({ json }) => parseBody(json)),
    piece.shipped,
  ];
}

async function lessonPlace({ db }: Reader, piece: Stored): Promise<{ pathId: string; order: number }> {
  const pathId = parentOf(piece.key);
  const path = await readOne(db, { kind: 'path', key: pathId });
  if (!(path.published ?? path.draft ?? path.withdrawn))
    throw new HttpError(404, 'not_found', 'This lesson’s path does not exist. Save the path first.');
  const orderOf = ({ published, withdrawn }: Stored): number | undefined => (published ?? withdrawn)?.order;
  const siblings = [...(await readStored(db, 'lesson')).values()].filter(
    ({ key }) => parentOf(key) === pathId,
  );
  return {
    pathId,
    order: orderOf(piece) ?? 1 + Math.max(0, ...siblings.map((lesson) => orderOf(lesson) ?? 0)),
  };
}

/** What members get of a piece that has passed its checks. */
export async function publishedBody(
  reader: Reader,
  piece: Stored,
  { kind, fields }: Writing,
): Promise<object> {
  const id = piece.key;
  switch (kind) {
    case 'devotional':
      return withSlug(devotionalTextSchema.parse(fields), await earlierDevotionals(reader, piece));
    case 'path':
      return { id, ...pathTextSchema.parse(fields), lessonOrder: fields.lessonOrder };
    case 'lesson':
      return { id, ...(await lessonPlace(reader, piece)), ...lessonTextSchema.parse(fields) };
    case 'studyNote':
      return { id, kind: parentOf(id), ...studyNoteTextSchema.parse(fields) };
    case 'bookNotes':
      return bookNotesSchema.parse({ ...fields, book: id });
  }
}
