import { highlightVerses, type HighlightColour } from '@devotional/client';
import {
  displayReference,
  formatReference,
  loadPassage,
  passageText,
  type Reference,
} from '@devotional/scripture';
import { setStringAsync } from 'expo-clipboard';
import Eraser from 'lucide-react-native/icons/eraser';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Platform, Share, View } from 'react-native';
import { useAction } from '../../shared/data/action';
import { useTranslation } from '../../shared/data/member';
import { useRouter } from '../../shared/routes';
import { Button, IconButton } from '../../ui/button';
import { Inline } from '../../ui/stack';
import { Text } from '../../ui/text';
import { space, useTheme } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { Touchable } from '../../ui/touchable';

const COLOURS: HighlightColour[] = ['gold', 'green', 'blue', 'rose'];
const canShare = Platform.OS !== 'web' || 'share' in navigator;

interface VerseActionsProps {
  verses: Reference;
  onNote(): void;
  onDone(): void;
}

export function VerseActions({ verses, onNote, onDone }: VerseActionsProps): ReactElement {
  const theme = useTheme();
  const router = useRouter();
  const translation = useTranslation();
  const reference = formatReference(verses);
  const quoted = async (): Promise<string> =>
    `${passageText(await loadPassage(verses, translation))}\n${displayReference(verses)} (${translation.toUpperCase()})`;

  const highlight = useAction(({ store }, colour: HighlightColour | null) =>
    highlightVerses(store, verses, colour).then(onDone),
  );
  const copy = useAction(async () => {
    await setStringAsync(await quoted());
    showToast('Copied');
    onDone();
  });
  // A browser reports closing its share sheet as a failure.
  const share = useAction(async () => Share.share({ message: await quoted() }).then(onDone, () => undefined));
  const tight = { paddingHorizontal: 0, marginRight: space.gutter };
  return (
    <View style={{ marginVertical: -space.sm }}>
      <Inline spread>
        <Text preset="strong" aria-live="polite">
          {displayReference(verses)}
        </Text>
        <IconButton label="Clear selection" icon={X} colour="muted" onPress={onDone} />
      </Inline>
      <Inline wrap gap="xs">
        {COLOURS.map((colour) => (
          <Touchable key={colour} aria-label={`Highlight ${colour}`} onPress={() => highlight.run(colour)}>
            <View
              style={{
                width: 36,
                height: 36,
                borderRadius: 18,
                borderWidth: 1,
                borderColor: theme.outline,
                backgroundColor: theme[`${colour}Mark`],
              }}
            />
          </Touchable>
        ))}
        <IconButton
          label="Remove highlight"
          icon={Eraser}
          colour="muted"
          onPress={() => highlight.run(null)}
        />
      </Inline>
      <Inline wrap style={{ gap: 0 }}>
        <Button kind="plain" label="Note" onPress={onNote} style={tight} />
        <Button kind="plain" label="Copy" onPress={copy.run} style={tight} />
        {canShare && <Button kind="plain" label="Share" onPress={share.run} style={tight} />}
        <Button
          kind="plain"
          label="Memorise"
          onPress={() => router.navigate('Memorise', { reference })}
          style={tight}
        />
        <Button
          kind="plain"
          label="Ask"
          aria-label="Ask about this passage"
          onPress={() => router.push('Conversation', { about: reference })}
          style={{ paddingHorizontal: 0 }}
        />
      </Inline>
    </View>
  );
}
