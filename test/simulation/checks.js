import { isObjectType } from 'remeda';
import { expireCards } from '../../functions/jobs/expireCards.js';
import { listBookFindings } from '../support/bookCheck.js';
import { getExpectedBooks } from './model/expectedBooks.js';
import { loadStoredBooks } from './storedBooks.js';

/** An absent value equals 0, null and false, because the store omits a figure that nothing has moved. */
export function listDifferences(expected, actual, path = []) {
  if (isObjectType(expected) || isObjectType(actual)) {
    const keys = Object.keys({ ...expected, ...actual });
    return keys.flatMap((key) => listDifferences(expected?.[key], actual?.[key], [...path, key]));
  }
  return (expected || 0) === (actual || 0) ? [] : [`${path.join('.')}: expected ${expected}, got ${actual}`];
}

async function compareWithModel({ salon, state }) {
  const expected = getExpectedBooks(state);
  return listDifferences(expected, await loadStoredBooks(salon, Object.keys(expected.payslips)));
}

async function checkBooks(salon) {
  const findings = await listBookFindings(salon);
  return findings.map((finding) => `checkBooks: ${JSON.stringify(finding)}`);
}

/**
 * A command commits its writes together with its key. A document with any other timestamp was written by a refused
 * command, by a resend, or outside the command's transaction.
 */
export async function listStrayWrites(salon, acceptedKeys) {
  const [business, collections] = await Promise.all([salon.ref.get(), salon.ref.listCollections()]);
  const snapshots = await Promise.all(collections.map((collection) => collection.select('status').get()));
  const documents = [business, ...snapshots.flatMap((snapshot) => snapshot.docs)];

  const keyDocuments = documents.filter((document) => acceptedKeys.has(document.id));
  const commitTimes = new Set([business, ...keyDocuments].map((document) => document.createTime.valueOf()));
  const isCommitTime = (timestamp) => commitTimes.has(timestamp.valueOf());
  const isExpiredByJob = (document) => document.get('status') === 'expired';
  return documents
    .filter(
      (document) =>
        !isCommitTime(document.createTime) || !(isCommitTime(document.updateTime) || isExpiredByJob(document)),
    )
    .map(({ ref }) => `${ref.parent.id}/${ref.id} was not written by an accepted command`);
}

/** Runs the daily expiry of cards and then every check. Resolves to one message per violation. */
export async function listViolations({ salon, state, acceptedKeys }) {
  await expireCards(salon.dependencies, await salon.getBusiness());
  const violations = await Promise.all([
    compareWithModel({ salon, state }),
    checkBooks(salon),
    listStrayWrites(salon, acceptedKeys),
  ]);
  return violations.flat();
}
