import { useCallback } from 'react';
import type { ReactNode } from 'react';

import { useStageHeight } from '../../components/configurator/CarStage';
import { Configurator } from '../../components/configurator/Configurator';
import {
  getConfiguration,
  resolveSelection,
} from '../../components/configurator/selection';
import { ShareBuildButton } from '../../components/quote/ShareBuildButton';
import { UnavailableModel } from '../../components/showroom/UnavailableModel';
import {
  QueryState,
  Screen,
  Skeleton,
  SkeletonGroup,
} from '../../components/ui';
import { useCatalogueQuery } from '../../hooks/useCatalogue';
import { useI18n } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { radii, sizes } from '../../theme';
import type { CarConfiguration } from '../../utils/carConfiguration';
import { findBuild } from '../../utils/catalogue';

function ConfiguratorSkeleton(): ReactNode {
  return (
    <SkeletonGroup>
      <Skeleton height={useStageHeight()} radius={radii.card} />
      <Skeleton width="30%" />
      <Skeleton height={sizes.control} radius={radii.button} />
      <Skeleton width="45%" />
      <Skeleton height={sizes.touchTarget} radius={radii.full} />
    </SkeletonGroup>
  );
}

/** The route's parameters hold the selection. */
export function ConfiguratorScreen({
  navigation,
  route,
}: ScreenProps<'Configurator'>): ReactNode {
  const { t } = useI18n();
  const query = useCatalogueQuery();
  const setParams = useCallback(
    (change: Partial<CarConfiguration>) => navigation.setParams(change),
    [navigation],
  );
  // A link can omit every parameter.
  const params = route.params ?? {};
  const model = query.data?.models.find(({ id }) => id === params.modelId);
  const selection = model && resolveSelection(model, params);

  if (!query.data || !selection) {
    return (
      <Screen title={t('configurator.title')}>
        <QueryState query={query} skeleton={<ConfiguratorSkeleton />}>
          {() => <UnavailableModel />}
        </QueryState>
      </Screen>
    );
  }

  const configuration = {
    ...getConfiguration(selection),
    accessoryIds: params.accessoryIds,
  };
  const build = findBuild(query.data.models, configuration);
  return (
    <Configurator
      key={selection.model.id}
      selection={selection}
      taxPercent={query.data.consumptionTaxPercent}
      shareButton={
        build && (
          <ShareBuildButton car={build.car} configuration={configuration} />
        )
      }
      onChange={setParams}
      onNext={() => navigation.navigate('DetailedQuote', { configuration })}
    />
  );
}
