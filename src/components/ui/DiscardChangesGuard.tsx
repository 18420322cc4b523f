import { usePreventRemove } from '@react-navigation/native';
import type { NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactNode } from 'react';

import { useI18n } from '../../i18n';
import { useAppNavigation } from '../../navigation/rootNavigation';
import { ConfirmSheet } from './ConfirmSheet';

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
