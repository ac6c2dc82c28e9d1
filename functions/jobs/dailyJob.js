import { chunk } from 'remeda';
import { buildQuery, toRecord } from '../pipeline/firestoreQuery.js';
import { runDailySteps } from './dailySteps.js';

const PAGE_SIZE = 100;
const CONCURRENT_BUSINESS_COUNT = 5;

/** Runs the daily steps for the page of businesses after `afterId`, and enqueues a task for the next page. */
export async function runDailyJob(dependencies, { afterId } = {}) {
  const { docs } = await buildQuery(dependencies.db, {
    collection: 'businesses',
    orderBy: [['__name__', 'asc']],
    startAfter: afterId && [afterId],
    limit: PAGE_SIZE,
  }).get();

  // Enqueued first, so that a timeout on this page does not skip the later ones.
  if (docs.length === PAGE_SIZE) await dependencies.enqueueTask('continueDailyJob', { afterId: docs.at(-1).id });

  for (const businesses of chunk(docs.map(toRecord), CONCURRENT_BUSINESS_COUNT)) {
    await Promise.all(businesses.map((business) => runDailySteps(dependencies, business)));
  }
}
