import { addService, addVoucher } from '../support/catalogBuilders.js';
import { addProduct } from '../support/inventoryBuilders.js';
import { getVisibleText } from './appDriver.js';
import { expect, test } from './fixtures.js';

test('the owner adds a service with a commission and a consumable', async ({ page, openApp, salon }) => {
  const oil = await addProduct(salon, { name: 'Massage oil', kind: 'consumable', unit: 'ml' });
  await openApp('/services');

  await page.getByRole('button', { name: 'New service' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Deep tissue');
  await page.getByLabel('Price').fill('450,000');
  await page.getByRole('radio', { name: 'Fixed amount' }).click();
  await page.getByLabel('Commission').fill('30000');
  await page.getByRole('button', { name: 'Add product' }).click();
  await page.getByRole('button', { name: 'Massage oil' }).click();
  await page.getByLabel('Massage oil', { exact: true }).fill('12.5');
  await page.getByRole('button', { name: 'Save service' }).click();

  await expect(page.getByRole('button', { name: 'Deep tissue' })).toBeVisible();
  expect(await salon.listRecords('services')).toMatchObject([
    {
      price: 450_000,
      commissionType: 'fixed',
      commissionValue: 30_000,
      consumables: [{ productId: oil.id, qtyPerSession: 12.5 }],
    },
  ]);
});

test('a manager reads a service but cannot edit it', async ({ page, openApp, salon }) => {
  const service = await addService(salon, { price: 500_000 });
  await openApp('/services', { as: 'manager' });

  await page.getByRole('button', { name: service.name }).click();

  await expect(page.getByRole('dialog')).toContainText('500,000');
  await expect(page.getByRole('button', { name: /(New|Save) service/ })).toBeHidden();
});

test('a new course card appears in its list', async ({ page, openApp, salon }) => {
  await addService(salon, { name: 'Facial' });
  await openApp('/offers', { as: 'manager' });

  await page.getByRole('button', { name: 'New course card' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Glow course');
  await page.getByRole('button', { name: 'Service: Choose' }).click();
  await page.getByRole('radio', { name: 'Facial' }).click();
  await page.getByLabel('Sessions').fill('5');
  await page.getByLabel('Price').fill('2000000');
  await page.getByRole('button', { name: 'Save course card' }).click();

  await expect(page.getByRole('button', { name: 'Glow course 5 × Facial · no end date' })).toBeVisible();
});

test('a voucher code that is taken is refused beside its field, and can be corrected', async ({
  page,
  openApp,
  salon,
}) => {
  await addVoucher(salon, { code: 'SPRING10' });
  await openApp('/offers?section=vouchers');

  await page.getByRole('button', { name: 'New voucher' }).click();
  await page.getByLabel('Code', { exact: true }).fill('spring10');
  await page.getByLabel('Discount').fill('15');
  await page.getByRole('button', { name: 'Save voucher' }).click();
  await expect(getVisibleText(page, 'Another voucher has this code')).toBeVisible();
  await page.getByLabel('Code', { exact: true }).fill('spring15');
  await page.getByRole('button', { name: 'Save voucher' }).click();

  await expect(page.getByRole('button', { name: 'SPRING15 0 used 15% off Active' })).toBeVisible();
});
