import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useI18n } from '../../i18n';
import type { Schemas } from '../../services/api';
import { spacing } from '../../theme';
import { countSeatsLeft } from '../../utils/slots';
import { Notice } from '../ui';
import { ChoiceTile } from './ChoiceTile';

interface SlotGridProps {
  slots: readonly Schemas['TestDriveSlot'][];
  selectedSlotId: string | undefined;
  onSelect: (slotId: string) => void;
}

export function SlotGrid({
  slots,
  selectedSlotId,
  onSelect,
}: SlotGridProps): ReactNode {
  const { t, formatDate } = useI18n();
  if (slots.length === 0) {
    return (
      <Notice tone="neutral" message={t('testDrive.sheet.noSlotsOnDate')} />
    );
  }
  return (
    <View
      role="radiogroup"
      aria-label={t('testDrive.sheet.time')}
      style={styles.grid}
    >
      {slots.map(slot => {
        const seatCount = countSeatsLeft(slot);
        const time = formatDate(slot.startsAt, 'time');
        const availability =
          seatCount > 0
            ? t('testDrive.sheet.seatsLeft', { seatCount })
            : t('testDrive.sheet.full');
        return (
          <View key={slot.id} style={styles.cell}>
            <ChoiceTile
              accessibilityLabel={`${time}, ${availability}`}
              title={time}
              caption={availability}
              isSelected={slot.id === selectedSlotId}
              isUnavailable={seatCount === 0}
              onPress={() => onSelect(slot.id)}
              style={styles.tile}
            />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xxs },
  cell: { width: '33.33%', padding: spacing.xxs },
  tile: { flexGrow: 1 },
});
