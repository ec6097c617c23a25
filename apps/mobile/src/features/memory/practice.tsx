import { removeMemoryVerse, reviewMemoryVerse, type MemoryVerse, type Recall } from '@devotional/client';
import { displayReference, passageText } from '@devotional/scripture';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { Text as Span } from 'react-native';
import { useAction } from '../../shared/data/action';
import { useDateOf } from '../../shared/data/today';
import { usePassage } from '../../shared/passage/use-passage';
import { Screen } from '../../shared/screen';
import { Button, IconButton } from '../../ui/button';
import { ProgressBar } from '../../ui/progress-bar';
import { Confirm } from '../../ui/sheet';
import { Inline } from '../../ui/stack';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { showToast } from '../../ui/toast';

const ROUNDS = [
  'Read it aloud, slowly.',
  'Say it again. Tap a gap to peek.',
  'Fewer words now.',
  'Now from memory.',
  'How did that go?',
];
const FROM_MEMORY = 3;
const CHECKING = 4;

const RECALLS: { recall: Recall; label: string }[] = [
  { recall: 'Again', label: 'Not yet' },
  { recall: 'Hard', label: 'With effort' },
  { recall: 'Good', label: 'Well' },
  { recall: 'Easy', label: 'Easily' },
];

function FadingWords({ text, round }: { text: string; round: number }): ReactElement {
  const { muted } = useTheme();
  const [peeked, setPeeked] = useState<number[]>([]);
  return (
    <Text preset="scripture" testID="fading-words">
      {text.split(' ').map((word, index) =>
        // Each round fades another third of the words, down to their first letters.
        round < CHECKING && (index + 2) % FROM_MEMORY < round && !peeked.includes(index) ? (
          <Span key={index} onPress={() => setPeeked([...peeked, index])} style={{ color: muted }}>
            {`${word.replace(/\B[A-Za-z]/g, '_')} `}
          </Span>
        ) : (
          `${word} `
        ),
      )}
    </Text>
  );
}

export function Practice({ verse, onDone }: { verse: MemoryVerse; onDone(): void }): ReactElement {
  const dateOf = useDateOf();
  const passage = usePassage(verse.id);
  // A review begins from memory; a new verse begins whole.
  const [round, setRound] = useState(verse.card ? FROM_MEMORY : 0);
  const [removing, setRemoving] = useState(false);
  const grade = useAction(async ({ store }, recall: Recall) => {
    showToast(`Next review on ${dateOf(await reviewMemoryVerse(store, verse, recall))}`);
    onDone();
  });
  const remove = useAction(({ store }) => removeMemoryVerse(store, verse.id).then(onDone));
  const footer =
    round === CHECKING ? (
      <Inline wrap>
        {RECALLS.map(({ recall, label }) => (
          <Button
            key={recall}
            kind="outlined"
            label={label}
            onPress={() => grade.run(recall)}
            style={{ flexGrow: 1, minWidth: '45%' }}
          />
        ))}
      </Inline>
    ) : (
      <>
        <Button
          label={round === FROM_MEMORY ? 'Check myself' : 'Fade some words'}
          onPress={() => setRound(round + 1)}
        />
        {round > 0 && <Button kind="plain" label="Show more words" onPress={() => setRound(round - 1)} />}
      </>
    );
  return (
    <Screen
      title="Memorise"
      footer={footer}
      actions={
        <IconButton
          label="Stop learning this verse"
          icon={Trash}
          colour="muted"
          onPress={() => setRemoving(true)}
        />
      }
    >
      <ProgressBar label="Practice" fraction={round / CHECKING} />
      <Text preset="title">{displayReference(verse.id)}</Text>
      {passage && (
        <FadingWords
          key={round}
          text={passageText(passage) || 'This translation leaves this verse out.'}
          round={round}
        />
      )}
      <Text colour="muted" aria-live="polite">
        {ROUNDS[round]}
      </Text>
      {removing && (
        <Confirm
          title="Stop learning this verse?"
          message="You can add it again at any time."
          action="Remove"
          onConfirm={remove.run}
          onClose={() => setRemoving(false)}
        />
      )}
    </Screen>
  );
}
