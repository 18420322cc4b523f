export const en = {
  task: 'Task',
  allTasks: 'Any task',
  window: {
    title: 'Estimated delivery',
    first: 'From the grade’s lead time',
    change: 'Change estimate',
    changeTitle: 'Change the estimated delivery',
    description:
      'The customer sees the old dates, the new dates and your reason, in the app and by email.',
    fromDate: 'Earliest date',
    toDate: 'Latest date',
    success: 'Estimate changed',
  },
  registration: {
    title: 'Registration documents',
    document: 'Document',
    date: 'Date',
    kinds: {
      seal_certificate: 'Seal certificate',
      power_of_attorney: 'Power of attorney',
      parking_certificate: 'Parking space certificate',
    },
    checks: {
      seal_certificate:
        'Check that it names the buyer, and will be under 3 months old at registration.',
      power_of_attorney:
        'Check that its name, address and seal match the seal certificate.',
      parking_certificate:
        'Check that it names the buyer, and will be under about 1 month old at registration.',
    },
    statuses: {
      to_send: 'Not sent',
      sent: 'Sent',
      received: 'Received',
      returned: 'Returned',
    },
    receive: 'Receive',
    receiveTitle: 'Receive: {{name}}',
    receiveSuccess: 'Document received',
    return: 'Return',
    returnTitle: 'Return: {{name}}',
    returnSubmit: 'Return document',
    returnDescription:
      'The customer sees your reason, and has at least 14 days to send the document again.',
    returnSuccess: 'Document returned',
    returnReason: 'Returned: {{reason}}',
    missing: 'Not received: {{names}}',
    missingDescription:
      'You can still register the vehicle. The customer is then no longer asked for documents.',
  },
  inspection: {
    title: 'Handover inspection',
    item: 'Item',
    note: 'Notes',
    items: {
      paint: 'Paint',
      glass: 'Glass',
      wheels: 'Wheels',
      interior: 'Interior',
      accessories: 'Accessories',
      keys: 'Keys',
      documents: 'Documents',
    },
    outcomes: { passed: 'OK', defect: 'Defect', resolved: 'Resolved' },
    resolve: 'Resolve',
    resolveTitle: 'Resolve the defect: {{name}}',
    resolution: 'What was done',
    success: 'Defect resolved',
    missing: 'The customer has not inspected the car',
    missingDescription:
      'You can still complete the order. The inspection then stays open for 7 days.',
    unresolved: 'A reported defect is unresolved',
    unresolvedDescription:
      'You can still complete the order. The defect stays in the work queue.',
  },
};
