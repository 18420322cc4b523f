import { keepPreviousData } from '@tanstack/react-query';
import { Flex } from 'antd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { api, client, CURSOR_PAGING, type Schemas } from '../../api/client';
import { PagedTable } from '../../components/DataTable';
import { DownloadButton } from '../../components/DownloadButton';
import { FilterSelect } from '../../components/FilterSelect';
import { Page } from '../../components/Page';
import { SearchInput } from '../../components/SearchInput';
import { TextPair } from '../../components/TextPair';
import { formatDate, formatYen, getTodayInJapan } from '../../utils/format';
import { useSearchParameter } from '../../utils/useSearchParameter';
import { CarSummary } from './CarSummary';
import { ORDER_STATUSES, OrderStatusTag } from './OrderStatusTag';

type Order = Schemas['Page_OperatorOrderSummary']['items'][number];

const TASKS = ['documents_to_check', 'defects_to_resolve'] as const;

export function OrdersPage(): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useSearchParameter('search');
  const [status, setStatus] = useSearchParameter<Order['status']>('status');
  const [task, setTask] = useSearchParameter<(typeof TASKS)[number]>('task');
  const params = { query: { search, status, task } };
  const query = api.useInfiniteQuery(
    'get',
    '/operator/orders',
    { params },
    { ...CURSOR_PAGING, placeholderData: keepPreviousData },
  );
  return (
    <Page
      title={t('orders.title')}
      description={t('orders.description')}
      actions={
        <DownloadButton
          fileName={`orders-${getTodayInJapan()}.csv`}
          fetchFile={() =>
            client.GET('/operator/orders/export', { params, parseAs: 'blob' })
          }
        >
          {t('common.exportCsv')}
        </DownloadButton>
      }
    >
      <Flex gap={12}>
        <SearchInput
          placeholder={t('orders.search')}
          value={search}
          onSearch={setSearch}
        />
        <FilterSelect
          label={t('common.status')}
          placeholder={t('orders.allStatuses')}
          values={ORDER_STATUSES}
          getLabel={value => t(`orders.status.${value}`)}
          value={status}
          onChange={setStatus}
        />
        <FilterSelect
          label={t('orders.task')}
          placeholder={t('orders.allTasks')}
          values={TASKS}
          getLabel={value => t(`workQueue.kinds.${value}`)}
          value={task}
          onChange={setTask}
        />
      </Flex>
      <PagedTable<Order>
        query={query}
        empty={t(
          search || status || task ? 'orders.noMatches' : 'orders.empty',
        )}
        getRowPath={order => `/orders/${order.id}`}
        columns={[
          {
            title: t('orders.order'),
            className: 'nowrap',
            render: (_, order) => (
              <TextPair
                primary={
                  <Link to={`/orders/${order.id}`}>{order.orderNumber}</Link>
                }
                secondary={formatDate(order.createdAt)}
              />
            ),
          },
          {
            title: t('orders.customer'),
            render: (_, { buyer }) => (
              <TextPair primary={buyer.nameKanji} secondary={buyer.nameKana} />
            ),
          },
          {
            title: t('orders.car'),
            render: (_, { car }) => <CarSummary car={car} imageWidth={72} />,
          },
          {
            title: t('common.status'),
            render: (_, order) => <OrderStatusTag status={order.status} />,
          },
          {
            title: t('orders.delivery.date'),
            className: 'nowrap',
            render: (_, { deliveryDate }) =>
              deliveryDate ? formatDate(deliveryDate) : '—',
          },
          {
            title: t('orders.total'),
            align: 'end',
            className: 'nowrap',
            render: (_, { totalJpy, paidJpy }) => (
              <TextPair
                primary={formatYen(totalJpy)}
                secondary={`${t('orders.paid')} ${formatYen(paidJpy)}`}
              />
            ),
          },
        ]}
      />
    </Page>
  );
}
