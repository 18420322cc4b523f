export const checklistsEn = {
  viewOrder: 'View your order',
  window: {
    title: 'Estimated delivery',
    dates: '{{fromDate, date}} – {{toDate, date}}',
    datesInOneYear: '{{fromDate, monthDay}} – {{toDate, date}}',
    history: 'Changes to this estimate',
    changedAt: 'Changed on {{createdAt, date}}',
    previous: 'Was {{dates}}',
    next: 'Moved to {{dates}}',
  },
  registration: {
    title: 'Registration documents',
    progress: '{{receivedCount}} of {{documentCount}} received',
    summaries: {
      unsent: {
        title: 'Post your documents',
        message:
          'We need these originals to register your car. You can post them together or one by one.',
      },
      returned: {
        title: 'Please send a document again',
        message: 'We could not use one that you sent. The reason is below.',
      },
      sent: {
        title: 'On their way to us',
        message:
          'We will check each one as it arrives, and show the result here.',
      },
      received: {
        title: 'We have everything',
        message: 'Thank you. We will write to you when your car is registered.',
      },
    },
    closed: 'No documents to send',
    statuses: {
      to_send: 'To send',
      sent: 'Sent',
      received: 'Received',
      returned: 'Returned',
    },
    deadline: 'Post by {{dueDate, monthDayWithWeekday}}',
    overdue: 'Was due {{dueDate, monthDayWithWeekday}}',
    returnReason: 'Why we returned it',
    howToGet: 'How to get it',
    validity: 'Validity',
    markSent: 'Mark as sent',
    markUnsent: 'Mark as not sent',
    postTo: 'Where to post them',
    postingAdvice:
      'Use tracked post, such as Letter Pack, and write your order number on the envelope.',
    address: 'Address',
    kinds: {
      seal_certificate: {
        name: 'Seal certificate',
        howToGet:
          'Ask your city or ward office for one (印鑑証明書), or print it at a convenience store with your My Number card.',
        validity: '3 months from its date of issue.',
      },
      power_of_attorney: {
        name: 'Power of attorney',
        howToGet:
          'Print the form (委任状) from the transport ministry’s website. Write your name and address as on your seal certificate, and stamp it with your registered seal.',
        validity:
          'It does not expire, but its seal must match your seal certificate.',
      },
      parking_certificate: {
        name: 'Parking space certificate',
        howToGet:
          'Apply for one (車庫証明) at the police station for your parking space. It takes about a week. For a rented space, bring the owner’s consent form.',
        validity: 'About 1 month, so apply about 2 weeks before the deadline.',
      },
    },
  },
  inspection: {
    title: 'Handover inspection',
    introduction:
      'Walk around it in good light. You cannot change your answers after submitting them.',
    statuses: {
      upcoming: 'Opens on delivery day',
      open: 'Check your car',
      passed: 'No problems found',
      reported: 'We have your report',
      resolved: 'Everything is resolved',
    },
    messages: {
      upcoming:
        'You will check these items when your car arrives. It takes about 10 minutes.',
      passed:
        'Thank you for checking. If you notice anything later, contact us.',
      reported:
        'We are sorry that something was not right. We will contact you to arrange a fix.',
      resolved:
        'Thank you for your patience. If anything is still not right, contact us.',
      unavailable:
        'It is open from delivery day until 7 days after the handover.',
    },
    unavailable: 'The inspection is not open',
    outcomes: { passed: 'OK', defect: 'Problem', resolved: 'Resolved' },
    outcomeRequired: 'Choose OK or Problem',
    unchecked: 'Not checked yet: {{names}}',
    note: 'What is wrong, and where?',
    noteRequired: 'Describe the problem so that we can fix it',
    submit: 'Submit inspection',
    submitIncomplete: 'Submit ({{checkedCount}} of {{itemCount}} checked)',
    submittedAt: 'Checked on {{createdAt, date}}',
    resolvedAt: 'Resolved on {{resolvedAt, date}}',
    items: {
      paint: { name: 'Paint', hint: 'No scratches, dents or uneven colour' },
      glass: {
        name: 'Glass',
        hint: 'No chips in the windows, mirrors or lights',
      },
      wheels: { name: 'Wheels', hint: 'No marks on the rims or tyres' },
      interior: {
        name: 'Interior',
        hint: 'Clean seats, and working screens and switches',
      },
      accessories: {
        name: 'Accessories',
        hint: 'Everything you ordered is there',
      },
      keys: { name: 'Keys', hint: 'Every key locks and unlocks' },
      documents: {
        name: 'Documents',
        hint: 'Inspection certificate, insurance, warranty and manual',
      },
    },
  },
};
