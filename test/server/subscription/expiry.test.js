import { planActivation } from '../../../functions/domain/subscription/changes.js';
import { DAY_MS, HOUR_MS } from '../../../functions/domain/time/durations.js';
import { changeSubscription } from '../../../functions/jobs/changeSubscription.js';
import { runDailySteps } from '../../../functions/jobs/dailySteps.js';
import { createTestSalon, DEFAULT_NOW } from '../../support/testSalon.js';

const TRIAL_END = DEFAULT_NOW + 15 * DAY_MS;

let salon;
beforeEach(async () => {
  salon = await createTestSalon();
});

const saveCustomer = () => salon.runCommand('saveCustomer', { name: 'Linh' });
const listSubjects = () => salon.sentMessages.map(({ subject }) => subject);
const activateSubscription = () =>
  changeSubscription(salon.dependencies, { businessId: salon.id, planChange: planActivation, dayCount: 30 });

async function runStepsAt(now) {
  salon.clock.now = now;
  await runDailySteps(salon.dependencies, await salon.getBusiness());
}

describe('a command', () => {
  test("is accepted in the trial's last millisecond", async () => {
    salon.clock.now = TRIAL_END - 1;

    await expect(saveCustomer()).resolves.toHaveProperty('id');
  });

  test('is refused at the instant of expiry, before the daily job has run', async () => {
    salon.clock.now = TRIAL_END;

    await expect(saveCustomer()).rejects.toMatchObject({ reason: 'read_only' });
  });

  test('is accepted again as soon as a subscription starts', async () => {
    await runStepsAt(TRIAL_END);

    await activateSubscription();

    await expect(saveCustomer()).resolves.toHaveProperty('id');
  });

  test('is refused when the subscription lapses', async () => {
    salon.clock.now = (await activateSubscription()).subscriptionEndsAt;

    await expect(saveCustomer()).rejects.toMatchObject({ reason: 'read_only' });
  });
});

describe('the stored status', () => {
  test('is unchanged during the trial', async () => {
    await runStepsAt(TRIAL_END - 1);

    expect(await salon.getBusiness()).toMatchObject({ subscriptionStatus: 'trial' });
  });

  test('becomes expired after the trial', async () => {
    await runStepsAt(TRIAL_END);

    expect(await salon.getBusiness()).toMatchObject({ subscriptionStatus: 'expired' });
  });

  test('adds one history entry, dated at the expiry, when the job runs twice', async () => {
    const business = await salon.getBusiness();
    salon.clock.now = TRIAL_END + HOUR_MS;

    await runDailySteps(salon.dependencies, business);
    await runDailySteps(salon.dependencies, business);

    expect(await salon.listRecords('subscriptionEvents')).toMatchObject([{ type: 'trial_ended', at: TRIAL_END }]);
  });
});

describe('expiry notices', () => {
  test('are sent at 7, 3 and 1 days left and at expiry', async () => {
    for (let dayIndex = 0; dayIndex < 18; dayIndex++) await runStepsAt(DEFAULT_NOW + dayIndex * DAY_MS + HOUR_MS);

    expect(listSubjects()).toEqual([
      'Lotus Spa: Your free trial ends in 7 days',
      'Lotus Spa: Your free trial ends in 3 days',
      'Lotus Spa: Your free trial ends tomorrow at 9:00',
      'Lotus Spa: Your free trial has ended',
    ]);
  });

  test('go to the owner only', async () => {
    await runStepsAt(TRIAL_END);

    expect(salon.sentMessages).toMatchObject([{ to: salon.staff.owner.email }]);
  });

  test('are sent once when two runs overlap', async () => {
    await Promise.all([runStepsAt(TRIAL_END - DAY_MS), runStepsAt(TRIAL_END - DAY_MS)]);

    expect(salon.sentMessages).toHaveLength(1);
  });

  test('skip to the most urgent after missed runs', async () => {
    await runStepsAt(TRIAL_END - 2 * DAY_MS);

    expect(listSubjects()).toEqual(['Lotus Spa: Your free trial ends in 2 days']);
  });

  test('are retried by the next run when the mail server is unavailable', async () => {
    jest.spyOn(salon.dependencies.senders.email, 'send').mockResolvedValueOnce({ ok: false, error: 'unavailable' });
    await runStepsAt(TRIAL_END);

    await runStepsAt(TRIAL_END + DAY_MS);

    expect(listSubjects()).toEqual(['Lotus Spa: Your free trial has ended']);
  });

  test('stop for the trial once a subscription starts', async () => {
    await activateSubscription();

    await runStepsAt(TRIAL_END - DAY_MS);

    expect(salon.sentMessages).toEqual([]);
  });

  test('are sent before a subscription ends', async () => {
    const { subscriptionEndsAt } = await activateSubscription();

    await runStepsAt(subscriptionEndsAt - 7 * DAY_MS);

    expect(listSubjects()).toEqual(['Lotus Spa: Your subscription ends in 7 days']);
  });
});
