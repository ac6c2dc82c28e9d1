import { sendLicenceWarnings } from '../../../functions/jobs/sendLicenceWarnings.js';
import { toSalonInstant } from '../../support/appointmentBuilders.js';
import { addLicence } from '../../support/clinicalBuilders.js';
import { updateStaff } from '../../support/staffBuilders.js';
import { createTestSalon } from '../../support/testSalon.js';

let salon;
beforeEach(async () => {
  salon = await createTestSalon();
});

describe('savePractitionerProfile', () => {
  function saveDoctorProfile(fields, as) {
    return salon.runCommand('savePractitionerProfile', { staffId: salon.staff.doctor.id, ...fields }, { as });
  }

  test('keeps the licence when a doctor edits their own title', async () => {
    await addLicence(salon);

    const { id } = await saveDoctorProfile({ title: 'Dermatologist' }, 'doctor');

    expect(await salon.getRecord('practitionerProfiles', id)).toMatchObject({
      title: 'Dermatologist',
      licence: { number: 'MD-20417' },
    });
  });

  test('refuses a doctor who sets their own licence', async () => {
    const licence = { number: 'MD-1', issuer: 'Board', expiresAt: '2040-01-01' };

    await expect(saveDoctorProfile({ licence }, 'doctor')).rejects.toMatchObject({ reason: 'permission_denied' });
  });

  test("refuses a manager who edits another member's profile", async () => {
    await expect(saveDoctorProfile({ title: 'Dr' }, 'manager')).rejects.toMatchObject({ reason: 'permission_denied' });
  });

  test('refuses a licence for a member who is not a doctor', async () => {
    await expect(addLicence(salon, { staffId: salon.staff.practitioner.id })).rejects.toMatchObject({
      reason: 'licence_requires_doctor',
    });
  });

  test('logs a licence change', async () => {
    await addLicence(salon, { expiresAt: '2028-05-31' });

    expect(await salon.listRecords('activity')).toMatchObject([
      { summary: 'Recorded the licence of Dana Diaz, valid through 31 May 2028' },
    ]);
  });
});

describe('sendLicenceWarnings', () => {
  async function runStepOn(...days) {
    for (const day of days) {
      salon.clock.now = toSalonInstant('09:00', day);
      await sendLicenceWarnings(salon.dependencies, await salon.getBusiness());
    }
  }

  test('e-mails the owner once at 60 days and once at 14', async () => {
    await addLicence(salon, { expiresAt: '2027-05-01' });

    await runStepOn('2027-03-01', '2027-03-02', '2027-03-02', '2027-04-16', '2027-04-17', '2027-04-18', '2027-05-02');

    expect(salon.sentMessages).toMatchObject([
      { to: salon.staff.owner.email, subject: 'Lotus Spa: the licence of Dana Diaz ends in 60 days' },
      { to: salon.staff.owner.email, subject: 'Lotus Spa: the licence of Dana Diaz ends in 14 days' },
    ]);
  });

  test('warns again for a renewed licence', async () => {
    await addLicence(salon, { expiresAt: '2027-04-01' });
    await runStepOn('2027-03-01');

    await addLicence(salon, { expiresAt: '2027-04-20' });
    await runStepOn('2027-03-02');

    expect(salon.sentMessages).toHaveLength(2);
  });

  test('skips a deactivated doctor', async () => {
    await addLicence(salon, { expiresAt: '2027-04-01' });
    await updateStaff(salon, 'doctor', { active: false });

    await runStepOn('2027-03-01');

    expect(salon.sentMessages).toEqual([]);
  });
});
