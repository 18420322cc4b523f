import { Button, Form, Select } from 'antd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PREFECTURES } from '../../../../src/utils/prefectures';
import type { Schemas } from '../../api/client';
import { LocalizedTextField } from '../../components/LocalizedTextField';
import { YenInput } from '../../components/YenInput';
import { listPrefectureOptions } from '../../utils/prefectures';
import { createYenRules, REQUIRED_RULES } from '../../utils/rules';
import { ListCard } from './ListCard';
import styles from './pricing.module.css';

export function BandFields(): ReactNode {
  const { t } = useTranslation();
  const form = Form.useFormInstance();
  const bands =
    Form.useWatch<Partial<Schemas['TransportBand']>[]>(['prices', 'bands']) ??
    [];
  const remainingPrefectures = PREFECTURES.filter(
    prefecture => !bands.some(band => band.prefectures?.includes(prefecture)),
  );

  function renderPrefectureField(index: number): ReactNode {
    const ownPrefectures = bands[index]?.prefectures ?? [];
    const prefectures = PREFECTURES.filter(
      name =>
        ownPrefectures.includes(name) || remainingPrefectures.includes(name),
    );
    const addRemainingButton = remainingPrefectures.length > 0 && (
      <Button
        type="link"
        size="small"
        onClick={() =>
          form.setFieldValue(
            ['prices', 'bands', index, 'prefectures'],
            prefectures,
          )
        }
      >
        {t('pricing.bands.addRemaining', {
          prefectureCount: remainingPrefectures.length,
        })}
      </Button>
    );
    return (
      <Form.Item
        name={[index, 'prefectures']}
        label={t('pricing.bands.prefectures')}
        extra={addRemainingButton}
        className={styles.fullRow}
        rules={REQUIRED_RULES}
      >
        <Select
          mode="multiple"
          showSearch={{ optionFilterProp: 'label' }}
          options={listPrefectureOptions().filter(({ value }) =>
            prefectures.some(name => name === value),
          )}
        />
      </Form.Item>
    );
  }

  return (
    <ListCard listName="bands" newEntry={{ prefectures: [] }}>
      {index => (
        <>
          <LocalizedTextField name={[index, 'name']} label={t('common.name')} />
          <Form.Item
            name={[index, 'transportJpy']}
            label={t('pricing.amounts.transportJpy')}
            rules={createYenRules()}
          >
            <YenInput />
          </Form.Item>
          <Form.Item
            name={[index, 'insuranceJpy']}
            label={t('pricing.amounts.insuranceJpy')}
            rules={createYenRules()}
          >
            <YenInput />
          </Form.Item>
          {renderPrefectureField(index)}
        </>
      )}
    </ListCard>
  );
}
