import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import type { QuoteAction } from '../../hooks/useQuotes';
import { useI18n } from '../../i18n';
import { useAppNavigation } from '../../navigation/rootNavigation';
import type { Schemas } from '../../services/api';
import { spacing } from '../../theme';
import { Button, Row } from '../ui';

interface QuoteButtonsProps {
  savedQuote: Schemas['Quote'] | undefined;
  hasUnsavedChanges: boolean;
  runningAction: QuoteAction | null;
  onAction: (action: QuoteAction) => void;
}

export function QuoteButtons({
  savedQuote,
  hasUnsavedChanges,
  runningAction,
  onAction,
}: QuoteButtonsProps): ReactNode {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();

  const orderId = savedQuote?.orderId;
  if (orderId) {
    return (
      <Button
        label={t('quote.ordered.open')}
        onPress={() => navigation.navigate('OrderDetail', { orderId })}
      />
    );
  }

  const isUnavailable =
    savedQuote?.status === 'unavailable' && !hasUnsavedChanges;
  const isBlocked = !isOnline || isUnavailable;
  return (
    <Row gap="xs" align="stretch">
      <Button
        variant="secondary"
        label={t(hasUnsavedChanges ? 'quote.save' : 'quote.saved')}
        icon={hasUnsavedChanges ? undefined : 'checkmark'}
        isLoading={runningAction === 'save'}
        disabled={isBlocked || !hasUnsavedChanges || runningAction === 'order'}
        onPress={() => onAction('save')}
        style={styles.button}
      />
      <Button
        label={t('quote.order')}
        isLoading={runningAction === 'order'}
        disabled={isBlocked || runningAction === 'save'}
        onPress={() => onAction('order')}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, paddingHorizontal: spacing.xs },
});
