import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Introduction } from '../../components/account/Introduction';
import { PreferenceRows } from '../../components/account/PreferenceRows';
import {
  ProfileHeader,
  ProfileSkeleton,
} from '../../components/account/ProfileHeader';
import { ReferralCard } from '../../components/account/ReferralCard';
import { SessionRows } from '../../components/account/SessionRows';
import {
  Button,
  Card,
  Column,
  ListRow,
  LogoTile,
  QueryState,
  RowGroup,
  Screen,
  Text,
} from '../../components/ui';
import type { IconName } from '../../components/ui';
import { useDependencies } from '../../context/DependenciesContext';
import { useSession } from '../../context/SessionContext';
import type { LegalDocumentKind } from '../../hooks/useSeller';
import { useUserQuery } from '../../hooks/useUser';
import { useI18n } from '../../i18n';
import { useAppNavigation } from '../../navigation/rootNavigation';
import { requestSignIn } from '../../navigation/signInFlow';
import { spacing } from '../../theme';

const LEGAL_DOCUMENTS: { kind: LegalDocumentKind; icon: IconName }[] = [
  { kind: 'terms', icon: 'document-text-outline' },
  { kind: 'privacy_policy', icon: 'shield-checkmark-outline' },
  { kind: 'seller_notice', icon: 'business-outline' },
];

export function MyPageScreen(): ReactNode {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const { isSignedIn } = useSession();
  const { appVersion, buildNumber } = useDependencies().deviceInfo;
  const { refetch } = useUserQuery();

  return (
    // The key returns the page to its top when the user changes.
    <Screen
      key={String(isSignedIn)}
      title={t('common.tabs.MyPage')}
      onRefresh={isSignedIn ? refetch : undefined}
    >
      {isSignedIn ? <CustomerSections /> : <SignInInvitation />}
      <PreferenceRows />
      <RowGroup title={t('account.myPage.about')}>
        <ListRow
          icon="chatbubble-ellipses-outline"
          title={t('account.support.title')}
          onPress={() => navigation.navigate('Support')}
        />
        {LEGAL_DOCUMENTS.map(({ kind, icon }) => (
          <ListRow
            key={kind}
            icon={icon}
            title={t(`account.legal.${kind}`)}
            onPress={() => navigation.navigate('LegalDocument', { kind })}
          />
        ))}
      </RowGroup>
      {isSignedIn && <SessionRows />}
      <Text variant="caption" color="textSecondary" align="center">
        {t('account.myPage.version', { appVersion, buildNumber })}
      </Text>
    </Screen>
  );
}

function SignInInvitation(): ReactNode {
  const { t } = useI18n();
  return (
    <Card style={styles.invitation}>
      <Introduction
        title={t('account.myPage.invitationTitle')}
        message={t('account.myPage.invitationMessage')}
      >
        <LogoTile size={56} />
      </Introduction>
      <Button label={t('common.signIn')} onPress={() => requestSignIn()} />
    </Card>
  );
}

function CustomerSections(): ReactNode {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const userQuery = useUserQuery();
  const payoutAccount = userQuery.data?.payoutAccount;

  return (
    <>
      <QueryState query={userQuery} skeleton={<ProfileSkeleton />}>
        {user => (
          <Column gap="md">
            <ProfileHeader user={user} />
            <ReferralCard code={user.referralCode} />
          </Column>
        )}
      </QueryState>
      <RowGroup title={t('account.myPage.activity')}>
        <ListRow
          icon="gift-outline"
          title={t('account.referrals.title')}
          onPress={() => navigation.navigate('Referrals')}
        />
        <ListRow
          icon="bag-handle-outline"
          title={t('account.myPage.shopOrders')}
          onPress={() => navigation.navigate('ShopOrders')}
        />
        <ListRow
          icon="car-sport-outline"
          title={t('account.myPage.bookings')}
          onPress={() => navigation.navigate('Bookings')}
        />
      </RowGroup>
      <RowGroup title={t('account.myPage.account')}>
        <ListRow
          icon="location-outline"
          title={t('account.addresses.title')}
          onPress={() => navigation.navigate('Addresses')}
        />
        <ListRow
          icon="wallet-outline"
          title={t('account.payout.title')}
          description={payoutAccount?.bankName}
          value={
            payoutAccount === null ? t('account.myPage.notSet') : undefined
          }
          onPress={() => navigation.navigate('PayoutAccount')}
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  invitation: { gap: spacing.lg, padding: spacing.xl },
});
