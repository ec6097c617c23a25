import { useEffect } from 'react';
import { AppState } from 'react-native';
import { onConnectionChange } from '../../platform/network';

/** Runs work that needs the server now, on resume and on reconnecting. A failure waits for the next of those. */
export function useWhenReachable(work: () => Promise<unknown>): void {
  useEffect(() => {
    const attempt = (): void => void work().catch(() => undefined);
    attempt();
    const resuming = AppState.addEventListener('change', (state) => state === 'active' && attempt());
    const stopWatching = onConnectionChange((online) => online && attempt());
    return () => {
      resuming.remove();
      stopWatching();
    };
  }, [work]);
}
