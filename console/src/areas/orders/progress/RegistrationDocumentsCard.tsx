import { Flex } from 'antd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { client, type Schemas } from '../../../api/client';
import { ConfirmButton, ReasonButton } from '../../../components/ConfirmButton';
import { DataTable } from '../../../components/DataTable';
import { StatusTag, type StatusTone } from '../../../components/StatusTag';
import { TextPair } from '../../../components/TextPair';
import { formatDate } from '../../../utils/format';
import type { OrderProps } from '../detail/types';

type RegistrationDocument = Schemas['RegistrationDocument'];

const TONES: Record<RegistrationDocument['status'], StatusTone> = {
  to_send: 'processing',
  sent: 'warning',
  received: 'success',
  returned: 'error',
};

export function RegistrationDocumentsCard({ order }: OrderProps): ReactNode {
  const { t } = useTranslation();
  if (!order.actions.includes('check_documents')) {
    return null;
  }
  return (
    <DataTable<RegistrationDocument>
      rowKey="kind"
      title={t('orders.registration.title')}
      dataSource={order.registrationDocuments}
      columns={[
        {
          title: t('orders.registration.document'),
          render: (_, { kind, returnReason }) => (
            <TextPair
              primary={t(`orders.registration.kinds.${kind}`)}
              secondary={
                returnReason &&
                t('orders.registration.returnReason', { reason: returnReason })
              }
            />
          ),
        },
        {
          title: t('common.status'),
          render: (_, { status }) => (
            <StatusTag tone={TONES[status]}>
              {t(`orders.registration.statuses.${status}`)}
            </StatusTag>
          ),
        },
        {
          title: t('orders.registration.date'),
          className: 'nowrap',
          render: (_, { status, dueDate, statusChangedAt }) =>
            status === 'sent' || status === 'received'
              ? formatDate(statusChangedAt)
              : t('orders.dueBy', { date: formatDate(dueDate) }),
        },
        {
          align: 'end',
          render: (_, document) => (
            <DocumentActions order={order} document={document} />
          ),
        },
      ]}
    />
  );
}

function DocumentActions({
  order,
  document: { kind, status },
}: OrderProps & { document: RegistrationDocument }): ReactNode {
  const { t } = useTranslation();
  const params = { path: { id: order.id, kind } };
  const name = t(`orders.registration.kinds.${kind}`);
  return (
    <Flex gap={8} justify="end">
      {status !== 'received' && (
        <ConfirmButton
          label={t('orders.registration.receive')}
          title={t('orders.registration.receiveTitle', { name })}
          description={t(`orders.registration.checks.${kind}`)}
          successMessage={t('orders.registration.receiveSuccess')}
          buttonProps={{ size: 'small' }}
          onSubmit={() =>
            client.POST(
              '/operator/orders/{id}/registration-documents/{kind}/receipt',
              { params },
            )
          }
        />
      )}
      {status !== 'returned' && (
        <ReasonButton
          isDestructive
          label={t('orders.registration.return')}
          title={t('orders.registration.returnTitle', { name })}
          submitLabel={t('orders.registration.returnSubmit')}
          description={t('orders.registration.returnDescription')}
          successMessage={t('orders.registration.returnSuccess')}
          buttonProps={{ size: 'small' }}
          onSubmit={body =>
            client.POST(
              '/operator/orders/{id}/registration-documents/{kind}/return',
              { params, body },
            )
          }
        />
      )}
    </Flex>
  );
}
