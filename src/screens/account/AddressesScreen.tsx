import { useState } from 'react';
import type { ReactNode } from 'react';

import { AddressCard } from '../../components/account/AddressCard';
import { SignedOutScreen } from '../../components/account/SignedOutScreen';
import { TextCardsSkeleton } from '../../components/account/TextCardsSkeleton';
import {
  Button,
  ConfirmSheet,
  EmptyState,
  ListScreen,
  OfflineHint,
  useToast,
} from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import {
  useAddressesQuery,
  useDeleteAddressMutation,
} from '../../hooks/useAddresses';
import type { Address } from '../../hooks/useAddresses';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useI18n } from '../../i18n';
import { useAppNavigation } from '../../navigation/rootNavigation';
import { formatAddressLines } from '../../utils/address';

export function AddressesScreen(): ReactNode {
  const { t } = useI18n();
  return useSession().isSignedIn ? (
    <AddressBook />
  ) : (
    <SignedOutScreen title={t('account.addresses.title')} />
  );
}

function AddressBook(): ReactNode {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const addressesQuery = useAddressesQuery();
  const deletion = useDeleteAddressMutation();
  const [addressToDelete, setAddressToDelete] = useState<Address | null>(null);

  function closeSheet(): void {
    setAddressToDelete(null);
    deletion.reset();
  }

  function handleDeleted(): void {
    closeSheet();
    showToast({ message: t('account.addresses.deleted') });
  }

  return (
    <>
      <ListScreen
        title={t('account.addresses.title')}
        query={addressesQuery}
        skeleton={<TextCardsSkeleton />}
        renderItem={({ item }) => (
          <AddressCard
            address={item}
            onEdit={() =>
              navigation.navigate('AddressForm', { addressId: item.id })
            }
            onDelete={() => setAddressToDelete(item)}
          />
        )}
        empty={
          <EmptyState
            icon="location-outline"
            title={t('account.addresses.empty')}
            message={t('account.addresses.emptyMessage')}
          />
        }
        footer={
          addressesQuery.data && (
            <Button
              icon="add"
              label={t('account.addresses.add')}
              onPress={() => navigation.navigate('AddressForm')}
            />
          )
        }
      />
      {addressToDelete && (
        <ConfirmSheet
          isOpen
          isDestructive
          title={t('account.addresses.deleteTitle')}
          message={`${formatAddressLines(addressToDelete).join(' ')}\n${t('account.addresses.deleteMessage')}`}
          confirmLabel={t('common.delete')}
          isLoading={deletion.isPending}
          isConfirmDisabled={!isOnline}
          error={deletion.error}
          onConfirm={() =>
            deletion.mutate(addressToDelete.id, { onSuccess: handleDeleted })
          }
          onClose={closeSheet}
        >
          <OfflineHint />
        </ConfirmSheet>
      )}
    </>
  );
}
