import { useEffect, useRef } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
// React Native's own list loses its gesture to the sheet on Android.
import { FlatList } from 'react-native-gesture-handler';

import { useI18n } from '../../i18n';
import { spacing } from '../../theme';
import type { SlotDay } from '../../utils/slots';
import { ChoiceTile } from './ChoiceTile';

const TILE_WIDTH = 56;

interface DateStripProps {
  days: readonly SlotDay[];
  selectedDate: string;
  onSelect: (date: string) => void;
}

export function DateStrip({
  days,
  selectedDate,
  onSelect,
}: DateStripProps): ReactNode {
  const { t, formatDate } = useI18n();
  const listRef = useRef<FlatList<SlotDay>>(null);
  const { width, fontScale } = useWindowDimensions();
  const tileWidth = TILE_WIDTH * Math.max(fontScale, 1);
  const selectedIndex = days.findIndex(day => day.date === selectedDate);
  const centredOffset =
    spacing.screen +
    selectedIndex * (tileWidth + spacing.xs) -
    (width - tileWidth) / 2;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: Math.max(centredOffset, 0) });
  }, [centredOffset]);

  return (
    <FlatList
      ref={listRef}
      horizontal
      role="radiogroup"
      aria-label={t('testDrive.sheet.date')}
      data={days}
      extraData={selectedDate}
      keyExtractor={day => day.date}
      getItemLayout={(_, index) => ({
        index,
        length: tileWidth + spacing.xs,
        offset: spacing.screen + index * (tileWidth + spacing.xs),
      })}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
      renderItem={({ item: { date, slots, hasSeats } }) => (
        <ChoiceTile
          accessibilityLabel={formatDate(date, 'monthDayWithWeekday')}
          overline={formatDate(date, 'month')}
          title={String(Number(date.slice(-2)))}
          caption={
            slots.length > 0 && !hasSeats
              ? t('testDrive.sheet.full')
              : formatDate(date, 'weekday')
          }
          isSelected={date === selectedDate}
          isUnavailable={slots.length === 0}
          onPress={() => onSelect(date)}
          style={[styles.tile, { width: tileWidth }]}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -spacing.screen },
  content: { paddingHorizontal: spacing.screen },
  tile: { marginRight: spacing.xs },
});
