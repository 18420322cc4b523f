import { useState } from 'react';
import type { ReactNode } from 'react';

import type { Order } from '../../hooks/useOrders';
import { useI18n } from '../../i18n';
import { useAppNavigation } from '../../navigation/rootNavigation';
import { QuoteLineList } from '../quote/QuoteLineList';
import { CopyableRow, ListRow, RowGroup, Section, Sheet } from '../ui';

export function OrderInformationSection({
  order,
}: {
  order: Order;
}): ReactNode {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const [isPriceSheetOpen, setIsPriceSheetOpen] = useState(false);
  return (
    <Section title={t('order.information.title')}>
      <RowGroup>
        <CopyableRow
          label={t('order.information.orderNumber')}
          value={order.orderNumber}
        />
        {order.chassisNumber && (
          <CopyableRow
            label={t('order.information.chassisNumber')}
            value={order.chassisNumber}
          />
        )}
        {order.referralStatus && (
          <ListRow
            icon="gift-outline"
            title={t('order.referral.reward')}
            description={t(`order.referral.statuses.${order.referralStatus}`)}
            onPress={() => navigation.navigate('Referrals')}
          />
        )}
        <ListRow
          icon="receipt-outline"
          title={t('order.priceDetails')}
          onPress={() => setIsPriceSheetOpen(true)}
        />
        <ListRow
          icon="chatbubble-ellipses-outline"
          title={t('order.information.support')}
          onPress={() => navigation.navigate('Support')}
        />
      </RowGroup>
      <Sheet
        isOpen={isPriceSheetOpen}
        title={t('order.priceDetails')}
        onClose={() => setIsPriceSheetOpen(false)}
      >
        <QuoteLineList lines={order.lines} totalJpy={order.totalJpy} />
      </Sheet>
    </Section>
  );
}
