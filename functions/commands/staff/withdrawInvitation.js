import { idInputSchema } from '../../domain/fieldSchemas.js';
import { Refusal } from '../../domain/refusal.js';

export default {
  schema: idInputSchema,
  permission: 'manageStaff',
  listPrefetchIds: ({ input }) => ({ staff: [input.id] }),
  isAllowedWhenReadOnly: () => true,

  async execute({ store, input }) {
    const member = await store.getRequired('staff', input.id);
    if (member.userId) throw new Refusal('invitation_already_accepted');

    store.update('staff', member.id, { invitationStatus: null });
    return { id: member.id };
  },
};
