// Prints the JSON that the phone tests need from the Admin SDK, which does not load under the React Native presets.
import { findDemoSalon } from '../../dev/demo/demoSalon.js';
import { findMiddayTimezone } from '../../dev/middayTimezone.js';
import { getDay, getInstant } from '../../functions/domain/time/zonedTime.js';
import { getCasePath, SCREEN_CASES } from '../screens/index.js';
import { addAppointment, advanceAppointment } from '../support/appointmentBuilders.js';
import { createAuthUsers, createTestSalon } from '../support/testSalon.js';

async function resolveScreenCases() {
  const salon = await findDemoSalon();
  const resolveCase = async (screenCase) => [
    screenCase.name,
    { path: await getCasePath(screenCase, salon), token: await salon.createSignInToken(screenCase.as) },
  ];
  return Object.fromEntries(await Promise.all(SCREEN_CASES.map(resolveCase)));
}

/** A salon with Ana Ruiz, and with Linh Tran checked in for 10:00 today. `token` signs in its manager. */
async function createNewSalon() {
  const now = Date.now();
  const timezone = findMiddayTimezone(now);
  const salon = await createTestSalon({ now, timezone });
  await createAuthUsers(salon);
  await salon.runCommand('saveCustomer', { name: 'Ana Ruiz' });
  const { id } = await addAppointment(salon, { start: getInstant(getDay(now, timezone), 10 * 60, timezone) });
  await advanceAppointment(salon, id, ['checked_in']);
  return { token: await salon.createSignInToken('manager'), appointmentId: id };
}

const FIXTURES = { screenCases: resolveScreenCases, newSalon: createNewSalon };

console.log(JSON.stringify(await FIXTURES[process.argv[2]]()));
