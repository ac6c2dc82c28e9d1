import { countBy, times } from 'remeda';
import { addCourseTemplate, addService, addVoucher } from '../../support/catalogueBuilders.js';
import { addProduct } from '../../support/inventoryBuilders.js';
import { createProductLine, createServiceLine, sellCard } from '../../support/saleBuilders.js';
import { createTestSalon } from '../../support/testSalon.js';

const TILL_COUNT = 20;

let salon;
beforeEach(async () => {
  salon = await createTestSalon();
});

async function countOutcomes(input) {
  const outcomes = await Promise.allSettled(times(TILL_COUNT, () => salon.runCommand('checkout', input)));
  return countBy(outcomes, ({ reason: error }) => (error ? (error.reason ?? error.message) : 'charged'));
}

test('one of twenty tills gets the last session', async () => {
  const { id: customerId } = await salon.runCommand('saveCustomer', { name: 'Linh' });
  const service = await addService(salon);
  const card = await sellCard(
    salon,
    await addCourseTemplate(salon, { serviceId: service.id, sessions: 1 }),
    customerId,
  );

  const outcomeCounts = await countOutcomes({
    customerId,
    lines: [createServiceLine(service, { courseCardId: card.id })],
    payments: [],
    expectedTotal: 500_000,
  });

  expect(outcomeCounts).toEqual({ charged: 1, card_unusable: 19 });
});

test('one of twenty tills gets the last voucher use', async () => {
  const voucher = await addVoucher(salon, { maxUses: 1 });

  const outcomeCounts = await countOutcomes({
    lines: [createServiceLine(await addService(salon))],
    voucherCode: voucher.code,
    payments: [{ method: 'cash', amount: 450_000 }],
    expectedTotal: 450_000,
  });

  expect(outcomeCounts).toEqual({ charged: 1, voucher_limit_reached: 19 });
});

test('one of twenty tills gets the last unit of stock', async () => {
  const outcomeCounts = await countOutcomes({
    lines: [createProductLine(await addProduct(salon, { stock: 1 }))],
    payments: [{ method: 'cash', amount: 300_000 }],
    expectedTotal: 300_000,
  });

  expect(outcomeCounts).toEqual({ charged: 1, insufficient_stock: 19 });
});
