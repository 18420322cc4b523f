import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { durations } from '../../theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface PressableScaleProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
  pressedScale?: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every tappable surface: a button by default, which shrinks while pressed. */
export function PressableScale({
  pressedScale = 0.96,
  style,
  ...props
}: PressableScaleProps): ReactNode {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));

  function animateScale(target: number): void {
    scale.set(withTiming(target, { duration: durations.fast }));
  }

  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => animateScale(pressedScale)}
      onPressOut={() => animateScale(1)}
      style={[style, animatedStyle]}
      {...props}
    />
  );
}
