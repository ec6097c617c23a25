import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, space, useTheme } from './theme';
import { Touchable } from './touchable';

interface CardProps {
  children: ReactNode;
  /** `wash` sets a card apart from its neighbours, as for a question. */
  surface?: 'card' | 'wash';
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({ surface = 'card', onPress, style, ...props }: CardProps): ReactElement {
  const theme = useTheme();
  const look = {
    backgroundColor: theme[surface],
    borderColor: surface === 'card' ? theme.hairline : theme.wash,
    borderWidth: 1,
    borderRadius: RADIUS,
    paddingHorizontal: space.gutter,
    paddingVertical: space.lg,
    gap: space.sm,
  };
  return onPress ? (
    <Touchable {...props} onPress={onPress} style={[look, style]} />
  ) : (
    <View {...props} style={[look, style]} />
  );
}
