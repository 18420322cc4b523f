import { Form, Select } from 'antd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api/client';
import { LocalizedTextField } from '../../../components/LocalizedTextField';
import { createOptions } from '../../../utils/options';
import { ListingFields, NameField } from '../fields';

const BODY_TYPES: Schemas['BodyType'][] = [
  'hatchback',
  'sedan',
  'crossover',
  'wagon',
  'minivan',
  'coupe',
];

export function ModelFields(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <NameField />
      <LocalizedTextField
        name={['details', 'tagline']}
        label={t('catalogue.models.tagline')}
      />
      <LocalizedTextField
        name={['details', 'description']}
        label={t('catalogue.description')}
        rowCount={4}
      />
      <Form.Item
        required
        name={['details', 'bodyType']}
        label={t('catalogue.models.bodyType')}
      >
        <Select
          options={createOptions(BODY_TYPES, type =>
            t(`catalogue.bodyTypes.${type}`),
          )}
        />
      </Form.Item>
      <ListingFields />
    </>
  );
}
