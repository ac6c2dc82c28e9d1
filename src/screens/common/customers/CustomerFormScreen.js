import PermissionDeniedPage from '../../../components/frame/PermissionDeniedPage';
import QueryScreen from '../../../components/frame/QueryScreen';
import useLiveQuery from '../../../hooks/useLiveQuery';
import useSalon from '../../../hooks/useSalon';
import { buildCustomerQuery } from '../../../services/queries/customers';
import CustomerForm from './CustomerForm';

export default function CustomerFormScreen({ id }) {
  const { hasPermission } = useSalon();
  const customerQuery = useLiveQuery(id && buildCustomerQuery(id));
  if (!id) return <CustomerForm />;
  if (!hasPermission('manageCustomers')) return <PermissionDeniedPage />;
  return (
    <QueryScreen title="Edit customer" isNarrow query={customerQuery}>
      {(customer) => <CustomerForm customer={customer} />}
    </QueryScreen>
  );
}
