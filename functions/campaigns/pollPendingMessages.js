import { iteratePages } from '../pipeline/firestoreQuery.js';

const PAGE_SIZE = 50;

async function enqueueReminders({ db, enqueueTask }) {
  const query = db.collection('businesses').orderBy('reminders.hoursBefore');
  for await (const businesses of iteratePages(query, PAGE_SIZE)) {
    await Promise.all(businesses.map(({ id }) => enqueueTask('sendReminders', { businessId: id })));
  }
}

/** Resumes campaigns that waited for the morning or lost their task. A running one ignores the extra task. */
async function enqueueUnfinishedCampaigns({ db, enqueueTask }) {
  const query = db.collectionGroup('campaigns').where('status', '==', 'sending').orderBy('sentAt');
  for await (const campaigns of iteratePages(query, PAGE_SIZE)) {
    await Promise.all(
      campaigns.map(({ id, ref }) =>
        enqueueTask('sendCampaignChunk', { businessId: ref.parent.parent.id, campaignId: id }),
      ),
    );
  }
}

export async function pollPendingMessages(dependencies) {
  await Promise.all([enqueueReminders(dependencies), enqueueUnfinishedCampaigns(dependencies)]);
}
