import {
  DAY_MS,
  subscriptionSchema,
  verifyRequestSchema,
  type Package,
  type Subscription,
  type VerifyRequest,
} from '@devotional/domain';
import { z } from 'zod';
import type { Context } from '../../context';
import type { App } from '../../http/app-type';
import { HttpError } from '../../http/errors';
import { premiumUntil, recordStatement } from './purchases';
import { recheckLapsed } from './recheck';
import { invalidPurchase, type Statement, type Store, type StoreName } from './store';

const STAND_IN_DAYS: Record<Package, number> = { weekly: 7, monthly: 30, annual: 365 };

export function subscriptionRoutes(app: App, context: Context): void {
  const hasLocalStore = context.settings.mode === 'local';

  function storeNamed(name: StoreName): Store {
    const store = context.stores[name];
    if (!store)
      throw new HttpError(
        400,
        'store_not_available',
        `This server doesn't take purchases from the ${name} store.`,
      );
    return store;
  }

  async function statementFor(
    { store, package: period, token }: VerifyRequest,
    userId: string,
  ): Promise<Statement> {
    if (store === 'local' && hasLocalStore) {
      const now = context.now();
      return {
        store,
        purchaseId: userId,
        sandbox: true,
        paidUntil: now + STAND_IN_DAYS[period] * DAY_MS,
        periodStart: now,
        statedAt: now,
      };
    }
    const real = storeNamed(store);
    if (!token) throw invalidPurchase("token: Send the store's token.");
    return real.verify(token);
  }

  async function subscriptionOf(userId: string): Promise<Subscription> {
    const until = await premiumUntil(context, userId);
    return {
      isPremium: until !== null,
      expiresAt: until === null ? null : new Date(until).toISOString(),
      hasLocalStore,
    };
  }

  const response = { 200: subscriptionSchema };
  app.get(
    '/subscription',
    { schema: { summary: "Read the member's entitlement", response } },
    async ({ userId }) => {
      await recheckLapsed(context, userId);
      return subscriptionOf(userId);
    },
  );

  app.post(
    '/subscription/verify',
    { schema: { summary: 'Verify a purchase with its store', body: verifyRequestSchema, response } },
    async ({ body, userId }) => {
      await recordStatement(context, await statementFor(body, userId), userId);
      return subscriptionOf(userId);
    },
  );

  for (const name of ['apple', 'google'] as const) {
    app.post(
      `/subscription/${name}/notifications`,
      {
        config: { access: 'public' },
        schema: { summary: `Take a signed notification from the ${name} store`, body: z.looseObject({}) },
      },
      async ({ body, headers }, reply) => {
        const statement = await storeNamed(name).readNotification(body, headers.authorization);
        if (statement) await recordStatement(context, statement);
        return reply.code(204).send();
      },
    );
  }
}
