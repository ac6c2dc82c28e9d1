import { buildOwnersQuery } from '../auth/memberships.js';
import { runBusinessTransaction } from '../pipeline/BusinessStore.js';
import { toRecord } from '../pipeline/firestoreQuery.js';

/** Resolves to false if another run has already claimed the notice. */
function claimNotice({ db, getNow }, businessId, noticeId) {
  return runBusinessTransaction(db, businessId, async (store) => {
    if (await store.get('expiryNotices', noticeId)) return false;
    store.create('expiryNotices', { id: noticeId, at: getNow() });
    return true;
  });
}

/**
 * Sends each owner the `{ subject, text }` of `composeEmail(owner)`, at most once per `noticeKey`.
 * When the mail server is unavailable the claim is released, so that the next run retries.
 */
export async function emailOwnersOnce(dependencies, business, { noticeKey, composeEmail }) {
  const { db, senders } = dependencies;
  const owners = (await buildOwnersQuery(db, business.id).get()).docs.map(toRecord);

  for (const owner of owners.filter(({ email }) => email)) {
    const noticeId = `${noticeKey}_${owner.id}`;
    if (!(await claimNotice(dependencies, business.id, noticeId))) continue;

    const { subject, text } = composeEmail(owner);
    const { error } = await senders.email.send(owner.email, text, { subject });
    if (error === 'unavailable') {
      await runBusinessTransaction(db, business.id, (store) => store.delete('expiryNotices', noticeId));
    }
  }
}
