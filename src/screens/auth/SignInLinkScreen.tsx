import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import {
  Button,
  Column,
  EmptyState,
  LogoTile,
  Screen,
  Text,
} from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import { useSignOut, useVerifyMutation } from '../../hooks/useAuth';
import { useUserQuery } from '../../hooks/useUser';
import { useI18n } from '../../i18n';
import { useAppNavigation } from '../../navigation/rootNavigation';
import type { ScreenProps } from '../../navigation/types';
import { hasErrorCode } from '../../services/ApiError';
import { useTheme } from '../../theme';

const LINK_ERROR_CODES = [
  'sign_in_link_expired',
  'sign_in_link_used',
  'sign_in_link_invalid',
] as const;

const FAILURE_ICONS = {
  sign_in_link_expired: 'time-outline',
  sign_in_link_used: 'unlink-outline',
  sign_in_link_invalid: 'unlink-outline',
  failed: 'alert-circle-outline',
} as const;

/** Opened by the link in the sign-in mail. */
export function SignInLinkScreen({
  route,
}: ScreenProps<'SignInLink'>): ReactNode {
  const { t } = useI18n();
  const token = route.params?.token ?? '';
  // Read once, because verification itself signs the user in.
  const [wasSignedIn] = useState(useSession().isSignedIn);
  return (
    <Screen title={t('common.signIn')}>
      {wasSignedIn ? (
        <AccountSwitchPrompt token={token} />
      ) : (
        <LinkVerification token={token} />
      )}
    </Screen>
  );
}

/** A link never replaces a session unasked: it could belong to someone else's account. */
function AccountSwitchPrompt({ token }: { token: string }): ReactNode {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const signOut = useSignOut();
  const user = useUserQuery().data;

  async function switchAccount(): Promise<void> {
    await signOut();
    navigation.reset({
      routes: [{ name: 'Tabs' }, { name: 'SignInLink', params: { token } }],
    });
  }

  return (
    <EmptyState
      icon="person-circle-outline"
      title={t('auth.link.alreadySignedIn')}
      message={user?.email}
      action={{
        label: t('auth.link.stay'),
        onPress: () => navigation.goBack(),
      }}
    >
      <Button
        variant="ghost"
        label={t('auth.link.switchAccount')}
        onPress={switchAccount}
      />
    </EmptyState>
  );
}

function LinkVerification({ token }: { token: string }): ReactNode {
  const { t, getErrorMessage } = useI18n();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const { mutate, error } = useVerifyMutation();

  useEffect(() => mutate({ token }), [mutate, token]);

  if (!error) {
    return (
      <Column fill align="center" justify="center" gap="lg">
        <LogoTile />
        <Text color="textSecondary">{t('auth.link.verifying')}</Text>
        <ActivityIndicator color={colors.primaryText} />
      </Column>
    );
  }
  const linkErrorCode = LINK_ERROR_CODES.find(code =>
    hasErrorCode(error, code),
  );
  const failure = linkErrorCode ?? 'failed';
  return (
    <EmptyState
      icon={FAILURE_ICONS[failure]}
      tone={linkErrorCode ? 'warning' : 'error'}
      title={t(`auth.link.${failure}`)}
      message={getErrorMessage(error)}
      action={
        linkErrorCode
          ? {
              label: t('auth.link.requestNew'),
              onPress: () => navigation.popTo('SignIn'),
            }
          : { label: t('common.retry'), onPress: () => mutate({ token }) }
      }
    />
  );
}
