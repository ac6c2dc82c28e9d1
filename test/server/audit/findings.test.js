import { listBookFindings } from '../../support/bookCheck.js';
import { createSalonWithBooks, getRefToCorrupt, listFindings, restoreRecords } from './salonWithBooks.js';

let salon;
beforeAll(async () => {
  salon = await createSalonWithBooks();
});
afterEach(() => restoreRecords(salon));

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
  await (await getRefToCorrupt(salon, collection, match)).update({ [field]: 7 });

  expect(await listFindings(salon, check)).toMatchObject([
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
  await (await getRefToCorrupt(salon, collection, match)).delete();

  expect(await listFindings(salon, check)).toMatchObject([finding]);
});

test('a repeated invoice number is a finding', async () => {
  await (await getRefToCorrupt(salon, 'invoices', { number: 2 })).update({ number: 1 });

  const [finding] = await listFindings(salon, 'invoiceNumbers');

  expect(finding).toMatchObject({ label: 'Invoice 1', mismatches: [{ stored: 1, expected: 2 }] });
});

test('money received that revenue does not explain is a finding even when the day totals include it', async () => {
  await (await getRefToCorrupt(salon, 'payments', { method: 'card' })).update({ amount: 600_001 });
  await (await getRefToCorrupt(salon, 'dayTotals', {})).update({ 'received.card': 600_001, 'byMethod.card': 600_001 });

  expect(await listFindings(salon, 'days')).toMatchObject([
    { mismatches: [{ figure: 'receivedAgainstRevenue', stored: 5_620_001, expected: 5_620_000 }] },
  ]);
});
