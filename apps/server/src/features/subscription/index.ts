import type { Feature } from '../../context';
import { grantCommand, hasGrant } from './grant';
import { migrations } from './tables';

declare module '../../context' {
  interface Context {
    isPremium: (userId: string) => Promise<boolean>;
  }
}

export const subscription: Feature = {
  migrations,
  provide: (context) => ({ isPremium: (userId) => hasGrant(context, userId) }),
  commands: grantCommand,
};
