import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@devotional/domain';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import type { Member } from '../../../../../tests/support/api';
import { databases, startServer, type TestServer } from '../../../../../tests/support/server';
import { APP_ID } from './store';
import { createChain, startStores } from './testing/stand-ins';

const START = Date.parse('2027-03-01');
const day = (days: number) => START + days * DAY_MS;

describe.each(databases)('on %s', (database) => {
  let stores: Awaited<ReturnType<typeof startStores>>;
  let server: TestServer;
  let member: Member;
  let id: string;
  let now = START;

  beforeAll(async () => {
    stores = await startStores();
    server = await startServer({ database, env: stores.env, now: () => now });
  });
  afterAll(() => (stores.stop(), server.stop()));
  beforeEach(async () => {
    now = START;
    id = randomUUID();
    member = await server.signUp();
  });

  const isPremium = (who = member) => server.context.isPremium(who.userId);
  const verify = (store: string, token: string, who = member) =>
    who.call('POST', '/subscription/verify', { store, package: 'monthly', token });

  describe('Apple', () => {
    const transaction = (claims = {}, sign = stores.sign) =>
      sign({
        originalTransactionId: id,
        bundleId: APP_ID,
        productId: 'premium_monthly',
        environment: 'Production',
        appAccountToken: member.userId.toUpperCase(),
        purchaseDate: START,
        signedDate: START,
        expiresDate: day(30),
        ...claims,
      });
    async function signedState(claims, renewal = {}) {
      const environment = claims.environment ?? 'Production';
      return {
        signedTransactionInfo: await transaction(claims),
        signedRenewalInfo: await stores.sign({ environment, signedDate: START, ...renewal }),
      };
    }
    async function notify(claims, renewal?, sign = stores.sign) {
      const data = {
        bundleId: APP_ID,
        appAppleId: 1234,
        environment: claims.environment ?? 'Production',
        ...(await signedState(claims, renewal)),
      };
      return (
        await server.call('POST', '/subscription/apple/notifications', {
          signedPayload: await sign({ signedDate: START, data }),
        })
      ).status;
    }
    const appleSays = async (claims) =>
      stores.answers.set(id, {
        data: [{ lastTransactions: [{ originalTransactionId: id, ...(await signedState(claims)) }] }],
      });

    test.each([
      ['valid', {}, 200, true],
      ['from the sandbox', { environment: 'Sandbox' }, 200, true],
      ['expired', { expiresDate: START - 1 }, 200, false],
      ['revoked', { revocationDate: START }, 200, false],
      ['upgraded', { isUpgraded: true }, 200, false],
      ['for another app', { bundleId: 'example.other' }, 400, false],
      ['for another product', { productId: 'coins' }, 400, false],
      ['from an environment that skips the signature', { environment: 'Xcode' }, 400, false],
    ])('a transaction that is %s', async (_, claims, status, premium) => {
      expect([(await verify('apple', await transaction(claims))).status, await isPremium()]).toEqual([
        status,
        premium,
      ]);
    });

    test('forgeries unlock nothing', async () => {
      const { sign } = await createChain();
      const [header, , signature] = (await transaction()).split('.');
      const altered = [header, (await transaction({ expiresDate: day(999) })).split('.')[1], signature].join(
        '.',
      );
      for (const token of [await transaction({}, sign), altered, 'nonsense'])
        expect((await verify('apple', token)).status).toBe(400);
      expect([await notify({}, {}, sign), await isPremium()]).toEqual([400, false]);
    });

    test("a purchase is its buyer's until that account is deleted, and then Restore moves it", async () => {
      const [other, third] = [await server.signUp(), await server.signUp()];
      const token = await transaction();
      expect([(await verify('apple', token, other)).body.error, await isPremium(other)]).toEqual([
        'purchase_taken',
        false,
      ]);
      await member.call('DELETE', '/account');
      expect((await verify('apple', token, other)).body).toMatchObject({
        isPremium: true,
        expiresAt: new Date(day(30)).toISOString(),
      });
      expect([
        (await verify('apple', token, third)).status,
        await isPremium(third),
        await isPremium(other),
      ]).toEqual([409, false, true]);
    });

    test('renewal, grace and refund take effect with the app closed, however notifications repeat or cross', async () => {
      const renewed = { purchaseDate: day(30), signedDate: day(30), expiresDate: day(60) };
      for (const claims of [renewed, {}, renewed, { revocationDate: day(31), signedDate: day(31) }])
        expect(await notify(claims)).toBe(204);
      now = day(59);
      expect(await isPremium()).toBe(true);
      now = day(61);
      expect(await isPremium()).toBe(false);
      await notify({ ...renewed, signedDate: day(60) }, { gracePeriodExpiresDate: day(76) });
      await member.refresh();
      await verify('apple', await transaction({ ...renewed, signedDate: day(61) }));
      expect(await isPremium()).toBe(true);
      await notify({ ...renewed, signedDate: day(62), revocationDate: day(62) });
      await notify(renewed);
      await verify('apple', await transaction(renewed));
      expect(await isPremium()).toBe(false);
    });

    test('a sandbox notification is taken', async () => {
      expect([await notify({ environment: 'Sandbox' }), await isPremium()]).toEqual([204, true]);
    });

    test('a copy signed before a refund that we never heard of unlocks nothing', async () => {
      await appleSays({ revocationDate: START, signedDate: START + 1 });
      expect((await verify('apple', await transaction())).body.isPremium).toBe(false);
    });

    test('when an expiry passes unannounced, Apple is asked', async () => {
      await verify('apple', await transaction());
      now = day(31);
      stores.answers.set(id, 500);
      await server.runJobs();
      expect(await isPremium()).toBe(false);
      await appleSays({ purchaseDate: day(30), expiresDate: day(60) });
      await server.runJobs();
      expect(await isPremium()).toBe(true);
    });
  });

  describe('Google', () => {
    const googleSays = (
      state: string,
      { productId = 'premium_monthly', expiry = day(30), ...rest } = {},
      token = id,
    ) =>
      stores.answers.set(token, {
        subscriptionState: `SUBSCRIPTION_STATE_${state}`,
        acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
        externalAccountIdentifiers: { obfuscatedExternalAccountId: member.userId },
        lineItems: [{ productId, expiryTime: new Date(expiry).toISOString() }],
        ...rest,
      });
    async function notify(claims = {}, packageName = APP_ID, purchaseToken = id) {
      const data = btoa(JSON.stringify({ packageName, subscriptionNotification: { purchaseToken } }));
      const authorization = `Bearer ${await stores.pushToken(claims)}`;
      return (
        await server.call(
          'POST',
          '/subscription/google/notifications',
          { message: { data } },
          { authorization },
        )
      ).status;
    }

    test.each([
      ...['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'].map((state) => [state, true]),
      ...['ON_HOLD', 'PAUSED', 'EXPIRED', 'PENDING', 'PENDING_PURCHASE_CANCELED'].map((state) => [
        state,
        false,
      ]),
    ])('%s gives premium: %s', async (state, premium) => {
      googleSays(state);
      expect([(await verify('google', id)).body.isPremium, stores.acknowledged.includes(id)]).toEqual([
        premium,
        premium,
      ]);
    });

    test("an unknown token, another product's and another member's unlock nothing; a test purchase does", async () => {
      expect((await verify('google', id)).body.error).toBe('invalid_purchase');
      googleSays('ACTIVE', { productId: 'coins' });
      expect((await verify('google', id)).body.error).toBe('invalid_purchase');
      stores.answers.set(id, 500);
      expect([(await verify('google', id)).status, await isPremium()]).toEqual([503, false]);
      googleSays('ACTIVE', { testPurchase: {} });
      const other = await server.signUp();
      expect([(await verify('google', id, other)).status, await isPremium(other), await isPremium()]).toEqual(
        [409, false, true],
      );
    });

    test('only Pub/Sub can notify, and only of this app', async () => {
      googleSays('ACTIVE');
      for (const claims of [
        { iss: 'example.com' },
        { aud: 'other' },
        { email: 'other@example.com' },
        { email_verified: false },
      ]) {
        expect(await notify(claims)).toBe(401);
      }
      expect([await notify({}, 'example.other'), await isPremium()]).toEqual([204, false]);
      expect([await notify(), await notify(), await isPremium()]).toEqual([204, 204, true]);
      googleSays('EXPIRED');
      expect([await notify(), await isPremium()]).toEqual([204, false]);
    });

    test('a change of plan retires the old token for good', async () => {
      googleSays('ACTIVE', { expiry: day(365) });
      await verify('google', id);
      const next = randomUUID();
      googleSays('ACTIVE', { linkedPurchaseToken: id }, next);
      await notify({}, APP_ID, next);
      expect((await verify('google', id)).body.expiresAt).toBe(new Date(day(30)).toISOString());
    });

    test('a renewal that we were not told of is found when the member next asks', async () => {
      googleSays('ACTIVE');
      await verify('google', id);
      googleSays('ACTIVE', { expiry: day(60) });
      now = day(31);
      await member.refresh();
      expect((await member.call('GET', '/subscription')).body.isPremium).toBe(true);
    });
  });
});

test('half of a store’s settings is refused, naming the rest', async () => {
  await expect(startServer({ env: { APPLE_APP_ID: '1234' } })).rejects.toThrow(
    /APPLE_ROOT_CERTIFICATES[^]*APPLE_KEY_FILE/,
  );
});

test('production has no stand-in store', async () => {
  const server = await startServer({
    env: {
      PUBLIC_URL: 'https://example.com',
      SIGNING_KEY: 'k'.repeat(32),
      SMTP_URL: 'smtp://127.0.0.1:1',
      MAIL_FROM: 'a@example.com',
      TRUSTED_PROXIES: '127.0.0.1',
    },
  });
  const https = { 'x-forwarded-proto': 'https' };
  const { accessToken } = (
    await server.call('POST', '/auth/register', { email: 'a@example.com', password: 'long enough' }, https)
  ).body;
  const headers = { ...https, authorization: `Bearer ${accessToken}` };
  expect(
    (await server.call('POST', '/subscription/verify', { store: 'local', package: 'annual' }, headers)).body
      .error,
  ).toBe('store_not_available');
  expect((await server.call('GET', '/subscription', undefined, headers)).body).toEqual({
    isPremium: false,
    expiresAt: null,
    hasLocalStore: false,
  });
  await server.stop();
});
