import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FlexStyle, ViewProps } from 'react-native';

import { createThemedStyles, spacing } from '../../theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing | 'none';
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  fill?: boolean;
  wrap?: boolean;
}

export function Column({
  gap = 'none',
  align,
  justify,
  fill,
  wrap,
  style,
  ...props
}: StackProps): ReactNode {
  const layout: FlexStyle = {
    gap: gap === 'none' ? 0 : spacing[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return (
    <View
      style={[layout, fill && styles.fill, wrap && styles.wrap, style]}
      {...props}
    />
  );
}

export function Row({
  align = 'center',
  style,
  ...props
}: StackProps): ReactNode {
  return <Column align={align} style={[styles.row, style]} {...props} />;
}

export function Divider(): ReactNode {
  return <View style={useDividerStyles().divider} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  wrap: { flexWrap: 'wrap' },
});

const useDividerStyles = createThemedStyles(colors => ({
  divider: { height: 1, backgroundColor: colors.border },
}));
