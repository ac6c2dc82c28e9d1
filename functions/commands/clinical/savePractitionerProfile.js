import { isDeepEqual } from 'remeda';
import { planProfile } from '../../domain/clinical/profileRecord.js';
import { savePractitionerProfileSchema } from '../../domain/clinical/schemas.js';
import { formatDay } from '../../domain/time/timeText.js';
import { logActivity } from '../../pipeline/logActivity.js';

function logLicenceChange(context, { member, licence }) {
  const summary = licence
    ? `Recorded the licence of ${member.name}, valid through ${formatDay(licence.expiresAt)}`
    : `Removed the licence of ${member.name}`;
  logActivity(context, { action: 'role', summary, source: { kind: 'staff', id: member.id } });
}

export default {
  schema: savePractitionerProfileSchema,
  permission: 'member',
  listPrefetchIds: ({ input }) => ({
    staff: [input.staffId],
    practitionerProfiles: [input.staffId],
    services: input.serviceIds ?? [],
  }),

  async execute(context) {
    const { store, caller, input } = context;
    const { staffId, ...fields } = input;
    const [member, existing] = await Promise.all([
      store.getRequired('staff', staffId),
      store.get('practitionerProfiles', staffId),
      store.getMany('services', fields.serviceIds ?? []),
    ]);

    const profile = planProfile({ existing, fields, member, caller });
    store.set('practitionerProfiles', staffId, profile);
    if (!isDeepEqual(profile.licence, existing?.licence ?? null)) {
      logLicenceChange(context, { member, licence: profile.licence });
    }
    return { id: staffId };
  },
};
