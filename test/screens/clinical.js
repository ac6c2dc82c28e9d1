import { findRecord, findRegularCustomer } from './records.js';
import { clickButton } from './steps.js';

async function getCustomerPath(salon) {
  return `/customers/${(await findRegularCustomer(salon)).id}`;
}

async function getConsentPath(salon) {
  const visit = await findRecord(salon, 'appointments', ['isClinical', '==', true]);
  return `/calendar/consent?appointmentId=${visit.id}&serviceId=${visit.serviceIds[0]}`;
}

export default [
  { route: 'Practitioners', path: '/practitioners', readyText: 'Dermatologist' },
  { route: 'Practitioner', path: (salon) => `/practitioners/${salon.staff.doctor.id}`, readyText: 'Valid through' },
  {
    route: 'PractitionerForm',
    path: (salon) => `/practitioners/${salon.staff.doctor.id}/edit`,
    readyText: 'Licence number',
    states: { services: clickButton(/Services.*All services/) },
  },
  {
    route: 'Chart',
    as: 'doctor',
    path: async (salon) => `${await getCustomerPath(salon)}/chart`,
    readyText: 'Medical history',
    states: { edit: clickButton('Edit'), amend: clickButton('Add amendment') },
  },
  {
    route: 'Chart',
    variant: 'owner',
    path: async (salon) => `/customers/${(await findRecord(salon, 'consents')).customerId}/chart`,
    readyText: 'Medical history',
    states: { consent: clickButton('Consent to') },
  },
  {
    route: 'VisitNote',
    as: 'doctor',
    path: async (salon) => `${await getCustomerPath(salon)}/note?id=unsaved-note`,
    readyText: 'Assessment',
    states: { discard: clickButton('Discard draft') },
  },
  { route: 'Consent', as: 'manager', path: getConsentPath, readyText: 'Signed by' },
  {
    route: 'TreatmentRegister',
    as: 'doctor',
    path: '/practitioners/register',
    readyText: /^(Signed|Not signed|No treatments)/,
  },
  { route: 'ChartAccessLog', path: '/practitioners/chart-access', readyText: /Opened/ },
];
