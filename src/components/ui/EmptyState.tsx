import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useI18n } from '../../i18n';
import { requestSignIn } from '../../navigation/signInFlow';
import { spacing } from '../../theme';
import type { Tone } from '../../theme';
import { Button } from './Button';
import { IconTile } from './Icon';
import type { IconName } from './Icon';
import type { Action } from './Notice';
import { Column } from './Stack';
import { Text } from './Text';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Action;
}

/** Fills a screen that has nothing to show. `children` are secondary actions. */
export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <Column align="center" justify="center" gap="lg" style={styles.container}>
      <IconTile name={icon} size={80} tone={tone} />
      <Column gap="xs" style={styles.content}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text variant="bodySmall" color="textSecondary" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      <Column gap="xs" style={styles.actions}>
        {action && <Button {...action} />}
        {children}
      </Column>
    </Column>
  );
}

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactNode {
  const { t, getErrorMessage } = useI18n();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={t('common.loadFailed')}
      message={getErrorMessage(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

export function SignedOutState(
  props: Pick<EmptyStateProps, 'icon' | 'title' | 'message' | 'children'>,
): ReactNode {
  const { t } = useI18n();
  return (
    <EmptyState
      {...props}
      action={{ label: t('common.signIn'), onPress: () => requestSignIn() }}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.xs,
  },
  content: { maxWidth: 320 },
  actions: { minWidth: 200 },
});
