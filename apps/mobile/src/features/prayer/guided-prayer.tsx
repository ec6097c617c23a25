import { logActivity } from '@devotional/client';
import { displayReference, formatReference, makeReference, type Passage } from '@devotional/scripture';
import { useState, type ReactElement } from 'react';
import { useAcknowledge } from '../../shared/acknowledge';
import { useAction } from '../../shared/data/action';
import { useReading, useToday } from '../../shared/data/today';
import { PassageExcerpt } from '../../shared/passage/passage-excerpt';
import { usePassage } from '../../shared/passage/use-passage';
import { useGoBack } from '../../shared/routes';
import { Screen } from '../../shared/screen';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ChoiceList } from '../../ui/choices';
import { ProgressBar } from '../../ui/progress-bar';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';

const TITLE = 'Guided prayer';
const LORDS_PRAYER = 'Matthew 6:9-13';

const STEPS = [
  {
    title: 'Be still',
    shows: 'nothing',
    words:
      'Prayer is talking with God, aloud or in your head. It needs no special words. Sit comfortably, take two slow breaths, and begin with hello.',
  },
  {
    title: 'Listen',
    shows: 'passage',
    words: "Read today's passage slowly. Choose the verse that stays with you, even if it puzzles you.",
  },
  {
    title: 'Say thank you',
    shows: 'verse',
    words:
      'What does this verse, or the story around it, show you about God? Tell him, and thank him for one good thing in your day.',
  },
  {
    title: 'Be honest',
    shows: 'verse',
    words: 'Say what it stirs in you: a hope, a doubt, something you are sorry for. You can leave it untidy.',
  },
  {
    title: 'Ask',
    shows: 'verse',
    words:
      'Ask for what you need today. Then name one person who needs what this verse speaks of, and ask for them too.',
  },
  { title: 'Close', shows: 'prayer', words: 'End with these words, or your own. Amen means: let it be so.' },
] as const;

function verseReferences({ reference, verses }: Passage): string[] {
  return verses
    .filter(({ text }) => text !== '')
    .map(({ chapter, verse }) => formatReference(makeReference({ book: reference.book, chapter, verse })));
}

function Guide({ passageRef, closing }: { passageRef: string; closing?: string | null }): ReactElement {
  const goBack = useGoBack();
  const acknowledge = useAcknowledge();
  const passage = usePassage(passageRef);
  const verses = passage ? verseReferences(passage) : [];
  const [chosen, choose] = useState<string>();
  const [place, setPlace] = useState(0);
  const { title, words, shows } = STEPS[place] ?? STEPS[0];
  const verse = chosen ?? verses[0] ?? passageRef;
  const finish = useAction(async ({ store }) => {
    acknowledge(
      'Prayer logged',
      await store.write((transaction) => logActivity(transaction, { type: 'prayer', refId: 'guided' })),
    );
    goBack();
  });
  return (
    <Screen
      title={TITLE}
      page={place}
      footer={
        <>
          {shows === 'prayer' ? (
            <Button label="Amen" onPress={finish.run} />
          ) : (
            <Button label="Next" onPress={() => setPlace(place + 1)} />
          )}
          {place > 0 && <Button kind="plain" label="Previous" onPress={() => setPlace(place - 1)} />}
        </>
      }
    >
      <ProgressBar label="Steps" fraction={(place + 1) / STEPS.length} />
      <Stack aria-live="polite">
        <Text preset="title">{title}</Text>
        <Text preset="prose">{words}</Text>
      </Stack>
      {shows === 'passage' && (
        <ChoiceList
          label={displayReference(passageRef)}
          choices={verses.map((value) => ({
            value,
            label: value,
            detail: <PassageExcerpt reference={value} preset="prose" />,
          }))}
          value={chosen}
          onChange={choose}
        />
      )}
      {shows === 'verse' && (
        <Card>
          <PassageExcerpt reference={verse} preset="scripture" />
          <Text preset="caption">{displayReference(verse)}</Text>
        </Card>
      )}
      {shows === 'prayer' && (
        <Card surface="wash">
          {closing ? (
            <Text preset="prose">{closing}</Text>
          ) : (
            <PassageExcerpt reference={LORDS_PRAYER} preset="prose" />
          )}
        </Card>
      )}
    </Screen>
  );
}

export function GuidedPrayer(): ReactElement {
  const [date] = useState(useToday());
  const reading = useReading(date);
  if (!reading) return <Screen title={TITLE} />;
  return <Guide passageRef={reading.passageRef ?? LORDS_PRAYER} closing={reading.devotional?.prayer} />;
}
