import type { ActiveDays } from '@devotional/client';
import { datesBetween, type LocalDate } from '@devotional/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatWeekdayAndDate } from '../../shared/dates';
import { Text } from '../../ui/text';
import { space, useTheme } from '../../ui/theme';
import type { Period } from './period';

const WEEKDAYS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];
const cell = { width: `${99.9 / WEEKDAYS.length}%`, alignItems: 'center' } as const;

export function Calendar({
  period,
  days,
  today,
}: {
  period: Period;
  days: ActiveDays;
  today: LocalDate;
}): ReactElement {
  const theme = useTheme();
  const daysSinceMonday = (new Date(period.from).getUTCDay() + 6) % 7;
  return (
    <View style={{ flexDirection: 'row', flexWrap: 'wrap', rowGap: space.xs }}>
      {WEEKDAYS.map((initial, index) => (
        <Text key={index} preset="caption" centred aria-hidden style={cell}>
          {initial}
        </Text>
      ))}
      {WEEKDAYS.slice(0, daysSinceMonday).map((_, index) => (
        <View key={index} style={cell} />
      ))}
      {datesBetween(period.from, period.to).map((date) => {
        const active = date in days;
        return (
          <View
            key={date}
            accessible
            role="img"
            aria-label={`${formatWeekdayAndDate(date)}${active ? ', active' : ''}`}
            style={cell}
          >
            <View
              style={[
                {
                  width: '100%',
                  maxWidth: 38,
                  minHeight: 38,
                  borderRadius: 19,
                  alignItems: 'center',
                  justifyContent: 'center',
                },
                active && { backgroundColor: theme.moss },
                date === today && !active && { borderWidth: 1, borderColor: theme.outline },
              ]}
            >
              <Text preset={active ? 'label' : 'caption'} colour={active ? 'paper' : 'muted'}>
                {Number(date.slice(8))}
              </Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}
