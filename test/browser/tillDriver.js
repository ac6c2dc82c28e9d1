export function getCart(page) {
  return page.getByRole('region', { name: 'Cart' });
}

export function getChargeButton(page) {
  return page.getByRole('button', { name: /^(Charge|Complete sale|Leave .* as debt)/ });
}

/** Works at phone width, where the catalog opens in a sheet. */
export async function addToCart(page, itemName) {
  await page.getByRole('button', { name: 'Add item' }).click();
  await page.getByLabel('Search by name or SKU').fill(itemName);
  await page.getByRole('dialog').getByRole('button', { name: itemName }).click();
}

export async function chooseCartCustomer(page, name) {
  await page.getByRole('button', { name: 'Choose a customer' }).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

export function choosePaymentMode(page, name) {
  return page.getByRole('radiogroup', { name: 'Payment method' }).getByRole('radio', { name }).click();
}

export async function enterVoucherCode(page, code) {
  await page.getByRole('button', { name: 'Add voucher' }).click();
  await page.getByLabel('Voucher code').fill(code);
  await page.getByRole('button', { name: 'Apply voucher' }).click();
}

/** Waits for the Receipt screen, and resolves to its stored invoice. */
export async function waitForReceipt(page, salon) {
  await page.waitForURL('**/invoices/*/receipt');
  return salon.getRecord('invoices', page.url().split('/').at(-2));
}

export async function chargeCart(page, salon) {
  await getChargeButton(page).click();
  return waitForReceipt(page, salon);
}
