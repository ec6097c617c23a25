import type { VerifyRequest } from '@devotional/domain';
import identity from '../../../../mobile/identity.json' with { type: 'json' };
import { HttpError } from '../../http/errors';

export type StoreName = VerifyRequest['store'];

export const APP_ID = identity.bundleIdentifier;

export function isOurProduct(productId: unknown): boolean {
  return Object.values<unknown>(identity.products).includes(productId);
}

/** What a store says of one subscription, once we are sure that the store said it. */
export interface Statement {
  store: StoreName;
  purchaseId: string;
  sandbox: boolean;
  /** The user id that the app gave the store at purchase. */
  buyerId?: string;
  /** 0 after a refund. */
  paidUntil: number;
  /** Undefined when the statement doesn't say. */
  graceUntil?: number;
  /** A statement about a later billing period outranks any about an earlier one; within one, the later wins. */
  periodStart: number;
  statedAt: number;
  /** A purchase that a change of plan has ended. */
  replaces?: string;
  /** What the store needs once the purchase is safely recorded. */
  confirm?(): Promise<void>;
}

export interface Store {
  /** Throws a 400 unless the token is a real purchase of one of our products. */
  verify(token: string): Promise<Statement>;
  /** Asks the store how a purchase stands now. */
  recheck(purchaseId: string, sandbox: boolean): Promise<Statement | null>;
  /** Throws a 4xx unless the store sent it. Null for one that isn't about a subscription of ours. */
  readNotification(body: unknown, authorization?: string): Promise<Statement | null>;
}

export function invalidPurchase(reason: string): HttpError {
  return new HttpError(400, 'invalid_purchase', reason);
}

export function storeUnavailable(): HttpError {
  return new HttpError(
    503,
    'store_unavailable',
    "The store isn't answering. Your purchase is safe, and will be completed soon.",
  );
}
