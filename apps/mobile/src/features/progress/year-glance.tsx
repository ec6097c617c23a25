import { datesBetween, type LocalDate } from '@devotional/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { formatDate } from '../../shared/dates';
import { Card } from '../../ui/card';
import { Inline, Stack } from '../../ui/stack';
import { Text, useSystemTextScale } from '../../ui/text';
import { space, useTheme } from '../../ui/theme';
import { countDays, monthOf, PeriodHeading, useActiveDays } from './period';

/** A month's days as one path of dots, which is far lighter than a view for each. */
function dots(dates: LocalDate[]): string {
  return dates.map((date) => `M${Number(date.slice(8)) * 10 - 5} 6h0.01`).join('') || 'M0 0';
}

export function YearGlance({ today, firstDay }: { today: LocalDate; firstDay: LocalDate }): ReactElement {
  const theme = useTheme();
  const labelWidth = 30 * useSystemTextScale();
  const thisYear = Number(today.slice(0, 4));
  const [year, setYear] = useState(thisYear);
  const from = `${year}-01-01`;
  const days = useActiveDays({ from, to: year === thisYear ? today : `${year}-12-31` }) ?? {};
  return (
    <Stack gap="xs">
      <PeriodHeading
        title={`${year} at a glance`}
        unit="year"
        onEarlier={firstDay < from ? () => setYear(year - 1) : undefined}
        onLater={year < thisYear ? () => setYear(year + 1) : undefined}
      />
      <Card style={{ paddingHorizontal: space.lg }}>
        <Text preset="label">{`${countDays(Object.keys(days).length)} active ${year === thisYear ? 'this year' : `in ${year}`}`}</Text>
        <View>
          {Array.from({ length: 12 }, (_, offset) => {
            const month = monthOf(from, offset);
            const name = formatDate(month.from, 'month');
            const dates = datesBetween(month.from, month.to);
            const active = dates.filter((date) => date in days);
            return (
              <Inline
                key={name}
                gap="xs"
                accessible
                role="img"
                aria-label={`${name}: ${countDays(active.length)}`}
              >
                <Text preset="caption" style={{ width: labelWidth }}>
                  {name.slice(0, 3)}
                </Text>
                <View style={{ flex: 1, aspectRatio: 310 / 12 }}>
                  <Svg viewBox="0 0 310 12" width="100%" height="100%">
                    <Path d={dots(dates)} stroke={theme.soil} strokeWidth={3} strokeLinecap="round" />
                    <Path d={dots(active)} stroke={theme.moss} strokeWidth={8} strokeLinecap="round" />
                  </Svg>
                </View>
              </Inline>
            );
          })}
        </View>
      </Card>
    </Stack>
  );
}
