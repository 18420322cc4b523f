import type { ReactNode } from 'react';

import { useI18n } from '../../i18n';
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
