import { buildOwnersQuery } from '../auth/memberships.js';
import { getCurrentPeriod, getNoticeThreshold } from '../domain/subscription/countdown.js';
import { buildExpiryEmail } from '../domain/subscription/expiryEmail.js';
import { DAY_MS } from '../domain/time/durations.js';
import { runBusinessTransaction } from '../pipeline/BusinessStore.js';
import { toRecord } from '../pipeline/firestoreQuery.js';

// After this long, the notice of expiry is no longer retried, so an abandoned business costs no further reads.
const RETRY_PERIOD_MS = 7 * DAY_MS;

/** Resolves to false if another run has already claimed the notice. */
function claimNotice({ db, getNow }, businessId, noticeId) {
  return runBusinessTransaction(db, businessId, async (store) => {
    if (await store.get('expiryNotices', noticeId)) return false;
    store.create('expiryNotices', { id: noticeId, at: getNow() });
    return true;
  });
}

async function sendNoticeOnce(dependencies, { business, owner, noticeId }) {
  const { db, getNow, senders, settings } = dependencies;
  if (!(await claimNotice(dependencies, business.id, noticeId))) return;

  const { subject, body } = buildExpiryEmail({ business, owner, now: getNow(), appUrl: settings.appUrl });
  const { error } = await senders.email.send(owner.email, body, { subject });
  if (error === 'unavailable') {
    await runBusinessTransaction(db, business.id, (store) => store.delete('expiryNotices', noticeId));
  }
}

/** E-mails each owner once per threshold. After missed runs, only the most urgent notice is sent. */
export async function sendExpiryNotices(dependencies, business) {
  const now = dependencies.getNow();
  const threshold = getNoticeThreshold(business, now);
  const { endsAt } = getCurrentPeriod(business);
  if (threshold === null || now > endsAt + RETRY_PERIOD_MS) return;

  const owners = (await buildOwnersQuery(dependencies.db, business.id).get()).docs.map(toRecord);
  for (const owner of owners.filter(({ email }) => email)) {
    await sendNoticeOnce(dependencies, { business, owner, noticeId: `${endsAt}_${threshold}_${owner.id}` });
  }
}
