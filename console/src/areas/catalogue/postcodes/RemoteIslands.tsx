import { Form, Input, Segmented } from 'antd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { api, client, CURSOR_PAGING, type Schemas } from '../../../api/client';
import { AddButton } from '../../../components/AddButton';
import { PagedTable } from '../../../components/DataTable';
import { formatPostcode } from '../../../utils/format';
import { createOptions } from '../../../utils/options';
import { convertBlankToNull, REQUIRED_RULES } from '../../../utils/rules';
import { DeleteButton } from '../RecordButtons';

type Island = Schemas['RemoteIsland'];

interface IslandValues extends Record<
  keyof Schemas['RemoteIslandRequest'],
  string
> {
  kind: 'municipality' | 'postcodes';
}

function formatCode({
  municipalityCode,
  firstPostcode,
  lastPostcode,
}: Island): string {
  const postcodes = [...new Set([firstPostcode, lastPostcode])].flatMap(
    postcode => (postcode ? formatPostcode(postcode) : []),
  );
  return municipalityCode ?? postcodes.join(' – ');
}

function createIsland({
  kind,
  municipalityCode,
  firstPostcode,
  lastPostcode,
}: IslandValues): Promise<unknown> {
  const body =
    kind === 'municipality'
      ? { municipalityCode }
      : { firstPostcode, lastPostcode: convertBlankToNull(lastPostcode) };
  return client.POST('/operator/remote-islands', { body });
}

export function RemoteIslands(): ReactNode {
  const { t } = useTranslation();
  const query = api.useInfiniteQuery(
    'get',
    '/operator/remote-islands',
    { params: { query: { limit: 100 } } },
    CURSOR_PAGING,
  );
  return (
    <PagedTable<Island>
      query={query}
      title={t('catalogue.islands.title')}
      extra={
        <AddButton<IslandValues>
          label={t('catalogue.islands.add')}
          description={t('catalogue.islands.addHint')}
          width={520}
          initialValues={{ kind: 'postcodes' }}
          onSubmit={createIsland}
        >
          <IslandFields />
        </AddButton>
      }
      empty={t('catalogue.islands.empty')}
      columns={[
        {
          title: t('catalogue.islands.place'),
          render: (_, { placeName }) => placeName ?? '—',
        },
        {
          title: t('catalogue.islands.kind'),
          render: (_, { municipalityCode }) =>
            t(
              `catalogue.islands.${municipalityCode ? 'municipality' : 'postcodes'}`,
            ),
        },
        {
          title: t('catalogue.islands.code'),
          defaultSortOrder: 'ascend',
          sorter: (first, second) =>
            formatCode(first).localeCompare(formatCode(second)),
          render: (_, island) => formatCode(island),
        },
        {
          align: 'end',
          render: (_, island) => (
            <DeleteButton
              name={island.placeName ?? formatCode(island)}
              description={t('catalogue.islands.deleteHint')}
              onDelete={() =>
                client.DELETE('/operator/remote-islands/{id}', {
                  params: { path: { id: island.id } },
                })
              }
            />
          ),
        },
      ]}
    />
  );
}

function IslandFields(): ReactNode {
  const { t } = useTranslation();
  const kind = Form.useWatch<IslandValues['kind']>('kind');
  return (
    <>
      <Form.Item name="kind">
        <Segmented
          block
          options={createOptions(['postcodes', 'municipality'], value =>
            t(`catalogue.islands.${value}`),
          )}
        />
      </Form.Item>
      {kind === 'municipality' ? (
        <Form.Item
          name="municipalityCode"
          label={t('catalogue.islands.municipalityCode')}
          rules={REQUIRED_RULES}
        >
          <Input inputMode="numeric" placeholder="15224" />
        </Form.Item>
      ) : (
        <div className="field-row">
          <Form.Item
            name="firstPostcode"
            label={t('catalogue.islands.firstPostcode')}
            rules={REQUIRED_RULES}
          >
            <Input inputMode="numeric" prefix="〒" />
          </Form.Item>
          <Form.Item
            name="lastPostcode"
            label={t('catalogue.islands.lastPostcode')}
          >
            <Input inputMode="numeric" prefix="〒" />
          </Form.Item>
        </div>
      )}
    </>
  );
}
