import { capitalize } from 'remeda';
import { addDays, listDays } from '../../functions/domain/time/days.js';
import { db } from '../emulatorAdmin.js';
import { createSalonClient } from '../salonClient.js';
import { createDemoBusiness } from './business.js';
import * as calendar from './steps/calendar.js';
import * as campaigns from './steps/campaigns.js';
import * as cashBook from './steps/cashBook.js';
import * as catalog from './steps/catalog.js';
import * as clinical from './steps/clinical.js';
import * as customers from './steps/customers.js';
import * as inventory from './steps/inventory.js';
import * as invoices from './steps/invoices.js';
import * as settings from './steps/settings.js';
import * as team from './steps/team.js';
import * as visits from './steps/visits.js';

const HISTORY_DAY_COUNT = 21;
const LOGIN_ALIASES = ['owner', 'manager', 'practitioner', 'doctor'];

/** Each step may export `setUp(salon)`, `runPastDay(salon, day)` and `runToday(salon)`. They run in this order. */
const STEPS = [
  team,
  inventory,
  catalog,
  customers,
  visits,
  calendar,
  clinical,
  invoices,
  campaigns,
  cashBook,
  settings,
];

// Written last, so that an interrupted run leaves no half-filled demo salon to be found.
const getPointerRef = () => db.doc('devState/demoSalon');

/** Fills a new business through the real commands, and resolves to its client. */
export async function createDemoSalon() {
  const salon = await createDemoBusiness();
  const pastDays = listDays({ fromDay: addDays(salon.today, -HISTORY_DAY_COUNT), toDay: addDays(salon.today, -1) });

  async function runSteps(hookName, resetClock, ...hookArguments) {
    for (const step of STEPS) {
      resetClock();
      await step[hookName]?.(salon, ...hookArguments);
    }
  }
  await runSteps('setUp', () => salon.setClock(pastDays[0], 7 * 60));
  for (const day of pastDays) await runSteps('runPastDay', () => salon.setClock(day, 19 * 60), day);
  await runSteps('runToday', () => (salon.clock.now = salon.startedAt));

  await getPointerRef().set({ businessId: salon.id, staff: salon.staff });
  return findDemoSalon();
}

/** Resolves to a client for the demo salon on the running emulators, or null when there is none. */
export async function findDemoSalon() {
  const pointer = await getPointerRef().get();
  return pointer.exists ? createSalonClient({ ...pointer.data(), now: Date.now() }) : null;
}

export async function listDemoLogins() {
  const salon = await findDemoSalon();
  if (!salon) return [];
  return Promise.all(
    LOGIN_ALIASES.map(async (alias) => ({ label: capitalize(alias), token: await salon.createSignInToken(alias) })),
  );
}
