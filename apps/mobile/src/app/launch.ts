import { openClient, type Client } from '@devotional/client';
import type { QueryClient } from '@tanstack/react-query';
import { openDevice } from '../platform/device';
import { createQueries } from '../shared/data/queries';
import { onResumeOrReconnect } from '../shared/data/reconnection';
import { loadFonts } from '../ui/fonts';

export interface Launched {
  client: Client;
  queries: QueryClient;
  close(): Promise<void>;
}

/** Opens the device's copy and keeps it in step: on launch, on resume and on reconnecting. */
export async function launch(onWaitingForStorage: () => void): Promise<Launched> {
  // The system's fonts will do if ours fail.
  const [client] = await Promise.all([
    openDevice(onWaitingForStorage).then(openClient),
    loadFonts().catch(() => null),
  ]);
  const queries = createQueries(client.store);
  const stopWatching = onResumeOrReconnect(() => client.sync.nudge());
  client.sync.start();
  return {
    client,
    queries,
    async close() {
      stopWatching();
      await client.sync.stop();
      queries.clear();
    },
  };
}
