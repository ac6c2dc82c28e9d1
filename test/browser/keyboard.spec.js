import { addCompletedAppointment } from '../support/appointmentBuilders.js';
import { addService } from '../support/catalogBuilders.js';
import { getAppointmentBlock, getLocalInstant } from './calendarDriver.js';
import { expect, test } from './fixtures.js';
import { pressWithKeyboard, tabTo } from './keyboardDriver.js';
import { getChargeButton, waitForReceipt } from './tillDriver.js';
import { DESK_VIEWPORT } from './viewports.js';

test.use({ viewport: DESK_VIEWPORT });

let customerId, service;

test.beforeEach(async ({ salon }) => {
  ({ id: customerId } = await salon.runCommand('saveCustomer', { name: 'Ana Ruiz' }));
  service = await addService(salon, { name: 'Deep tissue', price: 500_000 });
});

test('a visit is booked by keyboard alone', async ({ page, openApp, salon }) => {
  // From eight services on, the picker has a search field.
  for (let index = 1; index < 8; index += 1) await addService(salon, { name: `Facial ${index}` });
  await openApp('/calendar', { as: 'manager' });

  await pressWithKeyboard(page.getByRole('button', { name: 'New appointment' }));
  await pressWithKeyboard(page.getByRole('button', { name: 'Customer: Search or add' }));
  await expect(page.getByLabel('Search by name or phone')).toBeFocused();
  await page.keyboard.type('ana\n');
  await expect(page.getByRole('dialog').getByLabel('Search', { exact: true })).toBeFocused();
  await page.keyboard.type('deep\n');
  await pressWithKeyboard(page.getByRole('radio', { name: 'Priya Patel' }), 'Space');
  await pressWithKeyboard(page.getByRole('radio', { name: 'Evening' }));
  await pressWithKeyboard(page.getByRole('radio', { name: '19:00' }));
  await pressWithKeyboard(page.getByRole('button', { name: 'Book appointment' }));

  await expect(getAppointmentBlock(page, '19:00 Ana Ruiz, Deep tissue with Priya Patel')).toBeVisible();
});

test('a visit is checked out, with an added service, by keyboard alone', async ({ page, openApp, salon }) => {
  await addService(salon, { name: 'Express facial', price: 200_000 });
  await addCompletedAppointment(salon, {
    customerId,
    serviceIds: [service.id],
    start: getLocalInstant(salon, '10:00'),
  });
  await openApp('/calendar', { as: 'manager' });

  await pressWithKeyboard(getAppointmentBlock(page, '10:00 Ana Ruiz'));
  await pressWithKeyboard(page.getByRole('main').getByRole('button', { name: 'Checkout' }));
  await tabTo(page.getByLabel('Search by name or SKU'));
  await page.keyboard.type('facial\n');
  await expect(page.getByLabel('Search by name or SKU')).toHaveValue('');
  await pressWithKeyboard(page.getByRole('radio', { name: 'Card', exact: true }), 'Space');
  await expect(getChargeButton(page)).toBeEnabled();
  await pressWithKeyboard(getChargeButton(page));

  expect((await waitForReceipt(page, salon)).payments).toMatchObject([{ method: 'card', amount: 700_000 }]);
});

test('Tab continues in the screen that the sidebar opened', async ({ page, openApp }) => {
  await openApp('/', { as: 'manager' });
  await page.getByRole('navigation').getByRole('button', { name: 'Customers' }).press('Enter');
  await page.getByRole('heading', { name: 'Customers' }).waitFor();

  await page.keyboard.press('Tab');

  await expect(page.getByRole('button', { name: 'New customer' })).toBeFocused();
});
