import { CELL_TYPES, cleanCell } from './index.js';

const OPTIONS = {
  business: { country: 'US', currency: 'USD' },
  today: '2027-03-01',
  dateOrder: 'dayFirst',
  decimalMark: '.',
};

const parseCell = (type, cell) => CELL_TYPES[type].parse(cleanCell(cell, type), OPTIONS);

test.each([
  ...[
    '1990-03-01',
    '1990/3/1',
    '19900301',
    '1.3.1990',
    '01/03/90',
    '1-Mar-90',
    '1st March 1990',
    'Thursday, March 1, 1990',
    'MAR 01 1990',
    '1990-03-01T00:00:00Z',
    '32933',
    32933,
  ].map((cell) => ['birthday', cell, '1990-03-01']),
  ['birthday', '--03-01', '--03-01'],
  ['birthday', '29 Feb', '--02-29'],
  ['expiry', '30/06/28', '2028-06-30'],
  ['phone', "'+12025550141", '+12025550141'],
  ['phone', '202-555-0141 ::: 202-555-0199', '+12025550141'],
  ...['$1,250.50', '1.250,50', '1 250,5 USD', '1250.5000', 1250.5].map((cell) => ['amount', cell, 125_050]),
  ['amount', '(12.00)', -1200],
  ...['1.2505E+03', '1,2505e3', '＄１，２５０．５０'].map((cell) => ['amount', cell, 125_050]),
  ['quantity', '2.5E-01', 0.25],
  ['percent', '1E+01', 10],
  ['phone', '（２０２）５５５－０１４１', '+12025550141'],
  ['expiry', '２０２８／０６／３０', '2028-06-30'],
  ['text', 'サロン１', 'サロン１'],
  ['text', 'Mia Ortega\0\0', 'Mia Ortega'],
  ...['90', '90 min', '1h30', '1 hr 30 mins', '1.5 hours', '1:30', '01:30:00'].map((cell) => ['duration', cell, 90]),
  ['flag', 'SUBSCRIBED', true],
  ['text', '="00123"', '00123'],
])('reads the %s cell %j as %j', (type, cell, expected) => {
  expect(parseCell(type, cell)).toBe(expected);
});

test.each([
  ['birthday', '31/02/1990'],
  ['birthday', '2031-01-01'],
  ['birthday', '1990'],
  ['phone', '1.20256E+10'],
  ['amount', '€12.00'],
  ['amount', '10-20'],
  ['amount', '50k'],
  ['amount', '1.23457E+11'],
  ['amount', '10²'],
  ['duration', 'varies'],
])('rejects the %s cell %j', (type, cell) => {
  expect(parseCell(type, cell)).toBeUndefined();
});
