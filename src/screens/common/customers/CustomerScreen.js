import QueryScreen from '../../../components/frame/QueryScreen';
import Skeleton from '../../../components/Skeleton';
import useLiveQuery from '../../../hooks/useLiveQuery';
import { buildCustomerQuery } from '../../../services/queries/customers';
import CustomerDetail from './CustomerDetail';

export default function CustomerScreen({ id }) {
  const customerQuery = useLiveQuery(buildCustomerQuery(id));
  return (
    <QueryScreen title="Customer" query={customerQuery} skeleton={<Skeleton blockHeights={[70, 52]} />}>
      {(customer) => <CustomerDetail customer={customer} />}
    </QueryScreen>
  );
}
