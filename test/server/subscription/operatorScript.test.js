import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { EMULATOR_ENVIRONMENT, PROJECT_ID } from '../../../dev/environment.js';
import { DAY_MS } from '../../../functions/domain/time/durations.js';
import { createTestSalon } from '../../support/testSalon.js';

// The script reads the system clock.
const now = Date.now();
const ACTIVE_FIELDS = { now, subscriptionStatus: 'active', subscriptionEndsAt: now + 10 * DAY_MS };

function runScript(...scriptArguments) {
  const nodeArguments = ['scripts/subscription.js', ...scriptArguments, '--project', PROJECT_ID];
  return promisify(execFile)(process.execPath, nodeArguments, { env: EMULATOR_ENVIRONMENT });
}

test('activates a subscription that follows the rest of the trial', async () => {
  const salon = await createTestSalon({ now });

  await runScript('activate', salon.id, '--days', '30');

  const expectedFields = { subscriptionStatus: 'active', subscriptionEndsAt: now + 45 * DAY_MS };
  expect(await salon.getBusiness()).toMatchObject(expectedFields);
});

test('extends a subscription from its current end', async () => {
  const salon = await createTestSalon(ACTIVE_FIELDS);

  await runScript('extend', salon.id, '--days', '365');

  expect(await salon.getBusiness()).toMatchObject({ subscriptionEndsAt: now + 375 * DAY_MS });
});

test('ends a subscription', async () => {
  const salon = await createTestSalon(ACTIVE_FIELDS);

  await runScript('end', salon.id);

  expect(await salon.getBusiness()).toMatchObject({ subscriptionStatus: 'expired' });
});

test('prints the usage when --days is missing', async () => {
  await expect(runScript('activate', 'business')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Usage'),
  });
});

test('reports an unknown business', async () => {
  await expect(runScript('end', 'missing')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('matches no business'),
  });
});
