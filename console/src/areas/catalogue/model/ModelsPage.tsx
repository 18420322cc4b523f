import { CarOutlined } from '@ant-design/icons';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useNavigate } from 'react-router';

import { client, getData, type Schemas } from '../../../api/client';
import { queryClient } from '../../../api/queryClient';
import { AddButton } from '../../../components/AddButton';
import { DataTable } from '../../../components/DataTable';
import { EmptyState } from '../../../components/EmptyState';
import { Page } from '../../../components/Page';
import { QueryState } from '../../../components/QueryState';
import { TextPair } from '../../../components/TextPair';
import { Thumbnail } from '../../../components/Thumbnail';
import { formatYen, getLocalizedText } from '../../../utils/format';
import { OfferStatus } from '../OfferStatus';
import {
  getNextSortOrder,
  selectModelRecords,
  useOfferedModels,
  useRecordsQuery,
} from '../records';
import { ModelFields } from './ModelFields';

export function ModelsPage(): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const query = useRecordsQuery();
  const offeredModels = useOfferedModels();

  async function createModel({
    details,
  }: Schemas['ModelRecord']): Promise<void> {
    const { id } = await getData(
      client.POST('/operator/models', { body: details }),
    );
    await queryClient.invalidateQueries();
    await navigate(`/models/${id}?tab=grades`);
  }

  function formatStartingPrice(modelId: string): string {
    const model = offeredModels?.find(({ id }) => id === modelId);
    return model ? formatYen(model.startingPriceWithTaxJpy) : '—';
  }

  return (
    <Page
      title={t('catalogue.models.title')}
      description={t('catalogue.models.description')}
      actions={
        <AddButton<Schemas['ModelRecord']>
          label={t('catalogue.models.add')}
          initialValues={{
            details: createModelDetails(
              getNextSortOrder(query.data?.models ?? []),
            ),
          }}
          onSubmit={createModel}
        >
          <ModelFields />
        </AddButton>
      }
    >
      <QueryState query={query}>
        {records => (
          <DataTable
            dataSource={records.models.map(model =>
              selectModelRecords(records, model),
            )}
            rowKey={({ model }) => model.id}
            getRowPath={({ model }) => `/models/${model.id}`}
            empty={
              <EmptyState
                icon={<CarOutlined />}
                title={t('catalogue.models.empty')}
                description={t('catalogue.models.emptyHint')}
              />
            }
            columns={[
              {
                title: t('common.name'),
                render: (_, { model: { id, details } }) => (
                  <Thumbnail imageKey={details.heroImageKey} width={160}>
                    <TextPair
                      primary={
                        <Link to={`/models/${id}`}>
                          {getLocalizedText(details.name)}
                        </Link>
                      }
                      secondary={getLocalizedText(details.tagline)}
                    />
                  </Thumbnail>
                ),
              },
              {
                title: t('catalogue.models.bodyType'),
                render: (_, { model }) =>
                  t(`catalogue.bodyTypes.${model.details.bodyType}`),
              },
              {
                title: t('catalogue.grades.title'),
                render: (_, { grades }) =>
                  grades
                    .map(({ details }) => getLocalizedText(details.name))
                    .join(' / ') || '—',
              },
              {
                title: t('catalogue.models.startingPrice'),
                align: 'end',
                render: (_, { model }) => formatStartingPrice(model.id),
              },
              {
                title: t('common.status'),
                render: (_, { model }) => <OfferStatus record={model} />,
              },
            ]}
          />
        )}
      </QueryState>
    </Page>
  );
}

function createModelDetails(sortOrder: number): Schemas['ModelDetails'] {
  return {
    name: { ja: '', en: '' },
    tagline: { ja: '', en: '' },
    description: { ja: '', en: '' },
    bodyType: 'hatchback',
    heroImageKey: null,
    galleryImageKeys: [],
    viewer: null,
    exteriorImages: [],
    interiorImages: [],
    isActive: true,
    sortOrder,
  };
}
