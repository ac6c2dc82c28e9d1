import { uniqueBy } from 'remeda';
import { writeCustomers } from '../commands/customers/writeCustomer.js';
import { ADDRESS_FIELD_BY_CHANNEL, getAddress } from '../domain/messages/contact.js';
import { getBusinessRef, runBusinessTransaction } from '../pipeline/BusinessStore.js';
import { toRecord } from '../pipeline/firestoreQuery.js';
import { renderConfirmationPage, renderUnknownLinkPage, renderUnsubscribedPage } from './unsubscribePages.js';
import { findTokenRecord } from './unsubscribeTokens.js';

const MAX_CUSTOMERS_PER_ADDRESS = 400;
const RESPONSE_HEADERS = {
  'Cache-Control': 'no-store',
  'Content-Type': 'text/html; charset=utf-8',
  'Content-Security-Policy': "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'",
};

/** Covers every customer with the same address; otherwise the next campaign would reach it through another record. */
function withdrawConsent(db, { businessId, customerId, channel }) {
  return runBusinessTransaction(db, businessId, async (store) => {
    const { mergedIntoId } = await store.get('customers', customerId);
    const recipient = await store.get('customers', mergedIntoId ?? customerId);
    const address = getAddress(recipient, channel);
    const where = [[ADDRESS_FIELD_BY_CHANNEL[channel], '==', address]];
    const customersWithAddress = address
      ? await store.query({ collection: 'customers', where, limit: MAX_CUSTOMERS_PER_ADDRESS })
      : [];
    const customers = uniqueBy([recipient, ...customersWithAddress], (customer) => customer.id);
    writeCustomers(
      store,
      customers.map((customer) => ({ ...customer, marketingOptIn: false })),
    );
  });
}

async function buildResponse(db, { method, url }) {
  const token = url.split('?')[0].split('/').at(-1);
  const tokenRecord = await findTokenRecord(db, token);
  const business = tokenRecord && toRecord(await getBusinessRef(db, tokenRecord.businessId).get());
  if (!business) return { status: 404, page: renderUnknownLinkPage() };
  if (method !== 'POST') return { status: 200, page: renderConfirmationPage(business) };

  await withdrawConsent(db, tokenRecord);
  return { status: 200, page: renderUnsubscribedPage(business) };
}

/** Serves `/unsubscribe/{token}`. Only POST unsubscribes (RFC 8058), because mail scanners follow links with GET. */
export async function handleUnsubscribe({ db }, request, response) {
  const { status, page } = await buildResponse(db, request);
  response.writeHead(status, RESPONSE_HEADERS);
  response.end(page);
}
