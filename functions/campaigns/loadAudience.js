import {
  createCustomerFilter,
  hasCardCondition,
  matchesCardConditions,
  selectRecipients,
} from '../domain/campaigns/audience.js';
import { getBusinessRef } from '../pipeline/BusinessStore.js';
import { buildQuery, iteratePages, toRecord } from '../pipeline/firestoreQuery.js';

const PAGE_SIZE = 1000;
const CARD_FIELDS = ['customerId', 'kind', 'status', 'sessionsLeft', 'balance', 'expiresAt'];
const CONTACT_FIELDS = ['name', 'phone', 'email', 'marketingOptIn'];
const FILTER_FIELDS = ['birthMonth', 'lastVisitDay', 'serviceIds', 'createdAt', 'deletedAt'];

/** Reads in pages and keeps only the selected fields of the matching records, so that memory use stays small. */
async function loadMatchingRecords(businessRef, descriptor, isMatch) {
  const records = [];
  for await (const snapshots of iteratePages(buildQuery(businessRef, descriptor), PAGE_SIZE)) {
    records.push(...snapshots.map(toRecord).filter(isMatch));
  }
  return records;
}

async function loadCardHolderIds(businessRef, { filter, today }) {
  if (!hasCardCondition(filter)) return new Set();
  const descriptor = { collection: 'cards', where: [['status', '==', 'active']], select: CARD_FIELDS };
  const cards = await loadMatchingRecords(businessRef, descriptor, (card) =>
    matchesCardConditions(card, { filter, today }),
  );
  return new Set(cards.map((card) => card.customerId));
}

/** The one audience of both the preview and the sending. Resolves to the result of `selectRecipients`. */
export async function loadAudience({ dependencies, business, now, today }, { channel, filter }) {
  const businessRef = getBusinessRef(dependencies.db, business.id);
  const cardHolderIds = await loadCardHolderIds(businessRef, { filter, today });
  const customers = await loadMatchingRecords(
    businessRef,
    { collection: 'customers', select: [...CONTACT_FIELDS, ...FILTER_FIELDS] },
    createCustomerFilter(filter, { business, today, cardHolderIds }),
  );
  return selectRecipients(customers, { channel, business, now });
}
