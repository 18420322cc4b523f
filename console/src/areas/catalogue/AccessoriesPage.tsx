import { Form, Select } from 'antd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { client, type Schemas } from '../../api/client';
import { AddButton } from '../../components/AddButton';
import { DataTable } from '../../components/DataTable';
import { LocalizedTextField } from '../../components/LocalizedTextField';
import { MediaUpload } from '../../components/MediaUpload';
import { Page } from '../../components/Page';
import { QueryState } from '../../components/QueryState';
import { TextPair } from '../../components/TextPair';
import { Thumbnail } from '../../components/Thumbnail';
import { formatYen, getLocalizedText } from '../../utils/format';
import { createRecordOptions, ListingFields, NameField } from './fields';
import { OfferStatus } from './OfferStatus';
import { RowActions } from './RecordButtons';
import {
  getModelName,
  getNextSortOrder,
  useOfferedModels,
  useRecordsQuery,
} from './records';

export function AccessoriesPage(): ReactNode {
  const { t } = useTranslation();
  const query = useRecordsQuery();
  const offeredAccessories = useOfferedModels()?.flatMap(
    model => model.accessories,
  );
  const initialDetails: Schemas['AccessoryDetails'] = {
    modelId: null,
    name: { ja: '', en: '' },
    description: { ja: '', en: '' },
    imageKey: null,
    isActive: true,
    sortOrder: getNextSortOrder(query.data?.accessories ?? []),
  };

  function formatPrice(accessoryId: string): string {
    const accessory = offeredAccessories?.find(({ id }) => id === accessoryId);
    return accessory ? formatYen(accessory.totalWithTaxJpy) : '—';
  }

  const fields = (
    <>
      <NameField />
      <LocalizedTextField
        name={['details', 'description']}
        label={t('catalogue.description')}
        rowCount={2}
      />
      <Form.Item
        name={['details', 'imageKey']}
        label={t('catalogue.accessories.image')}
      >
        <MediaUpload label={t('catalogue.accessories.image')} />
      </Form.Item>
      <ListingFields />
    </>
  );

  return (
    <Page
      title={t('catalogue.accessories.title')}
      description={t('catalogue.accessories.description')}
      actions={
        <AddButton<Schemas['AccessoryRecord']>
          label={t('catalogue.accessories.add')}
          initialValues={{ details: initialDetails }}
          onSubmit={({ details }) =>
            client.POST('/operator/accessories', { body: details })
          }
        >
          <Form.Item
            name={['details', 'modelId']}
            label={t('catalogue.accessories.model')}
            extra={t('catalogue.accessories.modelHint')}
          >
            <Select
              allowClear
              placeholder={t('catalogue.accessories.allModels')}
              options={createRecordOptions(query.data?.models ?? [])}
            />
          </Form.Item>
          {fields}
        </AddButton>
      }
    >
      <QueryState query={query}>
        {records => (
          <DataTable
            dataSource={records.accessories}
            empty={t('catalogue.accessories.empty')}
            columns={[
              {
                title: t('common.name'),
                render: (_, { details }) => (
                  <Thumbnail imageKey={details.imageKey}>
                    <TextPair
                      primary={getLocalizedText(details.name)}
                      secondary={getLocalizedText(details.description)}
                    />
                  </Thumbnail>
                ),
              },
              {
                title: t('catalogue.accessories.model'),
                render: (_, { details }) =>
                  getModelName(records, details.modelId) ??
                  t('catalogue.accessories.allModels'),
              },
              {
                title: t('catalogue.accessories.price'),
                align: 'end',
                render: (_, { id }) => formatPrice(id),
              },
              {
                title: t('common.status'),
                render: (_, accessory) => <OfferStatus record={accessory} />,
              },
              {
                render: (_, accessory) => {
                  const params = { path: { id: accessory.id } };
                  return (
                    <RowActions<Schemas['AccessoryRecord']>
                      name={getLocalizedText(accessory.details.name)}
                      initialValues={accessory}
                      onSubmit={body =>
                        client.PUT('/operator/accessories/{id}', {
                          params,
                          body,
                        })
                      }
                      onDelete={() =>
                        client.DELETE('/operator/accessories/{id}', { params })
                      }
                    >
                      {fields}
                    </RowActions>
                  );
                },
              },
            ]}
          />
        )}
      </QueryState>
    </Page>
  );
}
