import { DRAFT_PREFIX } from '@devotional/client';
import { useEffect, useRef, useState } from 'react';
import { showError } from '../../ui/toast';
import { useClient } from './client';

export interface Draft<Value> {
  /** Undefined while loading; null if nothing has been typed. */
  value: Value | null | undefined;
  change(value: Value): void;
  /** Call once the draft is saved or given up. */
  clear(): Promise<void>;
}

/** Typing that survives leaving the screen, or the app being killed. */
export function useDraft<Value>(name: string): Draft<Value> {
  const { store } = useClient();
  const key = DRAFT_PREFIX + name;
  const [state, setState] = useState<{ key: string; value: Value | null }>();
  const unwritten = useRef(new Map<string, Value | null>());

  useEffect(() => {
    let current = true;
    store.value<Value>(key).then((value) => {
      if (current) setState((typed) => (typed?.key === key ? typed : { key, value }));
    }, showError);
    return () => void (current = false);
  }, [store, key]);

  // Keystrokes that arrive while a write waits its turn share that write.
  const keep = async (value: Value | null): Promise<void> => {
    setState({ key, value });
    const waiting = unwritten.current.has(key);
    unwritten.current.set(key, value);
    if (waiting) return;
    try {
      await store.write((transaction) => {
        const latest = unwritten.current.get(key) ?? null;
        unwritten.current.delete(key);
        return transaction.setValue(key, latest);
      });
    } catch (error) {
      unwritten.current.delete(key);
      showError(error);
    }
  };

  return {
    value: state?.key === key ? state.value : undefined,
    change: (value) => void keep(value),
    clear: () => keep(null),
  };
}
