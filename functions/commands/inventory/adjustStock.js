import { planAdjustment } from '../../domain/inventory/adjustment.js';
import { adjustStockSchema } from '../../domain/inventory/schemas.js';
import { formatQuantity } from '../../domain/quantity.js';
import { commitPosting } from '../../pipeline/commitPosting.js';
import { logActivity } from '../../pipeline/logActivity.js';

export default {
  schema: adjustStockSchema,
  permission: 'manageStock',
  listPrefetchIds: ({ input }) => ({ products: [input.productId] }),

  async execute(context) {
    const { productId, qty, reason } = context.input;
    const product = await context.store.getRequired('products', productId);

    await commitPosting(context, planAdjustment({ product, qty, reason }));
    logActivity(context, {
      action: 'correction',
      summary: `Adjusted the stock of ${product.name} by ${formatQuantity(qty, product.unit)}`,
      reason,
      source: { kind: 'product', id: productId },
    });
    return { id: productId };
  },
};
