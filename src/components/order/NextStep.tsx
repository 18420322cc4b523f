import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Order } from '../../hooks/useOrders';
import { getTokyoDate, useI18n } from '../../i18n';
import type { Schemas } from '../../services/api';
import { Card, Column, Divider, Icon, IconTile, Row, Text } from '../ui';
import type { IconName } from '../ui';

type NextStep = Schemas['NextStep'];

const ICONS: Record<NextStep['action'], IconName> = {
  sign_contract: 'create-outline',
  pay_deposit: 'wallet-outline',
  pay_balance: 'wallet-outline',
  complete_transfer: 'business-outline',
  verify_payment: 'time-outline',
  send_documents: 'mail-outline',
  resend_documents: 'mail-outline',
  check_documents: 'mail-open-outline',
  register_vehicle: 'construct-outline',
  set_up_delivery: 'location-outline',
  schedule_delivery: 'calendar-outline',
  deliver_vehicle: 'car-sport-outline',
  inspect_vehicle: 'search-outline',
  resolve_defects: 'construct-outline',
  add_payout_account: 'business-outline',
  decide_refund: 'time-outline',
  pay_refund: 'return-down-back-outline',
};

function getDueDateKind({
  action,
  actor,
  dueDate,
}: NextStep): 'past' | 'exact' | 'deadline' | 'estimate' {
  if (dueDate < getTokyoDate(new Date())) {
    return 'past';
  }
  if (action === 'deliver_vehicle') {
    return 'exact';
  }
  return actor === 'customer' ? 'deadline' : 'estimate';
}

/** What happens next, who acts and by when. */
export function NextStepSummary({
  nextStep,
}: {
  nextStep: NextStep;
}): ReactNode {
  const { t } = useI18n();
  const { action, actor, dueDate } = nextStep;
  const dueDateKind = getDueDateKind(nextStep);
  const isCustomerStep = actor === 'customer';
  const dateColor = dueDateKind === 'past' ? 'error' : 'textSecondary';
  return (
    <Row accessible gap="sm">
      <IconTile
        name={ICONS[action]}
        size={48}
        tone={isCustomerStep ? 'primary' : 'neutral'}
      />
      <Column fill>
        <Text
          variant="caption"
          color={isCustomerStep ? 'primaryText' : 'textSecondary'}
          style={styles.actor}
        >
          {t(`order.actors.${actor}`)}
        </Text>
        <Text variant="bodyStrong">{t(`order.nextSteps.${action}.title`)}</Text>
        <Text variant="bodySmall" color={dateColor}>
          {t(`order.dueDates.${dueDateKind}`, { dueDate })}
        </Text>
      </Column>
    </Row>
  );
}

export function NextStepCard({
  order: { nextStep, expiresAt },
}: {
  order: Order;
}): ReactNode {
  const { t } = useI18n();
  return (
    nextStep && (
      <Card>
        <NextStepSummary nextStep={nextStep} />
        <Divider />
        <Text variant="bodySmall" color="textSecondary">
          {t(`order.nextSteps.${nextStep.action}.message`)}
        </Text>
        {expiresAt && (
          <Row gap="xs" align="flex-start">
            <Icon name="hourglass-outline" size={18} color="warning" />
            <Text variant="caption" color="warning" style={styles.expiry}>
              {t('order.expiry', { expiresAt })}
            </Text>
          </Row>
        )}
      </Card>
    )
  );
}

const styles = StyleSheet.create({
  actor: { fontWeight: '600' },
  expiry: { flex: 1 },
});
