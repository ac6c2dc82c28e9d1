import { Refusal } from '../../../functions/domain/refusal.js';
import { runBusinessTransaction } from '../../../functions/pipeline/BusinessStore.js';
import { createTestSalon } from '../../support/testSalon.js';

// Such a read would open a second transaction, which nothing ends and whose locks block other commands.
test.each([
  ['get', (store) => store.get('customers', 'any-id')],
  ['query', (store) => store.query({ collection: 'customers' })],
  ['aggregate', (store) => store.aggregate({ collection: 'customers' })],
])('%s rejects after a refusal has rolled the transaction back', async (_, startRead) => {
  const salon = await createTestSalon();
  const refuseOperation = jest.fn().mockRejectedValue(new Refusal('not_found'));
  await expect(runBusinessTransaction(salon.dependencies.db, salon.id, refuseOperation)).rejects.toThrow(Refusal);
  const [store] = refuseOperation.mock.lastCall;

  await expect(startRead(store)).rejects.toThrow('Read after the transaction ended');
});
