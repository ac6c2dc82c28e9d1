import { addAppointment } from '../../support/appointmentBuilders.js';
import { addService } from '../../support/catalogBuilders.js';
import { addProduct } from '../../support/inventoryBuilders.js';
import { createTestSalon } from '../../support/testSalon.js';

let salon;
beforeEach(async () => {
  salon = await createTestSalon();
});

describe('saveProduct', () => {
  test('values opening stock at the unit cost', async () => {
    expect(await addProduct(salon, { stock: 14, cost: 1140 })).toMatchObject({ stock: 14, stockValue: 15_960 });
  });

  test('posts opening stock as an adjustment', async () => {
    const { id } = await addProduct(salon, { stock: 14 });

    expect(await salon.listRecords('stockMoves')).toMatchObject([
      { productId: id, qty: 14, reason: 'adjust', event: 'opening' },
    ]);
  });

  test('keeps the stock level on an edit', async () => {
    const { id } = await addProduct(salon, { stock: 14 });

    await salon.runCommand('saveProduct', { id, name: 'Rose oil', stock: 99 });

    expect(await salon.getRecord('products', id)).toMatchObject({ name: 'Rose oil', stock: 14 });
  });

  test('logs a price change', async () => {
    const { id, name } = await addProduct(salon);

    await salon.runCommand('saveProduct', { id, name, price: 350_000 }, { as: 'manager' });

    expect(await salon.listRecords('activity')).toMatchObject([{ action: 'price', refId: id }]);
  });

  test('refuses opening stock whose value exceeds the amount limit', async () => {
    await expect(addProduct(salon, { stock: 1_000_000, cost: 1_000_000_000_000 })).rejects.toMatchObject({
      reason: 'stock_value_too_large',
    });
  });

  test('refuses a practitioner', async () => {
    await expect(salon.runCommand('saveProduct', { name: 'Oil' }, { as: 'practitioner' })).rejects.toMatchObject({
      reason: 'permission_denied',
    });
  });
});

describe('removeProduct', () => {
  async function removeProduct(id) {
    await salon.runCommand('removeProduct', { id });
    return salon.getRecord('products', id);
  }

  test('deletes a product with no history', async () => {
    const { id } = await addProduct(salon);

    expect(await removeProduct(id)).toBeNull();
  });

  test('archives a product that has stock moves', async () => {
    const { id } = await addProduct(salon, { stock: 1 });

    expect(await removeProduct(id)).toMatchObject({ active: false });
  });

  test('archives a product that a service uses', async () => {
    const { id } = await addProduct(salon, { kind: 'consumable' });
    await addService(salon, { consumables: [{ productId: id, qtyPerSession: 10 }] });

    expect(await removeProduct(id)).toMatchObject({ active: false });
  });

  test('archives a product that is recorded on a cancelled visit', async () => {
    const { id } = await addProduct(salon, { kind: 'consumable' });
    const appointment = await addAppointment(salon);
    await salon.runCommand('recordConsumables', { id: appointment.id, consumables: [{ productId: id, qty: 5 }] });
    await salon.runCommand('setAppointmentStatus', { id: appointment.id, status: 'cancelled' });

    expect(await removeProduct(id)).toMatchObject({ active: false });
  });

  test('archives a product that is recorded on an open visit', async () => {
    const { id } = await addProduct(salon, { kind: 'consumable' });
    const appointment = await addAppointment(salon);
    await salon.runCommand('recordConsumables', { id: appointment.id, consumables: [{ productId: id, qty: 5 }] });

    expect(await removeProduct(id)).toMatchObject({ active: false });
  });
});
