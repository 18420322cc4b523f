import { usePreventRemove } from '@react-navigation/native';
import type { NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactNode } from 'react';

import { useI18n } from '../../i18n';
import { useAppNavigation } from '../../navigation/rootNavigation';
import { Button } from './Button';
import { ErrorNotice } from './Notice';
import { Sheet } from './Sheet';
import type { SheetProps } from './Sheet';
import { Column } from './Stack';
import { Text } from './Text';

interface ConfirmSheetProps extends Omit<SheetProps, 'isDismissible'> {
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  isConfirmDisabled?: boolean;
  /** The failure of the confirmed request, shown above the buttons. */
  error?: unknown;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive = false,
  isLoading = false,
  isConfirmDisabled,
  error,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactNode {
  const { t } = useI18n();
  return (
    <Sheet {...sheetProps} isDismissible={!isLoading}>
      {message ? <Text color="textSecondary">{message}</Text> : null}
      {children}
      <ErrorNotice error={error} />
      <Column gap="xxs">
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isLoading={isLoading}
          disabled={isConfirmDisabled}
          onPress={onConfirm}
        />
        <Button
          label={cancelLabel ?? t('common.cancel')}
          variant="ghost"
          disabled={isLoading}
          onPress={sheetProps.onClose}
        />
      </Column>
    </Sheet>
  );
}

/** Asks before the user leaves the screen while `hasChanges` is true. */
export function DiscardChangesGuard({
  hasChanges,
}: {
  hasChanges: boolean;
}): ReactNode {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  return (
    blockedAction && (
      <ConfirmSheet
        isOpen
        isDestructive
        title={t('common.discard.title')}
        message={t('common.discard.message')}
        confirmLabel={t('common.discard.confirm')}
        cancelLabel={t('common.discard.cancel')}
        onClose={() => setBlockedAction(null)}
        onConfirm={() => {
          setBlockedAction(null);
          navigation.dispatch(blockedAction);
        }}
      />
    )
  );
}
