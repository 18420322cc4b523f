import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CartButton } from '../../components/shop/CartButton';
import {
  getCapMessageKey,
  QuantityStepper,
} from '../../components/shop/QuantityStepper';
import { StockBadge } from '../../components/shop/StockBadge';
import {
  Card,
  Column,
  EmptyState,
  Gallery,
  HeroScreen,
  ListRow,
  PriceFooter,
  QueryState,
  Row,
  RowGroup,
  Screen,
  Skeleton,
  SkeletonGroup,
  Text,
  useToast,
} from '../../components/ui';
import { useCart } from '../../context/CartContext';
import { useProductsQuery, useShopTermsQuery } from '../../hooks/useProducts';
import type { Product, ShopTerms } from '../../hooks/useProducts';
import { useI18n } from '../../i18n';
import { openTab, useAppNavigation } from '../../navigation/rootNavigation';
import type { ScreenProps } from '../../navigation/types';
import { radii } from '../../theme';
import { createCartLine, getMaxQuantity } from '../../utils/cart';

const GALLERY_ASPECT_RATIO = 8 / 7;

export function ProductDetailScreen({
  route,
}: ScreenProps<'ProductDetail'>): ReactNode {
  const { t } = useI18n();
  const productsQuery = useProductsQuery();
  const terms = useShopTermsQuery().data;
  const product = productsQuery.data?.find(
    ({ id }) => id === route.params.productId,
  );

  if (product) {
    return <ProductDetail key={product.id} product={product} terms={terms} />;
  }
  if (productsQuery.isLoading) {
    return <ProductSkeleton />;
  }
  return (
    <Screen title={t('shop.title')}>
      <QueryState query={productsQuery}>
        {() => (
          <EmptyState
            icon="bag-handle-outline"
            title={t('shop.product.unavailable')}
            action={{ label: t('shop.browse'), onPress: () => openTab('Shop') }}
          />
        )}
      </QueryState>
    </Screen>
  );
}

function ProductSkeleton(): ReactNode {
  const { t } = useI18n();
  return (
    <HeroScreen
      title={t('shop.title')}
      hero={<View style={{ aspectRatio: GALLERY_ASPECT_RATIO }} />}
    >
      <SkeletonGroup>
        <Skeleton width="25%" />
        <Skeleton width="65%" height={28} />
        <Skeleton height={76} radius={radii.card} />
        <Skeleton />
        <Skeleton width="70%" />
      </SkeletonGroup>
    </HeroScreen>
  );
}

interface ProductDetailProps {
  product: Product;
  terms: ShopTerms | undefined;
}

function ProductDetail({ product, terms }: ProductDetailProps): ReactNode {
  const { t, localizeText } = useI18n();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const cart = useCart();
  const [chosenQuantity, setChosenQuantity] = useState(1);
  const name = localizeText(product.name);
  const maxQuantity = getMaxQuantity(product);
  const quantity = Math.min(chosenQuantity, maxQuantity);
  const isSoldOut = maxQuantity === 0;
  const cartQuantity =
    cart.lines.find(line => line.productId === product.id)?.quantity ?? 0;

  function addToCart(): void {
    const requestedQuantity = cartQuantity + quantity;
    const isCapped = requestedQuantity > maxQuantity;
    cart.saveLine(createCartLine(product, requestedQuantity));
    showToast({
      tone: isCapped ? 'warning' : 'success',
      message: isCapped
        ? t(getCapMessageKey(maxQuantity), { maxQuantity })
        : t('shop.product.added'),
      action: {
        label: t('shop.product.viewCart'),
        onPress: () => navigation.navigate('Cart', undefined, { pop: true }),
      },
    });
  }

  return (
    <HeroScreen
      title={name}
      headerRight={<CartButton variant="overlay" />}
      hero={
        <Gallery
          imageKeys={product.imageKeys}
          label={name}
          aspectRatio={GALLERY_ASPECT_RATIO}
        />
      }
      footer={
        <PriceFooter
          label={t('shop.product.price')}
          amountJpy={product.priceJpy}
          action={{
            label: t(isSoldOut ? 'shop.soldOut' : 'shop.product.addToCart'),
            disabled: isSoldOut,
            onPress: addToCart,
          }}
        />
      }
    >
      <Column gap="xxs">
        <Row gap="xs" justify="space-between" wrap>
          <Text variant="label" color="primaryText">
            {t(`shop.categories.${product.category}`)}
          </Text>
          <StockBadge stock={product.stock} />
        </Row>
        <Text role="heading" variant="title">
          {name}
        </Text>
      </Column>
      {!isSoldOut && (
        <Card>
          <QuantityStepper
            productName={name}
            quantity={quantity}
            maxQuantity={maxQuantity}
            onChange={setChosenQuantity}
          >
            <Column>
              <Text variant="bodyStrong">{t('shop.quantity.label')}</Text>
              {cartQuantity > 0 && (
                <Text variant="caption" color="textSecondary">
                  {t('shop.product.inCart', { quantity: cartQuantity })}
                </Text>
              )}
            </Column>
          </QuantityStepper>
        </Card>
      )}
      <Text color="textSecondary">{localizeText(product.description)}</Text>
      <ShippingFacts terms={terms} />
    </HeroScreen>
  );
}

function ShippingFacts({
  terms,
}: Pick<ProductDetailProps, 'terms'>): ReactNode {
  const { t, localizeText } = useI18n();
  const navigation = useAppNavigation();
  return (
    <RowGroup>
      {terms && (
        <ListRow
          icon="cube-outline"
          title={t(
            terms.shippingJpy === 0
              ? 'shop.product.freeShipping'
              : 'shop.product.shippingFee',
            { shippingJpy: terms.shippingJpy },
          )}
          description={localizeText(terms.deliveryTiming)}
        />
      )}
      <ListRow
        icon="refresh-outline"
        title={t('shop.product.returns')}
        onPress={() =>
          navigation.navigate('LegalDocument', { kind: 'seller_notice' })
        }
      />
    </RowGroup>
  );
}
