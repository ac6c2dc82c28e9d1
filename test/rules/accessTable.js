// Who may read each collection of a business. Written independently of firestore.rules, which it checks.
const EVERY_MEMBER = ['owner', 'manager', 'practitioner'];
const FRONT_DESK = ['owner', 'manager'];
const OWNER = ['owner'];
const NOBODY = [];

function listRows(collectionNames, { readers, ownRecordReaders = readers }) {
  return collectionNames.split(/\s+/).map((collection) => ({ collection, readers, ownRecordReaders }));
}

export const ACCESS_TABLE = [
  ...listRows('customerDirectory customers practitionerProfiles products rooms services staff staffSchedules timeOff', {
    readers: EVERY_MEMBER,
  }),
  ...listRows(
    `campaignRecipients campaigns cardMoves cards cardTemplates cashCategories cashEntries creditNotes
    customerAccounts dayClosings dayTotals debtCollections debtMoves deliveries invoices parkedCarts payments
    recurringEntries revenueEntries stockCounts stockMoves totals visitMoves vouchers waitlist`,
    { readers: FRONT_DESK },
  ),
  ...listRows('appointments', { readers: FRONT_DESK, ownRecordReaders: EVERY_MEMBER }),
  ...listRows('commissions commissionTotals payAdjustments payRates payrolls timeEntries timesheets', {
    readers: OWNER,
    ownRecordReaders: EVERY_MEMBER,
  }),
  ...listRows('activity chartAccessLog imports subscriptionEvents', { readers: OWNER }),
  ...listRows(
    'campaignContacts charts commandKeys consents counters expiryNotices importedRows migrations sendQuotas visitNotes',
    {
      readers: NOBODY,
    },
  ),
];
