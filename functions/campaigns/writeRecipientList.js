import { chunk } from 'remeda';
import { getRecipientId } from '../domain/campaigns/progress.js';
import { runWithCurrentFormat } from '../migrations/currentFormat.js';
import { getBusinessRef, readBusinessSnapshot } from '../pipeline/BusinessStore.js';
import { loadServerContext } from '../pipeline/loadServerContext.js';
import { loadAudience } from './loadAudience.js';

const BATCH_SIZE = 500;

function loadCurrentAudience({ dependencies, business }, campaign) {
  const { db } = dependencies;
  const loadFromSnapshot = async (store) => loadAudience(await loadServerContext(dependencies, store), campaign);
  return runWithCurrentFormat(db, business.id, () => readBusinessSnapshot(db, business.id, loadFromSnapshot));
}

/** Stores a pending record for each member of the audience, and resolves to their count. */
export async function writeRecipientList(context, campaign) {
  const { db } = context.dependencies;
  const collectionRef = getBusinessRef(db, context.business.id).collection('campaignRecipients');
  const { recipients } = await loadCurrentAudience(context, campaign);
  const records = recipients.map(({ id }, index) => ({
    campaignId: campaign.id,
    index,
    customerId: id,
    status: 'pending',
  }));

  for (const batchRecords of chunk(records, BATCH_SIZE)) {
    const batch = db.batch();
    for (const record of batchRecords) batch.set(collectionRef.doc(getRecipientId(campaign.id, record.index)), record);
    await batch.commit();
  }
  return records.length;
}
