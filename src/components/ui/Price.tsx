import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatSignedYen, formatYen } from '../../i18n';
import { Text } from './Text';
import type { TextProps } from './Text';

interface PriceProps extends Omit<TextProps, 'children'> {
  amountJpy: number;
  /** Prefixes a positive amount with `+`. */
  isSigned?: boolean;
}

/** A yen amount on one line. It shrinks instead of wrapping or truncating. */
export function Price({
  amountJpy,
  isSigned = false,
  variant = 'bodyStrong',
  style,
  ...props
}: PriceProps): ReactNode {
  return (
    <Text
      variant={variant}
      numberOfLines={1}
      adjustsFontSizeToFit
      minimumFontScale={0.6}
      style={[styles.price, style]}
      {...props}
    >
      {isSigned ? formatSignedYen(amountJpy) : formatYen(amountJpy)}
    </Text>
  );
}

const styles = StyleSheet.create({
  price: { flexShrink: 0, fontVariant: ['tabular-nums'] },
});
