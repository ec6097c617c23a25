import Route from 'lucide-react-native/icons/route';
import type { Feature } from '../../shared/feature';
import { onDemand } from '../../shared/on-demand';
import { NextLessonRow } from './next-lesson-row';
import { PathsKeeper } from './use-paths';

declare module '../../shared/routes' {
  interface Routes {
    PathDetail: { pathId: string };
  }
}

const load = (): Promise<typeof import('./screens')> => import('./screens');

export const paths: Feature = {
  tab: {
    name: 'Paths',
    path: 'paths',
    icon: Route,
    component: onDemand(async () => (await load()).PathList),
  },
  screens: {
    PathDetail: {
      path: 'paths/:pathId',
      title: 'Path',
      component: onDemand(async () => (await load()).PathDetail),
    },
    Lesson: {
      path: 'lesson/:lessonId',
      title: 'Lesson',
      component: onDemand(async () => (await load()).LessonScreen),
    },
  },
  background: PathsKeeper,
  continueRow: NextLessonRow,
};
