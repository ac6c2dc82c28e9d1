/** Adds a retail product and returns its record. `overrides.stock` becomes its opening stock. */
export async function addProduct(salon, overrides = {}) {
  const { id } = await salon.runCommand('saveProduct', {
    name: 'Argan oil',
    kind: 'retail',
    price: 300_000,
    cost: 100_000,
    ...overrides,
  });
  return salon.getRecord('products', id);
}

/** Receives a delivery of one product and returns the command's result. */
export function receiveStock(salon, { productId, qty, totalCost = 0, ...deliveryFields }) {
  return salon.runCommand('receiveStock', { lines: [{ productId, qty, totalCost }], ...deliveryFields });
}
