export default [
  {
    name: 'Calendar',
    path: 'calendar',
    title: 'Calendar',
    permission: 'manageOwnAppointments',
    load: () => import('../../screens/common/calendar/CalendarScreen'),
  },
  {
    name: 'AppointmentForm',
    path: 'calendar/book',
    title: 'Book an appointment',
    permission: 'manageOwnAppointments',
    load: () => import('../../screens/common/calendar/form/AppointmentFormScreen'),
  },
  {
    name: 'Appointment',
    path: 'calendar/appointments/:id',
    title: 'Appointment',
    permission: 'manageOwnAppointments',
    load: () => import('../../screens/common/calendar/detail/AppointmentScreen'),
  },
  {
    name: 'Waitlist',
    path: 'calendar/waiting-list',
    title: 'Waiting list',
    permission: 'manageAllAppointments',
    load: () => import('../../screens/manager/waitlist/WaitlistScreen'),
  },
  {
    name: 'WorkingHours',
    path: 'calendar/hours',
    title: 'Working hours',
    permission: 'manageAllAppointments',
    load: () => import('../../screens/manager/schedules/WorkingHoursScreen'),
  },
  {
    name: 'Rooms',
    path: 'settings/rooms',
    title: 'Rooms and machines',
    permission: 'manageServices',
    load: () => import('../../screens/owner/rooms/RoomsScreen'),
  },
];
