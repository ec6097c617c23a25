import type { Feature } from '../../shared/feature';
import { onDemand } from '../../shared/on-demand';
import { NextReadingRow } from './next-reading-row';

declare module '../../shared/routes' {
  interface Routes {
    PlanRun: { runId: string };
    /** `day` is counted from 1. */
    PlanDay: { runId: string; day: string };
  }
}

const load = (): Promise<typeof import('./screens')> => import('./screens');

export const plans: Feature = {
  screens: {
    Plans: {
      path: 'plans',
      title: 'Reading plans',
      component: onDemand(async () => (await load()).PlanList),
    },
    PlanRun: {
      path: 'plans/:runId',
      title: 'Reading plan',
      component: onDemand(async () => (await load()).PlanSchedule),
    },
    PlanDay: {
      path: 'plans/:runId/:day',
      title: 'Reading plan',
      component: onDemand(async () => (await load()).PlanDay),
    },
  },
  continueRow: NextReadingRow,
};
