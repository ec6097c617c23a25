import type { Feature } from '../../shared/feature';
import { onDemand } from '../../shared/on-demand';

const load = (): Promise<typeof import('./welcome-screen')> => import('./welcome-screen');

export const welcome: Feature = {
  screens: {
    Welcome: {
      path: 'welcome',
      title: 'Welcome',
      stage: 'welcome',
      component: onDemand(async () => (await load()).WelcomeScreen),
    },
    SignIn: {
      path: 'sign-in',
      title: 'Sign in',
      component: onDemand(async () => (await load()).SignInScreen),
    },
  },
};
