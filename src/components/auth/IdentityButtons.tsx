import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useDependencies } from '../../context/DependenciesContext';
import { useIdentitySignInMutation } from '../../hooks/useAuth';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useI18n } from '../../i18n';
import { ApiError } from '../../services/ApiError';
import { useTheme } from '../../theme';
import { Column, Divider, Notice, Row, Text } from '../ui';

export function IdentityButtons(): ReactNode {
  const { t, getErrorMessage } = useI18n();
  const { colors, colorScheme } = useTheme();
  const { identityProviders } = useDependencies();
  const isOnline = useIsOnline();
  const { mutate, isPending, error } = useIdentitySignInMutation();

  if (identityProviders.length === 0) {
    return null;
  }
  return (
    <Column gap="sm">
      <Row gap="sm">
        <Column fill>
          <Divider />
        </Column>
        {isPending ? (
          <ActivityIndicator
            accessibilityLabel={t('auth.link.verifying')}
            color={colors.primaryText}
          />
        ) : (
          <Text variant="caption" color="textSecondary">
            {t('auth.signIn.or')}
          </Text>
        )}
        <Column fill>
          <Divider />
        </Column>
      </Row>
      {error && (
        <Notice
          tone="error"
          message={
            error instanceof ApiError
              ? getErrorMessage(error)
              : t('auth.signIn.providerFailed')
          }
        />
      )}
      {identityProviders.map(provider => (
        <provider.Button
          key={provider.name}
          accessibilityLabel={t(`auth.signIn.${provider.name}`)}
          colorScheme={colorScheme}
          disabled={isPending || !isOnline}
          onPress={() => mutate(provider)}
        />
      ))}
    </Column>
  );
}
