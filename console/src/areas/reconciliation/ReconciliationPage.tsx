import { CloudUploadOutlined } from '@ant-design/icons';
import { Upload } from 'antd';
import type { RcFile } from 'antd/es/upload';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Page } from '../../components/Page';
import { LedgerExportButton } from '../orders/payments/LedgerExportButton';
import { StatementFormatButton } from './StatementFormatButton';
import { StatementPreview } from './StatementPreview';
import { StatementRows } from './StatementRows';

export function ReconciliationPage(): ReactNode {
  const { t } = useTranslation();
  const [file, setFile] = useState<RcFile>();
  return (
    <Page
      title={t('reconciliation.title')}
      description={t('reconciliation.description')}
      actions={
        <>
          <LedgerExportButton />
          <StatementFormatButton file={file} />
        </>
      }
    >
      {file ? (
        <StatementPreview file={file} onClose={() => setFile(undefined)} />
      ) : (
        <>
          <Upload.Dragger
            accept=".csv,.txt"
            showUploadList={false}
            customRequest={request => setFile(request.file as RcFile)}
          >
            <div style={{ marginBlock: -24 }}>
              <EmptyState
                icon={<CloudUploadOutlined />}
                title={t('reconciliation.upload.title')}
                description={t('reconciliation.upload.description')}
              />
            </div>
          </Upload.Dragger>
          <StatementRows />
        </>
      )}
    </Page>
  );
}
