import { formatCsv } from './csv.js';

test('keeps a cell that starts with = as text', () => {
  expect(formatCsv([['=SUM(A1)']])).toBe('\ufeff"\'=SUM(A1)"');
});

test('keeps a negative amount as a number', () => {
  expect(formatCsv([['-12.50']])).toBe('\ufeff-12.50');
});
