import { joinCaption } from '@bluebell/functions/domain/text';
import MoneyCard from '../../../components/MoneyCard';
import useSalon from '../../../hooks/useSalon';
import { getInvoiceBadge } from './invoiceBadge';

export default function InvoiceTotalCard({ invoice }) {
  const { formatMoney } = useSalon();
  const caption = joinCaption(
    getInvoiceBadge(invoice).label,
    invoice.debt > 0 && `${formatMoney(invoice.debt)} owed`,
    invoice.tip > 0 && `plus ${formatMoney(invoice.tip)} tip`,
  );
  return <MoneyCard label="Invoice total" value={formatMoney(invoice.total)} caption={caption} />;
}
