// Moves the end of a trial or subscription on the running emulators. docs/subscription.md lists the arguments.
import { parseArgs } from 'node:util';
import { DAY_MS, SECOND_MS } from '../functions/domain/time/durations.js';
import { formatDateTime } from '../functions/domain/time/timeText.js';
import { getBusinessRef } from '../functions/pipeline/BusinessStore.js';
import { findDemoSalon } from './demo/demoSalon.js';
import { db } from './emulatorAdmin.js';
import { movePeriodEnd } from './movePeriodEnd.js';
import { SetupError } from './stack/preflight.js';
import { runScript } from './stack/runScript.js';

const USAGE = 'Usage: npm run dev:trial -- (--days N | --seconds N) [--salon BUSINESS_ID]';

const { values: options } = parseArgs({
  options: { days: { type: 'string' }, seconds: { type: 'string' }, salon: { type: 'string' } },
});

await runScript(async () => {
  const remainingMs = options.days ? Number(options.days) * DAY_MS : Number(options.seconds) * SECOND_MS;
  if (!Number.isFinite(remainingMs)) throw new SetupError(USAGE);

  const businessRef = options.salon ? getBusinessRef(db, options.salon) : (await findDemoSalon())?.ref;
  const business = (await businessRef?.get())?.data();
  if (!business) throw new SetupError(`No such business. ${USAGE}`);

  const endsAt = Date.now() + Math.round(remainingMs);
  await movePeriodEnd(businessRef, endsAt);
  console.log(`${business.name} is read-only from ${formatDateTime(endsAt, business.timezone)} (${business.timezone})`);
});
