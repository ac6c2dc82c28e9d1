import { joinCaption } from '@bluebell/functions/domain/text';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import { useServices, useStaff } from '../../../hooks/useCatalog';
import useSalon from '../../../hooks/useSalon';
import { getItemSymbol } from '../../../utils/catalogDisplay';

const CARD_SYMBOL = { icon: 'gift', hue: 'pink' };

export default function InvoiceLines({ lines }) {
  const { formatMoney } = useSalon();
  const staff = useStaff();
  const services = useServices();

  function formatCaption(line) {
    return joinCaption(
      line.qty !== 1 && `${line.qty} × ${formatMoney(line.unitPrice)}`,
      staff.byId[line.performerId]?.name,
      line.commission > 0 && `${formatMoney(line.commission)} commission`,
      line.courseCardId && 'course session',
      line.unitPrice !== line.listPrice && `usually ${formatMoney(line.listPrice)}`,
      line.manualDiscount > 0 && `${formatMoney(line.manualDiscount)} off`,
      line.reason,
    );
  }

  return (
    <ListCard title="Items">
      {lines.map((line, index) => (
        <ListRow
          key={index}
          {...(line.kind === 'card' ? CARD_SYMBOL : getItemSymbol(line.kind, services.byId[line.refId]))}
          title={line.name}
          caption={formatCaption(line)}
          value={formatMoney(line.subtotal)}
          badge={line.refundedQty > 0 && { label: `${line.refundedQty} refunded`, hue: 'purple' }}
        />
      ))}
    </ListCard>
  );
}
