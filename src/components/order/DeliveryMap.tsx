import { useState } from 'react';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useDependencies } from '../../context/DependenciesContext';
import { useLocationQuery } from '../../hooks/useLocation';
import { useI18n } from '../../i18n';
import type { Coordinate } from '../../platform/types';
import { sizes, spacing, useTheme } from '../../theme';
import { Card, IconButton, Notice, Row, Text } from '../ui';
import { getPinCoordinate } from './deliveryForm';
import type { DeliveryForm } from './deliveryForm';

const MARKER_ID = 'delivery';

/** Leaves only a notice when the location permission is denied or the tiles fail. */
export function DeliveryMap({ form }: { form: DeliveryForm }): ReactNode {
  const { t } = useI18n();
  const { colors, colorScheme } = useTheme();
  const { MapView } = useDependencies();
  const location = useLocationQuery().data;
  const [hasTileError, setHasTileError] = useState(false);
  const [pin, postcode] = useWatch({
    control: form.control,
    name: ['pin', 'postcode'],
  });
  const coordinate = getPinCoordinate(pin, postcode);
  const [initialCoordinate] = useState(coordinate);
  const userCoordinate =
    location?.status === 'granted' ? location.coordinate : null;

  function setPin(point: Coordinate | null): void {
    form.setValue('pin', point && { coordinate: point, postcode: null }, {
      shouldDirty: true,
    });
  }

  if (hasTileError || location?.status === 'denied') {
    const cause = hasTileError ? 'tileError' : 'locationDenied';
    return <Notice tone="neutral" message={t(`order.delivery.map.${cause}`)} />;
  }
  return (
    <Card isFlush>
      <MapView
        accessibilityLabel={t('order.delivery.map.label')}
        colorScheme={colorScheme}
        markerColor={colors.primary}
        markers={
          coordinate
            ? [
                {
                  id: MARKER_ID,
                  coordinate,
                  title: t('order.delivery.map.pin'),
                },
              ]
            : []
        }
        selectedMarkerId={MARKER_ID}
        userCoordinate={userCoordinate}
        zoomCoordinate={initialCoordinate ?? userCoordinate}
        onMapPress={setPin}
        onTileError={() => setHasTileError(true)}
        style={styles.map}
      />
      <Row gap="xs" style={styles.caption}>
        <Text variant="caption" color="textSecondary" style={styles.hint}>
          {t(`order.delivery.map.${coordinate ? 'pinned' : 'hint'}`)}
        </Text>
        {coordinate && (
          <IconButton
            icon="close"
            label={t('order.delivery.map.removePin')}
            onPress={() => setPin(null)}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 220 },
  caption: {
    minHeight: sizes.control,
    paddingVertical: spacing.xxs,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  hint: { flex: 1 },
});
