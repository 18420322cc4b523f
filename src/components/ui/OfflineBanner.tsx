import type { ReactNode } from 'react';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useI18n } from '../../i18n';
import { createThemedStyles, spacing } from '../../theme';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { useChangeAnnouncement } from './useAnnouncement';

export function OfflineBanner(): ReactNode {
  const { t } = useI18n();
  const styles = useStyles();
  const isOnline = useIsOnline();
  useChangeAnnouncement(!isOnline && t('common.offline.title'));
  return (
    !isOnline && (
      <Row
        accessible
        role="alert"
        gap="xs"
        justify="center"
        style={styles.banner}
      >
        <Icon name="cloud-offline" size={16} color="warning" />
        <Text variant="label" color="warning" style={styles.label}>
          {t('common.offline.title')}
        </Text>
      </Row>
    )
  );
}

/** Explains, next to an action that is disabled offline, when it will work again. */
export function OfflineHint(): ReactNode {
  const { t } = useI18n();
  return (
    !useIsOnline() && (
      <Text variant="caption" color="textSecondary" align="center">
        {t('common.offline.actionUnavailable')}
      </Text>
    )
  );
}

const useStyles = createThemedStyles(colors => ({
  banner: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    backgroundColor: colors.warningSurface,
  },
  label: { flexShrink: 1 },
}));
