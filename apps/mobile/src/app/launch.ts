import { openClient, type Client } from '@devotional/client';
import type { QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { openDevice } from '../platform/device';
import { onConnectionChange } from '../platform/network';
import { createQueries } from '../shared/data/queries';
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
  const resuming = AppState.addEventListener('change', (state) => state === 'active' && client.sync.nudge());
  const stopWatching = onConnectionChange((online) => online && client.sync.nudge());
  client.sync.start();
  return {
    client,
    queries,
    async close() {
      resuming.remove();
      stopWatching();
      await client.sync.stop();
      queries.clear();
    },
  };
}
