import { indexBy, pick } from 'remeda';
import { listFilterKeys } from '../invoices/filterKeys.js';
import { computeCommission, getCommissionBase } from './commission.js';
import { issueCards, listCardMoves, listCardsAfter } from './saleCards.js';
import { createSalePosting } from './salePosting.js';
import { listStockMoves } from './saleStock.js';

const AMOUNT_FIELDS = ['subtotal', 'discount', 'tax', 'total', 'paid', 'debt', 'change'];
const TIP_FIELDS = ['tip', 'tipPayments', 'tipShares'];

function addCommission(line, cardsById, { business, services, payRates }) {
  const service = line.kind === 'service' ? services[line.refId] : null;
  const lineWithRule = {
    ...line,
    commissionRule: service && { type: service.commissionType, value: service.commissionValue },
    commissionBase: getCommissionBase(line, { business, courseCard: cardsById[line.courseCardId] }),
  };
  const commissionRates = payRates[line.performerId]?.commissionRates;
  return { ...lineWithRule, commission: line.performerId ? computeCommission(lineWithRule, commissionRates) : 0 };
}

/**
 * Returns the records to store for a planned `sale`: `{ invoice, newCards, posting }`.
 * `facts` is that of `planSale`, plus `payRates` by staff id and the customer's `account`.
 * `identity` is `{ invoiceId, number, now, createId, createGiftCode }`.
 */
export function planInvoice(sale, facts, identity) {
  const { newCards, lines, payments } = issueCards(sale, facts, identity);
  const cardsById = { ...facts.cards, ...indexBy(newCards, (card) => card.id) };
  const cardMoves = listCardMoves({ newCards, lines, payments });
  // A voucher that discounts nothing keeps its use.
  const voucher = sale.voucherDiscount > 0 ? facts.voucher : null;

  const invoice = {
    ...pick(sale, [...AMOUNT_FIELDS, ...TIP_FIELDS]),
    id: identity.invoiceId,
    number: identity.number,
    day: facts.today,
    createdAt: identity.now,
    customerId: facts.customerId,
    staffId: facts.cashierId,
    status: sale.debt > 0 ? 'partial' : 'paid',
    lines: lines.map((line) => ({ ...addCommission(line, cardsById, facts), refundedQty: 0, refundedAmount: 0 })),
    isTaxIncluded: facts.business.tax?.isIncluded ?? false,
    voucherId: voucher?.id ?? null,
    voucherCode: voucher?.code ?? null,
    appointmentIds: Object.keys(facts.appointments),
    payments,
    cardsAfter: listCardsAfter(cardsById, cardMoves),
    refunded: 0,
    writtenOff: 0,
  };
  const stockMoves = listStockMoves(lines, facts.services);
  return {
    invoice: { ...invoice, filterKeys: listFilterKeys(invoice) },
    newCards,
    posting: createSalePosting({ invoice, account: facts.account, cardMoves, stockMoves }),
  };
}
