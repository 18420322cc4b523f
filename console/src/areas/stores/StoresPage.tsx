import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useNavigate } from 'react-router';

import {
  api,
  client,
  CURSOR_PAGING,
  getData,
  type Schemas,
} from '../../api/client';
import { AddButton } from '../../components/AddButton';
import { PagedTable } from '../../components/DataTable';
import { Page } from '../../components/Page';
import { TextPair } from '../../components/TextPair';
import { getLocalizedText } from '../../utils/format';
import { getModelName, useRecordsQuery } from '../catalogue/records';
import { formatOpenDates } from './format';
import { StoreFields } from './StoreFields';
import { StoreStatusTag } from './StoreStatusTag';

export function StoresPage(): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const records = useRecordsQuery().data;
  const query = api.useInfiniteQuery(
    'get',
    '/operator/stores',
    {},
    CURSOR_PAGING,
  );

  async function createStore(body: Schemas['StoreDetails']): Promise<void> {
    const { id } = await getData(client.POST('/operator/stores', { body }));
    await navigate(`/stores/${id}`);
  }

  return (
    <Page
      title={t('stores.title')}
      description={t('stores.description')}
      actions={
        <AddButton label={t('stores.add')} onSubmit={createStore}>
          <StoreFields />
        </AddButton>
      }
    >
      <PagedTable<Schemas['StoreRecord']>
        query={query}
        empty={t('stores.empty')}
        getRowPath={({ id }) => `/stores/${id}`}
        columns={[
          {
            title: t('stores.store'),
            render: (_, { id, details }) => (
              <TextPair
                primary={
                  <Link to={`/stores/${id}`}>
                    {getLocalizedText(details.name)}
                  </Link>
                }
                secondary={getLocalizedText(details.address)}
              />
            ),
          },
          {
            title: t('stores.openDates'),
            render: (_, { details }) => formatOpenDates(details),
          },
          {
            title: t('stores.models'),
            render: (_, { details }) =>
              records &&
              details.modelIds.map(id => getModelName(records, id)).join(' · '),
          },
          {
            title: t('common.status'),
            render: (_, { details }) => <StoreStatusTag store={details} />,
          },
        ]}
      />
    </Page>
  );
}
