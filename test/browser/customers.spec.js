import { getVisibleText } from './appDriver.js';
import { expect, test } from './fixtures.js';

test('a new customer appears in the list', async ({ page, openApp }) => {
  await openApp('/customers', { as: 'manager' });

  await page.getByRole('button', { name: 'New customer' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Cắt & Gội <VIP> "5"');
  await page.getByLabel('Phone', { exact: true }).fill('0912345678');
  await page.getByRole('button', { name: 'Save customer' }).click();
  await expect(page.getByRole('heading', { name: 'Cắt & Gội <VIP> "5"' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: 'Cắt & Gội <VIP> "5" 0912 345 678' })).toBeVisible();
});

test('search ignores case and diacritics', async ({ page, openApp, salon }) => {
  await salon.runCommand('saveCustomer', { name: 'Đặng Thị Mẫu' });
  await salon.runCommand('saveCustomer', { name: 'Ana Ruiz' });
  await openApp('/customers');

  await page.getByLabel('Search by name or phone').fill('dang');

  await expect(page.getByRole('button', { name: 'Đặng Thị Mẫu' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Ana Ruiz' })).toBeHidden();
});

test('a refused phone shows its message and keeps what was typed', async ({ page, openApp }) => {
  await openApp('/customers/edit');

  await page.getByLabel('Name', { exact: true }).fill('Linh');
  await page.getByLabel('Phone', { exact: true }).fill('12');
  await page.getByRole('button', { name: 'Save customer' }).click();

  await expect(getVisibleText(page, 'Check the number')).toBeVisible();
  await expect(page.getByLabel('Name', { exact: true })).toHaveValue('Linh');
});

test('saving a second customer with the same phone asks first', async ({ page, openApp, salon }) => {
  await salon.runCommand('saveCustomer', { name: 'Ana Ruiz', phone: '+84912345678' });
  await openApp('/customers');
  await expect(page.getByRole('button', { name: 'Ana Ruiz' })).toBeVisible();

  await page.getByRole('button', { name: 'New customer' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Linh');
  await page.getByLabel('Phone', { exact: true }).fill('0912 345 678');
  await page.getByRole('button', { name: 'Save customer' }).click();

  await expect(page.getByRole('dialog')).toContainText('Ana Ruiz has the same phone number');
});

test('leaving a changed form asks first', async ({ page, openApp }) => {
  await openApp('/customers/edit');

  await page.getByLabel('Name', { exact: true }).fill('Linh');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await expect(page.getByLabel('Name', { exact: true })).toHaveValue('Linh');
});

test('a deleted customer leaves the list', async ({ page, openApp, salon }) => {
  const { id } = await salon.runCommand('saveCustomer', { name: 'Ana Ruiz' });
  await openApp(`/customers/edit?id=${id}`);

  await page.getByRole('button', { name: 'Delete customer' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(getVisibleText(page, 'No customers yet')).toBeVisible();
});

test('a practitioner who opens the edit form’s URL is refused', async ({ page, openApp, salon }) => {
  const { id } = await salon.runCommand('saveCustomer', { name: 'Ana Ruiz' });

  await openApp(`/customers/edit?id=${id}`, { as: 'practitioner' });

  await expect(getVisibleText(page, 'Not open to your role')).toBeVisible();
});

test('a customer’s URL survives a reload and the browser’s Back button', async ({ page, openApp, salon }) => {
  await salon.runCommand('saveCustomer', { name: 'Ana Ruiz' });
  await openApp('/customers');
  await page.getByRole('button', { name: 'Ana Ruiz' }).click();
  await expect(page.getByRole('heading', { name: 'Ana Ruiz' })).toBeVisible();

  await page.reload();
  await expect(page.getByRole('heading', { name: 'Ana Ruiz' })).toBeVisible();
  await page.goBack();

  await expect(page.getByRole('heading', { name: 'Customers' })).toBeVisible();
});
