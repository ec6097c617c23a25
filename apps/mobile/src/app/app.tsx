import { useEffect, useState, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ThemeContext, themes } from '../ui/theme';
import { launch, type Launched } from './launch';
import { MemberApp } from './member-app';
import { Mishap, Pause } from './mishap';

function Launcher(): ReactElement | null {
  const [state, setState] = useState<Launched | Error | 'opening' | 'waiting'>('opening');
  const [attempt, setAttempt] = useState(0);
  useEffect(() => {
    const launching = launch(() => setState('waiting'));
    launching.then(setState, setState);
    return () =>
      void launching.then(
        ({ close }) => close(),
        () => undefined,
      );
  }, [attempt]);

  if (state === 'opening') return null;
  if (state === 'waiting') {
    return (
      <Pause
        title="Open in another tab"
        detail="Close the other tab, and this one will carry on from there."
      />
    );
  }
  if (state instanceof Error)
    return <Mishap error={state} resetErrorBoundary={() => setAttempt(attempt + 1)} />;
  return <MemberApp {...state} />;
}

export function App(): ReactElement {
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeContext value={useColorScheme() === 'dark' ? themes.dark : themes.light}>
            <Launcher />
          </ThemeContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
