import type { Client } from '@devotional/client';
import { createContext, use, useState } from 'react';

export const ClientContext = createContext<Client | null>(null);

export function useClient(): Client {
  const client = use(ClientContext);
  if (!client) throw new Error('The client is not open yet.');
  return client;
}

/** When the component first showed, so that a reading finished just after midnight counts for its own day. */
export function useOpenedAt(): number {
  return useState(useClient().now)[0];
}
