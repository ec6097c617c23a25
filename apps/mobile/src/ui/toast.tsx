import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toast, Toaster } from 'sonner-native';
import { Text } from './text';
import { RADIUS, space, useTheme } from './theme';

// Clear of a screen's header.
const OFFSET = 68;

function Message({ text, failure }: { text: string; failure: boolean }): ReactElement {
  const theme = useTheme();
  return (
    <View
      role="alert"
      style={[
        { alignSelf: 'center', maxWidth: 480, marginHorizontal: space.gutter, borderRadius: RADIUS },
        {
          paddingHorizontal: space.gutter,
          paddingVertical: space.sm,
          backgroundColor: failure ? theme.clay : theme.ink,
        },
      ]}
    >
      <Text preset="strong" colour="paper" centred>
        {text}
      </Text>
    </View>
  );
}

function show(text: string, failure: boolean): void {
  toast.custom(<Message text={text} failure={failure} />, {
    duration: failure ? 6000 : 1800 + text.length * 30,
  });
  AccessibilityInfo.announceForAccessibility(text);
}

export function showToast(text: string): void {
  show(text, false);
}

export function showError(error: unknown): void {
  show(error instanceof Error ? error.message : String(error), true);
}

export function Toasts(): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <Toaster
      position="top-center"
      offset={top + OFFSET}
      visibleToasts={1}
      positionerStyle={{ pointerEvents: 'none' }}
    />
  );
}
