import { getInitialUnits } from '../posting/cardBalance.js';
import { reverseRecords } from '../posting/ledgers.js';
import { Refusal } from '../refusal.js';
import { appendCancelMoves, getUnitsAfterMoves, listIssuedCardIds } from './cardReturns.js';
import { assertNotVoid, hasRefund, toInvoiceSource } from './invoiceRecord.js';

function planCardMoves({ invoice, reversedMoves, cardsById }) {
  const returnMoves = reversedMoves.filter((move) => move.purpose === 'use');
  const issuedCardIds = listIssuedCardIds(invoice);
  const usedCard = issuedCardIds
    .map((cardId) => cardsById[cardId])
    .find((card) => getUnitsAfterMoves(card, returnMoves) < getInitialUnits(card));
  if (usedCard) throw new Refusal('sold_card_used', { name: usedCard.name });

  return appendCancelMoves({ returnMoves, cancelledCardIds: issuedCardIds, cardsById, invoiceId: invoice.id });
}

/**
 * A customer counts once a day, through their first invoice of it. Returns the fields that rewind their account so
 * that their next invoice counts again, or null when a sale on or after that day keeps them counted.
 */
function planAccountRewind({ invoice, records, latestInvoices }) {
  const hasCountedCustomer = records.revenueEntries.some(
    (entry) => entry.newCustomerCount + entry.returningCustomerCount > 0,
  );
  const latestSale = latestInvoices.find(({ id, number }) => id !== invoice.id && number !== null);
  if (!hasCountedCustomer || latestSale?.day >= invoice.day) return null;
  return latestSale ? { lastInvoiceDay: latestSale.day } : { firstInvoiceDay: null, lastInvoiceDay: null };
}

/**
 * `records` holds the invoice's live records by ledger, later collections, write-offs and corrections included.
 * `latestInvoices` are the customer's that are not void, newest first.
 */
export function planVoid({ invoice, records, cardsById, latestInvoices, input }) {
  assertNotVoid(invoice);
  if (hasRefund(invoice)) throw new Refusal('invoice_has_refund');

  const reversals = reverseRecords(records);
  const accountFields = planAccountRewind({ invoice, records, latestInvoices });
  const customerCounts = accountFields ? {} : { newCustomerCount: 0, returningCustomerCount: 0 };
  return {
    accountFields,
    invoiceUpdates: [{ id: invoice.id, status: 'void', paid: 0, debt: 0, writtenOff: 0 }],
    posting: {
      ...reversals,
      event: 'void',
      source: toInvoiceSource(invoice),
      note: input.reason,
      revenueEntries: reversals.revenueEntries.map((entry) => ({ ...entry, ...customerCounts })),
      cardMoves: planCardMoves({ invoice, reversedMoves: reversals.cardMoves, cardsById }),
    },
  };
}
