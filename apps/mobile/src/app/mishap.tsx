import type { ComponentProps, ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { ScrollView } from 'react-native';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/notice';
import { Text } from '../ui/text';
import { column, useTheme } from '../ui/theme';

/** A whole screen that says why the app can't go on yet. */
export function Pause(props: ComponentProps<typeof EmptyState>): ReactElement {
  return (
    <ScrollView
      role="main"
      style={{ backgroundColor: useTheme().paper }}
      contentContainerStyle={[column, { flexGrow: 1, justifyContent: 'center' }]}
    >
      <EmptyState {...props} />
    </ScrollView>
  );
}

export function Mishap({
  error,
  resetErrorBoundary,
  onLeave,
}: FallbackProps & { onLeave?(): void }): ReactElement {
  return (
    <Pause title="Something went wrong" detail="Everything you've written is safe on this device.">
      <Button label="Try again" onPress={resetErrorBoundary} />
      {onLeave && <Button label="Go back" kind="outlined" onPress={onLeave} />}
      <Text preset="caption" centred selectable>
        {error instanceof Error ? error.message : String(error)}
      </Text>
    </Pause>
  );
}
