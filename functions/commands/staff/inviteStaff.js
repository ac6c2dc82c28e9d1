import { idInputSchema } from '../../domain/fieldSchemas.js';
import { Refusal } from '../../domain/refusal.js';
import { sendInvitation } from './sendInvitation.js';

export default {
  schema: idInputSchema,
  permission: 'manageStaff',
  listPrefetchIds: ({ input }) => ({ staff: [input.id] }),

  async execute(context) {
    const { store, input } = context;
    const member = await store.getRequired('staff', input.id);
    if (member.userId) throw new Refusal('invitation_already_accepted');
    if (!member.email || !member.active) throw new Refusal('staff_not_invitable');

    store.update('staff', member.id, { invitationStatus: 'pending' });
    await sendInvitation(context, member);
    return { id: member.id };
  },
};
