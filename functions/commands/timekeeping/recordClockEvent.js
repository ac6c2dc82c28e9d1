import { Refusal } from '../../domain/refusal.js';
import { getCurrentPeriod } from '../../domain/subscription/countdown.js';
import { planClockEvent } from '../../domain/timekeeping/clockEvents.js';
import { recordClockEventSchema } from '../../domain/timekeeping/schemas.js';
import { listShiftPayrollIds } from './listShiftPayrollIds.js';
import { loadNearbyShifts } from './loadNearbyShifts.js';
import { writeShift } from './writeShift.js';

export default {
  schema: recordClockEventSchema,
  permission: 'member',
  isAllowedWhenReadOnly: ({ business, input }) =>
    input.direction === 'out' || input.at < getCurrentPeriod(business).endsAt,
  listPrefetchIds: ({ input, callerId }) => ({ payrolls: listShiftPayrollIds(callerId, input.at) }),

  async execute(context) {
    const { store, caller, input, now } = context;
    // An event queued on a shared device names its author, so that it is never recorded for the next user.
    if (input.staffId !== caller.id) throw new Refusal('permission_denied');

    const nearbyShifts = await loadNearbyShifts(store, caller.id, input.at);
    const shift = planClockEvent({ newId: store.createId(), input, nearbyShifts, now });
    await writeShift(context, shift);
    return { id: shift.id };
  },
};
