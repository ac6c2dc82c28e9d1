import { mapValues } from 'remeda';
import { createCallable } from '../pipeline/createCallable.js';
import { cancelMyBooking } from './cancelMyBooking.js';
import { listMyBookings } from './listMyBookings.js';
import { listSalonFreeTimes } from './listSalonFreeTimes.js';
import { listSalonServices } from './listSalonServices.js';
import { requestBooking } from './requestBooking.js';

export const BOOKING_HANDLERS = {
  listSalonServices,
  listSalonFreeTimes,
  requestBooking,
  listMyBookings,
  cancelMyBooking,
};

export function createBookingFunctions(dependencies) {
  return mapValues(BOOKING_HANDLERS, (handler) => createCallable(dependencies, handler));
}
