import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';

import { api } from '../../../api/client';
import { DetailColumns } from '../../../components/DetailColumns';
import { Page } from '../../../components/Page';
import { QueryState } from '../../../components/QueryState';
import { formatDateTime } from '../../../utils/format';
import { DocumentsCard } from '../../documents/DocumentsCard';
import { OrderStatusTag } from '../OrderStatusTag';
import { LedgerCard } from '../payments/LedgerCard';
import { PaymentsCard } from '../payments/PaymentsCard';
import { RefundsCard } from '../payouts/RefundsCard';
import { DeliveryWindowCard } from '../progress/DeliveryWindowCard';
import { InspectionCards } from '../progress/InspectionCards';
import { RegistrationDocumentsCard } from '../progress/RegistrationDocumentsCard';
import { ContractCard } from './ContractCard';
import { CustomerCard } from './CustomerCard';
import { DeliveryCard } from './DeliveryCard';
import { HistoryCard } from './HistoryCard';
import { LinesCard } from './LinesCard';
import { OrderActions } from './OrderActions';
import { ProgressCard } from './ProgressCard';

export function OrderPage(): ReactNode {
  const { t } = useTranslation();
  const { id = '' } = useParams();
  const query = api.useQuery('get', '/operator/orders/{id}', {
    params: { path: { id } },
  });
  const { data } = query;
  return (
    <Page
      title={data?.orderNumber ?? t('orders.order')}
      parent={{ label: t('orders.title'), path: '/orders' }}
      badge={data && <OrderStatusTag status={data.status} />}
      description={
        data && t('orders.orderedAt', { time: formatDateTime(data.createdAt) })
      }
      actions={data && <OrderActions order={data} />}
    >
      <QueryState query={query}>
        {order => (
          <>
            <ProgressCard order={order} />
            <DetailColumns
              aside={
                <>
                  <CustomerCard order={order} />
                  <DeliveryWindowCard order={order} />
                  <DeliveryCard order={order} />
                  <ContractCard contract={order.contract} />
                  <HistoryCard events={order.events} />
                </>
              }
            >
              <RegistrationDocumentsCard order={order} />
              <InspectionCards order={order} />
              <RefundsCard
                refunds={order.refunds}
                payoutAccount={order.payoutAccount}
              />
              <PaymentsCard
                order={order}
                receiptsPath="/operator/orders/{id}/receipts"
              />
              <LedgerCard
                entries={order.ledgerEntries}
                reversibleEntryIds={order.reversibleEntryIds}
              />
              <DocumentsCard orderId={order.id} />
              <LinesCard order={order} />
            </DetailColumns>
          </>
        )}
      </QueryState>
    </Page>
  );
}
