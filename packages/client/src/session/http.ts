import { errorReplySchema, MESSAGES } from '@devotional/domain';
import { createFetch, type $Fetch } from 'ofetch';
import type { z } from 'zod';

const DEFAULT_TIMEOUT_MS = 20_000;

/** `code` is the server's `error`, or `offline`, `unreachable` or `signed_out` when there was no usable reply. */
export class ApiError extends Error {
  constructor(
    readonly code: string,
    message: string,
    readonly status = 0,
  ) {
    super(message);
  }
}

export interface Call<Reply> {
  method?: 'GET' | 'POST' | 'DELETE';
  body?: Record<string, unknown>;
  query?: Record<string, string | undefined>;
  /** The reply's shape, so that a captive portal's page is never taken for one. */
  reply?: z.ZodType<Reply>;
  timeoutMs?: number;
}

export interface Network {
  serverUrl: string;
  fetch: typeof fetch;
  isOnline(): Promise<boolean>;
}

export class Http {
  private readonly fetch: $Fetch;

  constructor(private readonly network: Network) {
    this.fetch = createFetch({ fetch: network.fetch }).create({ baseURL: network.serverUrl });
  }

  async call<Reply = void>(path: string, call: Call<Reply>, accessToken?: string): Promise<Reply> {
    const response = await this.fetch
      .raw<unknown>(path, {
        method: call.method ?? (call.body ? 'POST' : 'GET'),
        body: call.body,
        query: call.query,
        headers: accessToken ? { authorization: `Bearer ${accessToken}` } : {},
        timeout: call.timeoutMs ?? DEFAULT_TIMEOUT_MS,
        retry: false,
        ignoreResponseError: true,
      })
      .catch(() => null);
    if (response?.ok) {
      if (!call.reply) return undefined as Reply;
      const reply = call.reply.safeParse(response._data);
      if (reply.success) return reply.data;
    } else if (response) {
      const refusal = errorReplySchema.safeParse(response._data);
      if (refusal.success) throw new ApiError(refusal.data.error, refusal.data.message, response.status);
    }
    throw (await this.network.isOnline())
      ? new ApiError('unreachable', "The server isn't answering. Try again soon.")
      : new ApiError('offline', MESSAGES.offline);
  }
}
