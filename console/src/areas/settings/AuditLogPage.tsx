import { keepPreviousData } from '@tanstack/react-query';
import { Select, Typography } from 'antd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { api, CURSOR_PAGING, type Schemas } from '../../api/client';
import { PagedTable } from '../../components/DataTable';
import { Page } from '../../components/Page';
import { getAuditActionLabel } from '../../i18n/messages';
import { formatDateTime, getLocalizedText } from '../../utils/format';
import { useSearchParameter } from '../../utils/useSearchParameter';

type AuditEntry = Schemas['Page_AuditEntry']['items'][number];

// A version 7 UUID begins with its timestamp, so only its end distinguishes it.
const UUID_SUFFIX_PATTERN = /-[0-9a-f]{4}([0-9a-f]{8})\b/;

function renderDetails({ subject, details }: AuditEntry): ReactNode {
  return (
    <Typography>
      <pre className="multiline" style={{ margin: 0, fontSize: 12 }}>
        {JSON.stringify({ subject, details }, null, 2)}
      </pre>
    </Typography>
  );
}

/** Many subjects are identifiers. A name in the details replaces one; otherwise it is abbreviated. */
function renderSubject({ subject, details }: AuditEntry): ReactNode {
  const { name } = (details ?? {}) as {
    name?: string | Schemas['LocalizedText'];
  };
  if (name) {
    return typeof name === 'string' ? name : getLocalizedText(name);
  }
  const shortId = UUID_SUFFIX_PATTERN.exec(subject)?.[1];
  return shortId ? (
    <Typography.Text type="secondary">ID {shortId}</Typography.Text>
  ) : (
    subject
  );
}

export function AuditLogPage(): ReactNode {
  const { t } = useTranslation();
  const [operatorId, setOperatorId] = useSearchParameter('operatorId');
  const operators = api.useQuery('get', '/operator/operators', {
    params: { query: { limit: 100 } },
  });
  const query = api.useInfiniteQuery(
    'get',
    '/operator/audit-entries',
    { params: { query: { operatorId } } },
    { ...CURSOR_PAGING, placeholderData: keepPreviousData },
  );
  return (
    <Page
      title={t('settings.auditLog.title')}
      description={t('settings.auditLog.description')}
      actions={
        <Select
          allowClear
          aria-label={t('settings.auditLog.operator')}
          placeholder={t('settings.auditLog.allOperators')}
          style={{ width: 240 }}
          loading={operators.isPending}
          options={operators.data?.items.map(({ id, name }) => ({
            value: id,
            label: name,
          }))}
          value={operatorId}
          onChange={setOperatorId}
        />
      }
    >
      <PagedTable<AuditEntry>
        query={query}
        empty={t('settings.auditLog.empty')}
        expandable={{
          expandedRowRender: renderDetails,
          expandRowByClick: true,
        }}
        columns={[
          {
            title: t('settings.auditLog.time'),
            className: 'nowrap',
            render: (_, { createdAt }) => formatDateTime(createdAt),
          },
          { title: t('settings.auditLog.operator'), dataIndex: 'operatorName' },
          {
            title: t('settings.auditLog.action'),
            render: (_, { action }) => getAuditActionLabel(action),
          },
          {
            title: t('settings.auditLog.subject'),
            render: (_, entry) => renderSubject(entry),
          },
        ]}
      />
    </Page>
  );
}
