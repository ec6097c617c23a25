import type { Feature } from '../../shared/feature';
import { onDemand } from '../../shared/on-demand';

const load = (): Promise<typeof import('./screens')> => import('./screens');

export const subscription: Feature = {
  screens: {
    Paywall: { path: 'premium', title: 'Premium', component: onDemand(async () => (await load()).Paywall) },
  },
  background: onDemand(async () => (await load()).EntitlementKeeper),
  settings: onDemand(async () => (await load()).SubscriptionRows),
};
