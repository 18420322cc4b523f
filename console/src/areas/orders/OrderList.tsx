import { Flex, type TableColumnsType } from 'antd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useSearchParams } from 'react-router';

import { PagedTable, type PagedQuery } from '../../components/DataTable';
import { FilterSelect } from '../../components/FilterSelect';
import { SearchInput } from '../../components/SearchInput';
import { TextPair } from '../../components/TextPair';
import { formatDate } from '../../utils/format';
import { useSearchParameter } from '../../utils/useSearchParameter';

interface OrderSummary {
  id: string;
  orderNumber: string;
  createdAt: string;
  status: string;
}

interface OrderListProps<Order extends OrderSummary> {
  query: PagedQuery<Order>;
  /** An order's page is at `basePath/id`. */
  basePath: string;
  searchPlaceholder: string;
  statuses: readonly Order['status'][];
  getStatusLabel(status: Order['status']): string;
  extraFilter?: ReactNode;
  /** Shown while no filter is set. */
  empty: string;
  /** The columns after the order number. */
  columns: TableColumnsType<Order>;
}

/** Car orders or shop orders, under filters that set the URL's `search` and `status` parameters. */
export function OrderList<Order extends OrderSummary>({
  query,
  basePath,
  searchPlaceholder,
  statuses,
  getStatusLabel,
  extraFilter,
  empty,
  columns,
}: OrderListProps<Order>): ReactNode {
  const { t } = useTranslation();
  const [parameters] = useSearchParams();
  const [search, setSearch] = useSearchParameter('search');
  const [status, setStatus] = useSearchParameter<Order['status']>('status');
  const getOrderPath = (order: Order): string => `${basePath}/${order.id}`;
  return (
    <>
      <Flex gap={12}>
        <SearchInput
          placeholder={searchPlaceholder}
          value={search}
          onSearch={setSearch}
        />
        <FilterSelect
          label={t('common.status')}
          placeholder={t('orders.allStatuses')}
          values={statuses}
          getLabel={getStatusLabel}
          value={status}
          onChange={setStatus}
        />
        {extraFilter}
      </Flex>
      <PagedTable<Order>
        query={query}
        empty={parameters.size > 0 ? t('orders.noMatches') : empty}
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
          ...columns,
        ]}
      />
    </>
  );
}
