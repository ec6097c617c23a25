import { PROGRESS_KEY, readActiveDays, type ActiveDays } from '@devotional/client';
import { addDays, type LocalDate } from '@devotional/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useStored } from '../../shared/data/queries';
import { IconButton } from '../../ui/button';
import { Inline } from '../../ui/stack';
import { Text } from '../../ui/text';

export interface Period {
  from: LocalDate;
  to: LocalDate;
}

/** The month that is `offset` months after the date's own. */
export function monthOf(date: LocalDate, offset = 0): Period {
  const first = (months: number): LocalDate =>
    new Date(Date.UTC(Number(date.slice(0, 4)), Number(date.slice(5, 7)) - 1 + months))
      .toISOString()
      .slice(0, 10);
  return { from: first(offset), to: addDays(first(offset + 1), -1) };
}

export function useActiveDays({ from, to }: Period): ActiveDays | undefined {
  return useStored({
    key: ['active-days', from, to],
    topics: ['activity', PROGRESS_KEY],
    read: ({ store }) => readActiveDays(store, from, to),
  });
}

export function countDays(count: number): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? 'day' : 'days'}`;
}

interface PeriodHeadingProps {
  title: string;
  unit: 'month' | 'year';
  onEarlier?(): void;
  onLater?(): void;
}

export function PeriodHeading({ title, unit, onEarlier, onLater }: PeriodHeadingProps): ReactElement {
  return (
    <Inline gap="xs">
      <Text preset="heading" aria-live="polite" style={{ flex: 1 }}>
        {title}
      </Text>
      <IconButton
        label={`Earlier ${unit}`}
        icon={ChevronLeft}
        disabled={!onEarlier}
        onPress={() => onEarlier?.()}
      />
      <IconButton
        label={`Later ${unit}`}
        icon={ChevronRight}
        disabled={!onLater}
        onPress={() => onLater?.()}
      />
    </Inline>
  );
}
