import { canCardPay, isVoucherValid } from '../model/checkoutConditions.js';
import { priceCart } from '../model/pricing.js';
import { generateCartLines } from './cartLines.js';
import { pickCustomer } from './customers.js';

function generateVoucherCode(state, random, lines) {
  const { subtotal } = priceCart(state, { lines });
  const { today } = state;
  const voucher = random.pickRecord(state.vouchers, (candidate) => isVoucherValid(candidate, subtotal, today));
  return voucher && random.pickOne([voucher.code, ` ${voucher.code.toLowerCase()} `]);
}

function pickPrepaidCards(state, random, customerId) {
  const prepaidCards = Object.values(state.cards).filter((card) => card.kind === 'prepaid');
  const canPay = (card) => canCardPay(state, card, { customerId, units: 1 });
  return new Set(random.nextArray(0, 2, () => random.pickRecord(prepaidCards, canPay)).filter(Boolean));
}

/** Splits the amount due over prepaid cards and money. The rest is cash, with or without change, or stays as debt. */
function generatePayments(state, random, { customerId, due, prepaidLimit }) {
  const payments = [];
  let paid = 0;
  function addPayment(fields, maxAmount) {
    const amount = random.nextBoolean() ? maxAmount : random.nextInt(0, maxAmount);
    if (amount > 0) payments.push({ ...fields, amount });
    paid += amount;
  }

  for (const card of pickPrepaidCards(state, random, customerId)) {
    addPayment({ method: 'prepaid', customerCardId: card.id }, Math.min(card.units, prepaidLimit - paid));
  }
  for (const method of random.pickMany(['card', 'transfer'], 0, 2)) addPayment({ method }, due - paid);

  const leavesDebt = random.nextBoolean(customerId ? 0.5 : 0.02);
  if (leavesDebt) return payments;
  const excess = random.nextBoolean(0.3) ? random.nextAmount(0.2) : 0;
  return [...payments, { method: 'cash', amount: due - paid + excess }];
}

function generateTip(state, random) {
  const method = random.nextMethod();
  if (random.nextBoolean(0.7)) return { method, amount: random.nextAmount(0.2) };
  const recipients = random.pickMany(Object.keys(state.staff), 2);
  const shares = recipients.map((staffId) => ({ staffId, amount: random.nextAmount(0.1) }));
  return { method, amount: shares[0].amount + shares[1].amount, shares };
}

function generateCheckout(state, random) {
  const customer = random.nextBoolean(0.9) ? pickCustomer(state, random) : undefined;
  const customerId = customer?.id ?? null;
  const lines = generateCartLines(state, random, customerId);
  if (lines.length === 0) return undefined;

  const voucherCode = random.nextBoolean(0.35) ? generateVoucherCode(state, random, lines) : undefined;
  const { total, due, prepaidLimit } = priceCart(state, { lines, voucherCode });
  return {
    customerId,
    lines,
    voucherCode,
    payments: generatePayments(state, random, { customerId, due, prepaidLimit }),
    expectedTotal: total,
    tip: random.nextBoolean(0.3) ? generateTip(state, random) : undefined,
    override: random.nextBoolean(0.85),
  };
}

export const CHECKOUT_GENERATOR = { name: 'checkout', weight: 32, isFrontDesk: true, generate: generateCheckout };
