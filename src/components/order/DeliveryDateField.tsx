import { useState } from 'react';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { useDependencies } from '../../context/DependenciesContext';
import { useI18n } from '../../i18n';
import { useTheme } from '../../theme';
import { ChipGroup, Column, Notice, PickerField } from '../ui';
import type { DeliveryForm } from './deliveryForm';

const SHORTCUT_COUNT = 7;

interface DeliveryDateFieldProps {
  form: DeliveryForm;
  offeredDates: readonly string[];
}

/** The first offered dates as chips, and all of them in the date picker. */
export function DeliveryDateField({
  form,
  offeredDates,
}: DeliveryDateFieldProps): ReactNode {
  const { t, language, formatDate } = useI18n();
  const { colorScheme } = useTheme();
  const { DatePicker } = useDependencies();
  const { value, onChange } = useController({
    control: form.control,
    name: 'preferredDate',
  }).field;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [closedDate, setClosedDate] = useState<string | null>(null);
  const [firstDate] = offeredDates;
  const lastDate = offeredDates.at(-1);

  // The system's picker cannot disable single days.
  function selectDate(date: string): void {
    const isOffered = offeredDates.includes(date);
    setIsPickerOpen(false);
    setClosedDate(isOffered ? null : date);
    if (isOffered) {
      onChange(date);
    }
  }

  if (!firstDate || !lastDate) {
    return <Notice icon="calendar" message={t('order.delivery.datesLater')} />;
  }
  return (
    <Column gap="sm">
      <PickerField
        label={t('order.delivery.date')}
        icon="calendar-outline"
        valueText={value ? formatDate(value, 'dateWithWeekday') : undefined}
        error={
          closedDate ? t('order.delivery.closed', { closedDate }) : undefined
        }
        onPress={() => setIsPickerOpen(true)}
      />
      <ChipGroup
        isScrollable
        label={t('order.delivery.earliestDates')}
        options={offeredDates.slice(0, SHORTCUT_COUNT).map(date => ({
          value: date,
          label: formatDate(date, 'monthDayWithWeekday'),
        }))}
        value={value}
        onChange={selectDate}
      />
      {isPickerOpen && (
        <DatePicker
          initialDate={value ?? firstDate}
          minimumDate={firstDate}
          maximumDate={lastDate}
          language={language}
          colorScheme={colorScheme}
          confirmLabel={t('common.done')}
          cancelLabel={t('common.cancel')}
          onConfirm={selectDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </Column>
  );
}
