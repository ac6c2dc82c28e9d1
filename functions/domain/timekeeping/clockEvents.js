// A clock event may arrive late from an offline device. It keeps its original time, and a doubtful time is
// flagged for the owner instead of being refused.
import { firstBy, unique } from 'remeda';
import { Refusal } from '../refusal.js';
import { DAY_MS, MINUTE_MS } from '../time/durations.js';
import { createShift, isLongShift, isOpenShift } from './shifts.js';

const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;
const MAX_ARRIVAL_DELAY_MS = DAY_MS;

function listEventFlags({ at, receivedAt }) {
  if (at - receivedAt > MAX_CLOCK_SKEW_MS) return ['future_time'];
  return receivedAt - at > MAX_ARRIVAL_DELAY_MS ? ['late_arrival'] : [];
}

function findPreviousShift(shifts, instant) {
  const earlierShifts = shifts.filter((shift) => shift.clockIn <= instant);
  return firstBy(earlierShifts, [(shift) => shift.clockIn, 'desc']);
}

function findNextShift(shifts, instant) {
  const laterShifts = shifts.filter((shift) => shift.clockIn > instant);
  return firstBy(laterShifts, (shift) => shift.clockIn);
}

function planClockIn({ newId, staffId, event, nearbyShifts }) {
  const isClockedIn = nearbyShifts.some(
    ({ clockIn, clockOut }) => clockIn <= event.at && event.at < (clockOut ?? Infinity),
  );
  if (isClockedIn) throw new Refusal('already_clocked_in');

  const flags = listEventFlags(event);
  const shift = createShift({ id: newId, staffId, clockIn: event.at, flags, clockEvents: [event] });

  // A shift that precedes a later one cannot stay open. It has zero length until its clock-out arrives.
  const hasLaterShift =
    nearbyShifts.some(isOpenShift) || findNextShift(nearbyShifts, event.at)?.clockIn <= event.receivedAt;
  return hasLaterShift ? { ...shift, clockOut: event.at, flags: [...flags, 'missing_clock_out'] } : shift;
}

function findShiftToClose(nearbyShifts, instant) {
  const previousShift = findPreviousShift(nearbyShifts, instant);
  return previousShift?.flags.includes('missing_clock_out') ? previousShift : nearbyShifts.find(isOpenShift);
}

function planClockOut({ event, nearbyShifts }) {
  const shift = findShiftToClose(nearbyShifts, event.at);
  if (!shift) throw new Refusal('not_clocked_in');

  const latestClockOut = findNextShift(nearbyShifts, shift.clockIn)?.clockIn ?? Infinity;
  const clockOut = Math.min(Math.max(event.at, shift.clockIn), latestClockOut);
  const flags = [...shift.flags.filter((flag) => flag !== 'missing_clock_out'), ...listEventFlags(event)];
  if (clockOut !== event.at) flags.push('conflicting_time');
  if (isLongShift({ clockIn: shift.clockIn, clockOut })) flags.push('too_long');
  return { ...shift, clockOut, flags: unique(flags), clockEvents: [...shift.clockEvents, event] };
}

/**
 * Returns the shift that a clock event opens or closes. `nearbyShifts` must hold the member's open shift and the
 * shifts adjacent to it and to `input.at`.
 */
export function planClockEvent({ newId, input: { staffId, direction, at }, nearbyShifts, now }) {
  const event = { direction, at, receivedAt: now };
  return direction === 'in'
    ? planClockIn({ newId, staffId, event, nearbyShifts })
    : planClockOut({ event, nearbyShifts });
}
