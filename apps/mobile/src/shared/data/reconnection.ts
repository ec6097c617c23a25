import { useEffect } from 'react';
import { AppState } from 'react-native';
import { onConnectionChange } from '../../platform/network';

export function onResumeOrReconnect(listener: () => void): () => void {
  const resuming = AppState.addEventListener('change', (state) => state === 'active' && listener());
  const stopWatching = onConnectionChange((online) => online && listener());
  return () => {
    resuming.remove();
    stopWatching();
  };
}

/** Runs work that needs the server now, on resume and on reconnecting. A failure waits for the next of those. */
export function useWhenReachable(work: () => Promise<unknown>): void {
  useEffect(() => {
    const attempt = (): void => void work().catch(() => undefined);
    attempt();
    return onResumeOrReconnect(attempt);
  }, [work]);
}
