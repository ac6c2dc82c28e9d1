import { planOpeningStock } from '../../domain/inventory/adjustment.js';
import { planProduct } from '../../domain/inventory/productRecord.js';
import { saveProductSchema } from '../../domain/inventory/schemas.js';
import { commitPosting } from '../../pipeline/commitPosting.js';
import { logPriceChange } from '../services/logPriceChange.js';

export default {
  schema: saveProductSchema,
  permission: 'manageStock',
  listPrefetchIds: ({ input }) => ({ products: [input.id] }),

  async execute(context) {
    const { store, input, now } = context;
    const { id: existingId, stock: openingStock, ...fields } = input;
    const existing = await store.getIfGiven('products', existingId);
    const product = { ...planProduct({ existing, fields, now }), id: existingId ?? store.createId() };

    store.set('products', product.id, product);
    logPriceChange(context, { kind: 'product', existing, updated: product });
    if (!existing && openingStock > 0) await commitPosting(context, planOpeningStock({ product, qty: openingStock }));
    return { id: product.id };
  },
};
