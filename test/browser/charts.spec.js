import { times } from 'remeda';
import { TIMELINE_PAGE_SIZE } from '../../functions/domain/clinical/chart.js';
import { addClinicalVisit, addSignedNote, CONSENT_TEXT, signConsent } from '../support/clinicalBuilders.js';
import { getPrintedPage, getVisibleText } from './appDriver.js';
import { expect, test } from './fixtures.js';

let visit;
let customerId;
test.beforeEach(async ({ salon }) => {
  visit = await addClinicalVisit(salon, { start: salon.clock.now });
  customerId = visit.customerId;
  await salon.runCommand(
    'saveChart',
    { customerId, alert: 'Allergy: latex', conditions: 'Epilepsy <mild>' },
    { as: 'doctor' },
  );
});

test('a doctor edits the medical history', async ({ page, openApp }) => {
  await openApp(`/customers/${customerId}/chart`, { as: 'doctor' });

  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByLabel('Medicines').fill('Warfarin');
  await page.getByRole('button', { name: 'Save chart' }).click();

  await expect(page.getByRole('main').getByText('Warfarin')).toBeVisible();
});

test('a receptionist sees the alert on the appointment, but no link to the chart', async ({ page, openApp }) => {
  await openApp(`/calendar/appointments/${visit.id}`, { as: 'manager' });

  await expect(getVisibleText(page, 'Consent needed')).toBeVisible();
  await expect(getVisibleText(page, 'Allergy: latex')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open chart' })).toBeHidden();
});

test('a receptionist who opens the chart’s URL is refused', async ({ page, openApp }) => {
  await openApp(`/customers/${customerId}/chart`, { as: 'manager' });

  await expect(getVisibleText(page, 'Not open to your role')).toBeVisible();
});

test('the device stores the customer for offline use, but not the chart', async ({ page, openApp }) => {
  const readDeviceStorage = async () => JSON.stringify(await page.context().storageState({ indexedDB: true }));
  await openApp(`/customers/${customerId}/chart`, { as: 'doctor' });
  await expect(getVisibleText(page, 'Epilepsy')).toBeVisible();

  await expect.poll(readDeviceStorage).toContain('Allergy: latex');

  expect(await readDeviceStorage()).not.toContain('Epilepsy');
});

test('the owner sees who opened a chart', async ({ page, openApp, salon }) => {
  await salon.runCommand('getChart', { customerId }, { as: 'doctor' });
  await openApp(`/customers/${customerId}/chart`);

  await page.getByRole('button', { name: 'See who' }).click();

  await expect(getVisibleText(page, 'Dana Diaz', { exact: true })).toBeVisible();
});

test('the exported chart holds the history and the consent', async ({ page, openApp, salon }) => {
  await signConsent(salon, visit);
  await openApp(`/customers/${customerId}/chart`);

  await page.getByRole('button', { name: 'Print or save as PDF' }).click();

  await expect(getPrintedPage(page)).toContainText('Epilepsy <mild>');
  await expect(getPrintedPage(page)).toContainText(CONSENT_TEXT);
});

test.describe('a chart with more notes than one page', () => {
  const noteCount = TIMELINE_PAGE_SIZE + 1;
  test.beforeEach(async ({ openApp, salon }) => {
    await Promise.all(times(noteCount, () => addSignedNote(salon, { customerId })));
    await openApp(`/customers/${customerId}/chart`);
  });

  test('shows the older notes on request', async ({ page }) => {
    await page.getByRole('button', { name: 'Show older' }).click();

    await expect(page.getByRole('button', { name: 'Chart note' })).toHaveCount(noteCount);
  });

  test('exports every note', async ({ page }) => {
    await page.getByRole('button', { name: 'Print or save as PDF' }).click();

    await expect(getPrintedPage(page).getByText('Laser, one pass')).toHaveCount(noteCount);
  });
});

test('consent signed on the screen shows on the appointment', async ({ page, openApp }) => {
  await openApp(`/calendar/appointments/${visit.id}`, { as: 'manager' });
  await page.getByRole('button', { name: 'Sign consent to Laser' }).click();

  const signaturePad = page.getByRole('img', { name: 'Signature' });
  await signaturePad.dragTo(signaturePad, {
    sourcePosition: { x: 30, y: 90 },
    targetPosition: { x: 200, y: 40 },
    steps: 8,
  });
  await page.getByRole('button', { name: 'I agree' }).click();

  await expect(getVisibleText(page, 'Consent on file')).toBeVisible();
});
