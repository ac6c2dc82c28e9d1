import { formatMoney } from '../../domain/money/amountText.js';
import { logActivity } from '../../pipeline/logActivity.js';

/** Logs an edit of a catalog item's price. `existing` is null for a new item, which logs nothing. */
export function logPriceChange(context, { kind, existing, updated }) {
  if (!existing || existing.price === updated.price) return;
  const [oldPrice, newPrice] = [existing, updated].map(({ price }) => formatMoney(price, context.business));
  logActivity(context, {
    action: 'price',
    summary: `Changed the price of ${updated.name} from ${oldPrice} to ${newPrice}`,
    source: { kind, id: existing.id },
  });
}
