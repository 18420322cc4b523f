import { Checkbox, Form, Select } from 'antd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DateInput } from '../../components/DateInput';
import { LocalizedTextField } from '../../components/LocalizedTextField';
import { NumberInput } from '../../components/NumberInput';
import { listPrefectureOptions } from '../../utils/prefectures';
import { createRangeRule, REQUIRED_RULES } from '../../utils/rules';
import { createRecordOptions } from '../catalogue/fields';
import { useRecordsQuery } from '../catalogue/records';

/** `path` is that of the details in the request, so that a refused field shows its error. */
export function StoreFields({ path = [] }: { path?: string[] }): ReactNode {
  const { t } = useTranslation();
  const models = useRecordsQuery().data?.models ?? [];
  return (
    <>
      <LocalizedTextField name={[...path, 'name']} label={t('common.name')} />
      <LocalizedTextField
        name={[...path, 'address']}
        label={t('stores.address')}
      />
      <div className="field-row">
        <Form.Item
          name={[...path, 'prefecture']}
          label={t('stores.prefecture')}
          rules={REQUIRED_RULES}
        >
          <Select
            showSearch={{ optionFilterProp: 'label' }}
            options={listPrefectureOptions()}
          />
        </Form.Item>
        <Form.Item
          name={[...path, 'lat']}
          label={t('stores.latitude')}
          rules={[...REQUIRED_RULES, createRangeRule(20, 46, 'number')]}
        >
          <NumberInput placeholder="35.6628" />
        </Form.Item>
        <Form.Item
          name={[...path, 'lng']}
          label={t('stores.longitude')}
          rules={[...REQUIRED_RULES, createRangeRule(122, 154, 'number')]}
        >
          <NumberInput placeholder="139.7133" />
        </Form.Item>
      </div>
      <DateRangeFields
        fromName={[...path, 'openFromDate']}
        toName={[...path, 'openToDate']}
      />
      <Form.Item
        name={[...path, 'modelIds']}
        label={t('stores.models')}
        rules={REQUIRED_RULES}
      >
        <Checkbox.Group options={createRecordOptions(models)} />
      </Form.Item>
    </>
  );
}

interface DateRangeFieldsProps {
  fromName: string[];
  toName: string[];
}

export function DateRangeFields({
  fromName,
  toName,
}: DateRangeFieldsProps): ReactNode {
  const { t } = useTranslation();
  const form = Form.useFormInstance();

  async function validateOrder(_rule: unknown, toDate?: string): Promise<void> {
    if (toDate && toDate < form.getFieldValue(fromName)) {
      throw new Error(t('common.invalidFields.fromDate'));
    }
  }

  return (
    <div className="field-row">
      <Form.Item
        name={fromName}
        label={t('stores.firstDate')}
        rules={REQUIRED_RULES}
      >
        <DateInput />
      </Form.Item>
      <Form.Item
        name={toName}
        label={t('stores.lastDate')}
        dependencies={[fromName]}
        rules={[...REQUIRED_RULES, { validator: validateOrder }]}
      >
        <DateInput />
      </Form.Item>
    </div>
  );
}
