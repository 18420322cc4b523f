import { PrinterOutlined } from '@ant-design/icons';
import { Button, Drawer, Segmented, Space } from 'antd';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { api, type Schemas } from '../../api/client';
import { QueryState } from '../../components/QueryState';
import { LANGUAGE_OPTIONS } from '../../i18n';
import { getLanguage } from '../../utils/format';

const DRAWER_WIDTH = 860;

interface DocumentDrawerProps {
  summary: Schemas['DocumentSummary'];
  onClose(): void;
}

export function DocumentDrawer({
  summary,
  onClose,
}: DocumentDrawerProps): ReactNode {
  const { t } = useTranslation();
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [language, setLanguage] = useState(getLanguage);
  const query = api.useQuery(
    'get',
    '/operator/documents/{id}',
    { params: { path: { id: summary.id }, query: { language } } },
    // A cached receipt may since have become void.
    { gcTime: 0 },
  );
  const title = `${t(`documents.kinds.${summary.kind}`)} ${summary.number}`;
  return (
    <Drawer
      open
      size={DRAWER_WIDTH}
      title={title}
      onClose={onClose}
      styles={{ body: { padding: query.data ? 0 : undefined } }}
      extra={
        <Space>
          {summary.kind !== 'contract' && (
            <Segmented
              aria-label={t('documents.language')}
              options={LANGUAGE_OPTIONS}
              value={language}
              onChange={setLanguage}
            />
          )}
          <Button
            type="primary"
            icon={<PrinterOutlined aria-hidden />}
            disabled={!query.data}
            onClick={() => frameRef.current?.contentWindow?.print()}
          >
            {t('documents.print')}
          </Button>
        </Space>
      }
    >
      <QueryState query={query}>
        {({ html }) => (
          <iframe
            ref={frameRef}
            title={title}
            srcDoc={html}
            // The two permissions that print() needs. The page runs no script.
            sandbox="allow-same-origin allow-modals"
            style={{
              display: 'block',
              width: '100%',
              height: '100%',
              border: 0,
            }}
          />
        )}
      </QueryState>
    </Drawer>
  );
}
