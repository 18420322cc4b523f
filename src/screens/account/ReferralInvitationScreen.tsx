import { useEffect } from 'react';
import type { ReactNode } from 'react';

import { Introduction } from '../../components/account/Introduction';
import {
  Button,
  Card,
  Column,
  CopyableRow,
  EmptyState,
  IconTile,
  Screen,
} from '../../components/ui';
import { useI18n } from '../../i18n';
import { openTab } from '../../navigation/rootNavigation';
import type { ScreenProps } from '../../navigation/types';
import {
  parseReferralCode,
  REFERRAL_REWARD_JPY,
  writeInvitedReferralCode,
} from '../../utils/referralCode';

/** Opened by a shared referral link. */
export function ReferralInvitationScreen({
  route,
}: ScreenProps<'ReferralInvitation'>): ReactNode {
  const { t } = useI18n();
  // A repeated query parameter arrives as an array.
  const code = parseReferralCode(String(route.params?.code));

  useEffect(() => {
    if (code) {
      void writeInvitedReferralCode(code);
    }
  }, [code]);

  return (
    <Screen
      title={t('account.referrals.invitationHeader')}
      footer={
        <Button
          label={t('account.referrals.browse')}
          onPress={() => openTab('Showroom')}
        />
      }
    >
      {code ? (
        <Column fill justify="center" gap="xl">
          <Introduction
            title={t('account.referrals.invitationTitle')}
            message={t('account.referrals.invitationMessage', {
              rewardJpy: REFERRAL_REWARD_JPY,
            })}
          >
            <IconTile name="gift-outline" size={80} />
          </Introduction>
          <Card isFlush>
            <CopyableRow label={t('account.referrals.code')} value={code} />
          </Card>
        </Column>
      ) : (
        <EmptyState
          icon="unlink-outline"
          tone="warning"
          title={t('account.referrals.invitationInvalid')}
          message={t('account.referrals.invitationInvalidMessage')}
        />
      )}
    </Screen>
  );
}
