import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Button, Modal, StyleSheet, View } from 'react-native';

import { getTokyoDate } from '../i18n/format';
import { darkColors, lightColors } from '../theme/colors';
import { PICKER_TIME_ZONE, toPickerValue } from './pickerDates';
import type { DatePickerProps } from './types';

/** iOS has only an inline calendar, so this adds the dialog around it. */
export function IosDatePicker({
  initialDate,
  minimumDate,
  maximumDate,
  language,
  colorScheme,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement {
  const [value, setValue] = useState(() => toPickerValue(initialDate));
  const palette = colorScheme === 'dark' ? darkColors : lightColors;

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View
        style={[styles.backdrop, { backgroundColor: palette.scrim }]}
        onAccessibilityEscape={onCancel}
      >
        <View style={[styles.dialog, { backgroundColor: palette.surface }]}>
          <DateTimePicker
            mode="date"
            display="inline"
            locale={language}
            themeVariant={colorScheme}
            accentColor={palette.primaryText}
            timeZoneName={PICKER_TIME_ZONE}
            value={value}
            minimumDate={toPickerValue(minimumDate)}
            maximumDate={toPickerValue(maximumDate)}
            onValueChange={(_event, nextValue) => setValue(nextValue)}
          />
          <View style={styles.actions}>
            <Button
              title={cancelLabel}
              color={palette.primaryText}
              onPress={onCancel}
            />
            <Button
              title={confirmLabel}
              color={palette.primaryText}
              onPress={() => onConfirm(getTokyoDate(value))}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  dialog: { padding: 8, borderRadius: 24 },
  actions: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: 8,
  },
});
