import Clipboard from '@react-native-clipboard/clipboard';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useI18n } from '../../i18n';
import { spacing } from '../../theme';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { useToast } from './Toast';

/** Returns a function that copies text and confirms it with a toast. */
export function useCopyText(): (text: string) => void {
  const { t } = useI18n();
  const showToast = useToast();
  return text => {
    Clipboard.setString(text);
    showToast({ message: t('common.copied') });
  };
}

interface CopyableRowProps {
  label: string;
  value: string;
  /** The text to copy when it differs from the displayed `value`, such as bare digits. */
  copyValue?: string;
}

export function CopyableRow({
  label,
  value,
  copyValue = value,
}: CopyableRowProps): ReactNode {
  const { t } = useI18n();
  const copyText = useCopyText();
  return (
    <Row gap="xs" style={styles.row}>
      <Column fill>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <Text variant="bodyStrong" selectable>
          {value}
        </Text>
      </Column>
      <IconButton
        icon="copy-outline"
        label={t('common.copy', { label })}
        onPress={() => copyText(copyValue)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xs,
  },
});
