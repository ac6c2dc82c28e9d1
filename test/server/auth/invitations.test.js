import { createAuthClient, createEmailAddress, decodeCustomToken } from '../../support/authClient.js';
import { addStaff } from '../../support/staffBuilders.js';
import { createTestSalon } from '../../support/testSalon.js';

let salon;
let client;
let email;
let staffId;
let auth;
beforeEach(async () => {
  salon = await createTestSalon();
  client = createAuthClient(salon);
  email = createEmailAddress();
  staffId = await addStaff(salon, { name: 'Mai Pham', email });
  auth = await client.signIn(email);
});

const switchBusiness = (callerAuth = auth) =>
  client.callHandler('switchBusiness', { businessId: salon.id }, callerAuth);
const declineInvitation = () => client.callHandler('declineInvitation', { businessId: salon.id }, auth);
const listBusinesses = () => client.callHandler('listBusinesses', {}, auth);
const updateMember = (fields) => salon.runCommand('saveStaff', { id: staffId, name: 'Mai Pham', ...fields });

describe('a pending invitation', () => {
  test('is sent by e-mail', () => {
    expect(salon.sentMessages[0]).toMatchObject({ to: email, subject: 'Join Lotus Spa on Bluebell' });
  });

  test('adds no claims at sign-in', () => {
    expect(auth.token).not.toHaveProperty('businessId');
  });

  test('is listed with the business and role', async () => {
    expect(await listBusinesses()).toMatchObject({
      businesses: [],
      invitations: [{ businessId: salon.id, name: 'Lotus Spa', role: 'practitioner' }],
    });
  });

  test('is accepted by switchBusiness', async () => {
    const { token } = await switchBusiness();

    expect(decodeCustomToken(token).claims).toEqual({ businessId: salon.id, staffId, role: 'practitioner' });
  });

  test('cannot be accepted by another address', async () => {
    await expect(switchBusiness(await client.signIn())).rejects.toMatchObject({ reason: 'not_a_member' });
  });

  test('cannot be accepted with an unverified address', async () => {
    const unverifiedAuth = { uid: 'other-user', token: { email, email_verified: false } };

    await expect(switchBusiness(unverifiedAuth)).rejects.toMatchObject({ reason: 'unauthenticated' });
  });
});

describe('a declined invitation', () => {
  beforeEach(declineInvitation);

  test('shows as declined on the staff record', async () => {
    expect(await salon.getRecord('staff', staffId)).toMatchObject({ invitationStatus: 'declined', userId: null });
  });

  test('can no longer be accepted', async () => {
    await expect(switchBusiness()).rejects.toMatchObject({ reason: 'not_a_member' });
  });
});

describe('an accepted invitation', () => {
  beforeEach(() => switchBusiness());

  test("is listed beside the user's own business", async () => {
    await client.signUpOwner(email);

    expect(await listBusinesses()).toMatchObject({
      businesses: [
        { name: 'Lotus Spa', role: 'practitioner' },
        { name: 'Willow Day Spa', role: 'owner' },
      ],
      invitations: [],
    });
  });

  test('stays bound to the user when the e-mail field changes', async () => {
    await updateMember({ email: createEmailAddress() });

    expect(await switchBusiness()).toMatchObject({ staffId });
  });

  test('gives no access to a later value of the e-mail field', async () => {
    const otherAuth = await client.signIn();
    await updateMember({ email: otherAuth.token.email });

    await expect(switchBusiness(otherAuth)).rejects.toMatchObject({ reason: 'not_a_member' });
  });

  test('yields a token with a changed role', async () => {
    await updateMember({ role: 'manager' });

    expect(decodeCustomToken((await switchBusiness()).token).claims).toMatchObject({ role: 'manager' });
  });

  test('yields no token once the member is deactivated', async () => {
    await updateMember({ active: false });

    await expect(switchBusiness()).rejects.toMatchObject({ reason: 'not_a_member' });
  });
});
