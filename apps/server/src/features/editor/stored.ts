import type { Database } from '../../db/schema';
import type { PieceBodies } from '../content/tables';
import type { Kind, PieceId, PieceSummary } from './contract';

const DETAIL_LENGTH = 140;

/** A version of a piece of any kind, or a draft of one. */
export type Body = Partial<
  PieceBodies['devotional'] &
    Pick<PieceBodies['lesson'], 'order' | 'isIntro'> & {
      description: string;
      text: string;
      introduction: string;
    }
>;

/** All that the database holds of a piece, but its history. */
export interface Stored extends PieceId {
  shipped: Body | null;
  published: Body | null;
  draft: Body | null;
  /** The words of a piece that has been withdrawn. */
  withdrawn: Body | null;
  edited: boolean;
  reviewed: boolean;
  revision: number;
}

export function parseBody(json: string | null | undefined): Body | null {
  return json ? (JSON.parse(json) as Body) : null;
}

function blank(id: PieceId): Stored {
  const versions = { shipped: null, published: null, draft: null, withdrawn: null };
  return { ...id, ...versions, edited: false, reviewed: false, revision: 0 };
}

/** The pieces of a kind that have these keys, or all of them. */
export async function readStored(db: Database, kind: Kind, keys?: string[]): Promise<Map<string, Stored>> {
  const found = new Map<string, Stored>();
  if (keys?.length === 0) return found;
  const at = (key: string): Stored => {
    const piece = found.get(key) ?? blank({ kind, key });
    found.set(key, piece);
    return piece;
  };
  // The revision is read first: if a change lands between the two reads, it is the revision that is stale.
  const edits = await db
    .selectFrom('content_edit')
    .selectAll()
    .where('kind', '=', kind)
    .$if(keys !== undefined, (query) => query.where('key', 'in', keys ?? []))
    .execute();
  for (const { key, revision, draft } of edits) Object.assign(at(key), { revision, draft: parseBody(draft) });

  const pieces = await db
    .selectFrom('content_piece')
    .selectAll()
    .select((outer) =>
      outer
        .selectFrom('content_revision as earlier')
        .select('earlier.json')
        .whereRef('earlier.kind', '=', 'content_piece.kind')
        .whereRef('earlier.key', '=', 'content_piece.key')
        .where('earlier.action', '=', 'unpublish')
        .orderBy('earlier.revision', 'desc')
        .limit(1)
        .as('withdrawn'),
    )
    .where('kind', '=', kind)
    .$if(keys !== undefined, (query) => query.where('key', 'in', keys ?? []))
    .execute();
  for (const { key, shipped, edited, body, reviewed, withdrawn } of pieces) {
    Object.assign(at(key), {
      shipped: parseBody(shipped),
      published: parseBody(edited ? body : shipped),
      withdrawn: parseBody(withdrawn),
      edited: edited === 1,
      reviewed: reviewed === 1,
    });
  }
  return found;
}

export async function readOne(db: Database, id: PieceId): Promise<Stored> {
  return (await readStored(db, id.kind, [id.key])).get(id.key) ?? blank(id);
}

/** The first of these places that members get anything from. */
export function firstPublished(pieces: Map<string, Stored>, places: string[]): Stored | undefined {
  return places.map((place) => pieces.get(place)).find((piece) => piece?.published);
}

export function summarise(piece: Stored): PieceSummary {
  const { kind, key, published, draft, shipped, edited, reviewed } = piece;
  const body = published ?? draft ?? piece.withdrawn ?? {};
  const detail = body.description ?? body.text ?? body.introduction ?? body.passage ?? '';
  return {
    kind,
    key,
    title: kind === 'bookNotes' ? key : body.title || 'Untitled',
    detail:
      detail.length > DETAIL_LENGTH ? `${detail.slice(0, detail.lastIndexOf(' ', DETAIL_LENGTH))}…` : detail,
    published: published !== null,
    hasDraft: draft !== null,
    fromLibrary: shipped !== null && !edited,
    awaitsReview: published !== null && shipped !== null && !reviewed,
    reviewed,
    order: Number(body.order) || Number.MAX_SAFE_INTEGER,
    isIntro: body.isIntro ?? false,
  };
}
