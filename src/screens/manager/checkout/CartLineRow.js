import { formatQuantity } from '@bluebell/functions/domain/quantity';
import { getCatalogItem } from '@bluebell/functions/domain/sale/cartLines';
import { joinCaption } from '@bluebell/functions/domain/text';
import ListRow from '../../../components/ListRow';
import useSalon from '../../../hooks/useSalon';
import { getItemSymbol } from '../../../utils/catalogDisplay';
import useTill from './useTill';

function describePerformer({ kind, performerId }, { staff, cashierId }) {
  const name = staff[performerId]?.name;
  if (kind === 'service') return name ?? 'Tap to say who did it';
  return performerId !== cashierId && `sold by ${name}`;
}

export default function CartLineRow({ line, onPress }) {
  const { formatMoney } = useSalon();
  const { facts } = useTill();
  const caption = joinCaption(
    (line.kind !== 'service' || line.qty > 1) && `${formatQuantity(line.qty)} × ${formatMoney(line.unitPrice)}`,
    describePerformer(line, facts),
    line.courseCardId && `course session, ${line.sessionsLeftAfter} left after`,
    line.unitPrice !== line.listPrice && `was ${formatMoney(line.listPrice)}`,
  );
  return (
    <ListRow
      {...getItemSymbol(line.kind, getCatalogItem(line, facts))}
      title={line.name}
      caption={caption}
      value={formatMoney(line.subtotal)}
      valueCaption={line.manualDiscount > 0 && `${formatMoney(line.manualDiscount)} off`}
      onPress={onPress}
    />
  );
}
