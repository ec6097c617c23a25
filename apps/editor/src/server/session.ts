import type { Tokens } from '@devotional/domain';
import { FetchError, ofetch, type FetchOptions, type MappedResponseType } from 'ofetch';
import { useSyncExternalStore } from 'react';

// The member's app shares this origin, and keeps its own session under another name.
const STORAGE_KEY = 'editor-tokens';

const http = ofetch.create({ retry: false, timeout: 120_000 });

function readTokens(): Tokens | null {
  return JSON.parse(localStorage.getItem(STORAGE_KEY) ?? 'null') as Tokens | null;
}

function keepTokens(tokens: Tokens | null): void {
  if (tokens) localStorage.setItem(STORAGE_KEY, JSON.stringify(tokens));
  else localStorage.removeItem(STORAGE_KEY);
  // The browser tells only the other tabs.
  dispatchEvent(new StorageEvent('storage'));
}

function watchTokens(onChange: () => void): () => void {
  addEventListener('storage', onChange);
  return () => removeEventListener('storage', onChange);
}

export function useSignedIn(): boolean {
  return useSyncExternalStore(watchTokens, () => readTokens() !== null);
}

export function statusOf(error: unknown): number | undefined {
  return error instanceof FetchError ? error.status : undefined;
}

export function messageOf(error: Error): string {
  if (!(error instanceof FetchError)) return error.message;
  const { message } = (error.data ?? {}) as { message?: string };
  return message ?? 'The server can’t be reached. Check your connection, then try again.';
}

function bearing(tokens: Tokens | null): Record<string, string> {
  return { authorization: `Bearer ${tokens?.accessToken}` };
}

function endSession({ refreshToken }: Tokens): Promise<unknown> {
  return http('/auth/logout', { method: 'POST', body: { refreshToken } }).catch(() => undefined);
}

export async function signIn(credentials: { email: string; password: string }): Promise<void> {
  const tokens = await http<Tokens>('/auth/login', { method: 'POST', body: credentials });
  try {
    await http('/editor/api/overview', { headers: bearing(tokens) });
  } catch (error) {
    await endSession(tokens);
    throw error;
  }
  keepTokens(tokens);
}

export async function signOut(): Promise<void> {
  const tokens = readTokens();
  keepTokens(null);
  if (tokens) await endSession(tokens);
  location.assign('/editor/');
}

/** A refresh token works once, so requests and tabs take turns. */
async function renew(expired: Tokens | null): Promise<void> {
  await navigator.locks.request(STORAGE_KEY, async () => {
    const tokens = readTokens();
    if (!tokens || tokens.accessToken !== expired?.accessToken) return;
    keepTokens(
      await http<Tokens>('/auth/refresh', { method: 'POST', body: { refreshToken: tokens.refreshToken } }),
    );
  });
}

export async function call<Reply, As extends 'json' | 'blob' = 'json'>(
  path: string,
  options: Omit<FetchOptions<As>, 'headers'> & { headers?: Record<string, string> } = {},
): Promise<MappedResponseType<As, Reply>> {
  const send = (tokens: Tokens | null): Promise<MappedResponseType<As, Reply>> =>
    http<Reply, As>(`/editor/api/${path}`, {
      ...options,
      headers: { ...options.headers, ...bearing(tokens) },
    });
  const tokens = readTokens();
  try {
    return await send(tokens).catch(async (error: unknown) => {
      if (statusOf(error) !== 401) throw error;
      await renew(tokens);
      return send(readTokens());
    });
  } catch (error) {
    if (statusOf(error) === 401 || statusOf(error) === 403) keepTokens(null);
    throw error;
  }
}
