import { isLowStock } from '@bluebell/functions/domain/inventory/stockLevel';
import Grid from '../../../components/Grid';
import StatTile from '../../../components/StatTile';
import useAppNavigation from '../../../hooks/useAppNavigation';
import { useProducts } from '../../../hooks/useCatalog';
import useOpenRequestCount from '../../../hooks/useOpenRequestCount';
import useSalon from '../../../hooks/useSalon';

export default function TodayTiles({ appointments, extraTile }) {
  const { hasPermission } = useSalon();
  const { openScreen } = useAppNavigation();
  const products = useProducts();
  const requestCount = useOpenRequestCount();

  const canManageStock = hasPermission('manageStock');
  const countAppointments = (isCounted) => appointments?.filter(isCounted).length;
  const appointmentCount = countAppointments(({ status }) => status !== 'cancelled');

  return (
    <Grid columns={2} wideColumns={canManageStock ? 4 : 2}>
      <StatTile
        icon="calendar"
        label={appointmentCount === 1 ? 'Appointment' : 'Appointments'}
        value={appointmentCount}
        onPress={() => openScreen('Calendar')}
      />
      <StatTile
        icon="time"
        hue="orange"
        label={requestCount === 1 ? 'Request' : 'Requests'}
        value={requestCount}
        onPress={() => openScreen('Requests')}
      />
      {canManageStock && (
        <StatTile
          icon="cube"
          hue="red"
          label="Low stock"
          value={products.data?.filter(isLowStock).length}
          onPress={() => openScreen('Inventory', { filter: 'low' })}
        />
      )}
      {extraTile}
      {canManageStock && !extraTile && (
        <StatTile
          icon="cart"
          hue="green"
          label="To check out"
          value={countAppointments(({ status, invoiceId }) => status === 'completed' && !invoiceId)}
          onPress={() => openScreen('Checkout')}
        />
      )}
    </Grid>
  );
}
