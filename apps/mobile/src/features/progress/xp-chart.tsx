import type { ActiveDays } from '@devotional/client';
import { datesBetween } from '@devotional/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatDate } from '../../shared/dates';
import { formatXp } from '../../shared/plant-words';
import { Inline, Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import type { Period } from './period';

const HEIGHT = 72;
// A full day's practice, so that one small day doesn't fill the chart.
const LEAST_SCALE = 30;

export function XpChart({ period, days }: { period: Period; days: ActiveDays }): ReactElement {
  const theme = useTheme();
  const bars = datesBetween(period.from, period.to).map((date) => ({ date, xp: days[date] ?? 0 }));
  const best = Math.max(...bars.map(({ xp }) => xp));
  const total = bars.reduce((sum, { xp }) => sum + xp, 0);
  const spoken = bars.filter(({ xp }) => xp > 0).map(({ date, xp }) => `${formatDate(date, 'day')}, ${xp}`);
  return (
    <Stack gap="xs">
      <Inline spread wrap>
        <Text preset="label">XP history</Text>
        <Text preset="caption">{`${formatXp(total)} in all${best > 0 ? `, up to ${best} a day` : ''}`}</Text>
      </Inline>
      <View
        accessible
        role="img"
        aria-label={`XP by day: ${spoken.join('; ') || 'none'}`}
        style={{ flexDirection: 'row', alignItems: 'flex-end', gap: 3, height: HEIGHT }}
      >
        {bars.map(({ date, xp }) => (
          <View
            key={date}
            style={{
              flex: 1,
              borderRadius: 2,
              height: Math.max(2, (HEIGHT * xp) / Math.max(best, LEAST_SCALE)),
              backgroundColor: xp > 0 ? theme.leaf : theme.hairline,
            }}
          />
        ))}
      </View>
      <Inline spread aria-hidden>
        <Text preset="caption">{formatDate(period.from, 'day')}</Text>
        <Text preset="caption">{formatDate(period.to, 'day')}</Text>
      </Inline>
    </Stack>
  );
}
