import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/client';
import { StatusTag } from '../../components/StatusTag';
import { getTodayInJapan } from '../../utils/format';

export function StoreStatusTag({
  store,
}: {
  store: Schemas['StoreDetails'];
}): ReactNode {
  const { t } = useTranslation();
  const today = getTodayInJapan();
  if (today < store.openFromDate) {
    return (
      <StatusTag tone="processing">{t('stores.statuses.upcoming')}</StatusTag>
    );
  }
  if (today > store.openToDate) {
    return <StatusTag tone="default">{t('stores.statuses.closed')}</StatusTag>;
  }
  return <StatusTag tone="success">{t('stores.statuses.open')}</StatusTag>;
}
