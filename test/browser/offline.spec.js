import { PORTS } from '../../dev/environment.js';
import { getVisibleText } from './appDriver.js';
import { expect, isolatedTest as test } from './fixtures.js';

const BACKEND_URL = new RegExp(`:(${PORTS.auth}|${PORTS.firestore}|${PORTS.functions})/`);

test.beforeEach(async ({ page, openApp, salon }) => {
  await salon.runCommand('saveCustomer', { name: 'Ana Ruiz' });
  await salon.runCommand('saveCustomer', { name: 'Linh Tran' });
  await openApp('/customers', { as: 'manager' });
  await expect(page.getByRole('button', { name: 'Ana Ruiz' })).toBeVisible();
});

test('going offline disables the controls that write, and says why', async ({ page, context }) => {
  await context.setOffline(true);

  await expect(getVisibleText(page, 'You are offline')).toBeVisible();
  await expect(page.getByRole('button', { name: 'New customer' })).toBeDisabled();
});

test('a half-filled form keeps its text through an outage', async ({ page, context }) => {
  await page.getByRole('button', { name: 'New customer' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Bea Soto');

  await context.setOffline(true);
  await expect(page.getByRole('button', { name: 'Save customer' })).toBeDisabled();
  await context.setOffline(false);
  await page.getByRole('button', { name: 'Save customer' }).click();

  await expect(page.getByRole('heading', { name: 'Bea Soto' })).toBeVisible();
});

test('customers stay searchable after a restart with the backend unreachable', async ({ page }) => {
  await page.route(BACKEND_URL, (route) => route.abort());
  await page.reload();

  await page.getByLabel('Search by name or phone').fill('linh');

  await expect(page.getByRole('button', { name: 'Linh Tran' })).toBeVisible();
  await expect(getVisibleText(page, 'You are offline')).toBeVisible();
});

test('losing access closes the business and erases its data from the device', async ({ page, salon }) => {
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readStorage).toContain('Ana Ruiz');

  const { id, name } = salon.staff.manager;
  await salon.runCommand('saveStaff', { id, name, active: false });

  await expect(getVisibleText(page, 'You no longer have access')).toBeVisible();
  await expect.poll(readStorage).not.toContain('Ana Ruiz');
});
