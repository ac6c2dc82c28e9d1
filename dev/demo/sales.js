import { applyPercent } from '../../functions/domain/money/arithmetic.js';

const METHODS = ['card', 'cash', 'card', 'transfer', 'card', 'cash', 'card'];
const RETAIL_ALIASES = ['arganOil', 'dayCream', 'shampoo'];
const UNPAID_AMOUNT = 4000;

/** `[customer index, template alias]` */
const OPENING_CARDS = [
  [0, 'hotStoneCourse'],
  [0, 'gold'],
  [5, 'facialCourse'],
  [8, 'gold'],
  [3, 'gift'],
];

function runCheckout(salon, input) {
  return salon.runCommand('checkout', input, { as: 'manager' });
}

export async function sellOpeningCards(salon) {
  for (const [customerIndex, templateAlias] of OPENING_CARDS) {
    const { id: refId, price } = salon.cardTemplates[templateAlias];
    await runCheckout(salon, {
      customerId: salon.customers[customerIndex].id,
      lines: [{ kind: 'card', refId, qty: 1 }],
      payments: [{ method: 'card', amount: price }],
      expectedTotal: price,
    });
  }
  salon.cards = await salon.listRecords('cards');
}

/** `visitIndex` varies the sale: some add a product, some use a voucher, and some leave a debt. */
export function checkOutVisit(salon, { id: appointmentId, customerId, staffId, service }, visitIndex) {
  const serviceLine = { kind: 'service', refId: service.id, qty: 1, performerId: staffId, appointmentId };
  const courseCard = salon.cards.find((card) => card.customerId === customerId && card.serviceId === service.id);
  if (courseCard) {
    return runCheckout(salon, {
      customerId,
      lines: [{ ...serviceLine, courseCardId: courseCard.id }],
      payments: [],
      expectedTotal: service.price,
    });
  }

  const product = visitIndex % 4 === 0 ? salon.products[RETAIL_ALIASES[visitIndex % RETAIL_ALIASES.length]] : null;
  const voucher = visitIndex % 9 === 3 && !product ? salon.vouchers.welcome : null;
  const total = service.price + (product?.price ?? 0) - applyPercent(service.price, voucher?.value ?? 0);
  return runCheckout(salon, {
    customerId,
    lines: product
      ? [serviceLine, { kind: 'product', refId: product.id, qty: 1, performerId: staffId }]
      : [serviceLine],
    voucherCode: voucher?.code,
    payments: [
      { method: METHODS[visitIndex % METHODS.length], amount: visitIndex % 14 === 1 ? total - UNPAID_AMOUNT : total },
    ],
    expectedTotal: total,
  });
}
