import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import {
  isInteriorView,
  type View as CarView,
} from '../../../viewer/src/protocol';
import { useI18n } from '../../i18n';
import {
  createThemedStyles,
  radii,
  sizes,
  spacing,
  useTheme,
} from '../../theme';
import { PressableScale, Row, SegmentedControl, Text } from '../ui';
import { getStillName } from './selection';
import type { ViewerStatus } from './useViewerStatus';

const EXTERIOR_VIEWS = ['front', 'side', 'rear'] as const;
const INTERIOR_VIEWS = ['driver', 'rearSeat'] as const;

interface StageControlsProps {
  view: CarView;
  /** False once the user has moved the camera. */
  isAtPreset: boolean;
  viewerPhase: ViewerStatus['phase'] | null;
  onViewChange: (view: CarView) => void;
}

/** The controls over the car. Touches between them reach the 3D view. */
export function StageControls({
  view,
  isAtPreset,
  viewerPhase,
  onViewChange,
}: StageControlsProps): ReactNode {
  const { t } = useI18n();
  const { colors } = useTheme();
  const styles = useStyles();
  const is3d = viewerPhase === 'loading' || viewerPhase === 'loaded';
  const isInterior = isInteriorView(view);
  const views: readonly CarView[] = isInterior
    ? INTERIOR_VIEWS
    : EXTERIOR_VIEWS;

  return (
    <>
      <View style={styles.area}>
        <SegmentedControl<CarView>
          label={t('configurator.area')}
          options={[
            { value: 'front', label: t('configurator.exterior') },
            { value: 'driver', label: t('configurator.interior') },
          ]}
          value={isInterior ? 'driver' : 'front'}
          onChange={onViewChange}
        />
      </View>
      <View style={styles.indicator}>
        {viewerPhase === 'loading' && (
          <ActivityIndicator
            accessibilityLabel={t('configurator.viewer.loading')}
            color={colors.textSecondary}
          />
        )}
        {viewerPhase === 'loaded' && (
          <View
            accessible
            role="status"
            aria-label={t('configurator.viewer.ready')}
            style={styles.pill}
          >
            <Text
              variant="caption"
              color="textSecondary"
              maxFontSizeMultiplier={1.2}
            >
              360°
            </Text>
          </View>
        )}
      </View>
      <Row
        role="radiogroup"
        aria-label={t('configurator.angle')}
        gap="xs"
        style={styles.angles}
      >
        {views.map(option => {
          const isSelected = isAtPreset && option === view;
          return (
            <PressableScale
              key={option}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onViewChange(option)}
              style={styles.target}
            >
              <View style={[styles.pill, isSelected && styles.selectedPill]}>
                <Text
                  variant="caption"
                  color={isSelected ? 'onPrimary' : 'text'}
                  maxFontSizeMultiplier={1.2}
                >
                  {t(
                    `configurator.views.${is3d ? option : getStillName(option)}`,
                  )}
                </Text>
              </View>
            </PressableScale>
          );
        })}
      </Row>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  area: {
    position: 'absolute',
    top: spacing.xs,
    alignSelf: 'center',
    minWidth: 168,
  },
  indicator: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.sm,
    height: sizes.touchTarget,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  angles: { position: 'absolute', bottom: spacing.xxs, alignSelf: 'center' },
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  pill: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  selectedPill: { backgroundColor: colors.primary },
}));
