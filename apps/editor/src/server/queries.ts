import type { ContentStatus } from '@devotional/domain';
import { useDebouncedValue } from '@mantine/hooks';
import {
  keepPreviousData,
  MutationCache,
  QueryClient,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Kind, PieceId, PieceSummary, TypedPassage } from './contract';
import { call } from './session';

export const TYPING_PAUSE_MS = 300;

export const queryClient: QueryClient = new QueryClient({
  defaultOptions: { queries: { retry: false, networkMode: 'always' }, mutations: { networkMode: 'always' } },
  mutationCache: new MutationCache({
    onSettled: () => void queryClient.invalidateQueries({ queryKey: ['read'] }),
  }),
});

/** Reads a route, and again after any change. */
export function useRead<Reply>(path: string): UseQueryResult<Reply> {
  return useQuery({ queryKey: ['read', path], queryFn: () => call<Reply>(path) });
}

export function useOverview(): UseQueryResult<ContentStatus & { reports: number }> {
  return useRead('overview');
}

export function usePieces(kind: Kind): UseQueryResult<{ pieces: PieceSummary[] }> {
  return useRead(`pieces/${kind}`);
}

export function pieceRoute({ kind, key }: PieceId): string {
  return `pieces/${kind}/${encodeURIComponent(key)}`;
}

export function usePassage(typed: string): TypedPassage | null {
  const [reference] = useDebouncedValue(typed.trim().slice(0, 200), TYPING_PAUSE_MS);
  const { data } = useQuery({
    queryKey: ['passage', reference],
    queryFn: () => call<{ passage: TypedPassage | null }>('passage', { query: { reference } }),
    enabled: reference !== '',
    staleTime: Infinity,
    placeholderData: keepPreviousData,
  });
  return (reference && data?.passage) || null;
}
