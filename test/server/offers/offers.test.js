import { addCourseTemplate, addPrepaidTemplate, addService, addVoucher } from '../../support/catalogBuilders.js';
import { checkOut, createCardLine, createServiceLine } from '../../support/saleBuilders.js';
import { createTestSalon } from '../../support/testSalon.js';

let salon;
beforeEach(async () => {
  salon = await createTestSalon({ subscriptionStatus: 'active' });
});

const sellWithCode = async (voucherCode) =>
  checkOut(salon, { lines: [createServiceLine(await addService(salon))], voucherCode });

describe('saveCardTemplate', () => {
  test('refuses a course without a service', async () => {
    await expect(addCourseTemplate(salon, {})).rejects.toMatchObject({ details: { issues: [{ field: 'serviceId' }] } });
  });

  test('refuses a prepaid card without a credit value', async () => {
    await expect(addPrepaidTemplate(salon, { creditValue: null })).rejects.toMatchObject({
      details: { issues: [{ field: 'creditValue' }] },
    });
  });

  test('clears the fields of the other kind', async () => {
    const service = await addService(salon);

    const template = await addCourseTemplate(salon, { serviceId: service.id, gift: true, creditValue: 5 });

    expect(template).toMatchObject({ gift: false, creditValue: null });
  });
});

describe('saveVoucher', () => {
  test('refuses a code that differs from another only in case', async () => {
    await addVoucher(salon, { code: 'SPRING10' });

    await expect(addVoucher(salon, { code: ' spring10 ' })).rejects.toMatchObject({ reason: 'voucher_code_taken' });
  });

  test('refuses a percentage above 100', async () => {
    await expect(addVoucher(salon, { value: 101 })).rejects.toMatchObject({
      details: { issues: [{ field: 'value' }] },
    });
  });

  test('refuses an end before the start', async () => {
    await expect(addVoucher(salon, { startsAt: '2027-03-02', endsAt: '2027-03-01' })).rejects.toMatchObject({
      reason: 'voucher_ends_before_start',
    });
  });

  test('keeps the use count on edit', async () => {
    const { id, code } = await addVoucher(salon);
    await sellWithCode(code);

    expect(await addVoucher(salon, { id, value: 20 })).toMatchObject({ value: 20, used: 1 });
  });
});

describe('a voucher at checkout', () => {
  test('is found whatever the case and outer spaces', async () => {
    await addVoucher(salon, { code: 'Spring10' });

    expect(await sellWithCode('  sPRING10 ')).toMatchObject({ voucherCode: 'SPRING10', discount: 50_000 });
  });

  test('works in the last second of its end date', async () => {
    const { code } = await addVoucher(salon, { endsAt: '2027-03-31' });
    salon.clock.now = Date.parse('2027-03-31T16:59:59Z');

    expect(await sellWithCode(code)).toMatchObject({ discount: 50_000 });
  });

  test('is refused in the first second after its end date', async () => {
    const { code } = await addVoucher(salon, { endsAt: '2027-03-31' });
    salon.clock.now = Date.parse('2027-03-31T17:00:00Z');

    await expect(sellWithCode(code)).rejects.toMatchObject({ reason: 'voucher_expired' });
  });

  test('keeps its use when it discounts nothing', async () => {
    const { id, code } = await addVoucher(salon);
    const lines = [createCardLine(await addPrepaidTemplate(salon, { gift: true }))];

    await checkOut(salon, { lines, voucherCode: code });

    expect(await salon.getRecord('vouchers', id)).toMatchObject({ used: 0 });
  });
});
