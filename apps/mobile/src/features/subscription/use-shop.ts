import {
  createLocalSubscriptions,
  createStoreSubscriptions,
  fetchEntitlement,
  type Client,
  type Offering,
  type SubscriptionService,
} from '@devotional/client';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { openStorefront } from '../../platform/storefront';
import { useClient } from '../../shared/data/client';

export interface Shop {
  service: SubscriptionService;
  offerings: Offering[];
  standIn: boolean;
}

async function openShop(client: Client): Promise<Shop | null> {
  const { hasLocalStore } = await fetchEntitlement(client);
  const front = hasLocalStore ? null : await openStorefront();
  const service = hasLocalStore
    ? createLocalSubscriptions(client)
    : front && createStoreSubscriptions(client, front);
  return service && { service, offerings: await service.getOfferings(), standIn: hasLocalStore };
}

/** Its data is null where nothing can be bought. */
export function useShop(): UseQueryResult<Shop | null> {
  const client = useClient();
  return useQuery({
    queryKey: ['shop'],
    queryFn: () => openShop(client),
    throwOnError: false,
    structuralSharing: false,
    gcTime: 0,
  });
}
