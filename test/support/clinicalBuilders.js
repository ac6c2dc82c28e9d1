import { randomUUID } from 'node:crypto';
import { addCompletedAppointment } from './appointmentBuilders.js';
import { addService } from './catalogBuilders.js';

export const CONSENT_TEXT = 'I understand that laser treatment may cause redness.';

/** Records a licence for the salon's doctor, or for `staffId`. */
export function addLicence(salon, { staffId = salon.staff.doctor.id, expiresAt = '2099-12-31' } = {}) {
  return salon.runCommand('savePractitionerProfile', {
    staffId,
    licence: { number: 'MD-20417', issuer: 'Medical Board', expiresAt },
  });
}

export function addClinicalService(salon, overrides = {}) {
  return addService(salon, { name: 'Laser', isClinical: true, consentText: CONSENT_TEXT, ...overrides });
}

/** Licenses the doctor and resolves to their completed visit for a clinical service. */
export async function addClinicalVisit(salon, overrides = {}) {
  const [service] = await Promise.all([addClinicalService(salon), addLicence(salon)]);
  return addCompletedAppointment(salon, { staffId: salon.staff.doctor.id, serviceIds: [service.id], ...overrides });
}

/** Signs a note as the doctor and resolves to the stored note. Without `appointmentId` the note has no visit. */
export async function addSignedNote(salon, { customerId, appointmentId, content = { procedure: 'Laser, one pass' } }) {
  const noteAddress = appointmentId ? { appointmentId } : { id: randomUUID() };
  const { id } = await salon.runCommand('signVisitNote', { customerId, ...noteAddress, content }, { as: 'doctor' });
  return salon.getRecord('visitNotes', id);
}

/** Signs consent for the visit's first service and resolves to the command's result. */
export function signConsent(salon, visit, overrides = {}, commandOptions = {}) {
  const input = {
    appointmentId: visit.id,
    serviceId: visit.serviceIds[0],
    text: CONSENT_TEXT,
    signerName: 'Linh Tran',
    signaturePath: 'M40 200L120 60L200 200',
    ...overrides,
  };
  return salon.runCommand('signConsent', input, commandOptions);
}
