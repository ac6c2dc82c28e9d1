import { sumBy } from 'remeda';
import { sumDayTotals } from '../../../functions/domain/posting/dayTotals.js';
import { LEDGERS } from '../../../functions/domain/posting/ledgers.js';
import { flattenTotals, sumNestedTotals } from '../../../functions/domain/posting/nestedTotals.js';
import { computeBreakdowns } from '../../../functions/domain/reports/breakdowns.js';
import { computeFigures } from '../../../functions/domain/reports/figures.js';
import { addCompletedAppointment } from '../../support/appointmentBuilders.js';
import { addSalesHistory, SALES_HISTORY_SETTINGS } from '../../support/reportBuilders.js';
import { createTestSalon } from '../../support/testSalon.js';

// Course 4,320,000 + prepaid card 1,000,000 + massages 540,000 and 140,000 + one bottle of oil 330,000.
const EXPECTED_REVENUE = 6_330_000;

let salon;
let dayTotals;
let figures;
let breakdowns;
beforeAll(async () => {
  salon = await createTestSalon(SALES_HISTORY_SETTINGS);
  await addCompletedAppointment(salon);
  await addSalesHistory(salon);

  dayTotals = await salon.listRecords('dayTotals');
  figures = computeFigures(sumNestedTotals(dayTotals));
  const { services, products, cards, staff, methods } = computeBreakdowns(sumNestedTotals(dayTotals));
  const days = dayTotals.map(computeFigures).map(({ revenue, cardPaid }) => ({ amount: revenue, cardPaid }));
  breakdowns = { day: days, item: [...services, ...products, ...cards], staff, method: methods };
});

function indexNonZeroValues(totalsByDay) {
  const nonZeroValues = flattenTotals(totalsByDay).filter(([, value]) => value !== 0);
  return Object.fromEntries(nonZeroValues.map(([path, value]) => [path.join('/'), value]));
}

test('revenue counts a card when it is sold and not when it is spent', () => {
  expect(figures.revenue).toBe(EXPECTED_REVENUE);
});

test.each(['day', 'item', 'staff', 'method'])('revenue by %s adds up to the same revenue', (dimension) => {
  expect(sumBy(breakdowns[dimension], (row) => row.amount)).toBe(EXPECTED_REVENUE);
});

test.each(['day', 'item', 'staff', 'method'])('revenue by %s shows what cards paid', (dimension) => {
  expect(sumBy(breakdowns[dimension], (row) => row.cardPaid)).toBe(940_000);
});

test('a void and a refund count on the day they are made', () => {
  expect(breakdowns.day.map((row) => row.amount)).toEqual([7_060_000, -730_000]);
});

test('profit deducts tax, expenses and the write-off', () => {
  expect(figures).toMatchObject({
    tax: 430_000,
    otherIncome: 300_000,
    expenses: 150_000,
    writtenOff: 70_000,
    profit: 5_980_000,
  });
});

test('sales on account, collections and tips explain the money received', () => {
  expect(figures).toMatchObject({ soldOnAccount: 470_000, debtCollected: 200_000, tips: 50_000, received: 6_110_000 });
});

test('money received equals revenue + tips − growth of debt − write-offs', async () => {
  const { debt } = await salon.getRecord('totals', 'balances');

  expect(figures.received).toBe(figures.revenue + figures.tips - debt - figures.writtenOff);
});

test('the average sale leaves out the voided invoice', () => {
  expect(figures).toMatchObject({ invoiceCount: 5, averageSale: 1_266_000 });
});

test('a customer is new on the day of their first invoice and returning afterwards', () => {
  expect(figures).toMatchObject({ newCustomerCount: 1, returningCustomerCount: 1 });
});

test('a completed appointment counts as a visit', () => {
  expect(figures.visitCount).toBe(1);
});

test('day totals rebuilt from the ledgers equal the stored ones', async () => {
  const ledgerEntries = await Promise.all(LEDGERS.map(async (ledger) => [ledger, await salon.listRecords(ledger)]));
  const storedTotals = Object.fromEntries(dayTotals.map((totals) => [totals.day, totals]));

  const rebuiltTotals = sumDayTotals(Object.fromEntries(ledgerEntries));

  expect(indexNonZeroValues(rebuiltTotals)).toEqual(indexNonZeroValues(storedTotals));
});
