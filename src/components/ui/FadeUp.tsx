import { useEffect } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { durations, spacing } from '../../theme';

const STAGGER_MS = 50;
const MAX_STAGGER_INDEX = 5;

interface FadeUpProps extends PropsWithChildren {
  /** The position among siblings, which staggers their entrances. */
  index?: number;
  style?: StyleProp<ViewStyle>;
}

/** Fades its content in from below. Reanimated skips the animation under reduced motion. */
export function FadeUp({ index = 0, style, children }: FadeUpProps): ReactNode {
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * spacing.md }],
  }));

  useEffect(() => {
    const delayMs = Math.min(index, MAX_STAGGER_INDEX) * STAGGER_MS;
    progress.set(
      withDelay(delayMs, withTiming(1, { duration: durations.normal })),
    );
  }, [index, progress]);

  return (
    <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>
  );
}
