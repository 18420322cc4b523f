import type { ReactNode } from 'react';

import { useDependencies } from '../../context/DependenciesContext';
import { useShare } from '../../hooks/useShare';
import { useI18n } from '../../i18n';
import type { Schemas } from '../../services/api';
import { createBuildUrl } from '../../utils/carConfiguration';
import type { CarConfiguration } from '../../utils/carConfiguration';
import { IconButton } from '../ui';
import { useCarName } from './CarSummary';

interface ShareBuildButtonProps {
  car: Schemas['CarDescription'];
  configuration: CarConfiguration;
}

export function ShareBuildButton({
  car,
  configuration,
}: ShareBuildButtonProps): ReactNode {
  const { t } = useI18n();
  const { apiBaseUrl } = useDependencies();
  const shareContent = useShare();
  const name = useCarName(car);

  function shareBuild(): void {
    shareContent({
      title: `Ruri ${name}`,
      message: t('quote.share.message', {
        name,
        colourName: car.bodyColour.name,
      }),
      url: createBuildUrl(apiBaseUrl, car.modelId, configuration),
    });
  }

  return (
    <IconButton
      icon="share-outline"
      label={t('quote.share.label')}
      onPress={shareBuild}
    />
  );
}
