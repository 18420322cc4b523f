import { Card, Divider, Flex, Select, Typography } from 'antd';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { api, type Schemas } from '../../api/client';
import { EmptyState } from '../../components/EmptyState';
import { QueryState } from '../../components/QueryState';
import { formatYen, getLocalizedText } from '../../utils/format';
import { listPrefectureOptions } from '../../utils/prefectures';
import { selectModelRecords } from '../catalogue/records';
import type { DraftProps } from './DraftForm';
import { formatDifference } from './format';

export function SampleQuote({ draft, records }: DraftProps): ReactNode {
  const { t } = useTranslation();
  const gradeOptions = records.models.flatMap(model =>
    selectModelRecords(records, model)
      .grades.filter(
        ({ id, details }) =>
          details.isActive &&
          model.details.isActive &&
          id in draft.prices.grades,
      )
      .map(({ id, details }) => ({
        value: id,
        label: `${getLocalizedText(model.details.name)} ${getLocalizedText(details.name)}`,
      })),
  );
  const [gradeId, setGradeId] = useState(gradeOptions[0]?.value);
  const [prefecture, setPrefecture] = useState<Schemas['Prefecture']>('東京都');
  return (
    <Card title={t('pricing.sample.title')}>
      {gradeId ? (
        <Flex vertical gap={16}>
          <div className="field-row">
            <Select
              aria-label={t('catalogue.grades.title')}
              value={gradeId}
              onChange={setGradeId}
              options={gradeOptions}
            />
            <Select
              showSearch={{ optionFilterProp: 'label' }}
              aria-label={t('pricing.bands.prefectures')}
              value={prefecture}
              onChange={setPrefecture}
              options={listPrefectureOptions()}
            />
          </div>
          <SampleQuoteLines gradeId={gradeId} prefecture={prefecture} />
        </Flex>
      ) : (
        <EmptyState title={t('pricing.sample.empty')} />
      )}
    </Card>
  );
}

function SampleQuoteLines(parameters: {
  gradeId: string;
  prefecture: Schemas['Prefecture'];
}): ReactNode {
  const { t } = useTranslation();
  const query = api.useQuery(
    'get',
    '/operator/price-table-draft/sample-quote',
    { params: { query: parameters } },
  );
  return (
    <QueryState query={query}>
      {({ lines, totalJpy, currentTotalJpy }) => (
        <Flex vertical gap={8}>
          {lines.map(({ key, label, amountJpy }) => (
            <AmountRow
              key={key}
              label={getLocalizedText(label)}
              amount={formatYen(amountJpy)}
            />
          ))}
          <Divider size="small" />
          <AmountRow
            isStrong
            label={t('pricing.sample.total')}
            amount={formatYen(totalJpy)}
          />
          {currentTotalJpy !== null && (
            <AmountRow
              label={t('pricing.sample.difference')}
              amount={formatDifference(totalJpy - currentTotalJpy)}
            />
          )}
        </Flex>
      )}
    </QueryState>
  );
}

function AmountRow({
  label,
  amount,
  isStrong,
}: {
  label: string;
  amount: string;
  isStrong?: boolean;
}): ReactNode {
  return (
    <Flex justify="space-between" gap={16}>
      <Typography.Text
        strong={isStrong}
        type={isStrong ? undefined : 'secondary'}
      >
        {label}
      </Typography.Text>
      <Typography.Text strong={isStrong} className="nowrap">
        {amount}
      </Typography.Text>
    </Flex>
  );
}
