import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';

import { api } from '../../api/client';
import { DetailColumns } from '../../components/DetailColumns';
import { Page } from '../../components/Page';
import { QueryState } from '../../components/QueryState';
import { DocumentsCard } from '../documents/DocumentsCard';
import { CustomerCard } from '../orders/detail/CustomerCard';
import { LedgerCard } from '../orders/payments/LedgerCard';
import { PaymentsCard } from '../orders/payments/PaymentsCard';
import { RefundsCard } from '../orders/payouts/RefundsCard';
import { ShopOrderActions } from './ShopOrderActions';
import { ItemsCard, ShippingCard, ShopProgressCard } from './ShopOrderCards';
import { ShopOrderStatusTag } from './ShopOrderStatusTag';

export function ShopOrderPage(): ReactNode {
  const { t } = useTranslation();
  const { id = '' } = useParams();
  const query = api.useQuery('get', '/operator/shop-orders/{id}', {
    params: { path: { id } },
  });
  const { data } = query;
  return (
    <Page
      title={data?.orderNumber ?? t('orders.order')}
      parent={{ label: t('shop.orders.title'), path: '/shop-orders' }}
      badge={data && <ShopOrderStatusTag status={data.status} />}
      actions={data && <ShopOrderActions order={data} />}
    >
      <QueryState query={query}>
        {order => (
          <>
            <ShopProgressCard order={order} />
            <DetailColumns
              aside={
                <>
                  <ShippingCard order={order} />
                  <CustomerCard order={order} />
                </>
              }
            >
              <RefundsCard
                refunds={order.refunds}
                payoutAccount={order.payoutAccount}
              />
              <ItemsCard order={order} />
              <PaymentsCard
                order={order}
                receiptsPath="/operator/shop-orders/{id}/receipts"
              />
              <LedgerCard
                entries={order.ledgerEntries}
                reversibleEntryIds={order.reversibleEntryIds}
              />
              <DocumentsCard orderId={order.id} />
            </DetailColumns>
          </>
        )}
      </QueryState>
    </Page>
  );
}
