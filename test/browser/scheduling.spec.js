import { addDays } from '../../functions/domain/time/days.js';
import { addAppointment } from '../support/appointmentBuilders.js';
import { addService } from '../support/catalogBuilders.js';
import { addStaff } from '../support/staffBuilders.js';
import { getVisibleText } from './appDriver.js';
import { getAppointmentBlock, getLocalInstant, getSlot } from './calendarDriver.js';
import { expect, test } from './fixtures.js';
import { DESK_VIEWPORT } from './viewports.js';

test.describe('from the second of three weekly visits', () => {
  const listVisits = (salon) => salon.listRecords('appointments', { orderBy: [['start', 'asc']] });

  test.beforeEach(async ({ openApp, salon }) => {
    await addAppointment(salon, { start: getLocalInstant(salon, '10:00', 1), repeat: { intervalWeeks: 1, count: 3 } });
    const [, secondVisit] = await listVisits(salon);
    await openApp(`/calendar/appointments/${secondVisit.id}`, { as: 'manager' });
  });

  test('rescheduling can move the later visit too', async ({ page, salon }) => {
    await page.getByRole('button', { name: 'Reschedule' }).click();
    await page.getByRole('radio', { name: '11:30' }).click();
    await page.getByRole('switch', { name: 'Change the later visits too' }).click();
    await page.getByRole('button', { name: 'Save appointment' }).click();

    await expect(getAppointmentBlock(page, '11:30 Linh Tran')).toBeVisible();
    expect((await listVisits(salon)).map((visit) => visit.start)).toEqual([
      getLocalInstant(salon, '10:00', 1),
      getLocalInstant(salon, '11:30', 8),
      getLocalInstant(salon, '11:30', 15),
    ]);
  });

  test('canceling can include the later visit', async ({ page, salon }) => {
    await page.getByRole('button', { name: 'Cancel visit' }).click();
    await page.getByRole('radio', { name: 'Cancel this and the later visits' }).click();

    await expect(getVisibleText(page, 'Marked as cancelled')).toBeVisible();
    expect((await listVisits(salon)).map((visit) => visit.status)).toEqual(['confirmed', 'cancelled', 'cancelled']);
  });
});

test('the time off form saves a whole day for the chosen person', async ({ page, openApp, salon }) => {
  const staffId = salon.staff.practitioner.id;
  await openApp(`/calendar/hours?staffId=${staffId}`);

  await page.getByRole('button', { name: 'Add time off' }).click();
  await page.getByRole('button', { name: 'Save time off' }).click();

  await expect(getVisibleText(page, 'Time off saved')).toBeVisible();
  expect(await salon.listRecords('timeOff')).toMatchObject([{ staffId, fromDay: salon.today, hours: null }]);
});

test('the room form assigns the room to a service', async ({ page, openApp, salon }) => {
  await addService(salon, { name: 'Deep tissue' });
  await openApp('/settings/rooms');

  await page.getByRole('button', { name: 'New room' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Stone room');
  await page.getByRole('button', { name: 'Services that use it' }).click();
  await page.getByRole('checkbox', { name: 'Deep tissue' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Save room' }).click();

  await expect(page.getByRole('button', { name: 'Stone room Deep tissue' })).toBeVisible();
});

test('the waiting list form saves a customer for the coming week', async ({ page, openApp, salon }) => {
  const { id: customerId } = await salon.runCommand('saveCustomer', { name: 'Ana Ruiz' });
  await addService(salon, { name: 'Deep tissue' });
  await openApp('/calendar/waiting-list');

  await page.getByRole('button', { name: 'Add to waiting list' }).click();
  await page.getByRole('button', { name: 'Customer: Search or add' }).click();
  await page.getByRole('button', { name: 'Ana Ruiz' }).click();
  await page.getByRole('button', { name: 'Choose a service' }).click();
  await page.getByRole('radio', { name: 'Deep tissue' }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(getVisibleText(page, 'Waiting list saved')).toBeVisible();
  expect(await salon.listRecords('waitlist')).toMatchObject([{ customerId, toDay: addDays(salon.today, 7) }]);
});

test('a column that was scrolled out of view returns once the window fits them all', async ({
  page,
  openApp,
  salon,
}) => {
  for (let number = 1; number < 8; number += 1) await addStaff(salon, { name: `Stylist ${number}` });
  const lastStaffId = await addStaff(salon, { name: 'Zoe Park' });
  await page.setViewportSize({ ...DESK_VIEWPORT, width: 820 });
  await openApp(`/calendar?staffId=${lastStaffId}`);
  await expect(getSlot(page, 'Zoe Park', '15:00')).toBeAttached();
  await expect(getSlot(page, 'Dana Diaz', '15:00')).not.toBeAttached();

  await page.setViewportSize(DESK_VIEWPORT);

  await expect(getSlot(page, 'Dana Diaz', '15:00')).toBeAttached();
});

test('Working hours scrolls to the chip of the member that it opens on', async ({ page, openApp, salon }) => {
  await page.setViewportSize({ width: 280, height: 740 });

  await openApp(`/calendar/hours?staffId=${salon.staff.practitioner.id}`);

  await expect(page.getByRole('radio', { name: 'Priya Patel' })).toBeInViewport({ ratio: 0.99 });
});
