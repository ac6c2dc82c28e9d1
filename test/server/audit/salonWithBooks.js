import { INITIAL_RESULTS, runBookCheck } from '../../../functions/domain/audit/bookCheck.js';
import { addCourseTemplate, addPrepaidTemplate, addService, addVoucher } from '../../support/catalogBuilders.js';
import { addProduct } from '../../support/inventoryBuilders.js';
import { addOpeningDebt, refundInvoice, voidInvoice } from '../../support/invoiceBuilders.js';
import { addPayAdjustment, payPayroll } from '../../support/payrollBuilders.js';
import { checkOut, createProductLine, createServiceLine, sellCard } from '../../support/saleBuilders.js';
import { createTestSalon } from '../../support/testSalon.js';

/** Invoices 1 and 2 sell cards. Invoice 3 has a voucher, a tip, debt and a refund. Invoice 4 is void. */
export async function createSalonWithBooks() {
  const salon = await createTestSalon({ acceptsTips: true });
  const { id: customerId } = await salon.runCommand('saveCustomer', { name: 'Linh Tran' });
  const service = await addService(salon, { price: 500_000, commissionType: 'fixed', commissionValue: 50_000 });
  const product = await addProduct(salon, { name: 'Argan oil', price: 300_000, stock: 5 });
  await addVoucher(salon, { code: 'SPRING10', value: 10 });
  await sellCard(salon, await addCourseTemplate(salon, { name: 'Ten massages', serviceId: service.id }), customerId);
  await sellCard(salon, await addPrepaidTemplate(salon, { name: 'Silver card' }), customerId);
  const invoice = await checkOut(salon, {
    customerId,
    lines: [
      createProductLine(product, { qty: 2 }),
      createServiceLine(service, { performerId: salon.staff.practitioner.id }),
    ],
    voucherCode: 'SPRING10',
    payments: [{ method: 'card', amount: 600_000 }],
    tip: { amount: 20_000, method: 'cash' },
  });
  await refundInvoice(salon, invoice.id, { lines: [{ index: 0, qty: 1, restock: true }] });
  await voidInvoice(salon, (await checkOut(salon, { lines: [createServiceLine(service)] })).id);
  await salon.runCommand('writeOffDebt', { customerId, amount: 10_000, reason: 'Goodwill' });
  await addOpeningDebt(salon, { customerId, amount: 70_000 });
  await addPayAdjustment(salon, { kind: 'bonus', amount: 100_000 });
  await payPayroll(salon, '2027-03');
  return { ...salon, corruptedSnapshots: [] };
}

/** Returns the reference of the only record in `collection` that has `fields`, for `restoreRecords` to restore. */
export async function getRefToCorrupt(salon, collection, fields) {
  const where = Object.entries(fields).map(([fieldName, value]) => [fieldName, '==', value]);
  const records = await salon.listRecords(collection, { where });
  expect(records).toHaveLength(1);
  const snapshot = await salon.ref.collection(collection).doc(records[0].id).get();
  salon.corruptedSnapshots.push(snapshot);
  return snapshot.ref;
}

export async function restoreRecords(salon) {
  await Promise.all(salon.corruptedSnapshots.splice(0).map((snapshot) => snapshot.ref.set(snapshot.data())));
}

export async function listFindings(salon, check) {
  const [{ findings }] = await runBookCheck({
    fetchPage: (input) => salon.runCommand('checkBooks', input),
    startResults: INITIAL_RESULTS.filter((result) => result.check === check),
  });
  return findings;
}
