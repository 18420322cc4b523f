import { useState } from 'react';
import type { ReactNode } from 'react';

import { CartButton } from '../../components/shop/CartButton';
import {
  GRID_COLUMN_COUNT,
  ProductCard,
  ProductGridSkeleton,
} from '../../components/shop/ProductCard';
import { UnpaidOrderNotice } from '../../components/shop/UnpaidOrderNotice';
import {
  ChipGroup,
  Column,
  EmptyState,
  FadeUp,
  IconButton,
  ListScreen,
} from '../../components/ui';
import { shopKeys, useProductsQuery } from '../../hooks/useProducts';
import type { Product } from '../../hooks/useProducts';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useI18n } from '../../i18n';
import { openTab, useAppNavigation } from '../../navigation/rootNavigation';

type CategoryFilter = Product['category'] | 'all';

const CATEGORIES = [
  'car_goods',
  'lifestyle',
  'apparel',
  'collectibles',
] as const;

export function ShopScreen(): ReactNode {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const productsQuery = useProductsQuery();
  useRefetchOnFocus(shopKeys.products);
  const [chosenFilter, setChosenFilter] = useState<CategoryFilter>('all');

  const products = productsQuery.data;
  const categories = CATEGORIES.filter(category =>
    products?.some(product => product.category === category),
  );
  // The chosen category's last product may have been withdrawn.
  const filter = categories.find(value => value === chosenFilter) ?? 'all';
  const data = products?.filter(
    ({ category }) => filter === 'all' || category === filter,
  );

  return (
    <ListScreen
      title={t('shop.title')}
      headerRight={
        <>
          <IconButton
            icon="receipt-outline"
            label={t('shop.orders.title')}
            variant="filled"
            onPress={() => navigation.navigate('ShopOrders')}
          />
          <CartButton variant="filled" />
        </>
      }
      query={{ ...productsQuery, data }}
      columnCount={GRID_COLUMN_COUNT}
      skeleton={<ProductGridSkeleton />}
      listHeader={
        products && (
          <Column gap="sm">
            <UnpaidOrderNotice />
            {categories.length > 1 && (
              <ChipGroup<CategoryFilter>
                isScrollable
                label={t('shop.category')}
                options={(['all', ...categories] as const).map(value => ({
                  value,
                  label: t(`shop.categories.${value}`),
                }))}
                value={filter}
                onChange={setChosenFilter}
              />
            )}
          </Column>
        )
      }
      empty={
        <EmptyState
          icon="bag-handle-outline"
          title={t('shop.empty')}
          action={{
            label: t('showroom.open'),
            onPress: () => openTab('Showroom'),
          }}
        />
      }
      renderItem={({ item, index }) => (
        <FadeUp index={index}>
          <ProductCard product={item} />
        </FadeUp>
      )}
    />
  );
}
