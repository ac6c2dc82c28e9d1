/** The collections whose records have a `customerId` field. */
export const CUSTOMER_LINKED_COLLECTIONS = [
  'appointments',
  'cards',
  'cashEntries',
  'consents',
  'creditNotes',
  'debtCollections',
  'debtMoves',
  'invoices',
  'parkedCarts',
  'payments',
  'revenueEntries',
  'visitMoves',
  'visitNotes',
  'waitlist',
];

/** The collections in which a record's id is its customer's. */
export const CUSTOMER_KEYED_COLLECTIONS = ['customers', 'customerAccounts', 'charts'];

export const CUSTOMER_COLLECTIONS = [
  ...CUSTOMER_KEYED_COLLECTIONS,
  ...CUSTOMER_LINKED_COLLECTIONS,
  'campaignRecipients',
];

/** Everything that a business stores, except caches and the server's own bookkeeping. */
export const BUSINESS_COLLECTIONS = [
  ...CUSTOMER_COLLECTIONS,
  'activity',
  'campaigns',
  'cardMoves',
  'cardTemplates',
  'cashCategories',
  'chartAccessLog',
  'commissions',
  'dayClosings',
  'dayTotals',
  'deliveries',
  'imports',
  'payAdjustments',
  'payRates',
  'payrolls',
  'practitionerProfiles',
  'products',
  'recurringEntries',
  'rooms',
  'services',
  'staff',
  'staffSchedules',
  'stockCounts',
  'stockMoves',
  'subscriptionEvents',
  'timeEntries',
  'timeOff',
  'vouchers',
];
