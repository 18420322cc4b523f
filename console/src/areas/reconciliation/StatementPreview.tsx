import { FileExclamationOutlined } from '@ant-design/icons';
import { useMutation, useQuery } from '@tanstack/react-query';
import { App, Button, Card, Flex, Skeleton, Statistic, Typography } from 'antd';
import type { RcFile } from 'antd/es/upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/client';
import { isRefusal } from '../../api/errors';
import { uploadFile } from '../../api/files';
import { DataTable } from '../../components/DataTable';
import { EmptyState } from '../../components/EmptyState';
import { ErrorAlert } from '../../components/ErrorAlert';
import { StatusTag } from '../../components/StatusTag';
import { TextPair } from '../../components/TextPair';
import { getErrorMessage } from '../../i18n/messages';
import { formatYen } from '../../utils/format';
import { TargetLink } from '../orders/TargetLink';
import { createTransferColumns, STATUS_TONES } from './transferColumns';

type Report = Schemas['StatementReport'];
type Row = Schemas['StatementReportRow'];

const OUTCOMES = ['matched', 'linked', 'unmatched', 'duplicate'] as const;

interface StatementPreviewProps {
  file: RcFile;
  onClose(): void;
}

export function StatementPreview({
  file,
  onClose,
}: StatementPreviewProps): ReactNode {
  const { t } = useTranslation();
  const { message } = App.useApp();
  const preview = useQuery({
    queryKey: ['statementPreview', file.uid],
    queryFn: () =>
      uploadFile<Report>('/operator/uploads/statements/preview', file),
    // Each fetch uploads the whole file.
    refetchOnWindowFocus: false,
  });
  const importMutation = useMutation({
    mutationFn: async () => {
      const { rows } = await uploadFile<Report>(
        '/operator/uploads/statements',
        file,
      );
      message.success(
        t('reconciliation.preview.imported', { count: countNewRows(rows) }),
      );
      onClose();
    },
  });

  if (preview.isPending) {
    return (
      <Card title={file.name} role="status">
        <Skeleton active />
      </Card>
    );
  }
  if (preview.isError) {
    const isFileRefused = isRefusal(preview.error);
    return (
      <Card title={file.name} role="alert">
        <EmptyState
          icon={<FileExclamationOutlined />}
          title={t(
            isFileRefused
              ? 'reconciliation.preview.refused'
              : 'common.loadFailed',
          )}
          description={getErrorMessage(preview.error)}
          action={
            <Flex gap={8}>
              {!isFileRefused && (
                <Button type="primary" onClick={() => preview.refetch()}>
                  {t('common.retry')}
                </Button>
              )}
              <Button onClick={onClose}>
                {t('reconciliation.preview.chooseAnother')}
              </Button>
            </Flex>
          }
        />
      </Card>
    );
  }
  const { rows } = preview.data;
  const newRowCount = countNewRows(rows);
  return (
    <>
      <div className="field-row">
        {OUTCOMES.map(outcome => (
          <Card key={outcome}>
            <Statistic
              title={t(`reconciliation.status.${outcome}`)}
              value={rows.filter(row => row.outcome === outcome).length}
            />
            <Typography.Text type="secondary">
              {t(`reconciliation.preview.${outcome}`)}
            </Typography.Text>
          </Card>
        ))}
      </div>
      <ErrorAlert error={importMutation.error} />
      <DataTable<Row>
        title={file.name}
        extra={
          <Flex gap={8}>
            <Button onClick={onClose}>{t('common.cancel')}</Button>
            <Button
              type="primary"
              disabled={newRowCount === 0}
              loading={importMutation.isPending}
              onClick={() => importMutation.mutate()}
            >
              {t('reconciliation.preview.import', { count: newRowCount })}
            </Button>
          </Flex>
        }
        rowKey="rowNumber"
        dataSource={rows}
        pagination={{ defaultPageSize: 100, hideOnSinglePage: true }}
        empty={t('reconciliation.preview.empty')}
        columns={[
          { title: t('reconciliation.preview.row'), dataIndex: 'rowNumber' },
          ...createTransferColumns<Row>(),
          {
            title: t('reconciliation.preview.outcome'),
            render: (_, { outcome }) => (
              <StatusTag tone={STATUS_TONES[outcome]}>
                {t(`reconciliation.status.${outcome}`)}
              </StatusTag>
            ),
          },
          {
            title: t('orders.order'),
            render: (_, row) => <MatchedTarget row={row} />,
          },
        ]}
      />
    </>
  );
}

function countNewRows(rows: Row[]): number {
  return rows.filter(row => row.outcome !== 'duplicate').length;
}

function MatchedTarget({
  row: { target, amountJpy, remainingJpy },
}: {
  row: Row;
}): ReactNode {
  const { t } = useTranslation();
  return (
    target && (
      <TextPair
        primary={
          <>
            <TargetLink
              targetId={target.id}
              targetNumber={target.number}
              paymentKind={target.paymentKind}
            />{' '}
            {target.payerNameKana}
          </>
        }
        secondary={
          remainingJpy !== null &&
          remainingJpy !== amountJpy && (
            <Typography.Text type="warning" style={{ fontSize: 'inherit' }}>
              {t('reconciliation.preview.amountDiffers', {
                amount: formatYen(remainingJpy),
              })}
            </Typography.Text>
          )
        }
      />
    )
  );
}
