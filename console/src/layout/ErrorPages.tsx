import { FileUnknownOutlined, WarningOutlined } from '@ant-design/icons';
import { Button, Card } from 'antd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { EmptyState } from '../components/EmptyState';
import { Page } from '../components/Page';

export function NotFoundPage(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page title={t('common.notFoundPage.title')}>
      <Card>
        <EmptyState
          icon={<FileUnknownOutlined />}
          title={t('common.notFoundPage.message')}
          action={<Link to="/">{t('common.notFoundPage.action')}</Link>}
        />
      </Card>
    </Page>
  );
}

export function CrashPage(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page title={t('common.crashPage.title')}>
      <Card>
        <EmptyState
          icon={<WarningOutlined />}
          title={t('common.errors.internal_error')}
          action={
            <Button type="primary" onClick={() => window.location.reload()}>
              {t('common.reload')}
            </Button>
          }
        />
      </Card>
    </Page>
  );
}
