import { addAppointment, advanceAppointment } from '../../support/appointmentBuilders.js';
import { addService } from '../../support/catalogBuilders.js';
import { addProduct } from '../../support/inventoryBuilders.js';
import { createTestSalon } from '../../support/testSalon.js';

let salon;
let oil;
let appointment;
beforeEach(async () => {
  salon = await createTestSalon();
  oil = await addProduct(salon, { name: 'Massage oil', kind: 'consumable', unit: 'ml', cost: 200, stock: 100 });
  const service = await addService(salon, { consumables: [{ productId: oil.id, qtyPerSession: 10 }] });
  appointment = await addAppointment(salon, { serviceIds: [service.id], isWalkIn: true });
});

function completeAppointment() {
  return advanceAppointment(salon, appointment.id, ['completed']);
}

function recordOil(qty) {
  const input = { id: appointment.id, consumables: [{ productId: oil.id, qty }] };
  return salon.runCommand('recordConsumables', input, { as: 'practitioner' });
}

async function getOilStock() {
  return (await salon.getRecord('products', oil.id)).stock;
}

test('completion deducts the recipe with a consume move', async () => {
  await completeAppointment();

  expect(await salon.listRecords('stockMoves', { where: [['reason', '==', 'consume']] })).toMatchObject([
    { productId: oil.id, qty: -10, stockAfter: 90, refId: appointment.id },
  ]);
});

test('completion deducts a recipe that was changed after booking', async () => {
  const wax = await addProduct(salon, { name: 'Wax', kind: 'consumable', stock: 50 });
  const consumables = [{ productId: wax.id, qtyPerSession: 5 }];
  await addService(salon, { id: appointment.serviceIds[0], consumables });

  await completeAppointment();

  expect(await salon.listRecords('stockMoves', { where: [['reason', '==', 'consume']] })).toMatchObject([
    { productId: wax.id, qty: -5 },
  ]);
});

test('recorded consumables replace the recipe', async () => {
  await recordOil(15);

  await completeAppointment();

  expect(await getOilStock()).toBe(85);
});

test('a recorded quantity of zero deducts nothing', async () => {
  await recordOil(0);

  await completeAppointment();

  expect(await getOilStock()).toBe(100);
});

test('a shortage does not block completion', async () => {
  await recordOil(120);

  await completeAppointment();

  expect(await getOilStock()).toBe(-20);
});

test('recording after completion deducts only the difference', async () => {
  await completeAppointment();

  await recordOil(15);

  expect(await getOilStock()).toBe(85);
});

test('undoing the completion returns everything that the visit deducted', async () => {
  await completeAppointment();
  await recordOil(15);

  await salon.runCommand('undoAppointmentStatus', { id: appointment.id });

  expect(await salon.getRecord('products', oil.id)).toMatchObject({ stock: 100, stockValue: 20_000 });
});

test('completing again after an undo deducts once', async () => {
  await completeAppointment();
  await salon.runCommand('undoAppointmentStatus', { id: appointment.id });

  await completeAppointment();

  expect(await getOilStock()).toBe(90);
});
