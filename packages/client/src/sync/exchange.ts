import { pullReplySchema, pushReplySchema, type PullReply } from '@devotional/domain';
import { returnBorrowedProgress } from '../practice/progress';
import type { Session } from '../session/session';
import type { Store } from '../store/store';
import { applyChanges } from './apply';
import { applyWhileJoining, CURSOR_KEY, JOINING_KEY } from './join';
import { nextBatch, queueEverything, settleBatch } from './outbox';

export const LAST_SYNCED_KEY = 'last-synced';

const PAGE_TIMEOUT_MS = 60_000;

async function pull(store: Store, session: Session): Promise<PullReply> {
  for (;;) {
    const since = (await store.value<string>(CURSOR_KEY)) ?? undefined;
    const page = await session.call('/sync/pull', {
      query: { since },
      reply: pullReplySchema,
      timeoutMs: PAGE_TIMEOUT_MS,
    });
    await store.write(async (transaction) => {
      const joining = await transaction.value<boolean>(JOINING_KEY);
      if (page.reset) await queueEverything(transaction);
      await (joining ? applyWhileJoining : applyChanges)(transaction, page.changes);
      await transaction.setValue(CURSOR_KEY, page.cursor);
      if (page.more) return;
      await transaction.setValue(LAST_SYNCED_KEY, transaction.now);
      if (!joining) return;
      await transaction.setValue(JOINING_KEY, null);
      await returnBorrowedProgress(transaction);
    });
    if (!page.more) return page;
  }
}

async function push(store: Store, session: Session): Promise<void> {
  for (let batch = await nextBatch(store); batch.length > 0; batch = await nextBatch(store)) {
    const sent = batch;
    const changes = sent.map(({ table, record }) => ({ table, record }));
    const reply = await session.call('/sync/push', {
      body: { changes },
      reply: pushReplySchema,
      timeoutMs: PAGE_TIMEOUT_MS,
    });
    await store.write((transaction) => settleBatch(transaction, sent, reply));
  }
}

/**
 * One round with the server; returns its content version. Pulling first lets a guest's history join the
 * account's, and shows a restored server what it lacks.
 */
export async function exchange(store: Store, session: Session): Promise<string | undefined> {
  const { contentVersion } = await pull(store, session);
  await push(store, session);
  return contentVersion;
}
