import { pollPendingMessages } from '../../../functions/campaigns/pollPendingMessages.js';
import { sendCampaignChunk } from '../../../functions/campaigns/sendCampaignChunk.js';
import { DAY_MS, MINUTE_MS } from '../../../functions/domain/time/durations.js';
import { toSalonInstant } from '../../support/appointmentBuilders.js';
import {
  addDraft,
  addSubscriber,
  addSubscribers,
  callSendCampaign,
  runCampaign,
  runNextChunk,
  runQueuedChunks,
  setUsedQuota,
  stubSendErrors,
} from '../../support/campaignBuilders.js';
import { addVoucher } from '../../support/catalogBuilders.js';
import { createTestSalon } from '../../support/testSalon.js';

let salon;
let customers;
let campaignId;
beforeEach(async () => {
  salon = await createTestSalon({ address: '12 Le Loi' });
  [customers, campaignId] = await Promise.all([addSubscribers(salon, 5), addDraft(salon)]);
});

const getCampaign = () => salon.getRecord('campaigns', campaignId);
const runChunk = () => sendCampaignChunk(salon.dependencies, { businessId: salon.id, campaignId });

async function listRecipientStatuses() {
  const recipients = await salon.listRecords('campaignRecipients', { orderBy: [['index', 'asc']] });
  return recipients.map((recipient) => recipient.status);
}

async function startAndListRecipients() {
  await callSendCampaign(salon, campaignId);
  await runNextChunk(salon);
}

function expectOneMessageEach(recipients) {
  expect(salon.sentMessages.map(({ to }) => to).sort()).toEqual(recipients.map(({ email }) => email).sort());
}

describe('sending', () => {
  test('reaches every recipient across several chunks', async () => {
    const laterCustomers = await addSubscribers(salon, 25);

    expect(await runCampaign(salon, campaignId)).toMatchObject({ status: 'sent', recipients: 30, delivered: 30 });
    expectOneMessageEach([...customers, ...laterCustomers]);
  });

  test('leaves out a customer who opted out after the draft was saved', async () => {
    await salon.runCommand('saveCustomer', { id: customers[0].id, name: 'Linh', marketingOptIn: false });

    await runCampaign(salon, campaignId);

    expectOneMessageEach(customers.slice(1));
  });

  test('skips a customer whose own record has no consent, whatever their packed contact says', async () => {
    await salon.ref.collection('customers').doc(customers[0].id).update({ marketingOptIn: false });

    expect(await runCampaign(salon, campaignId)).toMatchObject({ skipped: 1 });
    expectOneMessageEach(customers.slice(1));
  });

  test('skips a customer who was deleted after the recipients were listed', async () => {
    await startAndListRecipients();
    await salon.runCommand('deleteCustomer', { id: customers[0].id });

    await runQueuedChunks(salon);

    expect(await getCampaign()).toMatchObject({ status: 'sent', delivered: 4, skipped: 1 });
  });

  test('records a rejected recipient and continues', async () => {
    stubSendErrors(salon, 'email', [null, 'rejected']);

    expect(await runCampaign(salon, campaignId)).toMatchObject({ status: 'sent', delivered: 4, failed: 1 });
    expect(await listRecipientStatuses()).toEqual(['delivered', 'failed', 'delivered', 'delivered', 'delivered']);
  });

  test('keeps markup characters as text in an e-mail', async () => {
    await runCampaign(salon, await addDraft(salon, { body: 'Cắt & Gội <VIP> "5"' }));

    expect(salon.sentMessages[0]).toMatchObject({
      text: expect.stringContaining('Cắt & Gội <VIP> "5"'),
      html: expect.stringContaining('Cắt &amp; Gội &lt;VIP&gt; &quot;5&quot;'),
    });
  });

  test('sends the code of the attached voucher', async () => {
    const voucher = await addVoucher(salon, { code: 'TET10' });

    await runCampaign(salon, await addDraft(salon, { channel: 'sms', body: 'Use {voucher}', voucherId: voucher.id }));

    expect(salon.sentMessages[0].text).toMatch(/^Use TET10\nOpt out: http/);
  });

  test('holds an SMS campaign at night until the first poll of the morning', async () => {
    salon.clock.now = toSalonInstant('22:00');
    await addDraft(salon, { id: campaignId, channel: 'sms' });
    expect(await runCampaign(salon, campaignId)).toMatchObject({ status: 'sending', delivered: 0 });

    salon.clock.now = toSalonInstant('08:00', '2027-03-02');
    await pollPendingMessages(salon.dependencies);
    // The poll also enqueues the campaigns of other tests' salons.
    const ownTask = salon.queuedTasks.splice(0).find(({ data }) => data.campaignId === campaignId);
    salon.queuedTasks.push(ownTask);
    await runQueuedChunks(salon);

    expect(await getCampaign()).toMatchObject({ status: 'sent', delivered: 5 });
  });
});

describe('at most one copy', () => {
  test('a provider failure after two of five fails the campaign', async () => {
    stubSendErrors(salon, 'email', [null, null, 'unavailable']);

    expect(await runCampaign(salon, campaignId)).toMatchObject({ status: 'failed', delivered: 2 });
    expect(await listRecipientStatuses()).toEqual(['delivered', 'delivered', 'pending', 'pending', 'pending']);
  });

  test('a retry sends the other three', async () => {
    stubSendErrors(salon, 'email', [null, null, 'unavailable']);
    await runCampaign(salon, campaignId);

    expect(await runCampaign(salon, campaignId)).toMatchObject({ status: 'sent', delivered: 5 });
    expectOneMessageEach(customers);
  });

  test('a retry does not resend a message whose outcome is unknown', async () => {
    stubSendErrors(salon, 'email', [null, 'unknown']);
    await runCampaign(salon, campaignId);

    expect(await runCampaign(salon, campaignId)).toMatchObject({ status: 'sent', delivered: 4, unconfirmed: 1 });
  });

  test('a second call sends nothing more', async () => {
    await callSendCampaign(salon, campaignId);
    await runCampaign(salon, campaignId);
    await runCampaign(salon, campaignId);

    expectOneMessageEach(customers);
  });

  test('a task that runs twice at once sends each message once', async () => {
    await startAndListRecipients();

    await Promise.all([runChunk(), runChunk()]);

    expectOneMessageEach(customers);
  });

  test('the chunk of a crashed task is recorded as unconfirmed once its lease expires', async () => {
    await startAndListRecipients();
    jest.spyOn(salon.dependencies.senders.email, 'send').mockRejectedValueOnce(new Error('Instance terminated'));
    await expect(runChunk()).rejects.toThrow('Instance terminated');

    salon.clock.now += 10 * MINUTE_MS;
    await runChunk();

    expect(await getCampaign()).toMatchObject({ unconfirmed: 5, lease: null });
    expect(salon.sentMessages).toEqual([]);
  });
});

describe('pausing', () => {
  test('a stopped campaign sends no further chunk', async () => {
    await startAndListRecipients();

    await salon.runCommand('stopCampaign', { id: campaignId });
    await runQueuedChunks(salon);

    expect(await getCampaign()).toMatchObject({ status: 'failed', failureReason: 'stopped', delivered: 0 });
  });

  test('a campaign stops when the trial expires', async () => {
    await startAndListRecipients();

    salon.clock.now += 15 * DAY_MS;
    await runQueuedChunks(salon);

    expect(await getCampaign()).toMatchObject({ status: 'failed', failureReason: 'read_only', delivered: 0 });
  });

  test('a campaign stops at the daily limit', async () => {
    await startAndListRecipients();

    await setUsedQuota(salon, 198);
    await runQueuedChunks(salon);

    expect(await getCampaign()).toMatchObject({ status: 'failed', failureReason: 'send_limit_reached', delivered: 2 });
  });

  test('messages that a provider failure left unsent do not count against the daily limit', async () => {
    stubSendErrors(salon, 'email', [null, null, 'unavailable']);

    await runCampaign(salon, campaignId);

    expect(await salon.runCommand('getMessagingStatus')).toMatchObject({ usedCount: 2 });
  });
});

describe('sendCampaign', () => {
  async function attachEndedVoucher() {
    const voucher = await addVoucher(salon, { endsAt: '2027-02-28' });
    await addDraft(salon, { id: campaignId, voucherId: voucher.id });
  }

  async function addNameThatExceedsSmsLimit() {
    await addSubscriber(salon, { name: 'N'.repeat(120) });
    await addDraft(salon, { id: campaignId, channel: 'sms', body: `{name} ${'a'.repeat(150)}` });
  }

  test.each([
    ['read_only', () => (salon.clock.now += 15 * DAY_MS)],
    ['send_limit_reached', () => setUsedQuota(salon, 196)],
    ['business_address_missing', () => salon.runCommand('saveBusiness', { address: '' })],
    ['business_phone_missing', () => addDraft(salon, { id: campaignId, body: 'Call {business_phone}' })],
    ['campaign_has_no_recipients', () => addDraft(salon, { id: campaignId, filter: { hasActiveCard: true } })],
    ['campaign_voucher_ended', attachEndedVoucher],
    ['sms_too_long', addNameThatExceedsSmsLimit],
  ])('refuses with %s', async (reason, arrangeRefusal) => {
    await arrangeRefusal();

    await expect(callSendCampaign(salon, campaignId)).rejects.toMatchObject({ reason });
  });

  test('refuses SMS when the deployment has no gateway', async () => {
    await addDraft(salon, { id: campaignId, channel: 'sms' });
    salon.dependencies.senders.sms = null;

    await expect(callSendCampaign(salon, campaignId)).rejects.toMatchObject({ reason: 'sms_unavailable' });
  });
});
