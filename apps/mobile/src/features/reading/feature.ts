import type { Feature } from '../../shared/feature';
import { onDemand } from '../../shared/on-demand';

export const reading: Feature = {
  screens: {
    ScriptureReader: {
      path: 'scripture/:date',
      title: 'Scripture',
      component: onDemand(async () => (await import('./scripture-reader')).ScriptureReader),
    },
    DevotionalReader: {
      path: 'devotional/:date',
      title: 'Devotional',
      component: onDemand(async () => (await import('./devotional-reader')).DevotionalReader),
    },
  },
};
