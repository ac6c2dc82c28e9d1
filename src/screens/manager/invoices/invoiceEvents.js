import { negate } from '@bluebell/functions/domain/money/arithmetic';
import { formatCreditNoteTitle } from '@bluebell/functions/domain/receipts/creditNoteReceipt';
import { pick, sortBy, uniqueBy } from 'remeda';
import { getSourceRoute } from '../../../utils/sourceRoutes';

const DISPLAY_BY_DEBT_EVENT = {
  collection: { title: 'Debt collected', icon: 'wallet', hue: 'green' },
  write_off: { title: 'Debt written off', icon: 'remove-circle', hue: 'orange' },
};

const pickMetadata = (record) => pick(record, ['at', 'byStaffId', 'note']);

function toDebtEvent(move) {
  return {
    ...pickMetadata(move),
    ...DISPLAY_BY_DEBT_EVENT[move.event],
    amount: negate(move.amount),
    route: move.collectionId && getSourceRoute(move),
  };
}

function toRefundEvent({ id, number, createdAt, staffId, reason, total }) {
  return {
    at: createdAt,
    byStaffId: staffId,
    note: reason,
    title: formatCreditNoteTitle(number),
    icon: 'arrow-undo',
    hue: 'purple',
    amount: negate(total),
    route: { name: 'CreditNote', params: { id } },
  };
}

/** The records of one correction share their `at`. */
function listCorrectionEvents(records, title) {
  return uniqueBy(records, (record) => record.at).map((record) => ({ ...pickMetadata(record), title, icon: 'create' }));
}

/** What happened to `invoice` after its sale, oldest first. */
export function listInvoiceEvents({ voided }, { creditNotes, debtMoves, correctedPayments, correctedRevenue }) {
  const events = [
    ...debtMoves.filter((move) => move.event in DISPLAY_BY_DEBT_EVENT).map(toDebtEvent),
    ...creditNotes.map(toRefundEvent),
    ...listCorrectionEvents(correctedPayments, 'Payment method changed'),
    ...listCorrectionEvents(correctedRevenue, 'Performer changed'),
    ...(voided ? [{ ...voided, note: voided.reason, title: 'Voided', icon: 'ban', hue: 'red' }] : []),
  ];
  return sortBy(events, (event) => event.at);
}
