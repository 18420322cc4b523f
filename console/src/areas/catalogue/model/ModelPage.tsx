import { Alert, Card, Tabs } from 'antd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useNavigate, useParams } from 'react-router';

import { client } from '../../../api/client';
import { EmptyState } from '../../../components/EmptyState';
import { Page } from '../../../components/Page';
import { PageForm } from '../../../components/PageForm';
import { QueryState } from '../../../components/QueryState';
import { getLocalizedText } from '../../../utils/format';
import { useSearchParameter } from '../../../utils/useSearchParameter';
import { OfferStatus } from '../OfferStatus';
import { DeleteButton } from '../RecordButtons';
import {
  selectModelRecords,
  updateModel,
  useOfferedModels,
  useRecordsQuery,
  type ModelRecords,
} from '../records';
import { ViewerTab } from '../viewer/ViewerTab';
import { ColoursTab } from './ColoursTab';
import { GradesTab } from './GradesTab';
import { ImageSetsTab } from './ImageSetsTab';
import { ModelFields } from './ModelFields';
import { PhotosTab } from './PhotosTab';

const TABS = {
  general: GeneralTab,
  grades: GradesTab,
  colours: ColoursTab,
  photos: PhotosTab,
  imageSets: ImageSetsTab,
  viewer: ViewerTab,
};

type TabName = keyof typeof TABS;

const TAB_NAMES = Object.keys(TABS) as TabName[];

export function ModelPage(): ReactNode {
  const { t } = useTranslation();
  const { modelId } = useParams();
  const navigate = useNavigate();
  const query = useRecordsQuery();
  const offeredModels = useOfferedModels();
  const [requestedTab, setTab] = useSearchParameter<TabName>('tab');
  const tab = TAB_NAMES.find(name => name === requestedTab) ?? 'general';
  const TabContent = TABS[tab];
  const model = query.data?.models.find(({ id }) => id === modelId);
  const isAwaitingPrices =
    model?.details.isActive && offeredModels?.every(({ id }) => id !== modelId);

  async function deleteModel(id: string): Promise<void> {
    await client.DELETE('/operator/models/{id}', { params: { path: { id } } });
    await navigate('/models');
  }

  return (
    <Page
      title={
        model
          ? getLocalizedText(model.details.name)
          : t('catalogue.models.title')
      }
      parent={{ label: t('catalogue.models.title'), path: '/models' }}
      badge={model && <OfferStatus record={model} />}
      actions={
        model && (
          <DeleteButton
            name={getLocalizedText(model.details.name)}
            size="middle"
            onDelete={() => deleteModel(model.id)}
          />
        )
      }
    >
      {isAwaitingPrices && (
        <Alert
          type="info"
          showIcon
          title={t('catalogue.models.notOfferedHint')}
          action={<Link to="/price-tables">{t('pricing.title')}</Link>}
        />
      )}
      <QueryState query={query}>
        {records =>
          model ? (
            <div>
              <Tabs
                activeKey={tab}
                onChange={name => setTab(name as TabName)}
                items={TAB_NAMES.map(name => ({
                  key: name,
                  label: t(`catalogue.${name}.title`),
                }))}
              />
              <TabContent
                key={model.id}
                {...selectModelRecords(records, model)}
              />
            </div>
          ) : (
            <Card>
              <EmptyState title={t('common.errors.not_found')} />
            </Card>
          )
        }
      </QueryState>
    </Page>
  );
}

function GeneralTab({ model }: ModelRecords): ReactNode {
  return (
    <Card>
      <PageForm initialValues={model} onSubmit={updateModel}>
        <ModelFields />
      </PageForm>
    </Card>
  );
}
