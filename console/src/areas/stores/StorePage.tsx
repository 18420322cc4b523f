import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate, useParams } from 'react-router';

import { api, client, type Schemas } from '../../api/client';
import { ConfirmButton } from '../../components/ConfirmButton';
import { FormButton } from '../../components/FormModal';
import { Page } from '../../components/Page';
import { QueryState } from '../../components/QueryState';
import { getLocalizedText } from '../../utils/format';
import { formatOpenDates } from './format';
import { GenerateSlotsButton } from './GenerateSlotsButton';
import { SlotTable } from './SlotTable';
import { StoreFields } from './StoreFields';
import { StoreStatusTag } from './StoreStatusTag';

export function StorePage(): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const params = { path: { id: useParams().storeId ?? '' } };
  const query = api.useQuery('get', '/operator/stores/{id}', { params });

  async function deleteStore(): Promise<void> {
    await client.DELETE('/operator/stores/{id}', { params });
    await navigate('/stores');
  }

  return (
    <QueryState query={query}>
      {store => (
        <Page
          title={getLocalizedText(store.details.name)}
          description={`${getLocalizedText(store.details.address)} · ${formatOpenDates(store.details)}`}
          badge={<StoreStatusTag store={store.details} />}
          parent={{ label: t('stores.title'), path: '/stores' }}
          actions={
            <>
              <ConfirmButton
                isDestructive
                label={t('common.delete')}
                title={t('catalogue.deleteTitle', {
                  name: getLocalizedText(store.details.name),
                })}
                description={t('stores.deleteDescription')}
                buttonProps={{ type: 'text' }}
                successMessage={t('common.deleted')}
                onSubmit={deleteStore}
              />
              <FormButton<Schemas['StoreUpdate']>
                width={720}
                label={t('common.edit')}
                title={getLocalizedText(store.details.name)}
                description={t('stores.editDescription')}
                initialValues={store}
                onSubmit={body =>
                  client.PUT('/operator/stores/{id}', { params, body })
                }
              >
                <StoreFields path={['details']} />
              </FormButton>
              <GenerateSlotsButton store={store} />
            </>
          }
        >
          <SlotTable store={store} />
        </Page>
      )}
    </QueryState>
  );
}
