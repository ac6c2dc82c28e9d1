import { saveRecords } from '../saveRecords.js';

const retail = (name, sku, fields) => ({ kind: 'retail', name, sku, ...fields });
const consumable = (name, unit, fields) => ({ kind: 'consumable', name, unit, ...fields });

export async function setUp(salon) {
  salon.products = await saveRecords(salon, 'saveProduct', {
    arganOil: retail('Argan oil 100 ml', '400101', { price: 2500, cost: 1140, stock: 18, lowStockAt: 4 }),
    dayCream: retail('Day cream SPF 30', '400102', { price: 4200, cost: 1900, stock: 8, lowStockAt: 5 }),
    shampoo: retail('Repair shampoo', '400103', { price: 1800, cost: 750, stock: 20, lowStockAt: 5 }),
    massageOil: consumable('Massage oil', 'ml', { cost: 4, stock: 2000, lowStockAt: 500 }),
    clayMask: consumable('Clay mask', 'g', { cost: 9, stock: 400, lowStockAt: 300 }),
    coolingGel: consumable('Cooling gel', 'ml', { cost: 3, stock: 900, lowStockAt: 200 }),
  });
}
