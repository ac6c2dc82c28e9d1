import { getRateInMonth, planPayRates } from './payRates.js';

const existing = {
  rates: [
    { fromMonth: '2027-01', payBasis: 'hourly', baseRate: 50_000 },
    { fromMonth: '2027-06', payBasis: 'hourly', baseRate: 70_000 },
  ],
  commissionRates: { service: 20, product: 5, card: null },
};

function planEdit(input) {
  return planPayRates({ existing, input, currentMonth: '2027-03' });
}

test('applies a new rate from the current month by default', () => {
  expect(getRateInMonth(planEdit({ baseRate: 60_000 }), '2027-03')).toEqual({ payBasis: 'hourly', baseRate: 60_000 });
});

test('keeps the rate of earlier months', () => {
  expect(getRateInMonth(planEdit({ baseRate: 60_000 }), '2027-02').baseRate).toBe(50_000);
});

test('replaces the rates from the stated month onwards', () => {
  expect(planEdit({ baseRate: 60_000, rateFrom: '2027-02' }).rates).toEqual([
    { fromMonth: '2027-01', payBasis: 'hourly', baseRate: 50_000 },
    { fromMonth: '2027-02', payBasis: 'hourly', baseRate: 60_000 },
  ]);
});

test('keeps a future raise when the current rate is resent', () => {
  expect(planEdit({ payBasis: 'hourly', baseRate: 50_000 }).rates).toEqual(existing.rates);
});

test('changes only the commission rates that are sent', () => {
  const { commissionRates } = planEdit({ commissionRates: { service: null, card: 2 } });

  expect(commissionRates).toEqual({ service: null, product: 5, card: 2 });
});
