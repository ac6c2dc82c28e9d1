export const STAFF_DEFAULTS = {
  phone: null,
  email: null,
  role: 'practitioner',
  isDoctor: false,
  takesBookings: true,
  active: true,
  userId: null,
  invitationStatus: null,
  startDay: null,
  inactivePeriods: [],
};
