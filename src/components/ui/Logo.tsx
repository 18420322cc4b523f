import { useId } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, {
  Defs,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';

import { useTheme } from '../../theme';

/** A cut lapis lazuli in a 24 × 24 box. */
function Gem({ color }: { color: string }): ReactNode {
  return (
    <G fill={color}>
      <Path d="M12 0 2 9.5h10Z" opacity={0.55} />
      <Path d="M12 0 22 9.5H12Z" opacity={0.8} />
      <Path d="M2 9.5 12 24V9.5Z" />
      <Path d="M22 9.5 12 24V9.5Z" opacity={0.62} />
    </G>
  );
}

export function Wordmark({ height = 26 }: { height?: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label="Ruri">
      <Svg width={(height * 114) / 24} height={height} viewBox="0 0 114 24">
        <Gem color={colors.primaryText} />
        <Path
          d="M35 20V5.3h9.5a4.2 4.2 0 0 1 0 8.4H39M44 13.7 49.5 20M60 4v8a6.8 6.8 0 0 0 6.8 6.8h1.4A6.8 6.8 0 0 0 75 12V4M86 20V5.3h9.5a4.2 4.2 0 0 1 0 8.4H90M95 13.7 100.5 20M111 4v16"
          fill="none"
          stroke={colors.text}
          strokeWidth={2.6}
        />
      </Svg>
    </View>
  );
}

export function LogoTile({ size = 72 }: { size?: number }): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View accessible role="img" aria-label="Ruri">
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={colors.primary} />
            <Stop offset="1" stopColor={colors.primaryDeep} />
          </LinearGradient>
        </Defs>
        <Rect width={48} height={48} rx={13} fill={`url(#${gradientId})`} />
        <G transform="translate(10.2 10.5) scale(1.15)">
          <Gem color={colors.onPrimary} />
        </G>
      </Svg>
    </View>
  );
}
