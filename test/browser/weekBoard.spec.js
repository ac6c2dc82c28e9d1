import { addDays, getWeekRange } from '../../functions/domain/time/days.js';
import { formatDay } from '../../functions/domain/time/timeText.js';
import { getInstant } from '../../functions/domain/time/zonedTime.js';
import { addAppointment } from '../support/appointmentBuilders.js';
import { getVisibleText } from './appDriver.js';
import { dragWithMouse, getAppointmentBlock, pickCustomerAndService } from './calendarDriver.js';
import { expect, test } from './fixtures.js';
import { DESK_VIEWPORT } from './viewports.js';

const getCell = (page, staffName, weekday) => page.getByRole('button', { name: `Book ${staffName} on ${weekday}` });

test.use({ viewport: DESK_VIEWPORT });

let monday;
test.beforeEach(async ({ page, openApp, salon }) => {
  monday = addDays(getWeekRange(salon.today).toDay, 1);
  await addAppointment(salon, { start: getInstant(monday, 10 * 60, salon.timezone) });
  await openApp(`/calendar?view=week&day=${monday}`, { as: 'manager' });
  await getAppointmentBlock(page, '10:00 Linh Tran').waitFor();
});

test('the team’s week shows each appointment’s time and customer', async ({ page }) => {
  await expect(getAppointmentBlock(page, '10:00 Linh Tran')).toHaveText(/10:00.*Linh Tran/);
});

test('a tap on a cell books that person on that day', async ({ page }) => {
  await getCell(page, 'Dana Diaz', 'Wednesday').click();
  await pickCustomerAndService(page, 'Linh Tran', 'Hot stone massage');

  await expect(page.getByRole('radio', { name: 'Dana Diaz' })).toBeChecked();
  await expect(page.getByLabel('Date', { exact: true })).toHaveValue(addDays(monday, 2));
});

test('a drag to another day and person keeps the time', async ({ page }) => {
  await dragWithMouse(page, getAppointmentBlock(page, '10:00 Linh Tran'), getCell(page, 'Dana Diaz', 'Wednesday'));

  await expect(getVisibleText(page, 'Moved to Wednesday 10:00')).toBeVisible();
  await expect(getAppointmentBlock(page, '10:00 Linh Tran')).toHaveAccessibleName(/with Dana Diaz/);
});

test('a day off shows with its reason', async ({ page, salon }) => {
  const timeOff = { staffId: salon.staff.doctor.id, fromDay: monday, toDay: monday, note: 'Holiday' };

  await salon.runCommand('saveTimeOff', timeOff);

  await expect(getCell(page, 'Dana Diaz', 'Monday')).toHaveText('Time off · Holiday');
});

test('a day opens from its header', async ({ page }) => {
  await page.getByRole('button', { name: 'Show Saturday' }).click();

  const dateText = formatDay(addDays(monday, 5), 'd MMM');
  await expect(page.getByRole('heading', { name: new RegExp(`^Sat(urday)? ${dateText}`) })).toBeVisible();
});
