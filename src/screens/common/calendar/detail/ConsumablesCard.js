import { getConsumables } from '@bluebell/functions/domain/appointments/consumables';
import { formatQuantity } from '@bluebell/functions/domain/quantity';
import ListCard from '../../../../components/ListCard';
import ListRow from '../../../../components/ListRow';
import { useProducts, useServices } from '../../../../hooks/useCatalog';
import useDisclosure from '../../../../hooks/useDisclosure';
import ConsumablesSheet from './ConsumablesSheet';

export default function ConsumablesCard({ appointment }) {
  const services = useServices();
  const products = useProducts();
  const sheet = useDisclosure();
  if (!services.data || !products.data?.length) return null;

  const consumables = getConsumables(appointment, services.byId);
  const stockText = appointment.status === 'completed' ? 'Taken from stock' : 'Taken from stock on completion';
  return (
    <>
      <ListCard
        title="Consumables"
        action={{ label: 'Record', 'aria-label': 'Record consumables', isWrite: true, onPress: sheet.open }}
      >
        {consumables.map(({ productId, qty }) => (
          <ListRow
            key={productId}
            icon="flask"
            hue="orange"
            title={products.byId[productId]?.name}
            caption={stockText}
            value={formatQuantity(qty, products.byId[productId]?.unit)}
          />
        ))}
        {consumables.length === 0 && (
          <ListRow icon="flask" hue="grey" title="None" caption="Record anything that this visit used." />
        )}
      </ListCard>
      {sheet.isOpen && (
        <ConsumablesSheet appointmentId={appointment.id} consumables={consumables} onClose={sheet.close} />
      )}
    </>
  );
}
