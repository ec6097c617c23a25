import { useIsFocused } from '@react-navigation/native';
import { speak, stop } from 'expo-speech';
import Headphones from 'lucide-react-native/icons/headphones';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactElement } from 'react';
import { Button, IconButton } from '../ui/button';
import { Inline } from '../ui/stack';
import { Text } from '../ui/text';
import { showError } from '../ui/toast';

const SPEEDS = [1, 1.25, 1.5, 0.75];

export interface Listening {
  /** Which of the pieces is being read, or is paused. */
  place: number | undefined;
  /** For a screen's header. */
  button: ReactElement;
  /** For its footer, while listening. */
  controls: ReactElement | null;
}

/** Reads pieces aloud in turn. Android's voice cannot pause, so a pause stops it and resumes from the piece's start. */
export function useListening(pieces: string[], describe: (place: number) => string): Listening {
  const [place, setPlace] = useState<number>();
  const [paused, setPaused] = useState(false);
  const [speed, setSpeed] = useState(0);
  const rate = SPEEDS[speed % SPEEDS.length];
  const words = place === undefined ? undefined : pieces[place];
  const speaking = useIsFocused() && !paused;

  useEffect(() => {
    if (place === undefined || words === undefined || !speaking) return;
    let current = true;
    // Some voices spell out a word in capitals.
    speak(words.replace(/\b[A-Z]{3,}\b/g, (word) => word.toLowerCase()) || '.', {
      language: 'en',
      rate,
      onDone: () => void (current && setPlace(place + 1)),
      onError() {
        if (!current) return;
        setPlace(undefined);
        showError("This device couldn't read aloud. Check that it has an English voice.");
      },
    });
    return () => {
      current = false;
      void stop();
    };
  }, [place, words, speaking, rate]);

  const begin = (): void => {
    setPaused(false);
    setPlace(0);
  };
  const active = place !== undefined && words !== undefined;
  return {
    place: active ? place : undefined,
    button: <IconButton label="Listen" icon={Headphones} disabled={active} onPress={begin} />,
    controls: active ? (
      <Inline>
        <IconButton
          label={paused ? 'Resume' : 'Pause'}
          icon={paused ? Play : Pause}
          colour="moss"
          onPress={() => setPaused(!paused)}
        />
        <Text style={{ flex: 1 }}>{describe(place)}</Text>
        <Button
          kind="plain"
          label={`${rate}×`}
          aria-label={`Speed ${rate}×`}
          onPress={() => setSpeed(speed + 1)}
        />
        <IconButton label="Stop listening" icon={X} onPress={() => setPlace(undefined)} />
      </Inline>
    ) : null,
  };
}
