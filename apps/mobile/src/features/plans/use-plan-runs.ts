import { readPlanRuns, type PlanRun } from '@devotional/client';
import { displayReference } from '@devotional/scripture';
import { useStored } from '../../shared/data/queries';

export function usePlanRuns(): PlanRun[] | undefined {
  return useStored({
    key: ['plan-runs'],
    topics: ['plan', 'completion'],
    read: ({ store }) => readPlanRuns(store),
  });
}

export function describeDay({ plan }: PlanRun, day: number): string {
  return (plan.days[day] ?? []).map(displayReference).join('; ');
}
