import { addService } from '../support/catalogBuilders.js';
import { getVisibleText } from './appDriver.js';
import { expect, isolatedTest as test } from './fixtures.js';
import { addToCart, chargeCart, getCart, getChargeButton, waitForReceipt } from './tillDriver.js';

const COMMAND_URL = '**/runCommand';

test.beforeEach(async ({ page, openApp, salon }) => {
  await addService(salon, { name: 'Hot stone massage' });
  await openApp('/checkout', { as: 'manager' });
  await addToCart(page, 'Hot stone massage');
});

test.afterEach(async ({ salon }) => {
  expect(await salon.listRecords('invoices')).toHaveLength(1);
});

/** Taps Charge and holds its request back. Resolves to the function that delivers it, dropping the reply. */
async function interceptCheckout(page) {
  const checkoutRoute = new Promise((resolve) => {
    page.route(COMMAND_URL, (route) =>
      route.request().postDataJSON().data.name === 'checkout' ? resolve(route) : route.continue(),
    );
  });
  await getChargeButton(page).click();
  const request = (await checkoutRoute).request();
  const options = { headers: request.headers(), data: request.postData() };
  return () => page.request.post(request.url(), options);
}

test('cut before the checkout, the cart survives a reload', async ({ page, context, salon }) => {
  await context.setOffline(true);
  await expect(getChargeButton(page)).toBeDisabled();

  await context.setOffline(false);
  await page.reload();

  await expect(getCart(page)).toContainText('Hot stone massage');
  await chargeCart(page, salon);
});

test('cut on the way to the server, a reload returns the cart and a late request is refused', async ({
  page,
  salon,
}) => {
  const deliverRequest = await interceptCheckout(page);

  await page.reload();
  await expect(page.getByRole('dialog')).toContainText('Nothing was charged');
  await deliverRequest();

  expect(await salon.listRecords('invoices')).toEqual([]);
  await page.unroute(COMMAND_URL);
  await page.getByRole('button', { name: 'OK' }).click();
  await chargeCart(page, salon);
});

test('cut on the way back, a reload shows the receipt and empties the cart', async ({ page, salon }) => {
  const deliverRequest = await interceptCheckout(page);
  await deliverRequest();

  await page.reload();
  await waitForReceipt(page, salon);

  await page.goto('/checkout');
  await expect(getCart(page)).toContainText('The cart is empty');
});

test('with every reply lost, the till waits and then shows the receipt', async ({ page, salon }) => {
  let areRepliesLost = true;
  await page.route(COMMAND_URL, async (route) => {
    if (!areRepliesLost) return route.continue();
    await route.fetch();
    return route.abort();
  });

  await getChargeButton(page).click();
  await expect(getVisibleText(page, 'Checking your last sale')).toBeVisible();
  areRepliesLost = false;

  expect(await waitForReceipt(page, salon)).toMatchObject({ number: 1 });
});

test('a double tap charges once', async ({ page, salon }) => {
  await getChargeButton(page).dblclick();

  expect(await waitForReceipt(page, salon)).toMatchObject({ number: 1 });
});

test('the same cart in two windows charges once', async ({ page, context, salon }) => {
  const otherPage = await context.newPage();
  await otherPage.goto('/checkout');
  await expect(getCart(otherPage)).toContainText('Hot stone massage');

  const invoice = await chargeCart(page, salon);

  expect(await chargeCart(otherPage, salon)).toEqual(invoice);
});

test('signing out after a restart warns that the sale is not confirmed', async ({ page }) => {
  const deliverRequest = await interceptCheckout(page);
  await deliverRequest();

  await page.goto('/settings');
  await page.getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('dialog', { name: 'Your last sale is not confirmed' })).toContainText('Invoices');
});
