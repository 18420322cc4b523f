import { Card, Flex, Form } from 'antd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { client, type Schemas } from '../../api/client';
import { NumberInput } from '../../components/NumberInput';
import { PageForm } from '../../components/PageForm';
import { REQUIRED_RULES } from '../../utils/rules';
import { BandFields } from './BandFields';
import { FeeFields } from './FeeFields';
import { hasAnyAmount, ItemPriceTable } from './ItemPriceTable';
import styles from './pricing.module.css';

const MAX_ANNUAL_RATE_BASIS_POINTS = 1500;

export interface DraftProps {
  draft: Schemas['PriceTableDraft'];
  records: Schemas['CatalogueRecords'];
}

/** An item whose inputs are all empty has no price. */
function removeEmptyEntries<Price extends object>(
  entries: Record<string, Price>,
): Record<string, Price> {
  return Object.fromEntries(
    Object.entries(entries).filter(([, price]) => hasAnyAmount(price)),
  );
}

function saveDraft({
  version,
  prices,
}: Schemas['DraftPrices']): Promise<unknown> {
  return client.PUT('/operator/price-table-draft', {
    body: {
      version,
      prices: {
        ...prices,
        grades: removeEmptyEntries(prices.grades),
        colours: removeEmptyEntries(prices.colours),
        accessories: removeEmptyEntries(prices.accessories),
      },
    },
  });
}

export function DraftForm({
  draft: { version, prices },
  records,
}: DraftProps): ReactNode {
  const { t } = useTranslation();
  return (
    <div className={styles.draft}>
      <PageForm
        initialValues={{ version, prices }}
        submitLabel={t('pricing.draft.save')}
        successMessage={t('pricing.draft.saved')}
        onSubmit={saveDraft}
      >
        <Flex vertical gap={24} className={styles.sections}>
          <ItemPriceTable
            listName="grades"
            amountNames={[
              'basePriceJpy',
              'environmentalTaxJpy',
              'weightTaxJpy',
            ]}
            records={records}
          />
          <ItemPriceTable
            listName="colours"
            amountNames={['surchargeJpy']}
            records={records}
          />
          <ItemPriceTable
            listName="accessories"
            amountNames={['priceJpy', 'installFeeJpy']}
            records={records}
          />
          <FeeFields />
          <BandFields />
          <Card title={t('pricing.rate.title')}>
            <Form.Item
              name={['prices', 'annualRateBasisPoints']}
              label={t('pricing.rate.label')}
              extra={t('pricing.rate.hint')}
              className={styles.rate}
              getValueProps={(basisPoints: number | null) => ({
                value: basisPoints && basisPoints / 100,
              })}
              normalize={(percent: number | null) =>
                percent && Math.round(percent * 100)
              }
              rules={[
                ...REQUIRED_RULES,
                {
                  type: 'integer',
                  min: 0,
                  max: MAX_ANNUAL_RATE_BASIS_POINTS,
                  message: t('common.validation.range.number', {
                    min: 0,
                    max: MAX_ANNUAL_RATE_BASIS_POINTS / 100,
                  }),
                },
              ]}
            >
              <NumberInput suffix="%" />
            </Form.Item>
          </Card>
        </Flex>
      </PageForm>
    </div>
  );
}
