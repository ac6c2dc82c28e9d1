import { PORTS } from '../../dev/environment.js';
import { HOUR_MS } from '../../functions/domain/time/durations.js';
import { getVisibleText, signInAs } from './appDriver.js';
import { expect, isolatedTest as test } from './fixtures.js';

const BACKEND_URL = new RegExp(`:(${PORTS.firestore}|${PORTS.functions})/`);
const FUNCTIONS_URL = new RegExp(`:${PORTS.functions}/`);

test.beforeEach(async ({ page, openApp }) => {
  await openApp('/timekeeping', { as: 'practitioner' });
  await expect(page.getByRole('button', { name: 'Clock in' })).toBeEnabled();
});

function listStoredEvents(page) {
  return page.evaluate(() =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith('clockQueue/'))
      .map((key) => JSON.parse(localStorage.getItem(key)))
      .sort((first, second) => first.sequence - second.sequence),
  );
}

async function queueClockIn(page) {
  await page.getByRole('button', { name: 'Clock in' }).click();
  await expect(getVisibleText(page, 'Saved on this device')).toBeVisible();
}

function clockInOnAnotherDevice(salon, hoursAgo = 1) {
  const input = { staffId: salon.staff.practitioner.id, direction: 'in', at: salon.clock.now - hoursAgo * HOUR_MS };
  return salon.runCommand('recordClockEvent', input, { as: 'practitioner' });
}

test('an offline clock-in is queued, and saved with its original time once online', async ({
  page,
  context,
  salon,
}) => {
  await context.setOffline(true);
  await queueClockIn(page);
  const [event] = await listStoredEvents(page);

  await context.setOffline(false);

  await expect.poll(() => salon.listRecords('timeEntries')).toMatchObject([{ clockIn: event.at, clockOut: null }]);
  await expect(getVisibleText(page, 'Saved on this device')).toBeHidden();
});

test('queued events survive a restart and sync in order', async ({ page, salon }) => {
  await page.route(BACKEND_URL, (route) => route.abort());
  await queueClockIn(page);
  await page.reload();
  await page.getByRole('button', { name: 'Clock out' }).click();
  await expect(getVisibleText(page, 'clock-out at')).toBeVisible();
  const [inEvent, outEvent] = await listStoredEvents(page);

  await page.unroute(BACKEND_URL);
  await page.reload();

  await expect
    .poll(() => salon.listRecords('timeEntries'))
    .toMatchObject([{ clockIn: inEvent.at, clockOut: outEvent.at }]);
});

test('a queued event waits for its author while a colleague is signed in', async ({ page, salon }) => {
  await page.route(FUNCTIONS_URL, (route) => route.abort());
  await queueClockIn(page);
  await signInAs(page, salon, 'manager');
  await expect(getVisibleText(page, 'Not clocked in')).toBeVisible();
  await page.unroute(FUNCTIONS_URL);
  await page.reload();
  await expect(getVisibleText(page, 'No shifts on these days')).toBeVisible();
  expect(await salon.listRecords('timeEntries')).toEqual([]);

  await signInAs(page, salon, 'practitioner');

  await expect.poll(() => salon.listRecords('timeEntries')).toMatchObject([{ staffId: salon.staff.practitioner.id }]);
});

test('a refused event stays on screen after a restart', async ({ page, context, salon }) => {
  await context.setOffline(true);
  await queueClockIn(page);
  await clockInOnAnotherDevice(salon);
  await context.setOffline(false);
  await expect(getVisibleText(page, 'was not recorded')).toBeVisible();

  await page.reload();

  await expect(getVisibleText(page, 'You were already clocked in at that time')).toBeVisible();
});

test('after expiry an open shift can be closed, but no new one opened', async ({ page, salon }) => {
  await clockInOnAnotherDevice(salon);
  await salon.ref.update({ trialEndsAt: salon.clock.now });

  await page.getByRole('button', { name: 'Clock out' }).click();

  await expect.poll(() => salon.listRecords('timeEntries')).toMatchObject([{ clockOut: expect.any(Number) }]);
  await expect(getVisibleText(page, 'Paused while Bluebell is read-only')).toBeVisible();
});

test('a shift left open overnight says what to do', async ({ page, salon }) => {
  await clockInOnAnotherDevice(salon, 17);

  await expect(getVisibleText(page, 'Forgot to clock out?')).toBeVisible();
});
