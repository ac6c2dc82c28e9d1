import { addProduct, receiveStock } from '../support/inventoryBuilders.js';
import { getVisibleText } from './appDriver.js';
import { expect, test } from './fixtures.js';

function sellOneUnit(salon, product) {
  return salon.runCommand('checkout', {
    lines: [{ kind: 'product', refId: product.id, qty: 1 }],
    payments: [{ method: 'cash', amount: product.price }],
    expectedTotal: product.price,
  });
}

test('a new consumable starts with its opening stock', async ({ page, openApp }) => {
  await openApp('/inventory', { as: 'manager' });

  await page.getByRole('button', { name: 'New product' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Massage oil');
  await page.getByRole('radio', { name: 'Consumable', exact: true }).click();
  await page.getByLabel('Unit', { exact: true }).fill('ml');
  await page.getByLabel('Opening stock').fill('250,5');
  await page.getByRole('button', { name: 'Save product' }).click();

  await expect(getVisibleText(page, '+250.5 ml')).toBeVisible();
});

test('the low-stock tile lists only the products at or below their level', async ({ page, openApp, salon }) => {
  await addProduct(salon, { name: 'Day cream', stock: 4, lowStockAt: 4 });
  await addProduct(salon, { name: 'Shampoo', stock: 5, lowStockAt: 4 });
  await openApp('/');

  await page.getByRole('button', { name: 'Low stock' }).click();

  await expect(page.getByRole('button', { name: 'Day cream' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Shampoo' })).toBeHidden();
});

test('a delivery offers the products that are low first', async ({ page, openApp, salon }) => {
  await addProduct(salon, { name: 'Day cream', stock: 5, lowStockAt: 4 });
  await addProduct(salon, { name: 'Shampoo', stock: 4, lowStockAt: 4 });
  await openApp('/inventory/receive');

  await page.getByRole('button', { name: 'Add product' }).click();

  await expect(page.getByRole('dialog')).toContainText(/Shampoo.*Day cream/);
});

test('a product is created without leaving the delivery', async ({ page, openApp, salon }) => {
  await openApp('/inventory/receive', { as: 'manager' });

  await page.getByRole('button', { name: 'Add product' }).click();
  await page.getByRole('dialog').getByLabel('Search by name or SKU').fill('Night cream');
  await page.getByRole('button', { name: 'New product' }).click();
  await page.getByLabel('Low-stock level').fill('2');
  await page.getByRole('button', { name: 'Save product' }).click();
  await page.getByRole('group', { name: 'Night cream' }).getByLabel('Quantity').fill('3');
  await page.getByLabel('Total cost').fill('90000');
  await page.getByRole('button', { name: 'Save delivery' }).click();

  await expect(getVisibleText(page, '3 received')).toBeVisible();
  expect(await salon.listRecords('products')).toMatchObject([{ name: 'Night cream', stock: 3, lowStockAt: 2 }]);
});

test('a delivery of two products posts one expense', async ({ page, openApp, salon }) => {
  const { id } = await addProduct(salon, { name: 'Day cream', cost: 100_000 });
  await addProduct(salon, { name: 'Shampoo' });
  await openApp(`/inventory/receive?productId=${id}`, { as: 'manager' });

  await page.getByRole('group', { name: 'Day cream' }).getByLabel('Quantity').fill('3');
  await page.getByRole('button', { name: 'Add product' }).click();
  await page.getByRole('button', { name: 'Shampoo' }).click();
  await page.getByRole('group', { name: 'Shampoo' }).getByLabel('Total cost').fill('50000');
  await page.getByRole('group', { name: 'Shampoo' }).getByLabel('Quantity').fill('2');
  await page.getByRole('radio', { name: 'Bank' }).click();
  await page.getByRole('button', { name: 'Save delivery' }).click();

  await expect(getVisibleText(page, 'Paid from the bank')).toBeVisible();
  expect(await salon.listRecords('cashEntries')).toMatchObject([{ amount: 350_000, account: 'bank' }]);
});

test('voiding a delivery takes its stock back', async ({ page, openApp, salon }) => {
  const { id: productId } = await addProduct(salon);
  const { id } = await receiveStock(salon, { productId, qty: 5 });
  await openApp(`/inventory/deliveries/${id}`);

  await page.getByRole('button', { name: 'Void delivery' }).click();
  await page.getByLabel('Reason').fill('Entered twice');
  await page.getByRole('dialog').getByRole('button', { name: 'Void delivery' }).click();

  await expect.poll(() => salon.getRecord('products', productId)).toMatchObject({ stock: 0 });
});

test('an adjustment shows among the moves with its reason', async ({ page, openApp, salon }) => {
  const { id } = await addProduct(salon, { stock: 10 });
  await openApp(`/inventory/products/${id}`);

  await page.getByRole('button', { name: 'Adjust stock' }).click();
  await page.getByLabel('Quantity').fill('2');
  await page.getByLabel('Reason').fill('Bottle broke');
  await page.getByRole('button', { name: 'Save adjustment' }).click();

  await expect(getVisibleText(page, 'Today · Bottle broke')).toBeVisible();
  await expect(getVisibleText(page, '8 left')).toBeVisible();
});

test('a stock count keeps a sale made before it is posted', async ({ page, openApp, salon }) => {
  const product = await addProduct(salon, { stock: 10 });
  await openApp('/inventory/count');

  await page.getByLabel('Counted Argan oil').fill('8');
  await sellOneUnit(salon, product);
  await page.getByRole('button', { name: 'Save count' }).click();
  await page.getByRole('button', { name: 'Update stock' }).click();

  await expect(getVisibleText(page, 'Expected 10, counted 8')).toBeVisible();
  expect(await salon.getRecord('products', product.id)).toMatchObject({ stock: 7 });
});

test('a product shows about how many days its stock will last', async ({ page, openApp, salon }) => {
  const product = await addProduct(salon, { stock: 10 });
  await sellOneUnit(salon, product);

  await openApp(`/inventory/products/${product.id}`);

  await expect(getVisibleText(page, 'Lasts about 9 days')).toBeVisible();
});

test('a sale among the moves opens its invoice', async ({ page, openApp, salon }) => {
  const product = await addProduct(salon, { stock: 10 });
  const invoice = await sellOneUnit(salon, product);
  await openApp(`/inventory/products/${product.id}`);

  await page.getByRole('button', { name: 'Sold' }).click();

  await expect(page).toHaveURL(new RegExp(invoice.id));
});
