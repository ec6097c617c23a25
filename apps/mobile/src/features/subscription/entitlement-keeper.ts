import { completeOwnedPurchases, completePurchase, getEntitlement } from '@devotional/client';
import { useCallback, useEffect } from 'react';
import { openStorefront } from '../../platform/storefront';
import { useClient } from '../../shared/data/client';
import { useMember } from '../../shared/data/member';
import { useWhenReachable } from '../../shared/data/reconnection';
import { useToday } from '../../shared/data/today';

/** Keeps the entitlement fresh, and completes any purchase that was paid for but never reached the server. */
export function EntitlementKeeper(): null {
  const client = useClient();
  const signedIn = useMember().session.status === 'member';
  // An app left open asks again each day, so that its 72 hours never run out online.
  const today = useToday();

  useWhenReachable(
    useCallback(async () => {
      if (!signedIn || !today) return;
      await getEntitlement(client);
      const front = await openStorefront();
      if (front) await completeOwnedPurchases(client, front);
    }, [client, signedIn, today]),
  );

  useEffect(() => {
    if (!signedIn) return;
    // What fails here stays unfinished, and the store offers it again.
    const listening = openStorefront()
      .then((front) =>
        front?.onPurchase(
          (purchase) => void completePurchase(client, front, purchase).catch(() => undefined),
        ),
      )
      .catch(() => undefined);
    return () => void listening.then((stop) => stop?.());
  }, [client, signedIn]);
  return null;
}
