import { createEmailAddress } from '../support/authClient.js';
import { addStaff } from '../support/staffBuilders.js';
import { getVisibleText } from './appDriver.js';
import { chooseOption, fillEmailedCode, signInByEmail, submitEmail } from './authDriver.js';
import { expect, isolatedTest as test } from './fixtures.js';

const EMPTY_TEXT_BY_PATH = {
  '/customers': 'No customers yet',
  '/services': 'No services yet',
  '/inventory': 'No products yet',
  '/invoices': 'No invoices yet',
  '/campaigns': 'No campaigns yet',
};

test.use({ timezoneId: 'Europe/Oslo' });

test('a new user signs up, creates a business, and sees 15 days left and empty lists', async ({ page }) => {
  await signInByEmail(page, createEmailAddress());
  await page.getByLabel('Business name').fill('Fjord Spa');
  await page.getByLabel('Your name').fill('Nora Berg');
  await page.getByRole('button', { name: 'Create business' }).click();

  await expect(page.getByRole('heading', { name: 'Fjord Spa' })).toBeVisible();
  await expect(getVisibleText(page, '15 days left')).toBeVisible();
  for (const [path, emptyText] of Object.entries(EMPTY_TEXT_BY_PATH)) {
    await page.goto(path);
    await expect(getVisibleText(page, emptyText)).toBeVisible();
  }
});

test('the region is preset from the device, and follows a chosen country', async ({ page }) => {
  await signInByEmail(page, createEmailAddress());
  const regionButtons = page.getByRole('button', { name: /^(Country|Currency|Time zone):/ });
  await expect(regionButtons).toContainText(['Norway', 'NOK', 'Oslo']);

  await chooseOption(page, 'Country', 'Vietnam');

  await expect(regionButtons).toContainText(['Vietnam', 'VND', 'Ho Chi Minh']);
});

test('a wrong code shows "code invalid", and a new code signs in', async ({ page, salon }) => {
  const { email } = salon.staff.manager;
  await page.goto('/');
  await submitEmail(page, email);

  await page.getByLabel('Six-digit code').fill('000 000');
  await expect(getVisibleText(page, 'code invalid')).toBeVisible();

  await page.getByRole('button', { name: 'Send a new code' }).click();
  await expect(getVisibleText(page, 'We sent a new code')).toBeVisible();
  await fillEmailedCode(page, email);
  await expect(page.getByRole('heading', { name: 'Lotus Spa' })).toBeVisible();
});

test('a server that does not answer shows a retry message and keeps the address', async ({ page }) => {
  await page.clock.install();
  await page.route('**/requestCode', () => {});
  await page.goto('/');

  await Promise.all([page.waitForRequest('**/requestCode'), submitEmail(page, 'linh@example.com')]);
  await page.clock.fastForward('00:30');

  await expect(getVisibleText(page, 'Check the connection and try again')).toBeVisible();
  await expect(page.getByLabel('E-mail', { exact: true })).toHaveValue('linh@example.com');
});

test('checking for invitations reports none, and then finds a new one', async ({ page, salon }) => {
  const email = createEmailAddress();
  const checkButton = page.getByRole('button', { name: 'Check for invitations' });
  await signInByEmail(page, email);
  await checkButton.click();
  await expect(getVisibleText(page, 'No invitation yet')).toBeVisible();

  await addStaff(salon, { email });
  await checkButton.click();

  await expect(page.getByRole('heading', { name: 'You are invited' })).toBeVisible();
});

test.describe('an invited user', () => {
  let staffId;
  test.beforeEach(async ({ page, salon }) => {
    const email = createEmailAddress();
    staffId = await addStaff(salon, { email });
    await signInByEmail(page, email);
  });

  test('accepts and reaches the Dashboard', async ({ page }) => {
    await page.getByRole('button', { name: 'Accept' }).click();

    await expect(page.getByRole('heading', { name: 'Lotus Spa' })).toBeVisible();
  });

  test('declines and is offered a business of their own', async ({ page, salon }) => {
    await page.getByRole('button', { name: 'Decline' }).click();
    await page.getByRole('button', { name: 'Decline invitation' }).click();

    await expect(page.getByRole('heading', { name: 'Create your business' })).toBeVisible();
    expect(await salon.getRecord('staff', staffId)).toMatchObject({ invitationStatus: 'declined' });
  });
});
