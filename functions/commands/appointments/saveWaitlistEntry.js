import { mergeFields } from '../../domain/mergeFields.js';
import { Refusal } from '../../domain/refusal.js';
import { listDays } from '../../domain/time/days.js';
import { saveWaitlistEntrySchema } from '../../domain/waitlist/schemas.js';

const ENTRY_DEFAULTS = { staffId: null, dayPart: 'any', note: '' };

export default {
  schema: saveWaitlistEntrySchema,
  permission: 'manageAllAppointments',
  listPrefetchIds: ({ input }) => ({
    waitlist: [input.id],
    customers: [input.customerId],
    services: input.serviceIds,
    staff: [input.staffId],
  }),

  async execute({ store, input, now, today }) {
    const { id: existingId, ...fields } = input;
    if (fields.toDay < today) throw new Refusal('waiting_days_past', { field: 'toDay' });
    const [existing] = await Promise.all([
      store.getIfGiven('waitlist', existingId),
      store.getRequired('customers', fields.customerId),
      store.getMany('services', fields.serviceIds),
      store.getIfGiven('staff', fields.staffId),
    ]);

    const id = existingId ?? store.createId();
    const entry = mergeFields({ defaults: { ...ENTRY_DEFAULTS, createdAt: now }, existing, fields });
    store.set('waitlist', id, { ...entry, days: listDays(entry) });
    return { id };
  },
};
