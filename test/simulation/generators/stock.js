import { pickProducts } from './catalog.js';

function pickProduct(state, random) {
  return random.pickRecord(state.products, ({ active }) => active);
}

function generateDelivery(state, random) {
  const lines = random
    .nextArray(1, 3, () => pickProduct(state, random))
    .filter(Boolean)
    .map(({ id }) => ({ productId: id, qty: random.nextQuantity(20), totalCost: random.nextAmount(3) }));
  return lines.length > 0 ? { lines, account: random.nextBoolean(0.7) ? random.nextAccount() : null } : undefined;
}

function generateDeliveryVoid(state, random) {
  const delivery = random.pickRecord(state.deliveries, ({ isVoid }) => !isVoid);
  return delivery && { id: delivery.id, reason: 'Sent back' };
}

function generateAdjustment(state, random) {
  const product = pickProduct(state, random);
  if (!product) return undefined;
  const sign = product.stock > 0 ? random.pickOne([1, -1]) : 1;
  return { productId: product.id, qty: sign * random.nextQuantity(3), reason: 'Miscounted' };
}

function generateCount(state, random) {
  const lines = pickProducts(state, random, 1, 3).map(({ id, stock }) => ({
    productId: id,
    expectedQty: stock / 1000,
    countedQty: random.nextBoolean(0.1) ? 0 : random.nextQuantity(15),
  }));
  return lines.length > 0 ? { lines } : undefined;
}

function generateRemoval(state, random) {
  const product = random.pickRecord(state.products, ({ active, stock }) => active && stock === 0);
  return product && { id: product.id };
}

export const STOCK_GENERATORS = [
  { name: 'receiveStock', weight: 4, isFrontDesk: true, generate: generateDelivery },
  { name: 'voidDelivery', weight: 1, isFrontDesk: true, generate: generateDeliveryVoid },
  { name: 'adjustStock', weight: 1.5, isFrontDesk: true, generate: generateAdjustment },
  { name: 'countStock', weight: 1.5, isFrontDesk: true, generate: generateCount },
  { name: 'removeProduct', weight: 1.5, isFrontDesk: true, generate: generateRemoval },
];
