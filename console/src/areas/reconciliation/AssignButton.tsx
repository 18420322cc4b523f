import { keepPreviousData } from '@tanstack/react-query';
import { Flex, Form } from 'antd';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { api, client, type Schemas } from '../../api/client';
import { DataTable } from '../../components/DataTable';
import { FormButton } from '../../components/FormModal';
import { QueryState } from '../../components/QueryState';
import { SearchInput } from '../../components/SearchInput';
import { StatusTag } from '../../components/StatusTag';
import { TextPair } from '../../components/TextPair';
import { formatYen } from '../../utils/format';

type Candidate = Schemas['StatementCandidate'];

const HINTS = ['hasSameName', 'hasSameAmount', 'isRecorded'] as const;

interface AssignButtonProps {
  rowId: string;
  description: string;
}

export function AssignButton({
  rowId,
  description,
}: AssignButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FormButton<Schemas['StatementAssignmentRequest']>
      label={t('reconciliation.assign.label')}
      title={t('reconciliation.assign.title')}
      submitLabel={t('reconciliation.assign.label')}
      successMessage={t('reconciliation.assign.success')}
      description={description}
      width={760}
      buttonProps={{ size: 'small', type: 'primary' }}
      onSubmit={body =>
        client.POST('/operator/statement-rows/{id}/assignment', {
          params: { path: { id: rowId } },
          body,
        })
      }
    >
      <Form.Item
        name="paymentId"
        rules={[
          { required: true, message: t('reconciliation.assign.required') },
        ]}
      >
        <CandidateTable rowId={rowId} />
      </Form.Item>
    </FormButton>
  );
}

interface CandidateTableProps {
  rowId: string;
  /** The selected payment's id. */
  value?: string;
  onChange?(paymentId?: string): void;
}

function CandidateTable({
  rowId,
  value,
  onChange,
}: CandidateTableProps): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState<string>();
  const query = api.useQuery(
    'get',
    '/operator/statement-rows/{id}/candidates',
    { params: { path: { id: rowId }, query: { search } } },
    { placeholderData: keepPreviousData },
  );

  function changeSearch(text?: string): void {
    setSearch(text);
    // The selected payment may not be among the results.
    if (value) {
      onChange?.(undefined);
    }
  }

  return (
    <Flex vertical gap={12}>
      <Form.Item noStyle validateStatus="">
        <SearchInput
          placeholder={t('reconciliation.assign.search')}
          value={search}
          onSearch={changeSearch}
        />
      </Form.Item>
      <QueryState query={query}>
        {candidates => (
          <DataTable<Candidate>
            rowKey={({ payment }) => payment.id}
            dataSource={candidates}
            loading={query.isPlaceholderData}
            scroll={{ y: 320 }}
            empty={t('reconciliation.assign.empty')}
            onRow={({ payment }) => ({ onClick: () => onChange?.(payment.id) })}
            rowSelection={{
              type: 'radio',
              columnWidth: 56,
              selectedRowKeys: value ? [value] : [],
              onSelect: ({ payment }) => onChange?.(payment.id),
            }}
            columns={[
              {
                title: t('orders.order'),
                render: (_, { payment }) => (
                  <TextPair
                    primary={payment.payerNameKana}
                    secondary={`${payment.targetNumber} · ${t(`orders.paymentKind.${payment.kind}`)}`}
                  />
                ),
              },
              {
                title: t('orders.payments.remaining'),
                align: 'end',
                width: 130,
                render: (_, { payment }) => formatYen(payment.remainingJpy),
              },
              {
                render: (_, candidate) => (
                  <Flex gap={4} wrap>
                    {HINTS.filter(hint => candidate[hint]).map(hint => (
                      <StatusTag key={hint} tone="success">
                        {t(`reconciliation.assign.${hint}`)}
                      </StatusTag>
                    ))}
                  </Flex>
                ),
              },
            ]}
          />
        )}
      </QueryState>
    </Flex>
  );
}
