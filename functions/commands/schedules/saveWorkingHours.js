import { saveWorkingHoursSchema } from '../../domain/schedules/schemas.js';

export default {
  schema: saveWorkingHoursSchema,
  permission: 'manageAllAppointments',
  listPrefetchIds: ({ input }) => ({ staff: [input.staffId] }),

  async execute({ store, input }) {
    const { id } = await store.getRequired('staff', input.staffId);
    store.set('staffSchedules', id, { workingHours: input.workingHours });
    return { id };
  },
};
