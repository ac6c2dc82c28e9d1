import fc from 'fast-check';
import { ACCOUNTS, getSignedAmount } from '../posting/accounts.js';
import { sumDayTotals } from '../posting/dayTotals.js';
import { addRunningBalances, buildStatement } from './statement.js';

const balances = { accounts: { drawer: 550, bank: 70 } };
const dayTotals = [
  { accounts: { drawer: { in: 500, out: 100 }, bank: { in: 70 } } },
  { accounts: { drawer: { out: 50 } } },
  { visits: { no_show: 1 } },
];

describe('buildStatement', () => {
  test('derives the opening balance of one account', () => {
    expect(buildStatement({ dayTotals, balances }, 'drawer')).toEqual({
      opening: 200,
      moneyIn: 500,
      moneyOut: 150,
      closing: 550,
    });
  });

  test('sums all accounts when account is null', () => {
    expect(buildStatement({ dayTotals, balances }, null)).toMatchObject({ moneyIn: 570, moneyOut: 150 });
  });
});

describe('addRunningBalances', () => {
  test('gives each entry the balance after it', () => {
    const entries = [
      { type: 'revenue', amount: 185 },
      { type: 'expense', amount: 48 },
      { type: 'revenue', amount: 60 },
    ];

    expect(addRunningBalances(entries, 612).map((entry) => entry.balanceAfter)).toEqual([612, 427, 475]);
  });

  test('ends at the opening balance that the day totals give', () => {
    const entryArbitrary = fc.record({
      day: fc.constantFrom('2027-03-01', '2027-03-02'),
      account: fc.constantFrom(...ACCOUNTS),
      type: fc.constantFrom('revenue', 'expense'),
      amount: fc.integer({ min: 1 }),
    });
    const property = fc.property(fc.array(entryArbitrary, { minLength: 1 }), fc.integer(), (cashEntries, closing) => {
      const totals = Object.values(sumDayTotals({ cashEntries }));
      const oldestEntry = addRunningBalances(cashEntries, closing).at(-1);

      expect(oldestEntry.balanceAfter - getSignedAmount(oldestEntry)).toBe(
        buildStatement({ dayTotals: totals, balances: { accounts: { bank: closing } } }, null).opening,
      );
    });

    fc.assert(property, { seed: 20270301 });
  });
});
