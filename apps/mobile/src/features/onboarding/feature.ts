import type { Feature } from '../../shared/feature';
import { onDemand } from '../../shared/on-demand';

export const onboarding: Feature = {
  screens: {
    Onboarding: {
      path: 'onboarding',
      title: 'Make it yours',
      stage: 'onboarding',
      component: onDemand(async () => (await import('./onboarding-screen')).OnboardingScreen),
    },
  },
};
