import HandHeart from 'lucide-react-native/icons/hand-heart';
import type { Feature } from '../../shared/feature';
import { onDemand } from '../../shared/on-demand';
import { LogPrayer } from './log-prayer';

declare module '../../shared/routes' {
  interface Routes {
    PrayThrough: undefined;
    GuidedPrayer: undefined;
  }
}

const load = (): Promise<typeof import('./screens')> => import('./screens');

export const prayer: Feature = {
  tab: {
    name: 'Prayer',
    path: 'prayer',
    icon: HandHeart,
    component: onDemand(async () => (await load()).PrayerList),
  },
  screens: {
    PrayerEditor: {
      path: 'prayer/write/:id?',
      title: 'Prayer',
      component: onDemand(async () => (await load()).PrayerEditor),
    },
    PrayThrough: {
      path: 'prayer/list',
      title: 'Pray through your list',
      component: onDemand(async () => (await load()).PrayThrough),
    },
    GuidedPrayer: {
      path: 'prayer/guided',
      title: 'Guided prayer',
      component: onDemand(async () => (await load()).GuidedPrayer),
    },
  },
  todayAction: LogPrayer,
};
