import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, sizes, spacing } from '../../theme';
import { Footer } from './Footer';
import { OfflineBanner } from './OfflineBanner';
import { useBottomPadding } from './Screen';
import { BackButton } from './ScreenHeader';
import { Row } from './Stack';
import { StudioBackdrop } from './StudioBackdrop';
import { Text } from './Text';

/** The scroll offsets between which the header fades in. */
const HEADER_FADE_RANGE = [16, 64];

interface HeroScreenProps extends PropsWithChildren {
  title: string;
  /** Full-width content on the studio backdrop, which continues under the status bar. Usually a `Gallery`. */
  hero: ReactNode;
  /** An `IconButton` with the `overlay` variant. */
  headerRight?: ReactNode;
  footer?: ReactNode;
}

/** A detail screen that starts with an image, under round buttons and a header that fades in. */
export function HeroScreen({
  title,
  hero,
  headerRight,
  footer,
  children,
}: HeroScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding(Boolean(footer));
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event => {
    scrollOffset.set(event.contentOffset.y);
  });
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      scrollOffset.get(),
      HEADER_FADE_RANGE,
      [0, 1],
      'clamp',
    ),
  }));

  return (
    <View style={styles.screen}>
      <View style={[styles.header, { paddingTop: insets.top + spacing.xxs }]}>
        <Animated.View
          aria-hidden
          style={[
            StyleSheet.absoluteFill,
            styles.titleBar,
            { paddingTop: insets.top },
            fadeStyle,
          ]}
        >
          <Text
            variant="bodyStrong"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </Text>
        </Animated.View>
        <BackButton variant="overlay" />
        <Row gap="xs">{headerRight}</Row>
      </View>
      <Animated.ScrollView onScroll={handleScroll} scrollEventThrottle={16}>
        <StudioBackdrop style={{ paddingTop: insets.top }}>
          {hero}
        </StudioBackdrop>
        <View style={[styles.content, { paddingBottom }]}>{children}</View>
      </Animated.ScrollView>
      <OfflineBanner />
      {footer ? <Footer>{footer}</Footer> : null}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    position: 'absolute',
    zIndex: 1,
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.xxs,
    pointerEvents: 'box-none',
  },
  titleBar: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: sizes.touchTarget + spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  content: { gap: spacing.xl, padding: spacing.screen },
}));
