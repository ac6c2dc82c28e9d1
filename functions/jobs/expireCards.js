import { getDay } from '../domain/time/zonedTime.js';
import { runBusinessTransaction } from '../pipeline/BusinessStore.js';

const BATCH_SIZE = 200;

async function expireBatch(store, today) {
  const cards = await store.query({
    collection: 'cards',
    where: [
      ['status', '==', 'active'],
      ['expiresAt', '<', today],
    ],
    limit: BATCH_SIZE,
  });
  cards.forEach((card) => store.update('cards', card.id, { status: 'expired' }));
  return cards.length;
}

/** A step of the daily job. Each batch is a transaction, so that it cannot overwrite a concurrent extension. */
export async function expireCards({ db, getNow }, business) {
  const today = getDay(getNow(), business.timezone);
  let expiredCount;
  do {
    expiredCount = await runBusinessTransaction(db, business.id, (store) => expireBatch(store, today));
  } while (expiredCount === BATCH_SIZE);
}
