import type { Context } from '../../context';
import type { Database } from '../../db/schema';
import { HttpError } from '../../http/errors';
import { publishedBody } from './bodies';
import { checkWriting, parseWriting } from './checking';
import type { Action, PieceId } from './contract';
import { addRevision, changedMeanwhile, writePiece, type Revision } from './revisions';
import { readOne, type Stored } from './stored';

export interface Request {
  action: Action;
  revision: number;
  fields?: unknown;
}

function refused(message: string): HttpError {
  return new HttpError(422, 'cannot_publish', message);
}

async function unpublish(transaction: Database, piece: Stored, change: Revision): Promise<void> {
  // A day of the yearly calendar has nothing beneath it but the starter library's words.
  const fallsBack = piece.key.startsWith('day:') && piece.shipped !== null;
  if (fallsBack && !piece.edited) throw refused('Every day needs a reading. Replace this one instead.');
  await addRevision(transaction, { ...change, body: piece.published });
  await writePiece(transaction, piece, { edited: fallsBack ? 0 : 1, body: null, reviewed: 0 });
}

export async function changePiece(
  { db, content, now }: Context,
  authorId: string,
  id: PieceId,
  { action, revision, fields }: Request,
): Promise<void> {
  const change: Revision = { ...id, after: revision, action, authorId, at: now() };

  // Drafts leave the content's version alone, so that members' apps fetch nothing.
  if (action === 'draft' || action === 'discard') {
    const draft = action === 'draft' ? parseWriting(id.kind, fields).fields : null;
    return db
      .transaction()
      .execute((transaction) => addRevision(transaction, { ...change, body: draft, draft }));
  }

  if (action === 'publish') {
    const { writing, findings } = await checkWriting(id.key, parseWriting(id.kind, fields));
    const blocker = findings.find(({ blocking }) => blocking);
    if (blocker) throw refused(`${blocker.path.join('.')}: ${blocker.message}`);
    return content.change(async (transaction) => {
      const body = await publishedBody({ db: transaction, content }, await readOne(transaction, id), writing);
      await addRevision(transaction, { ...change, body, draft: null });
      await writePiece(transaction, id, { edited: 1, body: JSON.stringify(body) });
    });
  }

  return content.change(async (transaction) => {
    const piece = await readOne(transaction, id);
    if (piece.revision !== revision) throw changedMeanwhile();
    if (!piece.published) throw refused('This piece is not published.');
    if (action === 'unpublish') return unpublish(transaction, piece, change);
    await addRevision(transaction, change);
    await writePiece(transaction, id, { reviewed: action === 'review' ? 1 : 0 });
  });
}
