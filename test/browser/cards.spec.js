import { addDays } from '../../functions/domain/time/days.js';
import { formatDay } from '../../functions/domain/time/timeText.js';
import { addCourseTemplate, addPrepaidTemplate, addService } from '../support/catalogBuilders.js';
import { addImportedCard, refundInvoice } from '../support/invoiceBuilders.js';
import { checkOut, createServiceLine, sellCard } from '../support/saleBuilders.js';
import { getVisibleText } from './appDriver.js';
import { expect, test } from './fixtures.js';

let customerId;
let card;
test.beforeEach(async ({ salon }) => {
  ({ id: customerId } = await salon.runCommand('saveCustomer', { name: 'Linh Tran' }));
  const service = await addService(salon);
  card = await sellCard(salon, await addCourseTemplate(salon, { serviceId: service.id, validDays: 10 }), customerId);
  await checkOut(salon, { customerId, lines: [createServiceLine(service, { courseCardId: card.id, qty: 3 })] });
});

test('a card that ends soon is found and extended', async ({ page, openApp, salon }) => {
  await openApp('/offers/sold-cards', { as: 'manager' });

  await page.getByRole('button', { name: 'Linh Tran' }).click();
  await page.getByRole('button', { name: 'Extend' }).click();
  await page.getByRole('button', { name: 'Extend card' }).click();

  await expect(getVisibleText(page, `Extended to ${formatDay(addDays(salon.today, 40))}`)).toBeVisible();
});

test('a customer’s card is handed to another customer', async ({ page, openApp, salon }) => {
  await salon.runCommand('saveCustomer', { name: 'Eva Novak' });
  await openApp(`/customers/${customerId}`, { as: 'manager' });

  await page.getByRole('button', { name: '7 of 10 left' }).click();
  await page.getByRole('button', { name: 'Hand over' }).click();
  await page.getByRole('button', { name: 'New holder' }).click();
  await page.getByRole('button', { name: 'Eva Novak' }).click();
  await page.getByRole('button', { name: 'Hand over card' }).click();

  await expect(getVisibleText(page, 'Handed to Eva Novak')).toBeVisible();
});

test('the unused part of a card is refunded from its screen', async ({ page, openApp }) => {
  await openApp(`/offers/sold-cards/${card.id}`, { as: 'manager' });

  await page.getByRole('button', { name: 'Refund' }).click();
  await expect(page.getByRole('group', { name: 'What will change' })).toContainText('Cash−₫2,800,000');
  await page.getByLabel('Reason').fill('Moving away');
  await page.getByRole('button', { name: 'Issue credit note' }).click();
  await page.getByRole('heading', { name: 'Credit note 1' }).waitFor();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(page.getByRole('button', { name: /Refunded.*−7 sessions/ })).toBeVisible();
});

test('the void of a used card’s sale explains its refusal', async ({ page, openApp }) => {
  await openApp(`/invoices/${card.invoiceId}`);

  await page.getByRole('button', { name: 'Void invoice' }).click();

  await expect(page.getByRole('alert')).toContainText('Refund its unused part instead');
});

test('an imported card is cancelled', async ({ page, openApp, salon }) => {
  await openApp(`/offers/sold-cards/${await addImportedCard(salon, { customerId, balance: 500_000 })}`);

  await page.getByRole('button', { name: 'Cancel card' }).click();
  await page.getByLabel('Reason').fill('Listed twice');
  await page.getByRole('button', { name: 'Cancel it' }).click();

  await expect(getVisibleText(page, 'Olivia Owens · Listed twice')).toBeVisible();
});

test.describe('a refunded card', () => {
  test.beforeEach(({ salon }) => refundInvoice(salon, card.invoiceId));

  test('is listed among all of its customer’s cards', async ({ page, openApp }) => {
    await openApp(`/customers/${customerId}`);

    await page.getByRole('button', { name: 'Show all' }).click();

    await expect(page.getByRole('button', { name: /Ten massages.*Cancelled/ })).toBeVisible();
  });

  test('is listed under its status', async ({ page, openApp }) => {
    await openApp('/offers/sold-cards?status=cancelled');

    await expect(page.getByRole('button', { name: 'Linh Tran Ten massages' })).toBeVisible();
  });
});

test('a gift voucher’s balance is found by its code', async ({ page, openApp, salon }) => {
  const giftCard = await sellCard(salon, await addPrepaidTemplate(salon, { gift: true, creditValue: 200_000 }));
  await openApp('/offers/sold-cards?status=expired');

  await page.getByLabel('Gift voucher code').fill(giftCard.code.toLowerCase());

  await expect(page.getByRole('button', { name: giftCard.code })).toContainText('₫200,000');
});
