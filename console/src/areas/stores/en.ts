export const en = {
  title: 'Stores',
  description:
    'Pop-up stores appear in the app until their last date. Open one to manage its slots.',
  add: 'Add store',
  empty: 'No stores yet. Add one to offer test drives.',
  editDescription:
    'Unbooked slots outside the new dates or models are removed.',
  deleteDescription:
    'Its slots are deleted too. A store that has had a booking cannot be deleted: set its last date instead.',
  store: 'Store',
  address: 'Address',
  prefecture: 'Prefecture',
  latitude: 'Latitude',
  longitude: 'Longitude',
  openDates: 'Open dates',
  firstDate: 'First date',
  lastDate: 'Last date',
  model: 'Model',
  models: 'Models',
  time: 'Time',
  today: 'Today',
  previousDay: 'Previous day',
  nextDay: 'Next day',
  statuses: { upcoming: 'Opening soon', open: 'Open', closed: 'Closed' },
  slots: {
    generate: 'Generate slots',
    generateDescription:
      'Creates a slot for each model, date and start time. Past times and existing slots are skipped.',
    generated: 'Slots created: {{createdCount}}',
    weekdays: 'Days of the week',
    startTimes: 'Start times (Japan time)',
    duration: 'Duration (minutes)',
    capacity: 'Bookings per slot',
    booked: 'Booked',
    full: 'Full',
    empty: 'No slots on this date',
    removeTitle: 'Remove the slot on {{time}}?',
    removeDescription:
      'Its bookings (now {{bookedCount}}) are cancelled, and each customer is told by email.',
  },
  bookings: {
    title: 'Bookings',
    empty: 'No bookings on this date',
    customer: 'Customer',
    contact: 'Contact',
    deletedAccount: 'Deleted account',
    markAttended: 'Mark as attended',
    statuses: {
      booked: 'Booked',
      attended: 'Attended',
      cancelled: 'Cancelled',
      slotRemoved: 'Slot removed',
    },
  },
  errors: {
    slot_unavailable: 'This slot has already started.',
    attendance_not_allowed:
      'This booking is cancelled, or its date has not come yet.',
    store_has_bookings:
      'Bookings outside the new dates or models: {{bookingCount}}. Remove their slots first.',
    outside_open_dates:
      'Choose a date from {{openFromDate}} to {{openToDate}}, when the store is open.',
    too_many_slots:
      'This makes {{slotCount}} slots. Generate at most {{maxSlotCount}} at a time.',
  },
  auditActions: {
    create_store: 'Added a store',
    update_store: 'Edited a store',
    delete_store: 'Deleted a store',
    generate_slots: 'Generated slots',
    remove_slot: 'Removed a slot',
    mark_booking_attended: 'Marked a booking as attended',
  },
};
