import { SlidersOutlined } from '@ant-design/icons';
import { useQuery } from '@tanstack/react-query';
import { AutoComplete, Form, Radio } from 'antd';
import type { RcFile } from 'antd/es/upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { api, client, type Schemas } from '../../api/client';
import { FormButton } from '../../components/FormModal';
import { createTextRules } from '../../utils/rules';

type Format = Schemas['StatementFormat'];

const COLUMN_FIELDS = [
  'dateColumn',
  'amountColumn',
  'descriptionColumn',
  'balanceColumn',
] as const;
const ENCODINGS = [
  { value: 'shift_jis', label: 'Shift_JIS' },
  { value: 'utf8', label: 'UTF-8' },
];
const HEADER_SEARCH_BYTES = 8192;

/** Suggests the cells of the first row that has enough of them to be the header. */
async function suggestColumnNames(
  file: File,
  encoding: string,
): Promise<string[]> {
  const bytes = await file.slice(0, HEADER_SEARCH_BYTES).arrayBuffer();
  const rows = new TextDecoder(encoding)
    .decode(bytes)
    .replaceAll('"', '')
    .split(/[\r\n]+/)
    .map(line => [...new Set(line.split(',').filter(Boolean))]);
  return rows.find(cells => cells.length >= COLUMN_FIELDS.length) ?? [];
}

function ColumnFields({ file }: { file?: RcFile }): ReactNode {
  const { t } = useTranslation();
  const encoding = Form.useWatch<Format['encoding'] | undefined>('encoding');
  const { data: columnNames = [] } = useQuery({
    queryKey: ['statementColumns', file?.uid, encoding],
    queryFn: () => (file && encoding ? suggestColumnNames(file, encoding) : []),
  });
  return COLUMN_FIELDS.map(name => (
    <Form.Item
      key={name}
      name={name}
      label={t(`reconciliation.format.${name}`)}
      rules={createTextRules()}
    >
      <AutoComplete options={columnNames.map(value => ({ value }))} />
    </Form.Item>
  ));
}

export function StatementFormatButton({ file }: { file?: RcFile }): ReactNode {
  const { t } = useTranslation();
  const { data: format } = api.useQuery('get', '/operator/statement-format');
  return (
    <FormButton<Format>
      label={t('reconciliation.format.title')}
      description={t('reconciliation.format.description')}
      buttonProps={{ icon: <SlidersOutlined aria-hidden />, disabled: !format }}
      initialValues={format}
      onSubmit={body => client.PUT('/operator/statement-format', { body })}
    >
      <Form.Item
        required
        name="encoding"
        label={t('reconciliation.format.encoding')}
      >
        <Radio.Group options={ENCODINGS} />
      </Form.Item>
      <ColumnFields file={file} />
    </FormButton>
  );
}
