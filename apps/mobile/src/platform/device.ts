import type { Device } from '@devotional/client';
import { randomUUID } from 'expo-crypto';
import { openDatabase } from './database';
import { isOnline } from './network';
import { secrets } from './secrets';
import { serverUrl } from './server-url';
import { claimStorage } from './storage-claim';

export async function openDevice(onWaitingForStorage: () => void): Promise<Device> {
  await claimStorage(onWaitingForStorage);
  return {
    database: await openDatabase(),
    secrets,
    serverUrl: serverUrl(),
    fetch: (input, init) => fetch(input, init),
    isOnline,
    now: () => Date.now(),
    newId: randomUUID,
  };
}
