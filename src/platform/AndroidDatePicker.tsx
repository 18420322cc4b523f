import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { getTokyoDate } from '../i18n/format';
import { PICKER_TIME_ZONE, toPickerValue } from './pickerDates';
import type { DatePickerProps } from './types';

/** Uses the imperative API, because the component resets the dialog's selection on each render. */
export function AndroidDatePicker({
  initialDate,
  minimumDate,
  maximumDate,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: DatePickerProps): null {
  const handleConfirm = useEffectEvent(onConfirm);
  const handleCancel = useEffectEvent(onCancel);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      timeZoneName: PICKER_TIME_ZONE,
      value: toPickerValue(initialDate),
      minimumDate: toPickerValue(minimumDate),
      maximumDate: toPickerValue(maximumDate),
      positiveButton: { label: confirmLabel },
      negativeButton: { label: cancelLabel },
      onValueChange: (_event, value) => handleConfirm(getTokyoDate(value)),
      onDismiss: () => handleCancel(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, [initialDate, minimumDate, maximumDate, confirmLabel, cancelLabel]);

  return null;
}
