import { addDays } from '../../functions/domain/time/days.js';
import { DAY_MS } from '../../functions/domain/time/durations.js';
import { addAppointment, addCompletedAppointment, advanceAppointment } from '../support/appointmentBuilders.js';
import { addClinicalService, addClinicalVisit, addLicence, addSignedNote } from '../support/clinicalBuilders.js';
import { checkOut, createServiceLine } from '../support/saleBuilders.js';
import { getVisibleText } from './appDriver.js';
import { expect, test } from './fixtures.js';

let noteAddress;
let notePath;
test.beforeEach(async ({ salon }) => {
  const { id: appointmentId, customerId } = await addClinicalVisit(salon, { start: salon.clock.now });
  noteAddress = { customerId, appointmentId };
  notePath = `/customers/${customerId}/note?appointmentId=${appointmentId}`;
});

test('a visit leaves the doctor’s Dashboard once its note is signed', async ({ page, openApp }) => {
  await openApp('/', { as: 'doctor' });

  await page.getByRole('button', { name: /Linh Tran.*No note/ }).click();
  await page.getByLabel('Procedure').fill('One pass');
  await page.getByRole('button', { name: 'Sign note' }).click();
  await page.getByRole('button', { name: 'Sign', exact: true }).click();
  await expect(getVisibleText(page, 'Signed by Dana Diaz')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('heading', { name: 'Lotus Spa' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Notes to sign' })).toBeHidden();
});

test('a clinical service sold without an appointment waits on the doctor’s Dashboard', async ({
  page,
  openApp,
  salon,
}) => {
  const peel = await addClinicalService(salon, { name: 'Peel' });
  const lines = [createServiceLine(peel, { performerId: salon.staff.doctor.id })];
  await checkOut(salon, { customerId: noteAddress.customerId, lines });
  await openApp('/', { as: 'doctor' });

  await page.getByRole('button', { name: /Linh Tran.*Peel.*Draft/ }).click();

  await expect(getVisibleText(page, /Linh Tran · .+ · Peel/)).toBeVisible();
});

test('a draft on a visit for no clinical service waits on the doctor’s Dashboard', async ({ page, openApp, salon }) => {
  const { customerId } = noteAddress;
  const visitFields = { customerId, staffId: salon.staff.doctor.id, start: salon.clock.now };
  const { id: appointmentId } = await addCompletedAppointment(salon, visitFields);
  const content = { findings: 'Healing well' };
  await salon.runCommand('saveVisitNote', { customerId, appointmentId, content }, { as: 'doctor' });

  await openApp('/', { as: 'doctor' });

  await expect(page.getByRole('button', { name: /Hot stone massage.*Draft/ })).toBeVisible();
});

test('a visit left checked in yesterday is completed from its signed note', async ({ page, openApp, salon }) => {
  const { customerId } = noteAddress;
  const visitFields = { customerId, staffId: salon.staff.doctor.id, start: salon.clock.now - DAY_MS };
  const { id: appointmentId } = await addAppointment(salon, visitFields);
  await advanceAppointment(salon, appointmentId, ['checked_in']);
  await addSignedNote(salon, { customerId, appointmentId });
  await openApp('/', { as: 'doctor' });

  await page.getByRole('button', { name: /Yesterday.*Checked in/ }).click();
  await page.getByRole('button', { name: 'Visit note' }).click();
  await page.getByRole('button', { name: 'Complete visit' }).click();

  await expect(getVisibleText(page, 'Marked as completed')).toBeVisible();
  expect(await salon.getRecord('appointments', appointmentId)).toMatchObject({ status: 'completed' });
});

test('an alert recorded while writing a note shows above it, and the note keeps its text', async ({
  page,
  openApp,
}) => {
  await openApp(notePath, { as: 'doctor' });
  await page.getByLabel('Findings').fill('Rash from the gloves');

  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByLabel('Alert for all staff').fill('Allergy: latex');
  await page.getByRole('button', { name: 'Save chart' }).click();

  await expect(page.getByRole('main').getByText('Allergy: latex')).toBeVisible();
  await expect(page.getByLabel('Findings')).toHaveValue('Rash from the gloves');
});

test('a draft saves itself and survives a reload', async ({ page, openApp }) => {
  await openApp(notePath, { as: 'doctor' });

  await page.getByLabel('Findings').fill('Mild redness');
  await expect(getVisibleText(page, 'Draft saved')).toBeVisible();
  await page.reload();

  await expect(page.getByLabel('Findings')).toHaveValue('Mild redness');
});

test('leaving straight after typing saves the draft', async ({ page, openApp, salon }) => {
  await openApp(notePath, { as: 'doctor' });

  await page.getByLabel('Findings').fill('Mild redness');
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('heading', { name: 'Lotus Spa' })).toBeVisible();
  expect(await salon.listRecords('visitNotes')).toMatchObject([{ content: { findings: 'Mild redness' } }]);
});

test('text typed offline is saved when the connection returns', async ({ page, openApp }) => {
  await openApp(notePath, { as: 'doctor' });
  await page.getByLabel('Findings').waitFor();

  await page.context().setOffline(true);
  await page.getByLabel('Findings').fill('Mild redness');
  await expect(getVisibleText(page, 'Not saved yet')).toBeVisible();
  await page.context().setOffline(false);

  await expect(getVisibleText(page, 'Draft saved')).toBeVisible();
});

test('a discarded draft is deleted', async ({ page, openApp, salon }) => {
  await openApp(notePath, { as: 'doctor' });

  await page.getByLabel('Findings').fill('Wrong customer');
  await page.getByRole('button', { name: 'Discard draft' }).click();
  await page.getByRole('button', { name: 'Discard', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'Lotus Spa' })).toBeVisible();
  expect(await salon.listRecords('visitNotes')).toEqual([]);
});

test('a note starts from the previous one', async ({ page, openApp, salon }) => {
  await addSignedNote(salon, { ...noteAddress, content: { findings: 'Shallow scars', procedure: 'Two passes' } });
  await openApp(`/customers/${noteAddress.customerId}/chart`, { as: 'doctor' });

  await page.getByRole('button', { name: 'New note' }).click();
  await page.getByRole('button', { name: 'Start from the note of' }).click();
  await page.getByRole('button', { name: /Laser.*Signed/ }).click();

  await expect(getVisibleText(page, 'Shallow scars')).toBeVisible();
  await expect(page.getByLabel('Procedure')).toHaveValue('Two passes');
});

test('an amendment shows under the signed note', async ({ page, openApp, salon }) => {
  await addSignedNote(salon, noteAddress);
  await openApp(notePath, { as: 'doctor' });

  await page.getByRole('button', { name: 'Add amendment' }).click();
  await page.getByLabel('Correction or addition').fill('Two passes, not one');
  await page.getByRole('button', { name: 'Sign amendment' }).click();

  await expect(page.getByRole('main')).toContainText(/Laser, one pass.*Amended by Dana Diaz.*Two passes, not one/s);
});

test('a follow-up books in one tap', async ({ page, openApp, salon }) => {
  const followUpDay = addDays(salon.today, 14);
  await addSignedNote(salon, { ...noteAddress, content: { procedure: 'One pass', followUpDay } });
  await openApp(notePath, { as: 'doctor' });

  await page.getByRole('button', { name: 'Book follow-up' }).click();

  await expect(page.getByRole('button', { name: /Booked \d/ })).toBeVisible();
});

test('an empty note is refused before the question whether to sign it', async ({ page, openApp }) => {
  await openApp(notePath, { as: 'doctor' });

  await page.getByRole('button', { name: 'Sign note' }).click();

  await expect(getVisibleText(page, 'Enter findings, a diagnosis or a procedure')).toBeVisible();
});

test('a follow-up that is booked through the form returns to its note', async ({ page, openApp, salon }) => {
  await addClinicalService(salon, { name: 'Review' });
  await addSignedNote(salon, {
    ...noteAddress,
    content: { procedure: 'One pass', followUpDay: addDays(salon.today, 14) },
  });
  await openApp(notePath, { as: 'doctor' });

  await page.getByRole('button', { name: 'For another service' }).click();
  await page.getByRole('button', { name: 'Choose a service' }).click();
  await page.getByRole('radio', { name: 'Review' }).click();
  await page.getByRole('radio', { name: '10:00' }).click();
  await page.getByRole('button', { name: 'Book appointment' }).click();

  await expect(page.getByRole('button', { name: 'Booked 10:00' })).toBeVisible();
});

test('the booking form names a licence that ends before the day', async ({ page, openApp, salon }) => {
  const { id: serviceId } = await addClinicalService(salon);
  await addLicence(salon, { expiresAt: salon.today });

  await openApp(`/calendar/book?serviceIds=${serviceId}&day=${addDays(salon.today, 1)}`, { as: 'doctor' });

  await expect(getVisibleText(page, 'They have no valid licence on this day.')).toBeVisible();
});
