import type { Client } from '@devotional/client';
import { useRef, useState } from 'react';
import { showError } from '../../ui/toast';
import { useClient } from './client';

export interface Action<Input extends unknown[]> {
  run(...input: Input): void;
  pending: boolean;
}

/** Work begun by a tap. A second tap while it runs does nothing, and a failure is always shown. */
export function useAction<Input extends unknown[]>(
  work: (client: Client, ...input: Input) => Promise<unknown>,
  onError: (error: Error) => void = showError,
): Action<Input> {
  const client = useClient();
  const running = useRef(false);
  const [pending, setPending] = useState(false);
  const run = (...input: Input): void => {
    if (running.current) return;
    running.current = true;
    setPending(true);
    void work(client, ...input)
      .catch(onError)
      .finally(() => {
        running.current = false;
        setPending(false);
      });
  };
  return { run, pending };
}
