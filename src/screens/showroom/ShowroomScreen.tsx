import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BrandBanner } from '../../components/showroom/BrandBanner';
import { ExploreRows } from '../../components/showroom/ExploreRows';
import {
  ModelCard,
  ModelCardSkeleton,
} from '../../components/showroom/ModelCard';
import {
  Button,
  ChipGroup,
  ChipGroupSkeleton,
  Column,
  EmptyState,
  FadeUp,
  ListScreen,
  SkeletonGroup,
  Text,
  Wordmark,
} from '../../components/ui';
import { useCatalogueQuery } from '../../hooks/useCatalogue';
import { usePrefetchGalleries } from '../../hooks/usePrefetchGalleries';
import { useVideosQuery } from '../../hooks/useVideos';
import { useI18n } from '../../i18n';
import { useAppNavigation } from '../../navigation/rootNavigation';
import type { Schemas } from '../../services/api';
import { spacing } from '../../theme';

type Model = Schemas['Model'];
type Powertrain = Schemas['Grade']['specs']['powertrain'];

function listPowertrains(models: readonly Model[]): Powertrain[] {
  return [
    ...new Set(
      models.flatMap(({ grades }) =>
        grades.map(grade => grade.specs.powertrain),
      ),
    ),
  ];
}

export function ShowroomScreen(): ReactNode {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const catalogueQuery = useCatalogueQuery();
  const models = catalogueQuery.data?.models;
  usePrefetchGalleries(models);
  const videosQuery = useVideosQuery();

  const [chosenPowertrain, setChosenPowertrain] = useState<Powertrain | 'all'>(
    'all',
  );
  const powertrains = listPowertrains(models ?? []);
  const filter =
    powertrains.find(powertrain => powertrain === chosenPowertrain) ?? 'all';
  const visibleModels = models?.filter(
    model => filter === 'all' || listPowertrains([model]).includes(filter),
  );

  return (
    <ListScreen
      title={t('common.tabs.Showroom')}
      headerLeft={<Wordmark />}
      headerRight={
        <Button
          size="small"
          icon="key-outline"
          label={t('showroom.testDrive.shortcut')}
          variant="secondary"
          onPress={() => navigation.navigate('TestDrive')}
        />
      }
      query={{ ...catalogueQuery, data: visibleModels }}
      listHeader={
        <Column gap="md">
          <Text role="heading" variant="title">
            {t('showroom.headline')}
          </Text>
          {powertrains.length > 1 && (
            <ChipGroup
              isScrollable
              label={t('showroom.specs.powertrain')}
              options={(['all', ...powertrains] as const).map(value => ({
                value,
                label: t(`showroom.powertrains.${value}`),
              }))}
              value={filter}
              onChange={setChosenPowertrain}
            />
          )}
        </Column>
      }
      renderItem={({ item, index }) => (
        <FadeUp index={index}>
          <ModelCard
            model={item}
            onPress={() =>
              navigation.navigate('ModelDetail', { modelId: item.id })
            }
          />
        </FadeUp>
      )}
      skeleton={
        <SkeletonGroup>
          <ChipGroupSkeleton />
          <ModelCardSkeleton />
          <ModelCardSkeleton />
        </SkeletonGroup>
      }
      empty={
        <EmptyState
          icon="car-sport-outline"
          title={t('showroom.empty')}
          action={{
            label: t('common.retry'),
            onPress: () => catalogueQuery.refetch(),
          }}
        />
      }
      listFooter={
        models && (
          <Column gap="md" style={styles.footer}>
            <BrandBanner
              imageKey={videosQuery.data?.[0]?.thumbKey}
              onPress={() => navigation.navigate('BrandVideos')}
            />
            <ExploreRows />
          </Column>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: spacing.xs } });
