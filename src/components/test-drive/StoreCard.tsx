import type { ReactNode } from 'react';

import { useI18n } from '../../i18n';
import type { Schemas } from '../../services/api';
import { createThemedStyles, radii, spacing } from '../../theme';
import { formatDistance } from '../../utils/distance';
import { getPrefectureName } from '../../utils/prefectures';
import { Badge, Column, Icon, PressableScale, Row, Text } from '../ui';
import { IconLine } from './IconLine';

interface StoreCardProps {
  store: Schemas['Store'];
  models: readonly Schemas['Model'][];
  distanceKm: number | null;
  isSelected: boolean;
  onPress: () => void;
}

export function StoreCard({
  store,
  models,
  distanceKm,
  isSelected,
  onPress,
}: StoreCardProps): ReactNode {
  const { t, language, localizeText } = useI18n();
  const styles = useStyles();
  return (
    <PressableScale
      aria-selected={isSelected}
      pressedScale={0.98}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}
    >
      <Column gap="xxs">
        <Row gap="xs" align="flex-start">
          <Text variant="bodyStrong" style={styles.name}>
            {localizeText(store.name)}
          </Text>
          {distanceKm === null ? (
            <Badge
              tone="neutral"
              label={getPrefectureName(store.prefecture, language)}
            />
          ) : (
            <Badge
              tone="primary"
              icon="navigate"
              label={formatDistance(distanceKm)}
            />
          )}
        </Row>
        <Text variant="caption" color="textSecondary">
          {localizeText(store.address)}
        </Text>
      </Column>
      <Row gap="xs">
        <Column fill gap="xxs">
          <IconLine
            icon="calendar-outline"
            text={t('testDrive.stores.openDates', {
              fromDate: store.openFromDate,
              toDate: store.openToDate,
            })}
          />
          <IconLine
            icon="car-sport-outline"
            text={models.map(model => localizeText(model.name)).join(' · ')}
          />
        </Column>
        <Icon
          name="chevron-forward"
          size={18}
          color={isSelected ? 'primaryText' : 'textSecondary'}
        />
      </Row>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    gap: spacing.sm,
    padding: spacing.md - 2,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: `0 1px 2px ${colors.shadow}, 0 4px 16px ${colors.shadow}`,
  },
  name: { flex: 1 },
  selected: { borderColor: colors.primaryText },
}));
