import { useEffect, type ReactElement } from 'react';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { Inline } from './stack';
import { Text } from './text';
import { useTheme } from './theme';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const CHECK_LENGTH = 24;

/** A check that draws itself, and its word. */
export function DoneMark({ label = 'Done' }: { label?: string }): ReactElement {
  const undrawn = useSharedValue(CHECK_LENGTH);
  useEffect(() => undrawn.set(withTiming(0, { duration: 240 })), [undrawn]);
  const drawing = useAnimatedProps(() => ({ strokeDashoffset: undrawn.get() }));
  return (
    <Inline gap="xs">
      <Svg width={14} height={14} viewBox="0 0 24 24" aria-hidden>
        <AnimatedPath
          d="M4 12l5 5L20 6"
          fill="none"
          stroke={useTheme().moss}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
          strokeDasharray={CHECK_LENGTH}
          animatedProps={drawing}
        />
      </Svg>
      <Text preset="label" colour="moss">
        {label}
      </Text>
    </Inline>
  );
}
