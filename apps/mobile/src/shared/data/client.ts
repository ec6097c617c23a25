import type { Client } from '@devotional/client';
import { createContext, use } from 'react';

export const ClientContext = createContext<Client | null>(null);

export function useClient(): Client {
  const client = use(ClientContext);
  if (!client) throw new Error('The client is not open yet.');
  return client;
}
