import type { ReactNode } from 'react';

import { useCart } from '../../context/CartContext';
import { useI18n } from '../../i18n';
import { useAppNavigation } from '../../navigation/rootNavigation';
import type { CartEntry } from '../../utils/cart';
import {
  Card,
  Column,
  IconButton,
  Notice,
  PressableScale,
  Price,
  Row,
  Text,
  useToast,
} from '../ui';
import { ProductThumbnail } from './ProductThumbnail';
import { QuantityStepper } from './QuantityStepper';
import { StockBadge } from './StockBadge';
import { UnitPrice } from './UnitPrice';

export function CartLineCard({
  storedLine,
  line,
  maxQuantity,
}: CartEntry): ReactNode {
  const { productId, priceJpy, quantity } = line;
  const { t, localizeText } = useI18n();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const cart = useCart();
  const productName = localizeText(line.name);

  function removeLine(): void {
    const index = cart.lines.indexOf(storedLine);
    cart.removeProducts([productId]);
    showToast({
      message: t('shop.cart.removed', { productName }),
      action: {
        label: t('common.undo'),
        onPress: () => cart.saveLine(storedLine, index),
      },
    });
  }

  const removeButton = (
    <IconButton
      icon="trash-outline"
      label={t('shop.cart.remove', { productName })}
      onPress={removeLine}
    />
  );

  return (
    <Card>
      <PressableScale
        pressedScale={0.98}
        onPress={() => navigation.navigate('ProductDetail', { productId })}
      >
        <Row gap="sm">
          <ProductThumbnail imageKey={line.imageKey} />
          <Column fill gap="xxs">
            <Text variant="label">{productName}</Text>
            {quantity === 0 ? (
              <StockBadge stock={0} />
            ) : (
              <Row gap="xs" align="baseline" wrap>
                <Price amountJpy={priceJpy * quantity} variant="heading" />
                {quantity > 1 && <UnitPrice {...line} />}
              </Row>
            )}
          </Column>
        </Row>
      </PressableScale>
      {quantity === 0 ? (
        <Row gap="xs" justify="space-between" wrap>
          {removeButton}
          <Text variant="bodySmall" color="warning">
            {t('shop.cart.unavailable')}
          </Text>
        </Row>
      ) : (
        <>
          <QuantityStepper
            productName={productName}
            quantity={quantity}
            maxQuantity={maxQuantity}
            onChange={newQuantity =>
              cart.saveLine({ ...line, quantity: newQuantity })
            }
          >
            {removeButton}
          </QuantityStepper>
          {quantity < storedLine.quantity && (
            <Notice
              tone="warning"
              message={t('shop.cart.quantityReduced', { quantity })}
            />
          )}
          {priceJpy !== storedLine.priceJpy && (
            <Notice
              tone="warning"
              message={t('shop.cart.priceChanged', {
                previousPriceJpy: storedLine.priceJpy,
                priceJpy,
              })}
            />
          )}
        </>
      )}
    </Card>
  );
}
