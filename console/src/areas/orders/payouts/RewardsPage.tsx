import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { api, client, CURSOR_PAGING, type Schemas } from '../../../api/client';
import { PagedTable } from '../../../components/DataTable';
import { FilterTabs, useFilterTab } from '../../../components/FilterTabs';
import { Page } from '../../../components/Page';
import { TextPair } from '../../../components/TextPair';
import { formatDate, formatYen } from '../../../utils/format';
import { PayoutAccount } from './PayoutAccount';
import { PayoutButton } from './PayoutButton';

type Reward = Schemas['Page_OperatorReward']['items'][number];

const FILTERS = ['unpaid', 'paid'] as const;

function renderPayout({
  id,
  paidDate,
  rewardJpy,
  payoutAccount,
}: Reward): ReactNode {
  return paidDate ? (
    formatDate(paidDate)
  ) : (
    <PayoutButton
      amountJpy={rewardJpy}
      account={payoutAccount}
      onSubmit={body =>
        client.POST('/operator/rewards/{id}/payout', {
          params: { path: { id } },
          body,
        })
      }
    />
  );
}

export function RewardsPage(): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useFilterTab(FILTERS);
  const query = api.useInfiniteQuery(
    'get',
    '/operator/rewards',
    { params: { query: { isPaid: filter === 'paid' } } },
    CURSOR_PAGING,
  );
  return (
    <Page
      title={t('orders.rewards.title')}
      description={t('orders.rewards.description')}
    >
      <FilterTabs
        values={FILTERS}
        value={filter}
        onChange={setFilter}
        getLabel={value => t(`orders.rewards.${value}`)}
      />
      <PagedTable<Reward>
        query={query}
        empty={t('orders.rewards.empty')}
        columns={[
          {
            title: t('orders.customer'),
            render: (_, { nameKanji, email }) => (
              <TextPair
                primary={nameKanji ?? t('orders.rewards.deletedAccount')}
                secondary={email}
              />
            ),
          },
          {
            title: t('orders.order'),
            render: (_, { orderId, orderNumber, role }) => (
              <TextPair
                primary={<Link to={`/orders/${orderId}`}>{orderNumber}</Link>}
                secondary={t(`orders.rewards.${role}`)}
              />
            ),
          },
          {
            title: t('orders.payout.account'),
            render: (_, reward) => (
              <PayoutAccount account={reward.payoutAccount} />
            ),
          },
          {
            title: t('common.amount'),
            align: 'end',
            render: (_, reward) => formatYen(reward.rewardJpy),
          },
          { align: 'end', render: (_, reward) => renderPayout(reward) },
        ]}
      />
    </Page>
  );
}
