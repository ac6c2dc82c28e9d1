import { listOutboxMessages } from '../../dev/customerClient.js';
import { addDraft, addSubscriber, addSubscribers, runCampaign, stubSendErrors } from '../support/campaignBuilders.js';
import { addService, addVoucher } from '../support/catalogBuilders.js';
import { getVisibleText } from './appDriver.js';
import { expect, isolatedTest, test } from './fixtures.js';

// The emulator starts a process for each task function on its first use.
const TASK_TIMEOUT = { timeout: 60_000 };

test.use({ businessFields: { address: '12 Le Loi' } });

const getMessageInput = (page) => page.getByRole('textbox', { name: 'Message' });

async function countMessagesTo(customers) {
  return Promise.all(customers.map(async ({ email }) => (await listOutboxMessages(email)).length));
}

test('a campaign to three customers, one opted out, previews a count of two', async ({ page, openApp, salon }) => {
  await Promise.all([addSubscribers(salon, 2), addSubscriber(salon, { name: 'Kit Lane', marketingOptIn: false })]);
  await openApp('/campaigns', { as: 'manager' });

  await page.getByRole('button', { name: 'New campaign' }).click();

  await expect(getVisibleText(page, '2 customers', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: '1 left out Not agreed' }).click();
  await expect(page.getByRole('dialog')).toContainText('Kit Lane');
});

test('the preview of an offer asks for its voucher', async ({ page, openApp }) => {
  await openApp('/campaigns/edit?template=offer');

  await expect(getVisibleText(page, 'show the code [choose a voucher]')).toBeVisible();
});

test('a campaign reaches each recipient once through the task queue', async ({ page, openApp, salon }) => {
  test.slow();
  const customers = await addSubscribers(salon, 2);
  await openApp('/campaigns/edit');

  await getMessageInput(page).fill('Hello {name}');
  await page.getByRole('button', { name: 'Save and review' }).click();
  await page.getByRole('button', { name: 'Send to 2 customers' }).click();
  await page.getByRole('button', { name: 'Send now' }).click();

  await expect(getVisibleText(page, '2 of 2 delivered')).toBeVisible(TASK_TIMEOUT);
  expect(await countMessagesTo(customers)).toEqual([1, 1]);
});

test('the question before sending names the current count', async ({ page, openApp, salon }) => {
  await addSubscriber(salon);
  await openApp(`/campaigns/${await addDraft(salon)}`);
  const sendButton = page.getByRole('button', { name: 'Send to 1 customer' });
  await expect(sendButton).toBeEnabled();
  await addSubscriber(salon);

  await sendButton.click();

  await expect(getVisibleText(page, 'Send to 2 customers?')).toBeVisible();
});

test('a chosen voucher’s code shows in the preview', async ({ page, openApp, salon }) => {
  await addVoucher(salon, { code: 'TET10', type: 'percent', value: 10 });
  await openApp('/campaigns/edit?template=offer');

  await page.getByRole('button', { name: 'Voucher: None' }).click();
  await page.getByRole('radio', { name: 'TET10' }).click();

  await expect(getVisibleText(page, 'show the code TET10')).toBeVisible();
});

test('Retry sends a failed campaign only to those still waiting', async ({ page, openApp, salon }) => {
  test.slow();
  const customers = await addSubscribers(salon, 5);
  stubSendErrors(salon, 'email', [null, null, 'unavailable']);
  const { id } = await runCampaign(salon, await addDraft(salon));
  await openApp(`/campaigns/${id}`);

  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(getVisibleText(page, '5 of 5 delivered')).toBeVisible(TASK_TIMEOUT);
  // The first two went through this process's sender, and not to the outbox.
  expect((await countMessagesTo(customers)).sort()).toEqual([0, 0, 1, 1, 1]);
});

test('a tapped placeholder is inserted at the caret and previewed for a real recipient', async ({
  page,
  openApp,
  salon,
}) => {
  await addSubscriber(salon, { name: 'Linh Tran' });
  await openApp('/campaigns/edit');
  await getMessageInput(page).fill('Hello !');
  await getMessageInput(page).press('ArrowLeft');

  await page.getByRole('button', { name: 'First name' }).click();

  await expect(getVisibleText(page, 'Hello Linh!')).toBeVisible();
});

test('an unknown placeholder shows an error beside the message', async ({ page, openApp }) => {
  await openApp('/campaigns/edit');

  await getMessageInput(page).fill('Hello {nickname}');
  await page.getByRole('button', { name: 'Save and review' }).click();

  await expect(getVisibleText(page, '{nickname} is not a placeholder')).toBeVisible();
});

test('an SMS shows its characters and parts as sent', async ({ page, openApp }) => {
  await openApp('/campaigns/edit');
  await page.getByRole('radio', { name: 'SMS' }).click();

  // The opt-out line takes 82 characters on the emulator.
  await getMessageInput(page).fill(`${'a'.repeat(237)}ễ`);

  await expect(getVisibleText(page, '320 of 320 characters · 5 parts')).toBeVisible();
});

test('SMS cannot be chosen when the deployment has no gateway', async ({ page, openApp }) => {
  await page.route('**/runCommand', async (route) => {
    if (route.request().postDataJSON()?.data.name !== 'getMessagingStatus') return route.fallback();
    const response = await route.fetch();
    const { result } = await response.json();
    return route.fulfill({ response, json: { result: { ...result, isSmsAvailable: false } } });
  });

  await openApp('/campaigns/edit');

  await expect(page.getByRole('radio', { name: 'SMS' })).toBeDisabled();
  await expect(getVisibleText(page, 'SMS is not available')).toBeVisible();
});

test('editing a draft’s audience updates its review', async ({ page, openApp, salon }) => {
  await addSubscriber(salon);
  await addSubscriber(salon, { birthday: `--${salon.today.slice(5)}` });
  await openApp(`/campaigns/${await addDraft(salon)}`);

  await page.getByRole('button', { name: 'Edit campaign' }).click();
  await page.getByRole('checkbox', { name: 'Birthday this month' }).click();
  await page.getByRole('button', { name: 'Save and review' }).click();

  await expect(page.getByRole('button', { name: 'Send to 1 customer' })).toBeVisible();
});

test('a deleted draft leaves the list', async ({ page, openApp, salon }) => {
  await addDraft(salon, { name: 'Spring' });
  await openApp('/campaigns');

  await page.getByRole('button', { name: 'Spring' }).click();
  await page.getByRole('button', { name: 'Delete draft' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(getVisibleText(page, 'No campaigns yet')).toBeVisible();
});

test('a test message goes to the signed-in member', async ({ page, openApp, salon }) => {
  await openApp(`/campaigns/${await addDraft(salon)}`);

  await page.getByRole('button', { name: 'Send me a test' }).click();

  await expect(getVisibleText(page, 'Test sent to')).toBeVisible();
  expect(await listOutboxMessages(salon.staff.owner.email)).toMatchObject([
    { text: expect.stringContaining('Hello Olivia Owens') },
  ]);
});

test('the results show the uses of the attached voucher', async ({ page, openApp, salon }) => {
  const [voucher, service] = await Promise.all([
    addVoucher(salon, { code: 'TET10', type: 'percent', value: 10 }),
    addService(salon, { price: 500_000 }),
    addSubscriber(salon),
  ]);
  const { id } = await runCampaign(salon, await addDraft(salon, { voucherId: voucher.id }));
  await salon.runCommand('checkout', {
    lines: [{ kind: 'service', refId: service.id, qty: 1 }],
    voucherCode: 'TET10',
    payments: [{ method: 'cash', amount: 450_000 }],
    expectedTotal: 450_000,
  });

  await openApp(`/campaigns/${id}`);

  await expect(getVisibleText(page, '1 use', { exact: true })).toBeVisible();
});

test('the recipients can be narrowed to those who failed', async ({ page, openApp, salon }) => {
  await addSubscribers(salon, 2);
  stubSendErrors(salon, 'email', ['rejected']);
  const { id } = await runCampaign(salon, await addDraft(salon));
  await openApp(`/campaigns/${id}`);

  await page.getByRole('radio', { name: 'Failed' }).click();

  await expect(page.getByRole('button', { name: /^Customer \d/ })).toHaveText([/The provider refused it/]);
});

isolatedTest('the button behind an unsubscribe link withdraws consent', async ({ page, salon }) => {
  const customer = await addSubscriber(salon);
  await runCampaign(salon, await addDraft(salon));
  await page.goto(salon.sentMessages[0].unsubscribeUrl);

  await page.getByRole('button', { name: 'Unsubscribe' }).click();

  await expect(page.getByRole('heading', { name: 'You are unsubscribed' })).toBeVisible();
  expect(await salon.getRecord('customers', customer.id)).toMatchObject({ marketingOptIn: false });
});

test('the owner turns reminders on', async ({ page, openApp }) => {
  await openApp('/campaigns');
  await page.getByRole('button', { name: 'Appointment reminders Off' }).click();

  await page.getByRole('switch', { name: 'Remind customers' }).click();
  await page.getByLabel('How long before').fill('3');
  await page.getByRole('button', { name: 'Save reminders' }).click();

  await expect(page.getByRole('button', { name: 'Appointment reminders On, 3 hours before' })).toBeVisible();
});
