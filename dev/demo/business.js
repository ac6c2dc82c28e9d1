import { createBusiness } from '../../functions/auth/createBusiness.js';
import { findOrCreateUser } from '../../functions/auth/users.js';
import { DAY_MS } from '../../functions/domain/time/durations.js';
import { getDay, getInstant } from '../../functions/domain/time/zonedTime.js';
import { auth } from '../emulatorAdmin.js';
import { createInProcessDependencies } from '../inProcessDependencies.js';
import { findMiddayTimezone } from '../middayTimezone.js';
import { createSalonClient } from '../salonClient.js';

const TRIAL_DAYS_USED = 3;
const PROFILE = { name: 'Willow Day Spa', type: 'spa', currency: 'USD', country: 'US', ownerName: 'Claire Dunn' };

/** Returns the `request.auth` of someone who has signed in with `email`. */
export async function createVerifiedAuth(email) {
  const { uid } = await findOrCreateUser(auth, email);
  return { uid, token: { email, email_verified: true } };
}

/** Resolves to a salon client with what the demo steps also need: `today`, `startedAt`, `getInstant` and `setClock`. */
export async function createDemoBusiness() {
  const startedAt = Date.now();
  const timezone = findMiddayTimezone(startedAt, [Intl.DateTimeFormat().resolvedOptions().timeZone]);
  const { dependencies } = createInProcessDependencies(startedAt - TRIAL_DAYS_USED * DAY_MS);
  const { businessId, staffId } = await createBusiness(dependencies, {
    auth: await createVerifiedAuth('owner@willow.example'),
    data: { ...PROFILE, timezone },
  });

  const salon = createSalonClient({ businessId, staff: {}, now: startedAt });
  salon.staff.owner = await salon.getRecord('staff', staffId);
  return {
    ...salon,
    startedAt,
    timezone,
    today: getDay(startedAt, timezone),
    getInstant: (day, minuteOfDay) => getInstant(day, minuteOfDay, timezone),
    setClock(day, minuteOfDay) {
      salon.clock.now = getInstant(day, minuteOfDay, timezone);
    },
  };
}
