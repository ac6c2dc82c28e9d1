import { isDeepEqual, sumBy } from 'remeda';
import { negateRevenueLine, reverseRecords } from '../posting/ledgers.js';
import { Refusal } from '../refusal.js';
import { computeCommission } from '../sale/commission.js';
import { toRevenueLine } from '../sale/salePosting.js';
import { planTip } from '../sale/tips.js';
import { listFilterKeys } from './filterKeys.js';
import { assertNotVoid, createRevenueAdjustment, getInvoiceLine, toInvoiceSource } from './invoiceRecord.js';
import { listPrepaidShares } from './prepaidShares.js';

/** A default split follows the corrected lines. A manual share moves only if its person has no line left. */
function correctTipShares(invoice, lines, { fromStaffId, toStaffId }) {
  const splitByLineValue = (tippedLines) => planTip({ amount: invoice.tip }, tippedLines, invoice.staffId).tipShares;
  if (isDeepEqual(invoice.tipShares, splitByLineValue(invoice.lines))) return splitByLineValue(lines);
  if (lines.some((line) => line.performerId === fromStaffId)) return invoice.tipShares;
  return invoice.tipShares.map((share) => (share.staffId === fromStaffId ? { ...share, staffId: toStaffId } : share));
}

/** Reverses the line's commission and the invoice's tips, and posts them for the corrected people. */
function listCommissionRecords({ invoice, records, index, line, tipShares }) {
  const isTipChanged = !isDeepEqual(tipShares, invoice.tipShares);
  const commissions = records.commissions.filter(
    (record) => record.lineIndex === index || (isTipChanged && record.purpose === 'tip'),
  );
  const correctedRecords = [
    { staffId: line.performerId, amount: line.commission, purpose: 'commission', lineIndex: index, name: line.name },
    ...(isTipChanged ? tipShares.map((share) => ({ ...share, purpose: 'tip', lineIndex: null, name: 'Tip' })) : []),
  ];
  return [
    ...reverseRecords({ commissions }).commissions,
    ...correctedRecords.filter((record) => record.amount > 0).map((record) => ({ ...record, invoiceId: invoice.id })),
  ];
}

/** What cards still pay of the invoice, less what its courses pay. */
function getNetPrepaid(invoice, revenueEntries) {
  const revenueLines = revenueEntries.flatMap((entry) => entry.lines);
  const coursePaid = sumBy(invoice.lines, (line) => (line.courseCardId ? line.total - line.refundedAmount : 0));
  return sumBy(revenueLines, (line) => line.cardPaid) - coursePaid;
}

/** Moves the line's revenue from its current staff member to `toStaffId`. */
function createRevenueEntry({ invoice, records, index, toStaffId }) {
  const prepaidPaid = listPrepaidShares(invoice.lines, getNetPrepaid(invoice, records.revenueEntries))[index];
  const revenueLine = toRevenueLine(invoice, { ...invoice.lines[index], prepaidPaid });
  return createRevenueAdjustment(invoice, [negateRevenueLine(revenueLine), { ...revenueLine, staffId: toStaffId }]);
}

/** `commissionRates` are the new performer's own, if they have any. The line's frozen rule and base apply. */
export function planPerformerCorrection({ invoice, records, commissionRates, input: { index, performerId, reason } }) {
  assertNotVoid(invoice);
  const wrongLine = getInvoiceLine(invoice, index);
  if (wrongLine.refundedQty > 0) throw new Refusal('line_refunded', { name: wrongLine.name });
  if (wrongLine.performerId === performerId) throw new Refusal('performer_unchanged', { field: 'performerId' });

  const line = { ...wrongLine, performerId, commission: computeCommission(wrongLine, commissionRates) };
  const lines = invoice.lines.map((other) => (other === wrongLine ? line : other));
  const tipShares = correctTipShares(invoice, lines, { fromStaffId: wrongLine.performerId, toStaffId: performerId });
  return {
    invoiceUpdates: [{ id: invoice.id, lines, tipShares, filterKeys: listFilterKeys({ ...invoice, lines }) }],
    posting: {
      event: 'correction',
      source: toInvoiceSource(invoice),
      note: reason,
      revenueEntries: [createRevenueEntry({ invoice, records, index, toStaffId: performerId })],
      commissions: listCommissionRecords({ invoice, records, index, line, tipShares }),
    },
  };
}
