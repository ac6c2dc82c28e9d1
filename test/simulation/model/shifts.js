import { HOUR_MS, toMonth } from './calendar.js';
import { getTimeInMonth, listShifts, settleBasePay } from './pay.js';

const MAX_UNFLAGGED_MS = 16 * HOUR_MS;

export function findOpenShift(state, staffId) {
  return listShifts(state, staffId).find((shift) => !shift.clockOut);
}

export function needsReview(state, shift) {
  return shift.clockOut ? shift.isFlagged : state.now - shift.clockIn > MAX_UNFLAGGED_MS;
}

export function hasShiftToReview(state, staffId, month) {
  const isInMonth = (shift) =>
    shift.clockOut ? getTimeInMonth(state, shift, month) > 0 : toMonth(state.calendar.getDay(shift.clockIn)) === month;
  return listShifts(state, staffId).some((shift) => needsReview(state, shift) && isInMonth(shift));
}

function saveShift(state, shift) {
  state.shifts[shift.id] = shift;
  settleBasePay(state, shift.staffId);
}

export const SHIFT_RULES = {
  recordClockEvent: {
    accepts: (state, { staffId, direction }) =>
      state.staff[staffId].active && direction === (findOpenShift(state, staffId) ? 'out' : 'in'),
    apply(state, { staffId, at }, { id }) {
      const openShift = findOpenShift(state, staffId);
      if (!openShift) saveShift(state, { id, staffId, clockIn: at });
      else saveShift(state, { ...openShift, clockOut: at, isFlagged: at - openShift.clockIn > MAX_UNFLAGGED_MS });
    },
  },
  saveTimeEntry: {
    accepts(state, { id, staffId, clockIn, clockOut }) {
      const overlaps = (other) => other.id !== id && other.clockIn < clockOut && clockIn < (other.clockOut ?? Infinity);
      return !state.shifts[id]?.isRemoved && !listShifts(state, staffId).some(overlaps);
    },
    apply: (state, input, { id }) => saveShift(state, { ...input, id }),
  },
  removeTimeEntry: {
    accepts: (state, { id }) => !state.shifts[id].isRemoved,
    apply: (state, { id }) => saveShift(state, { ...state.shifts[id], isRemoved: true }),
  },
};
