import { CONSENT_TEXT } from '../../../support/clinicalBuilders.js';
import { DEFAULT_NOW } from '../../../support/testSalon.js';

const content = {
  findings: 'Mild redness',
  diagnosis: 'Rosacea',
  procedure: 'Laser, one pass',
  site: 'Chin',
  dose: '12 J',
  product: 'Cooling gel',
  lot: 'A-17',
  adverseEvents: 'None',
  aftercare: 'No sun',
  followUpDay: '2027-04-01',
};

/** The clinical visit and the notes are the doctor's. */
export function createClinicalInputs(ids) {
  const customerId = ids.customer;
  const noteOfVisit = { customerId, appointmentId: ids.clinicalVisit };
  const noteWithoutVisit = { customerId, id: 'generated-by-the-app' };
  return {
    'savePractitionerProfile: own description': {
      staffId: ids.practitioner,
      title: 'Therapist',
      specialties: 'Massage',
      qualifications: 'Diploma',
    },
    'savePractitionerProfile: own services': { staffId: ids.practitioner, serviceIds: [ids.service] },
    'savePractitionerProfile: own license': {
      staffId: ids.doctor,
      licence: { number: 'MD-1', issuer: 'Medical Board', expiresAt: '2030-01-31' },
    },
    getChart: { customerId, purpose: 'view', cursor: [DEFAULT_NOW, 'last-entry'] },
    saveChart: {
      customerId,
      alert: 'Latex allergy',
      allergies: 'Latex',
      medicines: 'Aspirin',
      conditions: 'Asthma',
      contraindications: 'Peels',
    },
    'getVisitNote: of a visit': noteOfVisit,
    'getVisitNote: without a visit': noteWithoutVisit,
    'saveVisitNote: of a visit': { ...noteOfVisit, content },
    'saveVisitNote: without a visit': { ...noteWithoutVisit, content: {} },
    'signVisitNote: of a visit': { ...noteOfVisit, content },
    'signVisitNote: without a visit': { ...noteWithoutVisit, content: { findings: 'Healed' } },
    'discardVisitNote: of a visit': noteOfVisit,
    'discardVisitNote: without a visit': noteWithoutVisit,
    amendVisitNote: { id: ids.signedNote, text: 'Two passes' },
    signConsent: {
      appointmentId: ids.clinicalVisit,
      serviceId: ids.clinicalService,
      text: CONSENT_TEXT,
      signerName: 'Linh Tran',
      signaturePath: 'M40 200L120 60',
    },
    listDraftNotes: {},
    getTreatmentRegister: {
      fromDay: '2027-03-01',
      toDay: '2027-03-31',
      pageSize: 25,
      cursor: ['2027-03-01', DEFAULT_NOW, 'last-row'],
    },
  };
}
