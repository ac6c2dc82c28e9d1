import { countDaysBetween } from '../../../functions/domain/time/days.js';
import { saveRecords } from '../saveRecords.js';

const createRetail = (name, sku, fields) => ({ kind: 'retail', name, sku, ...fields });
const createConsumable = (name, unit, fields) => ({ kind: 'consumable', name, unit, ...fields });

export async function setUp(salon) {
  salon.products = await saveRecords(salon, 'saveProduct', {
    arganOil: createRetail('Argan oil 100 ml', '400101', { price: 2500, cost: 1140, stock: 18, lowStockAt: 4 }),
    dayCream: createRetail('Day cream SPF 30', '400102', { price: 4200, cost: 1900, stock: 10, lowStockAt: 5 }),
    shampoo: createRetail('Repair shampoo', '400103', { price: 1800, cost: 750, stock: 20, lowStockAt: 5 }),
    serum: createRetail('Vitamin C serum', '400104', { price: 5800, cost: 2600, stock: 3, lowStockAt: 3 }),
    candle: createRetail('Lavender candle', '400105', { price: 2200, cost: 900, stock: 12, lowStockAt: 3 }),
    massageOil: createConsumable('Massage oil', 'ml', { cost: 4, stock: 2000, lowStockAt: 500 }),
    clayMask: createConsumable('Clay mask', 'g', { cost: 9, stock: 400, lowStockAt: 300 }),
    coolingGel: createConsumable('Cooling gel', 'ml', { cost: 3, stock: 900, lowStockAt: 200 }),
  });
}

function runAsManager(salon, commandName, input) {
  return salon.runCommand(commandName, input, { as: 'manager' });
}

function receiveDelivery(salon, supplier, quantitiesByAlias) {
  const lines = Object.entries(quantitiesByAlias).map(([alias, qty]) => {
    const { id, cost } = salon.products[alias];
    return { productId: id, qty, totalCost: qty * cost };
  });
  return runAsManager(salon, 'receiveStock', { supplier, account: 'bank', lines });
}

async function countAllProducts(salon) {
  const shortagesById = { [salon.products.shampoo.id]: 1, [salon.products.massageOil.id]: 45 };
  const products = await salon.listRecords('products', { orderBy: [['name', 'asc']] });
  const lines = products.map(({ id, stock }) => ({
    productId: id,
    expectedQty: stock,
    countedQty: stock - (shortagesById[id] ?? 0),
  }));
  await runAsManager(salon, 'countStock', { lines });
}

export async function runPastDay(salon, day) {
  const daysAgo = countDaysBetween(day, salon.today);
  if (daysAgo === 14) await receiveDelivery(salon, 'Aria Beauty Supply', { arganOil: 6, massageOil: 1000 });
  if (daysAgo === 9) await countAllProducts(salon);
  if (daysAgo === 5) await receiveDelivery(salon, 'Northside Wholesale', { shampoo: 6, candle: 4, coolingGel: 500 });
  if (daysAgo === 3) {
    await runAsManager(salon, 'adjustStock', {
      productId: salon.products.arganOil.id,
      qty: -1,
      reason: 'Bottle broke',
    });
  }
}
