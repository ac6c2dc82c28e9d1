import { getCurrentPeriod, getNoticeThreshold } from '../domain/subscription/countdown.js';
import { composeExpiryEmail } from '../domain/subscription/expiryEmail.js';
import { DAY_MS } from '../domain/time/durations.js';
import { emailOwnersOnce } from './emailOwnersOnce.js';

// After this long, the notice of expiry is no longer retried, so an abandoned business costs no further reads.
const RETRY_PERIOD_MS = 7 * DAY_MS;

/** E-mails each owner once per threshold. After missed runs, only the most urgent notice is sent. */
export async function sendExpiryNotices(dependencies, business) {
  const now = dependencies.getNow();
  const threshold = getNoticeThreshold(business, now);
  const { endsAt } = getCurrentPeriod(business);
  if (threshold === null || now > endsAt + RETRY_PERIOD_MS) return;

  await emailOwnersOnce(dependencies, business, {
    noticeKey: `${endsAt}_${threshold}`,
    composeEmail: (owner) => composeExpiryEmail({ business, owner, now, appUrl: dependencies.settings.appUrl }),
  });
}
