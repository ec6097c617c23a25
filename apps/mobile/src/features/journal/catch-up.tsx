import { devotionalCompletionId, KEPT_DAYS, readDays } from '@devotional/client';
import { addDays } from '@devotional/domain';
import { displayReference } from '@devotional/scripture';
import { FlashList } from '@shopify/flash-list';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStored } from '../../shared/data/queries';
import { useToday } from '../../shared/data/today';
import { formatDate } from '../../shared/dates';
import { useRouter } from '../../shared/routes';
import { Screen } from '../../shared/screen';
import { DoneMark } from '../../ui/done-mark';
import { EmptyState } from '../../ui/notice';
import { Row } from '../../ui/row';
import { column } from '../../ui/theme';

export function CatchUp(): ReactElement {
  const router = useRouter();
  const today = useToday();
  const days = useStored({
    key: ['catch-up', today],
    topics: ['day', 'completion'],
    async read({ store }) {
      const kept = await readDays(store, addDays(today, -KEPT_DAYS), addDays(today, -1));
      const completions = await store.getMany(
        'completion',
        kept.map((day) => devotionalCompletionId(day.devotional.id)),
      );
      const done = new Set(completions.map(({ id }) => id));
      return kept.map((day) => ({ ...day, done: done.has(devotionalCompletionId(day.devotional.id)) }));
    },
  });
  return (
    <Screen title="Earlier devotionals" scroll={false}>
      <FlashList
        data={days}
        keyExtractor={(day) => day.date}
        renderItem={({ item: { date, passageRef, devotional, done } }) => (
          <View style={column}>
            <Row
              title={devotional.title}
              detail={`${formatDate(date, 'day')} · ${displayReference(passageRef)}`}
              trailing={done ? <DoneMark /> : undefined}
              onPress={() => router.navigate('DevotionalReader', { date })}
            />
          </View>
        )}
        ListEmptyComponent={
          days && (
            <EmptyState
              icon={CloudOff}
              title="Nothing to show yet"
              detail="They will appear when you're online."
            />
          )
        }
      />
    </Screen>
  );
}
