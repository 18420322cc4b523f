import { CheckOutlined } from '@ant-design/icons';
import { Card, Flex, Typography } from 'antd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { api, type Schemas } from '../../api/client';
import { EmptyState } from '../../components/EmptyState';
import { Page } from '../../components/Page';
import { QueryState } from '../../components/QueryState';
import { StatusTag } from '../../components/StatusTag';
import { formatDateWithWeekday, getTodayInJapan } from '../../utils/format';
import { SetupAlert } from './SetupAlert';
import { WORK_KINDS } from './workKinds';
import styles from './WorkQueue.module.css';
import { WorkSectionCard } from './WorkSectionCard';

const REFRESH_INTERVAL_MS = 30_000;

export function WorkQueuePage(): ReactNode {
  const { t } = useTranslation();
  const query = api.useQuery(
    'get',
    '/operator/work-queue',
    {},
    { refetchInterval: REFRESH_INTERVAL_MS },
  );
  return (
    <Page
      title={t('workQueue.title')}
      description={formatDateWithWeekday(getTodayInJapan())}
    >
      <SetupAlert />
      <QueryState query={query}>
        {({ sections }) => <Sections sections={sections} />}
      </QueryState>
    </Page>
  );
}

function Sections({
  sections,
}: {
  sections: Schemas['WorkSection'][];
}): ReactNode {
  const { t } = useTranslation();
  const kinds = Object.keys(WORK_KINDS) as Schemas['WorkKind'][];
  const emptyKinds = kinds.filter(
    kind => !sections.some(section => section.kind === kind),
  );
  if (sections.length === 0) {
    return (
      <Card>
        <EmptyState
          icon={<CheckOutlined />}
          title={t('workQueue.empty')}
          description={t('workQueue.emptyDescription')}
        />
      </Card>
    );
  }
  return (
    <>
      <div className={styles.sections}>
        {kinds
          .flatMap(kind => sections.filter(section => section.kind === kind))
          .map(section => (
            <WorkSectionCard key={section.kind} section={section} />
          ))}
      </div>
      {emptyKinds.length > 0 && (
        <Flex gap={8} align="center" wrap>
          <Typography.Text type="secondary">
            {t('workQueue.noWork')}
          </Typography.Text>
          {emptyKinds.map(kind => (
            <StatusTag key={kind} tone="success">
              {t(`workQueue.kinds.${kind}`)}
            </StatusTag>
          ))}
        </Flex>
      )}
    </>
  );
}
