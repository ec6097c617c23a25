import { localDateAt, type Prayer } from '@devotional/domain';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTimeZone } from '../../shared/data/today';
import { formatDate } from '../../shared/dates';
import { RecordList } from '../../shared/record-list';
import { useRouter } from '../../shared/routes';
import { Screen } from '../../shared/screen';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ChoicePills } from '../../ui/choices';
import { EmptyState } from '../../ui/notice';
import { Inline } from '../../ui/stack';
import { Text } from '../../ui/text';
import { CATEGORIES } from './categories';

const FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'answered', label: 'Answered' },
];

function PrayerCard({ prayer }: { prayer: Prayer }): ReactElement {
  const router = useRouter();
  const written = localDateAt(Date.parse(prayer.createdAt), useTimeZone());
  return (
    <Card onPress={() => router.navigate('PrayerEditor', { id: prayer.id })}>
      <Inline spread wrap>
        <Text preset="label">{CATEGORIES[prayer.category].label}</Text>
        <Text preset="caption">{`${prayer.status === 'answered' ? 'Answered · ' : ''}${formatDate(written, 'full')}`}</Text>
      </Inline>
      <Text preset="name">{prayer.title}</Text>
      {prayer.body !== '' && (
        <Text colour="muted" numberOfLines={2}>
          {prayer.body}
        </Text>
      )}
    </Card>
  );
}

export function PrayerList(): ReactElement {
  const router = useRouter();
  const [filter, setFilter] = useState('all');
  return (
    <Screen
      kind="tab"
      title="Prayer"
      scroll={false}
      actions={
        <Button kind="plain" icon={Plus} label="New prayer" onPress={() => router.navigate('PrayerEditor')} />
      }
    >
      <RecordList
        table="prayer"
        selection={filter === 'all' ? {} : { group: filter }}
        header={<ChoicePills label="Show" hideLabel choices={FILTERS} value={filter} onChange={setFilter} />}
        renderRecord={(prayer) => <PrayerCard prayer={prayer} />}
        empty={
          filter === 'all' ? (
            <EmptyState
              icon={HandHeart}
              title="Write your first prayer."
              detail="A few plain words are enough."
            />
          ) : (
            <EmptyState title="None marked answered yet" detail="Open a prayer to mark it answered." />
          )
        }
      />
    </Screen>
  );
}
