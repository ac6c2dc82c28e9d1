import { fromKeys, sortBy, sumBy } from 'remeda';
import { getUnitsAfterMoves } from '../invoices/cardReturns.js';
import { getInvoiceLine } from '../invoices/invoiceRecord.js';
import { allocateAmount, prorateAmount } from '../money/arithmetic.js';
import { getInitialUnits } from '../posting/cardBalance.js';
import { prorateByQuantity, sumQuantities } from '../quantity.js';
import { Refusal } from '../refusal.js';

const PRORATED_FIELDS = ['total', 'tax', 'discount', 'commission'];

export function getRefundableQty(line) {
  return sumQuantities([line.qty, -line.refundedQty]);
}

/** Pairs a requested `{ index, qty, restock }` with its invoice line. */
export function resolveRefundRequest(invoice, { index, qty, restock }) {
  const line = getInvoiceLine(invoice, index);
  const isProduct = line.kind === 'product';
  const refundableQty = getRefundableQty(line);
  if (qty > refundableQty || !(isProduct || Number.isInteger(qty))) {
    throw new Refusal('invalid_refund_quantity', { name: line.name, refundableQty });
  }
  return { line, index, qty, restock: isProduct && restock === true };
}

/** A difference of cumulative shares, so that the partial refunds of a line sum to exactly its amounts. */
function priceUnits({ line, qty }) {
  const getCumulativeShare = (fieldName, refundedQty) => prorateByQuantity(line[fieldName], refundedQty, line.qty);
  const refundedQtyAfter = sumQuantities([line.refundedQty, qty]);
  return fromKeys(
    PRORATED_FIELDS,
    (fieldName) => getCumulativeShare(fieldName, refundedQtyAfter) - getCumulativeShare(fieldName, line.refundedQty),
  );
}

/** Selects `qty` of the line's cards, the preferred one and then the least used, and prices their unused part. */
function priceUnusedCards({ line, qty }, { cardsById, sessionReturns, preferredCardId }) {
  const candidates = line.issuedCardIds
    .map((id, index) => ({ id, index, unusedUnits: getUnitsAfterMoves(cardsById[id], sessionReturns) }))
    .filter(({ id, unusedUnits }) => unusedUnits > 0 && cardsById[id].status !== 'cancelled');
  if (candidates.length < qty) throw new Refusal('card_empty', { name: line.name });

  const selected = sortBy(candidates, ({ id }) => id !== preferredCardId, [
    ({ unusedUnits }) => unusedUnits,
    'desc',
  ]).slice(0, qty);
  const equalWeights = line.issuedCardIds.map(() => 1);
  const sumUnusedShares = (fieldName) => {
    const shares = allocateAmount(line[fieldName], equalWeights);
    return sumBy(selected, ({ id, index, unusedUnits }) =>
      prorateAmount(shares[index], unusedUnits, getInitialUnits(cardsById[id])),
    );
  };
  return { ...fromKeys(PRORATED_FIELDS, sumUnusedShares), cancelledCardIds: selected.map(({ id }) => id) };
}

/** Adds to `request` the `total`, `tax`, `discount` and `commission` that it reverses, and `cancelledCardIds`. */
export function priceRefundLine(request, cardFacts) {
  const amounts = request.line.kind === 'card' ? priceUnusedCards(request, cardFacts) : priceUnits(request);
  return { ...request, cancelledCardIds: [], ...amounts };
}
