import { idWithReasonSchema } from '../../domain/fieldSchemas.js';
import { planShiftRemoval } from '../../domain/timekeeping/shiftEdits.js';
import { logShiftEdit } from './logShiftEdit.js';
import { writeShift } from './writeShift.js';

export default {
  schema: idWithReasonSchema,
  permission: 'manageShifts',
  listPrefetchIds: ({ input }) => ({ timeEntries: [input.id] }),

  async execute(context) {
    const { store, caller, input, now } = context;
    const existing = await store.getRequired('timeEntries', input.id);
    const shift = planShiftRemoval({ existing, reason: input.reason, editorId: caller.id, now });

    const [member] = await Promise.all([store.getRequired('staff', shift.staffId), writeShift(context, shift)]);
    logShiftEdit(context, { verb: 'Removed', shift, member });
    return { id: shift.id };
  },
};
