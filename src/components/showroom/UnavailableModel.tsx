import type { ReactNode } from 'react';

import { useI18n } from '../../i18n';
import { openTab } from '../../navigation/rootNavigation';
import { EmptyState } from '../ui';

/** The state of a screen whose model, grade or colour the catalogue no longer offers. */
export function UnavailableModel(): ReactNode {
  const { t } = useI18n();
  return (
    <EmptyState
      icon="car-sport-outline"
      title={t('showroom.unavailable')}
      action={{ label: t('showroom.open'), onPress: () => openTab('Showroom') }}
    />
  );
}
