import { partition, sumBy } from 'remeda';
import { negate, sumAmounts } from '../money/arithmetic.js';
import { compareAmounts } from './mismatches.js';

const LINE_SUM_FIELDS = ['subtotal', 'discount', 'tax', 'total'];

function compareWithLines(invoice) {
  const sumLines = (fieldName) => sumBy(invoice.lines, (line) => line[fieldName]);
  const addedTax = invoice.isTaxIncluded ? 0 : sumLines('tax');
  return [
    ...LINE_SUM_FIELDS.flatMap((fieldName) =>
      compareAmounts(fieldName, { stored: invoice[fieldName], expected: sumLines(fieldName) }),
    ),
    ...compareAmounts('lineTotals', {
      stored: sumLines('total'),
      expected: sumLines('subtotal') - sumLines('discount') + addedTax,
    }),
  ];
}

function compareWithRevenue(invoice, revenueEntries) {
  const revenueLines = revenueEntries.flatMap((entry) => entry.lines);
  return compareAmounts('netTotal', {
    stored: invoice.status === 'void' ? 0 : invoice.total - invoice.refunded,
    expected: sumBy(revenueLines, (line) => line.revenue + line.cardPaid),
  });
}

function compareWithSettlement(invoice, { payments, debtMoves, creditNotes }) {
  const { total, tip, paid, debt, writtenOff, refunded } = invoice;
  const isVoid = invoice.status === 'void';
  const [tipPayments, invoicePayments] = partition(payments, (payment) => payment.purpose === 'tip');
  const writeOffs = debtMoves.filter((move) => move.purpose === 'write_off');
  return [
    ...compareAmounts('settledTotal', { stored: isVoid ? 0 : total, expected: paid + debt + writtenOff + refunded }),
    ...compareAmounts('paid', { stored: paid, expected: sumAmounts(invoicePayments) }),
    ...compareAmounts('debt', { stored: debt, expected: sumAmounts(debtMoves) }),
    ...compareAmounts('writtenOff', { stored: writtenOff, expected: negate(sumAmounts(writeOffs)) }),
    ...compareAmounts('refunded', { stored: refunded, expected: sumBy(creditNotes, (note) => note.total) }),
    ...compareAmounts('tips', { stored: isVoid ? 0 : tip, expected: sumAmounts(tipPayments) }),
  ];
}

/** `records` holds all of the invoice's `payments`, `debtMoves`, `revenueEntries` and `creditNotes`. */
export function listInvoiceMismatches(invoice, records) {
  const isOpeningDebt = invoice.number === null;
  if (isOpeningDebt) return compareWithSettlement(invoice, records);
  return [
    ...compareWithLines(invoice),
    ...compareWithSettlement(invoice, records),
    ...compareWithRevenue(invoice, records.revenueEntries),
  ];
}
