import { Flex, Form, type FormRule } from 'antd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/client';
import { DataTable } from '../../components/DataTable';
import { YenInput } from '../../components/YenInput';
import { getLocalizedText } from '../../utils/format';
import { createYenRules } from '../../utils/rules';
import { ColourLabel } from '../catalogue/ColourLabel';
import { OfferStatus } from '../catalogue/OfferStatus';
import { getModelName } from '../catalogue/records';
import styles from './pricing.module.css';

type AmountName = keyof (Schemas['GradePrice'] &
  Schemas['ColourPrice'] &
  Schemas['AccessoryPrice']);
type ListName = 'grades' | 'colours' | 'accessories';
type Item = Schemas['CatalogueRecords'][ListName][number];

interface ItemPriceTableProps {
  listName: ListName;
  amountNames: AmountName[];
  records: Schemas['CatalogueRecords'];
}

export function hasAnyAmount(price?: object): boolean {
  return Object.values(price ?? {}).some(amount => typeof amount === 'number');
}

export function ItemPriceTable({
  listName,
  amountNames,
  records,
}: ItemPriceTableProps): ReactNode {
  const { t } = useTranslation();
  const getModelIndex = ({ details }: Item): number =>
    records.models.findIndex(({ id }) => id === details.modelId);
  const items = [...records[listName]].sort(
    (first, second) => getModelIndex(first) - getModelIndex(second),
  );
  const formatModel = ({ details }: Item): string =>
    getModelName(records, details.modelId) ??
    t('catalogue.accessories.allModels');

  function renderAmountField(item: Item, amountName: AmountName): ReactNode {
    const pricePath = ['prices', listName, item.id];
    const [, rangeRule = {}] = createYenRules();
    // A draft may leave an item unpriced, but not partly priced.
    const requiredRule: FormRule = form => ({
      required: hasAnyAmount(
        form.getFieldValue(pricePath) as object | undefined,
      ),
    });
    return (
      <Form.Item
        name={[...pricePath, amountName]}
        className={styles.cell}
        rules={[requiredRule, rangeRule]}
      >
        <YenInput
          aria-label={`${formatModel(item)} ${getLocalizedText(item.details.name)}: ${t(`pricing.amounts.${amountName}`)}`}
        />
      </Form.Item>
    );
  }

  return (
    <DataTable<Item>
      className={styles.priceTable}
      title={t(`catalogue.${listName}.title`)}
      dataSource={items}
      empty={t('pricing.draft.noItems')}
      columns={[
        {
          title: t('pricing.draft.model'),
          width: 160,
          render: (_, item) => formatModel(item),
        },
        {
          title: t('common.name'),
          render: (_, item) => (
            <Flex align="center" gap={8}>
              {'hex' in item.details ? (
                <ColourLabel colour={item as Schemas['ColourRecord']} />
              ) : (
                getLocalizedText(item.details.name)
              )}
              {!item.details.isActive && <OfferStatus record={item} />}
            </Flex>
          ),
        },
        ...amountNames.map(amountName => ({
          title: t(`pricing.amounts.${amountName}`),
          width: 200,
          render: (_: unknown, item: Item) =>
            renderAmountField(item, amountName),
        })),
      ]}
    />
  );
}
