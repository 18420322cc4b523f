import { Button, Result } from 'antd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

export function NotFoundPage(): ReactNode {
  const { t } = useTranslation();
  return (
    <Result
      title={t('common.notFoundPage.title')}
      extra={<Link to="/">{t('common.notFoundPage.action')}</Link>}
    />
  );
}

export function CrashPage(): ReactNode {
  const { t } = useTranslation();
  return (
    <Result
      status="warning"
      title={t('common.crashPage.title')}
      extra={
        <Button type="primary" onClick={() => window.location.reload()}>
          {t('common.reload')}
        </Button>
      }
    />
  );
}
