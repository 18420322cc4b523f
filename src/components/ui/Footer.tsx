import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ViewProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { formatYen } from '../../i18n';
import { createThemedStyles, spacing } from '../../theme';
import { Button } from './Button';
import type { ButtonProps } from './Button';
import { Price } from './Price';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { useChangeAnnouncement } from './useAnnouncement';

/** The fixed bar under a screen's content. It rises with the keyboard. */
export function Footer({
  children,
  onLayout,
}: PropsWithChildren<Pick<ViewProps, 'onLayout'>>): ReactNode {
  const { footer } = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.sm);
  return (
    <KeyboardStickyView offset={{ opened: paddingBottom - spacing.sm }}>
      <View onLayout={onLayout} style={[footer, { paddingBottom }]}>
        {children}
      </View>
    </KeyboardStickyView>
  );
}

interface PriceFooterProps {
  label: string;
  /** `null` shows a dash until the amount is known. */
  amountJpy: number | null;
  /** Dims the amount while a newer one is being calculated. */
  isStale?: boolean;
  /** A caption under the amount. */
  note?: string;
  action: ButtonProps;
}

/** The content of a `Screen`'s `footer`: the price, beside the primary action. */
export function PriceFooter({
  label,
  amountJpy,
  isStale = false,
  note,
  action,
}: PriceFooterProps): ReactNode {
  useChangeAnnouncement(
    amountJpy !== null && !isStale && `${label} ${formatYen(amountJpy)}`,
  );
  return (
    <Row gap="sm" justify="space-between" wrap>
      <Column
        accessible
        aria-busy={isStale}
        testID="price-footer"
        style={styles.price}
      >
        <Text
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={1.3}
        >
          {label}
        </Text>
        {amountJpy === null ? (
          <Text variant="title" color="textSecondary">
            —
          </Text>
        ) : (
          <Price
            amountJpy={amountJpy}
            variant="title"
            style={isStale && styles.stale}
          />
        )}
        {note ? (
          <Text
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={1.3}
          >
            {note}
          </Text>
        ) : null}
      </Column>
      <Button {...action} style={styles.action} />
    </Row>
  );
}

const styles = StyleSheet.create({
  // A minimum width keeps the button still while the amount changes.
  price: { minWidth: 124 },
  stale: { opacity: 0.4 },
  // Wraps under the price only when large text leaves less than this basis.
  action: { flexGrow: 1, flexBasis: 132, paddingHorizontal: spacing.sm },
});

const useStyles = createThemedStyles(colors => ({
  footer: {
    gap: spacing.xs,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.screen,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
