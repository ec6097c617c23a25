import type { PlanRun } from '@devotional/client';
import type { ReactElement } from 'react';
import { EmptyState } from '../../ui/notice';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';

export function RunProgress({
  planRun: { run, plan, daysDone, nextDay },
}: {
  planRun: PlanRun;
}): ReactElement {
  const days = plan.days.length - run.firstDay;
  const done = daysDone.filter((day) => day >= run.firstDay).length;
  return (
    <>
      <ProgressBar label={`Progress in ${plan.title}`} fraction={done / days} />
      <Text preset="caption">{nextDay === undefined ? 'Finished' : `${done} of ${days} days read`}</Text>
    </>
  );
}

export function MissingPlan(): ReactElement {
  return <EmptyState title="This plan isn't here" detail="It may have been stopped on another device." />;
}
