import { once } from 'node:events';
import { createServer } from 'node:http';
import { handleUnsubscribe } from '../../../functions/campaigns/handleUnsubscribe.js';
import { addDraft, addSubscriber, runCampaign } from '../../support/campaignBuilders.js';
import { createTestSalon } from '../../support/testSalon.js';

let salon;
let customer;
const server = createServer((request, response) => handleUnsubscribe(salon.dependencies, request, response));

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => once(server.close(), 'close'));
beforeEach(async () => {
  salon = await createTestSalon({ name: 'Cắt & Gội <VIP>', address: '12 Le Loi' });
  salon.dependencies.settings.functionsUrl = `http://127.0.0.1:${server.address().port}`;
  customer = await addSubscriber(salon);
});

async function receiveUnsubscribeUrl(channel) {
  await runCampaign(salon, await addDraft(salon, { channel }));
  return salon.sentMessages[0].text.match(/http\S+$/)[0];
}

async function countRecipients(channel) {
  return (await salon.runCommand('previewAudience', { channel, filter: {} })).count;
}

test.each(['email', 'sms'])('a POST to the link in an %s withdraws consent', async (channel) => {
  await fetch(await receiveUnsubscribeUrl(channel), { method: 'POST', body: 'List-Unsubscribe=One-Click' });

  expect(await salon.getRecord('customers', customer.id)).toMatchObject({ marketingOptIn: false });
});

test('the link in the e-mail headers is the one in the text', async () => {
  const url = await receiveUnsubscribeUrl('email');

  expect(salon.sentMessages[0].unsubscribeUrl).toBe(url);
});

test('a GET shows a button and changes nothing', async () => {
  const response = await fetch(await receiveUnsubscribeUrl('email'));

  expect(await response.text()).toContain('<form method="post">');
  expect(await countRecipients('email')).toBe(1);
});

test('the page escapes the business name', async () => {
  const response = await fetch(await receiveUnsubscribeUrl('email'));

  expect(await response.text()).toContain('Cắt &amp; Gội &lt;VIP&gt;');
});

test('opting out covers every customer who shares the phone', async () => {
  await addSubscriber(salon, { phone: customer.phone });

  await fetch(await receiveUnsubscribeUrl('sms'), { method: 'POST' });

  expect(await countRecipients('sms')).toBe(0);
});

test('the link of a merged customer opts out the record that was kept', async () => {
  const url = await receiveUnsubscribeUrl('email');
  const keptCustomer = await addSubscriber(salon);
  await salon.runCommand('mergeCustomers', { keptId: keptCustomer.id, duplicateId: customer.id });

  await fetch(url, { method: 'POST' });

  expect(await salon.getRecord('customers', keptCustomer.id)).toMatchObject({ marketingOptIn: false });
});

test('opting out works while the business is read-only', async () => {
  const url = await receiveUnsubscribeUrl('email');
  await salon.ref.update({ trialEndsAt: 0 });

  await fetch(url, { method: 'POST' });

  expect(await countRecipients('email')).toBe(0);
});

test('a truncated link gets a 404', async () => {
  const url = await receiveUnsubscribeUrl('email');

  expect(await fetch(url.slice(0, -1), { method: 'POST' })).toMatchObject({ status: 404 });
});
