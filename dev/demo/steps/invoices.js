import { addDays, countDaysBetween } from '../../../functions/domain/time/days.js';
import { sellOpeningCards } from '../sales.js';

/** Courses sold on instalments before the demo's history begins: `[customer index, days ago, amount paid]`. */
const OLD_DEBTS = [
  [19, 104, 80_000],
  [21, 47, 60_000],
];

function runAsManager(salon, name, input) {
  return salon.runCommand(name, input, { as: 'manager' });
}

/** Sells one unit of `item`, and resolves to the invoice's id. */
async function sellItem(salon, { customerIndex, kind, item, paid = item.price, performerId }) {
  const { id } = await runAsManager(salon, 'checkout', {
    customerId: salon.customers[customerIndex].id,
    lines: [{ kind, refId: item.id, qty: 1, performerId }],
    payments: [{ method: 'card', amount: paid }],
    expectedTotal: item.price,
  });
  return id;
}

async function findCardId(salon, { customerIndex, templateAlias }) {
  const where = [
    ['customerId', '==', salon.customers[customerIndex].id],
    ['templateId', '==', salon.cardTemplates[templateAlias].id],
  ];
  const [card] = await salon.listRecords('cards', { where, limit: 1 });
  return card.id;
}

function collectInstalment(salon) {
  return runAsManager(salon, 'collectDebt', { customerId: salon.customers[21].id, method: 'transfer', amount: 15_000 });
}

async function refundProduct(salon) {
  const id = await sellItem(salon, { customerIndex: 11, kind: 'product', item: salon.products.shampoo });
  await runAsManager(salon, 'refundInvoice', {
    id,
    lines: [{ index: 0, qty: 1, restock: true }],
    reason: 'Returned unopened',
  });
}

async function voidDuplicateSale(salon) {
  const id = await sellItem(salon, { customerIndex: 14, kind: 'product', item: salon.products.shampoo });
  await runAsManager(salon, 'voidInvoice', { id, reason: 'Rung up twice' });
}

async function correctSale(salon) {
  const { practitioner, beautician } = salon.staff;
  const item = salon.services.expressFacial;
  const id = await sellItem(salon, { customerIndex: 17, kind: 'service', item, performerId: practitioner.id });
  await runAsManager(salon, 'correctPerformer', { id, index: 0, performerId: beautician.id, reason: 'Jo stepped in' });
  await runAsManager(salon, 'correctPaymentMethod', {
    id,
    fromMethod: 'card',
    toMethod: 'transfer',
    reason: 'The terminal was down',
  });
}

async function extendCourse(salon) {
  const id = await findCardId(salon, { customerIndex: 19, templateAlias: 'hotStoneCourse' });
  await runAsManager(salon, 'extendCard', { id, expiresAt: addDays(salon.today, 240), reason: 'Away for work' });
}

async function transferCourse(salon) {
  const id = await findCardId(salon, { customerIndex: 19, templateAlias: 'hotStoneCourse' });
  await runAsManager(salon, 'transferCard', { id, customerId: salon.customers[24].id, reason: 'A present' });
}

const STEP_BY_DAYS_AGO = {
  16: extendCourse,
  12: collectInstalment,
  9: transferCourse,
  5: correctSale,
  2: voidDuplicateSale,
  1: refundProduct,
};

export async function setUp(salon) {
  const historyStart = salon.clock.now;
  for (const [customerIndex, daysAgo, paid] of OLD_DEBTS) {
    salon.setClock(addDays(salon.today, -daysAgo), 14 * 60);
    await sellItem(salon, { customerIndex, kind: 'card', item: salon.cardTemplates.hotStoneCourse, paid });
  }
  salon.clock.now = historyStart;
  await sellOpeningCards(salon);
}

export async function runPastDay(salon, day) {
  await STEP_BY_DAYS_AGO[countDaysBetween(day, salon.today)]?.(salon);
}
