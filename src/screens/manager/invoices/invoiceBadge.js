import { hasRefund } from '@bluebell/functions/domain/invoices/invoiceRecord';

/** The stored status, refined by refunds and write-offs. */
export function getInvoiceBadge(invoice) {
  if (invoice.status === 'void') return { label: 'Void', hue: 'grey' };
  if (invoice.status === 'partial') return { label: invoice.paid > 0 ? 'Part paid' : 'Unpaid', hue: 'red' };
  if (invoice.writtenOff > 0) return { label: 'Written off', hue: 'orange' };
  if (!hasRefund(invoice)) return { label: 'Paid', hue: 'green' };
  return { label: invoice.refunded < invoice.total ? 'Part refunded' : 'Refunded', hue: 'purple' };
}
