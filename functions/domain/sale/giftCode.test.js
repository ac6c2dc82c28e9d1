import { normalizeGiftCode } from './giftCode.js';

test.each(['7K01-M2XA-9QRT', ' 7k01 m2xa 9qrt ', '7KOLM2XA9QRT'])('normalizes "%s" to the stored form', (text) => {
  expect(normalizeGiftCode(text)).toBe('7K01-M2XA-9QRT');
});
