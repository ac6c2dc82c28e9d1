import { formatMoney } from '../../domain/money/amountText.js';
import { formatQuantity } from '../../domain/quantity.js';
import { logActivity } from '../../pipeline/logActivity.js';

/** Logs the invoice's changed prices, manual discounts and stock overrides for the owner. */
export function logSaleExceptions(context, { invoice, shortages }) {
  const source = { kind: 'invoice', id: invoice.id };
  const formatAmount = (amount) => formatMoney(amount, context.business);
  const logException = (action, description, reason) =>
    logActivity(context, { action, summary: `${description} on invoice ${invoice.number}`, reason, source });

  for (const { name, listPrice, unitPrice, manualDiscount, reason } of invoice.lines) {
    if (unitPrice !== listPrice) {
      logException('price', `Sold ${name} at ${formatAmount(unitPrice)} instead of ${formatAmount(listPrice)}`, reason);
    }
    if (manualDiscount > 0) logException('price', `Took ${formatAmount(manualDiscount)} off ${name}`, reason);
  }
  for (const { name, qty, stock } of shortages) {
    logException('override', `Sold ${formatQuantity(qty)} × ${name} with ${formatQuantity(stock)} in stock`);
  }
}
