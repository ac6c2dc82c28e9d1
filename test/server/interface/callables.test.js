import { listOutboxMessages } from '../../../dev/customerClient.js';
import { createAuthClient, createEmailAddress, decodeCustomToken, NEW_BUSINESS } from '../../support/authClient.js';
import { addDraft, addSubscriber } from '../../support/campaignBuilders.js';
import { exchangeCustomToken, fetchIdToken, postCallable } from '../../support/emulatorHttp.js';
import { addStaff } from '../../support/staffBuilders.js';
import { createAuthUsers, createTestSalon } from '../../support/testSalon.js';

let salon;
beforeAll(async () => {
  salon = await createTestSalon({ now: Date.now(), address: '1 Lotus Street' });
  await createAuthUsers(salon);
});

async function fetchCustomToken(email) {
  await postCallable('requestCode', { email });
  const [code] = /\b\d{6}\b/.exec((await listOutboxMessages(email)).at(-1).text);
  return (await postCallable('verifyCode', { email, code })).result.token;
}

test('requestCode and verifyCode give a member a token with their claims', async () => {
  const { id: staffId, email } = salon.staff.manager;

  const token = await fetchCustomToken(email);

  expect(decodeCustomToken(token).claims).toEqual({ businessId: salon.id, role: 'manager', staffId });
});

test("createBusiness gives a new user an owner's token", async () => {
  const idToken = await exchangeCustomToken(await fetchCustomToken(createEmailAddress()));

  const { result } = await postCallable('createBusiness', NEW_BUSINESS, idToken);

  expect(decodeCustomToken(result.token).claims).toEqual({
    businessId: expect.any(String),
    role: 'owner',
    staffId: expect.any(String),
  });
});

test('switchBusiness accepts a pending invitation', async () => {
  const email = createEmailAddress();
  const staffId = await addStaff(salon, { email });
  const idToken = await fetchIdToken(await createAuthClient(salon).signIn(email));

  const { result } = await postCallable('switchBusiness', { businessId: salon.id }, idToken);

  expect(decodeCustomToken(result.token).claims).toEqual({ businessId: salon.id, role: 'practitioner', staffId });
});

test('sendCampaign starts a draft', async () => {
  const [campaignId] = await Promise.all([addDraft(salon), addSubscriber(salon)]);

  await postCallable('sendCampaign', { campaignId }, await fetchIdToken(salon.getAuth('manager')));

  expect(await salon.getRecord('campaigns', campaignId)).toMatchObject({ recipients: 1, sentAt: expect.any(Number) });
});
