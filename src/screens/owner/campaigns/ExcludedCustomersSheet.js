import { formatCount } from '@bluebell/functions/domain/text';
import { sortBy } from 'remeda';
import AppText from '../../../components/AppText';
import CustomerRow from '../../../components/customers/CustomerRow';
import DividedRows from '../../../components/DividedRows';
import Sheet from '../../../components/overlay/Sheet';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useCustomerDirectory from '../../../hooks/useCustomerDirectory';

export default function ExcludedCustomersSheet({ exclusion, reasonText, onClose }) {
  const { openScreen } = useAppNavigation();
  const { getEntry } = useCustomerDirectory();
  const customers = exclusion.customerIds.map(getEntry).filter(Boolean);
  const unlistedCount = exclusion.count - customers.length;

  function openCustomer(id) {
    onClose();
    openScreen('Customer', { id });
  }

  return (
    <Sheet title="Left out" subtitle={reasonText} onClose={onClose}>
      <DividedRows>
        {sortBy(customers, (customer) => customer.searchName).map((customer) => (
          <CustomerRow key={customer.id} customer={customer} onPress={() => openCustomer(customer.id)} />
        ))}
      </DividedRows>
      {unlistedCount > 0 && <AppText color="secondary">And {formatCount(unlistedCount, 'other customer')}.</AppText>}
    </Sheet>
  );
}
