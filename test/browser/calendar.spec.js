import { PORTS } from '../../dev/environment.js';
import { addAppointment } from '../support/appointmentBuilders.js';
import { addService } from '../support/catalogBuilders.js';
import { addLicence } from '../support/clinicalBuilders.js';
import { addStaff } from '../support/staffBuilders.js';
import { blockCommand, getVisibleText, waitForQueries } from './appDriver.js';
import {
  dragWithFinger,
  dragWithMouse,
  getAppointmentBlock,
  getLocalInstant,
  getMorningPath,
  getSlot,
} from './calendarDriver.js';
import { expect, isolatedTest as test } from './fixtures.js';
import { DESK_VIEWPORT } from './viewports.js';

function addTenOClockVisit(salon, overrides) {
  return addAppointment(salon, { start: getLocalInstant(salon, '10:00'), ...overrides });
}

test('a booking from another desk appears without a reload', async ({ page, openApp, salon }) => {
  await openApp('/calendar');
  await expect(getVisibleText(page, '0 appointments')).toBeVisible();

  await addTenOClockVisit(salon);

  await expect(getAppointmentBlock(page, '10:00 Linh Tran')).toBeVisible();
});

test('a check-in stays on screen when the appointment loads before the command answers', async ({
  page,
  openApp,
  salon,
}) => {
  await addTenOClockVisit(salon);
  await openApp(getMorningPath(salon));
  await getAppointmentBlock(page, '10:00 Linh Tran').waitFor();
  await blockCommand(page, 'setAppointmentStatus');
  let resumeReads;
  const resumePromise = new Promise((resolve) => (resumeReads = resolve));
  await page.route('**/Listen/channel*', (route) => resumePromise.then(() => route.continue()));

  await getAppointmentBlock(page, '10:00 Linh Tran').click();
  await page.getByRole('button', { name: 'Check in' }).click();
  resumeReads();
  await waitForQueries(page);

  await expect(page.getByRole('button', { name: 'Complete and check out' })).toBeVisible();
});

test('a practitioner sees only their own column', async ({ page, openApp, salon }) => {
  await addTenOClockVisit(salon);
  await addTenOClockVisit(salon, { staffId: salon.staff.doctor.id });

  await openApp('/calendar', { as: 'practitioner' });

  await expect(getAppointmentBlock(page, 'Linh Tran')).toHaveAccessibleName(/with Priya Patel/);
  await expect(page.getByRole('heading', { level: 2 })).toHaveAccessibleName('Priya Patel');
});

test('working hours and a break shade the grid', async ({ page, openApp, salon }) => {
  await openApp(`/calendar/hours?staffId=${salon.staff.practitioner.id}`, { as: 'manager' });

  await page.getByRole('button', { name: 'Set working hours' }).click();
  await page.getByRole('checkbox', { name: 'Sat' }).click();
  await page.getByRole('checkbox', { name: 'Sun' }).click();
  await page.getByRole('button', { name: 'Add a break' }).click();
  await page.getByRole('button', { name: 'Save hours' }).click();
  await expect(getVisibleText(page, 'Break 13:00–14:00')).toBeVisible();
  await page.goto('/calendar');

  await expect(page.getByText('Break', { exact: true })).toHaveCount(1);
  await expect(getVisibleText(page, 'Not working')).toBeVisible();
});

test('the calendar stays readable after a restart with the backend unreachable', async ({ page, openApp, salon }) => {
  await addTenOClockVisit(salon);
  await openApp('/calendar');
  await expect(getAppointmentBlock(page, '10:00 Linh Tran')).toBeVisible();

  await page.route(new RegExp(`:(${PORTS.firestore}|${PORTS.functions})/`), (route) => route.abort());
  await page.reload();
  await getAppointmentBlock(page, '10:00 Linh Tran').click();

  await expect(getVisibleText(page, '10:00–11:00')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Check in' })).toBeDisabled();
});

test.describe('with a mouse', () => {
  test.use({ viewport: DESK_VIEWPORT });

  test('a drag moves an appointment to another time and person, and Undo moves it back', async ({
    page,
    openApp,
    salon,
  }) => {
    const { id, start, staffId } = await addTenOClockVisit(salon);
    await openApp(getMorningPath(salon));
    await expect(getAppointmentBlock(page, '10:00 Linh Tran')).toBeVisible();

    await dragWithMouse(page, getSlot(page, 'Priya Patel', '10:00'), getSlot(page, 'Dana Diaz', '11:30'));
    await expect(getAppointmentBlock(page, '11:30 Linh Tran, Hot stone massage with Dana Diaz')).toBeVisible();
    await page.getByRole('button', { name: 'Undo' }).click();

    await expect(getVisibleText(page, 'Moved back')).toBeVisible();
    expect(await salon.getRecord('appointments', id)).toMatchObject({ start, staffId });
  });

  test('a drag shows before the server answers, and rolls back with the reason', async ({ page, openApp, salon }) => {
    await addLicence(salon);
    const laser = await addService(salon, { name: 'Laser', isClinical: true });
    await addTenOClockVisit(salon, { serviceIds: [laser.id], staffId: salon.staff.doctor.id });
    await openApp(getMorningPath(salon));
    await expect(getAppointmentBlock(page, 'Laser with Dana Diaz')).toBeVisible();
    const heldRoutes = [];
    await page.route('**/runCommand', (route) => heldRoutes.push(route));

    await dragWithMouse(page, getSlot(page, 'Dana Diaz', '10:00'), getSlot(page, 'Priya Patel', '10:00'));
    await expect(getAppointmentBlock(page, 'Laser with Priya Patel')).toBeVisible();
    await expect.poll(() => heldRoutes.length).toBe(1);
    await heldRoutes[0].continue();
    await expect(page.getByRole('dialog')).toContainText('doctor');
    await page.getByRole('button', { name: 'OK', exact: true }).click();

    await expect(getAppointmentBlock(page, 'Laser with Dana Diaz')).toBeVisible();
  });

  test('the last of thirty columns can be scrolled to, with its header in view', async ({ page, openApp, salon }) => {
    for (let number = 10; number < 37; number += 1) await addStaff(salon, { name: `Stylist ${number}` });
    await openApp(getMorningPath(salon));

    await getSlot(page, 'Dana Diaz', '10:00').hover();
    await page.mouse.wheel(5000, 0);
    await getSlot(page, 'Stylist 36', '20:00').scrollIntoViewIfNeeded();

    await expect(page.getByRole('heading', { name: 'Stylist 36' })).toBeInViewport();
  });

  test('the staff filter narrows the week to seven columns of one person', async ({ page, openApp }) => {
    await openApp('/calendar');

    await page.getByRole('radio', { name: 'Week' }).click();
    await page.getByRole('button', { name: 'Show staff' }).click();
    await page.getByRole('radio', { name: 'Priya Patel' }).click();

    await expect(page.getByRole('button', { name: /^Book .* at 10:00$/ })).toHaveCount(7);
  });
});

test.describe('with a finger', () => {
  test.use({ hasTouch: true });

  test.beforeEach(async ({ page, openApp, salon }) => {
    await addTenOClockVisit(salon);
    await openApp(getMorningPath(salon));
    await expect(getAppointmentBlock(page, '10:00 Linh Tran')).toBeVisible();
  });

  test('a long press drags an appointment', async ({ page }) => {
    const slots = [getSlot(page, 'Priya Patel', '10:00'), getSlot(page, 'Priya Patel', '11:30')];

    await dragWithFinger(page, ...slots, { isLongPress: true });

    await expect(getVisibleText(page, 'Moved to 11:30')).toBeVisible();
  });

  test('a swipe shows the next day', async ({ page, salon }) => {
    await addAppointment(salon, { start: getLocalInstant(salon, '9:00', 1) });

    await dragWithFinger(page, getSlot(page, 'Priya Patel', '10:00'), getSlot(page, 'Dana Diaz', '10:00'));

    await expect(getAppointmentBlock(page, '9:00 Linh Tran')).toBeVisible();
  });

  test('a vertical pan over an appointment scrolls the grid', async ({ page }) => {
    await dragWithFinger(page, getSlot(page, 'Priya Patel', '10:30'), getSlot(page, 'Priya Patel', '8:00'));

    await expect(getSlot(page, 'Priya Patel', '8:00')).not.toBeInViewport();
  });
});

test('an owner without services adds the first one from the booking form', async ({ page, openApp }) => {
  await openApp('/calendar/book');

  await page.getByRole('button', { name: 'Add your first service' }).click();

  await expect(page).toHaveURL(/services\/edit/);
});
