import { DAY_MS } from '../../functions/domain/time/durations.js';
import { addAppointment } from '../support/appointmentBuilders.js';
import { addStaff } from '../support/staffBuilders.js';
import { getVisibleText } from './appDriver.js';
import { expect, test } from './fixtures.js';

async function deactivateMember(page) {
  await page.getByRole('button', { name: 'Deactivate' }).click();
  await page.getByRole('button', { name: 'Deactivate now' }).click();
}

test('a new member with an e-mail address shows as pending', async ({ page, openApp }) => {
  await openApp('/staff');

  await page.getByRole('button', { name: 'Add staff' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Mai Pham');
  await page.getByLabel('E-mail', { exact: true }).fill('mai@example.com');
  await page.getByRole('button', { name: 'Save staff member' }).click();

  await expect(getVisibleText(page, 'Invitation sent to mai@example.com')).toBeVisible();
  await expect(page.getByRole('button', { name: /Mai Pham.*Invitation pending/ })).toBeVisible();
});

test('a pending invitation can be withdrawn', async ({ page, openApp, salon }) => {
  const staffId = await addStaff(salon, { email: 'mai@example.com' });
  await openApp(`/staff/${staffId}`);

  await page.getByRole('button', { name: 'Withdraw' }).click();

  await expect(page.getByRole('heading', { name: 'Not invited' })).toBeVisible();
});

test('deactivation offers to hand the upcoming bookings to a colleague', async ({ page, openApp, salon }) => {
  const { id } = await addAppointment(salon, { start: salon.clock.now + DAY_MS });
  await openApp(`/staff/${salon.staff.practitioner.id}`);

  await deactivateMember(page);
  await page.getByRole('button', { name: 'Colleague' }).click();
  await page.getByRole('radio', { name: 'Dana Diaz' }).click();
  await page.getByRole('button', { name: 'Hand over bookings' }).click();

  await expect(getVisibleText(page, '1 booking handed to Dana Diaz')).toBeVisible();
  expect(await salon.getRecord('appointments', id)).toMatchObject({ staffId: salon.staff.doctor.id });
});

test('a member can be deactivated after the trial has expired', async ({ page, openApp, salon }) => {
  await salon.ref.update({ trialEndsAt: salon.clock.now - DAY_MS });
  await openApp(`/staff/${salon.staff.manager.id}`);

  await deactivateMember(page);

  await expect(getVisibleText(page, 'Deactivated. Their last day was')).toBeVisible();
});
