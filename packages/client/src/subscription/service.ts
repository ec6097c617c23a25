import { isStillPremium, type Package } from '@devotional/domain';
import type { Client } from '../client';
import { ApiError } from '../session/http';
import { ENTITLEMENT_KEY, fetchEntitlement, type Entitlement } from './entitlement';

export interface Offering {
  package: Package;
  /** As the store writes it, in the member's currency. */
  price: string;
}

export type RestoreOutcome = 'restored' | 'nothing found' | 'cannot connect';

export interface SubscriptionService {
  getOfferings(): Promise<Offering[]>;
  /** False if the member thought better of it. A refusal throws, with the store's own message. */
  purchase(period: Package): Promise<boolean>;
  restore(): Promise<RestoreOutcome>;
  /** The server's word, or the cached one when it is slow or out of reach. */
  getEntitlement(): Promise<'premium' | null>;
}

/** A payment that the store has taken. The store keeps offering it until it is finished. */
export interface StorePurchase {
  package: Package;
  token: string;
  finish(): Promise<void>;
}

/** The phone's app store. */
export interface Storefront {
  name: 'apple' | 'google';
  offerings(): Promise<Offering[]>;
  /** Null if cancelled. */
  buy(period: Package, userId: string): Promise<StorePurchase | null>;
  /** With `refresh`, the store may ask its user to sign in. */
  owned(refresh: boolean): Promise<StorePurchase[]>;
  /** Hears of purchases that complete later, or that the store replays. */
  onPurchase(listener: (purchase: StorePurchase) => void): () => void;
}

const STAND_IN_OFFERINGS: Offering[] = [
  { package: 'weekly', price: '$2.99' },
  { package: 'monthly', price: '$7.99' },
  { package: 'annual', price: '$49.99' },
];

export async function getEntitlement(client: Client): Promise<'premium' | null> {
  const entitlement = await fetchEntitlement(client).catch(() =>
    client.store.value<Entitlement>(ENTITLEMENT_KEY),
  );
  return isStillPremium(entitlement, client.now()) ? 'premium' : null;
}

async function restoreWith(client: Client, findPurchases?: () => Promise<void>): Promise<RestoreOutcome> {
  try {
    await findPurchases?.();
    return (await fetchEntitlement(client)).isPremium ? 'restored' : 'nothing found';
  } catch (error) {
    if (error instanceof ApiError && error.code === 'purchase_taken') throw error;
    return 'cannot connect';
  }
}

/** Fixed offerings and a stand-in purchase, which only a server in local mode accepts. */
export function createLocalSubscriptions(client: Client): SubscriptionService {
  return {
    getOfferings: async () => STAND_IN_OFFERINGS,
    purchase: async (period) =>
      (await fetchEntitlement(client, { store: 'local', package: period })).isPremium,
    restore: () => restoreWith(client),
    getEntitlement: () => getEntitlement(client),
  };
}

/** Finishes a purchase only once the server has it, so one that is interrupted comes back at the next launch. */
export async function completePurchase(
  client: Client,
  front: Storefront,
  purchase: StorePurchase,
): Promise<boolean> {
  const { isPremium } = await fetchEntitlement(client, {
    store: front.name,
    package: purchase.package,
    token: purchase.token,
  });
  await purchase.finish();
  return isPremium;
}

export async function completeOwnedPurchases(
  client: Client,
  front: Storefront,
  refresh = false,
): Promise<void> {
  for (const purchase of await front.owned(refresh)) await completePurchase(client, front, purchase);
}

export function createStoreSubscriptions(client: Client, front: Storefront): SubscriptionService {
  return {
    getOfferings: () => front.offerings(),
    async purchase(period) {
      const { state } = client.session;
      if (state.status !== 'member') throw new Error('Sign in to subscribe.');
      const purchase = await front.buy(period, state.userId);
      if (!purchase) return false;
      return completePurchase(client, front, purchase).catch((error: unknown) => {
        if (error instanceof ApiError && error.status >= 400 && error.status < 500) throw error;
        throw new Error('Your payment is safe. Premium will open when the app next reaches our server.');
      });
    },
    restore: () => restoreWith(client, () => completeOwnedPurchases(client, front, true)),
    getEntitlement: () => getEntitlement(client),
  };
}
