import { Refusal } from '../refusal.js';

const STATUSES_WITHOUT_TREATMENT = ['cancelled', 'no_show'];

export function requiresConsent(service) {
  return service.isClinical && service.consentText !== '';
}

export function hasConsent(appointment, serviceId) {
  return appointment.consentedServiceIds.includes(serviceId);
}

export function acceptsConsent(appointment) {
  return !STATUSES_WITHOUT_TREATMENT.includes(appointment.status);
}

/** `input.text` is what the customer read. It must still be the service's text, and the record keeps a copy. */
export function planConsent({ appointment, service, input, witness, now }) {
  const isNeeded = appointment.serviceIds.includes(service.id) && requiresConsent(service);
  if (!isNeeded || !acceptsConsent(appointment)) throw new Refusal('consent_not_required');
  if (hasConsent(appointment, service.id)) throw new Refusal('consent_already_signed');
  if (input.text !== service.consentText) throw new Refusal('consent_text_changed');

  return {
    ...input,
    customerId: appointment.customerId,
    serviceName: service.name,
    witnessStaffId: witness.id,
    witnessName: witness.name,
    at: now,
  };
}
