import { assertCanPerform } from '../../domain/clinical/licence.js';

/** Refuses a clinical service unless the appointment's staff member is a doctor licensed on `day`. */
export async function assertPerformerQualified(store, { staffId, serviceIds, day }) {
  const servicesById = await store.getMany('services', serviceIds);
  const clinicalServices = Object.values(servicesById).filter((service) => service.isClinical);
  if (clinicalServices.length === 0) return;

  const [member, profile] = await Promise.all([
    store.getRequired('staff', staffId),
    store.get('practitionerProfiles', staffId),
  ]);
  clinicalServices.forEach((service) => assertCanPerform({ service, member, profile, day }));
}
