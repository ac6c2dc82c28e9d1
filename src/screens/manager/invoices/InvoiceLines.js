import { joinCaption } from '@bluebell/functions/domain/text';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import { useStaff } from '../../../hooks/useCatalog';
import useSalon from '../../../hooks/useSalon';

const DISPLAY_BY_LINE_KIND = {
  service: { icon: 'flower', hue: 'blue' },
  product: { icon: 'cube', hue: 'orange' },
  card: { icon: 'gift', hue: 'pink' },
};

export default function InvoiceLines({ lines }) {
  const { formatMoney } = useSalon();
  const staff = useStaff();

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
          {...DISPLAY_BY_LINE_KIND[line.kind]}
          title={line.name}
          caption={formatCaption(line)}
          value={formatMoney(line.subtotal)}
          badge={line.refundedQty > 0 && { label: `${line.refundedQty} refunded`, hue: 'purple' }}
        />
      ))}
    </ListCard>
  );
}
