import { listOutboxMessages, signInAsCustomer } from '../../dev/customerClient.js';
import { addDays } from '../../functions/domain/time/days.js';
import { getInstant } from '../../functions/domain/time/zonedTime.js';
import { createCustomerCaller } from '../support/bookingBuilders.js';
import { addService } from '../support/catalogueBuilders.js';
import { getVisibleText } from './appDriver.js';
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
    start: getInstant(addDays(salon.today, 1), 10 * 60, salon.timezone),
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
  await expect(page.getByRole('img', { name: '1 request' })).toBeVisible();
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
