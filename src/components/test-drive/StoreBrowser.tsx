import { useRef, useState } from 'react';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { useLocationQuery } from '../../hooks/useLocation';
import { useI18n } from '../../i18n';
import type { Schemas } from '../../services/api';
import { spacing } from '../../theme';
import { calculateDistanceKm } from '../../utils/distance';
import {
  ChipGroup,
  Column,
  Notice,
  useBottomPadding,
  useRefreshControl,
} from '../ui';
import { IconLine } from './IconLine';
import { StoreCard } from './StoreCard';
import { StoreMap } from './StoreMap';

const ALL_MODELS = 'all';

/** A store with those of its models that are on sale. */
interface StoreOffer {
  store: Schemas['Store'];
  models: Schemas['Model'][];
}

interface StoreBrowserProps {
  offers: readonly StoreOffer[];
  models: readonly Schemas['Model'][];
  initialModelId: string | undefined;
  onOpen: (storeId: string, modelId: string | undefined) => void;
  onRefresh: () => Promise<unknown>;
}

/** The map and the list, which select each other. */
export function StoreBrowser({
  offers,
  models,
  initialModelId,
  onOpen,
  onRefresh,
}: StoreBrowserProps): ReactNode {
  const { t, localizeText } = useI18n();
  const paddingBottom = useBottomPadding(false);
  const refreshControl = useRefreshControl(onRefresh);
  const listRef = useRef<FlatList>(null);
  const [selectedStoreId, setSelectedStoreId] = useState<string | null>(null);
  const [filter, setFilter] = useState(initialModelId);
  const modelId = models.find(({ id }) => id === filter)?.id;
  const location = useLocationQuery().data;
  const origin =
    location && 'coordinate' in location ? location.coordinate : null;

  // The sort is stable, so without a location the server's prefecture order remains.
  const rows = offers
    .filter(({ store }) => !modelId || store.modelIds.includes(modelId))
    .map(offer => ({
      ...offer,
      distanceKm: origin && calculateDistanceKm(origin, offer.store),
    }))
    .sort(
      (first, second) => (first.distanceKm ?? 0) - (second.distanceKm ?? 0),
    );

  function revealStore(storeId: string): void {
    setSelectedStoreId(storeId);
    listRef.current?.scrollToIndex({
      index: rows.findIndex(({ store }) => store.id === storeId),
      viewOffset: spacing.xs,
    });
  }

  return (
    <>
      <StoreMap
        stores={rows.map(({ store }) => store)}
        selectedStoreId={selectedStoreId}
        userCoordinate={origin}
        onSelect={revealStore}
      />
      <FlatList
        ref={listRef}
        data={rows}
        keyExtractor={({ store }) => store.id}
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, { paddingBottom }]}
        onScrollToIndexFailed={({ index, averageItemLength }) =>
          listRef.current?.scrollToOffset({ offset: index * averageItemLength })
        }
        ListHeaderComponent={
          <Column gap="sm">
            <ChipGroup
              isScrollable
              label={t('testDrive.stores.filter')}
              options={[
                { value: ALL_MODELS, label: t('testDrive.stores.allModels') },
                ...models.map(({ id, name }) => ({
                  value: id,
                  label: localizeText(name),
                })),
              ]}
              value={modelId ?? ALL_MODELS}
              onChange={setFilter}
            />
            {rows.length > 0 && (
              <IconLine
                icon="swap-vertical"
                text={t(
                  origin
                    ? 'testDrive.stores.byDistance'
                    : 'testDrive.stores.byPrefecture',
                )}
              />
            )}
          </Column>
        }
        ListEmptyComponent={
          <Notice tone="neutral" message={t('testDrive.stores.noneForModel')} />
        }
        renderItem={({ item }) => (
          <StoreCard
            {...item}
            isSelected={item.store.id === selectedStoreId}
            onPress={() => {
              setSelectedStoreId(item.store.id);
              onOpen(item.store.id, modelId);
            }}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.screen },
});
