import { markPlanDay } from '@devotional/client';
import { displayReference, formatReference, makeReference, parseReference } from '@devotional/scripture';
import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAcknowledge } from '../../shared/acknowledge';
import { useAction } from '../../shared/data/action';
import { useOpenedAt } from '../../shared/data/client';
import { useGoBack, useRouter, type ScreenProps } from '../../shared/routes';
import { Screen } from '../../shared/screen';
import { Button } from '../../ui/button';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { MissingPlan } from './run-progress';
import { usePlanRuns } from './use-plan-runs';

/** The Bible shows a chapter at a time, so a reading is offered that way. */
function byChapter(reading: string): string[] {
  const { book, chapter: first, verse, endChapter, endVerse } = parseReference(reading);
  return Array.from({ length: endChapter - first + 1 }, (_, offset) => {
    const chapter = first + offset;
    return formatReference(
      makeReference({
        book,
        chapter,
        endChapter: chapter,
        verse: offset === 0 ? verse : 1,
        endVerse: chapter === endChapter ? endVerse : undefined,
      }),
    );
  });
}

export function PlanDay({ route: { params } }: ScreenProps<'PlanDay'>): ReactElement {
  const router = useRouter();
  const goBack = useGoBack();
  const acknowledge = useAcknowledge();
  const openedAt = useOpenedAt();
  const runs = usePlanRuns();
  const day = Number(params.day) - 1;
  const planRun = runs?.find(({ run }) => run.id === params.runId);
  const readings = planRun?.plan.days[day];
  const markRead = useAction(async ({ store }) => {
    acknowledge('Marked as read', await markPlanDay(store, params.runId, day, openedAt));
    goBack();
  });
  if (!planRun || !readings) return <Screen title="Reading plan">{runs && <MissingPlan />}</Screen>;
  const done = planRun.daysDone.includes(day);
  return (
    <Screen
      title={planRun.plan.title}
      footer={
        <Button
          label="Mark as read"
          kind={done ? 'outlined' : 'filled'}
          icon={done ? Check : undefined}
          onPress={markRead.run}
        />
      }
    >
      <Text preset="title">{`Day ${day + 1} of ${planRun.plan.days.length}`}</Text>
      <View>
        {readings.flatMap(byChapter).map((reference) => (
          <Row
            key={reference}
            icon={BookOpen}
            title={displayReference(reference)}
            onPress={() => router.push('Passage', { reference })}
          />
        ))}
      </View>
      <Button
        kind="plain"
        label="See the whole plan"
        onPress={() => router.popTo('PlanRun', { runId: params.runId })}
      />
    </Screen>
  );
}
