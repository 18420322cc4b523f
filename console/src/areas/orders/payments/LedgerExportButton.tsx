import { DownloadOutlined } from '@ant-design/icons';
import { Form } from 'antd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { client, getData } from '../../../api/client';
import { saveFile } from '../../../api/files';
import { DateInput } from '../../../components/DateInput';
import { FormButton } from '../../../components/FormModal';
import { DATE_FORMAT, toJapanTime } from '../../../utils/format';
import { REQUIRED_RULES } from '../../../utils/rules';

interface DateRange {
  fromDate: string;
  toDate: string;
}

async function exportLedger(query: DateRange): Promise<void> {
  const file = await getData(
    client.GET('/operator/ledger-entries/export', {
      params: { query },
      parseAs: 'blob',
    }),
  );
  saveFile(file, `ledger-${query.fromDate}-${query.toDate}.csv`);
}

export function LedgerExportButton(): ReactNode {
  const { t } = useTranslation();
  const lastMonth = toJapanTime().subtract(1, 'month');
  return (
    <FormButton<DateRange>
      label={t('orders.ledger.export')}
      submitLabel={t('common.exportCsv')}
      description={t('orders.ledger.exportDescription')}
      successMessage={null}
      buttonProps={{ icon: <DownloadOutlined aria-hidden /> }}
      initialValues={{
        fromDate: lastMonth.startOf('month').format(DATE_FORMAT),
        toDate: lastMonth.endOf('month').format(DATE_FORMAT),
      }}
      onSubmit={exportLedger}
    >
      <div className="field-row">
        {(['fromDate', 'toDate'] as const).map(name => (
          <Form.Item
            key={name}
            name={name}
            label={t(`orders.ledger.${name}`)}
            rules={REQUIRED_RULES}
          >
            <DateInput allowClear={false} />
          </Form.Item>
        ))}
      </div>
    </FormButton>
  );
}
