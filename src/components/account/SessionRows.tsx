import { useState } from 'react';
import type { ReactNode } from 'react';

import { useSignOut } from '../../hooks/useAuth';
import { useI18n } from '../../i18n';
import { useAppNavigation } from '../../navigation/rootNavigation';
import { ConfirmSheet, ListRow, RowGroup, useToast } from '../ui';

export function SessionRows(): ReactNode {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);

  async function handleSignOut(): Promise<void> {
    await signOut();
    showToast({ message: t('account.signOut.done') });
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon="log-out-outline"
          title={t('account.signOut.action')}
          onPress={() => setIsConfirming(true)}
        />
        <ListRow
          isDestructive
          icon="trash-outline"
          title={t('account.deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('account.signOut.title')}
        message={t('account.signOut.message')}
        confirmLabel={t('account.signOut.action')}
        onConfirm={handleSignOut}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
