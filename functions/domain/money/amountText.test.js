import fc from 'fast-check';
import { formatMoney, formatPlainAmount, getCurrencySymbol, parseAmount } from './amountText.js';

describe('parseAmount', () => {
  test.each([
    ['VND', '500000', 500_000],
    ['VND', '500.000', 500_000],
    ['VND', '1 500 000', 1_500_000],
    ['KWD', '1.005', 1005],
    ['IQD', '1.5', 1500],
    ['EUR', '58,99', 5899],
    ['EUR', '1.234,5', 123_450],
    ['USD', '1,250', 125_000],
    ['USD', '1,250.50', 125_050],
    ['USD', '.5', 50],
    ['USD', '12.', 1200],
    ['INR', '12,34,567.80', 123_456_780],
  ])('reads %s "%s" as %i', (currency, text, expected) => {
    expect(parseAmount(text, currency)).toBe(expected);
  });

  test.each([
    ['VND', '12.50'],
    ['USD', '1.2345'],
    ['USD', '0.125'],
    ['USD', '1,2,3'],
    ['USD', '-5'],
    ['USD', '1e5'],
    ['USD', '.'],
    ['USD', '9'.repeat(20)],
  ])('rejects %s "%s"', (currency, text) => {
    expect(parseAmount(text, currency)).toBeNaN();
  });

  test('inverts formatPlainAmount', () => {
    const property = fc.property(
      fc.integer({ min: 0, max: 1e12 }),
      fc.constantFrom('VND', 'USD', 'KWD'),
      (amount, currency) => {
        expect(parseAmount(formatPlainAmount(amount, currency), currency)).toBe(amount);
      },
    );
    fc.assert(property, { seed: 20270108 });
  });
});

test.each([
  [186_500, 'USD', 'US', '$1,865.00'],
  [-800, 'USD', 'US', '−$8.00'],
  [500_000, 'VND', 'VN', '₫500,000'],
])('formatMoney shows %i %s in %s as %s', (amount, currency, country, expected) => {
  expect(formatMoney(amount, { currency, country })).toBe(expected);
});

test('getCurrencySymbol returns the symbol without digits', () => {
  expect(getCurrencySymbol({ currency: 'EUR', country: 'DE' })).toBe('€');
});
