import CustomerRow from '../../../components/customers/CustomerRow';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useCustomerDirectory from '../../../hooks/useCustomerDirectory';

/** A row for a customer who may have been deleted. It opens them unless `rowProps` has its own `onPress`. */
export default function CustomerLinkRow({ customerId, ...rowProps }) {
  const { openScreen } = useAppNavigation();
  const { getEntry, getName } = useCustomerDirectory();

  return (
    <CustomerRow
      customer={getEntry(customerId) ?? { name: getName(customerId) }}
      onPress={() => openScreen('Customer', { id: customerId })}
      {...rowProps}
    />
  );
}
