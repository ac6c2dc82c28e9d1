import { DAY_MS } from '../../../functions/domain/time/durations.js';
import { addStaff, updateStaff } from '../../support/staffBuilders.js';
import { createTestSalon } from '../../support/testSalon.js';

let salon;
beforeEach(async () => {
  salon = await createTestSalon();
});

function addInvitedMember() {
  return addStaff(salon, { name: 'Mai Pham', email: 'mai@example.com' });
}

function listRecipients() {
  return salon.sentMessages.map((message) => message.to);
}

test('a new e-mail address receives an invitation', async () => {
  await addInvitedMember();

  expect(listRecipients()).toEqual(['mai@example.com']);
});

test('an invited member is pending and bound to no user', async () => {
  const id = await addInvitedMember();

  expect(await salon.getRecord('staff', id)).toMatchObject({ invitationStatus: 'pending', userId: null });
});

test('a member without an e-mail address is not invited', async () => {
  const id = await addStaff(salon);

  expect(await salon.getRecord('staff', id)).toMatchObject({ invitationStatus: null, takesBookings: true });
});

test('saving the same address again sends nothing', async () => {
  const id = await addInvitedMember();

  await salon.runCommand('saveStaff', { id, name: 'Mai Tran', email: 'mai@example.com' });

  expect(listRecipients()).toHaveLength(1);
});

test('a corrected address receives the invitation', async () => {
  const id = await addInvitedMember();

  await salon.runCommand('saveStaff', { id, name: 'Mai Pham', email: 'mai.pham@example.com' });

  expect(listRecipients()).toEqual(['mai@example.com', 'mai.pham@example.com']);
});

test('an accepted member stays bound to their user when the address changes', async () => {
  const { id, userId } = salon.staff.manager;

  await updateStaff(salon, 'manager', { email: 'other@example.com' });

  expect(await salon.getRecord('staff', id)).toMatchObject({ userId, invitationStatus: 'accepted' });
});

test('inviteStaff resends the invitation', async () => {
  const id = await addInvitedMember();

  await salon.runCommand('inviteStaff', { id });

  expect(listRecipients()).toEqual(['mai@example.com', 'mai@example.com']);
});

test('withdrawInvitation works after the trial has expired', async () => {
  const id = await addInvitedMember();
  salon.clock.now += 16 * DAY_MS;

  await salon.runCommand('withdrawInvitation', { id });

  expect(await salon.getRecord('staff', id)).toMatchObject({ invitationStatus: null });
});

test('deactivation withdraws a pending invitation', async () => {
  const id = await addInvitedMember();

  await salon.runCommand('saveStaff', { id, name: 'Mai Pham', active: false });

  expect(await salon.getRecord('staff', id)).toMatchObject({ invitationStatus: null });
});

test.each(['inviteStaff', 'withdrawInvitation'])('%s refuses an accepted member', async (name) => {
  await expect(salon.runCommand(name, { id: salon.staff.manager.id })).rejects.toMatchObject({
    reason: 'invitation_already_accepted',
  });
});
