import { addDays } from '../../functions/domain/time/days.js';
import { DAY_MS } from '../../functions/domain/time/durations.js';
import { addClinicalVisit, addLicence, addSignedNote } from '../support/clinicalBuilders.js';
import { getPrintedPage, getVisibleText } from './appDriver.js';
import { expect, test } from './fixtures.js';

test('the owner records a doctor’s licence', async ({ page, openApp, salon }) => {
  await openApp('/practitioners');

  await page.getByRole('button', { name: 'Dana Diaz' }).click();
  await page.getByRole('button', { name: 'Add licence' }).click();
  await page.getByLabel('Licence number').fill('MD-7');
  await page.getByLabel('Issued by').fill('Medical Board');
  await page.getByLabel('Valid through').fill(addDays(salon.today, 61));
  await page.getByRole('button', { name: 'Save profile' }).click();

  await expect(getVisibleText(page, 'Licensed')).toBeVisible();
});

test('the owner’s Dashboard warns 60 days before a licence ends', async ({ page, openApp, salon }) => {
  await addLicence(salon, { expiresAt: addDays(salon.today, 60) });

  await openApp('/');

  await expect(getVisibleText(page, 'The licence of Dana Diaz ends in 60 days.')).toBeVisible();
});

test('a doctor’s own profile lists their past visits', async ({ page, openApp, salon }) => {
  await addClinicalVisit(salon, { start: salon.clock.now - DAY_MS });
  await openApp(`/practitioners/${salon.staff.doctor.id}`, { as: 'doctor' });

  await page.getByRole('radio', { name: 'Past visits' }).click();

  await expect(page.getByRole('button', { name: 'Linh Tran Yesterday' })).toBeVisible();
});

test('a doctor’s staff record leads to their missing licence', async ({ page, openApp, salon }) => {
  await openApp(`/staff/${salon.staff.doctor.id}`);

  await page.getByRole('button', { name: 'Add it' }).click();

  await expect(page.getByLabel('Licence number')).toBeInViewport();
});

test('a link to a colleague’s profile form shows the profile instead', async ({ page, openApp, salon }) => {
  await openApp(`/practitioners/${salon.staff.doctor.id}/edit`, { as: 'practitioner' });

  await expect(page.getByRole('heading', { name: 'Dana Diaz' })).toBeVisible();
});

test('a long treatment register loads a page at a time', async ({ page, openApp, salon }) => {
  const { id: customerId } = await salon.runCommand('saveCustomer', { name: 'Linh Tran' });
  await Promise.all(Array.from({ length: 26 }, () => addSignedNote(salon, { customerId })));
  await openApp('/practitioners/register', { as: 'doctor' });
  const rows = page.getByRole('button', { name: 'Linh Tran' });
  await expect(rows).toHaveCount(25);

  await page.getByRole('button', { name: 'Show older' }).click();

  await expect(rows).toHaveCount(26);
});

test('a row of the treatment register opens its signed note', async ({ page, openApp, salon }) => {
  const { id: appointmentId, customerId } = await addClinicalVisit(salon, { start: salon.clock.now });
  await addSignedNote(salon, { customerId, appointmentId });
  await openApp('/practitioners/register', { as: 'doctor' });

  await page.getByRole('button', { name: 'Linh Tran' }).click();

  await expect(page.getByRole('heading', { name: 'Visit note' })).toBeVisible();
  await expect(getVisibleText(page, 'Laser, one pass')).toBeVisible();
});

test('a doctor prints their treatment register', async ({ page, openApp, salon }) => {
  const { id: appointmentId, customerId } = await addClinicalVisit(salon, { start: salon.clock.now });
  await addSignedNote(salon, { customerId, appointmentId, content: { procedure: 'One pass', lot: 'LOT-17' } });
  await addSignedNote(salon, { customerId, content: { findings: 'Rosacea' } });
  await openApp('/practitioners/register', { as: 'doctor' });

  await page.getByRole('button', { name: 'Print register' }).click();

  await expect(getPrintedPage(page)).toContainText(/MD-20417.*Linh Tran.*One pass.*LOT-17/s);
  await expect(getPrintedPage(page)).toContainText('Rosacea');
});
