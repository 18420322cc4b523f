import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatYen } from '../../i18n';
import { Text } from './Text';
import type { TextProps } from './Text';

interface PriceProps extends Omit<TextProps, 'children'> {
  amountJpy: number;
}

/** A yen amount on one line. It shrinks instead of wrapping or truncating. */
export function Price({
  amountJpy,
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
      {formatYen(amountJpy)}
    </Text>
  );
}

const styles = StyleSheet.create({
  price: { flexShrink: 0, fontVariant: ['tabular-nums'] },
});
