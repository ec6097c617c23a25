import { jwtVerify, SignJWT } from 'jose';
import type { Session } from '../../http/access';
import { unauthorized } from '../../http/errors';

const LIFETIME_SECONDS = 15 * 60;
const REMEMBERED_TOKENS = 10_000;

export interface AccessTokens {
  sign: (session: Session) => Promise<string>;
  /** Checks the signature and the expiry. Whether the session still lives is for the caller to ask. */
  verify: (token: string) => Promise<Session>;
}

export function createAccessTokens(signingKey: string, now: () => number): AccessTokens {
  const key = new TextEncoder().encode(signingKey);
  // Checking a signature costs a trip to a worker thread, and a device sends one token many times.
  const verified = new Map<string, Session & { expiresAt: number }>();

  async function read(token: string): Promise<Session & { expiresAt: number }> {
    const options = { algorithms: ['HS256'], currentDate: new Date(now()) };
    const { payload } = await jwtVerify<{ sub: string; sid: string; exp: number }>(token, key, options).catch(
      () => {
        throw unauthorized('The access token has expired or is not valid.');
      },
    );
    const claims = { userId: payload.sub, sessionId: payload.sid, expiresAt: payload.exp * 1000 };
    if (verified.size >= REMEMBERED_TOKENS) verified.clear();
    verified.set(token, claims);
    return claims;
  }

  return {
    sign: ({ userId, sessionId }) =>
      new SignJWT({ sid: sessionId })
        .setProtectedHeader({ alg: 'HS256' })
        .setSubject(userId)
        .setExpirationTime(Math.floor(now() / 1000) + LIFETIME_SECONDS)
        .sign(key),
    async verify(token) {
      const known = verified.get(token);
      return known && known.expiresAt > now() ? known : read(token);
    },
  };
}
