import { formatCount } from '@bluebell/functions/domain/text';
import Screen from '../../../components/frame/Screen';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useCustomerDirectory from '../../../hooks/useCustomerDirectory';
import CustomerSearchList from './CustomerSearchList';

export default function CustomersScreen() {
  const { openScreen } = useAppNavigation();
  const directory = useCustomerDirectory();
  const openForm = () => openScreen('CustomerForm');

  return (
    <Screen
      isTab
      isScrollable={false}
      title="Customers"
      subtitle={directory.data && formatCount(directory.data.length, 'customer')}
      addAction={{ label: 'New customer', onPress: openForm }}
    >
      <CustomerSearchList onAdd={openForm} />
    </Screen>
  );
}
