import { Tabs } from 'antd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { api, type Schemas } from '../../api/client';
import { Page } from '../../components/Page';
import { QueryState } from '../../components/QueryState';
import { StatusTag } from '../../components/StatusTag';
import { useSearchParameter } from '../../utils/useSearchParameter';
import { useRecordsQuery } from '../catalogue/records';
import { DraftForm } from './DraftForm';
import { DraftReview } from './DraftReview';
import { PriceHistory } from './PriceHistory';

const PRICE_TAB_NAMES = ['draft', 'review', 'history'] as const;

type PriceTabName = (typeof PRICE_TAB_NAMES)[number];

export function PriceTablesPage(): ReactNode {
  const { t } = useTranslation();
  const draftQuery = api.useQuery('get', '/operator/price-table-draft');
  const recordsQuery = useRecordsQuery();
  const [requestedTab, setTab] = useSearchParameter<PriceTabName>('tab');
  const tab = PRICE_TAB_NAMES.find(name => name === requestedTab) ?? 'draft';

  function renderStatus({
    current,
    hasChanges,
  }: Schemas['PriceTableDraft']): ReactNode {
    if (!current) {
      return <StatusTag tone="warning">{t('pricing.notPublished')}</StatusTag>;
    }
    return (
      <>
        <StatusTag tone="success">
          {t('pricing.currentVersion', { version: current.version })}
        </StatusTag>
        {hasChanges && (
          <StatusTag tone="warning">{t('pricing.hasChanges')}</StatusTag>
        )}
      </>
    );
  }

  return (
    <Page
      title={t('pricing.title')}
      description={t('pricing.description')}
      badge={draftQuery.data && renderStatus(draftQuery.data)}
    >
      <div>
        <Tabs
          activeKey={tab}
          onChange={name => setTab(name as PriceTabName)}
          items={PRICE_TAB_NAMES.map(name => ({
            key: name,
            label: t(`pricing.${name}.title`),
          }))}
        />
        {tab === 'history' ? (
          <PriceHistory />
        ) : (
          <QueryState query={draftQuery}>
            {draft => (
              <QueryState query={recordsQuery}>
                {records =>
                  tab === 'draft' ? (
                    <DraftForm draft={draft} records={records} />
                  ) : (
                    <DraftReview draft={draft} records={records} />
                  )
                }
              </QueryState>
            )}
          </QueryState>
        )}
      </div>
    </Page>
  );
}
