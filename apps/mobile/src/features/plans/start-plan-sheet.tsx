import { startPlan } from '@devotional/client';
import type { ReadingPlan } from '@devotional/content';
import { displayReference } from '@devotional/scripture';
import { useState, type ReactElement } from 'react';
import { useAction } from '../../shared/data/action';
import { useToday } from '../../shared/data/today';
import { useRouter } from '../../shared/routes';
import { Button } from '../../ui/button';
import { DateTimeField } from '../../ui/date-time-field';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';

export function StartPlanSheet({ plan, onClose }: { plan: ReadingPlan; onClose(): void }): ReactElement {
  const router = useRouter();
  const [date, setDate] = useState(useToday());
  const [typedDay, setTypedDay] = useState('1');
  const firstDay = Number(typedDay.trim()) - 1;
  const readings = plan.days[firstDay];
  const start = useAction(async (client) => {
    const runId = await startPlan(client, plan.id, date, firstDay);
    onClose();
    router.navigate('PlanRun', { runId });
  });
  return (
    <Sheet title={plan.title} onClose={onClose}>
      <Text>{plan.description}</Text>
      <DateTimeField label="Start on" mode="date" value={date} onChange={setDate} />
      <TextField
        label="Start from day"
        inputMode="numeric"
        value={typedDay}
        onChangeText={setTypedDay}
        hint={readings?.map(displayReference).join('; ')}
        error={readings ? undefined : `Choose a day from 1 to ${plan.days.length}.`}
      />
      <Button label="Start plan" disabled={!readings} onPress={start.run} />
    </Sheet>
  );
}
