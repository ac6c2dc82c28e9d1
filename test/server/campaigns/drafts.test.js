import { addCompletedAppointment } from '../../support/appointmentBuilders.js';
import { addDraft, addSubscriber, addSubscribers, runCampaign, setUsedQuota } from '../../support/campaignBuilders.js';
import { addPrepaidTemplate } from '../../support/catalogBuilders.js';
import { createTestSalon } from '../../support/testSalon.js';

let salon;
beforeEach(async () => {
  salon = await createTestSalon({ address: '12 Le Loi' });
});

function previewAudience(filter = {}, channel = 'email') {
  return salon.runCommand('previewAudience', { channel, filter });
}

describe('previewAudience', () => {
  test('counts 2 of 3 customers when one has opted out', async () => {
    await addSubscribers(salon, 2);
    const { id } = await addSubscriber(salon, { marketingOptIn: false });

    expect(await previewAudience()).toMatchObject({
      count: 2,
      exclusions: [{ reason: 'no_consent', count: 1, customerIds: [id] }],
    });
  });

  test.each([
    ['no_address', 'email', { email: null }],
    ['no_address', 'sms', { phone: null }],
    ['foreign_number', 'sms', { phone: '+12015550123' }],
  ])('reports %s for %s', async (reason, channel, customer) => {
    await addSubscriber(salon, customer);

    expect(await previewAudience({}, channel)).toMatchObject({ count: 0, exclusions: [{ reason, count: 1 }] });
  });

  test('counts a shared phone once', async () => {
    await Promise.all([addSubscriber(salon, { phone: '0912345678' }), addSubscriber(salon, { phone: '0912345678' })]);

    expect(await previewAudience({}, 'sms')).toMatchObject({ count: 1, exclusions: [{ reason: 'shared_address' }] });
  });

  test('counts a 29 February birthday in the February of a common year', async () => {
    await Promise.all([addSubscriber(salon, { name: 'Linh', birthday: '--02-29' }), addSubscriber(salon)]);
    salon.clock.now = Date.parse('2027-02-10T00:00:00Z');

    expect(await previewAudience({ birthdayThisMonth: true })).toMatchObject({ count: 1, sampleName: 'Linh' });
  });

  test('finds the customers who had a service', async () => {
    const [customer] = await addSubscribers(salon, 2);
    const { serviceIds } = await addCompletedAppointment(salon, { customerId: customer.id });

    expect(await previewAudience({ serviceId: serviceIds[0] })).toMatchObject({ count: 1, sampleName: customer.name });
  });

  test.each([
    [{ hasActiveCard: true }, 1],
    [{ cardEndingDays: 30 }, 1],
    [{ cardEndingDays: 29 }, 0],
  ])('for %j counts %i holder of a 30-day card', async (filter, expectedCount) => {
    const [customer] = await addSubscribers(salon, 2);
    const template = await addPrepaidTemplate(salon, { price: 1000, creditValue: 1200, validDays: 30 });
    await salon.runCommand('checkout', {
      customerId: customer.id,
      lines: [{ kind: 'card', refId: template.id, qty: 1 }],
      payments: [{ method: 'cash', amount: 1000 }],
      expectedTotal: 1000,
    });

    expect(await previewAudience(filter)).toMatchObject({ count: expectedCount });
  });
});

describe('saveCampaign', () => {
  test('edits a draft', async () => {
    const id = await addDraft(salon);

    await addDraft(salon, { id, body: 'Changed' });

    expect(await salon.listRecords('campaigns')).toMatchObject([{ id, body: 'Changed', status: 'draft' }]);
  });

  test.each([
    ['invalid_input', { body: 'Hello {nickname}' }],
    ['campaign_needs_voucher', { body: 'Use {voucher}' }],
    ['sms_too_long', { channel: 'sms', body: 'a'.repeat(320) }],
    ['not_found', { voucherId: 'missing' }],
  ])('refuses with %s', async (reason, fields) => {
    await expect(addDraft(salon, fields)).rejects.toMatchObject({ reason });
  });

  test('refuses to edit a sent campaign', async () => {
    await addSubscriber(salon);
    const { id } = await runCampaign(salon, await addDraft(salon));

    await expect(addDraft(salon, { id })).rejects.toMatchObject({ reason: 'campaign_not_draft' });
  });
});

describe('deleteCampaign', () => {
  test('deletes a draft', async () => {
    await salon.runCommand('deleteCampaign', { id: await addDraft(salon) });

    expect(await salon.listRecords('campaigns')).toEqual([]);
  });

  test('refuses a sent campaign', async () => {
    await addSubscriber(salon);
    const { id } = await runCampaign(salon, await addDraft(salon));

    await expect(salon.runCommand('deleteCampaign', { id })).rejects.toMatchObject({ reason: 'campaign_not_draft' });
  });
});

describe('sendTestMessage', () => {
  const message = { channel: 'email', subject: 'For {first_name}', body: 'Hello' };

  test('sends to the caller, with their name', async () => {
    await salon.runCommand('sendTestMessage', message, { as: 'manager' });

    expect(salon.sentMessages).toMatchObject([{ to: salon.staff.manager.email, subject: 'For Marco' }]);
  });

  test('counts against the daily limit', async () => {
    await setUsedQuota(salon, 199);
    await salon.runCommand('sendTestMessage', message);

    await expect(salon.runCommand('sendTestMessage', message)).rejects.toMatchObject({ reason: 'send_limit_reached' });
  });

  test('refuses an SMS when the caller has no phone', async () => {
    await expect(salon.runCommand('sendTestMessage', { ...message, channel: 'sms' })).rejects.toMatchObject({
      reason: 'test_recipient_unreachable',
    });
  });
});

test('getMessagingStatus reports a deployment without an SMS gateway', async () => {
  salon.dependencies.senders.sms = null;

  expect(await salon.runCommand('getMessagingStatus')).toMatchObject({ isSmsAvailable: false });
});
