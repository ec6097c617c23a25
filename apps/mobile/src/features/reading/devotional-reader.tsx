import type { Devotional } from '@devotional/domain';
import { displayReference } from '@devotional/scripture';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useReading } from '../../shared/data/today';
import { formatWeekdayAndDate } from '../../shared/dates';
import { useListening } from '../../shared/listening';
import { AskAbout } from '../../shared/passage/ask-about';
import { PassageCard } from '../../shared/passage/passage-card';
import { usePassage } from '../../shared/passage/use-passage';
import { ReadingSizeButton } from '../../shared/reading-size';
import { useRouter, type ScreenProps } from '../../shared/routes';
import { Screen } from '../../shared/screen';
import { Card } from '../../ui/card';
import { Paragraphs, paragraphsOf } from '../../ui/paragraphs';
import { Row } from '../../ui/row';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { DevotionalNote } from './devotional-note';
import { MissingReading, PassageContext } from './reading-parts';

function DevotionalPage({ devotional: opened }: { devotional: Devotional }): ReactElement {
  // An editor may replace the day's devotional while someone is reading it and writing a note.
  const [devotional] = useState(opened);
  const { title, theme, context, passageRef, body, question, prayer, furtherReading } = devotional;
  const router = useRouter();
  const verses = usePassage(passageRef)?.verses ?? [];
  const listening = useListening(
    [...verses.map(({ text }) => text), ...paragraphsOf(body), ...(prayer ? [prayer] : []), question],
    (place) => (place < verses.length ? `Verse ${verses[place]?.verse}` : title),
  );
  const place = listening.place ?? -1;
  return (
    <Screen
      title={formatWeekdayAndDate(devotional.publishDate)}
      actions={
        <>
          {listening.button}
          <ReadingSizeButton />
        </>
      }
      footer={listening.controls}
    >
      <Stack gap="xs">
        {theme && <Text preset="label">{theme}</Text>}
        <Text preset="title">{title}</Text>
      </Stack>
      <PassageContext text={context} place="before" />
      <PassageCard reference={passageRef} spoken={verses[place]?.verse} />
      <PassageContext text={context} place="after" />
      <Paragraphs text={body} marked={place - verses.length} />
      {prayer && (
        <Stack gap="xs">
          <Text preset="label">A prayer</Text>
          <Text preset="prose" selectable>
            {prayer}
          </Text>
        </Stack>
      )}
      <Card surface="wash">
        <Text preset="label">To think about</Text>
        <Text preset="prose">{question}</Text>
      </Card>
      <DevotionalNote devotional={devotional} />
      <View>
        {furtherReading && (
          <Row
            icon={BookOpen}
            title={`Read further: ${displayReference(furtherReading)}`}
            onPress={() => router.push('Passage', { reference: furtherReading })}
          />
        )}
        <AskAbout reference={passageRef} />
      </View>
    </Screen>
  );
}

export function DevotionalReader({ route }: ScreenProps<'DevotionalReader'>): ReactElement {
  const { date } = route.params;
  const reading = useReading(date);
  if (!reading?.devotional) return <Screen title="Devotional">{reading && <MissingReading />}</Screen>;
  return <DevotionalPage key={date} devotional={reading.devotional} />;
}
