import {
  completeOwnedPurchases,
  createLocalSubscriptions,
  createStoreSubscriptions,
  finishLesson,
  nextLesson,
  PATHS_KEY,
  readProgress,
  readSections,
  refreshPaths,
  type KeptPaths,
  type Storefront,
} from '@devotional/client';
import { DAY_MS, HOUR_MS } from '@devotional/domain';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { APP_ID } from '../../apps/server/src/features/subscription/store';
import { startStores } from '../../apps/server/src/features/subscription/testing/stand-ins';
import { openDevice } from '../support/device';
import { startServer, type TestServer } from '../support/server';

let stores: Awaited<ReturnType<typeof startStores>>;
let server: TestServer;
let now = 0;
beforeAll(async () => {
  stores = await startStores();
  server = await startServer({ env: stores.env, now: () => now });
});
afterAll(() => (stores.stop(), server.stop()));
beforeEach(() => void (now = Date.parse('2027-03-01')));

const newDevice = () => openDevice(server.url, { now: () => now });

/** An App Store account, which keeps what it has sold. */
function appStore(afterPayment = () => {}) {
  const sold = [];
  const front: Storefront = {
    name: 'apple',
    offerings: async () => [],
    async buy(period, appAccountToken) {
      const claims = {
        originalTransactionId: appAccountToken,
        bundleId: APP_ID,
        productId: `premium_${period}`,
        environment: 'Production',
      };
      const token = await stores.sign({
        ...claims,
        appAccountToken,
        purchaseDate: now,
        signedDate: now,
        expiresDate: now + 30 * DAY_MS,
      });
      const purchase = {
        package: period,
        token,
        finished: false,
        finish: async () => void (purchase.finished = true),
      };
      sold.push(purchase);
      afterPayment();
      return purchase;
    },
    owned: async () => sold,
    onPurchase: () => () => {},
  };
  return { front, sold };
}

test('a payment that never reached the server is completed at the next launch', async () => {
  const device = await newDevice();
  await device.signUp();
  const { front, sold } = appStore(() => (device.online = false));
  await expect(createStoreSubscriptions(device, front).purchase('monthly')).rejects.toThrow(
    'Your payment is safe',
  );
  expect(sold[0].finished).toBe(false);
  device.online = true;
  await device.restart();
  await completeOwnedPurchases(device, front);
  expect([sold[0].finished, await createStoreSubscriptions(device, front).getEntitlement()]).toEqual([
    true,
    'premium',
  ]);
});

test('with 10 days left, Restore on a new device gives premium; after expiry lessons lock, and progress stays', async () => {
  const [first, second] = [await newDevice(), await newDevice()];
  const email = await first.signUp();
  const { front } = appStore();
  await createStoreSubscriptions(first, front).purchase('monthly');
  now += 20 * DAY_MS;
  await second.signIn(email);
  const service = createStoreSubscriptions(second, front);
  expect(await service.restore()).toBe('restored');
  await refreshPaths(second, true);
  const { paths } = (await second.store.value<KeptPaths>(PATHS_KEY))!;
  const four = paths[0].lessons.slice(0, 4).map(({ id }) => id);
  for (const id of [...four, paths[1].lessons[0].id]) await finishLesson(second.store, id, now);
  expect(await readSections(second.store, four[3])).not.toBeNull();

  now += 11 * DAY_MS;
  expect(await service.getEntitlement()).toBeNull();
  await refreshPaths(second, false);
  expect([await readSections(second.store, four[3]), (await second.totals()).xp]).toEqual([null, 100]);
  const { lessonsDone } = await readProgress(second.store, now);
  expect(lessonsDone).toEqual(expect.arrayContaining(four));
  expect(nextLesson(paths, { level: 'new', isPremium: false, lessonsDone })?.lesson).toEqual(
    paths[1].lessons[1],
  );
  expect(nextLesson(paths, { level: 'mature', isPremium: false, lessonsDone })?.path.level).toBe('mature');
});

test('Restore says when it finds nothing, or cannot connect', async () => {
  const device = await newDevice();
  await device.signUp();
  const service = createStoreSubscriptions(device, appStore().front);
  expect(await service.restore()).toBe('nothing found');
  device.online = false;
  expect(await service.restore()).toBe('cannot connect');
});

test('offline, premium lasts 71 h 59 min and not 72 h 01 min', async () => {
  const device = await newDevice();
  await device.signUp();
  const service = createLocalSubscriptions(device);
  await service.purchase('annual');
  device.online = false;
  now += 72 * HOUR_MS - 60_000;
  expect(await service.getEntitlement()).toBe('premium');
  now += 120_000;
  expect(await service.getEntitlement()).toBeNull();
});
