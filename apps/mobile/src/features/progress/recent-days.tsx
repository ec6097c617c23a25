import { addDays, type LocalDate } from '@devotional/domain';
import { useState, type ReactElement } from 'react';
import { useMember } from '../../shared/data/member';
import { formatDate } from '../../shared/dates';
import { Card } from '../../ui/card';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { Calendar } from './calendar';
import { countDays, monthOf, PeriodHeading, useActiveDays } from './period';
import { XpChart } from './xp-chart';

/** The last 30 days, and before them each month back to the member's first. */
export function RecentDays({ today, firstDay }: { today: LocalDate; firstDay: LocalDate }): ReactElement {
  const scores = !useMember().profile?.hideScores;
  const [monthsBack, setMonthsBack] = useState(0);
  const period = monthsBack === 0 ? { from: addDays(today, -29), to: today } : monthOf(today, -monthsBack);
  const days = useActiveDays(period) ?? {};
  return (
    <Stack gap="xs">
      <PeriodHeading
        title={monthsBack === 0 ? 'The last 30 days' : formatDate(period.from, 'month')}
        unit="month"
        onEarlier={firstDay < period.from ? () => setMonthsBack(monthsBack + 1) : undefined}
        onLater={monthsBack > 0 ? () => setMonthsBack(monthsBack - 1) : undefined}
      />
      <Card style={{ gap: space.lg, paddingHorizontal: space.lg }}>
        <Text preset="label">{`Active on ${countDays(Object.keys(days).length)}`}</Text>
        <Calendar period={period} days={days} today={today} />
        {scores && <XpChart period={period} days={days} />}
      </Card>
    </Stack>
  );
}
