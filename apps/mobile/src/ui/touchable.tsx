import type { ReactElement } from 'react';
import { Platform, Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { TOUCH_TARGET } from './theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** Whatever can be tapped: large enough for a thumb, and showing that it was pressed. */
export function Touchable({ role = 'button', style, onPress, ...props }: TouchableProps): ReactElement {
  // react-native-web takes the space bar only on buttons.
  const onKeyDown = (event: KeyboardEvent): void => {
    if (event.key !== ' ' || props.disabled) return;
    event.preventDefault();
    onPress();
  };
  return (
    <Pressable
      {...props}
      {...(Platform.OS === 'web' && role !== 'button' && { onKeyDown })}
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [
        { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
        style,
        (pressed || props.disabled) && { opacity: pressed ? 0.65 : 0.5 },
      ]}
    />
  );
}
