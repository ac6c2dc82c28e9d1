import { formatQuantity } from '@bluebell/functions/domain/quantity';
import { joinCaption } from '@bluebell/functions/domain/text';
import ListRow from '../../../components/ListRow';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useSalon from '../../../hooks/useSalon';
import { getStockBadge, PRODUCT_KIND_DISPLAY } from './inventoryDisplay';

export default function ProductRow({ product }) {
  const { formatMoney, hasPermission } = useSalon();
  const { openScreen } = useAppNavigation();
  const canManage = hasPermission('manageStock');
  const { label: kindLabel, icon, hue } = PRODUCT_KIND_DISPLAY[product.kind];

  return (
    <ListRow
      icon={icon}
      hue={hue}
      title={product.name}
      caption={joinCaption(
        product.kind === 'retail' ? `Price ${formatMoney(product.price)}` : kindLabel,
        canManage && `value ${formatMoney(product.stockValue)}`,
      )}
      value={`${formatQuantity(product.stock, product.unit)} left`}
      badge={getStockBadge(product)}
      onPress={canManage ? () => openScreen('Product', { id: product.id }) : undefined}
    />
  );
}
