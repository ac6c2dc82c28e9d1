import { formatCount } from '../text.js';
import { DAY_MS } from '../time/durations.js';
import { formatTime } from '../time/timeText.js';
import { getDay } from '../time/zonedTime.js';
import { isReadOnly } from './status.js';

/** Days left at which the owner is e-mailed and the banner escalates, most urgent first. 0 is expiry. */
const NOTICE_THRESHOLDS = [0, 1, 3, 7];

/** The running period, or the one that ended last. `endsAt` is null for a subscription without an end. */
export function getCurrentPeriod({ subscriptionStatus, subscriptionEndsAt, trialEndsAt }) {
  const hasSubscribed = subscriptionStatus === 'active' || Boolean(subscriptionEndsAt);
  return hasSubscribed ? { kind: 'subscription', endsAt: subscriptionEndsAt } : { kind: 'trial', endsAt: trialEndsAt };
}

/** Rounds up. Returns 0 once expired, and Infinity for a subscription without an end. */
export function countDaysLeft(business, now) {
  if (isReadOnly(business, now)) return 0;
  const endsAt = getCurrentPeriod(business).endsAt ?? Infinity;
  // The app's estimate of server time can lag behind `createdAt`, which would round a new trial up by a day.
  return Math.ceil((endsAt - Math.max(now, business.createdAt)) / DAY_MS);
}

/** The most urgent of NOTICE_THRESHOLDS that has been reached, or null. */
export function getNoticeThreshold(business, now) {
  const daysLeft = countDaysLeft(business, now);
  return NOTICE_THRESHOLDS.find((threshold) => daysLeft <= threshold) ?? null;
}

/** "15 days left"; within the last 24 hours "Ends today at 14:30"; afterwards "Ended". */
export function formatTimeLeft(business, now) {
  const daysLeft = countDaysLeft(business, now);
  if (daysLeft === 0) return 'Ended';
  if (daysLeft === Infinity) return 'No end date';
  return daysLeft === 1 ? `Ends ${formatEndTime(business, now)}` : `${formatCount(daysLeft, 'day')} left`;
}

/** "Your free trial ends in 3 days", for the banner and the subject of the e-mail. */
export function formatExpiryHeadline(business, now) {
  const subject = getCurrentPeriod(business).kind === 'trial' ? 'Your free trial' : 'Your subscription';
  const daysLeft = countDaysLeft(business, now);
  if (daysLeft === 0) return `${subject} has ended`;
  return `${subject} ends ${daysLeft === 1 ? formatEndTime(business, now) : `in ${daysLeft} days`}`;
}

function formatEndTime(business, now) {
  const { timezone } = business;
  const { endsAt } = getCurrentPeriod(business);
  const dayName = getDay(endsAt, timezone) === getDay(now, timezone) ? 'today' : 'tomorrow';
  return `${dayName} at ${formatTime(endsAt, timezone)}`;
}
