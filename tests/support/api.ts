import { randomUUID } from 'node:crypto';
import type { Change, PullReply, Tokens } from '@devotional/domain';

export const PASSWORD = 'a quiet morning';

export interface Answer {
  status: number;
  headers: Headers;
  /** Parsed when it is JSON. */
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- a test reads a reply in whatever shape it expects
  body: any;
}

export type Call = (
  method: string,
  path: string,
  body?: unknown,
  headers?: Record<string, string>,
) => Promise<Answer>;

/** Calls the API over HTTP, without the client package. */
export function caller(url: string, accessToken?: () => string): Call {
  return async (method, path, body, headers) => {
    const response = await fetch(url + path, {
      method,
      body: body === undefined ? undefined : JSON.stringify(body),
      headers: {
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...(accessToken && { authorization: `Bearer ${accessToken()}` }),
        ...headers,
      },
    });
    const text = await response.text();
    const isJson = text !== '' && response.headers.get('content-type')?.includes('json');
    return { status: response.status, headers: response.headers, body: isJson ? JSON.parse(text) : text };
  };
}

export interface Member extends Tokens {
  email: string;
  call: Call;
  /** Gets new tokens, as after moving the clock. */
  refresh: () => Promise<Answer>;
  push: (...changes: Change[]) => Promise<Answer>;
  /** Every page after the cursor, as one reply. */
  pullAll: (since?: string) => Promise<PullReply>;
}

async function enter(url: string, route: string, email: string, password: string): Promise<Member> {
  const answer = await caller(url)('POST', route, { email, password, consent: true });
  if (answer.status !== 200)
    throw new Error(`${route} gave ${answer.status}: ${JSON.stringify(answer.body)}`);
  const member: Member = {
    ...(answer.body as Tokens),
    email,
    call: caller(url, () => member.accessToken),
    async refresh() {
      const refreshed = await caller(url)('POST', '/auth/refresh', { refreshToken: member.refreshToken });
      if (refreshed.status === 200) Object.assign(member, refreshed.body);
      return refreshed;
    },
    push: (...changes) => member.call('POST', '/sync/push', { changes }),
    async pullAll(since = '') {
      const { status, body } = await member.call('GET', `/sync/pull?since=${since}`);
      if (status !== 200) throw new Error(`/sync/pull gave ${status}`);
      if (!body.more) return body;
      const rest = await member.pullAll(body.cursor);
      return { ...rest, changes: [...body.changes, ...rest.changes], reset: body.reset };
    },
  };
  return member;
}

export function signUp(
  url: string,
  email = `${randomUUID()}@example.com`,
  password = PASSWORD,
): Promise<Member> {
  return enter(url, '/auth/register', email, password);
}

export function signIn(url: string, email: string, password = PASSWORD): Promise<Member> {
  return enter(url, '/auth/login', email, password);
}

export function prayer(id: string, fields: object = {}): Change {
  const time = '2026-03-01T08:00:00.000Z';
  const record = {
    id,
    title: 'For patience',
    body: 'Today.',
    category: 'request',
    status: 'open',
    answeredAt: null,
  };
  return { table: 'prayer', record: { ...record, createdAt: time, updatedAt: time, ...fields } };
}
