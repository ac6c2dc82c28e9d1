import { planDelivery } from '../../domain/inventory/delivery.js';
import { receiveStockSchema } from '../../domain/inventory/schemas.js';
import { commitPosting } from '../../pipeline/commitPosting.js';

export default {
  schema: receiveStockSchema,
  permission: 'manageStock',
  listPrefetchIds: ({ input }) => ({ products: input.lines.map((line) => line.productId) }),

  async execute(context) {
    const { store, caller, input, now, today } = context;
    const productIds = input.lines.map((line) => line.productId);
    const productsById = await store.getMany('products', productIds);

    const id = store.createId();
    const { delivery, posting } = planDelivery({ id, input, productsById, staffId: caller.id, now, today });
    store.create('deliveries', delivery);
    await commitPosting(context, posting);
    return { id };
  },
};
