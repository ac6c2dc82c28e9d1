import { sortBy } from 'remeda';
import { formatDebtAge } from '../debts/debtAges.js';
import { sortOldestFirst } from '../debts/openInvoices.js';
import { formatInvoiceTitle } from '../invoices/invoiceRecord.js';
import { groupByFields } from '../invoices/ledgerRecords.js';
import { sumAmounts } from '../money/arithmetic.js';
import { joinCaption } from '../text.js';
import { formatDay } from '../time/timeText.js';
import { compileSections } from './receiptParts.js';

const EVENT_SUFFIXES = { void: 'voided', write_off: 'written off' };

/** One row per posting, oldest first. */
function listHistoryRows(debtMoves) {
  const postings = sortBy(groupByFields(debtMoves, ['at', 'event', 'refId']), ([move]) => move.at, [
    sumAmounts,
    'desc',
  ]);
  return postings.map((moves) => {
    const [{ purpose, refKind, refId, refLabel, event, day }] = moves;
    const title = purpose === 'opening' ? formatInvoiceTitle(null) : refLabel;
    return {
      label: joinCaption(title, EVENT_SUFFIXES[event]),
      caption: formatDay(day),
      amount: sumAmounts(moves),
      source: { refKind, refId },
    };
  });
}

/** `debtMoves` are the customer's latest. The balance before them is derived from `debt`, so no older one is read. */
export function buildDebtStatement({ debt, openInvoices, debtMoves, today }, { business, customerName }) {
  const earlierBalance = debt - sumAmounts(debtMoves);
  const sections = [
    {
      title: 'Unpaid invoices',
      rows: sortOldestFirst(openInvoices).map((invoice) => ({
        label: formatInvoiceTitle(invoice.number),
        caption: joinCaption(formatDay(invoice.day), formatDebtAge(invoice, today)),
        amount: invoice.debt,
        source: { refKind: 'invoice', refId: invoice.id },
      })),
    },
    { rows: [{ label: 'Total owed', amount: debt, isTotal: true }] },
    {
      title: 'History',
      rows: [
        earlierBalance !== 0 && { label: 'Brought forward', amount: earlierBalance },
        ...listHistoryRows(debtMoves),
      ],
    },
  ];
  return {
    title: 'Statement',
    facts: [
      { label: 'Date', value: formatDay(today) },
      { label: 'Customer', value: customerName },
    ],
    sections: compileSections(sections, business),
  };
}
