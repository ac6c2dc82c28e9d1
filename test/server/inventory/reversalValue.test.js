import { times } from 'remeda';
import { addCompletedAppointment } from '../../support/appointmentBuilders.js';
import { addProduct, receiveStock } from '../../support/inventoryBuilders.js';
import { refundInvoice, voidInvoice } from '../../support/invoiceBuilders.js';
import { checkOut, createProductLine } from '../../support/saleBuilders.js';
import { createTestSalon } from '../../support/testSalon.js';

let salon;
let product;
beforeEach(async () => {
  salon = await createTestSalon();
  product = await addProduct(salon, { stock: 10, cost: 100 });
});

const getProduct = () => salon.getRecord('products', product.id);
const sellUnits = (...quantities) =>
  checkOut(salon, { lines: quantities.map((qty) => createProductLine(product, { qty })), override: true });

test('a void into negative stock values only the units that reach the shelf', async () => {
  const invoice = await sellUnits(10);
  await sellUnits(9);

  await voidInvoice(salon, invoice.id);

  expect(await getProduct()).toMatchObject({ stock: 1, stockValue: 100 });
});

test('a void of several lines that oversold one product restores its value', async () => {
  await receiveStock(salon, { productId: product.id, qty: 1, totalCost: 320 });
  const invoice = await sellUnits(...times(8, () => 11));

  await voidInvoice(salon, invoice.id);

  expect(await getProduct()).toMatchObject({ stock: 11, stockValue: 1320 });
});

test('a unit sold from an empty shelf is restocked at the average cost', async () => {
  await sellUnits(10);
  const invoice = await sellUnits(1);
  await receiveStock(salon, { productId: product.id, qty: 10, totalCost: 2000 });

  await refundInvoice(salon, invoice.id, { lines: [{ index: 0, qty: 1, restock: true }] });

  expect(await getProduct()).toMatchObject({ stock: 10, stockValue: 2000 });
});

test('voiding a delivery that filled negative stock removes its whole cost', async () => {
  await sellUnits(15);
  const { id } = await receiveStock(salon, { productId: product.id, qty: 10, totalCost: 1000 });
  await receiveStock(salon, { productId: product.id, qty: 10, totalCost: 1000 });

  await salon.runCommand('voidDelivery', { id, reason: 'Entered twice' });

  expect(await getProduct()).toMatchObject({ stock: 5, stockValue: 500 });
});

test('undoing a completion whose corrected consumables crossed zero restores the value', async () => {
  await receiveStock(salon, { productId: product.id, qty: 10, totalCost: 3000 });
  const { id } = await addCompletedAppointment(salon);
  for (const qty of [25, 5]) {
    salon.clock.now += 1000;
    await salon.runCommand('recordConsumables', { id, consumables: [{ productId: product.id, qty }] });
  }

  await salon.runCommand('undoAppointmentStatus', { id });

  expect(await getProduct()).toMatchObject({ stock: 20, stockValue: 4000 });
});
