import type { Feature } from '../../context';
import { grantCommand } from './grant';
import { premiumUntil } from './purchases';
import { recheckLapsed } from './recheck';
import { subscriptionRoutes } from './routes';
import { readStoreSettings } from './settings';
import type { Store, StoreName } from './store';
import { migrations } from './tables';

declare module '../../context' {
  interface Context {
    isPremium: (userId: string) => Promise<boolean>;
    /** The real stores that this server is set up for. */
    stores: Partial<Record<StoreName, Store>>;
  }
}

export const subscription: Feature = {
  migrations,
  async provide(context) {
    const { apple, google } = readStoreSettings(context.env);
    return {
      isPremium: async (userId) => (await premiumUntil(context, userId)) !== null,
      // Each store's library is slow to load, so only one that is set up is loaded.
      stores: {
        ...(apple && { apple: (await import('./apple')).createAppleStore(apple) }),
        ...(google && { google: (await import('./google')).createGoogleStore(google, context.now) }),
      },
    };
  },
  routes: subscriptionRoutes,
  commands: grantCommand,
  jobs: [{ name: 'recheck lapsed purchases', everyMs: 600_000, run: (context) => recheckLapsed(context) }],
};
