import { sumBy } from 'remeda';
import { scaleAmount, toThousandths } from './arithmetic.js';
import { moveMoney } from './state.js';

// In this module `stock` and `delta` are integer thousandths. Only stock above zero has value.

function computeValueChange(product, { delta, valuedDelta, cost }) {
  if (product.stock + delta <= 0) return -product.value;
  if (cost !== undefined) return Math.max(-product.value, scaleAmount(cost, valuedDelta, delta));
  if (product.stock > 0) return scaleAmount(product.value, delta, product.stock);
  return scaleAmount(product.cost, valuedDelta, 1000);
}

/** `cost` is the signed cost of the whole `delta`, by default the moving average. Returns the move with its cost. */
export function moveStock(state, { productId, delta, cost }) {
  const product = state.products[productId];
  const valuedDelta = Math.max(0, product.stock + delta) - Math.max(0, product.stock);
  const valueChange = computeValueChange(product, { delta, valuedDelta, cost });
  product.stock += delta;
  product.value += valueChange;
  product.isUsed ||= delta !== 0;
  const averageCost = valuedDelta === 0 ? undefined : scaleAmount(valueChange, delta, valuedDelta);
  return { productId, delta, cost: cost ?? averageCost };
}

export function reverseStockMoves(state, moves) {
  for (const { productId, delta, cost } of moves.toReversed()) {
    moveStock(state, { productId, delta: -delta, cost: cost && -cost });
  }
}

export function addProduct(state, { id, stock, stockValue, ...fields }) {
  state.products[id] = { ...fields, id, active: true, stock: 0, value: 0 };
  moveStock(state, { productId: id, delta: toThousandths(stock), cost: stockValue });
  state.products[id].isUsed = false;
}

export function hasAllProducts(state, lines) {
  return lines.every(({ productId }) => !state.products[productId].isDeleted);
}

export const STOCK_RULES = {
  saveProduct: {
    accepts: (state, { id }) => !state.products[id]?.isDeleted,
    apply(state, input, { id }) {
      if (input.id) Object.assign(state.products[id], input);
      else addProduct(state, { ...input, id });
    },
  },
  removeProduct: {
    accepts: (state, { id }) => !state.products[id].isDeleted,
    apply: (state, { id }, { isArchived }) =>
      Object.assign(state.products[id], { active: false, isDeleted: !isArchived }),
  },
  receiveStock: {
    accepts: (state, { lines }) => hasAllProducts(state, lines),
    apply(state, { lines, account }, { id }) {
      const moves = lines.map(({ productId, qty, totalCost }) =>
        moveStock(state, { productId, delta: toThousandths(qty), cost: totalCost }),
      );
      const totalCost = sumBy(lines, (line) => line.totalCost);
      if (account) moveMoney(state, { account, amount: -totalCost, countsAs: 'expense' });
      state.deliveries[id] = { id, moves, account, totalCost };
    },
  },
  voidDelivery: {
    apply(state, { id }) {
      const { moves, account, totalCost, isVoid } = state.deliveries[id];
      if (isVoid) return;
      reverseStockMoves(state, moves);
      if (account) moveMoney(state, { account, amount: totalCost, countsAs: 'expense' });
      state.deliveries[id].isVoid = true;
    },
  },
  adjustStock: {
    accepts(state, { productId, qty }) {
      const { isDeleted, stock } = state.products[productId];
      return !isDeleted && (qty > 0 || stock + toThousandths(qty) >= 0);
    },
    apply: (state, { productId, qty }) => moveStock(state, { productId, delta: toThousandths(qty) }),
  },
  countStock: {
    accepts: (state, { lines }) => hasAllProducts(state, lines),
    apply(state, { lines }) {
      for (const { productId, countedQty, expectedQty } of lines) {
        moveStock(state, { productId, delta: toThousandths(countedQty - expectedQty) });
      }
    },
  },
};
