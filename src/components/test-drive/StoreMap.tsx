import { useState } from 'react';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useDependencies } from '../../context/DependenciesContext';
import { useI18n } from '../../i18n';
import type { Coordinate } from '../../platform/types';
import type { Schemas } from '../../services/api';
import { createThemedStyles, radii, spacing, useTheme } from '../../theme';
import { Notice } from '../ui';

const WINDOW_HEIGHT_FRACTION = 0.28;

export function useMapHeight(): number {
  return useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;
}

interface StoreMapProps {
  stores: readonly Schemas['Store'][];
  selectedStoreId: string | null;
  userCoordinate: Coordinate | null;
  onSelect: (storeId: string) => void;
}

export function StoreMap({
  stores,
  selectedStoreId,
  userCoordinate,
  onSelect,
}: StoreMapProps): ReactNode {
  const { t, localizeText } = useI18n();
  const { MapView } = useDependencies();
  const { colors, colorScheme } = useTheme();
  const styles = useStyles();
  const height = useMapHeight();
  const [hasTileError, setHasTileError] = useState(false);

  return (
    <View style={styles.container}>
      {hasTileError ? (
        <Notice
          icon="map-outline"
          tone="neutral"
          message={t('testDrive.stores.mapFailed')}
          action={{
            label: t('common.retry'),
            onPress: () => setHasTileError(false),
          }}
        />
      ) : (
        <View style={styles.frame}>
          <MapView
            accessibilityLabel={t('testDrive.stores.map')}
            colorScheme={colorScheme}
            markerColor={colors.primary}
            markers={stores.map(({ id, name, lat, lng }) => ({
              id,
              title: localizeText(name),
              coordinate: { lat, lng },
            }))}
            selectedMarkerId={selectedStoreId}
            userCoordinate={userCoordinate}
            onMarkerPress={onSelect}
            onTileError={() => setHasTileError(true)}
            style={{ height }}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  frame: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.banner,
    backgroundColor: colors.surfaceMuted,
  },
}));
