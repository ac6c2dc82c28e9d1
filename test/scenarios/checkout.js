import { DAY_MS } from '../../functions/domain/time/durations.js';
import { blockCommand, reopenSignedIn, waitForDialog, waitForScreen } from '../browser/appDriver.js';
import { addToCart, getChargeButton } from '../browser/tillDriver.js';
import { addCompletedAppointment } from '../support/appointmentBuilders.js';
import { addProduct } from '../support/inventoryBuilders.js';
import { LONG_NAME, TEN_DIGIT_AMOUNT } from './extremeValues.js';

async function chargeOutOfStockProduct(page, salon) {
  await addProduct(salon, { name: LONG_NAME, price: TEN_DIGIT_AMOUNT, stock: 0 });
  await reopenSignedIn(page, salon, { path: '/checkout', as: 'manager' });
  await addToCart(page, LONG_NAME);
  await Promise.all([page.waitForRequest('**/runCommand'), getChargeButton(page).click()]);
}

/** Restarts the app at `path` while a checkout is on its way to the server. */
async function interruptCheckout(page, salon, path) {
  await blockCommand(page, 'checkout');
  await chargeOutOfStockProduct(page, salon);
  await page.goto(new URL(path, page.url()).href);
}

export default [
  {
    name: 'Home-unbilledVisits',
    async open(page, salon) {
      for (const name of [LONG_NAME, 'Ana Ruiz']) {
        salon.clock.now -= DAY_MS;
        const { id: customerId } = await salon.runCommand('saveCustomer', { name });
        await addCompletedAppointment(salon, { customerId, start: salon.clock.now });
      }
      await reopenSignedIn(page, salon, { path: '/', as: 'manager' });
      await page.getByRole('button', { name: 'See visits' }).click();
      await waitForDialog(page, 'Not checked out');
    },
  },
  {
    name: 'Checkout-sellAnyway',
    async open(page, salon) {
      await chargeOutOfStockProduct(page, salon);
      await waitForDialog(page, 'Check before you go on');
    },
  },
  {
    name: 'Checkout-pending',
    needsOwnPage: true,
    async open(page, salon) {
      await blockCommand(page, 'resolveCheckout');
      await interruptCheckout(page, salon, '/checkout');
      await waitForScreen(page, 'Checking your last sale');
    },
  },
  {
    name: 'Checkout-notCharged',
    needsOwnPage: true,
    async open(page, salon) {
      await interruptCheckout(page, salon, '/checkout');
      await waitForDialog(page, 'Nothing was charged');
    },
  },
  {
    name: 'Settings-unconfirmedSale',
    needsOwnPage: true,
    async open(page, salon) {
      await interruptCheckout(page, salon, '/settings');
      await page.getByRole('button', { name: 'Sign out' }).click();
      await waitForDialog(page, 'Your last sale is not confirmed');
    },
  },
];
