import { listOutboxMessages, signInAsCustomer } from '../../dev/customerClient.js';
import { addDays } from '../../functions/domain/time/days.js';
import { createCustomerCaller } from '../support/bookingBuilders.js';
import { addService } from '../support/catalogBuilders.js';
import { getVisibleText } from './appDriver.js';
import { getAppointmentBlock, getLocalInstant } from './calendarDriver.js';
import { expect, test } from './fixtures.js';

test.use({ businessFields: { onlineBooking: true } });

const getCustomerEmail = (salon) => `noor.${salon.id.toLowerCase()}@example.com`;

/** Requests 10:00 tomorrow with the practitioner. */
async function addRequest(salon, overrides = {}, callFunction = createCustomerCaller(salon, getCustomerEmail(salon))) {
  const service = await addService(salon);
  return callFunction('requestBooking', {
    businessId: salon.id,
    serviceIds: [service.id],
    staffId: salon.staff.practitioner.id,
    start: getLocalInstant(salon, '10:00', 1),
    name: 'Noor Aziz',
    ...overrides,
  });
}

test('a request from a signed-in customer appears at once in the list and the count', async ({
  page,
  openApp,
  salon,
}) => {
  test.slow();
  await openApp('/calendar/requests', { as: 'manager' });
  await expect(getVisibleText(page, 'No requests waiting')).toBeVisible();

  await addRequest(salon, {}, await signInAsCustomer(getCustomerEmail(salon)));

  await expect(page.getByRole('group', { name: 'Request from Noor Aziz' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('tab', { name: 'Calendar 1 request' })).toBeVisible();
});

test('confirming a request e-mails the customer', async ({ page, openApp, salon }) => {
  await addRequest(salon);
  await openApp('/calendar/requests', { as: 'manager' });

  await page.getByRole('button', { name: 'Confirm' }).click();

  await expect(getVisibleText(page, 'Confirmed. We e-mailed')).toBeVisible();
  expect(await listOutboxMessages(getCustomerEmail(salon))).toMatchObject([
    { subject: 'Your booking is confirmed: Lotus Spa' },
  ]);
});

test('a request shows with its badge on the assigned calendar', async ({ page, openApp, salon }) => {
  const { booking } = await addRequest(salon);

  await openApp(`/calendar?day=${addDays(salon.today, 1)}&start=${booking.start}`, { as: 'practitioner' });

  await expect(getAppointmentBlock(page, '10:00 Noor Aziz')).toContainText('Request');
});

test('moving a request e-mails the new time', async ({ page, openApp, salon }) => {
  await addRequest(salon);
  await openApp('/calendar/requests', { as: 'manager' });

  await page.getByRole('button', { name: 'Move' }).click();
  await page.getByRole('radio', { name: '11:30' }).click();
  await page.getByRole('button', { name: 'Save appointment' }).click();

  await expect
    .poll(() => listOutboxMessages(getCustomerEmail(salon)))
    .toMatchObject([{ text: expect.stringContaining('at 11:30') }]);
});

test('a declined request leaves the list', async ({ page, openApp, salon }) => {
  await addRequest(salon);
  await openApp('/calendar/requests');

  await page.getByRole('button', { name: 'Decline' }).click();
  await page.getByRole('button', { name: 'Decline request' }).click();

  await expect(getVisibleText(page, 'No requests waiting')).toBeVisible();
});

test('a practitioner sees only their own requests', async ({ page, openApp, salon }) => {
  await addRequest(salon);
  await addRequest(salon, { staffId: salon.staff.doctor.id });

  await openApp('/calendar/requests', { as: 'practitioner' });

  await expect(page.getByRole('group', { name: 'Request from' })).toHaveText([/Priya Patel/]);
});

test.describe('with online booking off', () => {
  test.use({ businessFields: {} });

  test('the owner’s switch opens the salon to requests', async ({ page, openApp, salon }) => {
    await openApp('/calendar/requests');
    await page.getByRole('button', { name: 'Set up online booking' }).click();

    await page.getByRole('switch', { name: 'Take online requests' }).click();

    await expect(getVisibleText(page, salon.id)).toBeVisible();
    expect(await addRequest(salon)).toMatchObject({ booking: { status: 'requested' } });
  });
});
