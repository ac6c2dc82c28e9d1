import fc from 'fast-check';
import { sortBy } from 'remeda';
import { catchRefusal } from '../refusal.js';
import { HOUR_MS } from '../time/durations.js';
import { planClockEvent } from './clockEvents.js';
import { isOpenShift } from './shifts.js';

const NOW = Date.parse('2027-03-10T18:00Z');

/** Past events of one member in any order of arrival, as several offline devices would send them. */
const eventsArbitrary = fc.array(
  fc.record({
    direction: fc.constantFrom('in', 'out'),
    at: fc.integer({ min: 0, max: 48 }).map((hoursAgo) => NOW - hoursAgo * HOUR_MS),
  }),
  { minLength: 5, maxLength: 20 },
);

function applyEvents(events) {
  const shiftsById = {};
  for (const [index, input] of events.entries()) {
    const nearbyShifts = Object.values(shiftsById);
    const { result: shift } = catchRefusal(() =>
      planClockEvent({ newId: `shift-${index}`, input, nearbyShifts, now: NOW }),
    );
    if (shift) shiftsById[shift.id] = shift;
  }
  return Object.values(shiftsById);
}

test('no order of arrival leaves two open shifts', () => {
  const property = fc.property(eventsArbitrary, (events) => {
    expect(applyEvents(events).filter(isOpenShift).length).toBeLessThanOrEqual(1);
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

test('no order of arrival leaves overlapping shifts', () => {
  const getEnd = (shift) => shift.clockOut ?? Infinity;
  const property = fc.property(eventsArbitrary, (events) => {
    const shifts = sortBy(applyEvents(events), (shift) => shift.clockIn, getEnd);

    expect(shifts.filter((shift, index) => index > 0 && shift.clockIn < getEnd(shifts[index - 1]))).toEqual([]);
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
