export default [
  { name: 'Chart', path: 'customers/:customerId/chart', title: 'Chart', permission: 'readCharts' },
  { name: 'VisitNote', path: 'customers/:customerId/note', title: 'Visit note', permission: 'writeCharts' },
  { name: 'Consent', path: 'calendar/consent', title: 'Consent', permission: 'manageOwnAppointments' },
  { name: 'Practitioners', path: 'practitioners', title: 'Practitioners', permission: 'member' },
  { name: 'TreatmentRegister', path: 'practitioners/register', title: 'Treatment register', permission: 'writeCharts' },
  { name: 'ChartAccessLog', path: 'practitioners/chart-access', title: 'Chart access', permission: 'manageBusiness' },
  { name: 'PractitionerForm', path: 'practitioners/:staffId/edit', title: 'Edit profile', permission: 'member' },
  { name: 'Practitioner', path: 'practitioners/:staffId', title: 'Practitioner', permission: 'member' },
];
