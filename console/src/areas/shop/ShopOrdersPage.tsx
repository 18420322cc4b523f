import { keepPreviousData } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { api, CURSOR_PAGING, type Schemas } from '../../api/client';
import { Page } from '../../components/Page';
import { TextPair } from '../../components/TextPair';
import { Thumbnail } from '../../components/Thumbnail';
import { formatYen, getLocalizedText } from '../../utils/format';
import { useSearchParameter } from '../../utils/useSearchParameter';
import { OrderList } from '../orders/OrderList';
import { SHOP_ORDER_STATUSES, ShopOrderStatusTag } from './ShopOrderStatusTag';

type ShopOrder = Schemas['Page_ShopOrder']['items'][number];

export function ShopOrdersPage(): ReactNode {
  const { t } = useTranslation();
  const [search] = useSearchParameter('search');
  const [status] = useSearchParameter<ShopOrder['status']>('status');
  const query = api.useInfiniteQuery(
    'get',
    '/operator/shop-orders',
    { params: { query: { search, status } } },
    { ...CURSOR_PAGING, placeholderData: keepPreviousData },
  );
  return (
    <Page
      title={t('shop.orders.title')}
      description={t('shop.orders.description')}
    >
      <OrderList<ShopOrder>
        query={query}
        basePath="/shop-orders"
        searchPlaceholder={t('shop.orders.search')}
        statuses={SHOP_ORDER_STATUSES}
        getStatusLabel={value => t(`shop.status.${value}`)}
        empty={t('shop.orders.empty')}
        columns={[
          {
            title: t('orders.customer'),
            render: (_, { buyer, destination: { address } }) => (
              <TextPair
                primary={buyer.nameKanji}
                secondary={address.prefecture + address.city}
              />
            ),
          },
          {
            title: t('shop.orders.items'),
            render: (_, { items }) => (
              <Thumbnail imageKey={items[0]?.imageKey ?? null} width={64}>
                <div>
                  {items.map(({ productId, name, quantity }) => (
                    <div
                      key={productId}
                    >{`${getLocalizedText(name)} × ${quantity}`}</div>
                  ))}
                </div>
              </Thumbnail>
            ),
          },
          {
            title: t('common.status'),
            render: (_, order) => <ShopOrderStatusTag status={order.status} />,
          },
          {
            title: t('orders.total'),
            align: 'end',
            className: 'nowrap',
            render: (_, order) => formatYen(order.totalJpy),
          },
        ]}
      />
    </Page>
  );
}
