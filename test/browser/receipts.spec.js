import { addCourseTemplate, addPrepaidTemplate, addService } from '../support/catalogBuilders.js';
import { checkOut, createCardLine, createServiceLine } from '../support/saleBuilders.js';
import { getPrintedPage, getVisibleText } from './appDriver.js';
import { expect, test } from './fixtures.js';

const SERVICE_NAME = 'Cắt & Gội <VIP> "5"';

let invoice;
test.beforeEach(async ({ salon, openApp }) => {
  const { id: customerId } = await salon.runCommand('saveCustomer', { name: 'Linh Tran', email: 'linh@example.com' });
  const service = await addService(salon, { name: SERVICE_NAME });
  const course = await addCourseTemplate(salon, { serviceId: service.id });
  const lines = [
    createCardLine(await addPrepaidTemplate(salon, { gift: true })),
    createCardLine(course),
    createServiceLine(service, { courseCardId: course.id, performerId: salon.staff.practitioner.id }),
  ];
  invoice = await checkOut(salon, { customerId, lines });
  await openApp(`/invoices/${invoice.id}/receipt`, { as: 'manager' });
});

test('the printout holds the items, the sessions left and the gift code', async ({ page }) => {
  await page.getByRole('button', { name: 'Print' }).click();

  await expect(getPrintedPage(page)).toContainText(SERVICE_NAME);
  await expect(getPrintedPage(page)).toContainText('9 of 10 left');
  await expect(getPrintedPage(page)).toContainText(invoice.cardsAfter[0].code);
});

test('the printout has the width of the chosen paper', async ({ page }) => {
  await page.getByRole('radio', { name: '58 mm' }).click();
  await page.getByRole('button', { name: 'Share PDF' }).click();

  await expect(page.locator('#print-frame')).toHaveAttribute('srcdoc', /size: 164pt/);
});

test('a receipt is e-mailed to the address on file', async ({ page }) => {
  await page.getByRole('button', { name: 'E-mail' }).click();
  await expect(page.getByLabel('Send to')).toHaveValue('linh@example.com');
  await page.getByRole('button', { name: 'Send receipt' }).click();

  await expect(getVisibleText(page, 'Receipt sent')).toBeVisible();
});

test('“Book again” opens a booking with the same customer, service and performer', async ({ page }) => {
  await page.getByRole('button', { name: 'Book again' }).click();
  await expect(page.getByRole('heading', { name: 'Receipt' })).toBeHidden();

  for (const text of ['Linh Tran', SERVICE_NAME, 'Priya Patel']) await expect(getVisibleText(page, text)).toBeVisible();
});
