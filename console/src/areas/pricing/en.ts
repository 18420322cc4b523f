export const en = {
  title: 'Price tables',
  description:
    'Edit the draft, review it, then publish. Enter amounts before consumption tax.',
  notPublished: 'Nothing published',
  currentVersion: 'Version {{version}} is live',
  hasChanges: 'Unpublished changes',
  draft: {
    title: 'Draft',
    save: 'Save draft',
    saved: 'Draft saved. Review it to publish.',
    noItems: 'Nothing to price yet. Add it in the catalogue first.',
  },
  amounts: {
    basePriceJpy: 'Base price',
    environmentalTaxJpy: 'Environmental tax',
    weightTaxJpy: 'Weight tax',
    surchargeJpy: 'Surcharge',
    priceJpy: 'Price',
    installFeeJpy: 'Install fee',
    transportJpy: 'Transport',
    insuranceJpy: 'Insurance (37 months)',
  },
  fees: {
    title: 'Registration fees',
    hint: 'Every quote includes these. Agency fees are taxable; statutory fees and the recycling deposit are not.',
    add: 'Add fee',
    isTaxable: 'Taxable',
  },
  bands: {
    title: 'Transport bands',
    hint: 'Every prefecture belongs to one band. To move one, remove it from its band first.',
    add: 'Add band',
    prefectures: 'Prefectures',
    addRemaining: 'Add all unassigned ({{prefectureCount}})',
  },
  rate: {
    title: 'Monthly estimate',
    label: 'Annual rate',
    hint: 'Used only for the estimate in the Detailed Quote.',
  },
  review: {
    title: 'Review and publish',
    changes: 'Changes, with tax',
    noChanges: 'The draft is the same as the live version',
    noAmountChanges: 'No amounts changed',
    rateChange: 'Annual rate: {{previousRate}} → {{rate}}',
    publish: 'Publish',
    publishTitle: 'Publish version {{version}}?',
    publishDescription:
      'The app uses these prices at once, and saved quotes show “Prices updated”. Existing orders keep their prices. A published version cannot be edited.',
    published: 'Published',
  },
  issues: {
    unpriced_item: 'Set a price for these before publishing',
    prefecture_without_band: 'Add these prefectures to a transport band',
    prefecture_in_several_bands: 'These prefectures are in more than one band',
    duplicate_fee: 'These fees have the same Japanese name as another',
  },
  changes: {
    item: 'Item',
    before: 'Before',
    after: 'After',
    difference: 'Difference',
    beforeTax: '{{amount}} before tax',
    added: 'New',
    removed: 'Removed',
  },
  sample: {
    title: 'Sample quote',
    empty: 'Price a grade to see a sample quote',
    total: 'Total',
    difference: 'Against the live version',
  },
  history: {
    title: 'History',
    empty: 'No version has been published yet',
    version: 'Version',
    publishedAt: 'Published',
    operator: 'By',
    changes: 'Changes from the preceding version, with tax',
  },
  errors: {
    price_table_incomplete:
      'The draft is incomplete. Fill in every price and transport band.',
    price_table_unchanged: 'This draft has already been published.',
    item_unavailable:
      'This grade needs a priced body colour and interior colour.',
  },
  auditActions: {
    update_price_table_draft: 'Edited the price table draft',
    publish_price_table: 'Published a price table',
  },
};
