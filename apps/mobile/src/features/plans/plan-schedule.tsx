import {
  catchUp,
  dateOfDay,
  daysWaiting,
  markPlanDay,
  stopPlan,
  unmarkPlanDay,
  type PlanRun,
} from '@devotional/client';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAcknowledge } from '../../shared/acknowledge';
import { useAction } from '../../shared/data/action';
import { useClient } from '../../shared/data/client';
import { useToday } from '../../shared/data/today';
import { formatDate } from '../../shared/dates';
import { useGoBack, useRouter, type ScreenProps } from '../../shared/routes';
import { Screen } from '../../shared/screen';
import { Button, IconButton } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Row } from '../../ui/row';
import { Confirm } from '../../ui/sheet';
import { Inline, Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { showError } from '../../ui/toast';
import { MissingPlan, RunProgress } from './run-progress';
import { describeDay, usePlanRuns } from './use-plan-runs';

const PAGE = 14;

function DayRow({ planRun, day }: { planRun: PlanRun; day: number }): ReactElement {
  const { store } = useClient();
  const router = useRouter();
  const acknowledge = useAcknowledge();
  const runId = planRun.run.id;
  const done = planRun.daysDone.includes(day);
  const date = dateOfDay(planRun, day);
  const toggle = async (): Promise<void> => {
    const xp = await (done ? unmarkPlanDay : markPlanDay)(store, runId, day);
    if (xp) acknowledge('Marked as read', xp);
  };
  return (
    <Inline gap="xs">
      <IconButton
        role="checkbox"
        aria-checked={done}
        label={`Day ${day + 1} read`}
        icon={done ? SquareCheck : Square}
        colour={done ? 'moss' : 'outline'}
        onPress={() => void toggle().catch(showError)}
      />
      <Row
        title={describeDay(planRun, day)}
        detail={`Day ${day + 1} · ${date === useToday() ? 'Today' : formatDate(date, 'day')}`}
        onPress={() => router.navigate('PlanDay', { runId, day: String(day + 1) })}
        style={{ flex: 1 }}
      />
    </Inline>
  );
}

function Schedule({ planRun }: { planRun: PlanRun }): ReactElement {
  const today = useToday();
  const goBack = useGoBack();
  const { plan, run, nextDay = plan.days.length - 1 } = planRun;
  const [shown, show] = useState({ from: Math.max(run.firstDay, nextDay - 2), to: nextDay + PAGE });
  const [stopping, setStopping] = useState(false);
  const moveSchedule = useAction(({ store }) => catchUp(store, planRun, today));
  const stop = useAction(({ store }) => stopPlan(store, run.id).then(goBack));
  return (
    <>
      <Stack gap="sm">
        <Text preset="title">{plan.title}</Text>
        <RunProgress planRun={planRun} />
      </Stack>
      {daysWaiting(planRun, today) > 0 && (
        <Notice message="Life gets full. The schedule can move so that your next reading is today's.">
          <Button kind="outlined" label="Catch me up" onPress={moveSchedule.run} />
        </Notice>
      )}
      <View>
        {shown.from > 0 && (
          <Button
            kind="plain"
            label="Earlier days"
            onPress={() => show({ ...shown, from: Math.max(0, shown.from - 2 * PAGE) })}
          />
        )}
        {[...plan.days.keys()].slice(shown.from, shown.to).map((day) => (
          <DayRow key={day} planRun={planRun} day={day} />
        ))}
        {shown.to < plan.days.length && (
          <Button
            kind="plain"
            label="Later days"
            onPress={() => show({ ...shown, to: shown.to + 2 * PAGE })}
          />
        )}
      </View>
      <Button kind="plain" destructive label="Stop this plan" onPress={() => setStopping(true)} />
      {stopping && (
        <Confirm
          title="Stop this plan?"
          message="It leaves your list. Your XP and streak stay as they are."
          action="Stop plan"
          onConfirm={stop.run}
          onClose={() => setStopping(false)}
        />
      )}
    </>
  );
}

export function PlanSchedule({ route }: ScreenProps<'PlanRun'>): ReactElement {
  const runs = usePlanRuns();
  const planRun = runs?.find(({ run }) => run.id === route.params.runId);
  return (
    <Screen title="Reading plan">{planRun ? <Schedule planRun={planRun} /> : runs && <MissingPlan />}</Screen>
  );
}
