import { fromKeys, unique } from 'remeda';
import { CHART_DEFAULTS } from '../clinical/chart.js';

const CONTACT_LABELS = { phone: 'Other phone', email: 'Other e-mail' };

const listPresent = (records, fieldName) => unique(records.map((record) => record?.[fieldName]).filter(Boolean));
const combineFields = (records, fieldNames, combine) =>
  fromKeys(fieldNames, (fieldName) => combine(listPresent(records, fieldName)));
const sumFields = (records, fieldNames) =>
  fromKeys(fieldNames, (fieldName) => records.reduce((total, record) => total + (record?.[fieldName] ?? 0), 0));

const getFirst = (values) => values[0] ?? null;
const getEarliest = (days) => getFirst(days.sort());
const getLatest = (days) => days.sort().at(-1) ?? null;
const joinLines = (texts) => texts.join('\n');

/** The kept customer's details take precedence. A second phone or e-mail address moves to the notes. */
export function mergeCustomerRecords(kept, duplicate) {
  const customers = [kept, duplicate];
  const otherContacts = Object.entries(CONTACT_LABELS).flatMap(([fieldName, label]) =>
    listPresent(customers, fieldName)
      .slice(1)
      .map((value) => `${label}: ${value}`),
  );
  // Consent was given for particular contact details, so it does not extend to details taken from the duplicate.
  const takesContact = Object.keys(CONTACT_LABELS).some((fieldName) => !kept[fieldName] && duplicate[fieldName]);

  return {
    ...kept,
    ...combineFields(customers, ['phone', 'email', 'birthday', 'birthMonth', 'gender'], getFirst),
    ...combineFields(customers, ['lastVisitDay'], getLatest),
    ...sumFields(customers, ['visitCount', 'noShowCount', 'cancellationCount']),
    alert: listPresent(customers, 'alert').join('; '),
    notes: joinLines([...listPresent(customers, 'notes'), ...otherContacts]),
    marketingOptIn: kept.marketingOptIn && (!takesContact || duplicate.marketingOptIn),
    serviceIds: unique([...kept.serviceIds, ...duplicate.serviceIds]),
    createdAt: Math.min(kept.createdAt, duplicate.createdAt),
  };
}

/** Either account may be null. */
export function mergeAccounts(accounts) {
  return {
    ...sumFields(accounts, ['debt', 'totalSpent']),
    ...combineFields(accounts, ['firstInvoiceDay'], getEarliest),
    ...combineFields(accounts, ['lastInvoiceDay'], getLatest),
  };
}

/** Keeps the text of both charts. The first may be null. */
export function mergeCharts([keptChart, duplicateChart]) {
  return {
    ...duplicateChart,
    ...keptChart,
    ...combineFields([keptChart, duplicateChart], Object.keys(CHART_DEFAULTS), joinLines),
  };
}
