import type { Feature } from '../../shared/feature';
import { onDemand } from '../../shared/on-demand';

export const progress: Feature = {
  screens: {
    Progress: {
      path: 'progress',
      title: 'Progress',
      component: onDemand(async () => (await import('./progress-screen')).ProgressScreen),
    },
  },
};
