import { Children, Fragment, isValidElement } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { PressableProps } from 'react-native';

import { createThemedStyles, sizes, spacing } from '../../theme';
import { Card } from './Card';
import { Icon, IconTile } from './Icon';
import type { IconName } from './Icon';
import { Column, Divider } from './Stack';
import { Text } from './Text';

/** A card of rows with dividers between them. */
export function RowGroup({
  title,
  children,
}: PropsWithChildren<{ title?: string }>): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="xs">
      {title ? (
        <Text
          role="heading"
          variant="label"
          color="textSecondary"
          style={styles.groupTitle}
        >
          {title}
        </Text>
      ) : null}
      <Card isFlush>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={isValidElement(child) ? child.key : index}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
      </Card>
    </Column>
  );
}

export interface ListRowProps extends Pick<
  PressableProps,
  'role' | 'aria-checked' | 'aria-expanded' | 'aria-label'
> {
  title: string;
  description?: string;
  icon?: IconName;
  /** Replaces `icon`, for a thumbnail or a swatch. */
  leading?: ReactNode;
  value?: string;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  description,
  icon,
  leading,
  value,
  trailing,
  isDestructive = false,
  onPress,
  ...pressableProps
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      {leading ??
        (icon && (
          <IconTile name={icon} tone={isDestructive ? 'error' : 'primary'} />
        ))}
      <Column fill>
        <Text color={isDestructive ? 'error' : 'text'} style={styles.title}>
          {title}
        </Text>
        {description ? (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        ) : null}
      </Column>
      {value ? (
        <Text
          variant="bodySmall"
          color="textSecondary"
          align="right"
          style={styles.value}
        >
          {value}
        </Text>
      ) : null}
      {trailing ??
        (onPress && (
          <Icon name="chevron-forward" size={18} color="textSecondary" />
        ))}
    </>
  );

  return onPress ? (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [
        styles.row,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
      {...pressableProps}
    >
      {content}
    </Pressable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const useStyles = createThemedStyles(colors => ({
  groupTitle: { paddingHorizontal: spacing.xxs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  pressed: { backgroundColor: colors.surfaceMuted },
  disabled: { opacity: 0.5 },
  title: { fontWeight: '500' },
  value: { maxWidth: '50%' },
}));
