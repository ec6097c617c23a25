import { markScriptureRead, scriptureCompletionId } from '@devotional/client';
import type { LocalDate } from '@devotional/domain';
import { displayReference, translationNames } from '@devotional/scripture';
import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAcknowledge } from '../../shared/acknowledge';
import { useAction } from '../../shared/data/action';
import { useOpenedAt } from '../../shared/data/client';
import { useRecord } from '../../shared/data/records';
import { useReading } from '../../shared/data/today';
import { formatWeekdayAndDate } from '../../shared/dates';
import { useListening } from '../../shared/listening';
import { AskAbout } from '../../shared/passage/ask-about';
import { PassageText } from '../../shared/passage/passage-text';
import { usePassage } from '../../shared/passage/use-passage';
import { ReadingSizeButton } from '../../shared/reading-size';
import { useGoBack, useRouter, type ScreenProps } from '../../shared/routes';
import { Screen } from '../../shared/screen';
import { Button } from '../../ui/button';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { MissingReading, PassageContext } from './reading-parts';

function DailyPassage({
  date,
  passageRef,
  context,
}: {
  date: LocalDate;
  passageRef: string;
  context?: string | null;
}): ReactElement {
  const router = useRouter();
  const goBack = useGoBack();
  const acknowledge = useAcknowledge();
  const openedAt = useOpenedAt();
  const passage = usePassage(passageRef);
  const verses = passage?.verses ?? [];
  const listening = useListening(
    verses.map(({ text }) => text),
    (place) => `Verse ${verses[place]?.verse}`,
  );
  const spoken = verses[listening.place ?? -1]?.verse;
  const done = Boolean(useRecord('completion', scriptureCompletionId(date)));
  const markRead = useAction(async ({ store }) => {
    const xp = await markScriptureRead(store, { date, passageRef, openedAt });
    acknowledge(done ? 'Already marked as read' : 'Marked as read', xp);
    goBack();
  });
  return (
    <Screen
      title={formatWeekdayAndDate(date)}
      actions={
        <>
          {listening.button}
          <ReadingSizeButton />
        </>
      }
      footer={
        <>
          {listening.controls}
          <Button
            label="Mark as read"
            kind={done ? 'outlined' : 'filled'}
            icon={done ? Check : undefined}
            onPress={markRead.run}
          />
        </>
      }
    >
      {passage && (
        <>
          <View>
            <Text preset="title">{displayReference(passageRef)}</Text>
            <Text preset="caption">{translationNames[passage.translation]}</Text>
          </View>
          <PassageContext text={context} place="before" />
          <PassageText passage={passage} lookOf={(verse) => (verse === spoken ? { fill: 'wash' } : {})} />
          <PassageContext text={context} place="after" />
          <View>
            <Row
              icon={BookOpen}
              title="Read the whole chapter"
              onPress={() => router.push('Passage', { reference: passageRef })}
            />
            <AskAbout reference={passageRef} />
          </View>
        </>
      )}
    </Screen>
  );
}

export function ScriptureReader({ route }: ScreenProps<'ScriptureReader'>): ReactElement {
  const { date } = route.params;
  const reading = useReading(date);
  if (!reading?.passageRef) return <Screen title="Scripture">{reading && <MissingReading />}</Screen>;
  return <DailyPassage date={date} passageRef={reading.passageRef} context={reading.devotional?.context} />;
}
