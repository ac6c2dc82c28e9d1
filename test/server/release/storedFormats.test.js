// The fixtures are one business in each data format. Never edit them: later releases must read or migrate them as is.
import { listBookFindings } from '../../support/bookCheck.js';
import { refundInvoice, voidInvoice } from '../../support/invoiceBuilders.js';
import { getPayslip } from '../../support/payrollBuilders.js';
import { advanceAppointment } from '../../support/appointmentBuilders.js';
import { checkOut, createProductLine, createServiceLine } from '../../support/saleBuilders.js';
import { loadSnapshot } from './loadSnapshot.js';

let salon;

async function findRecord(collection, fieldName, value) {
  const [record] = await salon.listRecords(collection, { where: [[fieldName, '==', value]] });
  return record;
}

describe.each(['business-1.0.json', 'business-format-2.json'])('%s', (fileName) => {
  beforeEach(async () => {
    salon = await loadSnapshot(`test/fixtures/${fileName}`, { now: Date.parse('2027-04-05T10:00+07:00') });
  });

  test('passes the book check', async () => {
    expect(await listBookFindings(salon)).toEqual([]);
  });

  test('completes a booked visit and deducts its recipe', async () => {
    const appointment = await findRecord('appointments', 'status', 'confirmed');

    await advanceAppointment(salon, appointment.id, ['checked_in', 'completed']);

    expect(await findRecord('products', 'name', 'Massage oil')).toMatchObject({ stock: 462.5 });
  });

  test('makes the next sale with a stored course, voucher and product', async () => {
    const card = await findRecord('cards', 'kind', 'course');
    const lines = [
      createServiceLine({ id: card.serviceId }, { courseCardId: card.id }),
      createProductLine(await findRecord('products', 'name', 'Argan oil')),
    ];

    const invoice = await checkOut(salon, { customerId: card.customerId, lines, voucherCode: 'SPRING10' });

    expect(invoice).toMatchObject({ number: 7, total: 770_000, cardsAfter: [{ sessionsLeft: 8 }] });
  });

  test('collects the rest of a stored debt', async () => {
    const { id, customerId } = await findRecord('invoices', 'number', 1);

    await salon.runCommand('collectDebt', { customerId, method: 'cash', amount: 1_000_000 });

    expect(await salon.getRecord('invoices', id)).toMatchObject({ status: 'paid', debt: 0 });
  });

  test('passes the book check after stored invoices are refunded and voided', async () => {
    await refundInvoice(salon, (await findRecord('invoices', 'number', 4)).id);
    await voidInvoice(salon, (await findRecord('invoices', 'number', 6)).id);

    expect(await listBookFindings(salon)).toEqual([]);
  });

  test('returns a paid payslip', async () => {
    const member = await findRecord('staff', 'name', 'Priya Patel');

    expect(await getPayslip(salon, '2027-03', member.id)).toMatchObject({ total: 500_000, payable: 450_000 });
  });

  test('returns a chart', async () => {
    const customer = await findRecord('customers', 'name', 'Linh Tran');

    const { chart } = await salon.runCommand('getChart', { customerId: customer.id });

    expect(chart).toMatchObject({ medicines: 'Aspirin' });
  });
});
