import { range } from 'remeda';
import { runBookCheck } from '../../../functions/domain/audit/bookCheck.js';
import { getMonthRange, listMonths } from '../../../functions/domain/time/days.js';
import { DAY_MS } from '../../../functions/domain/time/durations.js';
import { listBookFindings } from '../../support/bookCheck.js';
import { addCashEntry } from '../../support/cashBookBuilders.js';
import { addService } from '../../support/catalogBuilders.js';
import { addProduct } from '../../support/inventoryBuilders.js';
import { checkOut, createProductLine, createServiceLine } from '../../support/saleBuilders.js';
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

test('a month without commission totals is found between two pages of earnings', async () => {
  const service = await addService(salon, { commissionType: 'fixed', commissionValue: 50_000 });
  const lines = [createServiceLine(service, { performerId: salon.staff.practitioner.id })];
  for (const month of listMonths('2027-03', '2028-04')) {
    salon.clock.now = Date.parse(getMonthRange(month).toDay);
    await checkOut(salon, { lines });
  }
  await salon.ref.collection('commissionTotals').doc(`${salon.staff.practitioner.id}_2028-03`).delete();

  expect(await listBookFindings(salon)).toMatchObject([{ check: 'earnings', month: '2028-03' }]);
});

test('ledger records are matched to their cards on every page', async () => {
  const { id: customerId } = await salon.runCommand('saveCustomer', { name: 'Linh Tran' });
  const fields = { kind: 'prepaid', name: 'Old card', customerId, creditValue: 5000, balance: 5000 };
  const rows = range(0, 151).map((index) => ({ fingerprint: `card-${index}`, fields }));
  const { id: importId } = await salon.runCommand('startImport', { kind: 'cards', fileName: 'a.csv', rowCount: 151 });
  await salon.runCommand('importRows', { kind: 'cards', importId, rows });

  expect(await listBookFindings(salon)).toEqual([]);
});
