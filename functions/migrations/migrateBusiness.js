import { writeContacts } from '../campaigns/contactStore.js';
import { writeTimesheets } from '../commands/timekeeping/timesheetStore.js';
import { DATA_FORMAT_VERSION } from '../domain/business/dataFormat.js';
import { PLAN_COPIES_BY_COLLECTION } from '../domain/timekeeping/timesheets.js';
import { runBusinessTransaction } from '../pipeline/BusinessStore.js';

export const MIGRATION_PAGE_SIZE = 500;
const PROGRESS_ID = String(DATA_FORMAT_VERSION);

function createTimesheetStep(collection, orderField) {
  const writeCopies = (store, records) =>
    writeTimesheets(store, records.flatMap(PLAN_COPIES_BY_COLLECTION[collection]));
  return { collection, orderField, writeCopies };
}

// Format 2 adds packed copies of these collections. Commands maintain the copies in either format, so the business
// stays in use meanwhile. Ordering by `orderField` keeps the number of timesheets that a page writes small.
const STEPS = [
  createTimesheetStep('timeEntries', 'clockIn'),
  createTimesheetStep('payAdjustments', 'month'),
  createTimesheetStep('payrolls', 'month'),
  { collection: 'customers', orderField: 'createdAt', writeCopies: writeContacts },
];

/** Resolves to whether the migration is complete. */
async function migrateNextPage(store) {
  const { stepIndex, cursor } = (await store.get('migrations', PROGRESS_ID)) ?? { stepIndex: 0, cursor: null };
  if (stepIndex === STEPS.length) {
    store.updateBusiness({ dataFormatVersion: DATA_FORMAT_VERSION });
    return true;
  }

  const { collection, orderField, writeCopies } = STEPS[stepIndex];
  const orderBy = [[orderField], ['__name__']];
  const records = await store.query({ collection, orderBy, startAfter: cursor, limit: MIGRATION_PAGE_SIZE });
  writeCopies(store, records);

  const lastRecord = records.at(-1);
  const progress =
    records.length === MIGRATION_PAGE_SIZE
      ? { stepIndex, cursor: [lastRecord[orderField], lastRecord.id] }
      : { stepIndex: stepIndex + 1, cursor: null };
  store.set('migrations', PROGRESS_ID, progress);
  return false;
}

/** Each page is a transaction that stores the progress, so a concurrent or later call continues where it stands. */
export async function migrateBusiness(db, businessId) {
  let isComplete = false;
  while (!isComplete) isComplete = await runBusinessTransaction(db, businessId, migrateNextPage);
}
