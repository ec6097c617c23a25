import type { Secrets } from '@devotional/client';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

export const secrets: Secrets = {
  get: (name) => getItemAsync(name),
  set: (name, secret) => (secret === null ? deleteItemAsync(name) : setItemAsync(name, secret)),
};
