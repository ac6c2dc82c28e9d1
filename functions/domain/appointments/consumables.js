import { groupBy } from 'remeda';
import { negate } from '../money/arithmetic.js';
import { sumQuantities } from '../quantity.js';

function negateConsumables(consumables) {
  return consumables.map(({ productId, qty }) => ({ productId, qty: negate(qty) }));
}

/** Returns one `{ productId, qty }` per product, without those that sum to zero. */
export function sumConsumables(consumables) {
  return Object.entries(groupBy(consumables, (consumable) => consumable.productId))
    .map(([productId, lines]) => ({ productId, qty: sumQuantities(lines.map((line) => line.qty)) }))
    .filter((consumable) => consumable.qty !== 0);
}

export function sumRecipes(services) {
  const recipeLines = services.flatMap((service) => service.consumables);
  return sumConsumables(recipeLines.map(({ productId, qtyPerSession }) => ({ productId, qty: qtyPerSession })));
}

/** Recorded consumables replace the services' recipes. */
export function getConsumables(appointment, servicesById) {
  return appointment.consumables ?? sumRecipes(appointment.serviceIds.map((serviceId) => servicesById[serviceId]));
}

/** Returns the stock moves that bring the quantities already `deducted` up or down to `consumables`. */
export function planConsumeMoves(consumables, deducted = []) {
  return sumConsumables([...deducted, ...negateConsumables(consumables)]).map((move) => ({
    ...move,
    reason: 'consume',
  }));
}
