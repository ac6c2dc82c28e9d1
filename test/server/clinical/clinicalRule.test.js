import { addAppointment, advanceAppointment, toSalonInstant } from '../../support/appointmentBuilders.js';
import { addClinicalService, addLicence } from '../../support/clinicalBuilders.js';
import { createTestSalon } from '../../support/testSalon.js';

let salon;
let service;
beforeEach(async () => {
  salon = await createTestSalon();
  service = await addClinicalService(salon, { price: 500_000 });
  await addLicence(salon, { expiresAt: '2027-03-05' });
});

function bookWithOverride(alias, day) {
  const start = toSalonInstant('10:00', day);
  return addAppointment(salon, { staffId: salon.staff[alias].id, serviceIds: [service.id], start, override: true });
}

function sellWithOverride(alias) {
  return salon.runCommand('checkout', {
    lines: [{ kind: 'service', refId: service.id, qty: 1, performerId: salon.staff[alias].id }],
    payments: [{ method: 'cash', amount: 500_000 }],
    expectedTotal: 500_000,
    override: true,
  });
}

test('books a doctor on the last day of the licence', async () => {
  expect(await bookWithOverride('doctor', '2027-03-05')).toMatchObject({ status: 'confirmed', isClinical: true });
});

test('refuses a booking for the day after the licence ends', async () => {
  await expect(bookWithOverride('doctor', '2027-03-06')).rejects.toMatchObject({ reason: 'licence_not_valid' });
});

test('refuses a booking with a practitioner who is not a doctor', async () => {
  await expect(bookWithOverride('practitioner', '2027-03-01')).rejects.toMatchObject({ reason: 'doctor_required' });
});

test('refuses completion when the licence has ended since the booking', async () => {
  const { id } = await bookWithOverride('doctor', '2027-03-01');
  await advanceAppointment(salon, id, ['checked_in']);
  await addLicence(salon, { expiresAt: '2027-02-28' });

  await expect(advanceAppointment(salon, id, ['completed'])).rejects.toMatchObject({ reason: 'licence_not_valid' });
});

test('refuses a sale under a practitioner who is not a doctor', async () => {
  await expect(sellWithOverride('practitioner')).rejects.toMatchObject({ reason: 'doctor_required' });
});

test('refuses a sale from midnight after the last day of the licence', async () => {
  salon.clock.now = toSalonInstant('00:00', '2027-03-06');

  await expect(sellWithOverride('doctor')).rejects.toMatchObject({ reason: 'licence_not_valid' });
});
