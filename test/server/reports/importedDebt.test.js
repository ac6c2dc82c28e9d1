import { computeFigures } from '../../../functions/domain/reports/figures.js';
import { addOpeningDebt } from '../../support/invoiceBuilders.js';
import { createTestSalon } from '../../support/testSalon.js';

test('collecting an imported debt is money received without revenue', async () => {
  const salon = await createTestSalon();
  const { id: customerId } = await salon.runCommand('saveCustomer', { name: 'Linh' });
  await addOpeningDebt(salon, { customerId, amount: 500_000 });

  await salon.runCommand('collectDebt', { customerId, method: 'cash', amount: 200_000 });

  const figures = computeFigures(await salon.getRecord('dayTotals', '2027-03-01'));
  expect(figures).toMatchObject({ revenue: 0, received: 200_000, debtCollected: 200_000 });
});
