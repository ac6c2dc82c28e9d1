import QueryScreen from '../../../components/frame/QueryScreen';
import Skeleton from '../../../components/Skeleton';
import useLiveQuery from '../../../hooks/useLiveQuery';
import { buildDeliveryQuery } from '../../../services/queries/inventory';
import DeliveryDetail from './DeliveryDetail';

export default function DeliveryScreen({ id }) {
  const deliveryQuery = useLiveQuery(buildDeliveryQuery(id));
  return (
    <QueryScreen title="Delivery" isNarrow query={deliveryQuery} skeleton={<Skeleton blockHeights={[110, 70]} />}>
      {(delivery) => <DeliveryDetail delivery={delivery} />}
    </QueryScreen>
  );
}
