import { BOOKING_HANDLERS } from '../../functions/bookings/index.js';

/** Returns `call(name, data)`, which calls the customer app's callables on `salon` as the owner of `email`. */
export function createCustomerCaller(salon, email = 'noor@example.com') {
  const auth = { uid: `uid-${email}`, token: { email, email_verified: true } };
  return (name, data = {}) =>
    BOOKING_HANDLERS[name](salon.dependencies, { auth, data: { businessId: salon.id, ...data } });
}
