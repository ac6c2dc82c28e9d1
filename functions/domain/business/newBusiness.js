import { STAFF_DEFAULTS } from '../staff/defaults.js';
import { DAY_MS } from '../time/durations.js';
import { DATA_FORMAT_VERSION } from './dataFormat.js';

export const TRIAL_DAYS = 15;
/** Counts the businesses that one address created and that never subscribed, until they are erased. */
export const MAX_TRIALS_PER_USER = 3;

export const BUSINESS_DEFAULTS = {
  address: '',
  phone: null,
  email: null,
  receiptFooter: '',
  openingHours: null,
  closedDays: [],
  tax: null,
  acceptsTips: false,
  commissionBase: 'price',
  onlineBooking: false,
  reminders: null,
  isSetupHidden: false,
};

/** Returns the business record, with its trial started, its owner's staff record and its first history entry. */
export function planNewBusiness({ input, user, now }) {
  const { ownerName, ...profile } = input;
  const trialEndsAt = now + TRIAL_DAYS * DAY_MS;
  return {
    business: {
      ...BUSINESS_DEFAULTS,
      ...profile,
      email: user.email,
      createdAt: now,
      deletedAt: null,
      dataFormatVersion: DATA_FORMAT_VERSION,
      trialEndsAt,
      subscriptionStatus: 'trial',
      subscriptionEndsAt: null,
    },
    owner: {
      ...STAFF_DEFAULTS,
      name: ownerName,
      email: user.email,
      role: 'owner',
      userId: user.uid,
      invitationStatus: 'accepted',
      createdAt: now,
    },
    subscriptionEvent: { type: 'trial_started', at: now, endsAt: trialEndsAt },
  };
}
