import { saveTimeEntrySchema } from '../../domain/timekeeping/schemas.js';
import { planShiftEdit } from '../../domain/timekeeping/shiftEdits.js';
import { isOpenShift } from '../../domain/timekeeping/shifts.js';
import { listShiftPayrollIds } from './listShiftPayrollIds.js';
import { loadNearbyShifts } from './loadNearbyShifts.js';
import { logShiftEdit } from './logShiftEdit.js';
import { writeShift } from './writeShift.js';

async function isClosingOpenShift({ store, input }) {
  const existing = await store.getIfGiven('timeEntries', input.id);
  return existing !== null && isOpenShift(existing) && Boolean(input.clockOut);
}

export default {
  schema: saveTimeEntrySchema,
  permission: 'manageShifts',
  isAllowedWhenReadOnly: isClosingOpenShift,
  listPrefetchIds: ({ input: { id, staffId, clockIn } }) => ({
    staff: [staffId],
    timeEntries: [id],
    payrolls: listShiftPayrollIds(staffId, clockIn),
  }),

  async execute(context) {
    const { store, business, caller, input, now } = context;
    const [member, existing, nearbyShifts] = await Promise.all([
      store.getRequired('staff', input.staffId),
      store.getIfGiven('timeEntries', input.id),
      loadNearbyShifts(store, input.staffId, input.clockIn),
    ]);
    const shift = planShiftEdit({
      newId: store.createId(),
      existing,
      input,
      nearbyShifts,
      editorId: caller.id,
      timezone: business.timezone,
      now,
    });

    await writeShift(context, shift);
    logShiftEdit(context, { verb: existing ? 'Corrected' : 'Added', shift, member });
    return { id: shift.id };
  },
};
