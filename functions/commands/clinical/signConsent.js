import { planConsent } from '../../domain/clinical/consent.js';
import { signConsentSchema } from '../../domain/clinical/schemas.js';
import { loadManagedAppointment } from '../appointments/loadAppointments.js';

/** Whoever manages the appointment can take a consent. Reading it back needs access to the chart. */
export default {
  schema: signConsentSchema,
  permission: 'manageOwnAppointments',
  listPrefetchIds: ({ input }) => ({ appointments: [input.appointmentId], services: [input.serviceId] }),

  async execute(context) {
    const { store, caller, input, now } = context;
    const [appointment, service] = await Promise.all([
      loadManagedAppointment(context, input.appointmentId),
      store.getRequired('services', input.serviceId),
    ]);
    await store.getRequired('customers', appointment.customerId);

    const id = store.create('consents', planConsent({ appointment, service, input, witness: caller, now }));
    store.update('appointments', appointment.id, {
      consentedServiceIds: [...appointment.consentedServiceIds, service.id],
    });
    return { id };
  },
};
