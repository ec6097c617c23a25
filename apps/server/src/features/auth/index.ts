import { HOUR_MS } from '@devotional/domain';
import type { Context, Feature } from '../../context';
import { createAttempts } from './attempts';
import { createCredentials, type Credentials } from './credentials';
import { resetPage } from './reset-page';
import { authRoutes } from './routes';
import { loadSigningKey } from './secrets';
import { createSessions, type Sessions } from './sessions';
import { migrations } from './tables';

declare module '../../context' {
  interface Context {
    credentials: Credentials;
    sessions: Sessions;
  }
}

async function removeExpired({ db, now }: Context): Promise<void> {
  for (const table of ['session', 'password_reset', 'attempt'] as const) {
    await db.deleteFrom(table).where('expires_at', '<=', now()).execute();
  }
}

export const auth: Feature = {
  migrations,
  provide(context) {
    const signingKey = loadSigningKey(context.settings);
    return {
      credentials: createCredentials(context, createAttempts(context, signingKey)),
      sessions: createSessions(context, signingKey),
    };
  },
  async routes(app, context) {
    authRoutes(app, context);
    await resetPage(app, context);
  },
  jobs: [{ name: 'remove expired sessions', everyMs: HOUR_MS, run: removeExpired }],
};
