import { useId } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../../theme';
import { RemoteImage } from './RemoteImage';
import type { RemoteImageProps } from './RemoteImage';

/** A pool of studio light, in the theme's colours, behind transparent car and product images. */
export function StudioBackdrop({
  style,
  children,
}: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View style={[styles.frame, style]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 100 100"
          preserveAspectRatio="none"
        >
          <Defs>
            <RadialGradient id={gradientId} cx="50%" cy="58%" r="78%">
              <Stop offset="0" stopColor={colors.studioCenter} />
              <Stop offset="1" stopColor={colors.studioEdge} />
            </RadialGradient>
          </Defs>
          <Rect width="100" height="100" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

/** A transparent image on the studio backdrop. `style` gives it a size. */
export function StudioImage({ style, ...props }: RemoteImageProps): ReactNode {
  return (
    <StudioBackdrop style={style}>
      <RemoteImage
        contentFit="contain"
        {...props}
        style={StyleSheet.absoluteFill}
      />
    </StudioBackdrop>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
