export { default as deleteWaitlistEntry } from './deleteWaitlistEntry.js';
export { default as findFirstAvailable } from './findFirstAvailable.js';
export { default as reassignAppointments } from './reassignAppointments.js';
export { default as recordConsumables } from './recordConsumables.js';
export { default as saveAppointment } from './saveAppointment.js';
export { default as saveWaitlistEntry } from './saveWaitlistEntry.js';
export { default as setAppointmentStatus } from './setAppointmentStatus.js';
export { default as undoAppointmentStatus } from './undoAppointmentStatus.js';
