import type { ContentStatus, LocalDate } from '@devotional/domain';
import { sql } from 'kysely';
import type { Database } from '../../db/schema';
import { placesOf } from './days';
import type { PieceBodies, PieceKind } from './tables';
import { cachedByVersion, changeContent, readContentVersion } from './version';

export interface ContentStore {
  version: () => Promise<string>;
  /** What members get of one kind, by key. It reads the database: keep the result with `cached`. */
  published: <Kind extends PieceKind>(kind: Kind) => Promise<Map<string, PieceBodies[Kind]>>;
  /** Makes a function that keeps what `load` gives until the content changes. */
  cached: <Value>(load: () => Promise<Value>) => () => Promise<Value>;
  /** A transaction in which to write `content_piece`. It moves the version. */
  change: <Result>(work: (transaction: Database) => Promise<Result>) => Promise<Result>;
  status: () => Promise<ContentStatus>;
  /** The keys of the devotionals that can fall on a date, the strongest first. */
  placesOf: (date: LocalDate) => string[];
}

const publishedJson = sql<string>`case when edited = 1 then body else shipped end`;

export function createContentStore(db: Database): ContentStore {
  const publishedPieces = db.selectFrom('content_piece').where(publishedJson, 'is not', null);
  return {
    version: () => readContentVersion(db),
    async published<Kind extends PieceKind>(kind: Kind) {
      const rows = await publishedPieces
        .select(['key', publishedJson.as('json')])
        .where('kind', '=', kind as PieceKind)
        .execute();
      return new Map(rows.map(({ key, json }) => [key, JSON.parse(json) as PieceBodies[Kind]]));
    },
    placesOf,
    cached: (load) => cachedByVersion(db, load),
    change: (work) => changeContent(db, work),
    status: cachedByVersion(db, async () => {
      const version = await readContentVersion(db);
      const counts = await publishedPieces
        .select([
          sql<number>`count(*)`.as('pieces'),
          sql<number>`count(*) filter (where shipped is not null and reviewed = 0)`.as('unreviewed'),
        ])
        .executeTakeFirstOrThrow();
      return { version, ...counts };
    }),
  };
}
