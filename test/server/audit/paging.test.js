import { range } from 'remeda';
import { runBookCheck } from '../../../functions/domain/audit/bookCheck.js';
import { DAY_MS } from '../../../functions/domain/time/durations.js';
import { listBookFindings } from '../../support/bookCheck.js';
import { addCashEntry } from '../../support/cashBookBuilders.js';
import { addProduct } from '../../support/inventoryBuilders.js';
import { checkOut, createProductLine } from '../../support/saleBuilders.js';
import { createTestSalon } from '../../support/testSalon.js';

let salon;
beforeEach(async () => {
  salon = await createTestSalon({ subscriptionStatus: 'active' });
});

const fetchPage = (input) => salon.runCommand('checkBooks', input);

async function writeRecords(collection, records) {
  const batch = salon.dependencies.db.batch();
  records.forEach((record) => batch.create(salon.ref.collection(collection).doc(), record));
  await batch.commit();
}

test('a sale made during every page causes no finding', async () => {
  const { id: customerId } = await salon.runCommand('saveCustomer', { name: 'Linh Tran' });
  const product = await addProduct(salon, { price: 300_000, stock: 100 });
  const saleInput = {
    customerId,
    lines: [createProductLine(product)],
    payments: [{ method: 'cash', amount: 100_000 }],
    expectedTotal: 300_000,
  };

  const results = await runBookCheck({
    async fetchPage(input) {
      const [page] = await Promise.all([fetchPage(input), checkOut(salon, saleInput)]);
      return page;
    },
  });

  expect(results.flatMap((result) => result.findings)).toEqual([]);
});

test('a day without totals is found between two pages of days', async () => {
  for (let dayIndex = 0; dayIndex < 16; dayIndex += 1) {
    await addCashEntry(salon);
    salon.clock.now += DAY_MS;
  }
  await salon.ref.collection('dayTotals').doc('2027-03-15').delete();

  expect(await listBookFindings(salon)).toMatchObject([{ check: 'days', refId: '2027-03-15' }]);
});

test('a gap in the numbers is found between two pages', async () => {
  const numbers = [...range(1, 2001), 2002];
  await writeRecords(
    'creditNotes',
    numbers.map((number) => ({ number })),
  );
  await salon.ref.collection('counters').doc('creditNotes').set({ value: 2002 });

  expect(await listBookFindings(salon)).toMatchObject([
    { label: 'Credit note 2002', mismatches: [{ expected: 2001 }] },
  ]);
});

test('a ledger that exceeds one batch is summed once', async () => {
  const visitMove = { day: '2027-03-01', status: 'completed', count: 1 };
  await writeRecords('visitMoves', Array(1001).fill(visitMove));

  const { findings } = await fetchPage({ check: 'days' });

  expect(findings).toMatchObject([{ mismatches: [{ figure: 'visits', expected: 1001 }] }]);
});

test('fractional quantities that cancel out cause no finding', async () => {
  const product = await addProduct(salon, { stock: 0.3 });
  const lines = [createProductLine(product, { qty: 0.1 })];
  for (let saleIndex = 0; saleIndex < 3; saleIndex += 1) await checkOut(salon, { lines });

  expect((await fetchPage({ check: 'stock' })).findings).toEqual([]);
});
