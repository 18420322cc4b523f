import { DeleteOutlined, PlusOutlined } from '@ant-design/icons';
import { Button, Form, Input, Select, Typography } from 'antd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api/client';
import { LANGUAGE_OPTIONS } from '../../../i18n';
import { createOptions } from '../../../utils/options';
import { createTextRules } from '../../../utils/rules';
import styles from '../catalogue.module.css';

const CATEGORIES: Schemas['EquipmentCategory'][] = [
  'safety',
  'comfort',
  'technology',
  'exterior',
];

export function EquipmentFields(): ReactNode {
  const { t } = useTranslation();
  const categoryOptions = createOptions(CATEGORIES, value =>
    t(`catalogue.equipment.categories.${value}`),
  );
  return (
    <Form.List name={['details', 'equipment']}>
      {(fields, { add, remove }) => (
        <>
          <Typography.Paragraph type="secondary">
            {t('catalogue.equipment.hint')}
          </Typography.Paragraph>
          {fields.map(({ key, name: index }) => (
            <div key={key} className={styles.listRow}>
              <Form.Item name={[index, 'category']}>
                <Select
                  aria-label={t('catalogue.equipment.category')}
                  options={categoryOptions}
                />
              </Form.Item>
              {LANGUAGE_OPTIONS.map(
                ({ value: language, label: languageName }) => (
                  <Form.Item
                    key={language}
                    name={[index, 'name', language]}
                    rules={createTextRules()}
                  >
                    <Input
                      lang={language}
                      aria-label={t(`common.languageLabels.${language}`, {
                        label: t('catalogue.equipment.title'),
                      })}
                      placeholder={languageName}
                    />
                  </Form.Item>
                ),
              )}
              <Button
                type="text"
                aria-label={t('common.remove')}
                icon={<DeleteOutlined aria-hidden />}
                onClick={() => remove(index)}
              />
            </div>
          ))}
          <Button
            block
            type="dashed"
            icon={<PlusOutlined aria-hidden />}
            onClick={() => add({ category: 'comfort' })}
          >
            {t('catalogue.equipment.add')}
          </Button>
        </>
      )}
    </Form.List>
  );
}
