import HandHeart from 'lucide-react-native/icons/hand-heart';
import type { Feature } from '../../shared/feature';
import { onDemand } from '../../shared/on-demand';
import { LogPrayer } from './log-prayer';

export const prayer: Feature = {
  tab: {
    name: 'Prayer',
    path: 'prayer',
    icon: HandHeart,
    component: onDemand(async () => (await import('./prayer-list')).PrayerList),
  },
  screens: {
    PrayerEditor: {
      path: 'prayer/write/:id?',
      title: 'Prayer',
      component: onDemand(async () => (await import('./prayer-editor')).PrayerEditor),
    },
  },
  todayAction: LogPrayer,
};
