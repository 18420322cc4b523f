import type { ReactNode } from 'react';

import { BookingSheet } from '../../components/test-drive/BookingSheet';
import { StoreBrowser } from '../../components/test-drive/StoreBrowser';
import { StoresSkeleton } from '../../components/test-drive/TestDriveSkeletons';
import {
  EmptyState,
  IconButton,
  QueryState,
  Screen,
} from '../../components/ui';
import { useBookingFlow } from '../../hooks/useBookingFlow';
import { useCatalogueQuery } from '../../hooks/useCatalogue';
import { useStoresQuery } from '../../hooks/useStores';
import { useI18n } from '../../i18n';
import { openTab } from '../../navigation/rootNavigation';
import type { ScreenProps } from '../../navigation/types';

export function TestDriveScreen({
  navigation,
  route,
}: ScreenProps<'TestDrive'>): ReactNode {
  const { t } = useI18n();
  const storesQuery = useStoresQuery();
  const catalogueQuery = useCatalogueQuery();
  const flow = useBookingFlow(route.params?.pendingBooking);

  const models = catalogueQuery.data?.models ?? [];
  const offers = (storesQuery.data ?? [])
    .map(store => ({
      store,
      models: models.filter(({ id }) => store.modelIds.includes(id)),
    }))
    .filter(offer => offer.models.length > 0);
  const openOffer = offers.find(
    ({ store }) => store.id === flow.draft?.storeId,
  );

  return (
    <Screen
      title={t('testDrive.stores.title')}
      isScrollable={offers.length === 0}
      headerRight={
        <IconButton
          icon="ticket-outline"
          label={t('testDrive.bookings.title')}
          onPress={() => navigation.navigate('Bookings')}
        />
      }
    >
      {offers.length > 0 ? (
        <StoreBrowser
          offers={offers}
          models={models}
          initialModelId={route.params?.modelId}
          onOpen={(storeId, modelId) => flow.changeDraft({ storeId, modelId })}
          onRefresh={storesQuery.refetch}
        />
      ) : (
        <QueryState<unknown>
          query={storesQuery.data ? catalogueQuery : storesQuery}
          skeleton={<StoresSkeleton />}
        >
          {() => (
            <EmptyState
              icon="storefront-outline"
              title={t('testDrive.stores.empty')}
              message={t('testDrive.stores.emptyMessage')}
              action={{
                label: t('showroom.open'),
                onPress: () => openTab('Showroom'),
              }}
            />
          )}
        </QueryState>
      )}
      {openOffer && <BookingSheet {...openOffer} flow={flow} />}
    </Screen>
  );
}
