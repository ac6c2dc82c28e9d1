import { DAY_MS } from '../../functions/domain/time/durations.js';
import { addCashEntry } from './cashBookBuilders.js';
import { addCourseTemplate, addPrepaidTemplate, addService } from './catalogBuilders.js';
import { addProduct } from './inventoryBuilders.js';
import { checkOut, createProductLine, createServiceLine, sellCard } from './saleBuilders.js';

/** The business settings that `addSalesHistory` needs. */
export const SALES_HISTORY_SETTINGS = { acceptsTips: true, tax: { serviceRate: 8, productRate: 10, isIncluded: true } };

async function addFirstDay(salon, { customerId, massageLine, oil }) {
  const course = await addCourseTemplate(salon, { serviceId: massageLine.refId, price: 4_320_000 });
  const courseCard = await sellCard(salon, course, customerId);
  const prepaidCard = await sellCard(salon, await addPrepaidTemplate(salon, { price: 1_000_000 }), customerId);
  const unpaidInvoice = await checkOut(salon, {
    customerId,
    lines: [massageLine, createProductLine(oil, { qty: 2 })],
    payments: [{ method: 'card', amount: 400_000 }],
    tip: { amount: 50_000, method: 'cash' },
  });
  const mistakenInvoice = await checkOut(salon, { lines: [massageLine] });
  return { courseCard, prepaidCard, unpaidInvoice, mistakenInvoice };
}

/**
 * Records two days from the salon's clock, which it advances by a day: card sales and uses, a sale on account,
 * a tip, a void, a refund, a collection, a write-off, an expense and other income.
 */
export async function addSalesHistory(salon) {
  const { id: customerId } = await salon.runCommand('saveCustomer', { name: 'Linh Tran' });
  const massage = await addService(salon, { price: 540_000 });
  const oil = await addProduct(salon, { price: 330_000, cost: 100_000, stock: 10 });
  const massageLine = createServiceLine(massage, { performerId: salon.staff.practitioner.id });
  const firstDay = await addFirstDay(salon, { customerId, massageLine, oil });

  salon.clock.now += DAY_MS;
  await checkOut(salon, { customerId, lines: [{ ...massageLine, courseCardId: firstDay.courseCard.id }] });
  await checkOut(salon, {
    customerId,
    lines: [massageLine],
    payments: [
      { method: 'prepaid', amount: 400_000, customerCardId: firstDay.prepaidCard.id },
      { method: 'transfer', amount: 140_000 },
    ],
  });
  await salon.runCommand('voidInvoice', { id: firstDay.mistakenInvoice.id, reason: 'Charged twice' });
  await salon.runCommand('refundInvoice', {
    id: firstDay.unpaidInvoice.id,
    lines: [{ index: 1, qty: 1, restock: true }],
    reason: 'Returned unopened',
  });
  await salon.runCommand('collectDebt', { customerId, method: 'cash', amount: 200_000 });
  await salon.runCommand('writeOffDebt', { customerId, amount: 70_000, reason: 'Goodwill' });
  await addCashEntry(salon, { category: 'Laundry', amount: 150_000 });
  await addCashEntry(salon, { type: 'revenue', category: 'Room or chair hire', amount: 300_000 });
}
