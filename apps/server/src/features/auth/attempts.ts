import { sql } from 'kysely';
import type { Context } from '../../context';
import { keyedHash } from './secrets';

export interface Limit {
  subject: string[];
  max: number;
  windowMs: number;
}

/** Counts kept in the database, so that they hold across servers and restarts. */
export interface Attempts {
  /** Counts one attempt, and returns how long to wait: zero while it is within the limit. */
  count: (limit: Limit) => Promise<number>;
  clear: (limits: Limit[]) => Promise<void>;
}

export function createAttempts({ db, now, settings }: Context, signingKey: string): Attempts {
  if (!settings.RATE_LIMITS) return { count: async () => 0, clear: async () => undefined };
  const keyOf = ({ subject }: Limit): string => keyedHash(signingKey, 'attempt', ...subject);
  return {
    async count(limit) {
      const time = now();
      const isOpen = sql`attempt.expires_at > ${time}`;
      const { count, expires_at } = await db
        .insertInto('attempt')
        .values({ key: keyOf(limit), count: 1, expires_at: time + limit.windowMs })
        .onConflict((conflict) =>
          conflict.column('key').doUpdateSet({
            count: sql`case when ${isOpen} then attempt.count + 1 else 1 end`,
            expires_at: sql`case when ${isOpen} then attempt.expires_at else excluded.expires_at end`,
          }),
        )
        .returning(['count', 'expires_at'])
        .executeTakeFirstOrThrow();
      return count > limit.max ? expires_at - time : 0;
    },
    async clear(limits) {
      await db.deleteFrom('attempt').where('key', 'in', limits.map(keyOf)).execute();
    },
  };
}
