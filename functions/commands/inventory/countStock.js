import { countStockSchema } from '../../domain/inventory/schemas.js';
import { planStockCount } from '../../domain/inventory/stockCount.js';
import { commitPosting } from '../../pipeline/commitPosting.js';

export default {
  schema: countStockSchema,
  permission: 'manageStock',
  listPrefetchIds: ({ input }) => ({ products: input.lines.map((line) => line.productId) }),

  async execute(context) {
    const { store, caller, input, now, today } = context;
    const productIds = input.lines.map((line) => line.productId);
    const productsById = await store.getMany('products', productIds);

    const id = store.createId();
    const { stockCount, posting } = planStockCount({ id, input, productsById, staffId: caller.id, now, today });
    store.create('stockCounts', stockCount);
    await commitPosting(context, posting);
    return { id };
  },
};
