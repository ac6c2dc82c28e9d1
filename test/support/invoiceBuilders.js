import { getDay } from '../../functions/domain/time/zonedTime.js';
import { runBusinessTransaction } from '../../functions/pipeline/BusinessStore.js';
import { commitPosting } from '../../functions/pipeline/commitPosting.js';
import { addService } from './catalogueBuilders.js';
import { checkOut, createServiceLine } from './saleBuilders.js';

/** Sells a service for `total`, of which `paid` is paid in cash. Resolves to the invoice. */
export async function addUnpaidInvoice(salon, { customerId, total, paid = 0 }) {
  const service = await addService(salon, { price: total });
  const payments = paid > 0 ? [{ method: 'cash', amount: paid }] : [];
  return checkOut(salon, { customerId, lines: [createServiceLine(service)], payments });
}

export function voidInvoice(salon, id) {
  return salon.runCommand('voidInvoice', { id, reason: 'Rung up by mistake' });
}

/** Refunds one unit of the first line unless `overrides.lines` is given. Resolves to the credit note. */
export async function refundInvoice(salon, invoiceId, overrides = {}) {
  const input = { id: invoiceId, lines: [{ index: 0, qty: 1 }], reason: 'Changed her mind', ...overrides };
  const { id } = await salon.runCommand('refundInvoice', input);
  return salon.getRecord('creditNotes', id);
}

function writeImportedRecord(salon, { collection, record, createPosting }) {
  const { now } = salon.clock;
  return runBusinessTransaction(salon.dependencies.db, salon.id, async (store) => {
    const today = getDay(now, (await store.getBusiness()).timezone);
    const id = store.create(collection, { ...record, createdAt: now, day: today });
    await commitPosting({ store, caller: salon.staff.owner, now, today }, { event: 'import', ...createPosting(id) });
    return id;
  });
}

/** Stores a debt in the shape that an import gives it. Resolves to the invoice's id. */
export function addOpeningDebt(salon, { customerId, amount }) {
  return writeImportedRecord(salon, {
    collection: 'invoices',
    record: {
      number: null,
      customerId,
      staffId: salon.staff.owner.id,
      status: 'partial',
      subtotal: amount,
      total: amount,
      debt: amount,
      paid: 0,
      refunded: 0,
      writtenOff: 0,
      lines: [],
      payments: [],
      tipPayments: [],
      cardsAfter: [],
      appointmentIds: [],
    },
    createPosting: (invoiceId) => ({ debtMoves: [{ customerId, invoiceId, amount, purpose: 'opening' }] }),
  });
}

/** Stores a prepaid card with no sale, price or expiry, as an import may. Resolves to the card's id. */
export function addImportedCard(salon, { customerId, balance }) {
  return writeImportedRecord(salon, {
    collection: 'cards',
    record: {
      customerId,
      kind: 'prepaid',
      name: 'Old card',
      status: 'active',
      creditValue: balance,
      balance: 0,
      pricePaid: 0,
      expiresAt: null,
      invoiceId: null,
    },
    createPosting: (cardId) => ({ cardMoves: [{ cardId, cardKind: 'prepaid', delta: balance, purpose: 'issue' }] }),
  });
}
