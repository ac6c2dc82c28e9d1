import { countDaysBetween } from '../time/days.js';

const FIRST_WARNING_DAYS = 60;
const FINAL_WARNING_DAYS = 14;

function getState(daysLeft) {
  if (daysLeft < 0) return 'expired';
  if (daysLeft <= FINAL_WARNING_DAYS) return 'final_warning';
  return daysLeft <= FIRST_WARNING_DAYS ? 'first_warning' : 'valid';
}

/** Returns `{ state, daysLeft }`. `daysLeft` is 0 on the licence's last day. */
export function getLicenceStatus(profile, today) {
  if (!profile?.licence) return { state: 'missing', daysLeft: null };
  const daysLeft = countDaysBetween(today, profile.licence.expiresAt);
  return { state: getState(daysLeft), daysLeft };
}

/** Identifies the warning e-mail that is due and not yet sent, or returns null. A renewal changes the key. */
export function getDueWarningKey(profile, today) {
  const { state } = getLicenceStatus(profile, today);
  if (state !== 'first_warning' && state !== 'final_warning') return null;
  const warningKey = `${profile.licence.expiresAt}/${state}`;
  return warningKey === profile.lastWarningKey ? null : warningKey;
}
