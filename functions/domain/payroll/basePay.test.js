import fc from 'fast-check';
import { sumBy } from 'remeda';
import { STAFF_DEFAULTS } from '../staff/defaults.js';
import { HOUR_MS } from '../time/durations.js';
import { createShift, listShiftMonths } from '../timekeeping/shifts.js';
import { computeBasePay } from './basePay.js';

function createClosedShift(clockIn, clockOut, fields) {
  return createShift({ clockIn: Date.parse(clockIn), clockOut: Date.parse(clockOut), ...fields });
}

function computePay({ payBasis = 'hourly', baseRate = 50_000, memberFields, ...facts }) {
  return computeBasePay({
    member: { ...STAFF_DEFAULTS, ...memberFields },
    payRates: { rates: [{ fromMonth: '2027-01', payBasis, baseRate }] },
    shifts: [],
    month: '2027-03',
    timezone: 'Asia/Ho_Chi_Minh',
    ...facts,
  });
}

describe('hourly pay', () => {
  test('counts 9 hours for 22:00 to 06:00 when daylight saving time ends', () => {
    const shifts = [createClosedShift('2027-10-30T22:00+02:00', '2027-10-31T06:00+01:00')];

    expect(computePay({ shifts, month: '2027-10', timezone: 'Europe/Berlin' }).hours).toBe(9);
  });

  test.each([
    ['2027-01', 100_000],
    ['2027-02', 300_000],
  ])('splits a shift at the month boundary: %s pays %i', (month, expectedBase) => {
    const shifts = [createClosedShift('2027-01-31T22:00+07:00', '2027-02-01T06:00+07:00')];

    expect(computePay({ shifts, month }).base).toBe(expectedBase);
  });

  test('sums the time before rounding', () => {
    const shifts = [
      createClosedShift('2027-03-01T09:00+07:00', '2027-03-01T09:15+07:00'),
      createClosedShift('2027-03-02T09:00+07:00', '2027-03-02T09:15+07:00'),
    ];

    expect(computePay({ shifts, baseRate: 2_750 }).base).toBe(1_375);
  });

  test.each([
    ['an open', { clockOut: null }],
    ['a flagged', { flags: ['too_long'] }],
    ['a removed', { isRemoved: true }],
  ])('excludes %s shift', (_, fields) => {
    const shifts = [createClosedShift('2027-03-01T09:00+07:00', '2027-03-01T17:00+07:00', fields)];

    expect(computePay({ shifts }).base).toBe(0);
  });

  test('assigns every millisecond of a shift to exactly one of its months', () => {
    const property = fc.property(
      fc.integer({ min: 0, max: 11 }),
      fc.integer({ min: -48 * HOUR_MS, max: 24 * HOUR_MS }),
      fc.integer({ min: 0, max: 48 * HOUR_MS }),
      fc.constantFrom('Asia/Ho_Chi_Minh', 'Europe/Berlin', 'America/New_York', 'Australia/Lord_Howe'),
      (monthIndex, offsetMs, durationMs, timezone) => {
        const clockIn = Date.UTC(2027, monthIndex, 1) + offsetMs;
        const shift = createShift({ clockIn, clockOut: clockIn + durationMs });
        const getWorkedMs = (month) => computePay({ shifts: [shift], month, timezone }).workedMs;

        expect(sumBy(listShiftMonths(shift, timezone), getWorkedMs)).toBe(durationMs);
      },
    );
    fc.assert(property, { seed: 1 });
  });
});

describe('monthly pay', () => {
  const memberFields = {
    startDay: '2027-02-15',
    inactivePeriods: [
      { lastDay: '2027-04-10', returnDay: '2027-06-20' },
      { lastDay: '2027-08-31', returnDay: null },
    ],
  };

  test.each([
    ['before the start', '2027-01', 0],
    ['of the start', '2027-02', 8_000_000],
    ['of the last day', '2027-04', 8_000_000],
    ['of an absence', '2027-05', 0],
    ['of the return', '2027-06', 8_000_000],
    ['after the end', '2027-09', 0],
  ])('in the month %s (%s) is %i', (_, month, expectedBase) => {
    expect(computePay({ payBasis: 'monthly', baseRate: 8_000_000, memberFields, month }).base).toBe(expectedBase);
  });

  test('is zero before the first rate', () => {
    expect(computePay({ payBasis: 'monthly', baseRate: 8_000_000, month: '2026-12' }).base).toBe(0);
  });
});
