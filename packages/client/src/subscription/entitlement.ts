import { subscriptionSchema, type Subscription, type VerifyRequest } from '@devotional/domain';
import type { Client } from '../client';

/** Holds an `Entitlement`. */
export const ENTITLEMENT_KEY = 'entitlement';

/** The server's last word. `isStillPremium` says whether it holds. */
export interface Entitlement extends Subscription {
  checkedAt: number;
}

/** Asks the server, about a purchase if one is given, and keeps the answer. */
export async function fetchEntitlement(
  { store, session, now }: Client,
  purchase?: VerifyRequest,
): Promise<Entitlement> {
  const reply = await session.call(purchase ? '/subscription/verify' : '/subscription', {
    body: purchase,
    reply: subscriptionSchema,
  });
  const entitlement = { ...reply, checkedAt: now() };
  await store.setValue(ENTITLEMENT_KEY, entitlement);
  return entitlement;
}
