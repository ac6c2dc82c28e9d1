import { composeLicenceEmail } from '../domain/clinical/licenceEmail.js';
import { FIRST_WARNING_DAYS, getLicenceStatus } from '../domain/clinical/licenceStatus.js';
import { addDays } from '../domain/time/days.js';
import { getDay } from '../domain/time/zonedTime.js';
import { readBusinessSnapshot } from '../pipeline/BusinessStore.js';
import { emailOwnersOnce } from './emailOwnersOnce.js';

async function listExpiringLicences(store, today) {
  const profiles = await store.query({
    collection: 'practitionerProfiles',
    where: [
      ['licence.expiresAt', '>=', today],
      ['licence.expiresAt', '<=', addDays(today, FIRST_WARNING_DAYS)],
    ],
  });
  const staffIds = profiles.map((profile) => profile.id);
  const staffById = await store.getMany('staff', staffIds);
  return profiles
    .map((profile) => ({ doctor: staffById[profile.id], licence: profile.licence }))
    .filter(({ doctor }) => doctor.active && doctor.isDoctor);
}

/** E-mails the owners once at 60 days and once at 14. The key includes the expiry, so a renewal warns again. */
export async function sendLicenceWarnings(dependencies, business) {
  const { db, getNow, settings } = dependencies;
  const today = getDay(getNow(), business.timezone);
  const expiringLicences = await readBusinessSnapshot(db, business.id, (store) => listExpiringLicences(store, today));

  for (const { doctor, licence } of expiringLicences) {
    await emailOwnersOnce(dependencies, business, {
      noticeKey: `licence_${doctor.id}_${licence.expiresAt}_${getLicenceStatus(licence, today)}`,
      composeEmail: (owner) =>
        composeLicenceEmail({ business, owner, doctor, licence, today, appUrl: settings.appUrl }),
    });
  }
}
