import { toSalonInstant } from '../../../support/appointmentBuilders.js';

const DAY_RANGE = { fromDay: '2027-03-10', toDay: '2027-03-12' };
const LUNCH_BREAK = { startMinute: 720, endMinute: 780 };

/** Every appointment here is in the practitioner's column. */
export function createCalendarInputs(ids) {
  const visit = { customerId: ids.customer, staffId: ids.practitioner, serviceIds: [ids.service] };
  const booking = { ...visit, start: toSalonInstant('16:00'), note: 'Window seat', override: false };
  return {
    'saveAppointment: new': {
      ...booking,
      isWalkIn: false,
      repeat: { intervalWeeks: 1, count: 3, skippedDays: ['2027-03-08'] },
    },
    'saveAppointment: edit': { ...booking, id: ids.upcomingVisit, includeFollowing: true },
    'saveAppointment: from the waitlist': { ...booking, waitlistEntryId: ids.waitlistEntry },
    setAppointmentStatus: { id: ids.upcomingVisit, status: 'cancelled', includeFollowing: true },
    undoAppointmentStatus: { id: ids.completedVisit, expectedStatus: 'completed', override: false },
    recordConsumables: { id: ids.completedVisit, consumables: [{ productId: ids.product, qty: 1.5 }] },
    reassignAppointments: { fromStaffId: ids.practitioner, toStaffId: ids.doctor, override: false },
    findFirstAvailable: { serviceIds: [ids.service], staffId: ids.practitioner, notBefore: toSalonInstant('12:00') },
    saveWaitlistEntry: { ...visit, ...DAY_RANGE, id: ids.waitlistEntry, dayPart: 'morning', note: 'Call first' },
    deleteWaitlistEntry: { id: ids.waitlistEntry },
    saveWorkingHours: {
      staffId: ids.practitioner,
      workingHours: { 1: { startMinute: 540, endMinute: 1020, breaks: [LUNCH_BREAK] } },
    },
    saveTimeOff: { ...DAY_RANGE, id: ids.timeOff, staffId: ids.practitioner, hours: LUNCH_BREAK, note: 'Training' },
    deleteTimeOff: { id: ids.timeOff },
    saveRoom: { id: ids.room, name: 'Blue room', serviceIds: [ids.service] },
    deleteRoom: { id: ids.room },
  };
}
