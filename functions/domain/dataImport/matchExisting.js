// Compares a file's rows with what the business already holds. Each function returns `{ rows, problems }`.
import { normalizeSearchText } from '../text.js';

/** Two records of a kind are the same when these values are. */
export const GET_IDENTITY_BY_KIND = {
  customers: ({ name, phone }) => [normalizeSearchText(name), phone || ''].join('\n'),
  services: ({ name, durationMin }) => [normalizeSearchText(name), durationMin].join('\n'),
  products: ({ name, sku }) => [normalizeSearchText(name), sku || ''].join('\n'),
  // The remainder is excluded, so that a later export of the old system does not add a card again.
  cards: ({ customerId, code, kind, name, serviceId, expiresAt }) =>
    [customerId ?? code, kind, normalizeSearchText(name), serviceId, expiresAt].join('\n'),
};

function groupIntoMap(records, getKey) {
  const groups = new Map();
  for (const record of records) {
    const key = getKey(record);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(record);
  }
  return groups;
}

/** `resolveRow(fields)` returns `{ fields }` to keep a row, or `{ problem }` to skip it. */
function resolveRows(rows, resolveRow) {
  const result = { rows: [], problems: [] };
  for (const row of rows) {
    const { fields, problem } = resolveRow(row.fields);
    if (problem) result.problems.push({ row: row.rowNumber, message: problem, isSkipped: true });
    else result.rows.push({ ...row, fields });
  }
  return result;
}

/**
 * Also returns `existingCount`, the number of rows dropped. Each existing record accounts for one row, so two
 * identical rows in the file still become two records.
 */
export function dropExistingRows(kind, rows, existingRecords) {
  const getIdentity = GET_IDENTITY_BY_KIND[kind];
  const unmatchedRecords = groupIntoMap(existingRecords, getIdentity);
  const newRows = rows.filter((row) => !unmatchedRecords.get(getIdentity(row.fields))?.pop());
  return { rows: newRows, problems: [], existingCount: rows.length - newRows.length };
}

function createHolderFinder(customers) {
  const customersByPhone = groupIntoMap(customers, (customer) => customer.phone);
  const customersByName = groupIntoMap(customers, (customer) => customer.searchName);

  return ({ phone, customerName }) => {
    const searchName = normalizeSearchText(customerName ?? '');
    const candidates = (phone ? customersByPhone.get(phone) : customersByName.get(searchName)) ?? [];
    const matches =
      candidates.length > 1 ? candidates.filter((customer) => customer.searchName === searchName) : candidates;
    if (matches.length === 1) return { customerId: matches[0].id };
    const searchedText = phone ? `the phone ${phone}` : `the name ${customerName}`;
    return {
      problem:
        candidates.length === 0
          ? `No customer has ${searchedText}`
          : `${candidates.length} customers have ${searchedText}`,
    };
  };
}

/** Adds `customerId` and `serviceId` to card rows. A row with only a `code` is a gift voucher. */
export function linkCardRows(rows, { customers, services }) {
  const findHolder = createHolderFinder(customers);
  const servicesByName = groupIntoMap(services, (service) => normalizeSearchText(service.name));

  const giftCodes = new Set();

  function resolveGiftRow(fields) {
    if (fields.kind === 'course') return { problem: 'A course needs the customer’s phone or name' };
    if (giftCodes.has(fields.code)) return { problem: `An earlier row has the gift code ${fields.code}` };
    giftCodes.add(fields.code);
    return { fields: { ...fields, customerId: null } };
  }

  return resolveRows(rows, (fields) => {
    if (!fields.phone && !fields.customerName) return resolveGiftRow(fields);
    const { customerId, problem } = findHolder(fields);
    if (problem) return { problem };
    if (fields.kind === 'prepaid') return { fields: { ...fields, customerId } };

    const sameNameServices = servicesByName.get(normalizeSearchText(fields.serviceName)) ?? [];
    const matches =
      sameNameServices.length > 1 ? sameNameServices.filter((service) => service.active) : sameNameServices;
    if (matches.length === 1) return { fields: { ...fields, customerId, serviceId: matches[0].id } };
    return {
      problem: `${sameNameServices.length === 0 ? 'No service is' : 'Several services are'} called ${fields.serviceName}`,
    };
  });
}
