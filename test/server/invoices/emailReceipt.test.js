import { addCourseTemplate, addPrepaidTemplate, addService } from '../../support/catalogBuilders.js';
import { addOpeningDebt, addUnpaidInvoice, refundInvoice, voidInvoice } from '../../support/invoiceBuilders.js';
import { checkOut, createServiceLine, sellCard } from '../../support/saleBuilders.js';
import { createTestSalon } from '../../support/testSalon.js';

let salon;
let customerId;
beforeEach(async () => {
  salon = await createTestSalon({ acceptsTips: true, tax: { serviceRate: 8, productRate: 10, isIncluded: true } });
  ({ id: customerId } = await salon.runCommand('saveCustomer', { name: 'Linh Tran' }));
});

async function emailReceipt(id, kind = 'invoice') {
  await salon.runCommand('emailReceipt', { kind, id, email: 'linh@example.com' });
  return salon.sentMessages.at(-1);
}

async function sellService(serviceFields, saleFields) {
  const lines = [createServiceLine(await addService(salon, serviceFields))];
  return checkOut(salon, { customerId, lines, ...saleFields });
}

test('addresses the customer and directs replies to the business', async () => {
  const invoice = await sellService();

  expect(await emailReceipt(invoice.id)).toMatchObject({
    to: 'linh@example.com',
    subject: 'Invoice 1 from Lotus Spa',
    replyTo: salon.staff.owner.email,
  });
});

test('keeps markup characters in a name as text', async () => {
  const invoice = await sellService({ name: 'Cắt & Gội <VIP> "5"' });

  const { text, html } = await emailReceipt(invoice.id);

  expect(text).toContain('Cắt & Gội <VIP> "5"');
  expect(html).toContain('Cắt &amp; Gội &lt;VIP&gt; &quot;5&quot;');
});

test('shows the included tax, and the tip outside the total', async () => {
  const invoice = await sellService({ price: 540_000 }, { tip: { amount: 50_000, method: 'card' } });

  const { text } = await emailReceipt(invoice.id);

  expect(text).toContain('Total: ₫540,000\nIncludes tax 8%: ₫40,000');
  expect(text).toContain('Tip · Card: ₫50,000');
});

test('shows what is left on a card that paid', async () => {
  const service = await addService(salon);
  const card = await sellCard(salon, await addCourseTemplate(salon, { serviceId: service.id }), customerId);
  const invoice = await checkOut(salon, { customerId, lines: [createServiceLine(service, { courseCardId: card.id })] });

  expect((await emailReceipt(invoice.id)).text).toContain('9 of 10 left');
});

test('shows the code of a gift voucher that was sold', async () => {
  const gift = await sellCard(salon, await addPrepaidTemplate(salon, { gift: true }));

  expect((await emailReceipt(gift.invoiceId)).text).toContain(gift.code);
});

test('marks a void invoice', async () => {
  const invoice = await sellService();
  await voidInvoice(salon, invoice.id);

  expect((await emailReceipt(invoice.id)).text).toContain('Void: this sale was cancelled');
});

test('renders an opening debt', async () => {
  const invoiceId = await addOpeningDebt(salon, { customerId, amount: 7000 });

  expect((await emailReceipt(invoiceId)).text).toContain('Still to pay: ₫7,000');
});

test('renders a credit note', async () => {
  const invoice = await addUnpaidInvoice(salon, { customerId, total: 270_000, paid: 70_000 });
  const creditNote = await refundInvoice(salon, invoice.id);

  expect((await emailReceipt(creditNote.id, 'creditNote')).text).toContain('Debt cleared: ₫200,000\nCash: ₫70,000');
});

test('renders a collection', async () => {
  await addUnpaidInvoice(salon, { customerId, total: 7000 });
  const { id } = await salon.runCommand('collectDebt', { customerId, method: 'cash', amount: 2000 });

  expect((await emailReceipt(id, 'debtCollection')).text).toContain('Debt after this payment: ₫5,000');
});

test("returns the sender's error", async () => {
  const { id } = await sellService();
  salon.dependencies.senders.email.send = async () => ({ ok: false, error: 'unavailable' });

  const result = await salon.runCommand('emailReceipt', { kind: 'invoice', id, email: 'linh@example.com' });

  expect(result).toEqual({ id, sendError: 'unavailable' });
});
