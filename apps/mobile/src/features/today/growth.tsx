import { streakMachine } from '@devotional/client';
import { plantFor, type LocalDate, type Progress } from '@devotional/domain';
import { useIsFocused } from '@react-navigation/native';
import { useMachine } from '@xstate/react';
import { useLayoutEffect, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useMember } from '../../shared/data/member';
import { useTimeZone } from '../../shared/data/today';
import { describeNextGrowth, formatXp, STAGE_NAMES } from '../../shared/plant-words';
import { useRouter } from '../../shared/routes';
import { Plant } from '../../ui/plant/plant';
import { ProgressBar } from '../../ui/progress-bar';
import { Inline } from '../../ui/stack';
import { Text, useSystemTextScale } from '../../ui/text';
import { space } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

const PLANT_SIZE = 184;
const SHORT_SCREEN = 700;

const ENCOURAGEMENT: Partial<Record<string, string>> = {
  unstarted: 'Today is a good day to begin.',
  returning: "Welcome back. Everything you've grown is still here.",
};

/** The plant and the member's totals. */
export function Growth({ progress, today }: { progress: Progress; today: LocalDate }): ReactElement {
  const router = useRouter();
  const scores = !useMember().profile?.hideScores;
  const timeZone = useTimeZone();
  const { lastDay, xpTotal } = progress;
  const [standing, send] = useMachine(streakMachine, { input: { lastDay, today, timeZone } });
  useLayoutEffect(
    () => send({ type: 'changed', facts: { lastDay, today, timeZone } }),
    [send, lastDay, today, timeZone],
  );

  const plant = plantFor(xpTotal);
  const stage = STAGE_NAMES[plant.stage];
  const next = describeNextGrowth(plant);
  const totals = scores ? [`${standing.context.streak}-day streak`, formatXp(xpTotal)] : [];
  const caption = ENCOURAGEMENT[standing.value] ?? (scores ? next : null);
  const size =
    (PLANT_SIZE * (useWindowDimensions().height < SHORT_SCREEN ? 0.7 : 1)) /
    Math.max(1, useSystemTextScale());
  return (
    <View style={{ alignItems: 'center', gap: space.xs }}>
      <Touchable
        aria-label={`${scores ? `${stage}, ${next}` : stage}. Open progress`}
        onPress={() => router.navigate('Progress')}
      >
        <Plant stage={plant.stage} additions={plant.gardenAdditions} size={size} inView={useIsFocused()} />
      </Touchable>
      <Inline wrap gap="xs" style={{ justifyContent: 'center' }}>
        <Text preset="strong">{stage}</Text>
        {totals.map((total, index) => (
          <Inline key={index} gap="xs">
            <Text preset="strong" aria-hidden>
              ·
            </Text>
            <Text preset="strong">{total}</Text>
          </Inline>
        ))}
      </Inline>
      {scores && (
        <View style={{ width: 160 }}>
          <ProgressBar label="Growth" fraction={plant.fraction} />
        </View>
      )}
      {caption && (
        <Text preset="caption" centred>
          {caption}
        </Text>
      )}
    </View>
  );
}
