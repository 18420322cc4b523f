import { useState } from 'react';
import type { ReactNode } from 'react';

import { SignedOutScreen } from '../../components/account/SignedOutScreen';
import {
  Button,
  ConfirmSheet,
  IconTile,
  ListRow,
  OfflineHint,
  RowGroup,
  Screen,
  useToast,
} from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useDeleteAccountMutation } from '../../hooks/useUser';
import { useI18n } from '../../i18n';
import { openTab } from '../../navigation/rootNavigation';

const REMOVED_ITEMS = [
  { key: 'removedProfile', icon: 'person-outline' },
  { key: 'removedQuotes', icon: 'document-text-outline' },
  { key: 'removedBookings', icon: 'car-sport-outline' },
  { key: 'removedReferrals', icon: 'gift-outline' },
] as const;

export function DeleteAccountScreen(): ReactNode {
  const { t } = useI18n();
  return useSession().isSignedIn ? (
    <AccountDeletion />
  ) : (
    <SignedOutScreen title={t('account.deletion.title')} />
  );
}

function AccountDeletion(): ReactNode {
  const { t } = useI18n();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const deletion = useDeleteAccountMutation(handleDeleted);
  const [isConfirming, setIsConfirming] = useState(false);

  function handleDeleted(): void {
    openTab('MyPage');
    showToast({ message: t('account.deletion.done') });
  }

  function closeSheet(): void {
    setIsConfirming(false);
    deletion.reset();
  }

  return (
    <Screen
      title={t('account.deletion.title')}
      footer={
        <>
          <OfflineHint />
          <Button
            variant="danger"
            label={t('account.deletion.title')}
            disabled={!isOnline}
            onPress={() => setIsConfirming(true)}
          />
        </>
      }
    >
      <RowGroup title={t('account.deletion.removedTitle')}>
        {REMOVED_ITEMS.map(({ key, icon }) => (
          <ListRow
            key={key}
            leading={<IconTile name={icon} tone="error" />}
            title={t(`account.deletion.${key}`)}
          />
        ))}
      </RowGroup>
      <RowGroup title={t('account.deletion.retainedTitle')}>
        <ListRow
          leading={<IconTile name="archive-outline" tone="neutral" />}
          title={t('account.deletion.retained')}
          description={t('account.deletion.retainedReason')}
        />
      </RowGroup>
      <ConfirmSheet
        isOpen={isConfirming}
        isDestructive
        title={t('account.deletion.confirmTitle')}
        message={t('account.deletion.confirmMessage')}
        confirmLabel={t('account.deletion.confirm')}
        isLoading={deletion.isPending}
        isConfirmDisabled={!isOnline}
        error={deletion.error}
        onConfirm={() => deletion.mutate()}
        onClose={closeSheet}
      >
        <OfflineHint />
      </ConfirmSheet>
    </Screen>
  );
}
