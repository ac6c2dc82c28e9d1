import { reserveMessages } from '../../../functions/delivery/sendQuota.js';
import { runBusinessTransaction } from '../../../functions/pipeline/BusinessStore.js';
import { createTestSalon } from '../../support/testSalon.js';

function reserveInTransaction(salon, count, today = '2027-03-01') {
  return runBusinessTransaction(salon.dependencies.db, salon.id, async (store) =>
    reserveMessages({ store, business: await store.getBusiness(), today, now: salon.clock.now }, count),
  );
}

test.each([
  ['trial', 200],
  ['active', 25_000],
])('limits a business with status %s to %d messages a day', async (subscriptionStatus, limit) => {
  const salon = await createTestSalon({ subscriptionStatus });
  await reserveInTransaction(salon, limit);

  await expect(reserveInTransaction(salon, 1)).rejects.toMatchObject({
    reason: 'send_limit_reached',
    details: { limit, remainingCount: 0 },
  });
});

test('reserves nothing when the count exceeds the remainder', async () => {
  const salon = await createTestSalon();
  await reserveInTransaction(salon, 150);

  await expect(reserveInTransaction(salon, 51)).rejects.toMatchObject({ details: { remainingCount: 50 } });

  expect(await salon.getRecord('sendQuotas', '2027-03-01')).toMatchObject({ count: 150 });
});

test('starts from zero on the next business day', async () => {
  const salon = await createTestSalon();
  await reserveInTransaction(salon, 200);

  await reserveInTransaction(salon, 1, '2027-03-02');

  expect(await salon.getRecord('sendQuotas', '2027-03-02')).toMatchObject({ count: 1 });
});
