import { activityId } from '@devotional/domain';
import Check from 'lucide-react-native/icons/check';
import Compass from 'lucide-react-native/icons/compass';
import ListChecks from 'lucide-react-native/icons/list-checks';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useRecord } from '../../shared/data/records';
import { useToday } from '../../shared/data/today';
import { useRouter } from '../../shared/routes';
import { Button } from '../../ui/button';
import { Row } from '../../ui/row';
import { Sheet } from '../../ui/sheet';

const WAYS = [
  {
    route: 'PrayerEditor',
    icon: PenLine,
    title: 'Write a prayer',
    detail: 'In your own words, kept in your list.',
  },
  {
    route: 'PrayThrough',
    icon: ListChecks,
    title: 'Pray through your list',
    detail: 'A few of your open prayers, one at a time.',
  },
  { route: 'GuidedPrayer', icon: Compass, title: 'Guide me', detail: "A few minutes with today's passage." },
] as const;

export function LogPrayer(): ReactElement {
  const router = useRouter();
  const [choosing, setChoosing] = useState(false);
  const prayed = useRecord('activity', activityId({ type: 'prayer', localDate: useToday(), refId: '' }));
  return (
    <>
      <Button
        kind="outlined"
        label="Log prayer"
        icon={prayed ? Check : undefined}
        accessibilityHint={prayed ? "You've prayed today" : undefined}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <Sheet title="How would you like to pray?" onClose={() => setChoosing(false)}>
          <View>
            {WAYS.map(({ route, ...way }) => (
              <Row
                key={route}
                {...way}
                onPress={() => {
                  setChoosing(false);
                  router.navigate(route);
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
