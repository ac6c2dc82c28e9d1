export default [
  { name: 'Calendar', path: 'calendar', title: 'Calendar', permission: 'manageOwnAppointments' },
  { name: 'AppointmentForm', path: 'calendar/book', title: 'Book an appointment', permission: 'manageOwnAppointments' },
  { name: 'Appointment', path: 'calendar/appointments/:id', title: 'Appointment', permission: 'manageOwnAppointments' },
  { name: 'Waitlist', path: 'calendar/waiting-list', title: 'Waiting list', permission: 'manageAllAppointments' },
  { name: 'WorkingHours', path: 'calendar/hours', title: 'Working hours', permission: 'manageAllAppointments' },
  { name: 'Rooms', path: 'settings/rooms', title: 'Rooms and machines', permission: 'manageServices' },
];
