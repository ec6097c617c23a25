export * from './entitlement';
export * from './service';
