import { planOpeningStock } from '../../domain/inventory/adjustment.js';
import { planProduct } from '../../domain/inventory/productRecord.js';
import { saveProductSchema } from '../../domain/inventory/schemas.js';
import { formatMoney } from '../../domain/money/amountText.js';
import { commitPosting } from '../../pipeline/commitPosting.js';
import { logActivity } from '../../pipeline/logActivity.js';

function logPriceChange(context, { existing, product }) {
  const [oldPrice, newPrice] = [existing, product].map(({ price }) => formatMoney(price, context.business));
  logActivity(context, {
    action: 'price',
    summary: `Changed the price of ${product.name} from ${oldPrice} to ${newPrice}`,
    source: { kind: 'product', id: product.id },
  });
}

export default {
  schema: saveProductSchema,
  permission: 'manageStock',

  async execute(context) {
    const { store, input, now } = context;
    const { id: existingId, stock: openingStock, ...fields } = input;
    const existing = await store.getIfGiven('products', existingId);
    const product = { ...planProduct({ existing, fields, now }), id: existingId ?? store.createId() };

    store.set('products', product.id, product);
    if (existing && existing.price !== product.price) logPriceChange(context, { existing, product });
    if (!existing && openingStock > 0) await commitPosting(context, planOpeningStock({ product, qty: openingStock }));
    return { id: product.id };
  },
};
