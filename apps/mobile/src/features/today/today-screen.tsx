import { localHourAt } from '@devotional/domain';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useMember } from '../../shared/data/member';
import { useClock, useProgress, useReading, useToday } from '../../shared/data/today';
import { formatWeekdayAndDate } from '../../shared/dates';
import { useContributions } from '../../shared/feature';
import { useRouter } from '../../shared/routes';
import { Screen } from '../../shared/screen';
import { Inline, Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { space, TOUCH_TARGET, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { Growth } from './growth';
import { ReadingCards } from './reading-cards';
import { TodayNotices } from './today-notices';

function greetingAt(now: number, timeZone: string): string {
  const hour = localHourAt(now, timeZone);
  if (hour >= 4 && hour < 12) return 'Good morning';
  return hour >= 12 && hour < 18 ? 'Good afternoon' : 'Good evening';
}

export function TodayScreen(): ReactElement {
  const name = useMember().profile?.displayName.trim() ?? '';
  const router = useRouter();
  const theme = useTheme();
  const today = useToday();
  const greeting = useClock(greetingAt);
  const progress = useProgress();
  const reading = useReading(today);
  const actions = useContributions('todayAction');
  const continueRow = useContributions('continueRow').reduceRight<ReactNode>(
    (otherwise, Offer) => <Offer>{otherwise}</Offer>,
    null,
  );
  return (
    <Screen kind="tab">
      <Stack style={{ paddingTop: space.xs }}>
        <Inline spread>
          <View style={{ flex: 1 }}>
            <Text preset="caption">{formatWeekdayAndDate(today)}</Text>
            <Text preset="title">{`${greeting}, ${name}`}</Text>
          </View>
          <Touchable
            aria-label="Settings"
            onPress={() => router.navigate('Settings')}
            style={{ alignItems: 'center', borderRadius: TOUCH_TARGET / 2, backgroundColor: theme.wash }}
          >
            <Text preset="strong" colour="moss" aria-hidden>
              {[...name][0]?.toUpperCase()}
            </Text>
          </Touchable>
        </Inline>
        <TodayNotices />
        {progress && reading && (
          <>
            <Growth progress={progress} today={today} />
            <ReadingCards date={today} reading={reading} />
            {actions.map((Action, index) => (
              <Action key={index} />
            ))}
            {continueRow}
          </>
        )}
      </Stack>
    </Screen>
  );
}
