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

export function CartLineCard({
  storedLine,
  line,
  maxQuantity,
}: CartEntry): ReactNode {
  const { productId, priceJpy, quantity } = line;
  const { t, localize } = useI18n();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const cart = useCart();
  const productName = localize(line.name);

  function removeLine(): void {
    cart.removeProducts([productId]);
    showToast({
      message: t('shop.cart.removed', { productName }),
      action: {
        label: t('common.undo'),
        onPress: () => cart.saveLine(storedLine),
      },
    });
  }

  return (
    <Card>
      <Row gap="sm" align="flex-start">
        <PressableScale
          aria-label={productName}
          onPress={() => navigation.navigate('ProductDetail', { productId })}
        >
          <ProductThumbnail imageKey={line.imageKey} size={72} />
        </PressableScale>
        <Column fill gap="xxs">
          <Text variant="label">{productName}</Text>
          <Price
            amountJpy={priceJpy}
            variant="bodySmall"
            color="textSecondary"
          />
        </Column>
        <IconButton
          icon="trash-outline"
          label={t('shop.cart.remove', { productName })}
          onPress={removeLine}
        />
      </Row>
      {quantity === 0 ? (
        <Notice
          tone="warning"
          title={t('shop.soldOut')}
          message={t('shop.cart.unavailable')}
        />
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
            <Price amountJpy={priceJpy * quantity} variant="heading" />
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
