import { times } from 'remeda';
import { planCustomer } from '../../../functions/domain/customers/customerRecord.js';
import { MIGRATION_PAGE_SIZE } from '../../../functions/migrations/migrateBusiness.js';
import { listBookFindings } from '../../support/bookCheck.js';
import { addDraft, addSubscriber, runCampaign } from '../../support/campaignBuilders.js';
import { getPayslip, payPayroll, sellService } from '../../support/payrollBuilders.js';
import { correctShift } from '../../support/timekeepingBuilders.js';
import { loadSnapshot } from './loadSnapshot.js';

let salon;
beforeEach(async () => {
  salon = await loadSnapshot('test/fixtures/business-1.0.json', { now: Date.parse('2027-04-05T10:00+07:00') });
  [salon.staff.practitioner] = await salon.listRecords('staff', { where: [['name', '==', 'Priya Patel']] });
});

function previewAudience(filter = {}) {
  return salon.runCommand('previewAudience', { channel: 'email', filter });
}

function getMarchPayrollRef() {
  return salon.ref.collection('payrolls').doc(`${salon.staff.practitioner.id}_2027-03`);
}

describe('a business in data format 1', () => {
  test('is not migrated by a command that needs no packed copy', async () => {
    await addSubscriber(salon);

    expect(await salon.getBusiness()).toMatchObject({ dataFormatVersion: 1 });
  });

  test('is migrated by migrateBusiness', async () => {
    await salon.runCommand('migrateBusiness');

    expect(await salon.getBusiness()).toMatchObject({ dataFormatVersion: 2 });
  });

  test('passes the book check after the migration', async () => {
    await salon.runCommand('migrateBusiness');

    expect(await listBookFindings(salon)).toEqual([]);
  });

  test('previews its stored customers, without the deleted one', async () => {
    expect(await previewAudience()).toMatchObject({
      count: 1,
      sampleName: 'Linh Tran',
      exclusions: [{ reason: 'no_consent', count: 1 }],
    });
  });

  test('previews a customer who was added before the migration', async () => {
    await addSubscriber(salon);

    expect(await previewAudience()).toMatchObject({ count: 2 });
  });

  test('previews more customers than one page of the migration holds', async () => {
    const batch = salon.dependencies.db.batch();
    times(MIGRATION_PAGE_SIZE, (index) => {
      const fields = { name: 'Mai', email: `mai${index}@example.com`, marketingOptIn: true };
      batch.create(
        salon.ref.collection('customers').doc(),
        planCustomer({ fields, country: 'VN', now: salon.clock.now }),
      );
    });
    await batch.commit();

    expect(await previewAudience()).toMatchObject({ count: MIGRATION_PAGE_SIZE + 1 });
  });

  test('answers two requests that migrate it at once', async () => {
    expect(await Promise.all([previewAudience(), previewAudience()])).toMatchObject([{ count: 1 }, { count: 1 }]);
  });

  test('sends a campaign to its stored customers', async () => {
    await runCampaign(salon, await addDraft(salon));

    expect(salon.sentMessages).toMatchObject([{ to: 'linh@example.com' }]);
  });

  test('lists the recipients of a campaign that was started in format 1', async () => {
    const campaignId = await addDraft(salon);
    await salon.ref.collection('campaigns').doc(campaignId).update({ status: 'sending', sentAt: salon.clock.now });

    expect(await runCampaign(salon, campaignId)).toMatchObject({ status: 'sent', delivered: 1 });
  });

  test('pays its stored shift, commission and advance exactly as release 1.0 did', async () => {
    const { workedMs, base, commission, tips, lines, payable } = (await getMarchPayrollRef().get()).data();
    await getMarchPayrollRef().delete();

    expect(await payPayroll(salon, '2027-03')).toMatchObject({ workedMs, base, commission, tips, lines, payable });
  });

  test('refuses to pay a stored payroll again', async () => {
    await expect(payPayroll(salon, '2027-03')).rejects.toMatchObject({ reason: 'payroll_already_paid' });
  });

  test('puts commission that a stored payroll lacks on the next payslip', async () => {
    salon.clock.now = Date.parse('2027-03-31T18:00+07:00');
    await sellService(salon, { commission: 30_000 });

    expect((await getPayslip(salon, '2027-04')).lines).toMatchObject([{ kind: 'late_commission', amount: 30_000 }]);
  });

  test('counts a stored shift that was moved to another month before the migration', async () => {
    const [shift] = await salon.listRecords('timeEntries');
    await correctShift(salon, shift.id, { clockIn: '2027-04-01T09:00+07:00', clockOut: '2027-04-01T12:00+07:00' });

    expect(await getPayslip(salon, '2027-04')).toMatchObject({
      hours: 3,
      lines: [{ kind: 'late_base', amount: -400_000 }],
    });
  });
});
