import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '../../../components/Page';
import { PostcodeImport } from './PostcodeImport';
import { RemoteIslands } from './RemoteIslands';

export function PostcodesPage(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page
      title={t('catalogue.postcodes.title')}
      description={t('catalogue.postcodes.description')}
    >
      <PostcodeImport />
      <RemoteIslands />
    </Page>
  );
}
