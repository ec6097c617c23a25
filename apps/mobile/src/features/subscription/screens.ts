export { EntitlementKeeper } from './entitlement-keeper';
export { Paywall } from './paywall';
export { SubscriptionRows } from './subscription-rows';
