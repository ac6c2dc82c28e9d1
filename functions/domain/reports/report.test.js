import fc from 'fast-check';
import { sumBy } from 'remeda';
import { sumDayTotals } from '../posting/dayTotals.js';
import { addDays } from '../time/days.js';
import { buildReport } from './report.js';

const range = { fromDay: '2027-01-01', toDay: '2027-12-31' };

test('a breakdown row carries its amount of the period before', () => {
  const dayTotals = [{ day: '2027-03-01', expenses: { Rent: 900, Laundry: 50 } }];
  const previousDayTotals = [{ day: '2026-03-01', expenses: { Rent: 800 } }];

  expect(buildReport({ range, dayTotals, previousDayTotals }).breakdowns.expenses).toMatchObject([
    { id: 'Rent', amount: 900, previousAmount: 800 },
    { id: 'Laundry', amount: 50, previousAmount: 0 },
  ]);
});

test('revenue by interval, day, item and staff equals the sum of any sales and refunds', () => {
  const lineArbitrary = fc.record({
    day: fc.nat(364).map((offset) => addDays(range.fromDay, offset)),
    kind: fc.constantFrom('service', 'product', 'card'),
    refId: fc.constantFrom('item1', 'item2'),
    staffId: fc.constantFrom('staff1', 'staff2'),
    qty: fc.constant(1),
    revenue: fc.integer(),
  });
  const property = fc.property(fc.array(lineArbitrary), (lines) => {
    const totalsByDay = sumDayTotals({ revenueEntries: lines.map((line) => ({ day: line.day, lines: [line] })) });
    const dayTotals = Object.entries(totalsByDay).map(([day, totals]) => ({ day, ...totals }));
    const sumRevenue = (rows) => sumBy(rows, (row) => row.revenue ?? row.amount);

    const { intervals, days, breakdowns } = buildReport({ range, dayTotals, previousDayTotals: [] });

    const items = [...breakdowns.services, ...breakdowns.products, ...breakdowns.cards];
    expect([intervals, days, items, breakdowns.staff].map(sumRevenue)).toEqual(Array(4).fill(sumRevenue(lines)));
  });

  fc.assert(property, { seed: 20270301 });
});
