import type { ReactNode } from 'react';

import { useI18n } from '../../i18n';
import { calculateSubtotal, countUnits } from '../../utils/cart';
import type { CartLine } from '../../utils/cart';
import {
  AmountRow,
  Card,
  Column,
  Divider,
  Price,
  Row,
  Section,
  Text,
} from '../ui';
import { ProductThumbnail } from './ProductThumbnail';
import { UnitPrice } from './UnitPrice';

interface OrderAmountsProps {
  items: readonly CartLine[];
  shippingJpy: number;
}

/** The subtotal, shipping fee and total, as rows of a `Card`. */
export function OrderAmounts({
  items,
  shippingJpy,
}: OrderAmountsProps): ReactNode {
  const { t } = useI18n();
  const subtotalJpy = calculateSubtotal(items);
  return (
    <>
      <AmountRow
        label={t('shop.subtotal', { count: countUnits(items) })}
        amountJpy={subtotalJpy}
      />
      <AmountRow
        label={t('shop.shipping')}
        amountJpy={shippingJpy}
        amountText={shippingJpy === 0 ? t('shop.free') : undefined}
      />
      <AmountRow
        variant="total"
        label={t('shop.total')}
        amountJpy={subtotalJpy + shippingJpy}
      />
    </>
  );
}

export function OrderItemsSection({
  items,
  shippingJpy,
}: OrderAmountsProps): ReactNode {
  const { t, localizeText } = useI18n();
  return (
    <Section title={t('shop.items')}>
      <Card>
        {items.map(({ productId, name, imageKey, priceJpy, quantity }) => (
          <Row key={productId} accessible gap="sm">
            <ProductThumbnail imageKey={imageKey} />
            <Column fill>
              <Text variant="label">{localizeText(name)}</Text>
              <Row gap="xxs" justify="space-between" wrap>
                <UnitPrice priceJpy={priceJpy} quantity={quantity} />
                <Price amountJpy={priceJpy * quantity} variant="label" />
              </Row>
            </Column>
          </Row>
        ))}
        <Divider />
        <OrderAmounts items={items} shippingJpy={shippingJpy} />
      </Card>
    </Section>
  );
}
