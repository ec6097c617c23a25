import type { Database } from '../../db/schema';
import { HttpError } from '../../http/errors';
import type { PieceId, Version } from './contract';

export interface Revision extends PieceId {
  /** The revision that the editor began from. */
  after: number;
  action: Version['action'];
  authorId: string | null;
  at: number;
  /** The words that the history keeps. */
  body?: object | null;
  /** Left out, any draft stays. */
  draft?: object | null;
}

export function changedMeanwhile(message = 'Another editor changed this while you had it open.'): HttpError {
  return new HttpError(409, 'changed_meanwhile', message);
}

const toJson = (value: object | null | undefined): string | null => (value ? JSON.stringify(value) : null);

/** Takes the piece's next revision, or throws if another editor has. Call it in the transaction of the change. */
export async function addRevision(transaction: Database, change: Revision): Promise<void> {
  const { kind, key, after, action, authorId, at, body, draft } = change;
  const revision = after + 1;
  await transaction
    .insertInto('content_edit')
    .values({ kind, key, revision: 0 })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const { numUpdatedRows } = await transaction
    .updateTable('content_edit')
    .set({ revision, ...(draft !== undefined && { draft: toJson(draft) }) })
    .where('kind', '=', kind)
    .where('key', '=', key)
    .where('revision', '=', after)
    .executeTakeFirst();
  if (numUpdatedRows === 0n) throw changedMeanwhile();
  const source = authorId ? 'editor' : 'operator';
  await transaction
    .insertInto('content_revision')
    .values({ kind, key, revision, action, json: toJson(body), source, created_at: at })
    .execute();
  if (authorId) {
    await transaction
      .insertInto('content_author')
      .values({ kind, key, revision, user_id: authorId })
      .execute();
  }
}

export async function writePiece(
  transaction: Database,
  { kind, key }: PieceId,
  columns: { edited?: number; body?: string | null; reviewed?: number },
): Promise<void> {
  await transaction
    .insertInto('content_piece')
    .values({ kind, key, ...columns })
    .onConflict((conflict) => conflict.columns(['kind', 'key']).doUpdateSet(columns))
    .execute();
}
