import { useEffect } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DimensionValue, StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useI18n } from '../../i18n';
import { radii, spacing, useTheme } from '../../theme';
import { Card } from './Card';
import { Column, Row } from './Stack';

const PULSE_DURATION_MS = 800;
const LIST_ROW_COUNT = 3;

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  aspectRatio?: number;
  radius?: number;
}

/** One grey block. Compose blocks in the content's shape inside a `SkeletonGroup`. */
export function Skeleton({
  width = '100%',
  aspectRatio,
  height = aspectRatio ? undefined : 16,
  radius = spacing.xs,
}: SkeletonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width,
        height,
        aspectRatio,
        borderRadius: radius,
        backgroundColor: colors.skeleton,
      }}
    />
  );
}

/** Pulses its blocks together, and is announced once as "Loading". */
export function SkeletonGroup({
  style,
  children,
}: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>): ReactNode {
  const { t } = useI18n();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true),
    );
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.group, style, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}

/** The skeleton of a list of cards with thumbnails. */
export function ListSkeleton(): ReactNode {
  return (
    <SkeletonGroup>
      {Array.from({ length: LIST_ROW_COUNT }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <Skeleton width={88} height={72} radius={radii.input} />
            <Column fill gap="sm">
              <Skeleton width="70%" />
              <Skeleton width="45%" height={12} />
              <Skeleton width="55%" />
            </Column>
          </Row>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.md } });
