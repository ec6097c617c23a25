import type { Database } from './schema';
import { isSqlite } from './sqlite';

type Work = (transaction: Database) => Promise<void>;

interface Waiting {
  work: Work;
  resolve: () => void;
  reject: (error: unknown) => void;
}

/**
 * Runs work in a transaction, and resolves once it is on disk. SQLite has one writer and a commit waits for
 * the disk, so work that arrives together shares one. It may be run a second time, after a rollback.
 */
export function createSharedCommit(db: Database): (work: Work) => Promise<void> {
  if (!isSqlite(db)) return (work) => db.transaction().execute(work);

  let waiting: Waiting[] = [];

  async function commit(batch: Waiting[]): Promise<void> {
    try {
      await db.transaction().execute(async (transaction) => {
        for (const { work } of batch) await work(transaction);
      });
      for (const { resolve } of batch) resolve();
    } catch (error) {
      if (batch.length === 1) return batch[0]?.reject(error);
      // One failure must not fail the others.
      for (const alone of batch) await commit([alone]);
    }
  }

  function commitWaiting(): void {
    void commit(waiting);
    waiting = [];
  }

  return (work) =>
    new Promise((resolve, reject) => {
      if (waiting.push({ work, resolve, reject }) === 1) setImmediate(commitWaiting);
    });
}
