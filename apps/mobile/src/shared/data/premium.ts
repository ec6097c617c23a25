import { ENTITLEMENT_KEY, type Entitlement } from '@devotional/client';
import { isStillPremium } from '@devotional/domain';
import { useValue } from './records';
import { useClock } from './today';

/** Undefined while loading. */
export function useIsPremium(): boolean | undefined {
  const entitlement = useValue<Entitlement>(ENTITLEMENT_KEY);
  const holds = useClock((now) => Number(isStillPremium(entitlement ?? null, now)));
  return entitlement === undefined ? undefined : holds === 1;
}
