import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useI18n } from '../../i18n';
import { useAppNavigation } from '../../navigation/rootNavigation';
import { sizes, spacing } from '../../theme';
import { IconButton } from './IconButton';
import type { IconButtonProps } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';

export function BackButton({
  variant,
}: Pick<IconButtonProps, 'variant'>): ReactNode {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon="chevron-back"
      label={t('common.back')}
      variant={variant}
      onPress={() => navigation.goBack()}
    />
  );
}

interface HeaderProps {
  title: string;
  left?: ReactNode;
  right?: ReactNode;
}

/** A stacked screen's header: Back, then a centred title. */
export function StackHeader({
  title,
  left = <BackButton />,
  right,
}: HeaderProps): ReactNode {
  return (
    <Row style={styles.stackHeader}>
      <View style={styles.side}>{left}</View>
      <Text
        role="heading"
        variant="bodyStrong"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {title}
      </Text>
      <Row justify="flex-end" style={styles.side}>
        {right}
      </Row>
    </Row>
  );
}

/** A tab's header: a large title, which `left` replaces. */
export function TabHeader({ title, left, right }: HeaderProps): ReactNode {
  return (
    <Row gap="xs" justify="space-between" style={styles.tabHeader}>
      {left ?? (
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
      )}
      <Row gap="xs">{right}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  stackHeader: { minHeight: sizes.control, paddingHorizontal: spacing.xs },
  tabHeader: { minHeight: sizes.control, paddingHorizontal: spacing.screen },
  side: { minWidth: sizes.touchTarget },
  title: { flex: 1 },
});
