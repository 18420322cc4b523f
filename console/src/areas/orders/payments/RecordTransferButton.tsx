import { Button, Form, Input } from 'antd';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { client, type Schemas } from '../../../api/client';
import { FormModal } from '../../../components/FormModal';
import { YenInput } from '../../../components/YenInput';
import { formatYen, getTodayInJapan } from '../../../utils/format';
import {
  convertBlankToNull,
  createTextRules,
  createYenRules,
  MAX_NOTE_LENGTH,
} from '../../../utils/rules';
import { BookedDateField } from './BookedDateField';

export type ReceiptsPath =
  `/operator/${'payments' | 'orders' | 'shop-orders'}/{id}/receipts`;

interface RecordTransferButtonProps {
  path: ReceiptsPath;
  id: string;
  targetNumber: string;
  payerNameKana: string;
  pendingTransfer?: Schemas['Payment'];
  isPrimary?: boolean;
}

export function RecordTransferButton({
  path,
  id,
  targetNumber,
  payerNameKana,
  pendingTransfer,
  isPrimary,
}: RecordTransferButtonProps): ReactNode {
  const { t } = useTranslation();
  // One key for each opening of the form, so that a retry after a timeout records nothing twice.
  const [idempotencyKey, setIdempotencyKey] = useState<string>();
  const remainingJpy = pendingTransfer?.remainingJpy;
  return (
    <>
      <Button
        size="small"
        type={isPrimary ? 'primary' : 'default'}
        onClick={() => setIdempotencyKey(crypto.randomUUID())}
      >
        {t('orders.record.label')}
      </Button>
      {idempotencyKey && (
        <FormModal<Schemas['RecordTransferRequest']>
          title={t('orders.record.label')}
          submitLabel={t('orders.record.label')}
          description={[
            targetNumber,
            payerNameKana,
            pendingTransfer?.referenceNumber,
          ]
            .filter(Boolean)
            .join(' · ')}
          successMessage={t('orders.record.success')}
          initialValues={{
            idempotencyKey,
            amountJpy: remainingJpy,
            receivedDate: getTodayInJapan(),
          }}
          onSubmit={values =>
            client.POST(path, {
              params: { path: { id } },
              body: { ...values, note: convertBlankToNull(values.note) },
            })
          }
          onClose={() => setIdempotencyKey(undefined)}
        >
          <Form.Item
            name="amountJpy"
            label={t('orders.record.amount')}
            extra={
              remainingJpy
                ? t('orders.record.remainingHint', {
                    amount: formatYen(remainingJpy),
                  })
                : t('orders.record.excessHint')
            }
            rules={createYenRules(1)}
          >
            <YenInput autoFocus />
          </Form.Item>
          <BookedDateField
            name="receivedDate"
            label={t('orders.record.date')}
            extra={t('orders.record.dateHint')}
          />
          <Form.Item
            name="note"
            label={t('orders.record.note')}
            rules={createTextRules(MAX_NOTE_LENGTH, false)}
          >
            <Input />
          </Form.Item>
        </FormModal>
      )}
    </>
  );
}
