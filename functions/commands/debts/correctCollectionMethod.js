import { correctCollectionMethodSchema } from '../../domain/debts/schemas.js';
import { listLiveRecords } from '../../domain/invoices/ledgerRecords.js';
import { planCollectionMethodCorrection } from '../../domain/invoices/planMethodCorrection.js';
import { commitPosting } from '../../pipeline/commitPosting.js';
import { logActivity } from '../../pipeline/logActivity.js';

async function loadPlan({ store, input }) {
  const payments = await store.query({ collection: 'payments', where: [['collectionId', '==', input.id]] });
  return planCollectionMethodCorrection({ payments: listLiveRecords(payments), input });
}

export default {
  schema: correctCollectionMethodSchema,
  permission: 'manageSales',
  listPrefetchIds: ({ input }) => ({ debtCollections: [input.id] }),
  loadPlan,

  async execute(context) {
    const { store, input } = context;
    const collection = await store.getRequired('debtCollections', input.id);
    const { posting } = await loadPlan(context);

    store.update('debtCollections', collection.id, { method: input.toMethod });
    await commitPosting(context, posting);
    logActivity(context, {
      action: 'correction',
      summary: `Changed a debt payment from ${collection.method} to ${input.toMethod}`,
      reason: input.reason,
      source: posting.source,
    });
    return { id: collection.id };
  },
};
