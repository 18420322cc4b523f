import { Typography } from 'antd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { client, type Schemas } from '../../api/client';
import { LocalizedTextField } from '../../components/LocalizedTextField';
import { PageForm } from '../../components/PageForm';
import { UNSET_SETTING } from './sections';

type Setting = Schemas['Versioned_LocalizedDocument'];

const MAX_DOCUMENT_LENGTH = 15_000;
const DOCUMENT_KINDS = {
  terms: 'terms',
  privacyPolicy: 'privacy_policy',
  sellerNotice: 'seller_notice',
} as const;

interface LegalDocumentFormProps {
  section: keyof typeof DOCUMENT_KINDS;
  setting: Setting | null;
}

export function LegalDocumentForm({
  section,
  setting,
}: LegalDocumentFormProps): ReactNode {
  const { t } = useTranslation();
  const params = { path: { kind: DOCUMENT_KINDS[section] } };
  return (
    <PageForm<Setting>
      initialValues={setting ?? UNSET_SETTING}
      onSubmit={body =>
        client.PUT('/operator/settings/legal-documents/{kind}', {
          params,
          body,
        })
      }
    >
      <LocalizedTextField
        name="value"
        label={t('settings.documentText')}
        rowCount={18}
        maxLength={MAX_DOCUMENT_LENGTH}
      />
      <Typography.Paragraph type="secondary">
        {t('settings.documentHint')}
      </Typography.Paragraph>
    </PageForm>
  );
}
