import { EVERYTHING, type Client, type Store } from '@devotional/client';
import { keepPreviousData, QueryClient, useQuery, type Query } from '@tanstack/react-query';
import { useClient } from './client';

/** A cache over the local store. Its entries stay fresh until the store announces one of their topics. */
export function createQueries(store: Store): QueryClient {
  const queries = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false, throwOnError: true },
    },
  });
  store.subscribe((changed) => {
    const predicate = ({ meta }: Query): boolean =>
      changed.has(EVERYTHING) || ((meta?.topics ?? []) as string[]).some((topic) => changed.has(topic));
    // A screen that opens later must never start from an old value.
    queries.removeQueries({ predicate: (query) => predicate(query) && query.getObserversCount() === 0 });
    // A read that began before the change would otherwise be taken as its result.
    void queries.cancelQueries({ predicate }, { revert: false, silent: true });
    void queries.invalidateQueries({ predicate });
  });
  return queries;
}

export interface StoredQuery<Data> {
  key: readonly unknown[];
  /** It is read again when one of these changes: a table's name, a value's key, `outbox` or `day`. */
  topics?: readonly string[];
  read(client: Client): Promise<Data>;
  /** Shows the last key's data while a new key's loads. */
  keepPrevious?: boolean;
}

/** Reads from the device, never the network. Undefined until the first read ends. */
export function useStored<Data>({ key, topics, read, keepPrevious }: StoredQuery<Data>): Data | undefined {
  const client = useClient();
  return useQuery({
    queryKey: key,
    queryFn: () => read(client),
    meta: { topics },
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  }).data;
}
