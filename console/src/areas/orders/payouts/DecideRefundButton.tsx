import { Form, Radio } from 'antd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { client, type Schemas } from '../../../api/client';
import { ReasonField } from '../../../components/ConfirmButton';
import { FormButton } from '../../../components/FormModal';
import { YenInput } from '../../../components/YenInput';
import { formatYen } from '../../../utils/format';
import { createYenRules } from '../../../utils/rules';

const DECISIONS = ['full', 'partial', 'none'] as const;

interface Values {
  decision: (typeof DECISIONS)[number];
  expectedAmountJpy: number;
  approvedJpy: number;
  reason?: string;
}

function createRequest(values: Values): Schemas['RefundDecisionRequest'] {
  const { decision, expectedAmountJpy, approvedJpy, reason } = values;
  return {
    expectedAmountJpy,
    approvedJpy: { full: expectedAmountJpy, partial: approvedJpy, none: 0 }[
      decision
    ],
    reason: decision === 'full' ? null : reason,
  };
}

export function DecideRefundButton({
  refund,
}: {
  refund: Schemas['Refund'];
}): ReactNode {
  const { t } = useTranslation();
  return (
    <FormButton<Values>
      label={t('orders.refunds.decide')}
      title={t('orders.refunds.decideTitle', {
        amount: formatYen(refund.amountJpy),
      })}
      submitLabel={t('orders.refunds.confirm')}
      description={t('orders.refunds.decideDescription')}
      buttonProps={{ size: 'small', type: 'primary' }}
      initialValues={{ decision: 'full', expectedAmountJpy: refund.amountJpy }}
      onSubmit={values =>
        client.POST('/operator/refunds/{id}/decision', {
          params: { path: { id: refund.id } },
          body: createRequest(values),
        })
      }
    >
      <DecisionFields amountJpy={refund.amountJpy} />
    </FormButton>
  );
}

function DecisionFields({ amountJpy }: { amountJpy: number }): ReactNode {
  const { t } = useTranslation();
  const decision =
    Form.useWatch<Values['decision'] | undefined>('decision') ?? 'full';
  return (
    <>
      <Form.Item name="decision">
        <Radio.Group
          options={DECISIONS.map(value => ({
            value,
            label: t(`orders.refunds.${value}`),
          }))}
        />
      </Form.Item>
      {decision === 'partial' && (
        <Form.Item
          name="approvedJpy"
          label={t('orders.refunds.approvedAmount')}
          rules={createYenRules(1, amountJpy)}
        >
          <YenInput />
        </Form.Item>
      )}
      {decision !== 'full' && (
        <ReasonField extra={t('orders.shownToCustomer')} />
      )}
    </>
  );
}
