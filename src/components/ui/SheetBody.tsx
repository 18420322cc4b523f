import { createContext, useLayoutEffect, useState } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import type { ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRequiredContext } from '../../context/useRequiredContext';
import { createThemedStyles, spacing } from '../../theme';
import { SheetScrollView } from './SheetScrollView';

const SetFooterContext = createContext<((footer: ReactNode) => void) | null>(
  null,
);

/** A sheet's scrolling content, above the `SheetFooter` that the content may contain. */
export function SheetBody({ children, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  const [footer, setFooter] = useState<ReactNode>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View {...props} style={styles.body}>
      <SheetScrollView
        style={[
          styles.content,
          // The sheet takes its height from the scrolling content, which must therefore include the footer's.
          {
            paddingBottom:
              paddingBottom + (footer ? footerHeight + spacing.md : 0),
          },
        ]}
      >
        <SetFooterContext value={setFooter}>{children}</SetFooterContext>
      </SheetScrollView>
      {footer ? (
        <View style={[styles.footer, { paddingBottom }]}>
          <View
            style={styles.footerContent}
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </View>
      ) : null}
    </View>
  );
}

/**
 * Fixes `children` to the bottom of the enclosing sheet. Unlike BottomSheetModal's
 * `footerComponent`, it can use the state of the sheet's content without remounting.
 */
export function SheetFooter({ children }: PropsWithChildren): null {
  const setFooter = useRequiredContext(SetFooterContext, 'Sheet');
  useLayoutEffect(() => {
    setFooter(children);
    return () => setFooter(null);
  }, [setFooter, children]);
  return null;
}

const useStyles = createThemedStyles(colors => ({
  body: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.screen },
  footer: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    backgroundColor: colors.sheet,
  },
  footerContent: {
    gap: spacing.xs,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.screen,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
