import { addService } from '../../support/catalogBuilders.js';
import { refundInvoice, voidInvoice } from '../../support/invoiceBuilders.js';
import { checkOut, createServiceLine } from '../../support/saleBuilders.js';
import { updateStaff } from '../../support/staffBuilders.js';
import { createTestSalon } from '../../support/testSalon.js';

let salon;
let wrongStaffId;
let rightStaffId;
let invoice;
beforeEach(async () => {
  salon = await createTestSalon({ acceptsTips: true });
  wrongStaffId = salon.staff.practitioner.id;
  rightStaffId = salon.staff.doctor.id;
  const service = await addService(salon, { commissionType: 'percent', commissionValue: 10 });
  invoice = await checkOut(salon, {
    lines: [createServiceLine(service, { performerId: wrongStaffId })],
    tip: { amount: 20_000, method: 'cash' },
  });
});

const getDayTotals = () => salon.getRecord('dayTotals', '2027-03-01');

describe('correctPerformer', () => {
  const correctPerformer = (performerId = rightStaffId) =>
    salon.runCommand('correctPerformer', { id: invoice.id, index: 0, performerId, reason: 'Mis-tap' });
  const getPayTotals = (staffId) => salon.getRecord('commissionTotals', `${staffId}_2027-03`);

  test('takes the commission and tip from the wrong performer', async () => {
    await correctPerformer();

    expect(await getPayTotals(wrongStaffId)).toMatchObject({ commission: 0, tip: 0 });
  });

  test('pays the new performer at their own rate', async () => {
    await updateStaff(salon, 'doctor', { commissionRates: { service: 20 } });

    await correctPerformer();

    expect(await getPayTotals(rightStaffId)).toMatchObject({ commission: 100_000, tip: 20_000 });
  });

  test('moves revenue between staff without changing its total', async () => {
    await correctPerformer();

    expect(await getDayTotals()).toMatchObject({
      revenue: 500_000,
      invoiceCount: 1,
      byStaff: { [wrongStaffId]: { revenue: 0 }, [rightStaffId]: { revenue: 500_000 } },
    });
  });

  test('updates the filter keys', async () => {
    await correctPerformer();

    expect((await salon.getRecord('invoices', invoice.id)).filterKeys).toContain(`staff:${rightStaffId}`);
  });

  test('refuses the current performer', async () => {
    await expect(correctPerformer(wrongStaffId)).rejects.toMatchObject({ reason: 'performer_unchanged' });
  });

  test('refuses a refunded line', async () => {
    await refundInvoice(salon, invoice.id);

    await expect(correctPerformer()).rejects.toMatchObject({ reason: 'line_refunded' });
  });

  test('refuses to credit a clinical service to someone who is not a doctor', async () => {
    await addService(salon, { id: invoice.lines[0].refId, isClinical: true });

    await expect(correctPerformer(salon.staff.manager.id)).rejects.toMatchObject({ reason: 'doctor_required' });
  });
});

describe('correctPaymentMethod', () => {
  const correctMethod = (fromMethod, toMethod) =>
    salon.runCommand('correctPaymentMethod', { id: invoice.id, fromMethod, toMethod, reason: 'Mis-tap' });
  const getAccounts = async () => (await salon.getRecord('totals', 'balances')).accounts;

  test('moves the payment and its tip to the other account', async () => {
    await correctMethod('cash', 'card');

    expect(await getAccounts()).toEqual({ drawer: 0, terminal: 520_000 });
  });

  test('moves revenue between methods without changing its total', async () => {
    await correctMethod('cash', 'card');

    expect(await getDayTotals()).toMatchObject({ revenue: 500_000, byMethod: { cash: 0, card: 500_000 } });
  });

  test('makes a later refund return to the corrected method', async () => {
    await correctMethod('cash', 'card');

    const { payments } = await refundInvoice(salon, invoice.id);

    expect(payments).toMatchObject([{ method: 'card', amount: 500_000 }]);
  });

  test('makes a later void return only the corrected payments', async () => {
    await correctMethod('cash', 'card');

    await voidInvoice(salon, invoice.id);

    const returnedPayments = await salon.listRecords('payments', { where: [['event', '==', 'void']] });
    expect(returnedPayments.map((payment) => payment.method)).toEqual(['card', 'card']);
  });

  test('refuses a method that did not pay', async () => {
    await expect(correctMethod('transfer', 'card')).rejects.toMatchObject({ reason: 'payment_not_found' });
  });

  test('refuses an unchanged method', async () => {
    await expect(correctMethod('cash', 'cash')).rejects.toMatchObject({ reason: 'method_unchanged' });
  });
});
