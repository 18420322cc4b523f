import { useMemo, useState } from 'react';
import type { ReactNode } from 'react';

import { useDependencies } from '../../context/DependenciesContext';
import { useSession } from '../../context/SessionContext';
import type { BookingFlow } from '../../hooks/useBookingFlow';
import { useBookingsQuery } from '../../hooks/useBookings';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSlotsQuery } from '../../hooks/useStores';
import { useI18n } from '../../i18n';
import { getTokyoDate } from '../../i18n/format';
import { useAppNavigation } from '../../navigation/rootNavigation';
import type { Schemas } from '../../services/api';
import { useTheme } from '../../theme';
import { countSeatsLeft, groupSlotsByDay } from '../../utils/slots';
import type { SlotDay } from '../../utils/slots';
import {
  Button,
  ChipGroup,
  Column,
  ErrorNotice,
  Notice,
  OfflineHint,
  QueryState,
  Sheet,
  SheetFooter,
} from '../ui';
import { DateStrip } from './DateStrip';
import { DayHeading } from './DayHeading';
import { SlotGrid } from './SlotGrid';
import { SlotsSkeleton } from './TestDriveSkeletons';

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
  const { t, language, localizeText } = useI18n();
  const navigation = useAppNavigation();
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
  // A customer has one booking a day. The one being submitted gets its own confirmation.
  const bookingOnDay = useBookingsQuery().data?.find(
    ({ status, startsAt }) =>
      !flow.isSubmitting &&
      status !== 'cancelled' &&
      getTokyoDate(startsAt) === day?.date,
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

  function openBooking(bookingId: string): void {
    // Clears `flow.error`, which is obsolete if the customer cancels that booking.
    changeDraft(draft);
    navigation.navigate('BookingDetail', { bookingId });
  }

  function renderTimes({ date, slots }: SlotDay): ReactNode {
    return (
      <>
        <Column gap="xxs">
          <DayHeading
            date={date}
            slot={slot}
            onOpenCalendar={() => setIsPickerOpen(true)}
          />
          <SlotGrid
            slots={slots}
            selectedSlotId={slot?.id}
            onSelect={slotId => changeDraft({ storeId, modelId, date, slotId })}
          />
        </Column>
        <SheetFooter>
          <ErrorNotice error={flow.error} />
          <OfflineHint />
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
        </SheetFooter>
      </>
    );
  }

  function renderDays(): ReactNode {
    if (!day) {
      return <Notice tone="neutral" message={t('testDrive.sheet.noSlots')} />;
    }
    return (
      <>
        <DateStrip days={days} selectedDate={day.date} onSelect={selectDate} />
        {bookingOnDay ? (
          <Notice
            icon="ticket"
            title={t('testDrive.sheet.alreadyBooked')}
            message={t('testDrive.sheet.alreadyBookedMessage', {
              startsAt: bookingOnDay.startsAt,
              storeName: localizeText(bookingOnDay.storeName),
            })}
            action={{
              label: t('testDrive.sheet.viewBooking'),
              onPress: () => openBooking(bookingOnDay.id),
            }}
          />
        ) : (
          renderTimes(day)
        )}
      </>
    );
  }

  return (
    <>
      <Sheet
        isOpen
        title={localizeText(store.name)}
        isDismissible={!flow.isSubmitting}
        onClose={() => changeDraft(null)}
      >
        <ChipGroup
          label={t('testDrive.model')}
          options={models.map(({ id, name }) => ({
            value: id,
            label: localizeText(name),
          }))}
          value={modelId}
          onChange={id =>
            changeDraft({ storeId, modelId: id, date: draft?.date })
          }
        />
        <QueryState query={slotsQuery} skeleton={<SlotsSkeleton />}>
          {renderDays}
        </QueryState>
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
