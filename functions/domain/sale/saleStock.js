import { groupBy } from 'remeda';
import { negate } from '../money/arithmetic.js';
import { multiplyQuantities, sumQuantities } from '../quantity.js';
import { isUnbookedService } from './cartLines.js';

/** Lists the retail products of which `lines` sell more than is in stock. Consumables never block a sale. */
export function listStockShortages(lines, products) {
  const linesByProduct = groupBy(lines, (line) => (line.kind === 'product' ? line.refId : undefined));
  return Object.entries(linesByProduct)
    .map(([productId, productLines]) => {
      const { name, stock } = products[productId];
      return { productId, name, stock, qty: sumQuantities(productLines.map((line) => line.qty)) };
    })
    .filter(({ qty, stock }) => qty > stock);
}

/** An appointment's consumables were deducted at its completion, so only an unbooked service deducts its recipe. */
export function listStockMoves(lines, services) {
  return lines.flatMap((line, lineIndex) => {
    if (line.kind === 'product') return [{ productId: line.refId, qty: negate(line.qty), reason: 'sale', lineIndex }];
    if (!isUnbookedService(line)) return [];
    return services[line.refId].consumables.map(({ productId, qtyPerSession }) => ({
      productId,
      qty: negate(multiplyQuantities(qtyPerSession, line.qty)),
      reason: 'consume',
      lineIndex,
    }));
  });
}
