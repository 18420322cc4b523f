import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { createThemedStyles, radii, spacing } from '../../theme';
import { PressableScale } from './PressableScale';
import type { PressableScaleProps } from './PressableScale';

interface CardProps
  extends
    PropsWithChildren,
    Pick<
      PressableScaleProps,
      'accessibilityActions' | 'onAccessibilityAction'
    > {
  onPress?: () => void;
  accessibilityLabel?: string;
  /** Removes the padding and the gap, for edge-to-edge images and rows. */
  isFlush?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  onPress,
  isFlush = false,
  style,
  ...props
}: CardProps): ReactNode {
  const styles = useStyles();
  const cardStyle = [styles.card, !isFlush && styles.padded, style];
  return onPress ? (
    <PressableScale
      onPress={onPress}
      pressedScale={0.98}
      style={cardStyle}
      {...props}
    />
  ) : (
    <View style={cardStyle} {...props} />
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: `0 1px 2px ${colors.shadow}, 0 4px 16px ${colors.shadow}`,
  },
  padded: { gap: spacing.sm, padding: spacing.md },
}));
