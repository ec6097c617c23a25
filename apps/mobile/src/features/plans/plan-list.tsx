import { loadPlans, type ReadingPlan } from '@devotional/content';
import { useState, type ReactElement } from 'react';
import { useMember } from '../../shared/data/member';
import { useStored } from '../../shared/data/queries';
import { useRouter } from '../../shared/routes';
import { Screen } from '../../shared/screen';
import { Card } from '../../ui/card';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { RunProgress } from './run-progress';
import { StartPlanSheet } from './start-plan-sheet';
import { describeDay, usePlanRuns } from './use-plan-runs';

export function PlanList(): ReactElement {
  const router = useRouter();
  const level = useMember().profile?.level;
  const runs = usePlanRuns();
  const plans = useStored({ key: ['plans'], read: loadPlans });
  const [starting, setStarting] = useState<ReadingPlan>();
  if (!runs || !plans) return <Screen title="Reading plans" />;
  const suggested = plans.find((plan) => plan.level === level);
  return (
    <Screen title="Reading plans">
      {runs.length > 0 && (
        <Stack>
          <Text preset="heading">Your plans</Text>
          {runs.map((planRun) => (
            <Card key={planRun.run.id} onPress={() => router.navigate('PlanRun', { runId: planRun.run.id })}>
              <Text preset="name">{planRun.plan.title}</Text>
              {planRun.nextDay !== undefined && (
                <Text colour="muted">{`Next: ${describeDay(planRun, planRun.nextDay)}`}</Text>
              )}
              <RunProgress planRun={planRun} />
            </Card>
          ))}
        </Stack>
      )}
      <Stack>
        <Text preset="heading">Start a plan</Text>
        {[...new Set([...(suggested ? [suggested] : []), ...plans])].map((plan) => (
          <Card key={plan.id} onPress={() => setStarting(plan)}>
            {plan === suggested && <Text preset="label">Suggested for you</Text>}
            <Text preset="name">{plan.title}</Text>
            <Text colour="muted">{plan.description}</Text>
            <Text preset="caption">{`About ${plan.minutesADay} minutes a day`}</Text>
          </Card>
        ))}
      </Stack>
      {starting && <StartPlanSheet plan={starting} onClose={() => setStarting(undefined)} />}
    </Screen>
  );
}
