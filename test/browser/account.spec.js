import { getVisibleText } from './appDriver.js';
import { fillEmailedCode } from './authDriver.js';
import { expect, test } from './fixtures.js';

async function confirmDeletion(page, { email, confirmLabel }) {
  await page.getByRole('button', { name: 'E-mail me a code to confirm' }).click();
  await fillEmailedCode(page, email);
  await page.getByRole('button', { name: confirmLabel }).click();
}

test('an owner creates a second business and switches back', async ({ page, openApp }) => {
  await openApp('/settings/businesses');
  await page.getByRole('button', { name: 'Create a new business' }).click();
  await page.getByLabel('Business name').fill('Lotus Uptown');
  await page.getByRole('button', { name: 'Create business' }).click();
  await expect(page.getByRole('heading', { name: 'Lotus Uptown' })).toBeVisible();

  await page.goto('/settings/businesses');
  await page.getByRole('button', { name: 'Lotus Spa' }).click();

  await expect(page.getByRole('heading', { name: 'Lotus Spa' })).toBeVisible();
});

test('signing out lasts across a reload', async ({ page, openApp }) => {
  await openApp('/settings', { as: 'practitioner' });

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('heading', { name: 'Sign in or sign up' })).toBeVisible();
  await page.reload();

  await expect(page.getByRole('heading', { name: 'Sign in or sign up' })).toBeVisible();
});

test('a business deleted with an e-mailed code can be restored', async ({ page, openApp, salon }) => {
  await openApp('/settings');

  await page.getByRole('button', { name: 'Delete this business' }).click();
  await confirmDeletion(page, { email: salon.staff.owner.email, confirmLabel: 'Delete business' });
  await page.getByRole('button', { name: 'Restore Lotus Spa' }).click();

  await expect(page.getByRole('heading', { name: 'Lotus Spa' })).toBeVisible();
});

test('deleting an account with an e-mailed code signs the user out', async ({ page, openApp, salon }) => {
  const { id, email } = salon.staff.manager;
  await openApp('/settings', { as: 'manager' });

  await page.getByRole('button', { name: 'Delete my account' }).click();
  await confirmDeletion(page, { email, confirmLabel: 'Delete account' });

  await expect(page.getByRole('heading', { name: 'Sign in or sign up' })).toBeVisible();
  expect(await salon.getRecord('staff', id)).toMatchObject({ userId: null });
});

test('the only owner is told why their account cannot be deleted', async ({ page, openApp }) => {
  await openApp('/settings');

  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'E-mail me a code to confirm' }).click();

  await expect(getVisibleText(page, 'You are the only owner of Lotus Spa')).toBeVisible();
});
