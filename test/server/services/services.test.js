import { addService } from '../../support/catalogBuilders.js';
import { createTestSalon } from '../../support/testSalon.js';

let salon;
beforeEach(async () => {
  salon = await createTestSalon();
});

test('an edit keeps the fields that it does not send', async () => {
  const { id } = await addService(salon, { cleanupMin: 15, isClinical: true, consentText: 'I agree.' });

  expect(await addService(salon, { id })).toMatchObject({ cleanupMin: 15, isClinical: true, consentText: 'I agree.' });
});

test('an edit cannot turn a fixed commission into a percentage above 100', async () => {
  const { id } = await addService(salon, { commissionType: 'fixed', commissionValue: 30_000 });

  await expect(addService(salon, { id, commissionType: 'percent' })).rejects.toMatchObject({
    details: { issues: [{ field: 'commissionValue' }] },
  });
});

test('a consumable must be an existing product', async () => {
  const consumables = [{ productId: 'missing', qtyPerSession: 10 }];

  await expect(addService(salon, { consumables })).rejects.toMatchObject({ reason: 'not_found' });
});

test('a price change is logged', async () => {
  const { id } = await addService(salon);

  await addService(salon, { id, price: 550_000 });

  expect(await salon.listRecords('activity')).toMatchObject([{ action: 'price', refId: id }]);
});
