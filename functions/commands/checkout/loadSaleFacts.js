import { fromKeys, unique } from 'remeda';
import { findVoucher } from '../offers/findVoucher.js';

const LINE_COLLECTIONS = ['services', 'products', 'cardTemplates', 'appointments', 'cards'];

/** `Promise.all` for the values of an object. */
async function resolveValues(promisesByKey) {
  const entries = Object.entries(promisesByKey).map(async ([key, promise]) => [key, await promise]);
  return Object.fromEntries(await Promise.all(entries));
}

function loadStaffFacts(store, staffIds) {
  const ids = unique(staffIds.filter(Boolean));
  const loadOptionalRecords = (collection) => resolveValues(fromKeys(ids, (id) => store.get(collection, id)));
  return {
    staff: store.getMany('staff', ids),
    profiles: loadOptionalRecords('practitionerProfiles'),
    payRates: loadOptionalRecords('payRates'),
  };
}

function loadCustomerFacts(store, customerId) {
  return {
    customerId,
    customer: store.getIfGiven('customers', customerId),
    account: customerId && store.get('customerAccounts', customerId),
  };
}

/** Returns `{ collection: ids }` for the records that a cart names. An omitted optional id is undefined. */
export function listSaleRecordIds({ input, callerId }) {
  const listLineValues = (fieldName) => input.lines.map((line) => line[fieldName]);
  const listItemIds = (kind) => input.lines.filter((line) => line.kind === kind).map((line) => line.refId);
  const templateIds = listItemIds('card');
  const courseCardIds = listLineValues('courseCardId').filter((id) => !templateIds.includes(id));
  const tippedStaffIds = (input.tip?.shares ?? []).map((share) => share.staffId);
  const staffIds = [callerId, ...listLineValues('performerId'), ...tippedStaffIds];
  return {
    services: listItemIds('service'),
    products: listItemIds('product'),
    cardTemplates: templateIds,
    appointments: listLineValues('appointmentId'),
    cards: [...courseCardIds, ...(input.payments ?? []).map((payment) => payment.customerCardId)],
    ...fromKeys(['staff', 'practitionerProfiles', 'payRates'], () => staffIds),
    ...fromKeys(['customers', 'customerAccounts'], () => [input.customerId]),
  };
}

/** Loads the `facts` of `planSale` and `planInvoice`. */
export async function loadSaleFacts({ store, business, caller, today, input }) {
  const ids = listSaleRecordIds({ input, callerId: caller.id });
  const inputFacts = await resolveValues({
    ...fromKeys(LINE_COLLECTIONS, (collection) => store.getMany(collection, ids[collection])),
    voucher: findVoucher(store, input.voucherCode),
    ...loadStaffFacts(store, ids.staff),
    ...loadCustomerFacts(store, input.customerId),
  });

  // The appointments supply a customer or performer that the input omits. Otherwise these reads hit the cache.
  const appointments = Object.values(inputFacts.appointments);
  const appointmentFacts = await resolveValues({
    ...loadStaffFacts(store, [...ids.staff, ...appointments.map((appointment) => appointment.staffId)]),
    ...loadCustomerFacts(store, input.customerId ?? appointments[0]?.customerId ?? null),
  });
  return { ...inputFacts, ...appointmentFacts, business, today, cashierId: caller.id };
}
