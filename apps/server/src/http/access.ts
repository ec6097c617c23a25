import type { App } from './app-type';
import { unauthorized } from './errors';

export interface Session {
  userId: string;
  sessionId: string;
}

/** Takes the Authorization header, and throws a 401 unless it holds the token of a live session. */
export type Authenticate = (authorization: string) => Promise<Session>;

declare module 'fastify' {
  interface FastifyContextConfig {
    /** A route needs a member's token unless it says otherwise. A bad token is refused even if optional. */
    access?: 'public' | 'optional';
  }
  interface FastifyRequest {
    /** Null on a public route, and where an optional token was left out. */
    session: Session | null;
    readonly userId: string;
  }
}

export function requireTokens(app: App, authenticate: Authenticate): void {
  app.decorateRequest('session', null);
  app.decorateRequest('userId', {
    getter(): string {
      if (!this.session) throw unauthorized();
      return this.session.userId;
    },
  });
  // Before the body is read, so that a stranger cannot make the server parse a large one.
  app.addHook('onRequest', async (request) => {
    const { access } = request.routeOptions.config;
    const { authorization } = request.headers;
    if (request.is404 || access === 'public') return;
    if (authorization !== undefined) request.session = await authenticate(authorization);
    else if (access !== 'optional') throw unauthorized('Sign in first, and send the access token.');
  });
}
