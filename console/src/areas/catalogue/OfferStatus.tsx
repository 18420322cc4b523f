import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusTag } from '../../components/StatusTag';
import { useOfferedModels } from './records';

interface OfferStatusProps {
  record: { id: string; details: { isActive: boolean } };
}

/** Whether the app offers a model, grade, colour or accessory. */
export function OfferStatus({ record }: OfferStatusProps): ReactNode {
  const { t } = useTranslation();
  const models = useOfferedModels();
  if (!record.details.isActive) {
    return (
      <StatusTag tone="default">{t('catalogue.status.inactive')}</StatusTag>
    );
  }
  if (!models) {
    return null;
  }
  const isOffered = models
    .flatMap(model => [
      model,
      ...model.grades,
      ...model.colours,
      ...model.accessories,
    ])
    .some(({ id }) => id === record.id);
  return (
    <StatusTag tone={isOffered ? 'success' : 'warning'}>
      {t(`catalogue.status.${isOffered ? 'offered' : 'notOffered'}`)}
    </StatusTag>
  );
}
