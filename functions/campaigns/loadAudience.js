import { createCustomerFilter, matchesCardConditions, selectRecipients } from '../domain/campaigns/audience.js';
import { listCardQueries, listVisitQueries } from '../domain/campaigns/audienceQueries.js';
import { assertCurrentFormat } from '../migrations/currentFormat.js';
import { getBusinessRef } from '../pipeline/BusinessStore.js';
import { buildQuery, iteratePages, toRecord } from '../pipeline/firestoreQuery.js';
import { loadContacts } from './contactStore.js';

const PAGE_SIZE = 1000;
const NO_VISITS = { lastVisitDay: null, serviceIds: [] };

/** Reads outside the transaction, so that it locks nothing that the till writes, and in pages, to bound memory use. */
async function loadRecords({ dependencies, business }, descriptors) {
  const businessRef = getBusinessRef(dependencies.db, business.id);
  const records = [];
  for (const descriptor of descriptors) {
    for await (const snapshots of iteratePages(buildQuery(businessRef, descriptor), PAGE_SIZE)) {
      records.push(...snapshots.map(toRecord));
    }
  }
  return records;
}

/** The one audience of both the preview and the sending. Resolves to the result of `selectRecipients`. */
export async function loadAudience(context, { channel, filter }) {
  const { store, business, now, today } = context;
  assertCurrentFormat(business);
  const [contacts, visitRecords, cards] = await Promise.all([
    loadContacts(store),
    loadRecords(context, listVisitQueries(filter, { business, today })),
    loadRecords(context, listCardQueries(filter, today)),
  ]);

  const visitsById = new Map(visitRecords.map((record) => [record.id, record]));
  const matchingCards = cards.filter((card) => matchesCardConditions(card, { filter, today }));
  const cardHolderIds = new Set(matchingCards.map((card) => card.customerId));
  const customers = contacts
    .map((contact) => Object.assign(contact, visitsById.get(contact.id) ?? NO_VISITS))
    .filter(createCustomerFilter(filter, { business, today, cardHolderIds }));
  return selectRecipients(customers, { channel, business, now });
}
