import { listDifferences, listStrayWrites } from '../simulation/checks.js';
import { simulateSeed } from '../simulation/simulateSeed.js';
import { createTestSalon } from '../support/testSalon.js';

test.concurrent.each([1, 2, 7])('seed %i agrees with the model after 80 commands', async (seed) => {
  const { violation } = await simulateSeed({ seed, commandCount: 80 });

  expect(violation).toBeNull();
});

test('listDifferences names the path of a figure that differs', () => {
  const differences = listDifferences({ accounts: { drawer: 5, bank: 0 } }, { accounts: { drawer: 4 } });

  expect(differences).toEqual(['accounts.drawer: expected 5, got 4']);
});

test('listStrayWrites names a document that no accepted command wrote', async () => {
  const salon = await createTestSalon();
  await salon.runCommand('saveCustomer', { name: 'Linh Tran' }, { key: 'accepted' });
  await salon.ref.collection('counters').doc('invoices').set({ value: 1 });

  expect(await listStrayWrites(salon, new Set(['accepted']))).toEqual([
    'counters/invoices was not written by an accepted command',
  ]);
});
