import BookOpen from 'lucide-react-native/icons/book-open';
import type { Feature } from '../../shared/feature';
import { onDemand } from '../../shared/on-demand';

const load = (): Promise<typeof import('./screens')> => import('./screens');

export const bible: Feature = {
  tab: {
    name: 'Bible',
    path: 'bible',
    icon: BookOpen,
    component: onDemand(async () => (await load()).BibleHome),
  },
  screens: {
    Passage: {
      path: 'bible/:reference',
      title: 'Bible',
      component: onDemand(async () => (await load()).PassageScreen),
    },
  },
};
