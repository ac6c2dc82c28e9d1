import { MAX_PARKED_CARTS } from '../../../functions/domain/sale/schemas.js';
import { addService } from '../../support/catalogBuilders.js';
import { checkOut, createServiceLine } from '../../support/saleBuilders.js';
import { createTestSalon } from '../../support/testSalon.js';

let salon, lines, parkedCartId;
beforeEach(async () => {
  salon = await createTestSalon();
  lines = [createServiceLine(await addService(salon))];
  ({ id: parkedCartId } = await salon.runCommand('parkCart', { lines }));
});

test('parking a resumed cart replaces it', async () => {
  await salon.runCommand('parkCart', { id: parkedCartId, lines, voucherCode: 'spring10' });

  expect(await salon.listRecords('parkedCarts')).toMatchObject([{ id: parkedCartId, lines, voucherCode: 'SPRING10' }]);
});

test('a parked cart can be charged only once', async () => {
  await checkOut(salon, { lines, parkedCartId });

  await expect(checkOut(salon, { lines, parkedCartId })).rejects.toMatchObject({ reason: 'parked_cart_gone' });
});

test('a parked cart can be deleted', async () => {
  await salon.runCommand('deleteParkedCart', { id: parkedCartId });

  expect(await salon.listRecords('parkedCarts')).toEqual([]);
});

test('a cart with an unknown item is refused', async () => {
  const input = { lines: [createServiceLine({ id: 'missing' })] };

  await expect(salon.runCommand('parkCart', input)).rejects.toMatchObject({ reason: 'not_found' });
});

test('a cart beyond the limit is refused', async () => {
  for (let count = 1; count < MAX_PARKED_CARTS; count += 1) await salon.runCommand('parkCart', { lines });

  await expect(salon.runCommand('parkCart', { lines })).rejects.toMatchObject({ reason: 'too_many_parked_carts' });
});
