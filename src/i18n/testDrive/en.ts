export const en = {
  model: 'Model',
  period: '{{startsAt, time}}–{{endsAt, time}}',
  statuses: {
    booked: 'Booked',
    attended: 'Attended',
    cancelled: 'Cancelled',
    ended: 'Ended',
  },
  stores: {
    title: 'Test Drive',
    map: 'Map of stores',
    mapFailed: 'The map could not be loaded. Choose a store from the list.',
    filter: 'Filter by model',
    allModels: 'All',
    byDistance: 'Nearest first',
    byPrefecture: 'By prefecture, north to south',
    openDates: 'Open {{fromDate, monthDay}} – {{toDate, monthDay}}',
    noneForModel: 'No store has this model at the moment. Choose another.',
    empty: 'No pop-up stores are open',
    emptyMessage: 'New dates will be announced here.',
  },
  sheet: {
    date: 'Date',
    openCalendar: 'Choose from the calendar',
    time: 'Time (Japan time)',
    seatsLeft: '{{seatCount}} left',
    full: 'Full',
    noSlots:
      'This model has no times here at the moment. Try another model or store.',
    noSlotsOnDate: 'There are no test drives on this date. Choose another.',
    summary:
      '{{startsAt, monthDayWithWeekday}}, {{startsAt, time}}–{{endsAt, time}}',
    alreadyBooked: 'You are booked on this date',
    alreadyBookedMessage:
      '{{storeName}} at {{startsAt, time}}. You can book one test drive a day.',
    viewBooking: 'View booking',
    confirm: 'Confirm booking',
    signInAndConfirm: 'Sign in and book',
  },
  bookings: {
    title: 'Bookings',
    upcoming: 'Upcoming',
    past: 'Past and cancelled',
    book: 'Book a test drive',
    empty: 'No test drives yet',
    emptyMessage: 'Take the wheel at a pop-up store near you.',
    signedOut: 'Sign in to see your bookings',
  },
  booking: {
    title: 'Your test drive',
    confirmed: 'You’re booked',
    confirmedMessage: 'We have emailed the details with a calendar file.',
    japanTime: 'Japan time',
    store: 'Store',
    bringLicence: 'Please bring your driving licence.',
    cancellableUntil:
      'Cancel before {{cancellationClosesAt, monthDay}}, {{cancellationClosesAt, time}}',
    cancellationDeadline:
      'You can cancel until {{cancellationClosesAt, monthDay}}, {{cancellationClosesAt, time}} (2 hours before the start).',
    cancellationRule: 'Cancellation closes 2 hours before the start',
    cancel: 'Cancel booking',
    cancelTitle: 'Cancel this test drive?',
    cancelMessage:
      'Your seat at {{storeName}} on {{startsAt, monthDayWithWeekday}} at {{startsAt, time}} will be offered to others.',
    cancelConfirm: 'Cancel test drive',
    keep: 'Keep booking',
    cancelled: 'Your booking is cancelled',
    cancelledByStore:
      'We are sorry: the store had to cancel this test drive. Please choose another time.',
    bookAgain: 'Book another test drive',
  },
  errors: {
    slot_full: 'This time has just filled up. Please choose another.',
    slot_unavailable:
      'This time is no longer available. Please choose another.',
    booking_exists_on_date:
      'You already have a test drive on {{date, monthDay}}. You can book one a day.',
    cancellation_closed:
      'Cancellation closes 2 hours before the start, so this booking can no longer be cancelled.',
  },
};
