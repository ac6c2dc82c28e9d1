import { DAY_MS } from '../../functions/domain/time/durations.js';
import { addAppointment, addCompletedAppointment } from '../support/appointmentBuilders.js';
import { addCourseTemplate, addPrepaidTemplate, addService, addVoucher } from '../support/catalogBuilders.js';
import { addProduct } from '../support/inventoryBuilders.js';
import { checkOut, createServiceLine, sellCard } from '../support/saleBuilders.js';
import { getVisibleText } from './appDriver.js';
import { expect, test } from './fixtures.js';
import {
  addToCart,
  chargeCart,
  chooseCartCustomer,
  choosePaymentMode,
  enterVoucherCode,
  getCart,
  getChargeButton,
  waitForReceipt,
} from './tillDriver.js';
import { DESK_VIEWPORT } from './viewports.js';

let service, customerId;
test.beforeEach(async ({ salon }) => {
  service = await addService(salon, { name: 'Hot stone massage', price: 500_000 });
  ({ id: customerId } = await salon.runCommand('saveCustomer', { name: 'Linh Tran' }));
});

function addVisit(salon, overrides) {
  return addCompletedAppointment(salon, { customerId, serviceIds: [service.id], start: salon.clock.now, ...overrides });
}

test('a completed appointment reaches its receipt in three taps', async ({ page, openApp, salon }) => {
  const visit = await addVisit(salon);
  await openApp(`/calendar/appointments/${visit.id}`, { as: 'manager' });

  await page.getByRole('button', { name: /^Check ?out$/ }).click();
  await choosePaymentMode(page, 'Card');
  const invoice = await chargeCart(page, salon);

  expect(invoice).toMatchObject({ appointmentIds: [visit.id], payments: [{ method: 'card', amount: 500_000 }] });
});

test('Home leads to the visits of earlier days that were never charged', async ({ page, openApp, salon }) => {
  salon.clock.now -= DAY_MS;
  const completedVisit = await addVisit(salon);
  const { id: otherCustomerId } = await salon.runCommand('saveCustomer', { name: 'Dev Patel' });
  await addAppointment(salon, { customerId: otherCustomerId, start: salon.clock.now, isWalkIn: true, override: true });
  salon.clock.now += DAY_MS;
  await addVisit(salon, { customerId: otherCustomerId });
  await openApp('/', { as: 'manager' });
  await expect(getVisibleText(page, '2 visits have not been checked out')).toBeVisible();

  await page.getByRole('button', { name: 'See visits' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Linh Tran' }).click();
  await page.getByRole('button', { name: /^Check ?out$/ }).click();

  await expect(getVisibleText(page, /Appointment on \w+ \d+ \w+ at/)).toBeVisible();
  expect(await chargeCart(page, salon)).toMatchObject({ appointmentIds: [completedVisit.id] });
});

test('a checked-in visit is completed and checked out, and the till is then empty', async ({
  page,
  openApp,
  salon,
}) => {
  const visit = await addAppointment(salon, {
    customerId,
    serviceIds: [service.id],
    start: salon.clock.now,
    isWalkIn: true,
  });
  await openApp(`/calendar/appointments/${visit.id}`, { as: 'manager' });

  await page.getByRole('button', { name: 'Complete and check out' }).click();
  await chargeCart(page, salon);
  await page.goBack();
  await page.reload();

  await expect(getCart(page)).toContainText('The cart is empty');
});

test('the empty till offers today’s visit that is not billed yet', async ({ page, openApp, salon }) => {
  const visit = await addVisit(salon);
  await openApp('/checkout', { as: 'manager' });

  await getCart(page).getByRole('button', { name: 'Linh Tran' }).click();

  expect(await chargeCart(page, salon)).toMatchObject({ customerId, appointmentIds: [visit.id] });
});

test('a voucher with no uses left is rejected as "limit reached"', async ({ page, openApp, salon }) => {
  await addVoucher(salon, { code: 'ONCE', maxUses: 1 });
  await checkOut(salon, { lines: [createServiceLine(service)], voucherCode: 'ONCE' });
  await openApp('/checkout');

  await addToCart(page, service.name);
  await enterVoucherCode(page, 'once');

  await expect(page.getByRole('dialog')).toContainText('limit reached');
});

test('the last session of a course is offered unasked and uses the card up', async ({ page, openApp, salon }) => {
  const card = await sellCard(
    salon,
    await addCourseTemplate(salon, { serviceId: service.id, sessions: 1 }),
    customerId,
  );
  await openApp('/checkout');

  await addToCart(page, service.name);
  await chooseCartCustomer(page, 'Linh Tran');
  await expect(getCart(page)).toContainText('course session, 0 left after');
  await chargeCart(page, salon);

  expect(await salon.getRecord('cards', card.id)).toMatchObject({ sessionsLeft: 0, status: 'used_up' });
});

test('a course is sold on a split instalment and used at once', async ({ page, openApp, salon }) => {
  await addCourseTemplate(salon, { name: 'Ten sessions', serviceId: service.id, price: 4_000_000 });
  await openApp(`/checkout?appointmentId=${(await addVisit(salon)).id}`);

  await addToCart(page, 'Ten sessions');
  await choosePaymentMode(page, 'Split');
  await page.getByLabel('Amount of payment 1').fill('1,000,000');
  await page.getByRole('button', { name: 'Add a payment' }).click();
  await page.getByLabel('Amount of payment 2').fill('500000');

  expect(await chargeCart(page, salon)).toMatchObject({ debt: 2_500_000, cardsAfter: [{ sessionsLeft: 9 }] });
});

test('a gift voucher found by its code pays part, and cash the rest', async ({ page, openApp, salon }) => {
  const giftCard = await sellCard(salon, await addPrepaidTemplate(salon, { gift: true, creditValue: 200_000 }));
  await openApp('/checkout');

  await addToCart(page, service.name);
  await enterVoucherCode(page, giftCard.code.toLowerCase());
  await expect(getCart(page)).toContainText(giftCard.code);

  expect((await chargeCart(page, salon)).payments).toMatchObject([
    { method: 'prepaid', amount: 200_000 },
    { method: 'cash', amount: 300_000 },
  ]);
});

test('a promotion that applies is offered', async ({ page, openApp, salon }) => {
  await addVoucher(salon, { code: 'SPRING10', isPromotion: true });
  await openApp('/checkout');

  await addToCart(page, service.name);
  await page.getByRole('button', { name: 'Apply' }).click();

  expect(await chargeCart(page, salon)).toMatchObject({ voucherCode: 'SPRING10', total: 450_000 });
});

test('a manual discount asks for its reason', async ({ page, openApp, salon }) => {
  await openApp('/checkout');
  await addToCart(page, service.name);

  await page.getByRole('button', { name: service.name }).click();
  await page.getByLabel('Discount').fill('50000');
  await page.getByRole('button', { name: 'Done', exact: true }).click();
  await expect(page.getByRole('dialog')).toContainText('Give a reason');
  await page.getByLabel('Reason').fill('Kept waiting');
  await page.getByRole('button', { name: 'Done', exact: true }).click();

  expect(await chargeCart(page, salon)).toMatchObject({ total: 450_000, lines: [{ reason: 'Kept waiting' }] });
});

test('selling a product that is out of stock asks first', async ({ page, openApp, salon }) => {
  const product = await addProduct(salon, { stock: 0 });
  await openApp('/checkout', { as: 'manager' });

  await addToCart(page, product.name);
  await getChargeButton(page).click();
  await page.getByRole('button', { name: 'Sell anyway' }).click();
  await waitForReceipt(page, salon);

  expect(await salon.getRecord('products', product.id)).toMatchObject({ stock: -1 });
});

test("opening another customer's visit parks the cart, which can be resumed", async ({ page, openApp, salon }) => {
  const product = await addProduct(salon, { stock: 1 });
  await openApp('/checkout');
  await addToCart(page, product.name);

  await page.goto(`/checkout?appointmentId=${(await addVisit(salon)).id}`);
  await expect(getCart(page)).toContainText('Linh Tran');
  await page.getByRole('button', { name: '1 parked' }).click();
  await page.getByRole('button', { name: /^Walk-in/ }).click();
  await expect(getCart(page)).toContainText(product.name);
  await chargeCart(page, salon);

  expect(await salon.listRecords('parkedCarts')).toMatchObject([{ customerId }]);
});

test('the till is blocked while read-only and keeps its cart', async ({ page, openApp, salon }) => {
  await openApp('/checkout');
  await addToCart(page, service.name);

  await salon.ref.update({ trialEndsAt: salon.clock.now - 60_000 });
  await expect(getVisibleText(page, 'Checkout is paused')).toBeVisible();
  await expect(getChargeButton(page)).toBeHidden();
  await salon.ref.update({ subscriptionStatus: 'active' });

  await expect(getCart(page)).toContainText(service.name);
});

test.describe('with tax and tips', () => {
  test.use({ businessFields: { acceptsTips: true, tax: { serviceRate: 8, productRate: 10, isIncluded: false } } });

  test('two visits share one invoice, a tip and the change', async ({ page, openApp, salon }) => {
    await addVisit(salon, { staffId: salon.staff.doctor.id });
    await openApp(`/checkout?appointmentId=${(await addVisit(salon)).id}`);

    await page.getByRole('button', { name: 'Add visit' }).click();
    await page.getByRole('button', { name: 'Add tip' }).click();
    await page.getByRole('radio', { name: '10%' }).click();
    await page.getByLabel('Dana Diaz').fill('20000');
    await page.getByRole('button', { name: 'Done' }).click();
    await page.getByLabel('Cash received').fill('1200000');

    expect(await chargeCart(page, salon)).toMatchObject({
      total: 1_080_000,
      tipShares: [{ amount: 50_000 }, { amount: 20_000 }],
      change: 50_000,
    });
  });
});

test.describe('at the desk', () => {
  test.use({ viewport: DESK_VIEWPORT });

  test('a scanner adds a product whether or not the search field has the focus', async ({ page, openApp, salon }) => {
    await addProduct(salon, { name: 'Argan oil', sku: '400101', stock: 5 });
    await openApp('/checkout');

    await page.getByRole('button', { name: service.name }).click();
    await page.keyboard.type('400101\n');
    await page.getByLabel('Search by name or SKU').pressSequentially('400101\n');

    expect((await chargeCart(page, salon)).lines).toMatchObject([
      { name: service.name, qty: 1 },
      { name: 'Argan oil', qty: 2 },
    ]);
  });

  test('“Cash received” stays in view as the cart grows', async ({ page, openApp, salon }) => {
    const productNames = ['Argan oil', 'Day cream', 'Shampoo', 'Serum', 'Candle'];
    await Promise.all(productNames.map((name) => addProduct(salon, { name })));
    await openApp('/checkout');
    await page.getByRole('radio', { name: 'Products' }).click();

    for (const name of productNames) await page.getByRole('button', { name }).click();

    await expect(page.getByRole('textbox', { name: 'Cash received' })).toBeInViewport();
  });
});

test('rotating a tablet keeps what was typed into an open sheet', async ({ page, openApp }) => {
  await openApp('/checkout', { as: 'manager' });
  await addToCart(page, 'Hot stone massage');
  await page.getByRole('button', { name: 'Add voucher' }).click();
  await page.getByLabel('Voucher code').fill('SPRING');

  await page.setViewportSize(DESK_VIEWPORT);
  await page.getByLabel('Search by name or SKU').waitFor();

  await expect(page.getByLabel('Voucher code')).toHaveValue('SPRING');
});
