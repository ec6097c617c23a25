import type { StorePurchase, Storefront } from '@devotional/client';
import { PACKAGES, type Package } from '@devotional/domain';
import { isRunningInExpoGo } from 'expo';
import type { ProductSubscription, Purchase, SubscriptionOffer } from 'expo-iap';
import { Platform } from 'react-native';
import identity from '../../identity.json';

const { products } = identity;

function packageOf(productId: string): Package | undefined {
  return PACKAGES.find((period) => products[period] === productId);
}

/** Play lists a product's promotions beside its base plan, which has one price from the start. */
function basePlan(product?: ProductSubscription): SubscriptionOffer | undefined {
  return product?.subscriptionOffers?.find(
    (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
}

async function connect(): Promise<Storefront> {
  const iap = await import('expo-iap');
  await iap.initConnection();

  const paidFor = (purchase: Purchase): StorePurchase[] => {
    const period = packageOf(purchase.productId);
    if (!period || !purchase.purchaseToken || purchase.purchaseState === 'pending') return [];
    // On Android, finishing is acknowledging, which the server has already done.
    const finish = async (): Promise<void> =>
      Platform.OS === 'ios' ? iap.finishTransaction({ purchase, isConsumable: false }) : undefined;
    return [{ package: period, token: purchase.purchaseToken, finish }];
  };
  const fetchProducts = async (): Promise<ProductSubscription[]> =>
    ((await iap.fetchProducts({ skus: Object.values(products), type: 'subs' })) ??
      []) as ProductSubscription[];

  return {
    name: Platform.OS === 'ios' ? 'apple' : 'google',
    async offerings() {
      const found = await fetchProducts();
      return PACKAGES.flatMap((period) => {
        const product = found.find(({ id }) => id === products[period]);
        const basePrice = basePlan(product)?.pricingPhasesAndroid?.pricingPhaseList[0]?.formattedPrice;
        return product ? [{ package: period, price: basePrice ?? product.displayPrice }] : [];
      });
    },
    async buy(period, userId) {
      const sku = products[period];
      const offerToken = basePlan((await fetchProducts()).find(({ id }) => id === sku))?.offerTokenAndroid;
      const subscriptions: { remove(): void }[] = [];
      // The outcome comes to the listeners, not from the request.
      return new Promise<StorePurchase | null>((resolve, reject) => {
        const refused = (error: { code?: string; message: string }): void =>
          error.code === iap.ErrorCode.UserCancelled ? resolve(null) : reject(new Error(error.message));
        const updated = (purchase: Purchase): void => {
          if (purchase.productId !== sku) return;
          const [paid] = paidFor(purchase);
          if (paid) resolve(paid);
          else
            reject(
              new Error('The store is waiting for the payment. Premium will open once it goes through.'),
            );
        };
        subscriptions.push(iap.purchaseUpdatedListener(updated), iap.purchaseErrorListener(refused));
        const google = {
          skus: [sku],
          obfuscatedAccountId: userId,
          subscriptionOffers: offerToken ? [{ sku, offerToken }] : [],
        };
        iap
          .requestPurchase({ type: 'subs', request: { apple: { sku, appAccountToken: userId }, google } })
          .catch(refused);
      }).finally(() => subscriptions.forEach((subscription) => subscription.remove()));
    },
    async owned(refresh) {
      if (refresh) await iap.restorePurchases();
      return (await iap.getAvailablePurchases()).flatMap(paidFor);
    },
    onPurchase(listener) {
      const subscription = iap.purchaseUpdatedListener((purchase) => paidFor(purchase).forEach(listener));
      return () => subscription.remove();
    },
  };
}

let connection: Promise<Storefront> | undefined;

/** Null where nothing can be bought: on the web, and in Expo Go, which lacks the store's native code. */
export async function openStorefront(): Promise<Storefront | null> {
  if (isRunningInExpoGo()) return null;
  return (connection ??= connect().catch((error: unknown) => {
    connection = undefined;
    throw error;
  }));
}
