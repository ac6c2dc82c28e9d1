import { addPrepaidTemplate, addService } from '../../support/catalogBuilders.js';
import { refundInvoice } from '../../support/invoiceBuilders.js';
import { checkOut, createServiceLine, sellCard } from '../../support/saleBuilders.js';
import { createTestSalon } from '../../support/testSalon.js';

describe('two services of 500,000, half paid by balance, after a refund of the first has cleared the debt', () => {
  let salon;
  let invoice;
  beforeEach(async () => {
    salon = await createTestSalon();
    const { id: customerId } = await salon.runCommand('saveCustomer', { name: 'Linh Tran' });
    const card = await sellCard(salon, await addPrepaidTemplate(salon), customerId);
    const service = await addService(salon);
    invoice = await checkOut(salon, {
      customerId,
      lines: ['practitioner', 'doctor'].map((alias) =>
        createServiceLine(service, { performerId: salon.staff[alias].id }),
      ),
      payments: [{ method: 'prepaid', amount: 500_000, customerCardId: card.id }],
    });
    await refundInvoice(salon, invoice.id);
  });

  async function getStaffTotals(alias) {
    const { byStaff } = await salon.getRecord('dayTotals', invoice.day);
    return { revenue: 0, cardPaid: 0, ...byStaff[salon.staff[alias].id] };
  }

  test('nothing counts for the refunded line', async () => {
    expect(await getStaffTotals('practitioner')).toEqual({ revenue: 0, cardPaid: 0 });
  });

  test('the balance counts for the remaining line', async () => {
    expect(await getStaffTotals('doctor')).toEqual({ revenue: 0, cardPaid: 500_000 });
  });

  test('a corrected performer takes the whole balance', async () => {
    const input = { id: invoice.id, index: 1, performerId: salon.staff.manager.id, reason: 'Wrong person' };

    await salon.runCommand('correctPerformer', input);

    expect(await getStaffTotals('manager')).toEqual({ revenue: 0, cardPaid: 500_000 });
  });
});
