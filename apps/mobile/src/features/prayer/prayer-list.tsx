import type { Prayer } from '@devotional/domain';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import ListChecks from 'lucide-react-native/icons/list-checks';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStored } from '../../shared/data/queries';
import { useDateOf } from '../../shared/data/today';
import { RecordList } from '../../shared/record-list';
import { useRouter } from '../../shared/routes';
import { Screen } from '../../shared/screen';
import { SearchField } from '../../shared/search-field';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ChoicePills } from '../../ui/choices';
import { EmptyState } from '../../ui/notice';
import { Row } from '../../ui/row';
import { Inline, Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { CATEGORIES } from './categories';

const FILTERS = [
  { value: undefined, label: 'All' },
  { value: 'open', label: 'Open' },
  { value: 'answered', label: 'Answered' },
];

function PrayerCard({ prayer }: { prayer: Prayer }): ReactElement {
  const router = useRouter();
  const dateOf = useDateOf();
  return (
    <Card onPress={() => router.navigate('PrayerEditor', { id: prayer.id })}>
      <Inline spread wrap>
        <Text preset="label">{CATEGORIES[prayer.category].label}</Text>
        <Text preset="caption">{dateOf(prayer.createdAt)}</Text>
      </Inline>
      <Text preset="name">{prayer.title}</Text>
      {prayer.body !== '' && (
        <Text colour="muted" numberOfLines={2}>
          {prayer.body}
        </Text>
      )}
      {prayer.status === 'answered' && (
        <Text preset="label" colour="moss" numberOfLines={2}>
          {prayer.answer
            ? `Answered: ${prayer.answer}`
            : `Answered ${dateOf(prayer.answeredAt ?? prayer.updatedAt)}`}
        </Text>
      )}
    </Card>
  );
}

export function PrayerList(): ReactElement {
  const router = useRouter();
  const [group, setGroup] = useState<string>();
  const [typed, setTyped] = useState('');
  const matching = useDeferredValue(typed.trim());
  const hasPrayers = useStored({
    key: ['has-prayers'],
    topics: ['prayer'],
    read: async ({ store }) => (await store.list('prayer', { limit: 1 })).length > 0,
  });
  const header = (
    <Stack gap="lg">
      <View>
        {hasPrayers && (
          <Row
            icon={ListChecks}
            title="Pray through your list"
            onPress={() => router.navigate('PrayThrough')}
          />
        )}
        <Row icon={NotebookPen} title="Journal" onPress={() => router.navigate('Journal')} />
      </View>
      {hasPrayers && (
        <Stack>
          <SearchField label="Search your prayers" value={typed} onChange={setTyped} />
          <ChoicePills label="Show" hideLabel choices={FILTERS} value={group} onChange={setGroup} />
        </Stack>
      )}
    </Stack>
  );
  const empty = !hasPrayers ? (
    <EmptyState icon={HandHeart} title="Write your first prayer." detail="A few plain words are enough.">
      <Button
        kind="outlined"
        label="Not sure how? Guide me"
        onPress={() => router.navigate('GuidedPrayer')}
      />
    </EmptyState>
  ) : matching ? (
    <EmptyState title="No prayers with those words" detail="Try fewer words, or look under All." />
  ) : (
    <EmptyState
      title={`No ${group ?? ''} prayers`}
      detail="Open a prayer to mark it answered, or still open."
    />
  );
  return (
    <Screen
      kind="tab"
      title="Prayer"
      scroll={false}
      actions={
        <Button kind="plain" icon={Plus} label="New prayer" onPress={() => router.navigate('PrayerEditor')} />
      }
    >
      {hasPrayers !== undefined && (
        <RecordList
          table="prayer"
          selection={hasPrayers ? { group, matching } : {}}
          header={header}
          renderRecord={(prayer) => <PrayerCard prayer={prayer} />}
          empty={empty}
        />
      )}
    </Screen>
  );
}
