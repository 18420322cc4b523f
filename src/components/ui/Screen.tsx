import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState } from 'react';
import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { View } from 'react-native';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, spacing } from '../../theme';
import { Footer } from './Footer';
import { OfflineBanner } from './OfflineBanner';
import { StackHeader, TabHeader } from './ScreenHeader';
import { useRefreshControl } from './useRefreshControl';

export type ScreenScrollRef = KeyboardAwareScrollViewRef;

export interface ScreenScaffoldProps extends PropsWithChildren {
  title: string;
  /** Replaces Back, or a tab's title. */
  headerLeft?: ReactNode;
  headerRight?: ReactNode;
  /** Fixed content between the header and the scrolling content. */
  top?: ReactNode;
  /** Fixed content at the bottom, usually a `Button` or a `PriceFooter`. */
  footer?: ReactNode;
  /** When false, `children` fill the screen without padding and scroll by themselves. */
  isScrollable?: boolean;
  onRefresh?: () => Promise<unknown>;
  onScroll?: ScrollViewProps['onScroll'];
  scrollRef?: Ref<ScreenScrollRef>;
  /** For content that scrolls by itself: true while it has moved under the header. */
  isScrolled?: boolean;
}

function useIsTabScreen(): boolean {
  return useContext(BottomTabBarHeightContext) !== undefined;
}

/** The padding under scrolling content, which includes the home indicator if nothing else does. */
export function useBottomPadding(hasFooter: boolean): number {
  const insets = useSafeAreaInsets();
  return spacing.xl + (useIsTabScreen() || hasFooter ? 0 : insets.bottom);
}

/** The scaffold of every screen: safe areas, header, offline banner, keyboard handling and footer. */
export function Screen({
  title,
  headerLeft,
  headerRight,
  top,
  footer,
  isScrollable = true,
  onRefresh,
  onScroll,
  scrollRef,
  isScrolled = false,
  children,
}: ScreenScaffoldProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const Header = useIsTabScreen() ? TabHeader : StackHeader;
  const paddingBottom = useBottomPadding(Boolean(footer));
  const refreshControl = useRefreshControl(onRefresh);
  const [isContentScrolled, setIsContentScrolled] = useState(false);
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <Header title={title} left={headerLeft} right={headerRight} />
      <OfflineBanner />
      {top}
      <View
        style={[
          styles.divider,
          (isScrolled || isContentScrolled) && styles.visibleDivider,
        ]}
      />
      {isScrollable ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          // Leaves room for the message under the focused field.
          bottomOffset={footerHeight + spacing.xxxl}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          onScroll={event => {
            setIsContentScrolled(event.nativeEvent.contentOffset.y > 0);
            onScroll?.(event);
          }}
          scrollEventThrottle={16}
          contentContainerStyle={[styles.content, { paddingBottom }]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.screen}>{children}</View>
      )}
      {footer ? (
        <Footer
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {footer}
        </Footer>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  divider: { height: 1 },
  visibleDivider: { backgroundColor: colors.border },
  content: {
    flexGrow: 1,
    gap: spacing.xl,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.screen,
  },
}));
