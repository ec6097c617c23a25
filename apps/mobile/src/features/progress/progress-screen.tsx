import { plantFor, streakOn, XP } from '@devotional/domain';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useMember } from '../../shared/data/member';
import { useStored } from '../../shared/data/queries';
import { useProgress, useTimeZone, useToday } from '../../shared/data/today';
import { describeNextGrowth, formatXp, STAGE_NAMES } from '../../shared/plant-words';
import { useRouter } from '../../shared/routes';
import { Screen } from '../../shared/screen';
import { Plant } from '../../ui/plant/plant';
import { Row } from '../../ui/row';
import { Inline, Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { countDays } from './period';
import { RecentDays } from './recent-days';
import { Stages } from './stages';
import { YearGlance } from './year-glance';

function Figure({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible style={{ flexGrow: 1, alignItems: 'center' }}>
      <Text preset="name">{value}</Text>
      <Text preset="caption">{label}</Text>
    </View>
  );
}

export function ProgressScreen(): ReactElement {
  const router = useRouter();
  const scores = !useMember().profile?.hideScores;
  const today = useToday();
  const timeZone = useTimeZone();
  const progress = useProgress();
  const firstDay = useStored({
    key: ['first-day', today],
    topics: ['activity'],
    read: async ({ store }) =>
      (await store.list('activity', { ascending: true, limit: 1 }))[0]?.localDate ?? today,
  });
  if (!progress || !firstDay) return <Screen title="Progress" />;

  const plant = plantFor(progress.xpTotal);
  return (
    <Screen title="Progress">
      <Stack gap="xs" style={{ alignItems: 'center' }}>
        <Plant stage={plant.stage} additions={plant.gardenAdditions} size={200} />
        <Text preset="heading">{STAGE_NAMES[plant.stage]}</Text>
        {scores && <Text preset="caption">{describeNextGrowth(plant)}</Text>}
      </Stack>
      {scores && (
        <Inline wrap>
          <Figure label="Current streak" value={countDays(streakOn(progress.lastDay, today, timeZone))} />
          <Figure label="Longest streak" value={countDays(progress.longestStreak)} />
          <Figure label="In all" value={formatXp(progress.xpTotal)} />
        </Inline>
      )}
      <RecentDays today={today} firstDay={firstDay} />
      <YearGlance today={today} firstDay={firstDay} />
      <Stages plant={plant} scores={scores} />
      {scores && (
        <Text preset="caption">
          {`Each day, Scripture earns ${XP.scripture} XP, the devotional ${XP.devotional} and prayer ${XP.prayer}. A lesson earns ${XP.lesson}, once. XP counts a habit; it is no measure of faith.`}
        </Text>
      )}
      <Row icon={NotebookPen} title="Journal" onPress={() => router.navigate('Journal')} />
    </Screen>
  );
}
