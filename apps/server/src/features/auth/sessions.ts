import { randomUUID } from 'node:crypto';
import { DAY_MS, MESSAGES, type Tokens } from '@devotional/domain';
import type { Context } from '../../context';
import type { Authenticate } from '../../http/access';
import { HttpError, unauthorized } from '../../http/errors';
import { createAccessTokens } from './access-tokens';
import { hashToken, keyedHash, newSecret, userIdIn } from './secrets';

/** Counted from the session's last refresh. */
const SESSION_LIFETIME_MS = 180 * DAY_MS;

export interface Sessions {
  /** `passwordHash` is the one that was checked. If it has since changed, no session starts. */
  start: (userId: string, passwordHash: string) => Promise<Tokens>;
  refresh: (refreshToken: string) => Promise<Tokens>;
  end: (refreshToken: string) => Promise<void>;
  authenticate: Authenticate;
}

export function accountDeleted(): HttpError {
  return new HttpError(403, 'account_deleted', MESSAGES.accountDeleted);
}

export function createSessions({ db, now }: Context, signingKey: string): Sessions {
  const accessTokens = createAccessTokens(signingKey, now);
  const sessionsWithAccounts = db
    .selectFrom('session')
    .innerJoin('account', 'account.user_id', 'session.user_id');

  async function find(
    token: string,
  ): Promise<{ id: string; deletion_requested_at: number | null } | undefined> {
    const hash = hashToken(token);
    return sessionsWithAccounts
      .select(['id', 'deletion_requested_at'])
      .where('session.user_id', '=', userIdIn(token))
      .where((where) => where('refresh_hash', '=', hash).or('previous_hash', '=', hash))
      .where('expires_at', '>', now())
      .executeTakeFirst();
  }

  return {
    async start(userId, passwordHash) {
      const sessionId = randomUUID();
      const refreshToken = `${userId}.${newSecret()}`;
      await db.transaction().execute(async (transaction) => {
        // This write makes a change of password wait, so that it cannot miss the new session.
        const { numUpdatedRows } = await transaction
          .updateTable('account')
          .set({ password_hash: passwordHash })
          .where('user_id', '=', userId)
          .where('password_hash', '=', passwordHash)
          .executeTakeFirstOrThrow();
        if (numUpdatedRows === 0n)
          throw new HttpError(401, 'invalid_credentials', MESSAGES.invalidCredentials);
        await transaction
          .insertInto('session')
          .values({
            user_id: userId,
            id: sessionId,
            refresh_hash: hashToken(refreshToken),
            expires_at: now() + SESSION_LIFETIME_MS,
          })
          .execute();
      });
      return { userId, accessToken: await accessTokens.sign({ userId, sessionId }), refreshToken };
    },

    async refresh(presented) {
      const session = await find(presented);
      if (!session) throw unauthorized();
      if (session.deletion_requested_at !== null) throw accountDeleted();
      const userId = userIdIn(presented);
      const presentedHash = hashToken(presented);
      // A token always has the same successor, so a repeated or late request changes nothing.
      const refreshToken = `${userId}.${keyedHash(signingKey, 'refresh', presented)}`;
      await db
        .updateTable('session')
        .set({
          refresh_hash: hashToken(refreshToken),
          previous_hash: presentedHash,
          expires_at: now() + SESSION_LIFETIME_MS,
        })
        .where('user_id', '=', userId)
        .where((where) => where('refresh_hash', '=', presentedHash).or('previous_hash', '=', presentedHash))
        .execute();
      return {
        userId,
        accessToken: await accessTokens.sign({ userId, sessionId: session.id }),
        refreshToken,
      };
    },

    async end(refreshToken) {
      const session = await find(refreshToken);
      if (!session) return;
      await db
        .deleteFrom('session')
        .where('user_id', '=', userIdIn(refreshToken))
        .where('id', '=', session.id)
        .execute();
    },

    async authenticate(authorization) {
      const session = await accessTokens.verify(authorization.replace(/^bearer +/i, ''));
      const live = await sessionsWithAccounts
        .select('id')
        .where('session.user_id', '=', session.userId)
        .where('id', '=', session.sessionId)
        .where('deletion_requested_at', 'is', null)
        .executeTakeFirst();
      if (!live) throw unauthorized();
      return session;
    },
  };
}
