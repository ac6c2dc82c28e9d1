import { addDays } from '../../functions/domain/time/days.js';
import { addAppointment, advanceAppointment } from '../support/appointmentBuilders.js';
import { addCourseTemplate, addService } from '../support/catalogBuilders.js';
import { addProduct } from '../support/inventoryBuilders.js';
import { sellCard } from '../support/saleBuilders.js';
import { getVisibleText } from './appDriver.js';
import { getAppointmentBlock, getLocalInstant, getSlot, pickCustomerAndService } from './calendarDriver.js';
import { expect, test } from './fixtures.js';

let customerId;
let service;
test.beforeEach(async ({ salon }) => {
  customerId = (await salon.runCommand('saveCustomer', { name: 'Ana Ruiz' })).id;
  service = await addService(salon, { name: 'Deep tissue' });
});

test('a known customer is booked in four taps from a slot', async ({ page, openApp }) => {
  await openApp('/calendar', { as: 'manager' });

  await getSlot(page, 'Priya Patel', '10:00').click();
  await pickCustomerAndService(page, 'Ana Ruiz', 'Deep tissue');
  await page.getByRole('button', { name: 'Book appointment' }).click();

  await expect(getAppointmentBlock(page, '10:00 Ana Ruiz, Deep tissue with Priya Patel, Confirmed')).toBeInViewport();
});

test('booking 10:30 over 10:00–11:00 warns, and a manager can override', async ({ page, openApp, salon }) => {
  await addAppointment(salon, { start: getLocalInstant(salon, '10:00', 1) });
  await openApp(`/calendar?day=${addDays(salon.today, 1)}`, { as: 'manager' });

  await getSlot(page, 'Priya Patel', '11:00').click();
  await pickCustomerAndService(page, 'Ana Ruiz', 'Deep tissue');
  await page.getByRole('radio', { name: '10:30, taken' }).click();
  await page.getByRole('button', { name: 'Book appointment' }).click();
  await expect(page.getByRole('dialog')).toContainText('Priya Patel already has Linh Tran at 10:00–11:00');
  await page.getByRole('button', { name: 'Book anyway' }).click();

  await expect(getAppointmentBlock(page, '10:30 Ana Ruiz')).toBeVisible();
});

test('"First available" picks the earliest time of anyone who is free', async ({ page, openApp, salon }) => {
  const tomorrow = addDays(salon.today, 1);
  for (const [alias, endMinute] of Object.entries({ owner: 900, doctor: 840, practitioner: 780 })) {
    const hours = { startMinute: 0, endMinute };
    await salon.runCommand('saveTimeOff', {
      staffId: salon.staff[alias].id,
      fromDay: tomorrow,
      toDay: tomorrow,
      hours,
    });
  }
  await openApp(`/calendar/book?customerId=${customerId}&serviceIds=${service.id}&day=${tomorrow}`);

  await page.getByRole('button', { name: 'First available' }).click();

  await expect(page.getByRole('radio', { name: 'Priya Patel' })).toBeChecked();
  await expect(page.getByRole('radio', { name: '13:00' })).toBeChecked();
});

test('"Book again" reaches a day four weeks on with one tap', async ({ page, openApp, salon }) => {
  const { id } = await addAppointment(salon, { start: getLocalInstant(salon, '10:00') });
  await openApp(`/calendar/appointments/${id}`);

  await page.getByRole('button', { name: 'Book again' }).click();
  await page.getByRole('radio', { name: '4 weeks' }).click();

  await expect(page.getByLabel('Date', { exact: true })).toHaveValue(addDays(salon.today, 28));
});

test('a walk-in is booked and checked in with one action', async ({ page, openApp }) => {
  await openApp('/calendar', { as: 'practitioner' });

  await page.getByRole('button', { name: 'Walk-in' }).click();
  await pickCustomerAndService(page, 'Ana Ruiz', 'Deep tissue');
  await page.getByRole('button', { name: 'Book and check in' }).click();

  await expect(getAppointmentBlock(page, 'Ana Ruiz, Deep tissue with Priya Patel, Checked in')).toBeVisible();
});

test('the sessions of a course are booked as a series, skipping a clash', async ({ page, openApp, salon }) => {
  await sellCard(salon, await addCourseTemplate(salon, { serviceId: service.id, sessions: 4 }), customerId);
  await addAppointment(salon, { start: getLocalInstant(salon, '10:30', 7) });
  await openApp('/calendar');

  await getSlot(page, 'Priya Patel', '10:00').click();
  await pickCustomerAndService(page, 'Ana Ruiz', 'Deep tissue');
  await page.getByRole('button', { name: 'Book all 4 sessions left' }).click();
  await expect(getVisibleText(page, 'already has Linh Tran at 10:30–11:30')).toBeVisible();
  await page.getByRole('button', { name: 'Skip' }).first().click();
  await page.getByRole('button', { name: 'Book the series' }).click();

  await expect(getVisibleText(page, '3 visits booked')).toBeVisible();
});

test('past no-shows show while booking', async ({ page, openApp, salon }) => {
  const { id } = await addAppointment(salon, { customerId, start: getLocalInstant(salon, '10:00', -1) });
  await advanceAppointment(salon, id, ['no_show']);

  await openApp(`/calendar/book?customerId=${customerId}`);

  await expect(getVisibleText(page, '1 past no-show')).toBeVisible();
});

test('a practitioner, who cannot undo a no-show, is asked first', async ({ page, openApp, salon }) => {
  const { id } = await addAppointment(salon, { start: getLocalInstant(salon, '10:00') });
  await openApp(`/calendar/appointments/${id}`, { as: 'practitioner' });

  await page.getByRole('button', { name: 'No-show' }).click();
  await page.getByRole('button', { name: 'Mark no-show' }).click();

  await expect(getVisibleText(page, 'Marked as no-show')).toBeVisible();
});

test('a cancellation points out who on the waiting list fits the freed time', async ({ page, openApp, salon }) => {
  const { id, day, staffId } = await addAppointment(salon, { start: getLocalInstant(salon, '8:00', 1) });
  await salon.runCommand('saveWaitlistEntry', {
    customerId,
    staffId,
    serviceIds: [service.id],
    fromDay: day,
    toDay: day,
  });
  await openApp(`/calendar/appointments/${id}`, { as: 'manager' });

  await page.getByRole('button', { name: 'Cancel visit' }).click();
  await page.getByRole('button', { name: 'Yes, cancel' }).click();
  await page.getByRole('button', { name: 'Book Ana Ruiz' }).click();
  await page.getByRole('button', { name: 'Book appointment' }).click();

  await expect(getAppointmentBlock(page, '8:00 Ana Ruiz')).toBeVisible();
});

test.describe('a service that uses 10 ml of oil, with 100 ml in stock', () => {
  let oil;
  test.beforeEach(async ({ page, openApp, salon }) => {
    oil = await addProduct(salon, { name: 'Massage oil', kind: 'consumable', unit: 'ml', stock: 100 });
    const massage = await addService(salon, { consumables: [{ productId: oil.id, qtyPerSession: 10 }] });
    await addAppointment(salon, { serviceIds: [massage.id], start: getLocalInstant(salon, '10:00') });
    await openApp('/calendar', { as: 'manager' });
    await getAppointmentBlock(page, '10:00 Linh Tran').click();
    await page.getByRole('button', { name: 'Check in' }).click();
  });

  test('completing the appointment leaves 90 ml, with a consume move', async ({ page, salon }) => {
    await page.getByRole('button', { name: 'Complete', exact: true }).click();
    await expect(getVisibleText(page, 'Marked as completed')).toBeVisible();

    const consumeMoves = await salon.listRecords('stockMoves', { where: [['reason', '==', 'consume']] });
    expect(consumeMoves).toMatchObject([{ qty: -10, stockAfter: 90 }]);
    await page.goto('/inventory');
    await expect(getVisibleText(page, '90 ml')).toBeVisible();
  });

  test('"Complete and check out" deducts the recorded 15 ml and opens the till', async ({ page, salon }) => {
    await page.getByRole('button', { name: 'Record consumables' }).click();
    await page.getByRole('textbox', { name: 'Massage oil' }).fill('15');
    await page.getByRole('button', { name: 'Save consumables' }).click();
    await page.getByRole('button', { name: 'Complete and check out' }).click();

    await expect(page.getByRole('heading', { name: 'Checkout' })).toBeVisible();
    expect(await salon.getRecord('products', oil.id)).toMatchObject({ stock: 85 });
  });

  test('undoing the completion returns the oil', async ({ page, salon }) => {
    await page.getByRole('button', { name: 'Complete', exact: true }).click();
    await page.getByRole('button', { name: 'Undo Completed' }).click();

    await expect(page.getByRole('button', { name: 'Undo Checked in' })).toBeEnabled();
    expect(await salon.getRecord('products', oil.id)).toMatchObject({ stock: 100 });
  });
});
