import { useMemo, useState } from 'react';
import type { ReactNode } from 'react';

import { useDependencies } from '../../context/DependenciesContext';
import { useSession } from '../../context/SessionContext';
import type { BookingFlow } from '../../hooks/useBookingFlow';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSlotsQuery } from '../../hooks/useStores';
import { useI18n } from '../../i18n';
import type { Schemas } from '../../services/api';
import { radii, useTheme } from '../../theme';
import { countSeatsLeft, groupSlotsByDay } from '../../utils/slots';
import {
  Button,
  ChipGroup,
  Column,
  ErrorNotice,
  IconButton,
  Notice,
  OfflineHint,
  QueryState,
  Row,
  Sheet,
  Skeleton,
  SkeletonGroup,
  Text,
} from '../ui';
import { DateStrip } from './DateStrip';
import { SlotGrid } from './SlotGrid';

interface BookingSheetProps {
  store: Schemas['Store'];
  models: readonly Schemas['Model'][];
  flow: BookingFlow;
}

export function BookingSheet({
  store,
  models,
  flow,
}: BookingSheetProps): ReactNode {
  const { t, language, localize, formatDate } = useI18n();
  const { DatePicker } = useDependencies();
  const { colorScheme } = useTheme();
  const { isSignedIn } = useSession();
  const isOnline = useIsOnline();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const { draft, changeDraft } = flow;
  const storeId = store.id;
  const modelId = (models.find(({ id }) => id === draft?.modelId) ?? models[0])
    ?.id;
  const slotsQuery = useSlotsQuery(storeId, modelId);
  const days = useMemo(
    () => groupSlotsByDay(slotsQuery.data ?? []),
    [slotsQuery.data],
  );
  const day =
    days.find(({ date }) => date === draft?.date) ??
    days.find(({ hasSeats }) => hasSeats) ??
    days[0];
  const slot = day?.slots.find(
    candidate =>
      candidate.id === draft?.slotId && countSeatsLeft(candidate) > 0,
  );

  function selectDate(date: string): void {
    setIsPickerOpen(false);
    changeDraft({ storeId, modelId, date });
  }

  function submitSelection(): void {
    if (modelId && day && slot) {
      flow.submitBooking({ storeId, modelId, date: day.date, slotId: slot.id });
    }
  }

  return (
    <>
      <Sheet
        isOpen
        title={localize(store.name)}
        isDismissible={!flow.isSubmitting}
        onClose={() => changeDraft(null)}
      >
        <ChipGroup
          label={t('testDrive.model')}
          options={models.map(({ id, name }) => ({
            value: id,
            label: localize(name),
          }))}
          value={modelId}
          onChange={id =>
            changeDraft({ storeId, modelId: id, date: draft?.date })
          }
        />
        <QueryState query={slotsQuery} skeleton={<SlotsSkeleton />}>
          {() =>
            day ? (
              <>
                <DateStrip
                  days={days}
                  selectedDate={day.date}
                  onSelect={selectDate}
                />
                <Column gap="xxs">
                  <Row gap="xs">
                    <Column fill gap="none">
                      <Text variant="label">
                        {slot
                          ? t('testDrive.sheet.summary', {
                              startsAt: slot.startsAt,
                              endsAt: slot.endsAt,
                            })
                          : formatDate(day.date, 'monthDayWithWeekday')}
                      </Text>
                      <Text variant="caption" color="textSecondary">
                        {t('testDrive.booking.japanTime')}
                      </Text>
                    </Column>
                    <IconButton
                      icon="calendar-outline"
                      label={t('testDrive.sheet.openCalendar')}
                      onPress={() => setIsPickerOpen(true)}
                    />
                  </Row>
                  <SlotGrid
                    slots={day.slots}
                    selectedSlotId={slot?.id}
                    onSelect={slotId =>
                      changeDraft({ storeId, modelId, date: day.date, slotId })
                    }
                  />
                </Column>
              </>
            ) : (
              <Notice tone="neutral" message={t('testDrive.sheet.noSlots')} />
            )
          }
        </QueryState>
        <ErrorNotice error={flow.error} />
        {day && (
          <Column gap="xs">
            <Button
              label={t(
                isSignedIn
                  ? 'testDrive.sheet.confirm'
                  : 'testDrive.sheet.signInAndConfirm',
              )}
              disabled={!slot || !isOnline}
              isLoading={flow.isSubmitting}
              onPress={submitSelection}
            />
            <OfflineHint />
          </Column>
        )}
      </Sheet>
      {isPickerOpen && day && (
        <DatePicker
          initialDate={day.date}
          minimumDate={days[0]?.date ?? day.date}
          maximumDate={days.at(-1)?.date ?? day.date}
          language={language}
          colorScheme={colorScheme}
          confirmLabel={t('common.done')}
          cancelLabel={t('common.cancel')}
          onConfirm={selectDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

/** As tall as a day with two rows of slots, so that the sheet keeps its height. */
function SlotsSkeleton(): ReactNode {
  return (
    <SkeletonGroup>
      <Skeleton height={80} radius={radii.button} />
      <Skeleton width={160} height={32} />
      <Skeleton height={130} radius={radii.button} />
      <Skeleton height={56} radius={radii.button} />
    </SkeletonGroup>
  );
}
