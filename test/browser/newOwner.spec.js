import { getMinuteOfDay } from '../../functions/domain/time/zonedTime.js';
import { createEmailAddress } from '../support/authClient.js';
import { getPrintedPage } from './appDriver.js';
import { signInByEmail } from './authDriver.js';
import { getAppointmentBlock, getSlot, pickCustomerAndService } from './calendarDriver.js';
import { expect, isolatedTest as test } from './fixtures.js';
import { addCatalogItem, clickButton, openMenuItem, openTab } from './journeyDriver.js';
import { choosePaymentMode, enterVoucherCode } from './tillDriver.js';
import { DESK_VIEWPORT, PHONE_VIEWPORT } from './viewports.js';

// A US zone presets dollars. The test takes one in which it cannot run across midnight.
const US_TIMEZONES = ['America/New_York', 'America/Los_Angeles'];
test.use({ timezoneId: US_TIMEZONES.find((timezone) => getMinuteOfDay(Date.now(), timezone) < 23 * 60) });

async function signUp(page) {
  await signInByEmail(page, createEmailAddress());
  await page.getByLabel('Business name').fill('Willow Day Spa');
  await page.getByLabel('Your name').fill('Wendy Wells');
  await clickButton(page, 'Create business');
}

async function addService(page) {
  await clickButton(page, 'Add a service');
  await page.getByLabel('Name', { exact: true }).fill('Deep tissue');
  await page.getByLabel('Price').fill('80');
  await clickButton(page, 'Save service');
  await expect(page.getByText('1 of 7 done')).toBeVisible();
}

async function addCardTemplateAndVoucher(page) {
  await openMenuItem(page, 'Cards and vouchers');
  await clickButton(page, 'New prepaid card');
  await page.getByLabel('Name', { exact: true }).fill('Willow credit');
  await page.getByLabel('Credit value').fill('30');
  await page.getByLabel('Price').fill('25');
  await clickButton(page, 'Save prepaid card');

  await page.getByRole('radio', { name: 'Vouchers and promotions' }).click();
  await clickButton(page, 'New voucher');
  await page.getByLabel('Code', { exact: true }).fill('WELCOME');
  await page.getByLabel('Discount').fill('10');
  await clickButton(page, 'Save voucher');
  await expect(page.getByRole('button', { name: 'WELCOME' })).toBeVisible();
  await clickButton(page, 'Back');
}

async function addCustomerWithCard(page) {
  await openTab(page, 'Customers');
  await clickButton(page, 'New customer');
  await page.getByLabel('Name', { exact: true }).fill('Ana Ruiz');
  await clickButton(page, 'Save customer');

  await clickButton(page, 'New sale');
  await addCatalogItem(page, 'Willow credit');
  await clickButton(page, 'Charge $25.00');
  await clickButton(page, 'Done');
}

async function bookAndCompleteVisit(page) {
  await openTab(page, 'Calendar');
  await getSlot(page, 'Wendy Wells', '10:00').click();
  await pickCustomerAndService(page, 'Ana Ruiz', 'Deep tissue');
  await clickButton(page, 'Book appointment');

  await getAppointmentBlock(page, '10:00 Ana Ruiz').click();
  await clickButton(page, 'Check in');
  await clickButton(page, 'Complete and check out');
}

async function payPartly(page) {
  await enterVoucherCode(page, 'welcome');
  await choosePaymentMode(page, 'Split');
  await page.getByLabel('Method of payment 1').selectOption('Willow credit · $30.00');
  await page.getByLabel('Amount of payment 1').fill('30');
  await clickButton(page, 'Add a payment');
  await page.getByLabel('Method of payment 2').selectOption('Card');
  await page.getByLabel('Amount of payment 2').fill('20');
  await clickButton(page, 'Charge $50.00 · $22.00 as debt');
}

async function collectDebt(page) {
  await clickButton(page, 'Done');
  await openTab(page, 'Customers');
  await clickButton(page, 'Ana Ruiz');
  await clickButton(page, 'Collect debt');
  await clickButton(page, 'Collect $22.00');
  await clickButton(page, 'Done');
}

for (const viewport of [PHONE_VIEWPORT, DESK_VIEWPORT]) {
  test.describe(`at ${viewport.width}×${viewport.height}`, () => {
    test.use({ viewport });

    test('a new owner gets from sign-up to a printed receipt and a collected debt', async ({ page }) => {
      test.slow();
      await signUp(page);
      await addService(page);
      await addCardTemplateAndVoucher(page);
      await addCustomerWithCard(page);
      await bookAndCompleteVisit(page);
      await payPartly(page);

      await clickButton(page, 'Print');
      await expect(getPrintedPage(page)).toContainText(
        /Voucher WELCOME\s*−\$8\.00\s*Total\s*\$72\.00.*\$30\.00\s*Card\s*\$20\.00\s*Still to pay\s*\$22\.00/s,
      );

      await collectDebt(page);
      await expect(page.getByRole('main')).toContainText(['$67.00', 'Spent', '$0.00', 'Debt'].join(''));
    });
  });
}
