import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';
import { createInProcessDependencies } from '../../../dev/inProcessDependencies.js';
import { planNewBusiness } from '../../../functions/domain/business/newBusiness.js';
import { DAY_MS } from '../../../functions/domain/time/durations.js';
import { runDailyJob } from '../../../functions/jobs/dailyJob.js';
import { NEW_BUSINESS } from '../../support/authClient.js';
import { DEFAULT_NOW } from '../../support/testSalon.js';

jest.mock('firebase-functions/logger');

let app;
let dependencies;
let queuedTasks;

// The job visits every business, so each test gets its own project on the emulator.
beforeEach(() => {
  const projectId = `demo-job-${randomUUID().slice(0, 8)}`;
  app = initializeApp({ projectId }, projectId);
  ({ dependencies, queuedTasks } = createInProcessDependencies(DEFAULT_NOW));
  dependencies.db = getFirestore(app);
});
afterEach(() => deleteApp(app));

/** Adds a business whose trial ended 15 days before DEFAULT_NOW. */
async function addBusiness(id, fields = {}) {
  const user = { uid: 'owner', email: 'owner@example.com' };
  const { business } = planNewBusiness({ input: NEW_BUSINESS, user, now: DEFAULT_NOW - 30 * DAY_MS });
  const ref = dependencies.db.collection('businesses').doc(id);
  await ref.create({ ...business, ...fields });
  return ref;
}

async function countExpiredBusinesses() {
  return (await dependencies.db.collection('businesses').where('subscriptionStatus', '==', 'expired').get()).size;
}

test('processes 100 businesses and leaves the next page to a task', async () => {
  await Promise.all(Array.from({ length: 101 }, (_, index) => addBusiness(`business-${index}`)));

  await runDailyJob(dependencies);
  expect(await countExpiredBusinesses()).toBe(100);

  await runDailyJob(dependencies, queuedTasks[0].data);
  expect(await countExpiredBusinesses()).toBe(101);
  expect(queuedTasks).toMatchObject([{ name: 'continueDailyJob' }]);
});

test.each([
  ['Asia/Ho_Chi_Minh', 'expired'],
  ['America/New_York', 'active'],
])('at 2027-03-01T02:00Z leaves a card that ends on 28 February in %s %s', async (timezone, expectedStatus) => {
  const businessRef = await addBusiness('business', { timezone });
  const cardRef = await businessRef.collection('cards').add({ status: 'active', expiresAt: '2027-02-28' });

  await runDailyJob(dependencies);

  expect((await cardRef.get()).get('status')).toBe(expectedStatus);
});

test('logs a failed step and continues with the other businesses', async () => {
  await addBusiness('a-corrupt', { timezone: 'Mars/Olympus' });
  const businessRef = await addBusiness('b-valid');

  await runDailyJob(dependencies);

  expect(logError).toHaveBeenCalledWith(expect.stringContaining('businessId=a-corrupt'), expect.anything());
  expect((await businessRef.get()).get('subscriptionStatus')).toBe('expired');
});
