import type { ReactNode } from 'react';

import { useI18n } from '../../i18n';
import { useAppNavigation } from '../../navigation/rootNavigation';
import type { Schemas } from '../../services/api';
import { Badge, Card, Column, Notice, Price, Row, Section, Text } from '../ui';

type Refund = Schemas['Refund'];

const STATUS_TONES = {
  to_decide: 'warning',
  approved: 'primary',
  declined: 'neutral',
  paid: 'success',
} as const;

interface RefundSectionProps {
  refunds: readonly Refund[];
  needsPayoutAccount: boolean;
}

/** Renders nothing without refunds. */
export function RefundSection({
  refunds,
  needsPayoutAccount,
}: RefundSectionProps): ReactNode {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  return (
    refunds.length > 0 && (
      <Section title={t('payment.refunds.title')}>
        {refunds.map(refund => (
          <RefundCard key={refund.id} refund={refund} />
        ))}
        {needsPayoutAccount && (
          <Notice
            tone="warning"
            message={t('payment.refunds.accountNeeded')}
            action={{
              label: t('payment.refunds.addAccount'),
              onPress: () => navigation.navigate('PayoutAccount'),
            }}
          />
        )}
      </Section>
    )
  );
}

function RefundCard({ refund }: { refund: Refund }): ReactNode {
  const { t } = useI18n();
  const { status, amountJpy, paidDate, reason } = refund;
  const refundJpy =
    status === 'declined' ? 0 : (refund.approvedJpy ?? amountJpy);
  return (
    <Card>
      <Row gap="xs" justify="space-between" align="flex-start" wrap>
        <Column>
          <Price amountJpy={refundJpy} variant="heading" />
          {refundJpy !== amountJpy && (
            <Text variant="caption" color="textSecondary">
              {t('payment.refunds.partOf', { amountJpy })}
            </Text>
          )}
        </Column>
        <Badge
          label={t(`payment.refunds.statuses.${status}`)}
          tone={STATUS_TONES[status]}
        />
      </Row>
      <Text variant="bodySmall" color="textSecondary">
        {t(`payment.refunds.messages.${status}`, { paidDate })}
      </Text>
      {reason ? <Text variant="bodySmall">{reason}</Text> : null}
    </Card>
  );
}
