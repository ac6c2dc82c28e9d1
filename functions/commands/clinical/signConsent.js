import { planConsent } from '../../domain/clinical/consent.js';
import { signConsentSchema } from '../../domain/clinical/schemas.js';
import { assertPermission } from '../../domain/permissions.js';

/** Whoever manages the appointment can take a consent. Reading it back needs access to the chart. */
export default {
  schema: signConsentSchema,
  permission: 'manageOwnAppointments',

  async execute({ store, caller, input, now }) {
    const [appointment, service] = await Promise.all([
      store.getRequired('appointments', input.appointmentId),
      store.getRequired('services', input.serviceId),
    ]);
    if (appointment.staffId !== caller.id) assertPermission(caller, 'manageAllAppointments');
    await store.getRequired('customers', appointment.customerId);

    const id = store.create('consents', planConsent({ appointment, service, input, witnessStaffId: caller.id, now }));
    store.update('appointments', appointment.id, {
      consentedServiceIds: [...appointment.consentedServiceIds, service.id],
    });
    return { id };
  },
};
