import { allocateOldestFirst, sumDebt } from '@bluebell/functions/domain/debts/openInvoices';
import { formatInvoiceTitle } from '@bluebell/functions/domain/invoices/invoiceRecord';
import { formatRelativeDay } from '@bluebell/functions/domain/time/timeText';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import useSalon from '../../../hooks/useSalon';

/** Which invoices `amount` would settle. Renders nothing for an amount that the form will reject. */
export default function AllocationPreview({ openInvoices, amount }) {
  const { today, formatMoney } = useSalon();
  const isValidAmount = amount > 0 && amount <= sumDebt(openInvoices);
  if (!isValidAmount) return null;

  return (
    <ListCard title="Settles the oldest first">
      {allocateOldestFirst(openInvoices, amount).map(({ invoice, amount: share }) => (
        <ListRow
          key={invoice.id}
          icon="receipt"
          hue={share < invoice.debt ? 'orange' : 'green'}
          title={formatInvoiceTitle(invoice.number)}
          caption={formatRelativeDay(invoice.day, today)}
          value={formatMoney(share)}
          valueCaption={share < invoice.debt ? `${formatMoney(invoice.debt - share)} left` : 'Nothing left'}
        />
      ))}
    </ListCard>
  );
}
