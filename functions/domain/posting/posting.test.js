import { pick } from 'remeda';
import { assertBalanced } from './assertBalanced.js';
import { completePosting } from './completePosting.js';
import { sumDayTotals } from './dayTotals.js';
import { reverseRecords } from './ledgers.js';
import { flattenTotals } from './nestedTotals.js';

const TODAY = '2027-03-01';
const CONTEXT = { now: 1, today: TODAY, staffId: 'marco' };
const LINE = {
  kind: 'service',
  refId: 'massage',
  staffId: 'priya',
  qty: 1,
  revenue: 500,
  cardPaid: 0,
  tax: 0,
  discount: 0,
};
const PARTLY_PAID_SALE = {
  event: 'sale',
  revenueEntries: [{ invoiceCount: 1, lines: [LINE] }],
  payments: [{ method: 'card', purpose: 'sale', amount: 300 }],
  debtMoves: [{ purpose: 'sale', amount: 200 }],
};

test('a card payment posts a cash entry to the terminal', () => {
  expect(completePosting(PARTLY_PAID_SALE, CONTEXT).cashEntries).toMatchObject([
    { account: 'terminal', type: 'revenue', amount: 300 },
  ]);
});

test('a prepaid payment posts no cash entry', () => {
  const posting = { event: 'sale', payments: [{ method: 'prepaid', purpose: 'sale', amount: 300 }] };

  expect(completePosting(posting, CONTEXT).cashEntries).toEqual([]);
});

test('assertBalanced throws when revenue exceeds payments and debt', () => {
  const records = completePosting({ ...PARTLY_PAID_SALE, debtMoves: [] }, CONTEXT);

  expect(() => assertBalanced(records)).toThrow('{"revenue":500,"paymentsAndDebt":300}');
});

test('sumDayTotals holds every figure that a sale moves, and no other', () => {
  expect(sumDayTotals(completePosting(PARTLY_PAID_SALE, CONTEXT))[TODAY]).toEqual({
    revenue: 500,
    invoiceCount: 1,
    byItem: { service: { massage: { qtyThousandths: 1000, revenue: 500 } } },
    byStaff: { priya: { revenue: 500 } },
    byMethod: { card: 300, account: 200 },
    received: { card: 300 },
    debt: { sale: 200 },
    accounts: { terminal: { in: 300 } },
  });
});

test('reverseRecords brings every total back to zero', () => {
  const saleRecords = completePosting(PARTLY_PAID_SALE, CONTEXT);
  const reversal = { event: 'void', ...reverseRecords(pick(saleRecords, ['revenueEntries', 'payments', 'debtMoves'])) };

  const { accounts, ...totals } = sumDayTotals(completePosting(reversal, CONTEXT), sumDayTotals(saleRecords))[TODAY];

  expect(flattenTotals(totals).filter(([, value]) => value !== 0)).toEqual([]);
  expect(accounts).toEqual({ terminal: { in: 300, out: 300 } });
});

test('sumDayTotals accepts a category named like an inherited property', () => {
  const cashEntries = [
    { day: TODAY, type: 'expense', amount: 5, account: 'drawer', category: 'constructor', countsAs: 'expense' },
  ];

  expect(sumDayTotals({ cashEntries })[TODAY].expenses.constructor).toBe(5);
});
