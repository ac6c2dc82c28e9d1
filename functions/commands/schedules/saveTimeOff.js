import { mergeFields } from '../../domain/mergeFields.js';
import { saveTimeOffSchema } from '../../domain/schedules/schemas.js';
import { listDays } from '../../domain/time/days.js';

/** Null `hours` covers each day in full. */
const TIME_OFF_DEFAULTS = { hours: null, note: '' };

export default {
  schema: saveTimeOffSchema,
  permission: 'manageAllAppointments',
  listPrefetchIds: ({ input }) => ({ timeOff: [input.id], staff: [input.staffId] }),

  async execute({ store, input }) {
    const { id: existingId, ...fields } = input;
    const [existing] = await Promise.all([
      store.getIfGiven('timeOff', existingId),
      store.getRequired('staff', fields.staffId),
    ]);

    const id = existingId ?? store.createId();
    const timeOff = mergeFields({ defaults: TIME_OFF_DEFAULTS, existing, fields });
    store.set('timeOff', id, { ...timeOff, occupiedDays: listDays(timeOff) });
    return { id };
  },
};
