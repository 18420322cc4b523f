import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useI18n } from '../../i18n';
import { radii, sizes, spacing, toneColors, useTheme } from '../../theme';
import type { Tone } from '../../theme';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface Action {
  label: string;
  onPress: () => void;
}

export const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  primary: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  error: 'alert-circle',
};

interface NoticeProps extends PropsWithChildren {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
}

/** An inline message. Screen readers announce a warning or an error when it appears. */
export function Notice({
  message,
  title,
  tone = 'primary',
  icon = TONE_ICONS[tone],
  action,
  children,
}: NoticeProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  const isAlert = tone === 'warning' || tone === 'error';
  useAnnouncement(isAlert && (title ? `${title}\n${message}` : message));
  return (
    <Row
      gap="xs"
      align="flex-start"
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} color={foreground} />
      <Column fill gap="xxs">
        <Column accessible role={isAlert ? 'alert' : undefined}>
          {title ? (
            <Text variant="label" color={foreground}>
              {title}
            </Text>
          ) : null}
          <Text variant="bodySmall">{message}</Text>
        </Column>
        {children}
        {action && (
          <PressableScale onPress={action.onPress} style={styles.action}>
            <Text variant="label" color={foreground} style={styles.actionLabel}>
              {action.label}
            </Text>
          </PressableScale>
        )}
      </Column>
    </Row>
  );
}

interface ErrorNoticeProps {
  error: unknown;
  onRetry?: () => void;
}

/** Shows the message for a failed request, and nothing while `error` is null. */
export function ErrorNotice({ error, onRetry }: ErrorNoticeProps): ReactNode {
  const { t, getErrorMessage } = useI18n();
  return error ? (
    <Notice
      tone="error"
      message={getErrorMessage(error)}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  ) : null;
}

const styles = StyleSheet.create({
  notice: { padding: spacing.sm, borderRadius: radii.button },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.xs,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
