import { isRotationDone, markPrayed, readRotation, type Rotation } from '@devotional/client';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import { useState, type ReactElement } from 'react';
import { useAcknowledge } from '../../shared/acknowledge';
import { useAction } from '../../shared/data/action';
import { useStored } from '../../shared/data/queries';
import { useDateOf, useToday } from '../../shared/data/today';
import { useGoBack, useRouter } from '../../shared/routes';
import { Screen } from '../../shared/screen';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/notice';
import { ProgressBar } from '../../ui/progress-bar';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { CATEGORIES } from './categories';

const TITLE = 'Pray through your list';

function Round({ rotation, onFinished }: { rotation: Rotation; onFinished(): void }): ReactElement {
  // Each "Prayed" changes the rotation, but this round's prayers stay as they were.
  const [prayers] = useState(rotation.prayers);
  const [place, setPlace] = useState(0);
  const today = useToday();
  const dateOf = useDateOf();
  const acknowledge = useAcknowledge();
  const prayer = prayers[place];
  const next = (): void => (place + 1 < prayers.length ? setPlace(place + 1) : onFinished());
  const prayed = useAction(async ({ store }, id: string) => {
    const xp = await markPrayed(store, id, today);
    if (xp > 0) acknowledge('Prayer logged', xp);
    next();
  });
  if (!prayer) return <Screen title={TITLE} />;
  return (
    <Screen
      title={TITLE}
      page={place}
      footer={
        <>
          <Button label="Prayed" onPress={() => prayed.run(prayer.id)} />
          <Button kind="plain" label="Skip for now" onPress={next} />
        </>
      }
    >
      <Stack gap="sm">
        <ProgressBar label="Prayers" fraction={place / prayers.length} />
        <Text preset="caption">{`${place + 1} of ${prayers.length}`}</Text>
      </Stack>
      <Stack aria-live="polite" style={{ flexGrow: 1, justifyContent: 'center' }}>
        <Text preset="label">{CATEGORIES[prayer.category].label}</Text>
        <Text preset="title">{prayer.title}</Text>
        {prayer.body !== '' && <Text preset="prose">{prayer.body}</Text>}
        <Text preset="caption">{`Written ${dateOf(prayer.createdAt)}`}</Text>
      </Stack>
    </Screen>
  );
}

export function PrayThrough(): ReactElement {
  const router = useRouter();
  const goBack = useGoBack();
  const today = useToday();
  const [stage, setStage] = useState<'praying' | 'resting'>();
  const rotation = useStored({
    key: ['rotation', today],
    topics: ['prayer', 'prayed'],
    read: ({ store }) => readRotation(store, today),
    keepPrevious: true,
  });
  if (!rotation) return <Screen title={TITLE} />;
  if (!stage && !isRotationDone(rotation)) setStage('praying');
  if (stage === 'praying') return <Round rotation={rotation} onFinished={() => setStage('resting')} />;

  const more = rotation.prayers.length > 0;
  return (
    <Screen title={TITLE}>
      {rotation.prayedToday > 0 || more ? (
        <EmptyState
          icon={HandHeart}
          title="Amen"
          detail="That's enough for today. Your list will keep until tomorrow."
        >
          <Button label="Done" onPress={goBack} />
          {more && <Button kind="plain" label="Pray a few more" onPress={() => setStage('praying')} />}
        </EmptyState>
      ) : (
        <EmptyState
          icon={HandHeart}
          title="No open prayers"
          detail="Prayers that you write come round here, a few each day."
        >
          <Button label="Write a prayer" onPress={() => router.replace('PrayerEditor')} />
          <Button kind="plain" label="Guide me" onPress={() => router.replace('GuidedPrayer')} />
        </EmptyState>
      )}
    </Screen>
  );
}
