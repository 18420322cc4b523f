import { keepPreviousData } from '@tanstack/react-query';
import { Flex } from 'antd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { api, CURSOR_PAGING, type Schemas } from '../../api/client';
import { PagedTable } from '../../components/DataTable';
import { FilterSelect } from '../../components/FilterSelect';
import { Page } from '../../components/Page';
import { SearchInput } from '../../components/SearchInput';
import { TextPair } from '../../components/TextPair';
import { Thumbnail } from '../../components/Thumbnail';
import { formatDate, formatYen, localize } from '../../utils/format';
import { useSearchParameter } from '../../utils/useSearchParameter';
import { SHOP_ORDER_STATUSES, ShopOrderStatusTag } from './ShopOrderStatusTag';

type ShopOrder = Schemas['Page_ShopOrder']['items'][number];

function getOrderPath(order: ShopOrder): string {
  return `/shop-orders/${order.id}`;
}

export function ShopOrdersPage(): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useSearchParameter('search');
  const [status, setStatus] = useSearchParameter<ShopOrder['status']>('status');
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
      <Flex gap={12}>
        <SearchInput
          placeholder={t('shop.orders.search')}
          value={search}
          onSearch={setSearch}
        />
        <FilterSelect
          label={t('common.status')}
          placeholder={t('orders.allStatuses')}
          values={SHOP_ORDER_STATUSES}
          getLabel={value => t(`shop.status.${value}`)}
          value={status}
          onChange={setStatus}
        />
      </Flex>
      <PagedTable<ShopOrder>
        query={query}
        empty={t(search || status ? 'orders.noMatches' : 'shop.orders.empty')}
        getRowPath={getOrderPath}
        columns={[
          {
            title: t('orders.order'),
            className: 'nowrap',
            render: (_, order) => (
              <TextPair
                primary={
                  <Link to={getOrderPath(order)}>{order.orderNumber}</Link>
                }
                secondary={formatDate(order.createdAt)}
              />
            ),
          },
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
                    >{`${localize(name)} × ${quantity}`}</div>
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
