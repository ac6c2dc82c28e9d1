import fc from 'fast-check';
import { addDays } from '../time/days.js';
import { getCustomPeriod, getPresetPeriod } from './periods.js';

const toRange = ([fromDay, toDay]) => ({ fromDay, toDay });

test.each([
  ['today', '2027-03-01', ['2027-03-01', '2027-03-01'], ['2027-02-28', '2027-02-28']],
  ['yesterday', '2027-03-01', ['2027-02-28', '2027-02-28'], ['2027-02-27', '2027-02-27']],
  ['lastYear', '2027-03-01', ['2026-01-01', '2026-12-31'], ['2025-01-01', '2025-12-31']],
  ['week', '2027-01-07', ['2027-01-01', '2027-01-07'], ['2026-12-25', '2026-12-31']],
  ['month', '2027-03-10', ['2027-03-01', '2027-03-10'], ['2027-02-01', '2027-02-10']],
  ['month', '2027-03-30', ['2027-03-01', '2027-03-30'], ['2027-02-01', '2027-02-28']],
  ['lastMonth', '2027-03-10', ['2027-02-01', '2027-02-28'], ['2027-01-01', '2027-01-31']],
  ['year', '2028-02-29', ['2028-01-01', '2028-02-29'], ['2027-01-01', '2027-02-28']],
])('the preset %s on %s covers %j and compares with %j', (preset, today, range, previousRange) => {
  expect(getPresetPeriod(preset, today)).toEqual({ range: toRange(range), previousRange: toRange(previousRange) });
});

test('a calendar quarter is compared with the quarter before', () => {
  const { previousRange } = getCustomPeriod(toRange(['2027-04-01', '2027-06-30']));

  expect(previousRange).toEqual(toRange(['2027-01-01', '2027-03-31']));
});

test('the range before any custom range ends the day before it starts', () => {
  const property = fc.property(fc.nat(800), fc.nat(365), (startOffset, length) => {
    const fromDay = addDays('2027-01-01', startOffset);

    const { previousRange } = getCustomPeriod({ fromDay, toDay: addDays(fromDay, length) });

    expect(addDays(previousRange.toDay, 1)).toBe(fromDay);
  });

  fc.assert(property, { seed: 20270301 });
});
