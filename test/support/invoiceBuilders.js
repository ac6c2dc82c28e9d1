import { randomUUID } from 'node:crypto';
import { addService } from './catalogBuilders.js';
import { checkOut, createServiceLine } from './saleBuilders.js';

/** Sells a service for `total`, of which `paid` is paid in cash. Resolves to the invoice. */
export async function addUnpaidInvoice(salon, { customerId, total, paid = 0 }) {
  const service = await addService(salon, { price: total });
  const payments = paid > 0 ? [{ method: 'cash', amount: paid }] : [];
  return checkOut(salon, { customerId, lines: [createServiceLine(service)], payments });
}

export function voidInvoice(salon, id) {
  return salon.runCommand('voidInvoice', { id, reason: 'Rung up by mistake' });
}

/** Refunds one unit of the first line unless `overrides.lines` is given. Resolves to the credit note. */
export async function refundInvoice(salon, invoiceId, overrides = {}) {
  const input = { id: invoiceId, lines: [{ index: 0, qty: 1 }], reason: 'Changed her mind', ...overrides };
  const { id } = await salon.runCommand('refundInvoice', input);
  return salon.getRecord('creditNotes', id);
}

/** Imports one row, and resolves to its record's id. */
async function importRow(salon, kind, fields) {
  const fingerprint = randomUUID();
  const { id: importId } = await salon.runCommand('startImport', { kind, fileName: `${kind}.csv`, rowCount: 1 });
  await salon.runCommand('importRows', { kind, importId, rows: [{ fingerprint, fields }] });
  return (await salon.getRecord('importedRows', fingerprint)).recordId;
}

/** An import gives debt only to a new customer, so this merges one into `customerId`. Resolves to the invoice's id. */
export async function addOpeningDebt(salon, { customerId, amount }) {
  const importedId = await importRow(salon, 'customers', { name: 'Imported customer', debt: amount });
  const [invoice] = await salon.listRecords('invoices', { where: [['customerId', '==', importedId]] });
  await salon.runCommand('mergeCustomers', { keptId: customerId, duplicateId: importedId });
  return invoice.id;
}

/** Imports a prepaid card with no price or expiry. Resolves to the card's id. */
export function addImportedCard(salon, { customerId, balance }) {
  return importRow(salon, 'cards', { kind: 'prepaid', name: 'Old card', customerId, creditValue: balance, balance });
}
