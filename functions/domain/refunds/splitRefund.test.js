import fc from 'fast-check';
import { allocateAmount, sumAmounts } from '../money/arithmetic.js';
import { splitRefund } from './splitRefund.js';

const createPayments = ({ prepaid, cash }) => [
  { method: 'prepaid', customerCardId: 'silver', amount: prepaid },
  { method: 'cash', customerCardId: null, amount: cash },
];

function splitWholeLine({ lines, index, prepaid, cash, debt }) {
  const refundLines = [{ line: lines[index], total: lines[index].total }];
  const invoice = { lines: lines.map((line) => ({ ...line, refundedAmount: 0 })) };
  return splitRefund({ invoice, refundLines, payments: createPayments({ prepaid, cash }), debt });
}

describe('a gift voucher of 600 and a service of 400, paid by 400 prepaid and 400 cash', () => {
  const sale = {
    lines: [{ total: 600, cardKind: 'prepaid' }, { total: 400 }],
    prepaid: 400,
    cash: 400,
    debt: 200,
  };

  test('returns no balance for the gift voucher', () => {
    expect(splitWholeLine({ ...sale, index: 0 })).toMatchObject({
      debtCleared: 200,
      returns: [{ method: 'cash', amount: 400 }],
    });
  });

  test('does not let the balance clear the debt on the gift voucher', () => {
    expect(splitWholeLine({ ...sale, index: 1 })).toMatchObject({
      debtCleared: 0,
      returns: [{ method: 'prepaid', amount: 400 }],
    });
  });
});

test('clears the debt first when the balance is too small to reach every line', () => {
  const sale = {
    lines: [
      { total: 900, prepaidPaid: 1 },
      { total: 100, prepaidPaid: 0 },
    ],
    prepaid: 1,
    cash: 0,
    debt: 999,
  };

  expect(splitWholeLine({ ...sale, index: 0 })).toMatchObject({ debtCleared: 900, returns: [] });
});

describe('any line of any sale', () => {
  const amountArbitrary = fc.nat(5_000_000_000);
  const saleArbitrary = fc
    .record({
      weights: fc.array(fc.integer({ min: 1, max: 100 }), { minLength: 1, maxLength: 4 }),
      prepaid: amountArbitrary,
      cash: amountArbitrary,
      debt: amountArbitrary,
    })
    .map(({ weights, ...amounts }) => {
      const totals = allocateAmount(amounts.prepaid + amounts.cash + amounts.debt, weights);
      const lines = totals.map((total) => ({ total }));
      return { ...amounts, lines, index: 0 };
    });
  const assertForAnySale = (check) =>
    fc.assert(
      fc.property(saleArbitrary, (sale) => check(sale, splitWholeLine(sale))),
      { seed: 2027, numRuns: 500 },
    );

  test('is split without loss', () => {
    assertForAnySale((sale, { debtCleared, returns }) => {
      expect(debtCleared + sumAmounts(returns)).toBe(sale.lines[0].total);
    });
  });

  test('returns no more to a method than it paid', () => {
    assertForAnySale((sale, { returns }) => {
      expect(returns.filter(({ method, amount }) => amount > sale[method])).toEqual([]);
    });
  });
});
