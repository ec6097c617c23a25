import { randomUUID } from 'node:crypto';
import { HOUR_MS, MESSAGES } from '@devotional/domain';
import type { Context } from '../../context';
import { newSyncEpoch } from '../../db/accounts';
import type { Database } from '../../db/schema';
import type { Session } from '../../http/access';
import { HttpError, rateLimited } from '../../http/errors';
import type { Attempts, Limit } from './attempts';
import { hashPassword, isPassword } from './passwords';
import { hashToken, newSecret, userIdIn } from './secrets';
import { accountDeleted } from './sessions';

const SIGN_IN_WINDOW_MS = 15 * 60_000;
const RESET_LIFETIME_MS = HOUR_MS;

interface Holder {
  userId: string;
  passwordHash: string;
}

/** `address` is the network address from which the person asks. */
export interface Credentials {
  register: (email: string, password: string, consent: boolean, address: string) => Promise<Holder>;
  /** Throws `invalid_credentials`, `account_deleted` or `rate_limited`. */
  check: (email: string, password: string, address: string) => Promise<Holder>;
  change: (session: Session, currentPassword: string, password: string, address: string) => Promise<void>;
  /** A token that sets a new password, if the email has an account and has not asked too often. */
  startReset: (email: string) => Promise<string | null>;
  finishReset: (token: string, password: string, address: string) => Promise<void>;
}

// The first is low, to stop guessing. The second is high, so that one stranger cannot lock a member out.
function signInLimits(email: string, address: string): Limit[] {
  return [
    { subject: ['sign-in', email, address], max: 10, windowMs: SIGN_IN_WINDOW_MS },
    { subject: ['sign-in', email], max: 50, windowMs: SIGN_IN_WINDOW_MS },
  ];
}

function isWrongPassword(error: unknown): boolean {
  return error instanceof HttpError && error.error === 'invalid_credentials';
}

export function createCredentials({ db, now }: Context, attempts: Attempts): Credentials {
  const accounts = db.selectFrom('account').selectAll();

  async function check(email: string, password: string, address: string): Promise<Holder> {
    const limits = signInLimits(email, address);
    for (const limit of limits) {
      const waitMs = await attempts.count(limit);
      if (waitMs > 0) throw rateLimited(waitMs);
    }
    const account = await accounts.where('email', '=', email).executeTakeFirst();
    if (!(await isPassword(password, account?.password_hash)) || !account) {
      throw new HttpError(401, 'invalid_credentials', MESSAGES.invalidCredentials);
    }
    await attempts.clear(limits);
    if (account.deletion_requested_at !== null) throw accountDeleted();
    return { userId: account.user_id, passwordHash: account.password_hash };
  }

  /** Ends every reset link, and every session but the one kept. */
  async function setPassword(transaction: Database, holder: Holder, keptSessionId = ''): Promise<void> {
    const { userId, passwordHash } = holder;
    await transaction
      .updateTable('account')
      .set({ password_hash: passwordHash, password_changed_at: now() })
      .where('user_id', '=', userId)
      .execute();
    await transaction.deleteFrom('password_reset').where('user_id', '=', userId).execute();
    await transaction
      .deleteFrom('session')
      .where('user_id', '=', userId)
      .where('id', '!=', keptSessionId)
      .execute();
  }

  async function emailOf(userId: string): Promise<string> {
    return (await accounts.where('user_id', '=', userId).executeTakeFirstOrThrow()).email;
  }

  return {
    check,

    async register(email, password, consent, address) {
      const holder = { userId: randomUUID(), passwordHash: await hashPassword(password) };
      const created = await db
        .insertInto('account')
        .values({
          user_id: holder.userId,
          email,
          password_hash: holder.passwordHash,
          password_changed_at: now(),
          created_at: now(),
          consented_at: consent ? now() : null,
          sync_epoch: newSyncEpoch(),
        })
        .onConflict((conflict) => conflict.column('email').doNothing())
        .returning('user_id')
        .executeTakeFirst();
      if (created) return holder;
      // Only its owner learns that an account is being deleted.
      if (
        await accounts
          .where('email', '=', email)
          .where('deletion_requested_at', 'is not', null)
          .executeTakeFirst()
      ) {
        await check(email, password, address).catch((error: unknown) => {
          if (!isWrongPassword(error)) throw error;
        });
      }
      throw new HttpError(409, 'email_taken', 'That email already has an account. Sign in instead.');
    },

    async change({ userId, sessionId }, currentPassword, password, address) {
      await check(await emailOf(userId), currentPassword, address).catch((error: unknown) => {
        // A 401 here would read as an expired token.
        throw isWrongPassword(error)
          ? new HttpError(403, 'invalid_credentials', 'That is not your current password.')
          : error;
      });
      const holder = { userId, passwordHash: await hashPassword(password) };
      await db.transaction().execute((transaction) => setPassword(transaction, holder, sessionId));
    },

    async startReset(email) {
      if ((await attempts.count({ subject: ['reset', email], max: 5, windowMs: HOUR_MS })) > 0) return null;
      const account = await accounts
        .where('email', '=', email)
        .where('deletion_requested_at', 'is', null)
        .executeTakeFirst();
      if (!account) return null;
      const token = `${account.user_id}.${newSecret()}`;
      await db
        .insertInto('password_reset')
        .values({
          user_id: account.user_id,
          token_hash: hashToken(token),
          expires_at: now() + RESET_LIFETIME_MS,
        })
        .execute();
      return token;
    },

    async finishReset(token, password, address) {
      const holder = { userId: userIdIn(token), passwordHash: await hashPassword(password) };
      await db.transaction().execute(async (transaction) => {
        const used = await transaction
          .deleteFrom('password_reset')
          .where('user_id', '=', holder.userId)
          .where('token_hash', '=', hashToken(token))
          .where('expires_at', '>', now())
          .returning('user_id')
          .executeTakeFirst();
        if (!used) {
          throw new HttpError(
            400,
            'invalid_token',
            'This link has expired or was already used. Ask for a new one.',
          );
        }
        await setPassword(transaction, holder);
      });
      await attempts.clear(signInLimits(await emailOf(holder.userId), address));
    },
  };
}
