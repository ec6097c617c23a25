import type { PlantStage } from '@devotional/domain';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { Garden } from './garden';
import { Ground, PlantDrawing } from './plant-drawing';

const SWAY = { degrees: 1.5, timing: { duration: 2000, easing: Easing.inOut(Easing.sin) } };
// A fade stays under Reduce Motion; the rise doesn't.
const GROWTH = { duration: 1200, reduceMotion: ReduceMotion.Never };
const ROOTED = { transformOrigin: '50% 86%' };

function Growth({ from, to }: { from: PlantStage | null; to: PlantStage }): ReactElement {
  const grown = useSharedValue(from ? 0 : 1);
  const rise = useReducedMotion() ? 0 : 0.08;
  useEffect(() => {
    if (from) grown.set(withTiming(1, GROWTH));
  }, [from, grown]);
  const leaving = useAnimatedStyle(() => ({ opacity: 1 - grown.get() }));
  const arriving = useAnimatedStyle(() => ({
    opacity: grown.get(),
    transform: [{ scale: 1 - rise * (1 - grown.get()) }],
  }));
  return (
    <>
      {from && (
        <Animated.View style={[StyleSheet.absoluteFill, leaving]}>
          <PlantDrawing stage={from} />
        </Animated.View>
      )}
      <Animated.View testID={`plant-${to}`} style={[StyleSheet.absoluteFill, ROOTED, arriving]}>
        <PlantDrawing stage={to} />
      </Animated.View>
    </>
  );
}

interface PlantProps {
  stage: PlantStage;
  /** How many things have come to the garden since the tree was grown. */
  additions?: number;
  size: number;
  /** While false the plant waits, so that a new stage grows when someone is there to see it. */
  inView?: boolean;
}

export function Plant({ stage, additions = 0, size, inView = true }: PlantProps): ReactElement {
  const [shown, setShown] = useState<{ from: PlantStage | null; to: PlantStage }>({ from: null, to: stage });
  if (inView && shown.to !== stage) setShown({ from: shown.to, to: stage });

  const lean = useSharedValue(0);
  useEffect(
    () => lean.set(withSequence(withTiming(SWAY.degrees, SWAY.timing), withTiming(0, SWAY.timing))),
    [lean],
  );
  const swaying = useAnimatedStyle(() => ({ transform: [{ rotate: `${lean.get()}deg` }] }));
  return (
    <View style={{ width: size, height: size }}>
      <Ground />
      <Animated.View style={[StyleSheet.absoluteFill, ROOTED, swaying]}>
        <Growth key={shown.to} {...shown} />
      </Animated.View>
      {additions > 0 && (
        <View style={StyleSheet.absoluteFill}>
          <Garden additions={additions} />
        </View>
      )}
    </View>
  );
}
