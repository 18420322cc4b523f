import { keepPreviousData } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { api, client, CURSOR_PAGING, type Schemas } from '../../api/client';
import { DownloadButton } from '../../components/DownloadButton';
import { FilterSelect } from '../../components/FilterSelect';
import { Page } from '../../components/Page';
import { TextPair } from '../../components/TextPair';
import { formatDate, formatYen, getTodayInJapan } from '../../utils/format';
import { useSearchParameter } from '../../utils/useSearchParameter';
import { CarSummary } from './CarSummary';
import { OrderList } from './OrderList';
import { ORDER_STATUSES, OrderStatusTag } from './OrderStatusTag';

type Order = Schemas['Page_OperatorOrderSummary']['items'][number];

const TASKS = ['documents_to_check', 'defects_to_resolve'] as const;

export function OrdersPage(): ReactNode {
  const { t } = useTranslation();
  const [search] = useSearchParameter('search');
  const [status] = useSearchParameter<Order['status']>('status');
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
      <OrderList<Order>
        query={query}
        basePath="/orders"
        searchPlaceholder={t('orders.search')}
        statuses={ORDER_STATUSES}
        getStatusLabel={value => t(`orders.status.${value}`)}
        extraFilter={
          <FilterSelect
            label={t('orders.task')}
            placeholder={t('orders.allTasks')}
            values={TASKS}
            getLabel={value => t(`workQueue.kinds.${value}`)}
            value={task}
            onChange={setTask}
          />
        }
        empty={t('orders.empty')}
        columns={[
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
