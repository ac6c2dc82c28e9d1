import { idWithReasonSchema } from '../../domain/fieldSchemas.js';
import { planDeliveryVoid } from '../../domain/inventory/delivery.js';
import { formatMoney } from '../../domain/money/amountText.js';
import { commitPosting } from '../../pipeline/commitPosting.js';
import { logActivity } from '../../pipeline/logActivity.js';

export default {
  schema: idWithReasonSchema,
  permission: 'manageStock',
  listPrefetchIds: ({ input }) => ({ deliveries: [input.id] }),

  async execute(context) {
    const { store, business, caller, now } = context;
    const { id, reason } = context.input;
    const delivery = await store.getRequired('deliveries', id);
    if (delivery.voided) return { id };

    const listPostedRecords = (collection) => store.query({ collection, where: [['refId', '==', id]] });
    const [stockMoves, cashEntries] = await Promise.all([
      listPostedRecords('stockMoves'),
      listPostedRecords('cashEntries'),
      store.prefetch({ products: delivery.lines.map((line) => line.productId) }),
    ]);
    const posting = planDeliveryVoid({ id, postedRecords: { stockMoves, cashEntries }, reason });
    await commitPosting(context, posting);
    store.update('deliveries', id, { voided: { reason, byStaffId: caller.id, at: now } });
    const summary = `Voided a delivery of ${formatMoney(delivery.totalCost, business)}`;
    logActivity(context, { action: 'void', summary, reason, source: posting.source });
    return { id };
  },
};
