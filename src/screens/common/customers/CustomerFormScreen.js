import QueryScreen from '../../../components/frame/QueryScreen';
import useLiveQuery from '../../../hooks/useLiveQuery';
import { buildCustomerQuery } from '../../../services/queries/customers';
import CustomerForm from './CustomerForm';

export default function CustomerFormScreen({ id }) {
  const customerQuery = useLiveQuery(id && buildCustomerQuery(id));
  if (!id) return <CustomerForm />;
  return (
    <QueryScreen title="Edit customer" isNarrow query={customerQuery}>
      {(customer) => <CustomerForm customer={customer} />}
    </QueryScreen>
  );
}
