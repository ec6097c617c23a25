import { androidpublisher, auth } from '@googleapis/androidpublisher';
import { createRemoteJWKSet, jwtVerify } from 'jose';
import { z } from 'zod';
import { unauthorized } from '../../http/errors';
import type { GoogleSettings } from './settings';
import { APP_ID, invalidPurchase, isOurProduct, storeUnavailable, type Statement, type Store } from './store';

const STATES_WITH_ACCESS = ['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'].map(
  (state) => `SUBSCRIPTION_STATE_${state}`,
);
const UNKNOWN_TOKEN = [400, 404, 410];

const namesPurchase = z.object({ purchaseToken: z.string() }).optional();
const pushSchema = z.object({ message: z.object({ data: z.base64() }) });
const notificationSchema = z.object({
  packageName: z.literal(APP_ID),
  subscriptionNotification: namesPurchase,
  voidedPurchaseNotification: namesPurchase,
});

export function createGoogleStore(settings: GoogleSettings, now: () => number): Store {
  // Explicit credentials, signed here: the client's default is to look for a cloud metadata server.
  const { client_email: email, private_key: key } = settings.GOOGLE_SERVICE_ACCOUNT_FILE;
  const credentials = new auth.JWT({
    email,
    key,
    scopes: ['https://www.googleapis.com/auth/androidpublisher'],
  });
  credentials.useJWTAccessWithScope = true;
  const { purchases } = androidpublisher({
    version: 'v3',
    auth: credentials,
    rootUrl: settings.GOOGLE_API_URL,
    timeout: 10_000,
    retry: false,
  });
  const pushKeys = createRemoteJWKSet(new URL(settings.GOOGLE_KEYS_URL));

  async function recheck(token: string): Promise<Statement | null> {
    const statedAt = now();
    const reply = await purchases.subscriptionsv2
      .get({ packageName: APP_ID, token })
      .catch((error: { status?: number }) => {
        if (UNKNOWN_TOKEN.includes(error.status ?? 0)) return null;
        throw storeUnavailable();
      });
    const item = reply?.data.lineItems?.find(({ productId }) => isOurProduct(productId));
    if (!reply || !item) return null;
    const {
      subscriptionState,
      acknowledgementState,
      externalAccountIdentifiers,
      linkedPurchaseToken,
      testPurchase,
    } = reply.data;
    const hasAccess = STATES_WITH_ACCESS.includes(subscriptionState ?? '');
    return {
      store: 'google',
      purchaseId: token,
      sandbox: Boolean(testPurchase),
      buyerId: externalAccountIdentifiers?.obfuscatedExternalAccountId ?? undefined,
      // A grace period moves the expiry itself.
      paidUntil: hasAccess ? Date.parse(item.expiryTime ?? '') || 0 : 0,
      periodStart: 0,
      statedAt,
      replaces: hasAccess ? (linkedPurchaseToken ?? undefined) : undefined,
      async confirm() {
        // Google refunds a purchase that isn't acknowledged within three days.
        if (!hasAccess || acknowledgementState !== 'ACKNOWLEDGEMENT_STATE_PENDING') return;
        await purchases.subscriptions
          .acknowledge({ packageName: APP_ID, subscriptionId: item.productId ?? '', token })
          .catch(() => {
            throw storeUnavailable();
          });
      },
    };
  }

  async function isFromPubSub(authorization = ''): Promise<boolean> {
    const expected = {
      issuer: ['https://accounts.google.com', 'accounts.google.com'],
      audience: settings.GOOGLE_PUSH_AUDIENCE,
      algorithms: ['RS256'],
    };
    const verified = await jwtVerify(authorization.replace(/^Bearer /, ''), pushKeys, expected).catch(
      () => null,
    );
    return verified?.payload.email === settings.GOOGLE_PUSH_EMAIL && verified.payload.email_verified === true;
  }

  return {
    recheck,
    async verify(token) {
      const statement = await recheck(token);
      if (!statement) throw invalidPurchase("Google Play doesn't know that as a purchase of Premium.");
      return statement;
    },
    // A notification only names a purchase. Google is asked how it stands, so their order can't matter.
    async readNotification(body, authorization) {
      if (!(await isFromPubSub(authorization))) throw unauthorized('Only Google Pub/Sub may call this.');
      const data = Buffer.from(pushSchema.safeParse(body).data?.message.data ?? '', 'base64');
      const notice = notificationSchema.safeParse(await new Response(data).json().catch(() => null)).data;
      const token = (notice?.subscriptionNotification ?? notice?.voidedPurchaseNotification)?.purchaseToken;
      return token ? recheck(token) : null;
    },
  };
}
