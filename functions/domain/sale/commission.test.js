import { computeCommission, getCommissionBase } from './commission.js';

describe('computeCommission', () => {
  const serviceLine = {
    kind: 'service',
    qty: 2,
    commissionBase: 1_000_000,
    commissionRule: { type: 'percent', value: 10 },
  };
  const productLine = { kind: 'product', qty: 1, commissionBase: 300_000, commissionRule: null };

  test('a service earns its own rule when the performer has no rate', () => {
    expect(computeCommission(serviceLine, { service: null, product: 50 })).toBe(100_000);
  });

  test.each([
    [20, 200_000],
    [0, 0],
  ])("the performer's rate of %d percent replaces the service's rule", (rate, commission) => {
    expect(computeCommission(serviceLine, { service: rate })).toBe(commission);
  });

  test('a fixed commission is per unit', () => {
    expect(computeCommission({ ...serviceLine, commissionRule: { type: 'fixed', value: 30_000 } })).toBe(60_000);
  });

  test('a product earns nothing by default', () => {
    expect(computeCommission(productLine)).toBe(0);
  });

  test("a product earns the seller's product rate", () => {
    expect(computeCommission(productLine, { service: 20, product: 5 })).toBe(15_000);
  });
});

describe('getCommissionBase', () => {
  const line = { qty: 1, subtotal: 500_000, discount: 50_000 };

  test("is the line's price by default", () => {
    expect(getCommissionBase(line, { business: { commissionBase: 'price' } })).toBe(500_000);
  });

  test('is the discounted price when the business pays on what was paid', () => {
    expect(getCommissionBase(line, { business: { commissionBase: 'paid' } })).toBe(450_000);
  });

  test("is a session's share of its course when the business pays on what was paid", () => {
    const courseCard = { pricePaid: 4_000_000, sessions: 10 };

    expect(getCommissionBase(line, { business: { commissionBase: 'paid' }, courseCard })).toBe(400_000);
  });
});
