import { STAFF_DEFAULTS } from '../staff/defaults.js';
import { DAY_MS } from '../time/durations.js';

export const TRIAL_DAYS = 15;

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
};

/** Returns the business record, with its trial started, and its owner's staff record. */
export function planNewBusiness({ input, user, now }) {
  const { ownerName, ...profile } = input;
  return {
    business: {
      ...BUSINESS_DEFAULTS,
      ...profile,
      email: user.email,
      createdAt: now,
      trialEndsAt: now + TRIAL_DAYS * DAY_MS,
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
  };
}
