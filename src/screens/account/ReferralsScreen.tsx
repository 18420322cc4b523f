import type { ReactNode } from 'react';

import { ReferralCard } from '../../components/account/ReferralCard';
import { RewardCard } from '../../components/account/RewardCard';
import { TextCardsSkeleton } from '../../components/account/TextCardsSkeleton';
import {
  Column,
  EmptyState,
  ListScreen,
  Notice,
  Screen,
  SignedOutState,
} from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import { useReferralRewardsQuery } from '../../hooks/useReferralRewards';
import { useUserQuery } from '../../hooks/useUser';
import { useI18n } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';

export function ReferralsScreen({
  navigation,
}: ScreenProps<'Referrals'>): ReactNode {
  const { t } = useI18n();
  const { isSignedIn } = useSession();
  const user = useUserQuery().data;
  const rewardsQuery = useReferralRewardsQuery();
  const isRewardOwed = rewardsQuery.data?.some(
    reward => reward.status === 'earned' && !reward.paidDate,
  );

  if (!isSignedIn) {
    return (
      <Screen title={t('account.referrals.title')}>
        <SignedOutState
          icon="gift-outline"
          title={t('account.referrals.signedOut')}
        />
      </Screen>
    );
  }
  return (
    <ListScreen
      title={t('account.referrals.title')}
      query={rewardsQuery}
      skeleton={<TextCardsSkeleton />}
      renderItem={({ item }) => <RewardCard reward={item} />}
      listHeader={
        user && (
          <Column gap="md">
            {isRewardOwed && !user.payoutAccount && (
              <Notice
                tone="warning"
                message={t('account.referrals.payoutNeeded')}
                action={{
                  label: t('account.referrals.addPayoutAccount'),
                  onPress: () => navigation.navigate('PayoutAccount'),
                }}
              />
            )}
            <ReferralCard code={user.referralCode} />
          </Column>
        )
      }
      empty={
        <EmptyState
          icon="people-outline"
          title={t('account.referrals.empty')}
          message={t('account.referrals.emptyMessage')}
        />
      }
    />
  );
}
