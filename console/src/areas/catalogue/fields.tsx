import { Form, Switch } from 'antd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/client';
import { LocalizedTextField } from '../../components/LocalizedTextField';
import { NumberInput } from '../../components/NumberInput';
import { getLocalizedText } from '../../utils/format';
import { createRangeRule, REQUIRED_RULES } from '../../utils/rules';

const MAX_SORT_ORDER = 65_535;

/** Whether and where the app lists a record. */
export function ListingFields(): ReactNode {
  const { t } = useTranslation();
  return (
    <div className="field-row">
      <Form.Item
        required
        name={['details', 'isActive']}
        label={t('catalogue.isActive')}
        extra={t('catalogue.isActiveHint')}
      >
        <Switch />
      </Form.Item>
      <Form.Item
        name={['details', 'sortOrder']}
        label={t('catalogue.sortOrder')}
        extra={t('catalogue.sortOrderHint')}
        rules={[...REQUIRED_RULES, createRangeRule(0, MAX_SORT_ORDER)]}
      >
        <NumberInput />
      </Form.Item>
    </div>
  );
}

export function NameField(): ReactNode {
  const { t } = useTranslation();
  return (
    <LocalizedTextField name={['details', 'name']} label={t('common.name')} />
  );
}

export function createRecordOptions(
  records: { id: string; details: { name: Schemas['LocalizedText'] } }[],
): { value: string; label: string }[] {
  return records.map(({ id, details }) => ({
    value: id,
    label: getLocalizedText(details.name),
  }));
}
