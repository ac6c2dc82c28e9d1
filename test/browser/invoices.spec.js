import { addService } from '../support/catalogBuilders.js';
import { addProduct } from '../support/inventoryBuilders.js';
import { voidInvoice } from '../support/invoiceBuilders.js';
import { checkOut, createProductLine, createServiceLine } from '../support/saleBuilders.js';
import { getVisibleText } from './appDriver.js';
import { expect, test } from './fixtures.js';

let service;
let invoice;
test.beforeEach(async ({ salon }) => {
  const { id: customerId } = await salon.runCommand('saveCustomer', { name: 'Linh Tran' });
  service = await addService(salon, { commissionType: 'percent', commissionValue: 10 });
  const lines = [
    createServiceLine(service, { performerId: salon.staff.practitioner.id }),
    createProductLine(await addProduct(salon, { stock: 5 })),
  ];
  invoice = await checkOut(salon, { customerId, lines });
});

const getPreview = (page) => page.getByRole('group', { name: 'What will change' });
const getInvoiceRows = (page) => page.getByRole('button', { name: /Invoice \d/ });

test.describe('the list', () => {
  test.beforeEach(async ({ salon }) => {
    const payments = [{ method: 'card', amount: service.price }];
    await checkOut(salon, { lines: [createServiceLine(service)], payments });
  });

  test('opens filtered by day and payment method', async ({ page, openApp, salon }) => {
    await openApp(`/invoices?fromDay=${salon.today}&toDay=${salon.today}&method=card`);

    await expect(getInvoiceRows(page)).toHaveText([/Invoice 2/]);
  });

  test('keeps a chosen filter across a reload', async ({ page, openApp }) => {
    await openApp('/invoices', { as: 'manager' });
    await page.getByRole('button', { name: 'Item' }).click();
    await page.getByRole('radio', { name: 'Argan oil' }).click();
    await expect(page).toHaveURL(/itemId=/);

    await page.reload();

    await expect(getInvoiceRows(page)).toHaveText([/Invoice 1/]);
  });

  test('filters by status', async ({ page, openApp, salon }) => {
    await voidInvoice(salon, invoice.id);
    await openApp('/invoices');

    await page.getByLabel('Status').selectOption('Void');

    await expect(getInvoiceRows(page)).toHaveText([/Invoice 1/]);
  });

  test('finds an invoice by its number', async ({ page, openApp }) => {
    await openApp('/invoices');

    await page.getByLabel('Invoice number').fill('1');

    await expect(getInvoiceRows(page)).toHaveText([/Invoice 1/]);
  });
});

test('a manager previews and confirms a void', async ({ page, openApp }) => {
  await openApp(`/invoices/${invoice.id}`, { as: 'manager' });

  await page.getByRole('button', { name: 'Void invoice' }).click();
  await expect(getPreview(page)).toContainText(/Cash−₫800,000.*Argan oil\+1.*Priya Patel · commission−₫50,000/);
  await page.getByLabel('Reason').fill('Rung up twice');
  await page.getByRole('button', { name: 'Void it' }).click();

  await expect(getVisibleText(page, 'Marco Mills · Rung up twice')).toBeVisible();
});

test('refunding a product issues a credit note', async ({ page, openApp }) => {
  await openApp(`/invoices/${invoice.id}`, { as: 'manager' });

  await page.getByRole('button', { name: 'Refund' }).click();
  await page.getByRole('button', { name: 'Refund more of Argan oil' }).click();
  await page.getByLabel('Give money back by').selectOption('Transfer');
  await expect(getPreview(page)).toContainText(/Transfer−₫300,000.*Argan oil\+1/);
  await page.getByLabel('Reason').fill('Returned unopened');
  await page.getByRole('button', { name: 'Issue credit note' }).click();

  await expect(page.getByRole('heading', { name: 'Credit note 1' })).toBeVisible();
});

test('a refund with nothing chosen shows its errors', async ({ page, openApp }) => {
  await openApp(`/invoices/${invoice.id}/refund`);

  await page.getByRole('button', { name: 'Issue credit note' }).click();

  await expect(page.getByRole('alert')).toContainText(['Choose what to refund', 'Give a reason']);
});

test('a wrong performer is corrected', async ({ page, openApp }) => {
  await openApp(`/invoices/${invoice.id}`, { as: 'manager' });

  await page.getByRole('button', { name: 'Change who did it' }).click();
  await page.getByRole('button', { name: 'Really done or sold by' }).click();
  await page.getByRole('radio', { name: 'Dana Diaz' }).click();
  await expect(getPreview(page)).toContainText('Dana Diaz · commission+₫50,000');
  await page.getByRole('button', { name: 'Save correction' }).click();

  await expect(getVisibleText(page, 'Dana Diaz · ₫50,000 commission')).toBeVisible();
});

test('a wrong payment method is corrected', async ({ page, openApp }) => {
  await openApp(`/invoices/${invoice.id}`, { as: 'manager' });

  await page.getByRole('button', { name: 'Change payment method' }).click();
  await expect(getPreview(page)).toContainText('Card+₫800,000Cash−₫800,000');
  await page.getByRole('button', { name: 'Save correction' }).click();

  await expect(getVisibleText(page, 'Marco Mills · Wrong method chosen')).toBeVisible();
});
