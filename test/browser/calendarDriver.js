import { addDays } from '../../functions/domain/time/days.js';
import { getInstant } from '../../functions/domain/time/zonedTime.js';

const LONG_PRESS_MS = 600;
const MOVE_STEP_COUNT = 8;

/** The instant of a local `H:MM` in a browser test's `salon`, `dayOffset` days from its today. */
export function getLocalInstant(salon, time, dayOffset = 0) {
  const [hours, minutes] = time.split(':').map(Number);
  return getInstant(addDays(salon.today, dayOffset), hours * 60 + minutes, salon.timezone);
}

/** The calendar's path, scrolled so that the hours from 8:00 are in view. */
export function getMorningPath(salon) {
  return `/calendar?start=${getLocalInstant(salon, '10:00')}`;
}

export function getSlot(page, staffName, time) {
  return page.getByRole('button', { name: `Book ${staffName} at ${time}` });
}

/** A block's full name reads "10:00 Linh Tran, Hot stone massage with Priya Patel, Confirmed". */
export function getAppointmentBlock(page, name) {
  return page.getByRole('button', { name });
}

/** Answers the customer and service pickers that open after a slot or "Walk-in" is tapped. */
export async function pickCustomerAndService(page, customerName, serviceName) {
  await page.getByRole('dialog').getByRole('button', { name: customerName }).click();
  await page.getByRole('radio', { name: serviceName }).click();
}

async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Drags whatever covers the center of `fromSlot` to the center of `toSlot`. */
export async function dragWithMouse(page, fromSlot, toSlot) {
  const [from, to] = [await getCenter(fromSlot), await getCenter(toSlot)];
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: MOVE_STEP_COUNT });
  await page.mouse.up();
}

/** As `dragWithMouse`, with a finger. Playwright has no touch drag, so this uses the DevTools protocol. */
export async function dragWithFinger(page, fromSlot, toSlot, { isLongPress = false } = {}) {
  const [from, to] = [await getCenter(fromSlot), await getCenter(toSlot)];
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });

  await sendTouch('touchStart', [from]);
  if (isLongPress) await page.waitForTimeout(LONG_PRESS_MS);
  for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
    const fraction = step / MOVE_STEP_COUNT;
    await sendTouch('touchMove', [{ x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction }]);
  }
  await sendTouch('touchEnd', []);
}
