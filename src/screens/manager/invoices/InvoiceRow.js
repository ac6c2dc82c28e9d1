import { formatInvoiceTitle } from '@bluebell/functions/domain/invoices/invoiceRecord';
import { joinCaption } from '@bluebell/functions/domain/text';
import { formatRelativeDateTime } from '@bluebell/functions/domain/time/timeText';
import ListRow from '../../../components/ListRow';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useSalon from '../../../hooks/useSalon';
import { getInvoiceBadge } from './invoiceBadge';

/** `customerName` is left out where the list belongs to one customer. */
export default function InvoiceRow({ invoice, customerName }) {
  const { business, today, formatMoney } = useSalon();
  const { openScreen } = useAppNavigation();
  const badge = getInvoiceBadge(invoice);
  const title = formatInvoiceTitle(invoice.number);
  const timeText = formatRelativeDateTime(invoice.createdAt, business.timezone, today);

  return (
    <ListRow
      icon="receipt"
      hue={badge.hue}
      title={customerName ?? title}
      caption={customerName ? joinCaption(title, timeText) : joinCaption(timeText, invoice.lines[0]?.name)}
      value={formatMoney(invoice.total)}
      badge={badge}
      onPress={() => openScreen('Invoice', { id: invoice.id })}
    />
  );
}
