import { Button, Space, type TableColumnsType } from 'antd';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { api, type Schemas } from '../../api/client';
import { DataTable } from '../../components/DataTable';
import { QueryState } from '../../components/QueryState';
import { StatusTag } from '../../components/StatusTag';
import { formatDate, formatYen } from '../../utils/format';
import { DocumentDrawer } from './DocumentDrawer';

type DocumentSummary = Schemas['DocumentSummary'];

/** `orderId` is the id of an order or a shop order. */
export function DocumentsCard({ orderId }: { orderId: string }): ReactNode {
  const { t } = useTranslation();
  const [openSummary, setOpenSummary] = useState<DocumentSummary>();
  const query = api.useQuery('get', '/operator/documents', {
    params: { query: { orderId } },
  });
  const columns: TableColumnsType<DocumentSummary> = [
    {
      title: t('documents.name'),
      className: 'nowrap',
      render: (_, { kind, isVoid }) => (
        <Space>
          {t(`documents.kinds.${kind}`)}
          {isVoid && <StatusTag tone="error">{t('documents.void')}</StatusTag>}
        </Space>
      ),
    },
    { title: t('documents.number'), dataIndex: 'number', className: 'nowrap' },
    {
      title: t('documents.issuedAt'),
      className: 'nowrap',
      render: (_, { issuedAt }) => formatDate(issuedAt),
    },
    {
      title: t('documents.amount'),
      align: 'end',
      render: (_, { amountJpy }) => formatYen(amountJpy),
    },
    {
      key: 'actions',
      align: 'end',
      render: (_, summary) => (
        <Button
          size="small"
          aria-label={t('documents.openNumber', { number: summary.number })}
          onClick={() => setOpenSummary(summary)}
        >
          {t('documents.open')}
        </Button>
      ),
    },
  ];
  return (
    <>
      <QueryState query={query}>
        {({ documents }) => (
          <DataTable
            title={t('documents.title')}
            dataSource={documents}
            columns={columns}
            empty={t('documents.empty')}
          />
        )}
      </QueryState>
      {openSummary && (
        <DocumentDrawer
          summary={openSummary}
          onClose={() => setOpenSummary(undefined)}
        />
      )}
    </>
  );
}
