import type { Feature } from '../../shared/feature';
import { onDemand } from '../../shared/on-demand';

export const memory: Feature = {
  screens: {
    Memorise: {
      path: 'memorise',
      title: 'Memorise',
      component: onDemand(async () => (await import('./memorise')).Memorise),
    },
  },
};
