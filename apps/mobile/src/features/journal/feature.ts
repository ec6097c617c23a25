import type { Feature } from '../../shared/feature';
import { onDemand } from '../../shared/on-demand';

declare module '../../shared/routes' {
  interface Routes {
    JournalEntry: { kind: string; id: string };
    CatchUp: undefined;
  }
}

const load = (): Promise<typeof import('./screens')> => import('./screens');

export const journal: Feature = {
  screens: {
    Journal: { path: 'journal', title: 'Journal', component: onDemand(async () => (await load()).Journal) },
    JournalEntry: {
      path: 'journal/:kind/:id',
      title: 'Journal',
      component: onDemand(async () => (await load()).JournalEntry),
    },
    CatchUp: {
      path: 'devotionals',
      title: 'Earlier devotionals',
      component: onDemand(async () => (await load()).CatchUp),
    },
  },
};
