import { Alert } from 'antd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatList } from '../../../utils/format';
import type { OrderProps } from '../detail/types';
import { getOutcome } from './InspectionCards';

function Warning({
  title,
  description,
}: {
  title: string;
  description: string;
}): ReactNode {
  return (
    <Alert
      showIcon
      type="warning"
      title={title}
      description={description}
      style={{ marginBottom: 16 }}
    />
  );
}

/** Warns before a registration for which documents are missing. */
export function DocumentsWarning({ order }: OrderProps): ReactNode {
  const { t } = useTranslation();
  const missingNames = order.registrationDocuments
    .filter(({ status }) => status !== 'received')
    .map(({ kind }) => t(`orders.registration.kinds.${kind}`));
  return (
    missingNames.length > 0 && (
      <Warning
        title={t('orders.registration.missing', {
          names: formatList(missingNames),
        })}
        description={t('orders.registration.missingDescription')}
      />
    )
  );
}

/** Warns before a handover without an inspection, or with an unresolved defect. */
export function InspectionWarning({
  order: { inspectionResults, deliveryDate },
}: OrderProps): ReactNode {
  const { t } = useTranslation();
  const hasDefect = inspectionResults.some(
    result => getOutcome(result) === 'defect',
  );
  const isInspected = inspectionResults.some(
    result => result.deliveryDate === deliveryDate,
  );
  const key = hasDefect ? 'unresolved' : 'missing';
  return (
    (hasDefect || !isInspected) && (
      <Warning
        title={t(`orders.inspection.${key}`)}
        description={t(`orders.inspection.${key}Description`)}
      />
    )
  );
}
