import { indexBy, mapValues, omit } from 'remeda';
import { IMPORT_FIELDS } from '../dataImport/importFields.js';
import { formatPlainAmount } from '../money/amountText.js';
import { getRemainingUnits } from '../posting/cardBalance.js';

/** The collections that `buildImportableTables` reads. */
export const IMPORTABLE_SOURCE_COLLECTIONS = ['customers', 'customerAccounts', 'services', 'products', 'cards'];

const SPLIT_NAME_FIELDS = ['firstName', 'middleName', 'lastName'];

function formatCell(value, type, currency) {
  if (value === null || value === undefined) return '';
  if (type === 'flag') return value ? 'Yes' : 'No';
  return type === 'amount' ? formatPlainAmount(value, currency) : value;
}

/** A table in the importer's own format. Without `records` it is the template for `kind`. */
export function buildImportableTable(kind, records = [], currency) {
  const fields = Object.entries(omit(IMPORT_FIELDS[kind], SPLIT_NAME_FIELDS));
  const toCells = (record) => fields.map(([fieldName, { type }]) => formatCell(record[fieldName], type, currency));
  return [fields.map(([, field]) => field.label), ...records.map(toCells)];
}

/** Returns `{ kind: table }` for the four files that import into another business with the same totals. */
export function buildImportableTables({ customers, customerAccounts, services, products, cards }, currency) {
  const [customersById, accountsById, servicesById] = [customers, customerAccounts, services].map((records) =>
    indexBy(records, (record) => record.id),
  );
  const recordsByKind = {
    customers: customers
      .filter((customer) => !customer.deletedAt)
      .map((customer) => ({ ...customer, debt: accountsById[customer.id]?.debt ?? 0 })),
    services: services.map((service) => ({
      ...service,
      [service.commissionType === 'fixed' ? 'commissionAmount' : 'commissionPercent']: service.commissionValue,
    })),
    products,
    cards: cards
      .filter((card) => getRemainingUnits(card) > 0)
      .map((card) => ({
        ...card,
        phone: customersById[card.customerId]?.phone,
        customerName: customersById[card.customerId]?.name,
        serviceName: servicesById[card.serviceId]?.name,
      })),
  };
  return mapValues(recordsByKind, (records, kind) => buildImportableTable(kind, records, currency));
}
