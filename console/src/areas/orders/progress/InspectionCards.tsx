import { Form, Input } from 'antd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { client, type Schemas } from '../../../api/client';
import { DataTable } from '../../../components/DataTable';
import { FormButton } from '../../../components/FormModal';
import { StatusTag } from '../../../components/StatusTag';
import { TextPair } from '../../../components/TextPair';
import { formatDate, formatDateTime } from '../../../utils/format';
import { createTextRules, MAX_NOTE_LENGTH } from '../../../utils/rules';
import type { OrderProps } from '../detail/types';

type InspectionResult = Schemas['InspectionResult'];

const TONES = {
  passed: 'success',
  defect: 'warning',
  resolved: 'default',
} as const;

export function getOutcome({
  hasDefect,
  resolvedAt,
}: InspectionResult): keyof typeof TONES {
  if (!hasDefect) {
    return 'passed';
  }
  return resolvedAt ? 'resolved' : 'defect';
}

/** One card for each inspection, newest first. */
export function InspectionCards({ order }: OrderProps): ReactNode {
  const { t } = useTranslation();
  const results = order.inspectionResults;
  const submissionTimes = new Set(results.map(result => result.createdAt));
  return [...submissionTimes].toReversed().map(createdAt => (
    <DataTable<InspectionResult>
      key={createdAt}
      title={t('orders.inspection.title')}
      extra={formatDateTime(createdAt)}
      dataSource={results.filter(result => result.createdAt === createdAt)}
      columns={[
        {
          title: t('orders.inspection.item'),
          className: 'nowrap',
          render: (_, { item }) => t(`orders.inspection.items.${item}`),
        },
        {
          title: t('common.status'),
          render: (_, result) => (
            <StatusTag tone={TONES[getOutcome(result)]}>
              {t(`orders.inspection.outcomes.${getOutcome(result)}`)}
            </StatusTag>
          ),
        },
        {
          title: t('orders.inspection.note'),
          className: 'multiline',
          render: (_, { note, resolution, resolvedAt }) => (
            <TextPair
              primary={note}
              secondary={
                resolvedAt && `${formatDate(resolvedAt)} · ${resolution}`
              }
            />
          ),
        },
        {
          align: 'end',
          render: (_, result) =>
            getOutcome(result) === 'defect' && (
              <ResolveButton order={order} result={result} />
            ),
        },
      ]}
    />
  ));
}

function ResolveButton({
  order,
  result,
}: OrderProps & { result: InspectionResult }): ReactNode {
  const { t } = useTranslation();
  const params = { path: { id: order.id, resultId: result.id } };
  return (
    <FormButton<Schemas['DefectResolutionRequest']>
      label={t('orders.inspection.resolve')}
      submitLabel={t('orders.inspection.resolve')}
      title={t('orders.inspection.resolveTitle', {
        name: t(`orders.inspection.items.${result.item}`),
      })}
      description={<span className="multiline">{result.note}</span>}
      successMessage={t('orders.inspection.success')}
      buttonProps={{ size: 'small' }}
      onSubmit={body =>
        client.POST('/operator/orders/{id}/defects/{resultId}/resolution', {
          params,
          body,
        })
      }
    >
      <Form.Item
        name="resolution"
        label={t('orders.inspection.resolution')}
        extra={t('orders.shownToCustomer')}
        rules={createTextRules(MAX_NOTE_LENGTH)}
      >
        <Input.TextArea autoSize={{ minRows: 3, maxRows: 8 }} />
      </Form.Item>
    </FormButton>
  );
}
