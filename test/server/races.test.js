// The tests run concurrently, each in its own salon, because their time is spent waiting for transaction locks.
import { countBy, times } from 'remeda';
import { toSalonInstant } from '../support/appointmentBuilders.js';
import { addCourseTemplate, addService, addVoucher } from '../support/catalogBuilders.js';
import { addProduct } from '../support/inventoryBuilders.js';
import { createProductLine, createServiceLine, sellCard } from '../support/saleBuilders.js';
import { createTestSalon } from '../support/testSalon.js';

const TILL_COUNT = 20;

/** Sends one command from every till at once, each with its own key, and counts the outcomes by refusal reason. */
async function countOutcomes(salon, commandName, input) {
  const outcomes = await Promise.allSettled(times(TILL_COUNT, () => salon.runCommand(commandName, input)));
  return countBy(outcomes, ({ reason: error }) => (error ? (error.reason ?? error.message) : 'committed'));
}

test.concurrent('one of twenty tills gets the last session', async () => {
  const salon = await createTestSalon();
  const { id: customerId } = await salon.runCommand('saveCustomer', { name: 'Linh Tran' });
  const service = await addService(salon);
  const template = await addCourseTemplate(salon, { serviceId: service.id, sessions: 1 });
  const card = await sellCard(salon, template, customerId);

  const outcomeCounts = await countOutcomes(salon, 'checkout', {
    customerId,
    lines: [createServiceLine(service, { courseCardId: card.id })],
    payments: [],
    expectedTotal: 500_000,
  });

  expect(outcomeCounts).toEqual({ committed: 1, card_unusable: 19 });
  expect(await salon.getRecord('cards', card.id)).toMatchObject({ sessionsLeft: 0 });
});

test.concurrent('one of twenty tills gets the last voucher use', async () => {
  const salon = await createTestSalon();
  const voucher = await addVoucher(salon, { maxUses: 1 });

  const outcomeCounts = await countOutcomes(salon, 'checkout', {
    lines: [createServiceLine(await addService(salon))],
    voucherCode: voucher.code,
    payments: [{ method: 'cash', amount: 450_000 }],
    expectedTotal: 450_000,
  });

  expect(outcomeCounts).toEqual({ committed: 1, voucher_limit_reached: 19 });
  expect(await salon.getRecord('vouchers', voucher.id)).toMatchObject({ used: 1 });
});

test.concurrent('one of twenty tills gets the last unit of stock', async () => {
  const salon = await createTestSalon();
  const product = await addProduct(salon, { stock: 1 });

  const outcomeCounts = await countOutcomes(salon, 'checkout', {
    lines: [createProductLine(product)],
    payments: [{ method: 'cash', amount: 300_000 }],
    expectedTotal: 300_000,
  });

  expect(outcomeCounts).toEqual({ committed: 1, insufficient_stock: 19 });
  expect(await salon.getRecord('products', product.id)).toMatchObject({ stock: 0 });
});

test.concurrent('one of twenty tills gets the last time slot', async () => {
  const salon = await createTestSalon();
  const { id: customerId } = await salon.runCommand('saveCustomer', { name: 'Linh Tran' });
  const service = await addService(salon);

  const outcomeCounts = await countOutcomes(salon, 'saveAppointment', {
    customerId,
    staffId: salon.staff.practitioner.id,
    serviceIds: [service.id],
    start: toSalonInstant('10:00'),
  });

  expect(outcomeCounts).toEqual({ committed: 1, appointment_conflict: 19 });
  expect(await salon.listRecords('appointments')).toHaveLength(1);
});
