import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { space } from './theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof space;
}

export function Stack({ gap = 'md', style, ...props }: StackProps): ReactElement {
  return <View {...props} style={[{ gap: space[gap] }, style]} />;
}

interface InlineProps extends StackProps {
  /** Pushes the first and last children to the edges. */
  spread?: boolean;
  wrap?: boolean;
}

export function Inline({ gap = 'sm', spread, wrap, style, ...props }: InlineProps): ReactElement {
  return (
    <Stack
      {...props}
      gap={gap}
      style={[
        { flexDirection: 'row', alignItems: 'center' },
        spread && { justifyContent: 'space-between' },
        wrap && { flexWrap: 'wrap' },
        style,
      ]}
    />
  );
}
