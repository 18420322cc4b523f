import { useState } from 'react';
import type { ReactNode } from 'react';

import {
  Button,
  Card,
  Column,
  ConfirmSheet,
  EmptyState,
  IconButton,
  ListScreen,
  OfflineHint,
  Row,
  Screen,
  SignedOutState,
  Text,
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
    <Screen title={t('account.addresses.title')}>
      <SignedOutState
        icon="location-outline"
        title={t('common.errors.unauthenticated')}
      />
    </Screen>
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
        renderItem={({ item }) => (
          <AddressCard
            address={item}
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
          <Button
            icon="add"
            label={t('account.addresses.add')}
            onPress={() => navigation.navigate('AddressForm')}
          />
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

function AddressCard({
  address,
  onDelete,
}: {
  address: Address;
  onDelete: () => void;
}): ReactNode {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const [postcode, line, building] = formatAddressLines(address);
  return (
    <Card>
      <Row gap="xxs">
        <Column fill accessible>
          <Text variant="caption" color="textSecondary">
            {postcode}
          </Text>
          <Text variant="bodyStrong">{line}</Text>
          {building ? <Text variant="bodySmall">{building}</Text> : null}
        </Column>
        <IconButton
          icon="create-outline"
          label={`${t('account.addresses.edit')}: ${line}`}
          onPress={() =>
            navigation.navigate('AddressForm', { addressId: address.id })
          }
        />
        <IconButton
          icon="trash-outline"
          label={`${t('account.addresses.delete')}: ${line}`}
          onPress={onDelete}
        />
      </Row>
    </Card>
  );
}
