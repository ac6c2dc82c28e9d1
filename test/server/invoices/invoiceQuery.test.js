import { buildInvoicesQuery } from '../../../functions/domain/invoices/invoiceQuery.js';
import { addService } from '../../support/catalogBuilders.js';
import { addUnpaidInvoice } from '../../support/invoiceBuilders.js';
import { checkOut, createServiceLine } from '../../support/saleBuilders.js';
import { createTestSalon } from '../../support/testSalon.js';

let salon;
let customerId;
let service;
beforeAll(async () => {
  salon = await createTestSalon({ now: Date.parse('2027-03-01T16:59:59Z') });
  ({ id: customerId } = await salon.runCommand('saveCustomer', { name: 'Linh Tran' }));
  await addUnpaidInvoice(salon, { customerId, total: 7000 });

  salon.clock.now = Date.parse('2027-03-01T17:00:00Z');
  service = await addService(salon);
  await checkOut(salon, { lines: [createServiceLine(service, { performerId: salon.staff.doctor.id })] });
});

async function listInvoiceNumbers(filters) {
  const invoices = await salon.listRecords('invoices', buildInvoicesQuery(filters, 'Asia/Ho_Chi_Minh'));
  return invoices.map((invoice) => invoice.number);
}

test('lists the newest first', async () => {
  expect(await listInvoiceNumbers({})).toEqual([2, 1]);
});

test('ends a day range at midnight in the business time zone', async () => {
  expect(await listInvoiceNumbers({ fromDay: '2027-03-01', toDay: '2027-03-01' })).toEqual([1]);
});

test('filters by performer', async () => {
  expect(await listInvoiceNumbers({ staffId: salon.staff.doctor.id })).toEqual([2]);
});

test('filters sales on account by method', async () => {
  expect(await listInvoiceNumbers({ method: 'account' })).toEqual([1]);
});

test('combines the status with a customer', async () => {
  expect(await listInvoiceNumbers({ customerId, status: 'partial' })).toEqual([1]);
});

test('combines the status with an item', async () => {
  expect(await listInvoiceNumbers({ itemId: service.id, status: 'paid' })).toEqual([2]);
});
