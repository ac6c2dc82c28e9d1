import { INITIAL_RESULTS, runBookCheck } from '../../../functions/domain/audit/bookCheck.js';
import { addCourseTemplate, addPrepaidTemplate, addService, addVoucher } from '../../support/catalogBuilders.js';
import { listBookFindings } from '../../support/bookCheck.js';
import { addProduct } from '../../support/inventoryBuilders.js';
import { addOpeningDebt, refundInvoice, voidInvoice } from '../../support/invoiceBuilders.js';
import { addPayAdjustment, payPayroll } from '../../support/payrollBuilders.js';
import { checkOut, createProductLine, createServiceLine, sellCard } from '../../support/saleBuilders.js';
import { createTestSalon } from '../../support/testSalon.js';

let salon;
let corruptedSnapshots = [];

// Invoices 1 and 2 sell cards. Invoice 3 has a voucher, a tip, debt and a refund. Invoice 4 is void.
beforeAll(async () => {
  salon = await createTestSalon({ acceptsTips: true });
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
});

afterEach(async () => {
  await Promise.all(corruptedSnapshots.map((snapshot) => snapshot.ref.set(snapshot.data())));
  corruptedSnapshots = [];
});

/** Returns the reference of the only record in `collection` that has `fields`. It is restored after the test. */
async function getRefToCorrupt(collection, fields) {
  const where = Object.entries(fields).map(([fieldName, value]) => [fieldName, '==', value]);
  const records = await salon.listRecords(collection, { where });
  expect(records).toHaveLength(1);
  const snapshot = await salon.ref.collection(collection).doc(records[0].id).get();
  corruptedSnapshots.push(snapshot);
  return snapshot.ref;
}

async function listFindings(check) {
  const [{ findings }] = await runBookCheck({
    fetchPage: (input) => salon.runCommand('checkBooks', input),
    startResults: INITIAL_RESULTS.filter((result) => result.check === check),
  });
  return findings;
}

test('books that only commands have written have no findings', async () => {
  expect(await listBookFindings(salon)).toEqual([]);
});

test.each`
  check                  | collection            | match                  | field                  | label                         | figure            | expected
  ${'invoices'}          | ${'invoices'}         | ${{ number: 3 }}       | ${'total'}             | ${'Invoice 3'}                | ${'total'}        | ${990_000}
  ${'invoices'}          | ${'invoices'}         | ${{ number: 3 }}       | ${'discount'}          | ${'Invoice 3'}                | ${'discount'}     | ${110_000}
  ${'invoices'}          | ${'invoices'}         | ${{ number: 3 }}       | ${'paid'}              | ${'Invoice 3'}                | ${'paid'}         | ${600_000}
  ${'invoices'}          | ${'invoices'}         | ${{ number: 3 }}       | ${'debt'}              | ${'Invoice 3'}                | ${'debt'}         | ${110_000}
  ${'invoices'}          | ${'invoices'}         | ${{ number: 3 }}       | ${'writtenOff'}        | ${'Invoice 3'}                | ${'writtenOff'}   | ${10_000}
  ${'invoices'}          | ${'invoices'}         | ${{ number: 3 }}       | ${'refunded'}          | ${'Invoice 3'}                | ${'refunded'}     | ${270_000}
  ${'invoices'}          | ${'invoices'}         | ${{ number: 3 }}       | ${'tip'}               | ${'Invoice 3'}                | ${'tips'}         | ${20_000}
  ${'invoices'}          | ${'invoices'}         | ${{ number: null }}    | ${'total'}             | ${'Opening debt'}             | ${'settledTotal'} | ${70_000}
  ${'invoiceNumbers'}    | ${'counters'}         | ${{ value: 4 }}        | ${'value'}             | ${'End of the numbering'}     | ${'lastNumber'}   | ${4}
  ${'creditNoteNumbers'} | ${'counters'}         | ${{ value: 1 }}        | ${'value'}             | ${'End of the numbering'}     | ${'lastNumber'}   | ${1}
  ${'customers'}         | ${'customerAccounts'} | ${{}}                  | ${'debt'}              | ${'Linh Tran'}                | ${'debt'}         | ${180_000}
  ${'customers'}         | ${'customerAccounts'} | ${{}}                  | ${'totalSpent'}        | ${'Linh Tran'}                | ${'totalSpent'}   | ${5_720_000}
  ${'cards'}             | ${'cards'}            | ${{ kind: 'course' }}  | ${'sessionsLeft'}      | ${'Ten massages'}             | ${'sessionsLeft'} | ${10}
  ${'cards'}             | ${'cards'}            | ${{ kind: 'course' }}  | ${'unusedValue'}       | ${'Ten massages'}             | ${'unusedValue'}  | ${4_000_000}
  ${'cards'}             | ${'cards'}            | ${{ kind: 'prepaid' }} | ${'balance'}           | ${'Silver card'}              | ${'balance'}      | ${1_000_000}
  ${'vouchers'}          | ${'vouchers'}         | ${{}}                  | ${'used'}              | ${'SPRING10'}                 | ${'used'}         | ${1}
  ${'stock'}             | ${'products'}         | ${{}}                  | ${'stock'}             | ${'Argan oil'}                | ${'stock'}        | ${4}
  ${'stock'}             | ${'products'}         | ${{}}                  | ${'stockValue'}        | ${'Argan oil'}                | ${'stockValue'}   | ${400_000}
  ${'accounts'}          | ${'totals'}           | ${{}}                  | ${'accounts.terminal'} | ${null}                       | ${'balance'}      | ${600_000}
  ${'accounts'}          | ${'totals'}           | ${{}}                  | ${'debt'}              | ${'All customers’ debt'}      | ${'debt'}         | ${180_000}
  ${'earnings'}          | ${'commissionTotals'} | ${{}}                  | ${'commission'}        | ${'Priya Patel · March 2027'} | ${'commission'}   | ${50_000}
  ${'payrolls'}          | ${'payrolls'}         | ${{}}                  | ${'payable'}           | ${'Priya Patel · March 2027'} | ${'payable'}      | ${170_000}
  ${'payrolls'}          | ${'payrolls'}         | ${{}}                  | ${'adjustments'}       | ${'Priya Patel · March 2027'} | ${'adjustments'}  | ${100_000}
  ${'days'}              | ${'dayTotals'}        | ${{}}                  | ${'revenue'}           | ${'1 March 2027'}             | ${'revenue'}      | ${5_720_000}
  ${'days'}              | ${'dayTotals'}        | ${{}}                  | ${'received.transfer'} | ${'1 March 2027'}             | ${'received'}     | ${0}
`('a wrong $collection $field is a finding of $check', async ({ check, collection, match, field, ...finding }) => {
  const { label, figure, expected } = finding;
  await (await getRefToCorrupt(collection, match)).update({ [field]: 7 });

  expect(await listFindings(check)).toMatchObject([
    { label, mismatches: expect.arrayContaining([expect.objectContaining({ figure, stored: 7, expected })]) },
  ]);
});

test.each`
  check               | collection            | match                      | finding
  ${'invoices'}       | ${'payments'}         | ${{ method: 'card' }}      | ${{ label: 'Invoice 3' }}
  ${'invoices'}       | ${'revenueEntries'}   | ${{ event: 'void' }}       | ${{ label: 'Invoice 4' }}
  ${'invoiceNumbers'} | ${'invoices'}         | ${{ number: 2 }}           | ${{ label: 'Invoice 3' }}
  ${'invoiceNumbers'} | ${'invoices'}         | ${{ number: 4 }}           | ${{ label: 'End of the numbering' }}
  ${'customers'}      | ${'debtMoves'}        | ${{ purpose: 'opening' }}  | ${{ label: 'Linh Tran' }}
  ${'customers'}      | ${'customerAccounts'} | ${{}}                      | ${{ label: 'Linh Tran' }}
  ${'cards'}          | ${'cardMoves'}        | ${{ cardKind: 'prepaid' }} | ${{ label: 'Silver card' }}
  ${'stock'}          | ${'stockMoves'}       | ${{ event: 'sale' }}       | ${{ label: 'Argan oil' }}
  ${'accounts'}       | ${'cashEntries'}      | ${{ account: 'terminal' }} | ${{ refId: 'terminal' }}
  ${'earnings'}       | ${'commissionTotals'} | ${{}}                      | ${{ month: '2027-03' }}
  ${'payrolls'}       | ${'payAdjustments'}   | ${{}}                      | ${{ month: '2027-03' }}
  ${'payrolls'}       | ${'cashEntries'}      | ${{ countsAs: 'expense' }} | ${{ month: '2027-03' }}
  ${'days'}           | ${'dayTotals'}        | ${{}}                      | ${{ label: '1 March 2027' }}
`('a record missing from $collection is a finding of $check', async ({ check, collection, match, finding }) => {
  await (await getRefToCorrupt(collection, match)).delete();

  expect(await listFindings(check)).toMatchObject([finding]);
});

test('a repeated invoice number is a finding', async () => {
  await (await getRefToCorrupt('invoices', { number: 2 })).update({ number: 1 });

  const [finding] = await listFindings('invoiceNumbers');

  expect(finding).toMatchObject({ label: 'Invoice 1', mismatches: [{ stored: 1, expected: 2 }] });
});

test('money received that revenue does not explain is a finding even when the day totals include it', async () => {
  await (await getRefToCorrupt('payments', { method: 'card' })).update({ amount: 600_001 });
  await (await getRefToCorrupt('dayTotals', {})).update({ 'received.card': 600_001, 'byMethod.card': 600_001 });

  expect(await listFindings('days')).toMatchObject([
    { mismatches: [{ figure: 'receivedAgainstRevenue', stored: 5_620_001, expected: 5_620_000 }] },
  ]);
});
