import { addCourseTemplate, addPrepaidTemplate, addService } from '../../support/catalogBuilders.js';
import { checkOut, createCardLine, createServiceLine, sellCard } from '../../support/saleBuilders.js';
import { createTestSalon } from '../../support/testSalon.js';

let salon, service, customerId;
beforeEach(async () => {
  salon = await createTestSalon({ subscriptionStatus: 'active' });
  service = await addService(salon, { price: 400_000 });
  ({ id: customerId } = await salon.runCommand('saveCustomer', { name: 'Linh' }));
});

describe('a course card', () => {
  const sellCourse = async (overrides) =>
    sellCard(salon, await addCourseTemplate(salon, { serviceId: service.id, ...overrides }), customerId);
  const payWithSession = (card) =>
    checkOut(salon, { customerId, lines: [createServiceLine(service, { courseCardId: card.id })] });

  test('is used up by its last session', async () => {
    const card = await sellCourse({ sessions: 1 });

    await payWithSession(card);

    expect(await salon.getRecord('cards', card.id)).toMatchObject({ sessionsLeft: 0, status: 'used_up' });
  });

  test('can be sold and used in one sale', async () => {
    const template = await addCourseTemplate(salon, { serviceId: service.id, sessions: 10, price: 4_000_000 });

    const invoice = await checkOut(salon, {
      customerId,
      lines: [createServiceLine(service, { courseCardId: template.id }), createCardLine(template)],
    });

    const [card] = await salon.listRecords('cards');
    expect(card).toMatchObject({ sessionsLeft: 9, unusedValue: 3_600_000 });
    expect(invoice).toMatchObject({
      payments: [
        { method: 'course', amount: 400_000, customerCardId: card.id },
        { method: 'cash', amount: 4_000_000 },
      ],
      cardsAfter: [{ id: card.id, sessionsLeft: 9 }],
    });
  });

  test('earns commission on what was paid for a session, without the tax added to it', async () => {
    const tax = { serviceRate: 8, productRate: 8, isIncluded: false };
    await salon.runCommand('saveBusiness', { commissionBase: 'paid', tax });
    await addService(salon, { id: service.id, price: 500_000, commissionValue: 10 });
    const card = await sellCourse({ sessions: 10, price: 4_000_000 });
    const line = createServiceLine(service, { courseCardId: card.id, performerId: salon.staff.practitioner.id });

    expect(await checkOut(salon, { customerId, lines: [line] })).toMatchObject({ lines: [{ commission: 40_000 }] });
  });

  test('sold on 1 March for 30 days works until the end of 31 March', async () => {
    const card = await sellCourse({ validDays: 30 });
    salon.clock.now = Date.parse('2027-03-31T16:59:59Z');

    await expect(payWithSession(card)).resolves.toMatchObject({ status: 'paid' });
  });

  test('is refused after its last day, before the daily job has run', async () => {
    const card = await sellCourse({ validDays: 30 });
    salon.clock.now = Date.parse('2027-03-31T17:00:00Z');

    await expect(payWithSession(card)).rejects.toMatchObject({
      reason: 'card_unusable',
      details: { status: 'expired' },
    });
  });
});

describe('a prepaid card', () => {
  const payWithBalance = (card) =>
    checkOut(salon, {
      customerId: card.customerId,
      lines: [createServiceLine(service)],
      payments: [{ method: 'prepaid', amount: 400_000, customerCardId: card.id }],
    });

  test('is revenue when sold and not again when spent', async () => {
    await payWithBalance(await sellCard(salon, await addPrepaidTemplate(salon), customerId));

    expect(await salon.listRecords('dayTotals')).toMatchObject([{ revenue: 1_000_000, cardPaid: 400_000 }]);
  });

  test('sold as a gift has a code and no customer', async () => {
    const card = await sellCard(salon, await addPrepaidTemplate(salon, { gift: true }), customerId);

    expect(card).toMatchObject({ customerId: null, code: expect.stringMatching(/^\w{4}-\w{4}-\w{4}$/) });
  });

  test('sold as a gift can be spent in parts', async () => {
    const card = await sellCard(salon, await addPrepaidTemplate(salon, { gift: true }));

    await payWithBalance(card);
    await payWithBalance(card);

    expect(await salon.getRecord('cards', card.id)).toMatchObject({ balance: 200_000, status: 'active' });
  });
});
