import { randomBytes } from 'node:crypto';
import type { Database } from '../../db/schema';
import { readState, writeState } from '../../db/server-state';

const NAME = 'content_version';

export async function readContentVersion(db: Database): Promise<string> {
  return (await readState(db, NAME)) ?? '';
}

/**
 * Every change to published content goes through here, one at a time across all servers. The version is
 * random, since a counter would repeat itself after a restore.
 */
export function changeContent<Result>(
  db: Database,
  work: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (transaction) => {
    await writeState(transaction, NAME, randomBytes(9).toString('base64url'));
    return work(transaction);
  });
}

/** Keeps what `load` gives until the content changes, on this server or another. */
export function cachedByVersion<Value>(db: Database, load: () => Promise<Value>): () => Promise<Value> {
  let held: { version: string; value: Promise<Value> } | undefined;
  return async () => {
    const version = await readContentVersion(db);
    if (held?.version !== version) {
      held = { version, value: load() };
      held.value.catch(() => (held = undefined));
    }
    return held.value;
  };
}
