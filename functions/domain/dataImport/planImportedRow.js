import { pick } from 'remeda';
import { planCustomer } from '../customers/customerRecord.js';
import { planProduct } from '../inventory/productRecord.js';
import { getRemainingUnits } from '../posting/cardBalance.js';
import { Refusal } from '../refusal.js';
import { planService } from '../services/serviceRecord.js';

const EMPTY_CARD = {
  templateId: null,
  customerId: null,
  serviceId: null,
  sessions: null,
  sessionsLeft: null,
  creditValue: null,
  balance: null,
  invoiceId: null,
  unusedValue: 0,
  status: 'active',
};

/** An opening debt's invoice shares its customer's id, so that an undo finds it without a query. */
function createOpeningInvoice({ id, debt, staffId, now, today }) {
  return {
    id,
    number: null,
    day: today,
    createdAt: now,
    customerId: id,
    staffId,
    status: 'partial',
    subtotal: debt,
    total: debt,
    debt,
    discount: 0,
    tax: 0,
    paid: 0,
    change: 0,
    tip: 0,
    refunded: 0,
    writtenOff: 0,
    isTaxIncluded: false,
    voucherId: null,
    voucherCode: null,
    lines: [],
    payments: [],
    tipPayments: [],
    tipShares: [],
    cardsAfter: [],
    appointmentIds: [],
    filterKeys: [],
  };
}

/** Only a gift voucher keeps its row's `code`. A customer's card is found through its customer. */
export function getGiftCode({ customerId, code = null }) {
  return customerId ? null : code;
}

const PLAN_BY_KIND = {
  customers({ debt, ...fields }, facts) {
    const record = planCustomer({ fields, country: facts.country, now: facts.now });
    if (debt === 0) return { record };
    const debtMove = { customerId: facts.id, invoiceId: facts.id, amount: debt, purpose: 'opening' };
    return { record, invoice: createOpeningInvoice({ ...facts, debt }), debtMove };
  },

  services: (fields) => ({ record: planService({ fields }) }),

  products({ stock, stockValue, ...fields }, { id, now }) {
    const stockMove = stock === 0 ? undefined : { productId: id, qty: stock, value: stockValue, reason: 'adjust' };
    return { record: planProduct({ fields, now }), stockMove };
  },

  cards(fields, { id, now }) {
    const { kind, customerId, serviceId, code } = fields;
    const isLinked = kind === 'course' ? customerId && serviceId : customerId || code;
    if (!isLinked) throw new Refusal('not_found');

    const record = {
      ...EMPTY_CARD,
      ...pick(fields, ['kind', 'name', 'customerId', 'serviceId', 'sessions', 'creditValue']),
      ...(kind === 'course' ? { sessionsLeft: 0 } : { balance: 0 }),
      code: getGiftCode(fields),
      pricePaid: fields.pricePaid ?? 0,
      expiresAt: fields.expiresAt ?? null,
      createdAt: now,
    };
    return { record, cardMove: { cardId: id, cardKind: kind, delta: getRemainingUnits(fields), purpose: 'issue' } };
  },
};

/**
 * Returns the `record` for a row, with its opening `invoice`, `debtMove`, `stockMove` or `cardMove` if it has one.
 * None of them moves revenue or the cash book. `facts` is `{ id, country, staffId, now, today }`.
 */
export function planImportedRow(kind, fields, facts) {
  return PLAN_BY_KIND[kind](fields, facts);
}
