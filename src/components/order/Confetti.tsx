import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';

import { useTheme } from '../../theme';

const PIECE_COUNT = 36;
const DURATION_MS = 2600;
const FALL_DISTANCE = 240;
const COLOR_NAMES = ['primary', 'primaryText', 'success', 'warning'] as const;

// Multiples of an irrational number spread evenly without looking regular.
const GOLDEN_RATIO = 1.618034;

/** Falls once over its parent. Under reduced motion Reanimated skips to the end, where it is invisible. */
export function Confetti(): ReactNode {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withTiming(1, { duration: DURATION_MS, easing: Easing.out(Easing.quad) }),
    );
  }, [progress]);

  return (
    <View aria-hidden testID="confetti" style={styles.area}>
      {Array.from({ length: PIECE_COUNT }, (_, index) => (
        <ConfettiPiece key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

function ConfettiPiece({
  index,
  progress,
}: {
  index: number;
  progress: SharedValue<number>;
}): ReactNode {
  const { colors } = useTheme();
  const variation = (index * GOLDEN_RATIO) % 1;
  const direction = index % 2 === 0 ? 1 : -1;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.8, 1], [1, 1, 0]),
    transform: [
      { translateY: progress.get() * FALL_DISTANCE * (0.25 + variation) },
      { translateX: progress.get() * direction * variation * 24 },
      { rotate: `${progress.get() * direction * (240 + variation * 480)}deg` },
    ],
  }));

  return (
    <Animated.View
      style={[
        styles.piece,
        {
          left: `${(index / PIECE_COUNT) * 100}%`,
          backgroundColor: colors[COLOR_NAMES[index % COLOR_NAMES.length]!],
        },
        animatedStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  area: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  piece: {
    position: 'absolute',
    top: -16,
    width: 6,
    height: 12,
    borderRadius: 2,
  },
});
