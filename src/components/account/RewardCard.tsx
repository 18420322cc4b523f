import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useI18n } from '../../i18n';
import type { Schemas } from '../../services/api';
import { Badge, Card, Column, Price, Row, Text } from '../ui';

const STATUS_TONES = {
  pending: 'warning',
  earned: 'primary',
  paid: 'success',
  void: 'neutral',
} as const;

export function RewardCard({
  reward,
}: {
  reward: Schemas['ReferralReward'];
}): ReactNode {
  const { t, formatDate } = useI18n();
  const status = reward.paidDate ? 'paid' : reward.status;
  return (
    <Card>
      <Row gap="xs" justify="space-between" wrap>
        <Badge
          label={t(`account.referrals.status.${status}`)}
          tone={STATUS_TONES[status]}
        />
        <Text variant="caption" color="textSecondary">
          {formatDate(reward.createdAt)}
        </Text>
      </Row>
      <Column>
        <Row gap="sm" align="flex-start">
          <Column fill>
            <Text variant="bodyStrong">
              {t(`account.referrals.${reward.role}`)}
            </Text>
          </Column>
          <Price
            amountJpy={reward.rewardJpy}
            variant="heading"
            color={status === 'void' ? 'textSecondary' : 'text'}
            style={status === 'void' && styles.void}
          />
        </Row>
        <Text variant="caption" color="textSecondary">
          {t(`account.referrals.description.${status}`, {
            paidDate: reward.paidDate,
          })}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  void: { textDecorationLine: 'line-through' },
});
