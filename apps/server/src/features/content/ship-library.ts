import type { Library } from '@devotional/content/library';
import { sql } from 'kysely';
import type { Database } from '../../db/schema';
import { readState, writeState } from '../../db/server-state';
import type { PieceBodies, PieceKind } from './tables';
import { changeContent } from './version';

const HASH_NAME = 'library_hash';
const INSERT_BATCH = 500;

interface ShippedPiece {
  kind: PieceKind;
  key: string;
  shipped: string;
}

function piece<Kind extends PieceKind>(kind: Kind, key: string, body: PieceBodies[Kind]): ShippedPiece {
  return { kind, key, shipped: JSON.stringify(body) };
}

function piecesOf({ devotionals, paths, studyNotes, bookNotes }: Library): ShippedPiece[] {
  return [
    ...devotionals.map(({ day, daysFromEaster, ...devotional }) =>
      piece('devotional', day === null ? `feast:${daysFromEaster}` : `day:${day}`, devotional),
    ),
    ...paths.flatMap(({ lessons, ...path }) => [
      piece('path', path.id, path),
      ...lessons.map((lesson) => piece('lesson', lesson.id, lesson)),
    ]),
    ...studyNotes.map((note) => piece('studyNote', note.id, note)),
    ...bookNotes.map((notes) => piece('bookNotes', notes.book, notes)),
  ];
}

async function replaceShipped(transaction: Database, pieces: ShippedPiece[]): Promise<void> {
  for (let start = 0; start < pieces.length; start += INSERT_BATCH) {
    await transaction
      .insertInto('content_piece')
      .values(pieces.slice(start, start + INSERT_BATCH))
      .onConflict((conflict) =>
        conflict
          .columns(['kind', 'key'])
          // A review was of the words that members got.
          .doUpdateSet({
            shipped: sql`excluded.shipped`,
            reviewed: sql`content_piece.reviewed * content_piece.edited`,
          })
          .where(sql<boolean>`content_piece.shipped is distinct from excluded.shipped`),
      )
      .execute();
  }

  const kept = new Set(pieces.map(({ kind, key }) => `${kind}/${key}`));
  const held = await transaction
    .selectFrom('content_piece')
    .select(['kind', 'key'])
    .where('shipped', 'is not', null)
    .execute();
  for (const { kind, key } of held.filter((row) => !kept.has(`${row.kind}/${row.key}`))) {
    await transaction
      .updateTable('content_piece')
      .set({ shipped: null })
      .where('kind', '=', kind)
      .where('key', '=', key)
      .execute();
  }
  await transaction
    .deleteFrom('content_piece')
    .where('shipped', 'is', null)
    .where('edited', '=', 0)
    .execute();
}

/** Puts the library into the database, unless it is there already. What editors changed stays as it is. */
export async function shipLibrary(db: Database, hash: string, load: () => Promise<Library>): Promise<void> {
  if ((await readState(db, HASH_NAME)) === hash) return;
  const pieces = piecesOf(await load());
  await changeContent(db, async (transaction) => {
    await replaceShipped(transaction, pieces);
    await writeState(transaction, HASH_NAME, hash);
  });
}
