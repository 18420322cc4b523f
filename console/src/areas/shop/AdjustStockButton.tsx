import { Form } from 'antd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { client, type Schemas } from '../../api/client';
import { ReasonButton } from '../../components/ConfirmButton';
import { NumberInput } from '../../components/NumberInput';
import { getLocalizedText } from '../../utils/format';
import { createRangeRule, REQUIRED_RULES } from '../../utils/rules';

const MAX_STOCK = 1_000_000;

export function AdjustStockButton({
  product,
}: {
  product: Schemas['Product'];
}): ReactNode {
  const { t } = useTranslation();
  const params = { path: { id: product.id } };
  return (
    <ReasonButton<Schemas['StockAdjustmentRequest']>
      label={t('shop.stock.adjust')}
      title={getLocalizedText(product.name)}
      description={t('shop.stock.description', { stock: product.stock })}
      buttonProps={{ size: 'small' }}
      initialValues={{ version: product.version }}
      onSubmit={body =>
        client.POST('/operator/products/{id}/stock-adjustments', {
          params,
          body,
        })
      }
    >
      <Form.Item
        name="change"
        label={t('shop.stock.change')}
        extra={t('shop.stock.changeHint')}
        rules={[...REQUIRED_RULES, createRangeRule(-MAX_STOCK, MAX_STOCK)]}
      >
        <NumberInput autoFocus inputMode="text" />
      </Form.Item>
    </ReasonButton>
  );
}
